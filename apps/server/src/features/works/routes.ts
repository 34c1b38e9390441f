import type { Route } from '../route';

export const worksRoutes: Route[] = [];
