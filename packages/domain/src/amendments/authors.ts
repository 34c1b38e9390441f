import { foldText } from '../core';
import type { Affiliation, AmendmentType } from './schemas';

/** One spelling of the name of a present or past member of Congress. */
export interface Legislator extends Affiliation {
  house: 'chamber' | 'senate';
  code: string;
  nameKey: string;
  /** The latest in which they served. */
  legislature: number;
}

/** A successor's name comes with a note in brackets about whom they replaced. */
export const withoutNote = (author: string): string => author.split(' (', 1).join('');

export const nameKeyOf = (name: string): string =>
  foldText(withoutNote(name))
    .replace(/[^a-z0-9 ]/g, '')
    .replace(/ +/g, ' ')
    .trim();

/** The other types are signed by a group or an office. */
export const hasPersonAsAuthor = (type: AmendmentType): boolean =>
  type === 'individual' || type === 'special';

/** Among namesakes: the town's own state, then the latest term. A tie that matters gives null. */
export function affiliationAmong(namesakes: Legislator[], townState: string): Affiliation | null {
  const local = namesakes.filter(each => each.state === townState);
  const candidates = local.length > 0 ? local : namesakes;
  const recency = (each: Legislator) => each.legislature * 2 + (each.party === null ? 0 : 1);
  const latest = Math.max(...candidates.map(recency));
  const [first, ...rivals] = candidates.filter(each => recency(each) === latest);
  if (!first || rivals.some(each => each.party !== first.party || each.state !== first.state)) {
    return null;
  }
  return { party: first.party, state: first.state };
}
