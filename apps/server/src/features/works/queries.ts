import type { Day, Page, ParsedRequest } from '@monitor-fiscal/domain';
import {
  isOpenStatus,
  type listWorks,
  statusHistory,
  type Work,
  WORK_STATUSES,
  type WorkDetail,
  workStatusOn,
} from '@monitor-fiscal/domain/works';
import * as z from 'zod';
import type { WorkRow } from '../../database/tables/projects';
import { orNotFound, readCursor, toPage } from '../paging';
import type { MemberContext } from '../route';

export const townWorks = ({ db, viewer }: MemberContext) =>
  db.selectFrom('works').where('municipalityId', '=', viewer.municipality.id);

function toWork(row: WorkRow, today: Day): Work {
  const { reportedStatus, ...shown } = row;
  return { ...shown, status: workStatusOn(today, row) };
}

/** By status; then open works by the nearest deadline, and closed ones from the most recent. */
function sortKeyOf({ status, plannedEnd, id }: Work): string {
  const end = plannedEnd && Number(plannedEnd.replaceAll('-', ''));
  const rank = end ? (isOpenStatus(status) ? end : 99_999_999 - end) : 99_999_999;
  return `${WORK_STATUSES.indexOf(status)} ${rank} ${id}`;
}

/** A town has a few hundred works at most, so the status rule runs here and is not repeated in SQL. */
export async function readWorks(
  context: MemberContext,
  { system, status, limit, cursor }: ParsedRequest<typeof listWorks>['query'],
): Promise<Page<Work>> {
  const after = readCursor(cursor, z.string()) ?? '';
  const rows = await townWorks(context)
    .selectAll()
    .where(where => where.and({ withdrawn: false, system }))
    .execute();
  const sorted = rows
    .map(row => toWork(row, context.today))
    .map(work => ({ work, key: sortKeyOf(work) }))
    .filter(({ work, key }) => key > after && (!status || work.status === status))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ work }) => work);
  return toPage(sorted, limit, sortKeyOf);
}

export async function readWork(context: MemberContext, id: string): Promise<WorkDetail> {
  const { db, viewer, today } = context;
  const [row, sightings] = await Promise.all([
    townWorks(context).selectAll().where('id', '=', id).executeTakeFirst(),
    db
      .selectFrom('workSightings')
      .selectAll()
      .where('municipalityId', '=', viewer.municipality.id)
      .where('workId', '=', id)
      .orderBy('date')
      .execute(),
  ]);
  return { ...toWork(orNotFound(row, 'work'), today), history: statusHistory(sightings, today) };
}
