import type { Route } from '../route';

export const notesRoutes: Route[] = [];
