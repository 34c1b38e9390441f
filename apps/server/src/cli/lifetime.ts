interface Closable {
  close(): Promise<unknown>;
}

/** Registers something to close at the end, and hands it back. */
export type Keep = <T extends Closable>(part: T) => T;

/**
 * Starts a long-running command and waits for SIGINT or SIGTERM. Parts then close in reverse
 * order, so requests in flight finish before the database goes. A second signal ends it at once.
 */
export async function runUntilStopped(start: (keep: Keep) => Promise<void>): Promise<void> {
  const parts: Closable[] = [];
  const stopped = new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  try {
    await start(part => {
      parts.unshift(part);
      return part;
    });
    await stopped;
  } finally {
    for (const part of parts) {
      await part.close();
    }
  }
}
