import type { RouteTable } from '../../navigation/routeTable';

export interface FiscalRoutes {
  Fiscal: { year?: number } | undefined;
}

export const fiscalRoutes: RouteTable<FiscalRoutes> = {
  Fiscal: {
    path: 'fiscal',
    parse: { year: Number },
    load: () => import('./FiscalPage').then(code => code.FiscalPage),
  },
};
