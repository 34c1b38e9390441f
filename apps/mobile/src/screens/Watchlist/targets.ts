import type { EntityType } from '@monitor-fiscal/domain';
import type { Target, TargetRef } from '@monitor-fiscal/domain/tracking';
import { currentLanguage, i18n } from '../../locales';
import { openRoute } from '../../navigation/open';

const DETAIL_ROUTES = {
  transfer: 'TransferDetail',
  amendment: 'AmendmentDetail',
  work: 'WorkDetail',
  indicator: 'IndicatorTrend',
} as const satisfies Record<EntityType, string>;

export const openTarget = ({ entityType, entityId }: TargetRef) =>
  openRoute(DETAIL_ROUTES[entityType], { id: entityId });

export const nameOfTarget = (record: { target: Target | null; localName?: string }): string =>
  record.target?.name[currentLanguage()] ?? record.localName ?? i18n.t('watchlist:unavailable');
