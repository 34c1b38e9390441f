import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { describeRecorded, recording } from '../../../testing/recordings';
import {
  AMENDMENT_FILES,
  amendmentFileRoutes,
  amendmentsCsv,
  documentRow,
} from '../../demo/projects/amendmentFile';
import { sourceWarnings } from '../health';

const NOW = '2027-03-10T15:00:00Z';
const TOWN_COLUMN = 'Código IBGE do município de aplicação do recurso';
const MODALITY_COLUMN = 'Código Modalidade Aplicação Despesa';
let app;
let town;
let member;
let files;
let statuses;
let townCount = 0;

const newTown = () => townOf(String(3_100_000 + ++townCount), 'Cidade de Teste', 'MG');

beforeAll(async () => {
  app = await startInstallation({ now: NOW });
  const { [AMENDMENT_FILES]: serve } = amendmentFileRoutes(year =>
    Array.isArray(files[year]) ? amendmentsCsv(files[year]) : files[year],
  );
  app.routes[AMENDMENT_FILES] = async request => {
    const reply = await serve(request);
    statuses.push(reply ? (reply.status ?? 200) : 404);
    return reply;
  };
});
afterAll(() => app.close());

function row(phase, date, cents, { code = '202532980008', number = 1, ...cells } = {}) {
  const described = { townId: town.id, type: 'individual', author: 'Fulana', object: 'Custeio' };
  return { ...documentRow({ ...described, code, phase, number, date, cents }), ...cells };
}

beforeEach(async () => {
  app.travel(NOW);
  town = newTown();
  member = await app.addOrganization(town);
  statuses = [];
  const elsewhere = [row('Empenho', '2022-01-01', 1, { [TOWN_COLUMN]: 'Sem informação' })];
  files = { 2022: elsewhere, 2023: elsewhere, 2024: elsewhere, 2027: elsewhere };
  files[2025] = [row('Empenho', '2025-05-02', 100_000), row('Pagamento', '2025-10-24', 30_000)];
  files[2026] = [row('Pagamento', '2026-02-03', 45_000)];
});

async function failuresOf(options = {}) {
  const outcomes = await app.ingest('amendments', { towns: [town], ...options });
  return outcomes.flatMap(({ year, failure }) => (failure ? `${year}: ${failure.message}` : []));
}
const listed = async (who = member) => (await who.get('/amendments')).body.items;
const paymentsOf = async ({ id }, who = member) =>
  (await who.get(`/amendments/${id}`)).body.payments;

test('an amendment adds up its documents from every later year', async () => {
  expect(await failuresOf()).toEqual([]);
  const [amendment] = await listed();
  expect(amendment).toMatchObject({
    year: 2025,
    author: 'Fulana',
    sourceRef: '202532980008',
    committedCents: 100_000,
    paidCents: 75_000,
    executionPct: 75,
    actionPlan: null,
  });
  expect((await paymentsOf(amendment)).map(each => each.date)).toEqual([
    '2026-02-03',
    '2025-10-24',
  ]);
});

test('only municipal money counts, each amount in its own phase, with repeats and reversals', async () => {
  const paid = (cents, cells) => row('Pagamento', '2026-05-05', cents, { number: 2, ...cells });
  files[2026] = [
    paid(5000, { 'Valor Empenhado': '999,00', 'Fase da despesa': 'PAGAMENTO' }),
    paid(5000, { [MODALITY_COLUMN]: '40' }),
    paid(-2000, { number: 3 }),
    row('Empenho', '2026-05-05', -10_000, { 'Valor Pago': '999,00' }),
    paid(1, { 'Fase da despesa': 'Liquidação', 'Valor Empenhado': '' }),
    paid(1, { [MODALITY_COLUMN]: '90' }),
    paid(1, { [TOWN_COLUMN]: '3550308' }),
    paid(1, { code: 'Sem informação' }),
    paid(1, { 'Tipo de Emenda': 'Emenda Individual - Transferências Especiais' }),
    paid(1, { 'Código Ação': '0EC2' }),
  ];
  await failuresOf();
  const amendments = await listed();
  expect(amendments).toMatchObject([{ committedCents: 90_000, paidCents: 38_000 }]);
  const amounts = (await paymentsOf(amendments[0])).map(each => each.amountCents);
  expect(amounts).toEqual([-2000, 10_000, 30_000]);
});

test('an amendment waits for every year it needs, and one from before the window never shows', async () => {
  const { 2026: withheld } = files;
  files[2026] = undefined;
  files[2027] = [
    row('Empenho', '2027-02-01', 7000, { code: '202732980001' }),
    row('Pagamento', '2027-02-01', 9000, { code: '202132980001' }),
  ];
  expect(await failuresOf()).toEqual([expect.stringMatching(/^2026: .* HTTP 404/)]);
  await failuresOf({ year: 2025 });
  expect(await listed()).toMatchObject([{ year: 2027 }]);
  files[2026] = withheld;
  await failuresOf();
  expect(await listed()).toMatchObject([{ year: 2027 }, { year: 2025, paidCents: 75_000 }]);
});

