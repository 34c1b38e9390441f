import { type AmendmentFilter, firstWholeYear } from '@monitor-fiscal/domain/amendments';
import { amendmentRead, amendmentsRead } from '../repositories/amendments';
import { usePagedReading } from './usePagedReading';
import { useReading } from './useReading';
import { useSources } from './useSources';
import { useToday } from './useToday';

export const useAmendments = (filter: AmendmentFilter) => usePagedReading(amendmentsRead(filter));

export const useAmendment = (id: string) => useReading(amendmentRead(id));

/** Before this year only special transfers are listed. Undefined until a yearly file was read. */
export function useFirstWholeYear(): number | undefined {
  const today = useToday();
  const files = useSources().data?.items.find(sync => sync.sourceId === 'amendments')?.yearsRead;
  return files?.length ? firstWholeYear(files, today) : undefined;
}
