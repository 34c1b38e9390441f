import { findPastedToken } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormField, useCheckedForm } from '../../components/forms';
import { usePastedCode } from '../../hooks/useAccount';
import { goBack } from '../../navigation/open';
import { EntryPage } from './components/EntryPage';
import { SubmitButton } from './components/SubmitButton';

const pastedSchema = z.object({ token: z.string().transform(findPastedToken).pipe(z.string()) });

export function PasteCodePage() {
  const { t } = useTranslation('accounts');
  const form = useCheckedForm(pastedSchema, { token: '' }, () => t('code.incomplete'));
  const { attempt, follow } = usePastedCode();
  const submit = form.handleSubmit(({ token }) => follow(token));
  return (
    <EntryPage title={t('code.title')} subtitle={t('code.subtitle')} onBack={goBack}>
      <FormField
        form={form}
        name="token"
        label={t('code.label')}
        hint={t('code.hint')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton label={t('code.continue')} attempt={attempt} onPress={submit} />
    </EntryPage>
  );
}
