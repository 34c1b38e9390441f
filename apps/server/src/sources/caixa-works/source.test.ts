import { expect, test } from 'vitest';
import { townOf } from '../../../testing/installation';
import { describeRecorded, recording } from '../../../testing/recordings';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import { CAIXA_FILES, caixaRoutes, OBRASGOV_PROJECTS } from '../../demo/projects/caixa';
import { zipReply } from '../../demo/projects/wire';
import { DEMO_TOWN } from '../../demo/world';
import { caixaWorksSource } from './source';

const CONTRACT = {
  number: '1',
  object: 'Ponte',
  start: '2020-01-01',
  end: '2022-01-01',
  reais: 10,
};

async function readOne(changes, overrides = {}) {
  const routes = caixaRoutes(
    DEMO_TOWN,
    () => '2027-01-06',
    () => [{ ...CONTRACT, ...changes }],
  );
  const client = await clientServing({ ...routes, ...overrides });
  const readings = await caixaWorksSource.read([{ town: DEMO_TOWN }], { client });
  return readings.get(DEMO_TOWN.id).records[0];
}

test.each([
  [{ pct: 100, situation: 'Convênio Rescindido' }, 'cancelled', 100],
  [{ pct: 20, site: 'Cancelada' }, 'cancelled', 20],
  [{ pct: 104.2, site: 'Paralisada' }, 'completed', 100],
  [{ pct: null, situation: 'Prestação de Contas Aprovada com Ressalvas' }, 'completed', 100],
  [{ pct: 97, site: 'Concluída' }, 'completed', 97],
  [{ pct: 3.18, site: 'Paralisada' }, 'paralyzed', 3.18],
  [
    { pct: null, site: 'Inacabada', situation: 'Aguardando Prestação de Contas' },
    'paralyzed',
    null,
  ],
  [{ pct: null, situation: 'Aguardando Prestação de Contas' }, 'completed', null],
  [{ pct: 60, situation: 'Prestação de Contas Rejeitada' }, 'in_progress', 60],
  [{ pct: null, measuredOn: '2021-01-01' }, 'in_progress', null],
  [{ pct: null }, 'not_started', null],
])('%j is %s', async (changes, reportedStatus, pctComplete) => {
  expect(await readOne(changes)).toMatchObject({ reportedStatus, pctComplete });
});

test("another project's situation is never taken for ours", async () => {
  const data = [{ id_projeto_investimento: '9.9-9', situacao: 'Paralisada' }];
  const ignoring = { [OBRASGOV_PROJECTS]: () => jsonReply({ data, total_items: 1 }) };
  expect(await readOne({ pct: 5 }, ignoring)).toMatchObject({
    reportedStatus: 'in_progress',
    siteUnknown: true,
  });
});

describeRecorded("Nova Palma's real rows", () => {
  const town = townOf('4313102', 'Nova Palma', 'RS');

  async function read(requests, edit = (_, csv) => csv) {
    const asked = [];
    const client = await clientServing({
      [CAIXA_FILES]: request => {
        const member = request.route.replace('.zip', '.csv');
        asked.push(member);
        const csv = edit(member, recording(`caixa-works/${member}`).toString());
        return zipReply(member, Buffer.from(csv), request);
      },
    });
    return { asked, readings: await caixaWorksSource.read(requests, { client }) };
  }

  test('four proposals hold one work', async () => {
    const { readings } = await read([{ town }, { town: DEMO_TOWN }]);
    expect(readings.get(DEMO_TOWN.id).records).toEqual([]);
    expect(readings.get(town.id)).toMatchObject({
      dataUpTo: '2026-09-15',
      records: [
        {
          sourceRef: '910400',
          name: 'Construção de infraestrutura para instalação de feira livre',
          valueCents: 32296720,
          pctComplete: 100,
          plannedStart: '2021-12-29',
          plannedEnd: '2026-12-31',
          originalEnd: '2024-12-29',
          reportedStatus: 'completed',
          sourceStatus: 'Prestação de Contas Concluída',
          sourceUpdatedOn: '2025-04-03',
        },
      ],
    });
  });

  test('an unchanged load is skipped, except for a town that never read it', async () => {
    const last = (await read([{ town }])).readings.get(town.id);
    expect((await read([{ town, last }])).asked).toEqual(['data_carga_siconv.csv']);
    const { readings } = await read([{ town: DEMO_TOWN, last }, { town }]);
    expect(readings.get(DEMO_TOWN.id).records).toBe('unchanged');
    expect(readings.get(town.id).records).toHaveLength(1);
  });

  test.each([
    ['a state body', csv => csv.replaceAll('Pública Municipal', 'Pública Estadual')],
    ['an unsigned contract', csv => csv.replaceAll('Normal;SIM', 'Normal;NÃO')],
  ])('%s has no work', async (_, edit) => {
    const { readings } = await read([{ town }], (__, csv) => edit(csv));
    expect(readings.get(town.id).records).toEqual([]);
  });

  test.each([
    [csv => csv.replace('VL_GLOBAL_CONV', 'VL_TOTAL'), 'no longer has the column "VL_GLOBAL_CONV"'],
    [csv => csv.replace('31/12/2026', 'Dec 31'), 'field DIA_FIM_VIGENC_CONV'],
    [csv => csv.split('\n')[0], 'has no rows'],
  ])('a changed table is a failure (%#)', async (edit, message) => {
    const reading = read([{ town }], (member, csv) => (/convenio/.test(member) ? edit(csv) : csv));
    await expect(reading).rejects.toThrow(message);
  });
});
