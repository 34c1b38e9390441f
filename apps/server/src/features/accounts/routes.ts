import type { Route } from '../route';

export const accountsRoutes: Route[] = [];
