import { alertsRoutes, type AlertsRoutes } from '../screens/Alerts/routes';
import { amendmentsRoutes, type AmendmentsRoutes } from '../screens/Amendments/routes';
import { fiscalRoutes, type FiscalRoutes } from '../screens/Fiscal/routes';
import { gateRoutes, type GateRoutes } from '../screens/Gate/routes';
import { homeRoutes, type HomeRoutes } from '../screens/Home/routes';
import { indicatorsRoutes, type IndicatorsRoutes } from '../screens/Indicators/routes';
import { moreRoutes, type MoreRoutes } from '../screens/More/routes';
import { settingsRoutes, type SettingsRoutes } from '../screens/Settings/routes';
import { supportRoutes, type SupportRoutes } from '../screens/Support/routes';
import { transfersRoutes, type TransfersRoutes } from '../screens/Transfers/routes';
import { watchlistRoutes, type WatchlistRoutes } from '../screens/Watchlist/routes';
import { worksRoutes, type WorksRoutes } from '../screens/Works/routes';
import type { RouteTable, Stage } from './routeTable';

export type Routes = AlertsRoutes &
  AmendmentsRoutes &
  FiscalRoutes &
  GateRoutes &
  HomeRoutes &
  IndicatorsRoutes &
  MoreRoutes &
  SettingsRoutes &
  SupportRoutes &
  TransfersRoutes &
  WatchlistRoutes &
  WorksRoutes;

export type RouteName = keyof Routes;

/** The props of the screen behind a route. */
export interface RouteProps<Name extends RouteName> {
  params: Routes[Name];
}

export const ROUTES: RouteTable<Routes> = {
  ...alertsRoutes,
  ...amendmentsRoutes,
  ...fiscalRoutes,
  ...gateRoutes,
  ...homeRoutes,
  ...indicatorsRoutes,
  ...moreRoutes,
  ...settingsRoutes,
  ...supportRoutes,
  ...transfersRoutes,
  ...watchlistRoutes,
  ...worksRoutes,
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export const isShownIn = (stage: Stage, name: RouteName): boolean =>
  (ROUTES[name].stages ?? ['open']).includes(stage);

export const FIRST_ROUTE = { signedOut: 'SignIn', blocked: 'Blocked', open: 'Home' } as const;

export const TAB_ROOTS = ['Home', 'Transfers', 'Amendments', 'Works', 'More'] as const;
export type TabRoot = (typeof TAB_ROOTS)[number];

export const tabNamed = (root: TabRoot) => `${root}Tab`;

/** The tab under which a link opens: the one whose path it continues, or else More. */
export const tabRootFor = (name: RouteName): TabRoot =>
  TAB_ROOTS.find(root => ROUTES[name].path.split('/')[0] === ROUTES[root].path) ?? 'More';
