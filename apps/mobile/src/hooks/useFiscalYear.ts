import { historyYears, yearOf } from '@monitor-fiscal/domain';
import { useState } from 'react';
import { fiscalYearRead } from '../repositories/fiscal';
import { useReading } from './useReading';
import { useToday } from './useToday';

/** The year on screen. Until one is picked, it is the newest with a result, as on Home. */
export function useFiscalYear(initial?: number) {
  const today = useToday();
  const years = historyYears(today);
  const [picked, setPicked] = useState(years.find(each => each === initial));
  const newest = useReading(fiscalYearRead(), { enabled: picked === undefined });
  const year = picked ?? newest.data?.year ?? yearOf(today);
  const chosen = useReading(fiscalYearRead(year), { enabled: picked !== undefined });

  // Stepping back to the first year shown reuses its copy, which may be the only one offline.
  const stepTo = (target: number) =>
    years.includes(target)
      ? () => setPicked(target === newest.data?.year ? undefined : target)
      : undefined;

  return {
    year,
    reading: picked === undefined ? newest : chosen,
    showPrevious: stepTo(year - 1),
    showNext: stepTo(year + 1),
  };
}
