import { centsFromReais, sumCents } from '@monitor-fiscal/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { describeRecorded, recordedJson, recording } from '../../../testing/recordings';
import {
  counted,
  recordedLines,
  storedTransfers,
  totalOf,
  totalsBy,
  TREASURY,
} from '../../../testing/transferSources';
import { jsonReply } from '../../demo/mirror';

const NEVES = townOf('3532504', 'Neves Paulista', 'SP');
const RAFAEL = townOf('2410504', 'Rafael Fernandes', 'RN');
const CAUC = 'www.tesourotransparente.gov.br/ckan/dataset/72b5f371-';

/** No reply with Fundeb rows was recorded, so real figures are put in the shape of an FPM row. */
function row(label, month, [first, second = 0, third = 0], others = {}) {
  return {
    ...recordedJson('fundeb/api-detalhe-3532504-2026-10-fpm.registros.json')[0],
    SG_DETALHE: label,
    ME_DISTRIBUICAO: month,
    VA_PRIMEIRO_DEC: first,
    VA_SEGUNDO_DEC: second,
    VA_TERCEIRO_DEC: third,
    TOTAL: first + second + third,
    ...others,
  };
}

describeRecorded('Fundeb', () => {
  let app, asked, downloads;
  const stored = () => storedTransfers(app, NEVES, 'fundeb');
  const caucFile = () => (
    downloads++,
    { body: recording('cauc/cauc_municipios_2026-10-29_excerpt.csv') }
  );

  async function ingest(registros, { year = 2026, towns = [NEVES] } = {}) {
    app.routes[TREASURY] = ({ query }) => (
      asked.push(String(query)),
      jsonReply({ registros, status: 'ok' })
    );
    return (await app.ingest('fundeb', { towns, year }))[0];
  }

  beforeAll(async () => {
    app = await startInstallation({ now: '2026-10-14T15:00:00Z' });
    await app.addOrganization(NEVES);
    await app.addOrganization(RAFAEL);
  });
  beforeEach(async () => {
    for (const table of ['transfers', 'siafiCodes', 'sourceSlices']) {
      await app.db.deleteFrom(table).execute();
    }
    [asked, downloads, app.routes[CAUC]] = [[], 0, caucFile];
    app.travel('2026-10-14T15:00:00Z');
  });
  afterAll(() => app.close());

  test("counts only the Union's complement of Cariacica's figures, with signed adjustments and no DEDU", async () => {
    const rows = recordedLines('fundeb/derived-3201308-2026-monthly.csv', ',').map(
      ([, , month, type, origin, value]) => row(`${type}/${origin}`, month, [0, 0, Number(value)]),
    );
    await ingest(rows);
    const all = await stored();
    expect(totalOf(all)).toBe(40879872699);
    expect(totalsBy(all, each => each.scope)).toEqual({
      federal: 6200066012,
      shared_tax: 8071865703 + 26607940984,
    });
    expect(totalsBy(all, each => each.date)['2026-09-30']).toBe(4586695786);
    expect(counted(all).filter(each => each.amountCents < 0)).toMatchObject([
      { adjustment: true },
      { adjustment: true },
    ]);
    expect(all.map(each => each.date)).toContain('2026-02-28');
    await ingest(rows.reverse());
    expect(await stored()).toEqual(all);
  });

  const acrelandia = file =>
    recordedLines(`fundeb/${file}`, ';').map(([, , year, month, a, b, c, origin, type]) =>
      row(`${type}/${origin}`, month, [a, b, c].map(Number), { AN_DISTRIBUICAO: year }),
    );

  test("Acrelândia's January 2024 leaves out its FPM and its DEDU, and none of it is federal", async () => {
    await ingest(acrelandia('ckan-202402-head.csv'), { year: 2024 });
    expect(totalsBy(await stored(), each => each.scope)).toEqual({ shared_tax: 144226163 });
  });

  test("Neves Paulista's FPM and ITR are not Fundeb, and are not stored", async () => {
    const monthly = recordedJson('fundeb/api-mensal-3532504-2025-2026-fpm-itr.registros.json')
      .filter(each => String(each.ANO) === '2026')
      .map(each => row(each.TRANSFERENCIA, String(each.MES), [each.VALOR]));
    expect(sumCents(monthly, each => centsFromReais(each.TOTAL))).toBe(
      1176858374 + 161983230 + 34911983,
    );
    const detailed = recordedJson('fundeb/api-detalhe-3532504-2026-10-fpm.registros.json');
    expect(await ingest([...monthly, ...detailed])).toMatchObject({ recordCount: 0 });
    expect(await stored()).toEqual([]);
  });

  test("groups Acrelândia's seven origins into one row for each period", async () => {
    await ingest(acrelandia('ckan-202610-head.csv'));
    const all = await stored();
    expect(totalsBy(all, each => each.period)).toEqual({ 1: 49410142, 2: 35632244, 3: 48218957 });
    expect(all.map(each => each.parts.length)).toEqual([7, 7, 7]);
  });

  test.each([
    ['FUNDEB - COUN VAAF', 'fundeb:vaaf'],
    ['FUNDEB - FUNDEB - FTI', 'fundeb:full-time'],
    ['FUNDEB/COUN', 'fundeb:complement'],
    ['AJUSTE FUNDEB/AJUSTE FUNDEB VAAR', 'fundeb:vaar'],
    ['FUNDEB/LC 87', 'fundeb:shared-taxes'],
  ])('files %s under %s', async (label, programId) => {
    await ingest([row(label, '03', [10])]);
    expect(await stored()).toMatchObject([{ programId, amountCents: 1000 }]);
  });

  test('an open period grows without being a correction, and a closed one is corrected', async () => {
    const month = reais => [row('FUNDEB/ICMS', '10', [0, reais])];
    await ingest(month(5));
    expect(await stored()).toMatchObject([{ date: '2026-10-14', period: 2, provisional: true }]);
    app.travel('2026-11-20T15:00:00Z');
    await ingest(month(8));
    expect(await stored()).toMatchObject([
      { date: '2026-10-20', amountCents: 800, correctedAt: null },
    ]);
    await ingest(month(7));
    expect(await stored()).toMatchObject([{ amountCents: 700, previousAmountCents: 800 }]);
  });

  test("asks by the Treasury's own codes, and downloads the CAUC file once for all towns and years", async () => {
    await ingest([], { towns: [NEVES, RAFAEL] });
    expect((await ingest([], { year: 2025 })).failure.message).toMatch(/whole of 2025/);
    expect(downloads).toBe(1);
    expect(asked.slice(0, 3)).toEqual([
      'P_ESTADO=26&P_MUNICIPIOS=6751&P_ANO=2026&P_TRANSFERENCIA=10',
      'P_ESTADO=26&P_MUNICIPIOS=6751&P_ANO=2026&P_TRANSFERENCIA=14',
      'P_ESTADO=20&P_MUNICIPIOS=1809&P_ANO=2026&P_TRANSFERENCIA=10',
    ]);
  });

  test('finds the CAUC file in the catalogue when it has moved', async () => {
    const moved = 'www.tesourotransparente.gov.br/ckan/dataset/moved/municipios.csv';
    app.routes[CAUC] = () => undefined;
    expect((await ingest([])).failure.message).toMatch(/HTTP 404/);
    app.routes[moved] = caucFile;
    app.routes['www.tesourotransparente.gov.br/ckan/api/'] = () =>
      jsonReply({ result: { resources: [{ url: `https://${moved}` }] } });
    expect((await ingest([])).failure).toBeUndefined();
  });

  test.each([
    [/another town/, { CO_IBGE: 3201308 }],
    [/its own total/, { TOTAL: 11 }],
    [/SG_DETALHE/, { SG_DETALHE: 'COUN VAAT' }],
    [/twice/, { ME_DISTRIBUICAO: '01' }],
    [/suddenly empty for the month 2/, { SG_DETALHE: 'FPM' }],
  ])('a bad reply fails with %s, and changes nothing', async (cause, spoiled) => {
    const rows = others => [
      row('FUNDEB/COUN VAAT', '01', [10]),
      row('FUNDEB/COUN VAAT', '02', [10], others),
    ];
    await ingest(rows({}));
    const before = await stored();
    expect((await ingest(rows(spoiled))).failure.message).toMatch(cause);
    expect(await stored()).toEqual(before);
  });
});
