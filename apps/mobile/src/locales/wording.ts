export interface Phrases {
  [key: string]: string | Phrases;
}

type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

/** One feature's words. A key that is missing from English, or extra in it, fails to compile. */
export const defineWording = <const T extends Phrases>(wording: {
  pt: T;
  en: NoInfer<SameKeys<T>>;
}) => wording;

/**
 * CLDR makes zero singular in Portuguese ("0 obra") and gives millions a form of their own.
 * People write the plural for both, so they default to `_other`.
 */
export function withEverydayPlurals(phrases: Phrases): Phrases {
  const completed: Phrases = {};
  for (const [key, phrase] of Object.entries(phrases)) {
    completed[key] = typeof phrase === 'string' ? phrase : withEverydayPlurals(phrase);
    for (const form of key.endsWith('_other') ? ['_zero', '_many'] : []) {
      completed[key.replace(/_other$/, form)] ??= phrase;
    }
  }
  return completed;
}
