import { type Day, daysBetween, shiftDay, type SourceId } from '../core';
import type { ReportedStatus, Work, WorkStatus, WorkStatusEvent, WorkSystem } from './schemas';

export const SOURCE_OF_SYSTEM = {
  health_works: 'sismob',
  bank_works: 'caixa-works',
} as const satisfies Record<WorkSystem, SourceId>;

/** What a source says about a work at one moment. */
export interface WorkState {
  reportedStatus: ReportedStatus;
  pctComplete: number | null;
  plannedEnd: Day | null;
}

/** An unknown percentage is not 0%: old finished works have none, and they are not late. */
export function workStatusOn(today: Day, work: WorkState & { withdrawn?: boolean }): WorkStatus {
  const { reportedStatus, pctComplete, plannedEnd } = work;
  if (work.withdrawn) {
    return 'cancelled';
  }
  const running = reportedStatus === 'not_started' || reportedStatus === 'in_progress';
  const unfinished = pctComplete !== null && pctComplete < 100;
  const pastDue = plannedEnd !== null && today > plannedEnd;
  return running && unfinished && pastDue ? 'delayed' : reportedStatus;
}

export const isOpenStatus = (status: WorkStatus): boolean =>
  status !== 'completed' && status !== 'cancelled';

/** A work's state on a day when it was seen to have changed. */
export interface WorkSighting extends WorkState {
  workId: string;
  date: Day;
}

/** From sightings, oldest first. A deadline that passed between two of them is an event too. */
export function statusHistory(sightings: WorkSighting[], today: Day): WorkStatusEvent[] {
  const events = sightings.flatMap((sighting, index) => {
    const { workId, date, plannedEnd, pctComplete: pct } = sighting;
    const until = sightings[index + 1]?.date ?? shiftDay(today, 1);
    const overdueOn = plannedEnd && shiftDay(plannedEnd, 1);
    const days = overdueOn && overdueOn > date && overdueOn < until ? [date, overdueOn] : [date];
    return days.map(day => ({
      id: `${workId}:${day}`,
      workId,
      date: day,
      pct,
      status: workStatusOn(day, sighting),
    }));
  });
  return events.filter((event, index) => {
    const previous = events[index - 1];
    return event.status !== previous?.status || event.pct !== previous.pct;
  });
}

/** No source publishes a planned curve, so this is a straight line from start to end. */
export function plannedPctOn(
  day: Day,
  { plannedStart, plannedEnd }: Pick<Work, 'plannedStart' | 'plannedEnd'>,
): number | null {
  if (!plannedStart || !plannedEnd || plannedEnd <= plannedStart) {
    return null;
  }
  const share = daysBetween(plannedStart, day) / daysBetween(plannedStart, plannedEnd);
  return Math.round(Math.min(1, Math.max(0, share)) * 100);
}

/** The health ministry expects the municipality to report on each work this often. */
export const HEALTH_REPORT_DAYS = 60;

/** A silent work often has no end date either, so it would never show as delayed. */
export function isReportOverdue(
  today: Day,
  work: Pick<Work, 'system' | 'status' | 'sourceUpdatedOn'>,
): boolean {
  return (
    work.system === 'health_works' &&
    isOpenStatus(work.status) &&
    work.sourceUpdatedOn !== null &&
    daysBetween(work.sourceUpdatedOn, today) > HEALTH_REPORT_DAYS
  );
}
