import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/Buttons';
import { Notice } from '../../../components/Notice';
import { useSubscription } from '../../../hooks/useSubscription';
import { styles } from '../Gate.styles';

/** Settings has the subscription's own card, and the others are forms that show no figures. */
const WITHOUT_BANNER = [
  'Settings',
  'Support',
  'Privacy',
  'ChangePassword',
  'DeleteAccount',
  'InviteMember',
];

/** The warning during grace, and before it a quiet reminder on an admin's Home. */
export function GraceBanner() {
  const { t } = useTranslation('accounts');
  const { phase, ends, lastDay, daysLeft, isAdmin, requestRenewal } = useSubscription();
  const { name: screen } = useRoute();
  if (screen === 'Home' && isAdmin && (phase === 'endsInAMonth' || phase === 'endsInAWeek')) {
    return (
      <Notice icon="calendar-clock-outline" onPress={requestRenewal}>
        {t('gate.reminder', { ends })}
      </Notice>
    );
  }
  if (phase !== 'grace' || WITHOUT_BANNER.includes(screen)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-alert-outline"
      title={t('gate.graceTitle', { count: daysLeft })}
    >
      <AppText variant="small" tone="warning">
        {t(isAdmin ? 'gate.graceAdmin' : 'gate.graceMember', { lastDay })}
      </AppText>
      {isAdmin && (
        <ActionButton
          kind="outlined"
          label={t('gate.requestRenewal')}
          onPress={requestRenewal}
          style={styles.bannerAction}
        />
      )}
    </Notice>
  );
}
