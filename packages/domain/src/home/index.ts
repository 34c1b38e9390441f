import * as z from 'zod';
import { amendmentsOverviewSchema } from '../amendments';
import { defineEndpoint, sourceSyncSchema } from '../core';
import { fiscalOverviewSchema } from '../fiscal';
import { transfersOverviewSchema } from '../transfers';
import { worksOverviewSchema } from '../works';

export const getHome = defineEndpoint({
  method: 'GET',
  path: '/home',
  summary: "Each module's headline figures, the unread alerts and the state of every source",
  reply: z.object({
    transfers: transfersOverviewSchema,
    fiscal: fiscalOverviewSchema,
    amendments: amendmentsOverviewSchema,
    works: worksOverviewSchema,
    unreadAlerts: z.int(),
    sources: z.array(sourceSyncSchema),
  }),
});
export type HomeSummary = z.infer<typeof getHome.reply>;
