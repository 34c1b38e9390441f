import { type Day, monthOf, shiftMonth, yearOf } from '@monitor-fiscal/domain';
import { type Legislator, nameKeyOf } from '@monitor-fiscal/domain/amendments';
import { SourceFailure } from '../failure';
import type { ReadContext, ReferenceSource } from '../source';
import { chamber } from './chamber';
import type { Roster } from './roster';
import { senate } from './senate';

/** A budget is written the year before it runs, so six years of amendments span three of them. */
const LEGISLATURES_READ = 3;

/** One begins on 1 February every four years; the 57th began in 2023. */
export const legislatureOn = (day: Day): number =>
  57 + Math.floor((yearOf(shiftMonth(monthOf(day), -1)) - 2023) / 4);

async function readHouse(roster: Roster, { client, today }: ReadContext): Promise<Legislator[]> {
  const { house } = roster;
  const current = legislatureOn(today);
  const sitting = await roster.sitting(client);
  if (sitting.length === 0) {
    throw new SourceFailure('inconsistent', `The ${house} lists no sitting member`);
  }
  const terms = [];
  for (let legislature = current - LEGISLATURES_READ + 1; legislature <= current; legislature++) {
    const entries = await roster.ofLegislature(client, legislature);
    terms.push(...entries.map(entry => ({ ...entry, party: null, legislature })));
  }
  terms.push(...sitting.map(entry => ({ ...entry, legislature: current })));

  // Later terms overwrite earlier ones, and every spelling of a name points at the latest.
  const people = new Map<string, Omit<Legislator, 'nameKey'> & { nameKeys: string[] }>();
  for (const { names, state, ...term } of terms) {
    if (state) {
      const nameKeys = [...(people.get(term.code)?.nameKeys ?? []), ...names.map(nameKeyOf)];
      people.set(term.code, { ...term, house, state, nameKeys: [...new Set(nameKeys)] });
    }
  }
  return [...people.values()].flatMap(({ nameKeys, ...person }) =>
    nameKeys.filter(Boolean).map(nameKey => ({ ...person, nameKey })),
  );
}

export const congressSource: ReferenceSource<Legislator> = {
  id: 'congress',
  read: async context => [
    ...(await readHouse(chamber, context)),
    ...(await readHouse(senate, context)),
  ],
};
