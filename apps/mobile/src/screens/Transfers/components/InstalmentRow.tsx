import { formatBrl, makeMonth } from '@monitor-fiscal/domain';
import type { InstalmentFlag } from '@monitor-fiscal/domain/instalments';
import {
  instalmentText,
  type ProgramPayment,
  type ProgramYear,
  schoolStageIn,
  whenText,
} from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Money, StatusChip } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';
import { capitalised } from '../../../utils/formats';

const openPayment = ({ id }: ProgramPayment) => openRoute('TransferDetail', { id });

export function PaymentRow({ payment, nested }: { payment: ProgramPayment; nested?: boolean }) {
  const { language } = useFormats();
  const { instalment, subProgram } = payment;
  const caption = [
    !nested && instalment && instalmentText(instalment, language),
    schoolStageIn(subProgram),
  ];
  return (
    <ListRow
      dot={nested ? 'muted' : undefined}
      title={whenText(payment, language)}
      caption={caption.filter(Boolean).join(' · ') || undefined}
      trailing={<Money cents={payment.amountCents} variant={nested ? 'small' : undefined} />}
      onPress={() => openPayment(payment)}
    />
  );
}

interface Props {
  instalment: ProgramYear['instalments'][number];
  year: number;
  flag?: InstalmentFlag;
}

/** Opens its payment or, when it came in parts, shows them. */
export function InstalmentRow({ instalment, year, flag }: Props) {
  const { t } = useTranslation('transfers');
  const { language, monthName } = useFormats();
  const [showsParts, setShowsParts] = useState(false);
  const { number, count, monthly, cents, payments, previous } = instalment;
  const last = payments[payments.length - 1];
  const inParts = payments.length > 1;

  const title =
    monthly && number >= 1 && number <= 12
      ? capitalised(monthName(makeMonth(year, number)))
      : t(count ? 'program.numberOf' : 'program.number', { number, total: count ?? 0 });
  const paidOn = last ? whenText(last, language) : '';
  const caption = [
    inParts ? t('program.inParts', { parts: payments.length, day: paidOn }) : paidOn,
    previous && t('program.previous', { year: year - 1, amount: formatBrl(previous.cents) }),
  ];

  return (
    <>
      <ListRow
        dot={flag ? 'warning' : last ? 'good' : 'muted'}
        title={title}
        caption={caption.filter(Boolean).join('\n')}
        trailing={cents === null ? t('program.unpaid') : <Money cents={cents} />}
        onPress={last && (() => (inParts ? setShowsParts(!showsParts) : openPayment(last)))}
      >
        {flag && <StatusChip tone="warning" label={t(`flag.mark.${flag.kind}`)} />}
      </ListRow>
      {showsParts && payments.map(each => <PaymentRow nested key={each.id} payment={each} />)}
    </>
  );
}
