import type { RouteTable } from '../../navigation/routeTable';

export interface TransfersRoutes {
  Transfers: { fund?: 'health' | 'education'; period?: 'month' | 'last30Days' } | undefined;
  TransferDetail: { id: string };
  TransferProgram: { programId: string; year?: number };
  TransferNotice: { day?: string } | undefined;
}

export const transfersRoutes: RouteTable<TransfersRoutes> = {
  Transfers: {
    path: 'transfers',
    load: () => import('./TransfersPage').then(code => code.TransfersPage),
  },
  TransferDetail: {
    path: 'transfers/:id',
    load: () => import('./TransferPage').then(code => code.TransferPage),
  },
  TransferProgram: {
    path: 'transfers/programs/:programId',
    parse: { year: Number },
    load: () => import('./ProgramPage').then(code => code.ProgramPage),
  },
  TransferNotice: {
    path: 'transfers/notice',
    load: () => import('./NoticePage').then(code => code.NoticePage),
  },
};
