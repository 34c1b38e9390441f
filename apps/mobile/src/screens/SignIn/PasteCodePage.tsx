import { findPastedToken } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormField, useCheckedForm } from '../../components/forms';
import { useAttempt } from '../../hooks/useAttempt';
import { goBack } from '../../navigation/open';
import { accountRepository } from '../../repositories/account';
import { openAccountLink } from '../../session/links';
import { EntryPage } from './components/EntryPage';
import { SubmitButton } from './components/SubmitButton';

const pastedSchema = z.object({ token: z.string().transform(findPastedToken).pipe(z.string()) });

/** For an invite or a reset alike: the server says which the code is. */
export function PasteCodePage() {
  const { t } = useTranslation('accounts');
  const form = useCheckedForm(pastedSchema, { token: '' }, () => t('code.incomplete'));
  const attempt = useAttempt();
  const submit = form.handleSubmit(({ token }) =>
    attempt.run(async () =>
      openAccountLink({ token, purpose: (await accountRepository.preview(token)).purpose }),
    ),
  );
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
