import { type QueuedWrite, queuedWriteSchema } from './writes';

interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function parseEntry(text: string | null): QueuedWrite[] {
  try {
    return [queuedWriteSchema.parse(JSON.parse(text ?? ''))];
  } catch {
    return [];
  }
}

/**
 * One member's unsent writes on the device. Each has a key of its own, so a damaged entry takes
 * no other with it, and two browser tabs never overwrite each other's.
 */
export class WriteShelf {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.prefix = `writes:${memberId}:`;
  }

  /** Follows the clock, but never goes back when the clock does. */
  keyAfter(lastKey: string | undefined, now: Date, suffix: string): string {
    const last = lastKey ? parseInt(lastKey.slice(this.prefix.length), 10) : 0;
    const position = Math.max(last + 1, now.getTime());
    return `${this.prefix}${String(position).padStart(16, '0')}:${suffix}`;
  }

  async readAll(): Promise<QueuedWrite[]> {
    const texts = await Promise.all((await this.keys()).map(key => this.storage.getItem(key)));
    return texts.flatMap(parseEntry);
  }

  async holds(key: string): Promise<boolean> {
    return (await this.storage.getItem(key)) !== null;
  }

  put(entry: QueuedWrite): Promise<void> {
    return this.storage.setItem(entry.key, JSON.stringify(entry));
  }

  remove(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  async erase(): Promise<void> {
    await Promise.all((await this.keys()).map(key => this.remove(key)));
  }

  private async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix)).sort();
  }
}
