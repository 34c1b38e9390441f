import { dayIn, type EntityType, yearOf } from '@monitor-fiscal/domain';
import { type AlertEvent, describeFact } from '@monitor-fiscal/domain/tracking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  AppText,
  ListPage,
  ListRow,
  NothingHere,
  StatusChip,
} from '../../../components';
import { useAlertInbox } from '../../../hooks/useAlertInbox';
import { useFormats } from '../../../hooks/useFormats';
import { useTimeZone } from '../../../hooks/useToday';
import { openRoute } from '../../../navigation/open';
import { openTarget } from '../../Watchlist/targets';

const MODULE_ROUTES = {
  transfer: 'Transfers',
  amendment: 'Amendments',
  work: 'Works',
  indicator: 'Indicators',
} as const satisfies Record<EntityType, string>;

/** A total opens where its parts are, since no single row would show that amount. */
function openAlert(alert: AlertEvent) {
  const { fact } = alert;
  if (fact.kind === 'many') {
    openRoute(MODULE_ROUTES[alert.entityType]);
  } else if (fact.kind === 'transfers' && fact.count > 1) {
    openRoute('TransferProgram', { programId: fact.programId, year: yearOf(fact.to) });
  } else {
    openTarget(alert);
  }
}

export function InboxList({ controls }: { controls: ReactNode }) {
  const { t } = useTranslation('alerts');
  const { dayHeading, language } = useFormats();
  const timeZone = useTimeZone();
  const { reading, markRead, markAllRead } = useAlertInbox();
  const drawMarkAll = ({ unread }: { unread: number }) =>
    unread > 0 && (
      <ActionButton
        kind="text"
        icon="check-all"
        label={t('inbox.markAll', { count: unread })}
        onPress={markAllRead}
      />
    );
  return (
    <ListPage
      title={t('title')}
      reading={reading}
      controls={controls}
      items={reading.items}
      keyOf={alert => alert.id}
      headingOf={alert => dayHeading(dayIn(timeZone, new Date(alert.firedAt)))}
      summary={drawMarkAll}
      renderItem={alert => (
        <ListRow
          dot={alert.read ? 'muted' : 'primary'}
          title={alert.name[language]}
          trailing={!alert.read && <StatusChip tone="primary" label={t('inbox.unread')} />}
          onPress={() => {
            markRead(alert);
            openAlert(alert);
          }}
        >
          <AppText variant="small">{describeFact(alert.fact)[language]}</AppText>
        </ListRow>
      )}
      empty={
        <NothingHere
          icon="bell-outline"
          title={t('inbox.empty')}
          message={t('inbox.emptyHint')}
          action={{ label: t('add'), onPress: () => openRoute('AlertRuleEditor') }}
        />
      }
    />
  );
}