test.each([
  ['is gone', () => undefined, 'HTTP 404'],
  ['has no rows', () => [], 'no rows'],
  ['has none of our rows', () => files[2022], 'suddenly empty'],
  ['renamed a column', () => amendmentsCsv([], { columns: ['Valor'] }), `column "${TOWN_COLUMN}"`],
  ['has a new type', () => [{ ...files[2026][0], 'Tipo de Emenda': 'Outra' }], 'Tipo de Emenda'],
  ['has a new phase', () => [{ ...files[2026][0], 'Fase da despesa': 'X' }], 'Fase da despesa'],
  ['writes money otherwise', () => [{ ...files[2026][0], 'Valor Pago': '450.00' }], 'Valor Pago'],
])('a yearly file that %s fails, and lowers no total', async (_, file, message) => {
  await failuresOf();
  files[2026] = file();
  expect(await failuresOf()).toEqual([expect.stringContaining(message)]);
  expect(await listed()).toMatchObject([{ committedCents: 100_000, paidCents: 75_000 }]);
});

test('a closed year with commitments and no payment carries a warning until one shows', async () => {
  async function warnings() {
    expect(await failuresOf()).toEqual([]);
    const lines = await sourceWarnings(app.db, app.services.clock());
    return lines.filter(line => line.includes(town.id));
  }
  const committed = [row('Empenho', '2026-05-02', 100_000)];
  Object.assign(files, { 2026: committed, 2027: committed });
  const expected = [expect.stringContaining('2026: The year has commitments and no payment')];
  expect(await warnings()).toEqual(expected);
  expect(await warnings()).toEqual(expected);
  files[2026] = [...committed, row('Pagamento', '2026-06-01', 1)];
  expect(await warnings()).toEqual([]);
  files[2027] = [...committed, row('Pagamento', '2027-02-01', 1, { code: 'S/I' })];
  expect(await warnings()).toEqual([expect.stringContaining('1 row(s) name no amendment')]);
});

test("the new year's file may be absent in January, unless it was there before", async () => {
  const { 2027: published } = files;
  files[2027] = undefined;
  expect(await failuresOf()).toHaveLength(1);
  app.travel('2027-01-20T15:00:00Z');
  expect(await failuresOf()).toEqual([]);
  expect(await listed()).toHaveLength(1);
  files[2027] = published;
  await failuresOf();
  files[2027] = undefined;
  expect(await failuresOf()).toHaveLength(1);
});

test('an unchanged file is not downloaded again, except for a town that never read it', async () => {
  const newcomer = newTown();
  files[2025].push(row('Empenho', '2025-05-02', 5000, { [TOWN_COLUMN]: newcomer.id }));
  await failuresOf();
  statuses = [];
  await failuresOf();
  expect(statuses).toEqual([304, 304]);

  const neighbour = await app.addOrganization(newcomer);
  statuses = [];
  expect(await failuresOf({ towns: [town, newcomer] })).toEqual([]);
  expect(statuses).toEqual(Array(6).fill(200));
  expect(await listed(neighbour)).toMatchObject([{ committedCents: 5000 }]);
  expect(await listed()).toMatchObject([{ committedCents: 100_000 }]);
});

test('an amendment that leaves the files leaves the list, still opens, and can return', async () => {
  const { 2026: before } = files;
  const withExtra = [...before, row('Empenho', '2026-06-01', 7000, { code: '202632980001' })];
  const ingestWith = async rows => {
    files[2026] = rows;
    await failuresOf();
    return listed();
  };
  const [extra] = await ingestWith(withExtra);
  expect(await ingestWith(before)).toHaveLength(1);
  expect((await member.get(`/amendments/${extra.id}`)).body.withdrawn).toBe(true);
  expect(await ingestWith(withExtra)).toContainEqual(extra);
});

describeRecorded('real rows', () => {
  const recordedHeader = () =>
    parse(recording('amendments/PorDocumento-header-only-2026-11.csv'), {
      delimiter: ';',
      encoding: 'latin1',
    })[0];

  test.each([49, 48])('the recorded header is read with %i columns', async count => {
    const columns = recordedHeader().filter((_, index) => count === 49 || index !== 5);
    files[2025] = amendmentsCsv(files[2025], { columns });
    expect(await failuresOf()).toEqual([]);
    expect(await listed()).toMatchObject([{ paidCents: 75_000 }]);
  });

  test.each([
    ['CARAZINHO', 2, 2, 30000000],
    ['CAXIAS DO SUL', 10, 14, 724000565],
    ['NOVA PALMA', 1, 1, 18160484],
    ['PUTINGA', 2, 3, 35000000],
    ['ROLANTE', 3, 4, 46349100],
    ['SANTA MARIA', 3, 3, 81420000],
  ])('%s has %i amendments and %i payments', async (name, count, paymentCount, paidCents) => {
    const extract = parse(recording('amendments/derived-payment-documents-RS-2025.csv'), {
      delimiter: ';',
      bom: true,
      columns: true,
    });
    files[2026] = files[2022];
    files[2025] = extract.map(real =>
      row('Pagamento', '2025-12-01', Math.round(real.valor_pago * 100), {
        code: real.codigo_emenda,
        [TOWN_COLUMN]: real.municipio_normalizado === name ? town.id : 'Sem informação',
        [MODALITY_COLUMN]: real.modalidade_despesa.slice(0, 2),
        'Tipo de Emenda': real.tipo_emenda,
        'Código Documento': real.documento,
      }),
    );
    await failuresOf();
    const amendments = await listed();
    const payments = (await Promise.all(amendments.map(each => paymentsOf(each)))).flat();
    expect([amendments.length, payments.length]).toEqual([count, paymentCount]);
    expect(amendments.reduce((total, each) => total + each.paidCents, 0)).toBe(paidCents);
    expect(amendments.map(each => each.executionPct)).toEqual(Array(count).fill(null));
    if (name === 'ROLANTE') {
      expect(amendments.find(each => each.code === '202532980008').paidCents).toBe(14989100);
    }
  });
});
