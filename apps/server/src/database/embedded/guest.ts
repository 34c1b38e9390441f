import { once } from 'node:events';
import { connect } from 'node:net';
import { Mutex } from 'async-mutex';
import { type ConnectionPool, DatabaseUnavailable, type StatementResult } from '../connection';
import { type GuestRequest, type HostReply, onMessage, sendMessage } from './messages';

/** The embedded database, reached through the server process that holds it. */
export async function connectAsGuest(address: string): Promise<ConnectionPool> {
  const socket = connect(address);
  await once(socket, 'connect');

  const awaiting: ((reply?: HostReply) => void)[] = [];
  onMessage(socket, reply => awaiting.shift()?.(reply as HostReply));
  socket.on('error', () => undefined);
  socket.on('close', () => awaiting.splice(0).forEach(settle => settle()));

  async function ask(request: GuestRequest): Promise<StatementResult> {
    const reply = await new Promise<HostReply | undefined>(resolve => {
      if (socket.destroyed) {
        return resolve(undefined);
      }
      awaiting.push(resolve);
      sendMessage(socket, request);
    });
    if (!reply) {
      throw new DatabaseUnavailable('the server that holds it has stopped');
    }
    if ('message' in reply) {
      throw Object.assign(new Error(reply.message), { code: reply.code });
    }
    return reply.result ?? { rows: [], affected: 0 };
  }

  const turn = new Mutex();
  return {
    async acquire() {
      const endTurn = await turn.acquire();
      const release = () => void ask({ action: 'release' }).then(endTurn, endTurn);
      await ask({ action: 'acquire' }).catch((error: unknown) => {
        endTurn();
        throw error;
      });
      return { query: (text, values) => ask({ action: 'query', text, values }), release };
    },
    close: () => turn.runExclusive(() => void socket.end()),
  };
}
