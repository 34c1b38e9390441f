import { formatBrl, makeMonth } from '@monitor-fiscal/domain';
import type { FiscalRemark } from '@monitor-fiscal/domain/fiscal';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';

export function RemarkNotice({ year, remark }: { year: number; remark: FiscalRemark }) {
  const { t } = useTranslation('fiscal');
  const month = useFormats().monthName(makeMonth(year, remark.month));
  return (
    <Notice tone="warning" title={t('remark')}>
      {remark.type === 'mismatch'
        ? t(`mismatch.${remark.kind}`, {
            month,
            monthly: formatBrl(remark.monthlyCents),
            report: formatBrl(remark.reportCents),
          })
        : t('stagesOutOfOrder', { month })}
    </Notice>
  );
}
