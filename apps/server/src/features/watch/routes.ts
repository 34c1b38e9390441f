import type { Route } from '../route';

export const watchRoutes: Route[] = [];
