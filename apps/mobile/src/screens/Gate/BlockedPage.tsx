import { MAX_OFFLINE_DAYS } from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '../../api/failure';
import { ActionButton, AppText, Icon, MenuRow, MenuSection, Notice, Page } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormats } from '../../hooks/useFormats';
import { useMe } from '../../hooks/useMe';
import { useSubscription } from '../../hooks/useSubscription';
import { openRoute } from '../../navigation/open';
import { checkStanding } from '../../session/standing';
import { useSession } from '../../stores/session';
import { SignOutRow } from '../Settings/components/SignOutRow';
import { AdminContacts } from './components/AdminContacts';
import { styles } from './Gate.styles';

function useVerdict() {
  const { t } = useTranslation('accounts');
  const access = useSession(state => state.access);
  const { phase, ends, lastDay, isAdmin } = useSubscription();
  if (access !== 'inactive') {
    const reason =
      access === 'tooLongOffline'
        ? t('gate.tooLongOffline', { days: MAX_OFFLINE_DAYS })
        : t('gate.lapsedOffline', { lastDay });
    return { confirmed: false, title: t('gate.connectTitle'), reason };
  }
  // Right after a refusal the dates may still be the old ones, and then none is quoted.
  const cause = phase === 'lapsed' || phase === 'suspended' ? phase : 'inactive';
  return {
    confirmed: true,
    title: t(isAdmin ? 'gate.inactiveAdminTitle' : 'gate.inactiveTitle'),
    reason: t(`gate.${cause}`, { ends }),
  };
}

/** Stands in for every data screen while the subscription is inactive or cannot be confirmed. */
export function BlockedPage() {
  const { t } = useTranslation('accounts');
  const { confirmed, title, reason } = useVerdict();
  const { isAdmin, requestRenewal } = useSubscription();
  const { organization } = useMe();
  const { moment } = useFormats();
  const checkedAt = useSession(state => state.me?.checkedAt);
  const check = useAttempt();
  const [asked, setAsked] = useState(false);
  const renews = confirmed && isAdmin;

  async function checkAgain() {
    await check.run(checkStanding);
    setAsked(true);
  }

  return (
    <Page title="Monitor Fiscal">
      <View style={styles.verdict}>
        <View style={styles.emblem}>
          <Icon name={confirmed ? 'lock-clock' : 'cloud-off-outline'} size={36} tone="warning" />
        </View>
        <AppText variant="smallStrong" tone="muted" centered>
          {organization.name}
        </AppText>
        <AppText variant="heading" role="heading" centered>
          {title}
        </AppText>
        <AppText tone="muted" centered>
          {reason} {t('gate.nothingLost')}
        </AppText>
      </View>
      {renews && (
        <ActionButton
          icon="send-outline"
          label={t('gate.requestRenewal')}
          onPress={requestRenewal}
        />
      )}
      {confirmed && !isAdmin && <AdminContacts />}
      <ActionButton
        kind={confirmed ? 'outlined' : 'filled'}
        icon="refresh"
        label={t('gate.checkAgain')}
        busy={check.busy}
        onPress={checkAgain}
      />
      {check.error !== undefined && <Notice tone="bad">{describeFailure(check.error)}</Notice>}
      {asked && confirmed && checkedAt && !check.busy && check.error === undefined && (
        <AppText role="status" variant="small" tone="muted" centered>
          {t('gate.stillInactive', { time: moment(checkedAt) })}
        </AppText>
      )}
      <MenuSection>
        <MenuRow
          icon="cog-outline"
          title={t('gate.settings')}
          onPress={() => openRoute('Settings')}
        />
        <SignOutRow />
      </MenuSection>
    </Page>
  );
}
