import { SourceFailure } from './failure';

/** Each one has already been retried, so this many in a row mean that the host is down. */
const MAX_UNREACHABLE_IN_A_ROW = 5;

/** Requests that a reading can do without. One that fails leaves its own part unknown. */
export class SideRequests {
  missed = 0;
  firstCause = '';
  private unreachableInARow = 0;

  /** Undefined when it failed, or was not tried because the host is down. */
  async attempt<T>(request: () => Promise<T>): Promise<{ answer: T } | undefined> {
    if (this.unreachableInARow < MAX_UNREACHABLE_IN_A_ROW) {
      try {
        const answer = await request();
        this.unreachableInARow = 0;
        return { answer };
      } catch (error) {
        if (!(error instanceof SourceFailure)) {
          throw error;
        }
        this.unreachableInARow = error.kind === 'unreachable' ? this.unreachableInARow + 1 : 0;
        this.firstCause ||= error.message;
      }
    }
    this.missed++;
    return undefined;
  }
}
