import { signIn } from '@monitor-fiscal/domain/accounts';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText } from '../../components';
import { useCheckedForm } from '../../components/forms';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useMe';
import { leaveLock, unlockWithBiometrics, unlockWithPassword } from '../../session/lock';
import { EntryPage } from './components/EntryPage';
import { PasswordEntry } from './components/PasswordEntry';

const passwordSchema = signIn.body.pick({ password: true });

export function LockPage() {
  const { t } = useTranslation('accounts');
  const { email } = useMe().member;
  const [refused, setRefused] = useState(false);
  const form = useCheckedForm(passwordSchema, { password: '' });
  const attempt = useAttempt();
  const scan = useCallback(
    () => void unlockWithBiometrics().then(unlocked => setRefused(!unlocked)),
    [],
  );
  useEffect(scan, [scan]);

  return (
    <EntryPage
      icon="lock-outline"
      title={t('lock.title')}
      subtitle={email}
      below={<ActionButton kind="text" label={t('lock.leave')} onPress={leaveLock} />}
    >
      <ActionButton
        kind={refused ? 'outlined' : 'filled'}
        icon="fingerprint"
        label={t('lock.scan')}
        onPress={scan}
      />
      {refused && (
        <>
          <AppText variant="small" tone="muted" centered>
            {t('lock.orPassword')}
          </AppText>
          <PasswordEntry
            form={form}
            attempt={attempt}
            onEnter={({ password }) => unlockWithPassword(email, password)}
          />
        </>
      )}
    </EntryPage>
  );
}
