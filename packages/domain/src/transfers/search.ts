import { type Cents, foldText, parseTypedAmount } from '../core';

/** Everything that a search could mean. A transfer matches if any one reading fits it. */
export interface SearchMeaning {
  /** A net or gross amount of either sign, or a day's total into one account. */
  cents?: Cents;
  /** `2025OB000434` */
  bankOrder?: string;
  bankOrderNumber?: number;
  /** Without leading zeros. */
  ordinance?: string;
  /** `25000.004349/2025-16` */
  caseNumber?: string;
  /** Each must begin a word, or be a whole number. Only a to z and digits. */
  words?: string[];
}

const BANK_ORDER = /^(?:(\d{4}) ?)?(?:ob|ordem bancaria|ordem) ?(?:n[oº°.]* ?)?(\d{1,6})$/;
const ORDINANCE = /^port(?:aria|\.)?\D*(\d{1,3}\.\d{3}|\d{1,6})(?!\d)/;
const CASE_NUMBER = /^(?:processo )?(\d{5})\.?(\d{6})\/?(\d{4})-?(\d{2})$/;
const WHOLE_NUMBER = /^(?:\d{1,6}|\d{1,3}\.\d{3})$/;
/** A statement marks a credit with a plus, or with a C after it. */
const CREDIT_MARK = /^\+| ?(?:c|\(\+\))$/g;
const FILLERS = new Set('a as da das de do dos e em o os para'.split(' '));

export const searchWords = (text: string): string[] =>
  foldText(text)
    .split(/[^a-z0-9]+/)
    .filter(word => word && !FILLERS.has(word));

const numberIn = (digits: string) => Number(digits.replace('.', ''));

export function interpretSearch(typed: string): SearchMeaning {
  const text = foldText(typed);

  const [, year, order] = BANK_ORDER.exec(text) ?? [];
  if (order) {
    return year
      ? { bankOrder: `${year}OB${order.padStart(6, '0')}` }
      : { bankOrderNumber: Number(order) };
  }
  const [, ordinance] = ORDINANCE.exec(text) ?? [];
  if (ordinance) {
    return { ordinance: String(numberIn(ordinance)) };
  }

  const meaning: SearchMeaning = {};
  const cents = parseTypedAmount(text.replace(CREDIT_MARK, ''));
  if (cents !== null) {
    meaning.cents = Math.abs(cents);
  }
  if (WHOLE_NUMBER.test(text)) {
    meaning.bankOrderNumber = numberIn(text);
    meaning.ordinance = String(numberIn(text));
  }
  const [, unit, serial, caseYear, check] = CASE_NUMBER.exec(text) ?? [];
  if (unit) {
    meaning.caseNumber = `${unit}.${serial}/${caseYear}-${check}`;
  }
  const words = searchWords(text);
  if (words.length > 0 && (cents === null || /^\d+$/.test(text))) {
    meaning.words = [...new Set(words)];
  }
  return meaning;
}
