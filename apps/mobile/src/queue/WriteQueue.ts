import type { Clock, ErrorCode } from '@monitor-fiscal/domain';
import { v4 as uuid } from 'uuid';
import {
  type CallApi,
  laneOf,
  type QueuedWrite,
  sendWrite,
  verdictOn,
  type Write,
  writeSchema,
} from './writes';
import type { WriteShelf } from './writeShelf';

interface QueuePorts {
  shelf: WriteShelf;
  call: CallApi;
  /** The API's code for a failed call, or undefined if the API itself did not answer. */
  codeOf(error: unknown): ErrorCode | undefined;
  clock: Clock;
  /** Calls `retry` later, and returns a way to cancel that. */
  later(retry: () => void, delayMs: number): () => void;
  onChange(entries: QueuedWrite[]): void;
  /** Runs before the write leaves the queue, so that the screen never shows it undone. */
  onSent(entry: QueuedWrite): Promise<void>;
  onRefused(entry: QueuedWrite): void;
}

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** One member's writes: stored first, then sent one at a time, in order, until each is answered. */
export class WriteQueue {
  private entries: QueuedWrite[] | undefined;
  private changes: Promise<unknown> = Promise.resolve();
  private sending: Promise<void> | undefined;
  private askedAgain = false;
  private failedRounds = 0;
  private cancelRetry: (() => void) | undefined;
  private closed = false;

  constructor(private readonly ports: QueuePorts) {}

  /** Resolves once the write is safe on the device. If it rejects, nothing was queued. */
  async add(write: Write): Promise<void> {
    const { shelf, clock } = this.ports;
    await this.change(async entries => {
      const now = clock();
      const key = shelf.keyAfter(entries[entries.length - 1]?.key, now, uuid());
      const entry = {
        key,
        write: writeSchema.parse(write),
        madeAt: now.toISOString(),
        refusal: null,
      };
      await shelf.put(entry);
      return [...entries, entry];
    });
    void this.flush();
  }

  async remove(key: string): Promise<void> {
    await this.change(async entries => {
      await this.ports.shelf.remove(key);
      return entries.filter(entry => entry.key !== key);
    });
  }

  /** Sends what is waiting. Never rejects: what could not go is tried again later. */
  flush(): Promise<void> {
    this.askedAgain = true;
    this.sending ??= this.sendUntilSettled();
    return this.sending;
  }

  /** Nothing is sent after this. Resolves once nothing more will be stored either. */
  async close(): Promise<void> {
    this.closed = true;
    this.cancelRetry?.();
    await this.changes;
  }

  /** Changes run one at a time, each on the device first and only then in memory. */
  private change(
    apply: (entries: QueuedWrite[]) => Promise<QueuedWrite[]>,
  ): Promise<QueuedWrite[]> {
    const done = this.changes.then(async () => {
      if (this.closed) {
        throw new Error('The write queue is closed');
      }
      const before = this.entries;
      this.entries = await apply(before ?? (await this.ports.shelf.readAll()));
      if (this.entries !== before && !this.closed) {
        this.ports.onChange(this.entries);
      }
      return this.entries;
    });
    this.changes = done.catch(() => undefined);
    return done;
  }

  private async sendUntilSettled(): Promise<void> {
    this.cancelRetry?.();
    let emptied = false;
    while (this.askedAgain) {
      this.askedAgain = false;
      emptied = await this.sendRound().catch(() => false);
    }
    this.sending = undefined;
    this.failedRounds = emptied ? 0 : this.failedRounds + 1;
    if (!emptied && !this.closed) {
      const delay = Math.min(FIRST_RETRY_MS * 2 ** (this.failedRounds - 1), LONGEST_RETRY_MS);
      this.cancelRetry = this.ports.later(() => void this.flush(), delay);
    }
  }

  /** Resolves to whether every write was answered. */
  private async sendRound(): Promise<boolean> {
    const stalledLanes = new Set<string>();
    for (const entry of await this.change(async entries => entries)) {
      const lane = laneOf(entry.write);
      if (!entry.refusal && !stalledLanes.has(lane) && !(await this.send(entry))) {
        stalledLanes.add(lane);
      }
    }
    return stalledLanes.size === 0;
  }

  private async send(entry: QueuedWrite): Promise<boolean> {
    const { shelf, call, codeOf, onSent, onRefused } = this.ports;
    // Another browser tab may have sent it, and a repeat could undo that tab's later writes.
    const unsent = await shelf.holds(entry.key);
    if (this.closed) {
      return false;
    }
    const verdict = unsent
      ? await sendWrite(call, entry.write).then(
          () => 'done' as const,
          (error: unknown) => verdictOn(entry.write, codeOf(error)),
        )
      : 'done';
    if (verdict === 'wait' || this.closed) {
      return false;
    }
    if (verdict === 'done') {
      await onSent(entry);
      await this.remove(entry.key);
    } else {
      const refused = { ...entry, refusal: verdict };
      await this.change(async entries => {
        await shelf.put(refused);
        return entries.map(each => (each.key === entry.key ? refused : each));
      });
      onRefused(refused);
    }
    return true;
  }
}
