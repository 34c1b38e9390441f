import { signIn } from '@monitor-fiscal/domain/accounts';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText } from '../../components';
import { FormField, useCheckedForm } from '../../components/forms';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useMe';
import { leaveLock, unlockWithBiometrics, unlockWithPassword } from '../../session/lock';
import { EntryPage } from './components/EntryPage';
import { SubmitButton } from './components/SubmitButton';
import { CURRENT_PASSWORD_INPUT } from './fields';

const passwordSchema = signIn.body.pick({ password: true });

export function LockPage() {
  const { t } = useTranslation('accounts');
  const { email } = useMe().member;
  const [refused, setRefused] = useState(false);
  const form = useCheckedForm(passwordSchema, { password: '' });
  const attempt = useAttempt();
  const submit = () =>
    void form.handleSubmit(({ password }) =>
      attempt.run(() => unlockWithPassword(email, password)),
    )();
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
          <FormField
            form={form}
            name="password"
            label={t('password')}
            {...CURRENT_PASSWORD_INPUT}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <SubmitButton label={t('signIn')} attempt={attempt} onPress={submit} />
        </>
      )}
    </EntryPage>
  );
}
