import type { Route } from '../route';

export const fiscalRoutes: Route[] = [];
