import * as z from 'zod';

/** Lower case, no accents, single spaces: the form in which text is compared and searched. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Counts an emoji as one character, as people and PostgreSQL do. */
export const characterCount = (text: string): number => Array.from(text).length;

// PostgreSQL refuses NUL, and would store half of a surrogate pair as another character.
const isStorable = (text: string) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

/** Text a person typed, kept exactly as typed. With a `min` above 0, blank text is refused. */
export function typedText(min: number, max: number) {
  return z
    .string()
    .refine(text => characterCount(text.trim()) >= min, {
      error: min > 1 ? `Needs at least ${min} characters` : 'Cannot be empty',
      params: { rule: 'tooShort', limit: min },
    })
    .refine(text => characterCount(text) <= max, {
      error: `Takes at most ${max} characters`,
      params: { rule: 'tooLong', limit: max },
    })
    .refine(isStorable, {
      error: 'Holds a character that cannot be stored',
      params: { rule: 'badCharacter' },
    });
}

const PARTICLES = new Set(
  'a as ao aos com da das de do dos e em na nas no nos o os ou para por'.split(' '),
);
const ACRONYMS = new Set(
  (
    'ace acs aee aids apae aps caps cbaf cbuq ceo cer cmei cras creas eja emef emei esf faec fms ' +
    'fnde ist mac pab pac pap pdde pnae pnate psf samu suas sus uba ubs upa usf uti ' +
    'ii iii iv vi vii viii ix xi xii'
  ).split(' '),
);

/** The registry of legal entities drops accents. These words have no other spelling. */
const ACCENTED = new Map(
  'associação educação fundação município saúde são'.split(' ').map(word => [foldText(word), word]),
);

function calm(text: string, capitalises: (word: string, offset: number) => boolean): string {
  const tidy = text.replace(/\s+/g, ' ').trim();
  if (tidy !== tidy.toUpperCase()) {
    return tidy;
  }
  return tidy.toLowerCase().replace(/[a-zà-ÿ]+/g, (found, offset: number) => {
    const word = ACCENTED.get(found) ?? found;
    if (ACRONYMS.has(word)) {
      return word.toUpperCase();
    }
    return capitalises(word, offset) ? word.charAt(0).toUpperCase() + word.slice(1) : word;
  });
}

/** Turns a source's ALL-CAPS name into `Fundo Municipal de Saúde`. Mixed case is left alone. */
export const asProperName = (text: string): string =>
  calm(text, (word, offset) => offset === 0 || !PARTICLES.has(word));

/** Turns a source's ALL-CAPS description into `Construção de UBS`. Mixed case is left alone. */
export const asSentence = (text: string): string => calm(text, (_, offset) => offset === 0);

export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
/** Wording that belongs to the field itself, such as a program's plain name. */
export type Bilingual = Record<Language, string>;

/** `a, b e c` */
export const joined = (items: string[], language: Language): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)]
    .filter(Boolean)
    .join({ pt: ' e ', en: ' and ' }[language]);
