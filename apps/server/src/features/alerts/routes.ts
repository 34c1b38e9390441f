import type { Route } from '../route';

export const alertsRoutes: Route[] = [];
