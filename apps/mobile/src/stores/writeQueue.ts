import { errorReplySchema } from '@monitor-fiscal/domain';
import type { Member } from '@monitor-fiscal/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { parseReply } from '../api/client';
import { describeFailure, failureCodeOf } from '../api/failure';
import { send } from '../api/transport';
import { WriteQueue } from '../queue/WriteQueue';
import type { QueuedWrite, Write } from '../queue/writes';
import { WriteShelf } from '../queue/writeShelf';
import { holdSentWrite } from '../repositories/tracking';
import { showToast } from './toast';

export const useQueuedWrites = create<{ entries: QueuedWrite[] }>(() => ({ entries: [] }));

/** What signing out would lose. Refused writes count too: their text exists nowhere else. */
export const useUnsentWriteCount = (): number =>
  useQueuedWrites(
    ({ entries }) => entries.filter(({ write }) => write.kind !== 'readAlerts').length,
  );

let queue: WriteQueue | undefined;
const shelfOf = (memberId: string) => new WriteShelf(AsyncStorage, memberId);

/** Starts sending that member's writes. Returns a way to stop, which keeps them on the device. */
export function openWriteQueue(member: Member, onRefused: (entry: QueuedWrite) => void) {
  const opened = new WriteQueue({
    shelf: shelfOf(member.id),
    call: async (endpoint, input) => parseReply(endpoint, await send(endpoint, input)),
    codeOf: error => errorReplySchema.shape.code.safeParse(failureCodeOf(error)).data,
    clock: () => new Date(),
    later(retry, delayMs) {
      const timer = setTimeout(retry, delayMs);
      return () => clearTimeout(timer);
    },
    onChange: entries => useQueuedWrites.setState({ entries }),
    onSent: entry => holdSentWrite(entry, member),
    onRefused,
  });
  queue = opened;
  void opened.flush();
  return () => {
    void opened.close();
    useQueuedWrites.setState({ entries: [] });
  };
}

/** Resolves once the write is safe on the device, whatever the connection. */
export async function queueWrite(write: Write): Promise<void> {
  if (!queue) {
    throw new Error('Nobody is signed in');
  }
  await queue.add(write);
}

/** For a tap that has no form to show a failure in. Resolves to whether the write was queued. */
export const queueOrTell = (write: Write): Promise<boolean> =>
  queueWrite(write).then(
    () => true,
    (error: unknown) => {
      showToast(describeFailure(error));
      return false;
    },
  );

export const flushWrites = (): void => void queue?.flush();

export const discardWrite = async (key: string): Promise<void> => queue?.remove(key);

export async function eraseWrites(memberId: string): Promise<void> {
  await queue?.close();
  useQueuedWrites.setState({ entries: [] });
  await shelfOf(memberId).erase();
}
