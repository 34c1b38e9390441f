import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { caixaRoutes, demoCaixaContracts, OBRASGOV_PROJECTS } from '../../demo/projects/caixa';
import { sismobRoutes } from '../../demo/projects/sismob';
import { sourceWarnings } from '../health';

let app;
let townCount = 0;
beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

async function newTown() {
  const town = townOf(String(3_100_000 + ++townCount), 'Cidade de Teste', 'MG');
  return { town, member: await app.addOrganization(town) };
}

const warningsOf = async town =>
  (await sourceWarnings(app.db, app.services.clock())).filter(line => line.includes(town.id));

test('with ObrasGov down the contracts still load, and a stopped work stays stopped', async () => {
  const { town, member } = await newTown();
  const [contract] = demoCaixaContracts('2030-01-01');
  async function read(day, { pct, site = undefined }) {
    Object.assign(
      app.routes,
      caixaRoutes(
        town,
        () => day,
        () => [{ ...contract, pct, site }],
      ),
    );
    if (!site) {
      app.routes[OBRASGOV_PROJECTS] = () => ({ status: 503, body: '' });
    }
    const [{ failure }] = await app.ingest('caixa-works', { towns: [town] });
    const [{ status, pctComplete }] = (await member.get('/works')).body.items;
    return [failure, status, pctComplete, (await warningsOf(town)).length];
  }

  expect(await read('2027-01-04', { pct: 10 })).toEqual([undefined, 'in_progress', 10, 1]);
  expect(await warningsOf(town)).toEqual([expect.stringMatching(/ObrasGov.*1 work.*HTTP 503/)]);
  // The tables have not changed, yet the site is asked about again.
  expect(await read('2027-01-04', { pct: 10, site: 'Paralisada' })).toEqual([
    undefined,
    'paralyzed',
    10,
    0,
  ]);
  expect(await read('2027-01-05', { pct: 20 })).toEqual([undefined, 'paralyzed', 20, 1]);
  expect(await read('2027-01-06', { pct: 100 })).toEqual([undefined, 'completed', 100, 0]);
});

test('an ObrasGov that is down is not asked about every contract', async () => {
  const { town } = await newTown();
  const [contract] = demoCaixaContracts('2030-01-01');
  const contracts = Array.from({ length: 40 }, (_, index) => ({ ...contract, number: `${index}` }));
  const asked = new Set();
  Object.assign(
    app.routes,
    caixaRoutes(
      town,
      () => '2027-01-06',
      () => contracts,
    ),
  );
  app.routes[OBRASGOV_PROJECTS] = ({ query }) => void asked.add(String(query));
  expect(await app.ingest('caixa-works', { towns: [town] })).toMatchObject([{ recordCount: 40 }]);
  expect(asked.size).toBe(5);
});

test('a SISMOB situation that we do not know is logged, and the work still shows', async () => {
  const { town, member } = await newTown();
  const works = [1, 2, 9].map(id => ({ id, situation: id, name: 'UBS', pct: 10, reais: 1 }));
  Object.assign(
    app.routes,
    sismobRoutes(town, () => works),
  );
  app.logLines.length = 0;
  await app.ingest('sismob', { towns: [town] });
  expect(app.logLines.map(line => JSON.parse(line))).toMatchObject([
    {
      level: 40,
      municipality: town.id,
      msg: expect.stringContaining('Work 9 has the unknown situation 9'),
    },
  ]);
  expect((await member.get('/works')).body.items).toHaveLength(3);
});
