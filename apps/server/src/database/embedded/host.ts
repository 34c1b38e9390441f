import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Connection, type ConnectionPool, sqlStateOf } from '../connection';
import { type GuestRequest, type HostReply, onMessage, sendMessage } from './messages';

function serveGuest(socket: Socket, pool: ConnectionPool): void {
  let held: Connection | undefined;
  let pending = Promise.resolve();

  async function answer(request: GuestRequest): Promise<HostReply> {
    if (request.action === 'query') {
      return { result: await held?.query(request.text, request.values) };
    }
    held?.release();
    held = undefined;
    if (request.action === 'acquire') {
      held = await pool.acquire();
    }
    return {};
  }

  onMessage(socket, request => {
    pending = pending
      .then(() => answer(request as GuestRequest))
      .catch((error: Error) => ({ message: error.message, code: sqlStateOf(error) }))
      .then(reply => sendMessage(socket, reply));
  });
  socket.on('error', () => undefined);
  socket.on('close', () => {
    // A command that was killed must not leave its transaction open, nor the session taken.
    void pending.then(() => held?.query('rollback').finally(held.release));
  });
}

/** Lets staff commands use the embedded database while this process holds it. */
export async function hostGuests(pool: ConnectionPool) {
  // Only the owner can enter this folder, and its path fits the length limit of a socket's.
  const folder = await mkdtemp(join(tmpdir(), 'monitor-fiscal-'));
  const address = join(folder, 'database.sock');
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    serveGuest(socket, pool);
  });
  await once(server.listen(address), 'listening');
  return {
    address,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
