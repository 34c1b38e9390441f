import type { Route } from '../route';

export const transfersRoutes: Route[] = [];
