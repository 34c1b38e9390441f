import { getFiscalYear, listFiscalEntries } from '@monitor-fiscal/domain/fiscal';
import { memberRoute } from '../route';
import { readFiscalEntries, readFiscalYear } from './queries';

export const fiscalRoutes = [
  memberRoute(listFiscalEntries, context => readFiscalEntries(context, context.query)),
  memberRoute(getFiscalYear, context => readFiscalYear(context, context.query.year)),
];
