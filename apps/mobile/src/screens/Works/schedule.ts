import type { Day } from '@monitor-fiscal/domain';
import { isOpenStatus, plannedPctOn, type WorkDetail } from '@monitor-fiscal/domain/works';

/** The days worth plotting. Actual progress is unknown before the first reading and after today. */
export function schedulePoints(work: WorkDetail, today: Day) {
  const { history, plannedStart, plannedEnd, status } = work;
  const days = [
    plannedStart,
    plannedEnd,
    isOpenStatus(status) ? today : null,
    ...history.map(event => event.date),
  ];
  return [...new Set(days.flatMap(day => day ?? []))].sort().map(day => ({
    day,
    planned: plannedPctOn(day, work),
    actual: day > today ? null : (history.filter(event => event.date <= day).at(-1)?.pct ?? null),
  }));
}
