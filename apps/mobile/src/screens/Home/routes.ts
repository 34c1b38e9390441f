import type { RouteTable } from '../../navigation/routeTable';

export interface HomeRoutes {
  Home: undefined;
}

export const homeRoutes: RouteTable<HomeRoutes> = {
  Home: { path: 'home', load: () => import('./HomePage').then(code => code.HomePage) },
};
