import type { Route } from '../route';

export const indicatorsRoutes: Route[] = [];
