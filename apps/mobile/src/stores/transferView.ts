import type { Cents, Day } from '@monitor-fiscal/domain';
import {
  type Fund,
  type Period,
  type ProgramRef,
  rangeOf,
  type TransferFilter,
  type TransferScope,
} from '@monitor-fiscal/domain/transfers';
import { createStore } from 'zustand';

export interface TransferView {
  /** Undefined is both. */
  fund?: Fund;
  scope: TransferScope;
  period: Period;
  /** The period whose chart a month was picked from. */
  zoomedFrom?: Period;
  programs: ProgramRef[];
  minCents?: Cents;
  maxCents?: Cents;
}

export type OpeningView = Pick<TransferView, 'fund' | 'period'>;

export const UNNARROWED = { programs: [], minCents: undefined, maxCents: undefined };
const EVERYTHING: TransferView = { scope: 'federal', period: { kind: 'all' }, ...UNNARROWED };

interface State {
  q: string;
  view: TransferView;
  /** Where the person was before searching, and returns to afterwards. */
  beforeSearch: TransferView | null;
  change: (changes: Partial<TransferView>) => void;
  search: (q: string) => void;
}

/** One for each opening of the tab. A search looks everywhere: a credit names no fund or year. */
export const createTransferViewStore = (opening: OpeningView) =>
  createStore<State>(set => ({
    q: '',
    view: { ...EVERYTHING, ...opening },
    beforeSearch: null,
    change: changes => set(({ view }) => ({ view: { ...view, ...changes } })),
    search: q =>
      set(({ view, beforeSearch }) => {
        if (!q) {
          return { q, view: beforeSearch ?? view, beforeSearch: null };
        }
        const everywhere = { ...EVERYTHING, scope: view.scope };
        return beforeSearch ? { q } : { q, view: everywhere, beforeSearch: view };
      }),
  }));

export const isNarrowed = ({ programs, minCents, maxCents }: TransferView): boolean =>
  programs.length > 0 || minCents !== undefined || maxCents !== undefined;

export function filterOf(view: TransferView, today: Day, q = ''): TransferFilter {
  const { fund, scope, period, programs, minCents, maxCents } = view;
  return {
    fund,
    scope,
    ...(period.kind !== 'all' && rangeOf(period, today)),
    program: programs.length > 0 ? programs.map(each => each.programId).sort() : undefined,
    minCents,
    maxCents,
    q: q || undefined,
  };
}
