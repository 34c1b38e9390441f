import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { deserialize, serialize } from 'node:v8';
import type { StatementResult } from '../connection';

export type GuestRequest =
  | { action: 'acquire' | 'release' }
  | { action: 'query'; text: string; values?: readonly unknown[] };

export type HostReply = { result?: StatementResult } | { message: string; code?: string };

/** One message a line. V8's format keeps buffers and dates, which JSON would not. */
export function sendMessage(socket: Socket, message: GuestRequest | HostReply): void {
  socket.write(`${serialize(message).toString('base64')}\n`);
}

export function onMessage(socket: Socket, listener: (message: unknown) => void): void {
  const lines = createInterface({ input: socket });
  lines.on('line', line => listener(deserialize(Buffer.from(line, 'base64'))));
  // An error is always followed by the socket's `close`, which both ends handle.
  lines.on('error', () => undefined);
}
