import { makeDay } from '@monitor-fiscal/domain';
import { workStatusOn } from '@monitor-fiscal/domain/works';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { describeRecorded, recording } from '../../../testing/recordings';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import { SISMOB_API, sismobRoutes } from '../../demo/projects/sismob';
import { DEMO_TOWN } from '../../demo/world';
import { sismobSource } from './source';

// No real reply of this API is on record: every one below is synthetic.
const WORK = { id: 1, name: 'UBS CENTRO', pct: 40, reais: 13670.51 };

async function read(works, routes = {}) {
  const client = await clientServing({ ...sismobRoutes(DEMO_TOWN, () => works), ...routes });
  return (await sismobSource.read({ town: DEMO_TOWN }, { client })).records;
}
const readOne = async changes => (await read([{ ...WORK, ...changes }]))[0];

const listing = (items, totalElements = items.length) => ({
  [`${SISMOB_API}obras`]: ({ route }) =>
    route
      ? jsonReply({ coSeqProposta: 1, coSituacaoObra: 2 })
      : jsonReply({ content: items, totalElements }),
});
const item = (municipio, uf = 'MG', propostaId = 1) => ({ propostaId, uf, municipio });
const placeIndex = ibge => ({
  [`${SISMOB_API}endereco/municipios`]: () => jsonReply([{ nome: 'VALLE DO IPE', ibge }]),
});

test("the deadline is the work's and not the design's, and a batch date is no sign of life", async () => {
  const fields = {
    dtProvavelConclusaoFinal: '2026-05-30T00:00:00.000+0000',
    dtPrevistaConclusaoProjeto: '2024-01-01',
    dtAtualizacao: '2027-01-01',
    gruposFotografias: [
      { fotos: [] },
      { fotos: [{ dtAtualizacao: '2025-08-08T01:59:50.569+0000' }] },
    ],
  };
  expect(await readOne({ updatedOn: '2025-01-01', fields })).toMatchObject({
    name: 'UBS Centro',
    plannedStart: null,
    plannedEnd: '2026-05-30',
    sourceUpdatedOn: '2025-08-07',
    valueCents: 1367051,
  });
});

test.each([
  [0, null, 'not_started', null],
  [1, 0, 'not_started', 0],
  [1, 85, 'in_progress', 85],
  [2, 100, 'in_progress', 100],
  [3, null, 'completed', 100],
  [4, 100, 'completed', 100],
  [5, 0, 'paralyzed', 0],
  [6, 4, 'paralyzed', 4],
  [7, null, 'cancelled', null],
  [8, 10, 'cancelled', 10],
  [9, 10, 'in_progress', 10],
])('situation %i at %s is %s', async (situation, pct, reportedStatus, pctComplete) => {
  expect(await readOne({ situation, pct })).toMatchObject({ reportedStatus, pctComplete });
});

test('a work without a name is described by what and where it is', async () => {
  const fields = { dsTipoObra: 'Construção', dsPrograma: 'UPA', noBairro: 'SÃO JOSÉ' };
  expect((await readOne({ name: null, fields })).name).toBe('Construção – UPA – São José');
});

test("the state's works in town are left out", async () => {
  expect(await readOne({ fields: { dsEsferaAdministrativa: 'Estadual' } })).toBeUndefined();
  expect(await readOne({ fields: { noPadronizadoEntidade: 'FES MG' } })).toBeUndefined();
});

test("another spelling of the town is accepted when the source's index confirms it", async () => {
  expect(
    await read([], { ...listing([item('VALLE DO IPE')]), ...placeIndex(319990) }),
  ).toHaveLength(1);
});

test.each([
  ['several towns', listing([item('VALE DO IPE'), item('BETIM', 'MG', 2)]), 'another municipality'],
  ['a namesake', listing([item('VALE DO IPE', 'SP')]), 'another municipality'],
  [
    'another town',
    { ...listing([item('VALLE DO IPE')]), ...placeIndex(310670) },
    'another municipality',
  ],
  ['a short list', listing([item('VALE DO IPE')], 2), '1 work(s) of the 2'],
  ["another work's detail", listing([item('VALE DO IPE', 'MG', 2)]), 'another work for 2'],
  ['a missing detail', { [`${SISMOB_API}obras/1`]: () => undefined }, 'HTTP 404'],
])('%s is a failure', async (_, routes, message) => {
  await expect(read([WORK], routes)).rejects.toThrow(message);
});

describeRecorded('real works of Pernambuco, converted from a spreadsheet', () => {
  test('five are delayed on 15 July 2026, and the one at 100% is not', async () => {
    const sheet = parse(recording('sismob/pernambuco-novo-pac-2026-spreadsheet-extract.csv'), {
      columns: true,
      bom: true,
    });
    const situations = {
      'Em início de execução': 1,
      'Em execução e conclusão': 2,
      'Em funcionamento': 4,
      'Obra paralisada': 6,
    };
    const works = sheet.map((row, id) => {
      const [month, day, year] = row['Data prevista de conclusão SISMOB'].split('/');
      return {
        id,
        name: row.Proposta,
        pct: Number(row['Execução física (%) SISMOB']),
        situation: situations[row['Situação no SISMOB']] ?? 0,
        end: year && makeDay(year, month, day),
      };
    });
    const records = await read(works);
    expect([records.length, records.filter(each => !each.plannedEnd).length]).toEqual([20, 5]);
    const delayed = records.filter(each => workStatusOn('2026-07-15', each) === 'delayed');
    expect(delayed.map(each => each.name).sort()).toEqual([
      '10241913000124002',
      '11371082000124001',
      '11371082000124002',
      '11371082000124003',
      '11419791000124004',
    ]);
  });
});
