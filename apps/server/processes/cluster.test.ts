import { randomUUID } from 'node:crypto';
import { SOURCE_IDS } from '@monitor-fiscal/domain';
import { PgBoss } from 'pg-boss';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/database/database';
import { queryBuilderOn } from '../src/database/transaction';
import { jsonReply, startMirror } from '../src/demo/mirror';
import { SISMOB_API } from '../src/demo/projects/sismob';
import { demoRoutes } from '../src/demo/sources';
import { TOWNS_AT_ONCE } from '../src/ingestion/run';
import { readSettings } from '../src/settings';
import { callServer, commandLine, PATIENTLY, scratchFolder } from '../testing/commandLine';
import { createPostgresDatabase } from '../testing/database';
import { townOf } from '../testing/installation';
import { postgresPrograms, startPostgres } from '../testing/postgres';

const never = () => new Promise(() => {});
const NO_WORKS = jsonReply({ content: [], totalElements: 0 });
const SISMOB_PAUSE_MS = 250;

/** The fictional town's sources, counting each request. SISMOB never answers. */
function watchedRoutes(asked) {
  const watch = (prefix, handler) => request => {
    asked.push(`${prefix}${request.route}?${request.query}`);
    return prefix.startsWith('sismob') ? never() : handler(request);
  };
  const routes = Object.entries(demoRoutes(() => new Date()));
  return Object.fromEntries(routes.map(([prefix, handler]) => [prefix, watch(prefix, handler)]));
}

