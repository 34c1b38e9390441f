import { forgotPassword, LINK_HOURS } from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Notice } from '../../components';
import { FormField, useCheckedForm } from '../../components/forms';
import { useAttempt } from '../../hooks/useAttempt';
import { goBack, openRoute } from '../../navigation/open';
import { accountRepository } from '../../repositories/account';
import { useSession } from '../../stores/session';
import { EntryPage } from './components/EntryPage';
import { SubmitButton } from './components/SubmitButton';
import { EMAIL_INPUT } from './fields';

export function ForgotPasswordPage() {
  const { t } = useTranslation('accounts');
  const form = useCheckedForm(forgotPassword.body, { email: useSession.getState().lastEmail });
  const attempt = useAttempt();
  const [sentTo, setSentTo] = useState<string>();
  const submit = () =>
    void form.handleSubmit(({ email }) =>
      attempt.run(() => accountRepository.askForReset(email).then(() => setSentTo(email))),
    )();

  return (
    <EntryPage
      title={t('forgot.title')}
      subtitle={t('forgot.subtitle')}
      onBack={goBack}
      below={
        <ActionButton
          kind="text"
          label={t('forgot.haveCode')}
          onPress={() => openRoute('PasteCode')}
        />
      }
    >
      {sentTo === undefined ? (
        <>
          <FormField
            form={form}
            name="email"
            label={t('forgot.email')}
            {...EMAIL_INPUT}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          <SubmitButton label={t('forgot.send')} attempt={attempt} onPress={submit} />
        </>
      ) : (
        <>
          <Notice tone="good" icon="email-check-outline" title={t('forgot.sentTitle')}>
            {t('forgot.sent', { email: sentTo, hours: LINK_HOURS.reset })}
          </Notice>
          <AppText variant="small" tone="muted">
            {t('forgot.notArrived')}
          </AppText>
          <ActionButton
            kind="outlined"
            label={t('forgot.again')}
            onPress={() => setSentTo(undefined)}
          />
        </>
      )}
    </EntryPage>
  );
}
