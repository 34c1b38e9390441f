import type { RouteTable } from '../../navigation/routeTable';

export interface MoreRoutes {
  More: undefined;
}

export const moreRoutes: RouteTable<MoreRoutes> = {
  More: { path: 'more', load: () => import('./MorePage').then(code => code.MorePage) },
};
