import { forgotPassword, LINK_HOURS } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Notice } from '../../components';
import { FormField, useCheckedForm } from '../../components/forms';
import { useResetRequest } from '../../hooks/useAccount';
import { goBack, openRoute } from '../../navigation/open';
import { useSession } from '../../stores/session';
import { EntryPage } from './components/EntryPage';
import { SubmitButton } from './components/SubmitButton';
import { EMAIL_INPUT } from './fields';

export function ForgotPasswordPage() {
  const { t } = useTranslation('accounts');
  const form = useCheckedForm(forgotPassword.body, { email: useSession.getState().lastEmail });
  const { attempt, sentTo, send, startOver } = useResetRequest();
  const submit = () => void form.handleSubmit(({ email }) => send(email))();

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
          <ActionButton kind="outlined" label={t('forgot.again')} onPress={startOver} />
        </>
      )}
    </EntryPage>
  );
}