describe.skipIf(!postgresPrograms)('several processes on one PostgreSQL', () => {
  let postgres;
  beforeAll(async () => {
    postgres = await startPostgres();
  });
  afterAll(() => postgres.close());

  async function install(routes, env = {}) {
    const mirror = await startMirror(routes);
    onTestFinished(mirror.close);
    const { url: DATABASE_URL } = await createPostgresDatabase(postgres.url);
    const settings = { DATABASE_URL, SOURCES_MIRROR: mirror.url, DATA_DIR: scratchFolder() };
    return { DATABASE_URL, cli: commandLine({ ...settings, ...env }) };
  }

  /** Subscribed towns that only SISMOB knows of. It answers with `sismob(town, route)`. */
  async function installTowns(count, sismob, env = {}) {
    const towns = Array.from({ length: count }, (_, index) =>
      townOf(`31000${index}0`, `Cidade ${index}`, 'MG'),
    );
    const townAsked = query => towns.find(({ id }) => id.startsWith(query.get('municipioIbge')));
    const routes = { [SISMOB_API]: ({ route, query }) => sismob(townAsked(query), route) };
    const { cli, DATABASE_URL } = await install(routes, env);
    const database = await openDatabase(readSettings({ DATABASE_URL }));
    onTestFinished(() => database.close());
    const db = queryBuilderOn(database.execute);
    await db.insertInto('municipalities').values(towns).execute();
    const organizations = towns.map(({ id, name }) => ({
      id: randomUUID(),
      name,
      municipalityId: id,
      subscriptionEnds: '2099-12-31',
    }));
    await db.insertInto('organizations').values(organizations).execute();

    async function townsRead() {
      const slices = db
        .selectFrom('sourceSlices')
        .select('municipalityId')
        .where('sourceId', '=', 'sismob');
      return (await slices.execute()).map(slice => slice.municipalityId).sort();
    }
    return { cli, database, DATABASE_URL, towns, townsRead };
  }

  test('with two servers and two workers each job runs once, a source that hangs holds up no other, and all stop cleanly', async () => {
    const asked = [];
    const { cli } = await install(watchedRoutes(asked));
    const [first, second] = await Promise.all([cli.serve('--no-jobs'), cli.serve('--no-jobs')]);
    const token = await cli.enrol(first.url);

    const workers = [cli.launch(['worker']), cli.launch(['worker'])];
    await Promise.all(workers.map(worker => worker.printed(/running/)));
    async function sourcesRead() {
      const { body } = await callServer(second.url, 'GET', '/sources', { token });
      return body.items.filter(item => item.state === 'ok').map(item => item.sourceId);
    }
    await expect.poll(sourcesRead, PATIENTLY).toEqual(SOURCE_IDS.filter(id => id !== 'sismob'));

    const payments = asked.filter(request => request.includes('detalhe-pagamento'));
    expect(payments.length).toBeGreaterThanOrEqual(6);
    expect(new Set(payments).size).toBe(payments.length);
    expect(asked.filter(request => request.startsWith('sismob'))).toHaveLength(1);

    const ended = await Promise.all([first, second, ...workers].map(each => each.stop('SIGTERM')));
    expect(ended.map(({ code, stderr }) => ({ code, stderr }))).toEqual(
      Array(4).fill({ code: 0, stderr: '' }),
    );
  });

  test("a source's rate limit holds across workers", async () => {
    // Lists are held back until this many are asked for, which takes both workers.
    const townCount = 2 * TOWNS_AT_ONCE;
    const held = [];
    const arrivals = [];
    let releasedAt;
    function sismob(town, route) {
      if (!town) {
        arrivals.push(performance.now() - releasedAt);
        return jsonReply({ coSeqProposta: Number(route.split('/')[1]), coSituacaoObra: 2 });
      }
      const content = [1, 2].map(propostaId => ({ propostaId, uf: 'MG', municipio: town.name }));
      return new Promise(resolve => {
        held.push(() => resolve(jsonReply({ content, totalElements: 2 })));
        if (held.length === townCount) {
          releasedAt = performance.now();
          held.forEach(release => release());
        }
      });
    }
    const { cli, townsRead } = await installTowns(townCount, sismob, {
      SOURCES_MIRROR_PACED: 'true',
    });
    cli.launch(['worker']);
    cli.launch(['worker']);
    await expect.poll(townsRead, PATIENTLY).toHaveLength(townCount);

    // A floor, which a slow machine only makes easier. Workers pacing alone would need half of it.
    const tooEarly = arrivals.filter((at, before) => at < before * SISMOB_PAUSE_MS - 10);
    expect([arrivals.length, tooEarly]).toEqual([2 * townCount, []]);
  });

  test.each([
    ['worker', ['worker']],
    ['ingest', ['ingest', '--source', 'sismob']],
  ])('a town whose source hangs holds up no other in `%s`', async (_, command) => {
    let slowTown;
    const { cli, towns, townsRead } = await installTowns(2 * TOWNS_AT_ONCE, town =>
      town === (slowTown ??= town) ? never() : NO_WORKS,
    );
    cli.launch(command);
    await expect.poll(townsRead, PATIENTLY).toHaveLength(towns.length - 1);
    expect(await townsRead()).not.toContain(slowTown.id);
  });

  test('the job of a worker killed with -9 is taken up by another', async () => {
    let requests = 0;
    const { cli, database, DATABASE_URL, townsRead } = await installTowns(1, () =>
      ++requests === 1 ? never() : NO_WORKS,
    );
    const doomed = cli.launch(['worker']);
    await expect.poll(() => requests, PATIENTLY).toBe(1);
    await doomed.stop('SIGKILL');

    // What any live worker does within two minutes, without the wait.
    await database.execute(
      `update pgboss.job set heartbeat_on = now() - interval '2 minutes' where state = 'active'`,
    );
    const supervisor = new PgBoss({ connectionString: DATABASE_URL, schedule: false });
    await (await supervisor.start()).supervise('ingest-sismob');
    await supervisor.stop();

    cli.launch(['worker']);
    await expect.poll(townsRead, PATIENTLY).toHaveLength(1);
  });

  test('a worker outlives a crash of the database, and stores what it was reading', async () => {
    let answer;
    const { cli, townsRead } = await installTowns(
      1,
      () => new Promise(resolve => (answer = resolve)),
    );
    const worker = cli.launch(['worker']);
    await worker.printed(/running/);
    await expect.poll(() => answer, PATIENTLY).toBeDefined();
    await postgres.crash();
    await postgres.start();
    answer(NO_WORKS);
    await expect.poll(townsRead, PATIENTLY).toHaveLength(1);
    expect((await worker.stop('SIGTERM')).code).toBe(0);
  });
});
