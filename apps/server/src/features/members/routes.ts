import type { Route } from '../route';

export const membersRoutes: Route[] = [];
