import { SOURCE_IDS } from '@monitor-fiscal/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startMirror } from '../src/demo/mirror';
import { demoRoutes } from '../src/demo/sources';
import { callServer, commandLine, scratchFolder } from '../testing/commandLine';
import { createPostgresDatabase } from '../testing/database';
import { postgresPrograms, startPostgres } from '../testing/postgres';

/** The fictional town's sources, counting each request. SISMOB never answers. */
async function startWatchedMirror() {
  const asked = [];
  const watch = (prefix, handler) => request => {
    asked.push(`${prefix}${request.route}?${request.query}`);
    return prefix.startsWith('sismob') ? new Promise(() => {}) : handler(request);
  };
  const routes = Object.entries(demoRoutes(() => new Date()));
  const mirror = await startMirror(
    Object.fromEntries(routes.map(([prefix, handler]) => [prefix, watch(prefix, handler)])),
  );
  onTestFinished(mirror.close);
  return { url: mirror.url, asked };
}

describe.skipIf(!postgresPrograms)('two servers and two workers on one PostgreSQL', () => {
  test('each job runs once, a source that hangs holds up no other, and all stop cleanly', async () => {
    const [postgres, mirror] = await Promise.all([startPostgres(), startWatchedMirror()]);
    onTestFinished(postgres.close);
    const { url: DATABASE_URL } = await createPostgresDatabase(postgres.url);
    const cli = commandLine({
      DATABASE_URL,
      SOURCES_MIRROR: mirror.url,
      DATA_DIR: scratchFolder(),
    });
    const [first, second] = await Promise.all([cli.serve('--no-jobs'), cli.serve('--no-jobs')]);
    const token = await cli.enrol(first.url);

    const workers = [cli.launch(['worker']), cli.launch(['worker'])];
    await Promise.all(workers.map(worker => worker.printed(/running/)));
    async function sourcesRead() {
      const { body } = await callServer(second.url, 'GET', '/sources', { token });
      return body.items.filter(item => item.state === 'ok').map(item => item.sourceId);
    }
    await expect
      .poll(sourcesRead, { timeout: 90_000, interval: 500 })
      .toEqual(SOURCE_IDS.filter(id => id !== 'sismob'));

    const payments = mirror.asked.filter(request => request.includes('detalhe-pagamento'));
    expect(payments.length).toBeGreaterThanOrEqual(6);
    expect(new Set(payments).size).toBe(payments.length);
    expect(mirror.asked.filter(request => request.startsWith('sismob'))).toHaveLength(1);

    const ended = await Promise.all([first, second, ...workers].map(each => each.stop('SIGTERM')));
    expect(ended.map(({ code, stderr }) => ({ code, stderr }))).toEqual(
      Array(4).fill({ code: 0, stderr: '' }),
    );
  });
});
