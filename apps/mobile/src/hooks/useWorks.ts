import { type WorkFilter, workRead, worksRead } from '../repositories/works';
import { usePagedReading } from './usePagedReading';
import { useReading } from './useReading';

export const useWorks = (filter: WorkFilter) => usePagedReading(worksRead(filter));

export const useWork = (id: string) => useReading(workRead(id));
