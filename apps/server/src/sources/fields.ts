import { centsFromReais, parseBrazilianAmount, parseDay } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { SourceFailure } from './failure';

/** Text read by `parse`, whose null means the field is not what was `expected`. */
export function parsedText<T>(parse: (text: string) => T | null, expected: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({ code: 'custom', message: `expected ${expected}` });
      return z.NEVER;
    }
    return value;
  });
}

/** Reais as a JSON number, into cents. */
export const reaisField = z.number().gt(-1e13).lt(1e13).transform(centsFromReais);
/** `18.486,75`, into cents. */
export const amountField = parsedText(parseBrazilianAmount, 'an amount like 1.234,56');
/** `31/12/2026` or `2026-12-31`, into a day. */
export const dayField = parsedText(parseDay, 'a day like 31/12/2026');

export function parseJson(body: Buffer, what: string): unknown {
  const text = new TextDecoder().decode(body);
  try {
    return JSON.parse(text);
  } catch {
    const cause = /^\s*</.test(text)
      ? 'an HTML page instead of JSON'
      : 'JSON that is cut or broken';
    throw new SourceFailure('changed', `${what} sent ${text.trim() ? cause : 'an empty reply'}`);
  }
}
