import { yearOf } from '@monitor-fiscal/domain';
import {
  draftNotice,
  exportTransfersCsv,
  exportTransfersPdf,
  getMoneyApart,
  getProgramYear,
  getTransfer,
  getTransferNotice,
  getTransfersSummary,
  listInstalmentFlags,
  listTransferPrograms,
  listTransfers,
} from '@monitor-fiscal/domain/transfers';
import { readInstalmentFlags } from '../../database/instalmentFlags';
import { memberRoute, type Route } from '../route';
import { readCoverage } from './coverage';
import { exportFileName } from './exports/describeFilter';
import { writeSpreadsheet } from './exports/spreadsheet';
import { readTransferPage } from './list';
import { readProgramYear } from './programYear';
import { readTransferDetail, readFullTransfers } from './records';
import { readMoneyApart, readProgramTotals, readTransfersSummary } from './summary';

export const transfersRoutes: Route[] = [
  memberRoute(listTransfers, context => readTransferPage(context, context.query), 'oneRead'),
  memberRoute(getTransfer, context => readTransferDetail(context, context.params.id), 'oneRead'),
  memberRoute(getTransfersSummary, context => readTransfersSummary(context, context.query)),
  memberRoute(getMoneyApart, context => readMoneyApart(context, context.query)),

  memberRoute(listTransferPrograms, async context => {
    const totals = await readProgramTotals(context, context.query);
    const largestFirst = totals.sort((a, b) => b.cents - a.cents);
    return {
      items: largestFirst.map(({ programId, program, fund }) => ({ programId, program, fund })),
      nextCursor: null,
    };
  }),

  memberRoute(getProgramYear, context =>
    readProgramYear(context, context.params.programId, context.query.year ?? yearOf(context.today)),
  ),

  memberRoute(listInstalmentFlags, async ({ db, viewer, today, now }) => ({
    items: await readInstalmentFlags(db, viewer.municipality.id, today, now),
    nextCursor: null,
  })),

  memberRoute(exportTransfersCsv, async context => {
    const town = context.viewer.municipality;
    return {
      name: exportFileName(town, context.query, 'csv'),
      body: writeSpreadsheet(town, await readFullTransfers(context, context.query)),
    };
  }),

  memberRoute(exportTransfersPdf, async context => {
    const { viewer, query: filter, today } = context;
    const town = viewer.municipality;
    const [transfers, summary, { writeStatement }] = await Promise.all([
      readFullTransfers(context, filter),
      readTransfersSummary(context, filter),
      // The PDF library is slow to load, and most processes never need it.
      import('./exports/statement'),
    ]);
    return {
      name: exportFileName(town, filter, 'pdf'),
      body: await writeStatement({ town, filter, today, summary, transfers }),
    };
  }),

  memberRoute(getTransferNotice, async context => {
    const [transfers, coverageOf] = await Promise.all([
      readFullTransfers(context, context.query),
      readCoverage(context),
    ]);
    return draftNotice(context.viewer.municipality, context.query, transfers, coverageOf({}));
  }),
];
