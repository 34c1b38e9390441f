import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { trackedTown } from '../../testing/tracking';
import { exportUserRecords } from '../database/userRecords';
import { readSupportMessages, supportLines } from './support/staff';

let app;
beforeAll(async () => {
  app = await startInstallation({ env: { STAFF_EMAIL: 'equipe@teste.example' } });
});
afterAll(() => app.close());

const itemsOf = async (who, path) => (await who.get(path)).body.items;
const countOf = (replies, status) => replies.filter(reply => reply.status === status).length;
const onWork = entityId => ({ entityType: 'work', entityId });
const moduleRule = { scope: 'module', entityType: 'work', condition: 'overdue' };

const RECORDS = {
  '/watch': [onWork, onWork],
  '/notes': [id => ({ ...onWork(id), text: 'Primeira' }), () => ({ text: 'Segunda' })],
  '/alert-rules': [
    id => ({ ...onWork(id), scope: 'item', condition: 'overdue' }),
    () => ({ enabled: false }),
  ],
  '/support-messages': [() => ({ subject: 'Ajuda', body: 'Texto' }), () => ({ body: 'Outro' })],
};

describe.each(Object.entries(RECORDS))('%s', (path, [created, changed]) => {
  test('is created once however often it is sent, then changed and deleted', async () => {
    const { member, add } = await trackedTown(app);
    const body = { id: randomUUID(), ...created(await add('works')) };
    const replies = await Promise.all([1, 2, 3].map(() => member.post(path, body)));
    expect(countOf(replies, 201)).toBe(3);

    const changes = changed(await add('works'));
    expect((await member.patch(`${path}/${body.id}`, changes)).status).toBe(200);
    await member.post(path, body);
    expect(await itemsOf(member, path)).toMatchObject([{ ...body, ...changes }]);

    expect((await member.delete(`${path}/${body.id}`)).status).toBe(204);
    expect(await itemsOf(member, path)).toEqual([]);
  });

  test("another organization's id reveals and changes nothing", async () => {
    const { member, town, add } = await trackedTown(app);
    const neighbour = await app.addOrganization(town);
    const [work, other] = [await add('works'), await add('works')];
    const { body: own } = await member.post(path, created(work));

    expect(await itemsOf(neighbour, path)).toEqual([]);
    expect((await neighbour.patch(`${path}/${own.id}`, changed(other))).status).toBe(404);
    expect((await neighbour.delete(`${path}/${own.id}`)).status).toBe(404);
    const twin = await neighbour.post(path, { ...created(other), id: own.id });
    expect([twin.status, twin.body.memberId]).toEqual([201, neighbour.id]);
    expect(await itemsOf(member, path)).toEqual([own]);
  });

  test('pages through every record once, and refuses a made-up cursor', async () => {
    const { member, add } = await trackedTown(app);
    for (let count = 0; count < 3; count++) {
      await member.post(path, created(await add('works')));
    }
    const first = (await member.get(`${path}?limit=2`)).body;
    const second = (await member.get(`${path}?limit=2&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items]).toEqual(await itemsOf(member, path));
    expect([second.items.length, second.nextCursor]).toEqual([1, null]);
    expect((await member.get(`${path}?cursor=abc`)).body.field).toBe('cursor');
  });
});

test.each(['/watch', '/notes', '/alert-rules'])("%s refuses another town's record", async path => {
  const [here, elsewhere] = [await trackedTown(app), await trackedTown(app)];
  const reply = await here.member.post(path, RECORDS[path][0](await elsewhere.add('works')));
  expect(reply.status).toBe(404);
});

describe('the watchlist', () => {
  test('shows the current figure of each kind of record', async () => {
    const { member, add, report } = await trackedTown(app);
    const ids = {
      transfer: await add('transfers'),
      amendment: await add('amendments'),
      work: await add('works'),
      indicator: await add('indicatorReadings'),
    };
    for (const [entityType, entityId] of Object.entries(ids)) {
      await member.post('/watch', { entityType, entityId });
    }
    await report(ids.work, { pctComplete: 80, plannedEnd: '2027-01-05' });
    const items = await itemsOf(member, '/watch');
    expect(Object.fromEntries(items.map(item => [item.entityType, item.target]))).toMatchObject({
      transfer: { amountCents: 100_00, name: { pt: 'Programa de teste' } },
      amendment: { executionPct: 25 },
      work: { pctComplete: 80, status: 'delayed' },
      indicator: { value: 18, unit: 'pct' },
    });
  });

  test('two devices that watch one item share an entry, and either can remove it', async () => {
    const { member, add } = await trackedTown(app);
    const work = await add('works');
    await Promise.all(
      [1, 2].map(() => member.post('/watch', { id: randomUUID(), ...onWork(work) })),
    );
    expect(await itemsOf(member, '/watch')).toHaveLength(1);
    expect((await member.delete(`/watch/work/${work}`)).status).toBe(204);
    expect(await itemsOf(member, '/watch')).toEqual([]);
  });

  test('holds 500 items, also under concurrent requests', async () => {
    const { member, add } = await trackedTown(app);
    const filler = () => ({
      id: randomUUID(),
      memberId: member.id,
      createdAt: '2027-01-01',
      ...onWork(randomUUID()),
    });
    await app.db
      .insertInto('watchItems')
      .values(Array.from({ length: 497 }, filler))
      .execute();
    const works = await Promise.all(Array.from({ length: 8 }, () => add('works')));
    const replies = await Promise.all(works.map(work => member.post('/watch', onWork(work))));
    expect([countOf(replies, 201), countOf(replies, 409)]).toEqual([3, 5]);
  });
});

describe('notes', () => {
  test.each([
    '<script>alert(1)</script>',
    "'; drop table notes; --",
    '=SOMA(A1:A9)',
    '  duas\r\nlinhas ',
    '🏥'.repeat(2000),
  ])('come back as typed (%#)', async text => {
    const { member, add } = await trackedTown(app);
    await member.post('/notes', { ...onWork(await add('works')), text });
    expect(await itemsOf(member, '/notes')).toMatchObject([{ text }]);
  });

  test.each(['', ' \n', 'a'.repeat(2001), 'a\0'])('refuse a bad text (%#)', async text => {
    const { member, add } = await trackedTown(app);
    const reply = await member.post('/notes', { ...onWork(await add('works')), text });
    expect([reply.status, reply.body.field]).toEqual([400, 'text']);
  });

  test('are read by colleagues, and changed only by their author', async () => {
    const { member, add } = await trackedTown(app);
    const colleague = await app.addMember(member.orgId, { role: 'admin' });
    const work = await add('works');
    const { body: note } = await member.post('/notes', { ...onWork(work), text: 'Minha' });
    await member.post('/notes', { ...onWork(await add('works')), text: 'De outra obra' });
    const replies = [
      await colleague.patch(`/notes/${note.id}`, { text: 'Dele' }),
      await colleague.delete(`/notes/${note.id}`),
      await colleague.post('/notes', { ...note, text: 'Dele' }),
    ];
    expect(countOf(replies, 403)).toBe(3);
    expect(await itemsOf(colleague, `/notes?entityId=${work}`)).toEqual([
      { ...note, authorEmail: member.email },
    ]);
  });
});

describe('alert rules', () => {
  test.each([
    [{ condition: 'pct_below', threshold: 120 }, 'threshold'],
    [{ condition: 'pct_below', threshold: -1 }, 'threshold'],
    [{ condition: 'pct_below', threshold: null }, 'threshold'],
    [{ condition: 'new_transfer' }, 'condition'],
    [{ scope: 'item' }, 'entityId'],
  ])('refuse %o, when created and when changed', async (fault, field) => {
    const { member } = await trackedTown(app);
    const { body: rule } = await member.post('/alert-rules', moduleRule);
    const refusal = { status: 400, body: { field } };
    expect(await member.post('/alert-rules', { ...moduleRule, ...fault })).toMatchObject(refusal);
    expect(await member.patch(`/alert-rules/${rule.id}`, fault)).toMatchObject(refusal);
    expect(await itemsOf(member, '/alert-rules')).toEqual([rule]);
  });

  test('at most 50 are enabled, also under concurrent requests', async () => {
    const { member } = await trackedTown(app);
    const create = enabled => member.post('/alert-rules', { ...moduleRule, enabled });
    const replies = await Promise.all(Array.from({ length: 55 }, () => create(true)));
    expect([countOf(replies, 201), countOf(replies, 409)]).toEqual([50, 5]);

    const spares = await Promise.all([create(false), create(false)]);
    await member.delete(`/alert-rules/${replies.find(reply => reply.status === 201).body.id}`);
    const switched = await Promise.all(
      spares.map(({ body }) => member.patch(`/alert-rules/${body.id}`, { enabled: true })),
    );
    expect([countOf(switched, 200), countOf(switched, 409)]).toEqual([1, 1]);
  });
});

test('support stays open while inactive, and reaches staff once', async () => {
  const { member, endSubscription } = await trackedTown(app);
  await endSubscription('2026-01-01');
  const message = { id: randomUUID(), subject: 'Renovar\r\nBcc: x', body: 'Olá \u001b[2J\nfim' };
  await member.post('/support-messages', message);
  expect((await member.post('/support-messages', message)).body.state).toBe('sent');
  expect((await member.get('/notes')).status).toBe(403);

  const mails = await app.db
    .selectFrom('mailOutbox')
    .selectAll()
    .where('dedupeKey', 'like', `%${message.id}`)
    .execute();
  expect(mails).toMatchObject([
    { recipient: 'equipe@teste.example', subject: '[Support] Renovar Bcc: x' },
  ]);
  const read = await app.services.database.asJobs(db => readSupportMessages(db, 100));
  expect(supportLines(read.find(({ id }) => id === message.id)).slice(1)).toEqual([
    'Subject: Renovar  Bcc: x',
    '  | Olá  [2J',
    '  | fim',
    '',
  ]);
});

test("an export holds the member's own records, and they go with the member", async () => {
  const { member, town, add } = await trackedTown(app);
  const colleague = await app.addMember(member.orgId);
  const work = await add('works');
  for (const [path, [created]] of Object.entries(RECORDS)) {
    await Promise.all([member, colleague].map(who => who.post(path, created(work))));
  }
  const tenant = { municipalityId: town.id, orgId: member.orgId, memberId: colleague.id };
  const owners = async () =>
    Object.values(await app.services.database.asMember(tenant, 'read', exportUserRecords))
      .flat()
      .map(record => record.memberId);
  expect(await owners()).toEqual(Array(4).fill(colleague.id));
  await app.services.database.asAccounts(db =>
    db.deleteFrom('members').where('id', '=', colleague.id).execute(),
  );
  expect(await owners()).toEqual([]);
});
