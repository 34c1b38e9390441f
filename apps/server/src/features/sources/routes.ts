import { listSources } from '@monitor-fiscal/domain';
import { readSyncStates } from '../../database/syncStates';
import { memberRoute } from '../route';

export const sourcesRoutes = [
  memberRoute(listSources, async ({ db, viewer, now }) => ({
    items: await readSyncStates(db, viewer.municipality.id, now),
    nextCursor: null,
  })),
];
