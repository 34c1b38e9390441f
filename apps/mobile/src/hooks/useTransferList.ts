import { daySchema } from '@monitor-fiscal/domain';
import {
  fundSchema,
  listTransfers,
  periodOf,
  transferScopeSchema,
} from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import * as z from 'zod';
import { useStore } from 'zustand';
import { transferList } from '../repositories/transfers';
import { createTransferViewStore, filterOf, type OpeningView } from '../stores/transferView';
import { useLastViewFallback } from './useLastViewFallback';
import { usePagedReading } from './usePagedReading';
import { useToday } from './useToday';

const absent = z.undefined().optional();
/** A search or a narrowed list could be mistaken for all that came, so neither is brought back. */
const wholePeriodSchema = z.object({
  fund: fundSchema.optional(),
  scope: transferScopeSchema,
  from: daySchema,
  to: daySchema,
  program: absent,
  minCents: absent,
  maxCents: absent,
  q: absent,
});

/** What the Transfers tab is showing, and the list that goes with it. */
export function useTransferList(opening: OpeningView) {
  const today = useToday();
  const [store] = useState(() => createTransferViewStore(opening));
  const { q, view, change, search } = useStore(store);
  const filter = filterOf(view, today, q);
  const list = usePagedReading(transferList(filter));
  useLastViewFallback(listTransfers, list, wholePeriodSchema, ({ fund, scope, from, to }) => {
    search('');
    change({ fund, scope, period: periodOf({ from, to }, today) });
  });
  return { q, view, change, search, filter, list };
}
