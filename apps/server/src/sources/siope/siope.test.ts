import { judgeReading } from '@monitor-fiscal/domain/indicators';
import { expect, test } from 'vitest';
import { describeRecorded, recordedJson } from '../../../testing/recordings';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import { siope } from '.';

async function read(townId, value, { last = undefined, urls = [] } = {}) {
  const real = await clientServing({
    'www.fnde.gov.br/olinda-ide/': ({ query }) =>
      jsonReply({ value: value.filter(row => String(row.NUM_PERI) === query.get('@Num_Peri')) }),
  });
  const client = {
    json: (request, schema) => urls.push(request.url) && real.json(request, schema),
  };
  const town = { id: townId, state: 'RS' };
  const { records } = await siope.read({ town, last }, { client, year: 2026, today: '2027-01-06' });
  return Object.fromEntries(
    records.map(each => [each.code, judgeReading({ ...each, year: 2026 })]),
  );
}

const rows = (figures, extra = {}) =>
  Object.entries(figures).map(([COD_EXIB, VAL_INDI]) => {
    const scope = { TIPO: 'Municipal', NUM_ANO: 2026, NUM_PERI: 6, COD_MUNI: 431337 };
    return { ...scope, COD_EXIB, VAL_INDI, ...extra };
  });

describeRecorded('SIOPE on real replies', () => {
  test('Nova Santa Rita after four months has no breach, and no VAAT', async () => {
    const found = await read(
      '4313375',
      recordedJson('siope/indicadores-4313375-2026-p2.json').value,
    );
    expect(found).toMatchObject({
      education_minimum: { value: 19.59, throughMonth: 4, verdict: 'outside_so_far' },
      fundeb_pay: { value: 74.18, legalMin: 70, verdict: 'within' },
      fundeb_unspent: { value: 5.16, legalMin: null, legalMax: 10, verdict: 'not_judged' },
      education_spent: { value: 1177885375, legalMin: 1503268742, verdict: 'outside_so_far' },
      per_pupil: { value: 489493 },
    });
    expect(Object.keys(found).filter(code => /vaat|full_time/.test(code))).toEqual([]);
  });

  test('from a state-wide reply each town takes only its own rows', async () => {
    const { value } = recordedJson('siope/indicadores-RS-2026-p3-cut.json');
    const figures = async id => Object.values(await read(id, value)).map(each => each.value);
    expect(await figures('4313060')).toEqual([28.02, 89.27]);
    expect(await figures('4313102')).toEqual([23.16, 84.06]);
    await expect(figures('4313375')).rejects.toThrow('other municipalities');
  });
});

test('asks from the newest period down, with spaces as %20', async () => {
  const urls = [];
  await read('4313375', rows({ '1.1': '26' }, { NUM_PERI: 5 }), { urls });
  expect(urls.map(url => /@Num_Peri=(\d)/.exec(url)[1])).toEqual(['6', '5']);
  expect(urls[0]).toContain('$filter=COD_MUNI%20eq%20431337');
});

test("a VAAT recipient is held to its own minimum, and the state's rows are ignored", async () => {
  const found = await read('4313375', [
    ...rows({ '1.1': '99' }, { TIPO: 'Estadual', COD_MUNI: null }),
    ...rows({ '1.1': '26', '1.10': '7', '1.2': '100', '1.4': '0', '1.6': '41', '1.7': '38.5' }),
  ]);
  expect(found).toMatchObject({
    education_minimum: { value: 26 },
    fundeb_unspent: { value: 0, verdict: 'within' },
    vaat_early_years: { value: 41, legalMin: 38.5, verdict: 'within' },
  });
});

test('nonsense is kept as declared, and not judged', async () => {
  const { education_minimum } = await read('4313375', rows({ '1.1': '-3535.2' }));
  expect(education_minimum).toMatchObject({ value: -3535.2, verdict: 'doubtful' });
});

test('nothing published is no indicator, but never a step back to an older period', async () => {
  expect(await read('4313375', [])).toEqual({});
  const older = rows({ '1.1': '20' }, { NUM_PERI: 3 });
  await expect(read('4313375', older, { last: { memo: 5 } })).rejects.toThrow('suddenly empty');
});

test.each([
  [rows({ '1.1': '19,59' }), 'VAL_INDI'],
  [rows({ '1.1': '' }), 'VAL_INDI'],
  [rows({ '1.1': '26' }, { NUM_ANO: 2025 }), 'another period'],
  [rows({ I1: '26' }), 'COD_EXIB'],
])('a reply of another shape names the cause (%#)', async (value, cause) => {
  await expect(read('4313375', value)).rejects.toThrow(cause);
});
