import type { EntityType } from '@monitor-fiscal/domain';
import type { RouteTable } from '../../navigation/routeTable';

export interface AlertsRoutes {
  Alerts: undefined;
  /** With `id` it edits that rule. With an item, it starts a rule on it. */
  AlertRuleEditor:
    { id?: string; entityType?: EntityType; entityId?: string; name?: string } | undefined;
}

export const alertsRoutes: RouteTable<AlertsRoutes> = {
  Alerts: { path: 'alerts', load: () => import('./AlertsPage').then(code => code.AlertsPage) },
  AlertRuleEditor: {
    path: 'alerts/rule',
    load: () => import('./RulePage').then(code => code.RulePage),
  },
};
