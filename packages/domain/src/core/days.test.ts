import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayIn, daysBetween, lastDayOf, parseDay, shiftDay, shiftMonth } from './days';

test.each([
  ['31/12/2026', '2026-12-31'],
  [' 1/2/2026 ', '2026-02-01'],
  ['01.02.2026', '2026-02-01'],
  ['2028-02-29', '2028-02-29'],
  ['29/02/2027', null],
  ['12/31/2026', null],
  ['01/02/26', null],
])('%j is the day %s', (text, day) => expect(parseDay(text)).toBe(day));

test('shifting a day and measuring the distance agree', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9000, max: 9000 }),
      days => daysBetween('2018-11-04', shiftDay('2018-11-04', days)) === days,
    ),
    { seed: 3 },
  );
});

test('months cross years, and know their last day', () => {
  expect([shiftMonth('2027-01', -13), lastDayOf('2028-02')]).toEqual(['2025-12', '2028-02-29']);
});

test('one instant is two days in São Paulo and Rio Branco', () => {
  const instant = new Date('2027-01-07T03:00:00Z');
  expect(dayIn('America/Sao_Paulo', instant)).toBe('2027-01-07');
  expect(dayIn('America/Rio_Branco', instant)).toBe('2027-01-06');
});
