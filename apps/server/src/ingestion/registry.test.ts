import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { describeRecorded, startReplay } from '../../testing/recordings';
import { GOIANIA } from '../../testing/transferSources';
import { jsonReply } from '../demo/mirror';
import { ensureMunicipality, refreshRegistry } from './registry';

const REGISTRY = 'apidatalake.tesouro.gov.br/ords/cdwhprd/siconfi/tt/entes';

let app;
beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

describeRecorded('the recorded registry', () => {
  test('holds every city hall, odd check digits and leading zeros included', async () => {
    const replay = await startReplay();
    const services = {
      ...app.services,
      settings: { ...app.services.settings, sourcesMirror: replay.url },
    };
    expect(await ensureMunicipality(services, GOIANIA.id)).toEqual(GOIANIA);
    await expect(ensureMunicipality(services, '2605459')).rejects.toThrow(
      /No municipality.*2605459/,
    );
    replay.close();
    expect(await app.db.selectFrom('municipalities').select('id').execute()).toHaveLength(5570);
    expect(await ensureMunicipality(services, '2201919')).toMatchObject({ state: 'PI' });
    expect(await ensureMunicipality(services, '5101837')).toMatchObject({
      cnpj: '58673892000171',
      timeZone: 'America/Cuiaba',
    });
  });
});

test('details stand in for an unreachable registry, until a refresh corrects them', async () => {
  app.routes[REGISTRY] = () => ({ status: 503, body: '' });
  await expect(ensureMunicipality(app.services, '1299999')).rejects.toThrow(
    /HTTP 503.*name, state and CNPJ/,
  );
  const details = { name: 'Vila Ficticia', state: 'AC', cnpj: '99999999000100' };
  expect(await ensureMunicipality(app.services, '1299999', details)).toMatchObject(details);

  const town = {
    cod_ibge: 1299999,
    ente: 'Vila Fictícia',
    uf: 'AC',
    esfera: 'M',
    cnpj: details.cnpj,
  };
  app.routes[REGISTRY] = ({ query }) =>
    jsonReply(
      query.get('offset') === '1'
        ? { items: [town], hasMore: false }
        : { items: [{ esfera: 'U' }], hasMore: true },
    );
  await refreshRegistry(app.services);
  expect(await ensureMunicipality(app.services, '1299999')).toMatchObject({
    name: 'Vila Fictícia',
  });
});
