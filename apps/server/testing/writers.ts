import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { callServer } from './commandLine';

const WRITERS = 4;
const WRITES_BEFORE_FAULT = 30;
const MAX_WRITES_EACH = 2000;

/** Writes notes from several clients while `fault` strikes. Resolves to those acknowledged. */
export async function writeNotesUntil(url, token, fault) {
  const { body: works } = await callServer(url, 'GET', '/works', { token });
  const acknowledged = [];
  const unexpected = [];
  let striking;
  let over = false;

  async function write() {
    for (let count = 0; count < MAX_WRITES_EACH && !over; count++) {
      const body = {
        id: randomUUID(),
        entityType: 'work',
        entityId: works.items[0].id,
        text: 'nota',
      };
      const { status } = await callServer(url, 'POST', '/notes', { token, body }).catch(() => ({}));
      if (status === 201) {
        acknowledged.push(body.id);
      } else if (status === undefined || status === 503) {
        await sleep(20);
      } else {
        unexpected.push(status);
      }
      if (acknowledged.length >= WRITES_BEFORE_FAULT) {
        striking ??= fault().finally(() => (over = true));
      }
    }
  }

  await Promise.all(Array.from({ length: WRITERS }, write));
  await striking;
  if (!striking || unexpected.length > 0) {
    throw new Error(`Writes were answered with ${[...new Set(unexpected)]}`);
  }
  return acknowledged;
}

export async function noteIdsOn(url, token) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await callServer(url, 'GET', `/notes?limit=200&cursor=${cursor}`, { token });
    ids.push(...body.items.map(note => note.id));
    cursor = body.nextCursor;
  }
  return ids;
}
