import {
  type AmendmentFilter,
  getAmendment,
  listAmendments,
} from '@monitor-fiscal/domain/amendments';
import { readOf } from '../api/reads';

export const amendmentsRead = (query: AmendmentFilter) => readOf(listAmendments, { query });

export const amendmentRead = (id: string) => readOf(getAmendment, { params: { id } });
