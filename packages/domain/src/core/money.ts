import * as z from 'zod';

/** Whole centavos. Money is never a fraction anywhere between a source and the screen. */
export type Cents = number;

export const centsSchema = z.int();

/** The one guard: anything that is not an exact whole number stops here. */
export function toCents(value: number): Cents {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`Not a whole number of cents: ${value}`);
  }
  return value === 0 ? 0 : value; // Turns -0 into 0.
}

/** For sources that send reais as JSON numbers. */
export function centsFromReais(reais: number): Cents {
  return toCents(Math.sign(reais) * Math.round(Math.abs(reais) * 100));
}

export function sumCents<T>(items: Iterable<T>, amountOf: (item: T) => Cents): Cents {
  let total = 0;
  for (const item of items) {
    total += amountOf(item);
  }
  return toCents(total);
}

const BRAZILIAN_AMOUNT = /^(-?)([1-9]\d{0,2}(?:\.\d{3}){1,4}|\d{1,15})(?:,(\d{1,2}))?$/;
const POINT_DECIMAL_AMOUNT = /^(-?)([1-9]\d{0,2}(?:,\d{3}){1,4}|\d{1,15})\.(\d{1,2})$/;

function centsFromMatch(match: RegExpExecArray | null): Cents | null {
  if (!match) {
    return null;
  }
  const [, sign, whole = '', fraction = ''] = match;
  const cents = Number(`${sign}${whole.replace(/[.,]/g, '')}${fraction.padEnd(2, '0')}`);
  return Number.isSafeInteger(cents) ? toCents(cents) : null;
}

/** Reads a source's `18.486,75`, `322967,2` or `-161998,38`. Anything else is null. */
export function parseBrazilianAmount(text: string): Cents | null {
  return centsFromMatch(BRAZILIAN_AMOUNT.exec(text.trim()));
}

/**
 * Reads what a person types: `48.312,50`, `48312,5`, `R$ 48.312`, `48312.50`.
 * A point before three digits groups thousands; before one or two it marks the cents.
 */
export function parseTypedAmount(text: string): Cents | null {
  const bare = text.replace(/r\$|\s/gi, '').replace('−', '-');
  return parseBrazilianAmount(bare) ?? centsFromMatch(POINT_DECIMAL_AMOUNT.exec(bare));
}

const NO_BREAK_SPACE = '\u00a0';

/** A pt-BR number, written without Intl, whose output differs between JavaScript engines. */
export function formatDecimal(value: number, decimals: number): string {
  const [whole = '', fraction] = Math.abs(value).toFixed(decimals).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, '.') + (fraction ? `,${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

/** `1.234,56` */
export function formatReais(cents: Cents): string {
  const magnitude = Math.abs(toCents(cents));
  const fraction = magnitude % 100;
  const whole = formatDecimal((magnitude - fraction) / 100, 0);
  return `${cents < 0 ? '-' : ''}${whole},${String(fraction).padStart(2, '0')}`;
}

const withCurrency = (cents: Cents, magnitude: string) =>
  `${cents < 0 ? '-' : ''}R$${NO_BREAK_SPACE}${magnitude}`;

/** `R$ 1.234,56`, `-R$ 0,50` */
export function formatBrl(cents: Cents): string {
  return withCurrency(cents, formatReais(Math.abs(cents)));
}

const SCALES = [
  { suffix: 'mil', centsPerTenth: 1e4 },
  { suffix: 'mi', centsPerTenth: 1e7 },
  { suffix: 'bi', centsPerTenth: 1e10 },
];

/** `R$ 1,2 mi`. Under a thousand reais the amount is exact. */
export function formatShortBrl(cents: Cents): string {
  const magnitude = Math.abs(cents);
  if (magnitude < 1000_00) {
    return formatBrl(cents);
  }
  // The scale is chosen after rounding, so R$ 999.960 reads "1 mi" and not "1.000 mil".
  const scaled = SCALES.map(({ suffix, centsPerTenth }) => ({
    suffix,
    tenths: Math.round(magnitude / centsPerTenth),
  })).reduce((chosen, larger) => (chosen.tenths < 10_000 ? chosen : larger));
  const figure = formatDecimal(scaled.tenths / 10, scaled.tenths % 10 === 0 ? 0 : 1);
  return withCurrency(cents, `${figure}${NO_BREAK_SPACE}${scaled.suffix}`);
}
