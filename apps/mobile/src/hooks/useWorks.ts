import { listWorks, type WorkFilter, workFilterSchema } from '@monitor-fiscal/domain/works';
import { useState } from 'react';
import { workRead, worksRead } from '../repositories/works';
import { useLastViewFallback } from './useLastViewFallback';
import { usePagedReading } from './usePagedReading';
import { useReading } from './useReading';

export function useWorks(opening: WorkFilter) {
  const [filter, setFilter] = useState(opening);
  const reading = usePagedReading(worksRead(filter));
  useLastViewFallback(listWorks, reading, workFilterSchema, setFilter);
  return { filter, setFilter, reading };
}

export const useWork = (id: string) => useReading(workRead(id));
