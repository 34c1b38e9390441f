import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe } from 'vitest';

const shared = resolve(import.meta.dirname, '../../../../shared');

export const hasRecordings = existsSync(resolve(shared, 'recordings'));

/** Read recordings inside tests and hooks: a skipped suite's own body still runs. */
export const describeRecorded = describe.skipIf(!hasRecordings);

export const recording = name => readFileSync(resolve(shared, 'recordings', name));
export const recordedJson = name => JSON.parse(recording(name).toString());

/** Serves the real recordings at the sources' paths. Resolves to `{ url, close }`. */
export async function startReplay() {
  const replay = await import(pathToFileURL(resolve(shared, 'tools/replay-sources.mjs')).href);
  return replay.startMirror();
}
