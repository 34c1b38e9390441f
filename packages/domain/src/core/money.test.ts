import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  centsFromReais,
  formatBrl,
  formatDecimal,
  formatShortBrl,
  parseBrazilianAmount,
  parseTypedAmount,
  toCents,
} from './money';

const plain = text => text.replaceAll('\u00a0', ' ');
const anyCents = fc.integer({ min: -1e14, max: 1e14 });

test.each([
  ['48.312,50', 4831250],
  ['48312,5', 4831250],
  ['R$ 48.312', 4831200],
  ['48312.50', 4831250],
  ['48,312.50', 4831250],
  [' r$48312 ', 4831200],
  ['-R$ 0,50', -50],
  ['1.234.567', 123456700],
  ['12.5', 1250],
])('a person typing %j means %i cents', (typed, cents) => {
  expect(parseTypedAmount(typed)).toBe(cents);
});

test.each(['', 'abc', '1,234', '1.23.4', '0.123', '12,345,6', '1e5', '9'.repeat(30)])(
  '%j is not guessed at',
  typed => expect(parseTypedAmount(typed)).toBeNull(),
);

test('a source never writes a decimal point', () => {
  expect(parseBrazilianAmount('48312.50')).toBeNull();
});

test('money is written as Intl writes pt-BR, and reads back whole', () => {
  const intl = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });
  fc.assert(
    fc.property(anyCents, cents => {
      expect(formatBrl(cents)).toBe(intl.format(cents / 100));
      expect(parseTypedAmount(formatBrl(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test('reais in JSON round to the cents they were written with', () => {
  fc.assert(
    fc.property(anyCents, cents => centsFromReais(Number((cents / 100).toFixed(2))) === cents),
    { seed: 2 },
  );
});

test.each([
  [99999, 'R$ 999,99'],
  [100000, 'R$ 1 mil'],
  [4831250, 'R$ 48,3 mil'],
  [99996000, 'R$ 1 mi'],
  [-123456789, '-R$ 1,2 mi'],
  [156898715371, 'R$ 1,6 bi'],
])('%i cents reads %s in short', (cents, short) => {
  expect(plain(formatShortBrl(cents))).toBe(short);
});

test('a number that rounds to zero has no minus sign', () => {
  expect([formatDecimal(-0.04, 1), formatDecimal(-1234.56, 1)]).toEqual(['0,0', '-1.234,6']);
});

test('a fraction of a cent is refused', () => {
  expect(() => toCents(0.5)).toThrow('whole number');
});
