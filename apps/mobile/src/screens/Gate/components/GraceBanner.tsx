import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSubscription } from '../../../hooks/useSubscription';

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
      onPress={isAdmin ? requestRenewal : undefined}
    >
      {t(isAdmin ? 'gate.graceAdmin' : 'gate.graceMember', { lastDay })}
    </Notice>
  );
}
