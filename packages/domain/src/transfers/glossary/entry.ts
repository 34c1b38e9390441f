import type { Bilingual } from '../../core';

export interface GlossaryEntry {
  name: Bilingual;
  /** One sentence on what it pays for. General knowledge, not advice on what may be bought. */
  purpose: Bilingual;
}

type Pair = [pt: string, en: string];

export const entry = ([pt, en]: Pair, purpose: Pair): GlossaryEntry => ({
  name: { pt, en },
  purpose: { pt: purpose[0], en: purpose[1] },
});
