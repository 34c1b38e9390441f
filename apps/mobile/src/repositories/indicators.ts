import { getIndicator, listIndicators } from '@monitor-fiscal/domain/indicators';
import { readOf } from '../api/reads';

/** The whole catalogue fits in the first page. */
export const indicatorsRead = () => readOf(listIndicators, { query: {} });

export const indicatorRead = (id: string) => readOf(getIndicator, { params: { id } });
