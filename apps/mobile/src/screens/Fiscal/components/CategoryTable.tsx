import type { Cents } from '@monitor-fiscal/domain';
import {
  FISCAL_CATEGORY_LABELS,
  type FiscalKind,
  type FiscalYear,
} from '@monitor-fiscal/domain/fiscal';
import { useTranslation } from 'react-i18next';
import { InfoCard, ListRow, Money } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';

interface Props {
  kind: FiscalKind;
  rows: FiscalYear['categories'];
  totalCents: Cents;
}

export function CategoryTable({ kind, rows, totalCents }: Props) {
  const { t } = useTranslation('fiscal');
  const { language, percent } = useFormats();
  const shareOf = (cents: Cents) =>
    cents > 0 && cents <= totalCents
      ? t(`share.${kind}`, { share: percent((cents / totalCents) * 100) })
      : undefined;
  return (
    <InfoCard flush label={t(`table.${kind}`)}>
      {rows.map(({ category, amountCents }) => (
        <ListRow
          key={category}
          title={FISCAL_CATEGORY_LABELS[category][language]}
          caption={shareOf(amountCents)}
          trailing={<Money cents={amountCents} variant="small" />}
        />
      ))}
      <ListRow title={t('total')} trailing={<Money cents={totalCents} />} />
    </InfoCard>
  );
}
