import { getWork, listWorks, type WorkStatus, type WorkSystem } from '@monitor-fiscal/domain/works';
import { readOf } from '../api/reads';

export interface WorkFilter {
  system?: WorkSystem;
  status?: WorkStatus;
}

export const worksRead = (query: WorkFilter) => readOf(listWorks, { query });

export const workRead = (id: string) => readOf(getWork, { params: { id } });
