import { onTestFinished } from 'vitest';
import { startMirror } from '../src/demo/mirror';
import { createHttpClient } from '../src/ingestion/httpClient';

export const clientOfMirror = mirror => createHttpClient({ mirror });

/** The real client, on a mirror that lasts for the current test. It needs no database. */
export async function clientServing(routes) {
  const mirror = await startMirror(routes);
  onTestFinished(mirror.close);
  return clientOfMirror(mirror.url);
}
