import { deleteAccount } from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, InfoCard, Notice } from '../../components';
import { FormField, FormPage, useCheckedForm } from '../../components/forms';
import { useAccountChanges } from '../../hooks/useAccount';
import { openRoute } from '../../navigation/open';
import { CURRENT_PASSWORD_INPUT } from '../SignIn/fields';
import { onRefusal } from './onRefusal';

export function DeleteAccountPage() {
  const { t } = useTranslation(['settings', 'common']);
  const form = useCheckedForm(deleteAccount.body, { password: '' });
  const account = useAccountChanges();
  const [lastAdmin, setLastAdmin] = useState(false);

  const erase = ({ password }: { password: string }) =>
    account
      .erase(password)
      .catch(
        onRefusal('wrong_password', () =>
          form.setError('password', { message: t('common:failure.wrong_password') }),
        ),
      )
      .catch(onRefusal('last_admin', () => setLastAdmin(true)));

  return (
    <FormPage
      title={t('erase.title')}
      form={form}
      onSave={erase}
      saveLabel={t('erase.confirm')}
      destructive
    >
      {lastAdmin && (
        <Notice tone="bad" onPress={() => openRoute('Members')}>
          {t('erase.lastAdmin')}
        </Notice>
      )}
      <InfoCard>
        <AppText variant="strong">{t('erase.final')}</AppText>
        <AppText tone="muted">{t('erase.what')}</AppText>
        <AppText tone="muted">{t('erase.exportFirst')}</AppText>
      </InfoCard>
      <FormField
        form={form}
        name="password"
        label={t('erase.password')}
        {...CURRENT_PASSWORD_INPUT}
      />
    </FormPage>
  );
}
