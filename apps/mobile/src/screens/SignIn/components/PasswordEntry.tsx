import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type CheckedForm, FormField } from '../../../components/forms';
import type { useAttempt } from '../../../hooks/useAttempt';
import { CURRENT_PASSWORD_INPUT } from '../fields';
import { SubmitButton } from './SubmitButton';

interface Props<Typed extends { password: string }, Checked> {
  form: CheckedForm<Typed, Checked>;
  attempt: ReturnType<typeof useAttempt>;
  onEnter: (values: Checked) => Promise<unknown>;
}

/** The end of a form that signs in: the password, and the button that sends it. */
export function PasswordEntry<Typed extends { password: string }, Checked>({
  form,
  attempt,
  onEnter,
}: Props<Typed, Checked>) {
  const { t } = useTranslation('accounts');
  const submit = () => void form.handleSubmit(values => attempt.run(() => onEnter(values)))();
  return (
    <>
      <FormField
        form={form}
        name={'password' as FieldPath<Typed>}
        label={t('password')}
        {...CURRENT_PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('signIn')} attempt={attempt} onPress={submit} />
    </>
  );
}
