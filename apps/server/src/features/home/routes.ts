import { getHome } from '@monitor-fiscal/domain/home';
import { readSyncStates } from '../../database/syncStates';
import { countUnreadAlerts } from '../alerts/inbox';
import { readAmendmentsOverview } from '../amendments/overview';
import { readFiscalOverview } from '../fiscal/overview';
import { memberRoute } from '../route';
import { readTransfersOverview } from '../transfers/overview';
import { readWorksOverview } from '../works/overview';

export const homeRoutes = [
  memberRoute(getHome, async context => {
    const [transfers, fiscal, amendments, works, unreadAlerts, sources] = await Promise.all([
      readTransfersOverview(context),
      readFiscalOverview(context),
      readAmendmentsOverview(context),
      readWorksOverview(context),
      countUnreadAlerts(context),
      readSyncStates(context.db, context.viewer.municipality.id, context.now),
    ]);
    return { transfers, fiscal, amendments, works, unreadAlerts, sources };
  }),
];
