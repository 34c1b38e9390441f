import { formatBrl } from '@monitor-fiscal/domain';
import type { InstalmentFlag } from '@monitor-fiscal/domain/instalments';
import { programName } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';

/** An observation with its figures. It never says that money is owed. */
export function FlagNotice({
  flag,
  opensProgram,
}: {
  flag: InstalmentFlag;
  opensProgram?: boolean;
}) {
  const { t } = useTranslation('transfers');
  const { language, day } = useFormats();
  const { kind, programId, instalmentYear: year, instalmentNumber: number } = flag;
  const observation = t(`flag.${kind}`, { number, year });
  const figures = t(`flag.${kind}Figures`, {
    received: formatBrl(flag.receivedCents),
    usual: formatBrl(flag.usualCents),
    day: day(flag.expectedBy ?? flag.lastPaidOn),
  });
  const icon = kind === 'late' ? 'clock-alert-outline' : 'trending-down';
  return opensProgram ? (
    <Notice
      tone="warning"
      icon={icon}
      title={`${programName(flag, language)}: ${observation.toLowerCase()}`}
      onPress={() => openRoute('TransferProgram', { programId, year })}
    >
      {figures}
    </Notice>
  ) : (
    <Notice tone="warning" icon={icon} title={observation}>
      {`${figures} ${t('flag.basis', { total: flag.comparedWith.length })}`}
    </Notice>
  );
}
