import type { NotedType } from '@monitor-fiscal/domain/tracking';
import type { RouteTable } from '../../navigation/routeTable';

export interface WatchlistRoutes {
  Watchlist: undefined;
  /** With `id`, it edits that note. */
  NoteEditor: { entityType: NotedType; entityId: string; name: string; id?: string };
}

export const watchlistRoutes: RouteTable<WatchlistRoutes> = {
  Watchlist: {
    path: 'watchlist',
    load: () => import('./WatchlistPage').then(code => code.WatchlistPage),
  },
  NoteEditor: {
    path: 'notes/:entityType/:entityId',
    load: () => import('./NotePage').then(code => code.NotePage),
  },
};
