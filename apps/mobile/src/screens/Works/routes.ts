import type { RouteTable } from '../../navigation/routeTable';

export interface WorksRoutes {
  Works: { status?: 'delayed' | 'paralyzed' } | undefined;
  WorkDetail: { id: string };
}

export const worksRoutes: RouteTable<WorksRoutes> = {
  Works: { path: 'works', load: () => import('./WorksPage').then(code => code.WorksPage) },
  WorkDetail: { path: 'works/:id', load: () => import('./WorkPage').then(code => code.WorkPage) },
};
