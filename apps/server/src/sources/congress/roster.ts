import type { Legislator } from '@monitor-fiscal/domain/amendments';
import type { SourceClient } from '../client';

export interface RosterEntry {
  code: string;
  names: string[];
  party: string | null;
  state: string | null;
}

/** One house's lists of members. */
export interface Roster {
  house: Legislator['house'];
  sitting(client: SourceClient): Promise<RosterEntry[]>;
  ofLegislature(client: SourceClient, number: number): Promise<RosterEntry[]>;
}
