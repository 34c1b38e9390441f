import {
  type AmendmentType,
  getAmendment,
  listAmendments,
} from '@monitor-fiscal/domain/amendments';
import { readOf } from '../api/reads';

export interface AmendmentFilter {
  type?: AmendmentType;
  year?: number;
}

export const amendmentsRead = (query: AmendmentFilter) => readOf(listAmendments, { query });

export const amendmentRead = (id: string) => readOf(getAmendment, { params: { id } });
