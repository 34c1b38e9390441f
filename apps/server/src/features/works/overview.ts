import { MODULE_SOURCES } from '@monitor-fiscal/domain';
import { isOpenStatus, type WorksOverview, workStatusOn } from '@monitor-fiscal/domain/works';
import { readStoredSlices } from '../../database/storedSlices';
import type { MemberContext } from '../route';
import { townWorks } from './queries';

export async function readWorksOverview(context: MemberContext): Promise<WorksOverview> {
  const { db, viewer, today } = context;
  const [rows, slices] = await Promise.all([
    townWorks(context)
      .select(['reportedStatus', 'pctComplete', 'plannedEnd'])
      .where('withdrawn', '=', false)
      .execute(),
    readStoredSlices(db, viewer.municipality.id, MODULE_SOURCES.works),
  ]);
  const partial = slices.length < MODULE_SOURCES.works.length;
  if (partial && rows.length === 0) {
    return { delayed: null, paralyzed: null, open: null, partial };
  }
  const statuses = rows.map(row => workStatusOn(today, row));
  return {
    delayed: statuses.filter(status => status === 'delayed').length,
    paralyzed: statuses.filter(status => status === 'paralyzed').length,
    open: statuses.filter(isOpenStatus).length,
    partial,
  };
}
