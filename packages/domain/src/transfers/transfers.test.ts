import { expect, test } from 'vitest';
import { programName, programPurpose } from './glossary/programs';
import { parseInstalment } from './instalment';
import { calendarPeriod, rangeOf, stepPeriod, yearEarlier } from './periods';
import { interpretSearch } from './search';
import { chartBars, programShares } from './summary';
import { instalmentText, schoolStageIn, tenDaysText, yearsText } from './wording';

test.each(['48.312,50', '48312,5', 'R$ 48.312,50', '48312.50', '-48.312,50', '48.312,50 C'])(
  '%s is searched as an amount and nothing else',
  typed => expect(interpretSearch(typed)).toEqual({ cents: 4831250 }),
);

test.each([
  ['2025ob434', { bankOrder: '2025OB000434' }],
  ['OB nº 000434', { bankOrderNumber: 434 }],
  ['434', { cents: 43400, bankOrderNumber: 434, ordinance: '434', words: ['434'] }],
  ['portaria 06.265', { ordinance: '6265' }],
  ['25000004349202516', { caseNumber: '25000.004349/2025-16', words: ['25000004349202516'] }],
  ['Saúde  da FAMÍLIA', { words: ['saude', 'familia'] }],
  ['%_', {}],
])('%s is understood', (typed, meaning) => expect(interpretSearch(typed)).toEqual(meaning));

test('a program is named by its id, then by its family, then by its official name', () => {
  const nameOf = (programId, program) => programName({ programId, program }, 'pt');
  expect(nameOf('fnde:pnae', 'ALIMENTAÇÃO ESCOLAR')).toBe('Merenda escolar (PNAE)');
  expect(nameOf('1', 'FAEC - CIRURGIA BARIÁTRICA')).toBe('Cirurgia bariátrica (FAEC)');
  expect(nameOf('constructor', 'APOIO À UPA')).toBe('Apoio à UPA');
  expect(programPurpose({ programId: '1', program: 'X', groupId: 12 }, 'en')).toMatch(/posts/);
  expect(programPurpose({ programId: '1', program: 'X' }, 'en')).toBeNull();
});

test('periods step neither into the future nor past the history', () => {
  const today = '2027-01-06';
  const fourMonths = calendarPeriod('fourMonths', '2026-08-31');
  expect(rangeOf(fourMonths, today)).toEqual({ from: '2026-05-01', to: '2026-08-31' });
  expect(stepPeriod(fourMonths, 1, today)).toEqual({ kind: 'fourMonths', start: '2026-09' });
  expect(stepPeriod(calendarPeriod('month', today), 1, today)).toBeNull();
  expect(stepPeriod(calendarPeriod('year', '2022-01'), -1, today)).toBeNull();
  expect(stepPeriod({ kind: 'last12Months' }, -1, today)).toEqual(
    calendarPeriod('year', '2026-01'),
  );
});

test('a year earlier keeps the whole of February', () => {
  expect(yearEarlier({ from: '2025-02-01', to: '2025-02-28' }).to).toBe('2024-02-29');
  expect(yearEarlier({ from: '2024-02-29', to: '2024-03-05' }).from).toBe('2023-03-01');
  expect(yearEarlier({ from: '2024-02-01', to: '2024-02-29' }).to).toBe('2023-02-28');
});

test('many months become years, and an unread year stays unknown', () => {
  const months = ['2024', '2025'].flatMap(year =>
    Array.from({ length: 9 }, (_, index) => ({
      month: `${year}-0${index + 1}`,
      cents: year === '2024' ? null : 10,
      previousCents: null,
      open: false,
    })),
  );
  expect(chartBars(months).map(bar => bar.cents)).toEqual([null, 90]);
});

test('there are no shares of a total with a negative part', () => {
  const program = cents =>
    ({ programId: '1', program: 'X', fund: 'health', count: 1, cents }) as const;
  expect(programShares([program(30), program(10)])).toEqual([75, 25]);
  expect(programShares([program(30), program(-10)])).toBeNull();
});

test.each([
  ['01/12 em 2025', 2025, 1, 12],
  ['12 em 2024', 2024, 12, null],
  ['NOV de 2024', 2024, 11, null],
  ['Única em 2024', 2024, null, null],
  ['a combinar', null, null, null],
])('reads the instalment "%s"', (text, ...parts) => {
  expect(Object.values(parseInstalment(text))).toEqual([text, ...parts]);
});

test('a stage of schooling is never a bare acronym', () => {
  const lines = ['PNAE - EJA', 'PNAE - AEE', 'PNAE - Creche', 'Quota municipal'];
  expect(lines.map(schoolStageIn)).toEqual([
    'Jovens e adultos',
    'Educação especial',
    'Creche',
    null,
  ]);
});

test('instalments and ten-day periods read as words', () => {
  const texts = ['01/12 em 2025', 'Única em 2024', 'NOV de 2024', '010'];
  expect(texts.map(text => instalmentText(text, 'pt'))).toEqual([
    'Parcela 1 de 12 (2025)',
    'Parcela única (2024)',
    'Referente a novembro de 2024',
    'Parcela 10',
  ]);
  expect(instalmentText('OUT de 2024', 'en')).toBe('For October 2024');
  expect(tenDaysText('2026-02-28', 3, 'pt')).toBe('21 a 28 de fevereiro de 2026');
});

test.each([
  [[2026], '2026'],
  [[2025, 2026], '2025 e 2026'],
  [[2022, 2023, 2024, 2026], '2022 a 2024 e 2026'],
  [[2020, 2022, 2023, 2025, 2026, 2027], '2020, 2022, 2023 e 2025 a 2027'],
])('the years %j read as "%s"', (years, text) => {
  expect(yearsText(years, 'pt')).toBe(text);
});
