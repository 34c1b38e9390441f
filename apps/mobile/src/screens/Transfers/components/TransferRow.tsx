import { asProperName } from '@monitor-fiscal/domain';
import {
  FUND_NAMES,
  instalmentText,
  programName,
  schoolStageIn,
  type Transfer,
} from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { ListRow, Money } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';
import type { TransferView } from '../../../stores/transferView';

const FUND_TONES = { health: 'good', education: 'info' } as const;

export function TransferRow({ transfer, view }: { transfer: Transfer; view: TransferView }) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const { id, fund, amountCents, instalment, paidFor } = transfer;
  const caption = [
    !view.fund && FUND_NAMES[fund][language],
    amountCents < 0 && t('reversal'),
    instalment && instalmentText(instalment, language),
    view.scope === 'school' ? paidFor && asProperName(paidFor) : schoolStageIn(paidFor),
  ].filter(Boolean);
  return (
    <ListRow
      dot={amountCents < 0 ? 'bad' : FUND_TONES[fund]}
      title={programName(transfer, language)}
      caption={caption.join(' · ') || undefined}
      trailing={<Money cents={amountCents} />}
      onPress={() => openRoute('TransferDetail', { id })}
    />
  );
}
