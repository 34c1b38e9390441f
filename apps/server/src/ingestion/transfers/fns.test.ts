import { centsFromReais, shiftDay, sumCents } from '@monitor-fiscal/domain';
import { flagInstalments } from '@monitor-fiscal/domain/instalments';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { describeRecorded, recordedJson, startReplay } from '../../../testing/recordings';
import {
  counted,
  FNS,
  fnsHolding,
  GOIANIA,
  replayed,
  storedTransfers,
  totalOf,
  totalsBy,
} from '../../../testing/transferSources';
import { readInstalmentFlags } from '../../database/instalmentFlags';
import { jsonReply } from '../../demo/mirror';
import { sourceWarnings } from '../health';

describeRecorded("the FNS, on Goiânia's 2025", () => {
  let app, replay, rows, first;
  const ingest = async (year = 2025) => (await app.ingest('fns', { towns: [GOIANIA], year }))[0];
  const stored = () => storedTransfers(app, GOIANIA, 'fns');
  const passOn = async request => ({ body: await replayed(replay, FNS, request) });

  beforeAll(async () => {
    [app, replay] = await Promise.all([
      startInstallation({ now: '2025-10-31T15:00:00Z' }),
      startReplay(),
    ]);
    await app.addOrganization(GOIANIA);
    const query = 'ano=2025&municipio=520870&cpfCnpjUg=37623352000103&count=1000';
    const { body } = await passOn({ route: 'consulta-detalhada/detalhe-pagamento', query });
    rows = JSON.parse(String(body)).resultado.dados;
  });
  beforeEach(async () => {
    app.routes[FNS] = passOn;
    await app.db.deleteFrom('transfers').execute();
    await ingest();
    first = await stored();
  });
  afterAll(() => Promise.all([app.close(), replay.close()]));

  test('counts the paid orders alone, to the cent', async () => {
    const paid = counted(first);
    expect([paid.length, totalOf(paid)]).toEqual([401, 90404906480]);
    expect(sumCents(paid, row => row.grossCents)).toBe(92113367398);
    expect(sumCents(paid, row => row.discountCents)).toBe(1708460918);
    expect(Object.values(totalsBy(paid, row => Number(row.date.slice(5, 7))))).toEqual([
      6793186893, 10253271537, 6233400691, 6962121195, 6629633557, 6913845091, 6296070242,
      9297764303, 7090762024, 7932400853, 7291711983, 8710738111,
    ]);
    expect(totalsBy(paid, row => row.groupId)).toEqual({
      14: 69075916055,
      12: 11561896925,
      17: 4235936831,
      34: 4201377229,
      35: 1193013840,
      19: 114140000,
      18: 22625600,
    });
    const amendments = paid.filter(row => /^(65061|6890[359])$/.test(row.programId));
    expect([amendments.length, totalOf(amendments)]).toEqual([41, 4288171500]);
    const withheld = await app.db.selectFrom('withheldAmounts').selectAll().execute();
    expect([withheld.length, totalOf(withheld)]).toEqual([79, 5239373881]);
  });

  test("each program's total is the ministry's own for that action, less what went to others", () => {
    const { dados: actions } = recordedJson('fns/goiania-2025-detalhe-acao.json').resultado;
    const net = some => sumCents(some, each => centsFromReais(each.valorLiquido));
    expect([actions.length, net(actions)]).toEqual([40, 96090272527]);
    const ours = totalsBy(counted(first), row => row.programId);
    const toOthers = id =>
      net(
        rows.filter(row => row.id.indicadorFundoAFundo !== 'S' && row.id.programaFundo.id === id),
      );
    expect(actions.map(({ id }) => (ours[id] ?? 0) + toOthers(id))).toEqual(
      actions.map(action => net([action])),
    );
  });

  test('a closed year with no payment stays unknown, and is never a zero', async () => {
    const { failure, warnings } = await ingest(2024);
    expect(failure).toBeUndefined();
    expect(warnings).toEqual([expect.stringContaining('no payment for the whole year')]);
    expect(await sourceWarnings(app.db, app.services.clock())).toEqual([
      `fns ${GOIANIA.id}. 2024: ${warnings[0]}`,
    ]);
    const member = await app.addOrganization(GOIANIA);
    const summary = await member.get(
      '/transfers/summary?fund=health&from=2024-01-01&to=2024-12-31',
    );
    expect(summary.body.totalCents).toBeNull();
  });

  test('keeps look-alike orders and same-named programs apart, and the cancelled order out', () => {
    expect(first.filter(row => row.amountCents === 11978055)).toHaveLength(6);
    expect(first.find(row => row.programId === '69922').amountCents).toBe(900000000);
    expect(first.filter(row => row.withdrawn)).toMatchObject([
      { bankOrder: '2025OB016558', amountCents: 583877809 },
    ]);
    expect(counted(first).filter(row => row.instalmentYear === 2024)).toHaveLength(27);
    expect(first.find(row => row.sourceRef === '2025OB000434')).toMatchObject({
      date: '2025-01-13',
      amountCents: 4231283519,
      grossCents: 4371788301,
      discountCents: 140504782,
      bankOrderNumber: 434,
      payeeCnpj: '37623352000103',
      searchText: expect.stringMatching(/atencao a saude.* 2025ob000434/),
    });
  });

  test.each([
    ['page1-29-of-100-rows', 8, 7786402330],
    ['cancelled-and-reissued-3-rows', 2, 4907215378],
  ])('reads the full wire rows of %s', async (name, count, cents) => {
    const recorded = recordedJson(`fns/goiania-2025-detalhe-pagamento-${name}.json`);
    app.routes[FNS] = fnsHolding(replay, recorded.resultado?.dados ?? recorded);
    await ingest();
    const paid = counted(await stored());
    expect([paid.length, totalOf(paid)]).toEqual([count, cents]);
  });

  test.each([1000, 40])('writes nothing on a second run, with pages capped at %i', async cap => {
    app.routes[FNS] = fnsHolding(replay, rows, cap);
    expect((await ingest()).failure).toBeUndefined();
    expect(await stored()).toEqual(first);
  });

  test("asks for the town's own fund and total, and for no other payee", async () => {
    const asked = [];
    app.routes[FNS] = request => (asked.push(request.query), passOn(request));
    await ingest();
    expect(asked.flatMap(query => query.getAll('cpfCnpjUg'))).toEqual(['37623352000103']);
    expect(asked.at(-1).get('coTipoRepasse')).toBe('M');
  });

  test('follows a cancellation, a correction, a disappearance and their undoing', async () => {
    const changed = structuredClone(rows);
    const [cancelled, corrected, gone] = changed.filter(row => row.id.programaFundo.id === 62079);
    cancelled.motivoRejeicao = '10 CANCELAMENTO';
    corrected.valorTotal = corrected.valorLiquido = 1000.1;
    app.routes[FNS] = fnsHolding(
      replay,
      changed.filter(row => row !== gone),
    );
    await ingest();
    const after = await stored();
    expect(after.map(row => row.id)).toEqual(first.map(row => row.id));
    expect(totalOf(counted(after))).toBe(90404906480 - 3 * 46673445 + 100010);
    expect(after.filter(row => row.withdrawnAt)).toHaveLength(2);
    expect(after.filter(row => row.correctedAt)).toMatchObject([
      { amountCents: 100010, previousAmountCents: 46673445 },
    ]);

    app.routes[FNS] = passOn;
    await ingest();
    const restored = await stored();
    expect(totalOf(counted(restored))).toBe(90404906480);
    expect(restored.filter(row => row.withdrawnAt)).toEqual([]);
  });

  const edited = edit => body => {
    const reply = JSON.parse(String(body));
    edit(reply.resultado);
    return jsonReply(reply);
  };
  test.each([
    ['pagamento', /HTTP 500/, () => ({ status: 500, body: '' })],
    ['pagamento', /HTML page/, () => ({ body: '<html>Manutenção</html>' })],
    ['pagamento', /cut or broken/, body => ({ body: body.subarray(0, 9000) })],
    ['pagamento', /675 payments.*total is 676/, edited(page => page.dados.pop())],
    ['pagamento', /675 distinct/, edited(page => (page.dados[1] = page.dados[0]))],
    [
      'pagamento',
      /valorLiquido rows add up/,
      edited(page => (page.dados[99].valorLiquido += 0.01)),
    ],
    ['pagamento', /dados\.3\.valorTotal/, edited(page => delete page.dados[3].valorTotal)],
    ['pagamento', /another state/, edited(page => page.dados.forEach(row => (row.uf = 'MG')))],
    ['bloco', /consolidated total/, edited(blocks => (blocks[0].vlLiquido += 0.01))],
    ['entidades', /another town/, edited(page => (page.dados[3].codigoMunicipioIBGE = '314340'))],
    ['entidades', /consolidated total/, edited(page => page.dados.pop())],
  ])('a bad reply to %s fails with %s, and changes nothing', async (route, cause, spoil) => {
    app.routes[FNS] = async request => {
      const reply = await passOn(request);
      return request.route.endsWith(route) && !request.route.startsWith('repasse-dia')
        ? spoil(reply.body)
        : reply;
    };
    expect((await ingest()).failure.message).toMatch(cause);
    expect(await stored()).toEqual(first);
  });

  test('day by day, the flags are those that a reader of the payments would raise', () => {
    const spans = {};
    for (let day = '2025-01-01'; day <= '2025-12-31'; day = shiftDay(day, 1)) {
      const payments = counted(first).filter(row => row.date <= day);
      const coverage = { upTo: day, isFresh: true, yearsRead: [2025] };
      for (const { key } of flagInstalments({ payments, withheld: [], coverage }, day)) {
        spans[key] = [spans[key]?.[0] ?? day.slice(5), day.slice(5)];
      }
    }
    // None is about community or vector workers (67598, 67618), nursing pay (67918) or FAEC.
    expect(spans).toEqual({
      'short:69172:2025:4': ['04-14', '05-13'],
      'short:69172:2025:5': ['05-14', '06-16'],
      'late:62111:2025:5': ['06-21', '07-08'], // It came on 9 July, after the sixth.
      'short:69166:2025:8': ['08-17', '09-27'],
      'short:69166:2025:9': ['09-28', '11-16'],
      'short:62079:2025:10': ['10-25', '12-03'], // The third at the new level came on 4 December.
      'late:62113:2025:10': ['11-21', '12-31'], // It was not paid that year.
      'late:68780:2025:12': ['12-22', '12-29'],
      'late:69172:2025:12': ['12-30', '12-31'],
    });
  });

  test("flags SAMU's tenth instalment at the end of October, with its figures", async () => {
    const flags = await readInstalmentFlags(app.db, GOIANIA.id, '2025-10-31', app.services.clock());
    expect(flags[0]).toMatchObject({
      kind: 'short',
      program: 'SAMU 192',
      instalmentNumber: 10,
      receivedCents: 43043000,
      usualCents: 46673445,
      lastPaidOn: '2025-10-20',
    });
  });
});
