import type { RouteTable } from '../../navigation/routeTable';

export interface IndicatorsRoutes {
  Indicators: undefined;
  IndicatorTrend: { id: string };
}

export const indicatorsRoutes: RouteTable<IndicatorsRoutes> = {
  Indicators: {
    path: 'indicators',
    load: () => import('./IndicatorsPage').then(code => code.IndicatorsPage),
  },
  IndicatorTrend: {
    path: 'indicators/:id',
    load: () => import('./TrendPage').then(code => code.TrendPage),
  },
};
