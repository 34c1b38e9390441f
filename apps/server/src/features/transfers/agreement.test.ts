import { formatBrl, formatReais, shiftDay, sumCents } from '@monitor-fiscal/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import {
  addTransfers,
  markYearsRead,
  pdfTexts,
  queryOf,
  readWholeList,
  spreadsheetCents,
} from '../../../testing/transferRows';

const town = townOf('3100104', 'Cidade de Teste', 'MG');
const PROGRAMS = [
  { programId: '62079', program: 'SAMU 192' },
  { programId: '1', program: 'AÇÃO, COM VÍRGULA; E "ASPAS"' },
  { programId: 'fnde:pnae', program: 'ALIMENTAÇÃO ESCOLAR' },
  { programId: 'fundeb:vaat', program: 'Complementação VAAT' },
];

// Few days and few amounts, so that many rows tie.
const day = fc.integer({ min: 0, max: 50 }).map(step => shiftDay('2024-11-01', step * 15));
const amount = fc.integer({ min: -3, max: 12 }).map(step => step * 1_234_567_891);
const row = fc
  .record({
    date: day,
    amountCents: amount,
    of: fc.constantFrom(...PROGRAMS),
    scope: fc.constantFrom('federal', 'federal', 'federal', 'school', 'shared_tax', 'other'),
    withdrawn: fc.constantFrom(false, false, false, true),
  })
  .map(({ of, ...rest }) => ({ ...of, ...rest }));

const maybe = value => fc.option(value, { nil: undefined, freq: 2 });
const anyFilter = fc
  .record({
    fund: maybe(fc.constantFrom('health', 'education')),
    scope: maybe(fc.constantFrom('federal', 'school', 'shared_tax')),
    from: maybe(day),
    to: maybe(day),
    minCents: maybe(amount),
    maxCents: maybe(amount),
    program: maybe(fc.subarray(PROGRAMS.flatMap(Object.values), { minLength: 1 })),
    q: maybe(fc.constantFrom('samu', 'escolar', 'acao')),
  })
  .filter(({ from, to, minCents, maxCents }) => !(from > to) && !(minCents > maxCents));

const fits = (filter, each) =>
  !each.withdrawn &&
  each.scope === (filter.scope ?? 'federal') &&
  each.fund === (filter.fund ?? each.fund) &&
  !(each.date < filter.from || each.date > filter.to) &&
  !(each.amountCents < filter.minCents || each.amountCents > filter.maxCents) &&
  (filter.program?.some(value => [each.programId, each.program].includes(value)) ?? true) &&
  ` ${each.searchText}`.includes(` ${filter.q ?? ''}`);

let app;
let member;
let rows;

beforeAll(async () => {
  app = await startInstallation();
  member = await app.addOrganization(town);
  rows = await addTransfers(app, town, fc.sample(row, { numRuns: 300, seed: 3 }));
  await markYearsRead(app, town, ['fns', 'fnde', 'fundeb'], [2022, 2023, 2024, 2025, 2026, 2027]);
});
afterAll(() => app.close());

test('list, chart, spreadsheet and statement agree, and paging neither repeats nor loses', async () => {
  const check = async (filter, limit) => {
    const wanted = rows.filter(each => fits(filter, each));
    const total = sumCents(wanted, each => each.amountCents);
    const read = async path => (await member.get(`/transfers/${path}?${queryOf(filter)}`)).body;

    const list = await readWholeList(member, filter, limit);
    expect(list.items.map(each => each.id).sort()).toEqual(wanted.map(each => each.id).sort());
    expect(list.items.map(each => each.date)).toEqual(
      wanted
        .map(each => each.date)
        .sort()
        .reverse(),
    );
    expect(list).toMatchObject({ totalCents: total, count: wanted.length });

    const summary = await read('summary');
    expect(summary).toMatchObject({ totalCents: total, count: wanted.length });
    expect(sumCents(summary.programs, each => each.cents)).toBe(total);
    expect(sumCents(summary.months, each => each.cents ?? 0)).toBe(total);
    for (const { month, cents } of summary.months) {
      const ofMonth = wanted.filter(each => each.date.startsWith(month));
      expect(cents ?? 0).toBe(sumCents(ofMonth, each => each.amountCents));
    }

    const amounts = list.items.map(each => each.amountCents);
    expect(spreadsheetCents(await read('export.csv'))).toEqual(amounts);

    const texts = pdfTexts(await read('statement.pdf'));
    expect(texts).toContain(formatBrl(total));
    const tables = [...summary.programs.map(each => each.cents), total, ...amounts, total];
    expect(texts.filter(text => /^-?[\d.]+,\d\d$/.test(text))).toEqual(
      wanted.length > 0 ? tables.map(formatReais) : [],
    );
  };
  await fc.assert(fc.asyncProperty(anyFilter, fc.integer({ min: 3, max: 40 }), check), {
    seed: 9452,
    numRuns: 40,
    examples: [[{}, 7]],
  });
});

test.each([
  ['fund=roads', 'fund'],
  ['scope=other', 'scope'],
  ['from=2025-02-30', 'from'],
  ['from=31/12/2025', 'from'],
  ['from=2025-03-01&to=2025-02-01', 'to'],
  ['minCents=12.50', 'minCents'],
  ['maxCents=99999999999999999999', 'maxCents'],
  ['minCents=5&maxCents=4', 'maxCents'],
  ['q=%00', 'q'],
  [`q=${'a'.repeat(101)}`, 'q'],
  ['program=%00', 'program'],
  ['fund=health&fund=education', 'fund'],
  ['found=health', 'found'],
])('%s is refused everywhere, naming the field', async (query, field) => {
  for (const path of ['', '/summary', '/export.csv', '/statement.pdf']) {
    expect(await member.get(`/transfers${path}?${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', field },
    });
  }
});

test('a bad page size or cursor is refused', async () => {
  expect((await member.get('/transfers?limit=201')).body.field).toBe('limit');
  expect((await member.get('/transfers?cursor=abc')).body.field).toBe('cursor');
});

test('blank filters are no filters, and program ids may be joined by commas', async () => {
  const countOf = async query => (await member.get(`/transfers?${query}`)).body.count;
  expect(await countOf('fund=&from=&to=&program=&minCents=&maxCents=&q=')).toBe(await countOf(''));
  expect(await countOf('program=62079,1')).toBe(await countOf('fund=health'));
});

test('no search and no far-off range makes the server fail', async () => {
  const typed = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[\d.,/ob -]{1,25}$/));
  for (const q of fc.sample(typed, { seed: 1, numRuns: 80 })) {
    expect((await member.get(`/transfers?${queryOf({ q })}`)).status).toBeLessThan(500);
  }
  for (const range of ['from=1900-01-01&to=2199-12-31', 'from=2199-01-01', 'to=1900-01-01']) {
    expect((await member.get(`/transfers/statement.pdf?${range}`)).status).toBe(200);
  }
});
