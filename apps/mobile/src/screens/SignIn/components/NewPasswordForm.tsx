import {
  acceptInvite,
  type AccountLink,
  MIN_PASSWORD_LENGTH,
} from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../../api/failure';
import { ActionButton, AppText, DialogFrame, Notice } from '../../../components';
import { FieldFrame, FormField, useCheckedForm } from '../../../components/forms';
import { useAttempt } from '../../../hooks/useAttempt';
import { redeemAccountLink } from '../../../session/links';
import { useSession } from '../../../stores/session';
import { PrivacyNotice } from '../../Settings/components/PrivacyNotice';
import { NEW_PASSWORD_INPUT } from '../fields';
import { SubmitButton } from './SubmitButton';

const passwordSchema = acceptInvite.body.pick({ password: true });

export function NewPasswordForm({ link, email }: { link: AccountLink; email: string }) {
  const { t } = useTranslation(['accounts', 'common']);
  const [signedInAs] = useState(useSession.getState().me?.member.email);
  const [readingPrivacy, setReadingPrivacy] = useState(false);
  const form = useCheckedForm(passwordSchema, { password: '' });
  const attempt = useAttempt();
  const submit = () =>
    void form.handleSubmit(({ password }) =>
      attempt.run(() => redeemAccountLink(link, email, password)),
    )();
  const closePrivacy = () => setReadingPrivacy(false);

  return (
    <>
      {signedInAs !== undefined && signedInAs !== email && (
        <Notice tone="warning">{t('link.replacesSession', { email: signedInAs })}</Notice>
      )}
      <FieldFrame label={t('email')}>
        <AppText selectable>{email}</AppText>
      </FieldFrame>
      <FormField
        form={form}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitButton
        label={t(`link.${link.purpose}.submit`)}
        attempt={attempt}
        onPress={submit}
        explanation={
          failureCodeOf(attempt.error) === 'address_in_use' ? t('link.addressInUse') : undefined
        }
      />
      {link.purpose === 'invite' && (
        <ActionButton kind="text" label={t('privacy')} onPress={() => setReadingPrivacy(true)} />
      )}
      {readingPrivacy && (
        <DialogFrame title={t('privacy')} onClose={closePrivacy}>
          <PrivacyNotice />
          <ActionButton label={t('common:close')} onPress={closePrivacy} />
        </DialogFrame>
      )}
    </>
  );
}
