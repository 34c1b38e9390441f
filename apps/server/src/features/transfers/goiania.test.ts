import { sumCents } from '@monitor-fiscal/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { describeRecorded, startReplay } from '../../../testing/recordings';
import { pdfTexts, queryOf, readWholeList, spreadsheetCents } from '../../../testing/transferRows';

const GOIANIA = townOf('5208707', 'Goiânia', 'GO', '01612092000123');
const MONTE_SIAO = townOf('3143401', 'Monte Sião', 'MG', '22646525000131');
const YEAR = { fund: 'health', from: '2025-01-01', to: '2025-12-31' };

describeRecorded('real transfers, through the API', () => {
  let app;
  let member;
  let neighbour;

  beforeAll(async () => {
    app = await startInstallation();
    member = await app.addOrganization(GOIANIA);
    neighbour = await app.addOrganization(MONTE_SIAO);
    const replay = await startReplay();
    await app.ingest('fns', { towns: [GOIANIA], mirror: replay.url, year: 2025 });
    await app.ingest('fnde', { towns: [MONTE_SIAO], mirror: replay.url, year: 2026 });
    await replay.close();
  });
  afterAll(() => app.close());

  const read = async (path, filter = {}, who = member) =>
    (await who.get(`${path}?${queryOf(filter)}`)).body;
  const search = async q => (await read('/transfers', { q, limit: 200 })).items;

  test("Goiânia's 2025 is 401 transfers and 90404906480 cents, in every form", async () => {
    const list = await readWholeList(member, YEAR, 50);
    expect(list).toMatchObject({ count: 401, totalCents: 90404906480 });
    expect(new Set(list.items.map(item => item.id)).size).toBe(401);
    const amounts = spreadsheetCents(await read('/transfers/export.csv', YEAR));
    expect(sumCents(amounts, cents => cents)).toBe(90404906480);
    expect(pdfTexts(await read('/transfers/statement.pdf', YEAR))).toContain(
      'R$\u00a0904.049.064,80',
    );
  });

  test('its twelve months are the official ones, and 2024 is unknown', async () => {
    const summary = await read('/transfers/summary', YEAR);
    expect(summary.months.map(month => month.cents)).toEqual([
      6793186893, 10253271537, 6233400691, 6962121195, 6629633557, 6913845091, 6296070242,
      9297764303, 7090762024, 7932400853, 7291711983, 8710738111,
    ]);
    expect(summary.months.map(month => month.previousCents)).toEqual(Array(12).fill(null));
    expect(summary).toMatchObject({ comparison: null, gaps: [] });
  });

  test.each(['42.312.835,19', 'R$ 43.717.883,01', '2025OB000434', '2025 ob 434', '434'])(
    'searching for %s finds the order with its gross and discount',
    async q => {
      expect(await search(q)).toMatchObject([
        { sourceRef: '2025OB000434', grossCents: 4371788301, discountCents: 140504782 },
      ]);
    },
  );

  test("a day's total into one account finds all of that day's orders", async () => {
    const [order] = await search('2025OB000434');
    const { accountDay } = await read(`/transfers/${order.id}`);
    const found = await search((accountDay.totalCents / 100).toFixed(2));
    expect(found.length).toBeGreaterThan(1);
    expect(found).toHaveLength(accountDay.count);
    expect(sumCents(found, each => each.amountCents)).toBe(accountDay.totalCents);
  });

  test('words find official and plain names, with or without accents', async () => {
    const programsFor = async q => [...new Set((await search(q)).map(each => each.programId))];
    expect(await programsFor('AGENTES comunitários')).toEqual(['67598']);
    expect(await programsFor('agentes comunitarios')).toEqual(['67598']);
    expect(await programsFor('ambulancia')).toEqual(['62079']);
    expect(await programsFor('mac')).not.toContain('68722');
    expect(await programsFor('%')).toEqual([]);
  });

  test('an ordinance is found however it is written', async () => {
    const found = await search('Portaria GM/MS nº 3.493/2024');
    expect(found.length).toBeGreaterThan(0);
    expect((await read(`/transfers/${found[0].id}`)).ordinance).toBe('3493');
    expect(await search('03493')).toEqual(found);
  });

  test('the cancelled order opens, and points to the one that replaced it', async () => {
    const { id } = await app.db
      .selectFrom('transfers')
      .select('id')
      .where('bankOrder', '=', '2025OB016558')
      .executeTakeFirstOrThrow();
    const [reissue] = await search('2025OB018801');
    expect(await search('2025OB016558')).toEqual([]);
    expect(await read(`/transfers/${id}`)).toMatchObject({
      withdrawn: true,
      reissuedAs: { id: reissue.id, date: '2025-06-12' },
    });
  });

  test('what was withheld adds up to the official discount', async () => {
    const apart = await read('/transfers/apart', { from: YEAR.from, to: YEAR.to });
    expect(apart).toEqual({
      discountCents: 1708460918,
      withheldCents: 5239373881,
      schoolCents: null,
      sharedTaxCents: null,
    });
  });

  test("SAMU's page shows twelve instalments, the tenth smaller", async () => {
    const page = await read('/transfers/programs/62079', { year: 2025 });
    expect(page.instalments).toHaveLength(12);
    expect(page.instalments.slice(8, 10).map(each => each.cents)).toEqual([46673445, 43043000]);
    expect(page.paidCents).toBe((await read('/transfers', { program: '62079' })).totalCents);
  });

  test('Monte Sião has 52 education transfers, and its schools only when asked', async () => {
    expect(await read('/transfers', { fund: 'education' }, neighbour)).toMatchObject({
      count: 52,
      totalCents: 216192184,
    });
    expect(await read('/transfers', { scope: 'school' }, neighbour)).toMatchObject({
      count: 4,
      totalCents: 1344000,
    });
  });

  test("a member of another town sees nothing of Goiânia's", async () => {
    const [order] = await search('434');
    expect((await read('/transfers', YEAR, neighbour)).items).toEqual([]);
    expect((await read('/transfers/summary', YEAR, neighbour)).totalCents).toBeNull();
    expect((await read('/transfers/programs', { fund: 'health' }, neighbour)).items).toEqual([]);
    expect(spreadsheetCents(await read('/transfers/export.csv', YEAR, neighbour))).toEqual([]);
    expect((await neighbour.get(`/transfers/${order.id}`)).status).toBe(404);
    expect((await neighbour.get('/transfers/programs/62079')).status).toBe(404);
  });
});
