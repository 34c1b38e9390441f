import { expect, test } from 'vitest';
import { describeRecorded, recordedJson } from '../../../testing/recordings';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import { siops } from '.';

async function read(answer, today = '2027-01-06') {
  const asked = [];
  const client = await clientServing({
    'siops-consulta-publica-api.saude.gov.br/v1/indicador/municipal/': ({ route }) =>
      asked.push(route) && answer(route),
  });
  const reading = await siops.read({ town: { id: '3143401' } }, { client, year: 2026, today });
  return { ...reading, asked };
}

describeRecorded('SIOPS on real replies', () => {
  const monteSiao = () => recordedJson('siops/monte-siao-314340-2026-periodo-1.json');
  const notFound = () => jsonReply(recordedJson('siops/not-found-http-404.json'), 404);
  const withMinimum = change => () =>
    jsonReply(
      monteSiao().map(row => (row.numero_indicador === '3.2' ? { ...row, ...change } : row)),
    );

  test('Monte Sião: code 1 is January to June', async () => {
    const { records, asked, dataUpTo } = await read(route =>
      route === '314340/2026/1' ? jsonReply(monteSiao()) : notFound(),
    );
    expect(asked.map(route => route.split('/')[2])).toEqual(['2', '20', '18', '1']);
    expect(dataUpTo).toBe('2026-06-30');
    expect(records.slice(0, 2)).toMatchObject([
      { code: 'health_minimum', value: 24.72, throughMonth: 6 },
      { code: 'health_per_resident', value: 65212 },
    ]);
  });

  test('not certified is no indicator and no failure; unfinished periods are not asked', async () => {
    const { records, asked } = await read(notFound, '2026-05-10');
    expect(records).toEqual([]);
    expect(asked).toEqual(['314340/2026/14', '314340/2026/12']);
  });

  test('a figure at odds with its own ratio fails the reading', async () => {
    await expect(read(withMinimum({ indicador_calculado: '2,47 %' }))).rejects.toThrow('3.2');
  });

  test('a ratio over zero is unknown', async () => {
    const { records } = await read(withMinimum({ denominador: 0, indicador_calculado: '0,00 %' }));
    expect(records.map(each => each.code)).not.toContain('health_minimum');
  });
});

test('a 404 from a route that has moved is a failure', async () => {
  await expect(read(() => jsonReply({ error: 'Not Found' }, 404))).rejects.toThrow('HTTP 404');
});
