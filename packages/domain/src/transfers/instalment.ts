import { monthOfAbbreviation } from '../core';

const INSTALMENT = /^(?:(\d{1,3})(?:\/(\d{1,3}))?|(\p{L}+)) (?:em|de) (\d{4})$/iu;

/** Reads `01/12 em 2025`, `12 em 2024`, `NOV de 2024` and `Única em 2024`. Other text is kept unread. */
export function parseInstalment(text: string | null) {
  const [, number, count, word = '', year] = INSTALMENT.exec(text ?? '') ?? [];
  return {
    instalment: text,
    instalmentYear: Number(year) || null,
    instalmentNumber: Number(number) || monthOfAbbreviation(word),
    instalmentCount: Number(count) || null,
  };
}
