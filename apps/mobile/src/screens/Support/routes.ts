import type { RouteTable } from '../../navigation/routeTable';

export interface SupportRoutes {
  Support: { subject?: string; body?: string } | undefined;
}

export const supportRoutes: RouteTable<SupportRoutes> = {
  Support: {
    path: 'support',
    stages: ['open', 'blocked'],
    load: () => import('./SupportPage').then(code => code.SupportPage),
  },
};
