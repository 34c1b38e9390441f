import type { Route } from '../route';

export const amendmentsRoutes: Route[] = [];
