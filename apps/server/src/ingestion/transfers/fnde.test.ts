import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { describeRecorded, recording, startReplay } from '../../../testing/recordings';
import {
  counted,
  FNDE,
  GOIANIA,
  MONTE_SIAO,
  replayed,
  storedTransfers,
  totalOf,
  totalsBy,
} from '../../../testing/transferSources';
import { listPayees, setPayeeClass } from './payees';

const [CITY_HALL, SECRETARIAT, SCHOOL] = [MONTE_SIAO.cnpj, '61994863000116', '34330971000111'];
const page = name => recording(`fnde/${name}.html`).toString('latin1');

describeRecorded("the FNDE, on Monte Sião's 2026", () => {
  let app, replay, admin, first, asked;
  const ingest = async (town = MONTE_SIAO, year = 2026) =>
    (await app.ingest('fnde', { towns: [town], year }))[0];
  const stored = (town = MONTE_SIAO) => storedTransfers(app, town, 'fnde');
  const asJobs = work => app.services.database.asJobs(work);

  /** `edits` change pages by CNPJ, or the `list`. */
  function serve(edits = {}) {
    asked = [];
    app.routes[FNDE] = async request => {
      const name = request.query.get('p_cgc') ?? 'list';
      const html = (await replayed(replay, FNDE, request)).toString('latin1');
      asked.push(name);
      return { body: Buffer.from(edits[name]?.(html) ?? html, 'latin1') };
    };
  }

  beforeAll(async () => {
    [app, replay] = await Promise.all([startInstallation(), startReplay()]);
    admin = await app.addOrganization(MONTE_SIAO);
    await app.addOrganization(GOIANIA);
  });
  beforeEach(async () => {
    for (const table of ['transfers', 'fndePayees', 'sourceSlices']) {
      await app.db.deleteFrom(table).execute();
    }
    app.travel('2026-09-24T15:00:00Z');
    serve();
    await ingest();
    first = await stored();
  });
  afterAll(() => Promise.all([app.close(), replay.close()]));

  test('counts every municipal body, and keeps school money apart', () => {
    const paid = counted(first);
    expect([paid.length, totalOf(paid)]).toEqual([52, 216192184]);
    expect(totalsBy(paid, row => row.programId)).toEqual({
      'fnde:pnae': 53882000,
      'fnde:pnate': 1034419,
      'fnde:salario-educacao': 161275765,
    });
    expect(totalsBy(paid, row => row.date.slice(5, 7))['09']).toBe(27589788);
    expect(totalsBy(first, row => row.payeeCnpj)).toEqual({
      [CITY_HALL]: 99321503,
      [SECRETARIAT]: 116870681,
      [SCHOOL]: 497000,
      28545919000180: 847000,
    });
    expect(first.filter(row => row.bankOrderNumber === 7948)).toHaveLength(2);
    expect(first.map(row => row.subProgram)).toContain(
      'PDDE -PDDE Básico – 1ª Infância - 1ª Parcela',
    );
    expect(first.find(row => row.bankOrder === '2026OB023114')).toMatchObject({
      date: '2026-09-10',
      instalmentNumber: 7,
      account: '0000156701',
    });
  });

  test('asks municipal bodies daily and schools weekly, and writes nothing', async () => {
    app.travel('2026-09-25T15:00:00Z');
    serve();
    await ingest();
    expect(asked).toEqual(['list', CITY_HALL, SECRETARIAT]);
    expect(await stored()).toEqual(first);
    app.travel('2026-10-01T15:00:00Z');
    serve({ [SCHOOL]: () => page('no-data') });
    await ingest();
    expect(asked).toHaveLength(17);
    expect(await stored()).toEqual(first);
  });

  test('loses no money when a body drops off the list', async () => {
    serve({ list: html => html.replaceAll(SECRETARIAT, '') });
    expect((await ingest()).failure).toBeUndefined();
    expect(await stored()).toEqual(first);
  });

  test('skips a Fundeb table, and withdraws rows that vanish', async () => {
    serve({ [CITY_HALL]: html => html.replace('PNATE - PROGRAMA', 'FUNDEB - PROGRAMA') });
    await ingest();
    expect(totalOf(counted(await stored()))).toBe(216192184 - 1034419);
    expect(await stored()).toHaveLength(56);
  });

  test('keeps a repeated order as two payments, and accepts a reversal', async () => {
    const edit = html =>
      html
        .replace('021357', '021370')
        .replace('606,86', '-606,86')
        .replace('10.344,19', '9.130,47');
    serve({ [CITY_HALL]: edit });
    await ingest();
    const twins = counted(await stored()).filter(row => row.bankOrderNumber === 21370);
    expect(twins.map(row => row.amountCents).sort()).toEqual([-60686, 179299]);
  });

  test.each([
    ['list', /suddenly empty/, () => page('no-data')],
    ['list', /another town/, html => html.replaceAll('314340', '314350')],
    ['list', /cut short/, html => html.slice(0, 8000)],
    ['list', /came empty/, () => ''],
    [CITY_HALL, /not a list, a payee/, () => '<html>Just a moment</html>'],
    [CITY_HALL, /cut short/, html => html.slice(0, html.indexOf('</table>', 9000))],
    [CITY_HALL, /its own total/, html => html.replace('448,50', '448,51')],
    [CITY_HALL, /could not be read/, html => html.replace('Data Pgto', 'Data')],
    [CITY_HALL, /field Valor/, html => html.replace('>Valor', '>Quantia')],
    [CITY_HALL, /outside 2026/, html => html.replace('FEV/2026', 'FEV/2025')],
    [SECRETARIAT, /SECRETARIA.*came empty/, () => page('no-data')],
    [SECRETARIAT, /another page/, () => page('3143401-2026-entity-prefeitura')],
  ])('a bad page for %s fails with %s, and changes nothing', async (name, cause, edit) => {
    serve({ [name]: edit });
    expect((await ingest()).failure.message).toMatch(cause);
    expect(await stored()).toEqual(first);
  });

  describe("a school's broken page", () => {
    const broken = { [SCHOOL]: html => html.slice(0, 3000) };
    const YEAR = 'from=2026-01-01&to=2026-09-20';
    async function shown() {
      const get = async path => (await admin.get(path)).body;
      return {
        own: (await get(`/transfers?fund=education&${YEAR}`)).totalCents,
        schools: (await get(`/transfers/apart?${YEAR}`)).schoolCents,
        schoolRows: (await get(`/transfers?scope=school&${YEAR}`)).items.length,
      };
    }
    const WHOLE = { own: 216192184, schools: 1344000, schoolRows: 4 };
    const SCHOOLS_UNKNOWN = { own: 216192184, schools: null, schoolRows: 0 };

    test("lets the town's own money load, and the schools' total waits for it", async () => {
      await app.db.deleteFrom('transfers').execute();
      await app.db.deleteFrom('sourceSlices').execute();
      serve(broken);
      expect(await ingest()).toMatchObject({
        counted: { count: 52, cents: 216192184 },
        warnings: [expect.stringMatching(/^1 page.*cut short/)],
      });
      expect(await shown()).toEqual(SCHOOLS_UNKNOWN);
      serve();
      expect((await ingest()).warnings).toEqual([]);
      expect(asked).toEqual(['list', SCHOOL, CITY_HALL, SECRETARIAT]);
      expect(await shown()).toEqual(WHOLE);
    });

    test('leaves its rows standing for one more week, and withdraws none', async () => {
      serve(broken);
      app.travel('2026-10-07T15:00:00Z');
      await ingest();
      expect(await shown()).toEqual(WHOLE);
      app.travel('2026-10-08T15:00:00Z');
      await ingest();
      expect(await shown()).toEqual(SCHOOLS_UNKNOWN);
      expect(await stored()).toEqual(first);
    });
  });

  test('an empty list is a failure for a closed year, and not for a new one', async () => {
    expect((await ingest(MONTE_SIAO, 2025)).failure.message).toMatch(
      /no payee for the whole of 2025/,
    );
    app.travel('2027-01-04T15:00:00Z');
    expect(await ingest(MONTE_SIAO, 2027)).toMatchObject({ recordCount: 0 });
  });

  test('accepts a payee page in place of the list', async () => {
    await app.db.deleteFrom('sourceSlices').execute();
    serve({ list: () => page('3143401-2026-entity-secretaria') });
    expect(await ingest()).toMatchObject({ recordCount: 7 });
  });

  test('never keeps a private person, and maps 7 or 8 columns by name', async () => {
    const girassol = page('5208707-2025-entity-school-girassol');
    serve({
      list: () => page('5208707-2025-list-cut'),
      '02439034000102': () => girassol,
      [GOIANIA.cnpj]: () => girassol.replace('02.439.034/0001-02', '01.612.092/0001-23'),
    });
    await ingest(GOIANIA, 2025);
    const payees = await asJobs(db => listPayees(db, GOIANIA.id));
    expect(
      payees
        .map(payee => payee.payeeClass)
        .sort()
        .join(' '),
    ).toBe('municipal other other school school school');
    const school = (await stored(GOIANIA)).filter(row => row.scope === 'school');
    expect(totalsBy(school, row => row.programId)).toEqual({
      'fnde:pdde': 809000,
      'fnde:pdde-equidade': 2590700,
      'fnde:pdde-qualidade': 245100,
    });
    const slices = await app.db.selectFrom('sourceSlices').selectAll().execute();
    expect(JSON.stringify([payees, slices, app.logLines])).not.toContain('PESSOA');
  });

  test("staff's class takes effect at once, outlasts a run, and can be undone", async () => {
    const shown = async () =>
      (await admin.get('/transfers?fund=education&from=2026-01-01&to=2026-12-31')).body.totalCents;
    const set = (cnpj, payeeClass) =>
      asJobs(db => setPayeeClass(db, MONTE_SIAO.id, cnpj, payeeClass));
    expect(await shown()).toBe(216192184);
    expect(await set(SECRETARIAT, 'other')).toMatchObject({ moved: 7 });
    await set(SCHOOL, 'municipal');
    expect(await shown()).toBe(99321503 + 497000);
    await ingest();
    expect(await shown()).toBe(99321503 + 497000);
    await set(SECRETARIAT, null);
    await set(SCHOOL, null);
    expect(await shown()).toBe(216192184);
    await expect(set('00000000000000', 'school')).rejects.toThrow(/no payee 00000000000000/);
  });
});
