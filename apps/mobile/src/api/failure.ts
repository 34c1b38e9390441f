import type { ErrorCode } from '@monitor-fiscal/domain';
import { i18n } from '../locales';

type FailureCode =
  | ErrorCode
  /** No answer: no network, no server, or a time-out. */
  | 'unreachable'
  /** An answer that is not the API's, such as a proxy's error page. */
  | 'unexpected_reply'
  | 'insecure_address';

/** The only error that a call to the API throws. */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';

  constructor(
    readonly code: FailureCode,
    /** Null when nothing answered. */
    readonly status: number | null = null,
    /** The input at fault, when the server names one. */
    readonly field?: string,
  ) {
    super(code);
  }
}

export const failureCodeOf = (error: unknown): FailureCode | null =>
  error instanceof ApiFailure ? error.code : null;

/** One plain sentence for anything thrown. The server's own English is never shown. */
export const describeFailure = (error: unknown): string =>
  i18n.t(`failure.${failureCodeOf(error) ?? 'unknown'}`);
