import type { SubscriptionPhase } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MenuRow, MenuSection, StatusChip } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { useSubscription } from '../../../hooks/useSubscription';
import { openRoute } from '../../../navigation/open';
import { AdminContacts } from '../../Gate/components/AdminContacts';
import { styles } from '../Settings.styles';

const ACTIVE = { wording: 'active', tone: 'good', icon: 'check-circle-outline' } as const;
const LOOKS = {
  current: ACTIVE,
  endsInAMonth: ACTIVE,
  endsInAWeek: ACTIVE,
  grace: { wording: 'grace', tone: 'warning', icon: 'calendar-alert-outline' },
  lapsed: { wording: 'lapsed', tone: 'bad', icon: 'lock-outline' },
  suspended: { wording: 'suspended', tone: 'bad', icon: 'lock-outline' },
} as const satisfies Record<SubscriptionPhase, unknown>;

export function SubscriptionSection() {
  const { t } = useTranslation(['settings', 'accounts']);
  const { organization } = useMe();
  const { phase, ends, lastDay, isAdmin, requestRenewal } = useSubscription();
  const { wording, tone, icon } = LOOKS[phase];
  return (
    <>
      <MenuSection label={t('subscription.title')}>
        <View style={styles.padded}>
          <View style={styles.heading}>
            <AppText variant="strong" style={styles.shrinks}>
              {organization.name}
            </AppText>
            <StatusChip label={t(`subscription.${wording}.status`)} tone={tone} icon={icon} />
          </View>
          <AppText variant="small" tone="muted">
            {t(`subscription.${wording}.dates`, { ends, lastDay })}
          </AppText>
        </View>
        {isAdmin && (
          <MenuRow
            icon="calendar-refresh-outline"
            title={t('accounts:gate.requestRenewal')}
            onPress={requestRenewal}
          />
        )}
        {isAdmin && (
          <MenuRow
            icon="account-multiple-outline"
            title={t('members.title')}
            caption={t('members.caption')}
            onPress={() => openRoute('Members')}
          />
        )}
      </MenuSection>
      {!isAdmin && <AdminContacts />}
    </>
  );
}
