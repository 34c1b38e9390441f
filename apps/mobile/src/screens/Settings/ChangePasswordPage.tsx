import { changePassword, MIN_PASSWORD_LENGTH } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { FormField, FormPage, useCheckedForm } from '../../components/forms';
import { useAccountChanges } from '../../hooks/useAccount';
import { showToast } from '../../stores/toast';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '../SignIn/fields';
import { onRefusal } from './onRefusal';

export function ChangePasswordPage() {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const form = useCheckedForm(changePassword.body, { currentPassword: '', password: '' });
  const account = useAccountChanges();
  const showWrongPassword = () =>
    form.setError('currentPassword', { message: t('common:failure.wrong_password') });
  return (
    <FormPage
      title={t('password.title')}
      form={form}
      onSave={values =>
        account
          .changePassword(values)
          .then(
            () => showToast(t('password.changed')),
            onRefusal('wrong_password', showWrongPassword),
          )
      }
    >
      {save => (
        <>
          <FormField
            form={form}
            name="currentPassword"
            label={t('password.current')}
            {...CURRENT_PASSWORD_INPUT}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormField
            form={form}
            name="password"
            label={t('accounts:newPassword')}
            hint={t('accounts:passwordHint', { min: MIN_PASSWORD_LENGTH })}
            {...NEW_PASSWORD_INPUT}
            enterKeyHint="done"
            onSubmitEditing={save}
          />
          <Notice>{t('password.otherDevices')}</Notice>
        </>
      )}
    </FormPage>
  );
}
