import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../testing/installation';
import { loadFictionalTown } from '../demo/load';
import { DEMO_TOWN } from '../demo/world';

const elsewhere = townOf('3100104', 'Outra Cidade', 'MG');
let app;
let database;
let resident;
let stranger;

const tenantOf = (member, town) => ({
  municipalityId: town.id,
  orgId: member.orgId,
  memberId: member.id,
});
const countIn = async (db, table) =>
  (await sql`select count(*) from ${sql.table(table)}`.execute(db)).rows[0].count;
const namesFrom = async statement => (await database.execute(statement)).rows.map(row => row.name);

beforeAll(async () => {
  app = await startInstallation();
  database = app.services.database;
  resident = tenantOf(await app.addOrganization(), DEMO_TOWN);
  stranger = tenantOf(await app.addOrganization(elsewhere), elsewhere);
  await loadFictionalTown(app.services);
});
afterAll(() => app.close());

test('every table has row-level security', async () => {
  const unprotected = await namesFrom(`
    select tablename as name from pg_tables where schemaname = 'public' and not rowsecurity`);
  expect(unprotected).toEqual(['migrations']);
});

test("a query that forgets its WHERE still sees nothing of another town's", async () => {
  const tables = await namesFrom(`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and attname = 'municipality_id' and relname <> 'organizations'
      and has_table_privilege('monitor_member', pg_class.oid, 'select')`);
  expect(tables).toContain('transfers');
  expect(await database.asMember(resident, 'read', db => countIn(db, 'transfers'))).toBeGreaterThan(
    0,
  );
  for (const table of tables) {
    const seen = await database.asMember(stranger, 'read', db => countIn(db, table));
    expect({ table, seen }).toEqual({ table, seen: 0 });
  }
});

test('a read that commits with its statement still runs as its tenant, and allows no second', async () => {
  const once = (tenant, work) => database.asMember(tenant, 'oneRead', work);
  const count = db => countIn(db, 'transfers');
  const all = await database.asMember(resident, 'read', count);
  const tenants = Array.from({ length: 40 }, (_, index) => (index % 2 ? stranger : resident));
  expect(await Promise.all(tenants.map(tenant => once(tenant, count)))).toEqual(
    tenants.map(tenant => (tenant === resident ? all : 0)),
  );
  await expect(once(stranger, db => count(db).then(() => count(db)))).rejects.toThrow('has ended');
  await expect(once(resident, db => countIn(db, 'sessions'))).rejects.toThrow('permission denied');
  expect(await once(resident, count)).toBe(all);
});

test('a member can neither change official records nor read sessions', async () => {
  const attempt = statement => database.asMember(resident, 'write', db => statement.execute(db));
  await expect(attempt(sql`delete from transfers`)).rejects.toThrow('permission denied');
  await expect(attempt(sql`select * from sessions`)).rejects.toThrow('permission denied');
});

test('a tenant that is not made of ids is refused', async () => {
  const odd = { ...stranger, orgId: "'; set local role none; --" };
  await expect(database.asMember(odd, 'read', async () => 'ran')).rejects.toThrow('ids alone');
});

test('a tenant lasts one transaction', async () => {
  await database.asMember(resident, 'read', db => countIn(db, 'transfers'));
  const { rows } = await database.execute(
    'begin; set local role monitor_member; select count(*) from transfers; commit',
  );
  expect(rows).toEqual([{ count: 0 }]);
});

test('a handle that outlives its transaction is refused', async () => {
  const { db } = await database.asMember(resident, 'read', async handle => ({ db: handle }));
  await expect(countIn(db, 'transfers')).rejects.toThrow('has ended');
});

test('a swallowed error cannot turn a lost write into a success', async () => {
  const write = database.asJobs(db => sql`select 1 / 0`.execute(db).catch(() => 'ignored'));
  await expect(write).rejects.toThrow('division by zero');
});

test('days stay text, and sums past 32 bits stay exact numbers', async () => {
  const { rows } = await database.execute(
    "select date '2025-01-13' as day, sum(cents) as total from (values (90404906480::bigint)) v(cents)",
  );
  expect(rows).toEqual([{ day: '2025-01-13', total: 90404906480 }]);
});
