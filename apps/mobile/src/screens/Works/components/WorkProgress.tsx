import type { Work } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { LabelledBar, StatusChip } from '../../../components';
import { STATUS_TONES, useProgressText, useStatusName } from '../progress';

export function WorkStatusChip({ work: { status } }: { work: Pick<Work, 'status'> }) {
  const statusName = useStatusName();
  return <StatusChip label={statusName(status)} tone={STATUS_TONES[status]} />;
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
