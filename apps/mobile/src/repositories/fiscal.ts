import { getFiscalYear } from '@monitor-fiscal/domain/fiscal';
import { readOf } from '../api/reads';

/** With no year, the newest one that has a result. */
export const fiscalYearRead = (year?: number) => readOf(getFiscalYear, { query: { year } });
