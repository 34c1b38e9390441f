import {
  getIndicator,
  INDICATOR_CODES,
  indicatorSchema,
  latestIndicators,
  listIndicators,
  trendOf,
} from '@monitor-fiscal/domain/indicators';
import { indicatorReadingsOf } from '../../database/indicators';
import { orNotFound, readCursor, toPage } from '../paging';
import { memberRoute } from '../route';

export const indicatorsRoutes = [
  memberRoute(listIndicators, async ({ db, viewer, query: { group, year, limit, cursor } }) => {
    const after = readCursor(cursor, indicatorSchema.shape.code);
    const codesLeft = INDICATOR_CODES.slice(after ? INDICATOR_CODES.indexOf(after) + 1 : 0);
    const standing = indicatorReadingsOf(db, viewer.municipality.id).where('withdrawn', '=', false);
    const readings = await (year ? standing.where('year', '=', year) : standing).execute();
    const indicators = latestIndicators(readings).filter(
      each => codesLeft.includes(each.code) && (!group || each.group === group),
    );
    return toPage(indicators, limit, each => each.code);
  }),

  memberRoute(getIndicator, async ({ db, viewer, params }) => {
    const readings = indicatorReadingsOf(db, viewer.municipality.id).where('id', '=', params.id);
    return orNotFound(trendOf(await readings.execute()), 'indicator');
  }),
];
