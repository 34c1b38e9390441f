import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deepStrictEqual } from 'node:assert';
import { dayIn, shiftDay, timeZoneOfState } from '@monitor-fiscal/domain';
import { queryBuilderOn } from '../src/database/transaction';
import { startMirror } from '../src/demo/mirror';
import { demoRoutes } from '../src/demo/sources';
import { DEMO_TOWN } from '../src/demo/world';
import { hashToken, newToken } from '../src/features/accounts/tokens';
import { createServer } from '../src/http/server';
import { CONNECTORS } from '../src/ingestion/connectors';
import { runSource } from '../src/ingestion/run';
import { createLog } from '../src/services';
import { readSettings } from '../src/settings';
import { openTestDatabase } from './database';

export const townOf = (id, name, state, cnpj = `${id}0000100`) => ({
  id,
  name,
  state,
  cnpj,
  timeZone: timeZoneOfState(state),
});

/** Every JSON reply must be exactly what its endpoint declares, with no field more. */
function checkReplies(server) {
  server.addHook('onSend', async (request, reply, payload) => {
    const schema = request.routeOptions.config.endpoint?.reply;
    if (schema && reply.statusCode < 300) {
      const sent = JSON.parse(payload);
      deepStrictEqual(sent, schema.parse(sent));
    }
    return payload;
  });
}

/**
 * A whole installation for one test file: database, API and a mirror that serves `routes`
 * (the fictional town's, until a test changes them). Time stands still at `now` unless `ticking`.
 */
export async function startInstallation({
  now = '2027-01-06T15:00:00Z',
  ticking = false,
  env = {},
  webRoot = undefined,
} = {}) {
  const time = { now: new Date(now), setAt: Date.now() };
  const clock = () => new Date(time.now.getTime() + (ticking ? Date.now() - time.setAt : 0));
  const routes = demoRoutes(clock);
  const mirror = await startMirror(routes);
  const dataDir = mkdtempSync(join(tmpdir(), 'monitor-fiscal-test-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    SOURCES_MIRROR: mirror.url,
    REQUESTS_PER_MINUTE: '1000000',
    ...env,
  });
  const logLines = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (process.env.SHOW_ERRORS && JSON.parse(line).level >= 50) {
        console.error(JSON.parse(line).err?.stack ?? line);
      }
    },
  });
  const database = await openTestDatabase();
  const services = { settings, database, clock, log };
  const server = await createServer(services, webRoot);
  checkReplies(server);

  /** Queries as the owner, past row-level security. */
  const db = queryBuilderOn(database.execute);

  async function call(method, url, { token = undefined, body = undefined, headers = {} } = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await server.inject({
      method,
      url,
      body,
      headers: { ...authorization, ...headers },
    });
    const isJson = String(reply.headers['content-type']).includes('json') && reply.body;
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.rawPayload,
    };
  }

  /** An active member with a session, and `get`, `post`... that call the API as that member. */
  async function addMember(
    orgId,
    { role = 'member', email = `${randomUUID()}@teste.example` } = {},
  ) {
    const [id, sessionId, token] = [randomUUID(), randomUUID(), newToken()];
    await db
      .insertInto('members')
      .values({ id, orgId, email, role, status: 'active', authUserId: null })
      .execute();
    await db
      .insertInto('sessions')
      .values({ id: sessionId, memberId: id, tokenHash: hashToken(token), expiresAt: '2100-01-01' })
      .execute();
    const verb =
      method =>
      (url, body = undefined) =>
        call(method, url, { token, body });
    const [get, post, put, patch, remove] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(verb);
    return { id, orgId, email, sessionId, token, get, post, put, patch, delete: remove };
  }

  /** Resolves to the organization's admin. `endsInDays` may be negative. */
  async function addOrganization(town = DEMO_TOWN, { endsInDays = 3650 } = {}) {
    await db
      .insertInto('municipalities')
      .values({ ...town, fictional: town.id === DEMO_TOWN.id })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const id = randomUUID();
    const subscriptionEnds = shiftDay(dayIn(town.timeZone, clock()), endsInDays);
    await db
      .insertInto('organizations')
      .values({ id, name: `Prefeitura de ${town.name}`, municipalityId: town.id, subscriptionEnds })
      .execute();
    return addMember(id, { role: 'admin' });
  }

  return {
    services,
    server,
    db,
    routes,
    logLines,
    call,
    addMember,
    addOrganization,
    travel(instant) {
      Object.assign(time, { now: new Date(instant), setAt: Date.now() });
    },
    /** Runs one real connector, and resolves to the outcome of each year. */
    ingest(
      sourceId,
      { towns = [DEMO_TOWN], mirror: sourcesMirror = settings.sourcesMirror, ...options } = {},
    ) {
      const connector = CONNECTORS.find(each => each.id === sourceId);
      const mirrored = { ...services, settings: { ...settings, sourcesMirror } };
      return runSource(mirrored, connector, towns, options);
    },
    async close() {
      await server.close();
      await Promise.all([database.close(), mirror.close()]);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
