import { randomUUID } from 'node:crypto';
import { connectTown } from '../src/ingestion/connector';
import { runSource } from '../src/ingestion/run';
import { townOf } from './installation';

const DEFAULTS = {
  transfers: {
    sourceId: 'fns',
    fund: 'health',
    scope: 'federal',
    year: 2027,
    date: '2027-01-05',
    amountCents: 100_00,
    programId: 'teste',
    program: 'PROGRAMA DE TESTE',
    sourceRef: 'teste',
  },
  amendments: {
    type: 'individual',
    year: 2026,
    code: '202600000001',
    author: 'Deputada Fictícia A',
    object: 'Custeio',
    committedCents: 200_000_00,
    paidCents: 50_000_00,
    sourceRef: 'teste',
  },
  amendmentPayments: { date: '2027-01-05', amountCents: 10_000_00, document: 'teste' },
  works: {
    system: 'health_works',
    name: 'UBS de Teste',
    pctComplete: 60,
    plannedEnd: '2030-01-01',
    reportedStatus: 'in_progress',
    sourceRef: 'teste',
  },
  indicatorReadings: {
    code: 'health_minimum',
    year: 2025,
    sourceId: 'siops',
    throughMonth: 12,
    value: 18,
    withdrawn: false,
  },
};

let townCount = 0;

/** A town of its own with one organization, and ways to change its official records. */
export async function trackedTown(app) {
  const town = townOf(String(3100000 + ++townCount), `Cidade ${townCount}`, 'MG');
  const member = await app.addOrganization(town);

  async function add(table, fields = {}, db = app.db) {
    const row = { id: randomUUID(), municipalityId: town.id, ...DEFAULTS[table], ...fields };
    await db.insertInto(table).values(row).execute();
    return row.id;
  }

  /** A real run of a source whose store is `store(db, year)`. The first run is its first load. */
  async function read(id, store = async () => undefined, { yearly = false, ...options } = {}) {
    const source = { id, yearly, read: async () => ({ records: [{}] }) };
    const connector = connectTown(source, (_, { db, year }) => store(db, year));
    return runSource(app.services, connector, [town], options);
  }

  return {
    town,
    member,
    add,
    read,
    /** A run that brings these transfers. */
    pay: (...rows) =>
      read('fns', async db => ({
        transferIds: await Promise.all(rows.map(row => add('transfers', row, db))),
      })),
    /** A run that changes a work. */
    report: (workId, changes) =>
      read('sismob', async db => {
        await db.updateTable('works').set(changes).where('id', '=', workId).execute();
      }),
    rule: async (entityType, entityId, condition, threshold = null, who = member) => {
      const scope = entityId ? 'item' : 'module';
      const reply = await who.post('/alert-rules', {
        scope,
        entityType,
        entityId,
        condition,
        threshold,
      });
      if (reply.status !== 201) {
        throw new Error(reply.body.message);
      }
      return reply.body.id;
    },
    /** The inbox's titles, oldest first, with plain spaces. */
    titles: async (who = member) =>
      (await who.get('/alert-events?limit=200')).body.items
        .map(event => event.title.replaceAll('\u00a0', ' '))
        .reverse(),
    endSubscription: subscriptionEnds =>
      app.db
        .updateTable('organizations')
        .set({ subscriptionEnds })
        .where('id', '=', member.orgId)
        .execute(),
  };
}
