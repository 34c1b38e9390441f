import { signIn } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Notice } from '../../components';
import { FormField, useCheckedForm } from '../../components/forms';
import { useAttempt } from '../../hooks/useAttempt';
import { openRoute } from '../../navigation/open';
import { signInWith } from '../../session/lifecycle';
import { useSession } from '../../stores/session';
import { EntryPage } from './components/EntryPage';
import { PasswordEntry } from './components/PasswordEntry';
import { EMAIL_INPUT } from './fields';

export function SignInPage() {
  const { t } = useTranslation('accounts');
  const farewell = useSession(state => state.farewell);
  const form = useCheckedForm(signIn.body, {
    email: useSession.getState().lastEmail,
    password: '',
  });
  const attempt = useAttempt();

  function forgot() {
    useSession.setState({ lastEmail: form.getValues('email') });
    openRoute('ForgotPassword');
  }

  return (
    <EntryPage
      icon="bank-outline"
      title="Monitor Fiscal"
      subtitle={t('tagline')}
      below={
        <>
          <ActionButton
            kind="outlined"
            icon="email-open-outline"
            label={t('haveInvite')}
            onPress={() => openRoute('PasteCode')}
          />
          <AppText variant="small" tone="muted" centered>
            {t('noAccount')}
          </AppText>
          <ActionButton kind="text" label={t('privacy')} onPress={() => openRoute('Privacy')} />
        </>
      }
    >
      {farewell && attempt.error === undefined && <Notice>{t(`farewell.${farewell}`)}</Notice>}
      <FormField
        form={form}
        name="email"
        label={t('email')}
        {...EMAIL_INPUT}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordEntry form={form} attempt={attempt} onEnter={signInWith} />
      <ActionButton kind="text" label={t('forgot.title')} onPress={forgot} />
    </EntryPage>
  );
}
