import { useTranslation } from 'react-i18next';
import { describeFailure, failureCodeOf } from '../../../api/failure';
import { ActionButton, Notice } from '../../../components';

interface Props {
  label: string;
  attempt: { busy: boolean; error?: unknown };
  onPress: () => unknown;
  /** Replaces the usual sentence for the failure. */
  explanation?: string;
}

/** With its failure above it. When the server did not answer, it offers to try again. */
export function SubmitButton({ label, attempt: { busy, error }, onPress, explanation }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {error !== undefined && <Notice tone="bad">{explanation ?? describeFailure(error)}</Notice>}
      <ActionButton
        label={failureCodeOf(error) === 'unreachable' ? t('retry') : label}
        busy={busy}
        onPress={onPress}
      />
    </>
  );
}
