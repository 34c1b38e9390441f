import type { Route } from './route';
import { accountsRoutes } from './accounts/routes';
import { alertsRoutes } from './alerts/routes';
import { amendmentsRoutes } from './amendments/routes';
import { fiscalRoutes } from './fiscal/routes';
import { homeRoutes } from './home/routes';
import { indicatorsRoutes } from './indicators/routes';
import { membersRoutes } from './members/routes';
import { notesRoutes } from './notes/routes';
import { pushRoutes } from './push/routes';
import { sourcesRoutes } from './sources/routes';
import { supportRoutes } from './support/routes';
import { transfersRoutes } from './transfers/routes';
import { watchRoutes } from './watch/routes';
import { worksRoutes } from './works/routes';

export const ROUTES: readonly Route[] = [
  ...accountsRoutes,
  ...alertsRoutes,
  ...amendmentsRoutes,
  ...fiscalRoutes,
  ...homeRoutes,
  ...indicatorsRoutes,
  ...membersRoutes,
  ...notesRoutes,
  ...pushRoutes,
  ...sourcesRoutes,
  ...supportRoutes,
  ...transfersRoutes,
  ...watchRoutes,
  ...worksRoutes,
];
