import { yearOf } from '@monitor-fiscal/domain';
import { getFiscalYear, summarizeFiscalYear } from '@monitor-fiscal/domain/fiscal';
import type { StandInPart } from './server';

const ENTRIES = [
  { month: 1, monthsCovered: 1, kind: 'revenue', category: 'taxes', amount: 1000_00 },
  { month: 1, monthsCovered: 1, kind: 'expense', category: 'personnel', amount: 850_00 },
  { month: 3, monthsCovered: 1, kind: 'revenue', category: 'fundeb', amount: 900_00 },
  { month: 3, monthsCovered: 1, kind: 'expense', category: 'investments', amount: 1300_00 },
] as const;

/** Only last year is published, and it lacks February. */
export const fiscalPart: StandInPart = ({ serve, today }) => {
  const published = yearOf(today) - 1;
  serve(getFiscalYear, ({ query: { year = published } }) => ({
    year,
    read: true,
    ...summarizeFiscalYear(year === published ? [...ENTRIES] : []),
    remarks: year === published ? [{ type: 'stages_out_of_order' as const, month: 3 }] : [],
  }));
};
