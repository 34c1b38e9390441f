import { formatBrl } from '@monitor-fiscal/domain';
import type { TransferDetail } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';

/** Whatever makes a transfer's amount mean something other than "received". */
export function TransferRemarks({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  const { day, when } = useFormats();
  const { withdrawn, reissuedAs, previousAmountCents, correctedAt, scope } = transfer;
  return (
    <>
      {withdrawn && (
        <Notice
          tone="bad"
          title={t('detail.cancelled')}
          onPress={
            reissuedAs ? () => openRoute('TransferDetail', { id: reissuedAs.id }) : undefined
          }
        >
          {reissuedAs
            ? t('detail.reissued', { day: day(reissuedAs.date) })
            : t('detail.notCounted')}
        </Notice>
      )}
      {previousAmountCents !== null && correctedAt && (
        <Notice tone="warning" title={t('detail.corrected')}>
          {t('detail.correction', {
            amount: formatBrl(previousAmountCents),
            when: when(correctedAt),
          })}
        </Notice>
      )}
      {(transfer.adjustment || transfer.amountCents < 0) && (
        <Notice title={t(transfer.amountCents < 0 ? 'reversal' : 'detail.adjustment')}>
          {t('detail.adjustmentMeaning')}
        </Notice>
      )}
      {transfer.provisional && <Notice>{t('detail.provisional')}</Notice>}
      {scope !== 'federal' && <Notice title={t('apart.label')}>{t(`apart.${scope}`)}</Notice>}
    </>
  );
}
