import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../../../testing/installation';
import {
  addTransfers,
  markYearsRead,
  pdfTexts,
  spreadsheetRows,
} from '../../../../testing/transferRows';
import { DEMO_TOWN } from '../../../demo/world';

let app;
let member;

beforeAll(async () => {
  app = await startInstallation();
  member = await app.addOrganization();
  await markYearsRead(app, DEMO_TOWN, ['fns', 'fnde'], [2026]);
  await addTransfers(app, DEMO_TOWN, [
    {
      date: '2026-05-04',
      amountCents: -123456,
      programId: '1',
      program: '=1+1',
      payeeName: '@SOMA(A1); "x"\nsegunda linha',
      proposalNumber: '37623352000124006',
    },
    {
      date: '2026-05-03',
      amountCents: 5,
      programId: '2',
      program: `日本 😀 (\\) ${'x'.repeat(900)}`,
    },
    { date: '2026-05-02', amountCents: 46673445, bankOrder: '2026OB000434' },
    { date: '2026-05-02', amountCents: 999, programId: 'fnde:pdde', scope: 'school' },
  ]);
});
afterAll(() => app.close());

test('the spreadsheet keeps text as text and amounts as numbers', async () => {
  const { body, headers } = await member.get('/transfers/export.csv?fund=health');
  expect(headers['content-disposition']).toMatch(/"repasses-federais-saude-[a-z-]+\.csv"/);
  expect(body.toString()).toMatch(/^\ufeffData;Área;.*\r\n/);
  expect(spreadsheetRows(body)[0]).toMatchObject({
    Data: '04/05/2026',
    Programa: "'=1+1",
    'Valor líquido (R$)': '-1234,56',
    'Valor bruto (R$)': '',
    Favorecido: '\'@SOMA(A1); "x"\nsegunda linha',
    Proposta: 'nº 37623352000124006',
    Município: expect.stringContaining('fictício'),
  });
});

test('the statement survives any text, and says what it lacks and that it is fictional', async () => {
  const { body } = await member.get('/transfers/statement.pdf?from=2026-01-01&to=2026-12-31');
  const text = pdfTexts(body).join('\n');
  expect(text).toContain('?? ? (\\)');
  expect(text).toContain('valores são fictícios');
  expect(text).toContain('fora do total: Tesouro Nacional (Fundeb), 2026');
  expect(text).toContain('Página 1 de');
});

test('a statement of a year that was not read shows no zero', async () => {
  const { body } = await member.get('/transfers/statement.pdf?from=2024-01-01&to=2024-12-31');
  expect(pdfTexts(body)).toContain('Não informado');
  expect(pdfTexts(body).join()).not.toContain('0,00');
});

test('the notice lists releases only, and names its sources and what they lack', async () => {
  const { body } = await member.get('/transfers/notice?from=2026-05-01&to=2026-05-04');
  expect(body).toMatchObject({ count: 2, totalCents: 46673450 });
  expect(body.text).toContain('art. 2º da Lei nº 9.452');
  expect(body.text).toContain(
    '02/05/2026: SAMU 192, R$\u00a0466.734,45, ordem bancária 2026OB000434',
  );
  expect(body.text).toContain('publicados por: Fundo Nacional de Saúde');
  expect(body.text).toContain('fora do total: Tesouro Nacional (Fundeb), 2026');

  const quietDay = await member.get('/transfers/notice?from=2026-05-04&to=2026-05-04');
  expect(quietDay.body.text).toBeNull();
});
