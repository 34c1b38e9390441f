import type { RouteTable } from '../../navigation/routeTable';

export interface AmendmentsRoutes {
  Amendments: undefined;
  AmendmentDetail: { id: string };
}

export const amendmentsRoutes: RouteTable<AmendmentsRoutes> = {
  Amendments: {
    path: 'amendments',
    load: () => import('./AmendmentsPage').then(code => code.AmendmentsPage),
  },
  AmendmentDetail: {
    path: 'amendments/:id',
    load: () => import('./AmendmentPage').then(code => code.AmendmentPage),
  },
};
