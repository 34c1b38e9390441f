import type { Work } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { LabelledBar, StatusChip } from '../../../components';
import { STATUS_TONES, useProgressText } from '../progress';

export function WorkStatusChip({ work: { status } }: { work: Work }) {
  const { t } = useTranslation('works');
  return <StatusChip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function WorkProgress({ work: { pctComplete, status } }: { work: Work }) {
  const { t } = useTranslation('works');
  const progressText = useProgressText();
  return (
    <LabelledBar
      label={t('done')}
      value={progressText(pctComplete)}
      fraction={pctComplete && pctComplete / 100}
      tone={STATUS_TONES[status]}
    />
  );
}
