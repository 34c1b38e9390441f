import { getWork, listWorks, type WorkFilter } from '@monitor-fiscal/domain/works';
import { readOf } from '../api/reads';

export const worksRead = (query: WorkFilter) => readOf(listWorks, { query });

export const workRead = (id: string) => readOf(getWork, { params: { id } });
