import { formatShortBrl } from '@monitor-fiscal/domain';
import type { AmendmentsOverview } from '@monitor-fiscal/domain/amendments';
import { useTranslation } from 'react-i18next';
import { AppText, BigFigure, InfoCard, LabelledBar, TermHint } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';

interface Props {
  label: string;
  totals: AmendmentsOverview;
  onPress?: () => void;
}

/** Paid against committed, on Home and above the list. */
export function AmendmentTotalsCard({ totals, ...card }: Props) {
  const { t } = useTranslation(['amendments', 'home']);
  const { percent } = useFormats();
  const { fromYear, toYear, paidCents, committedCents, executionPct, partial } = totals;
  const paid = t(fromYear === toYear ? 'totals.paidInYear' : 'totals.paid', { fromYear, toYear });
  return (
    <InfoCard {...card}>
      <BigFigure cents={paidCents} caption={paidCents === null ? t('home:notRead') : paid} />
      {committedCents !== null && (
        <>
          <LabelledBar
            label={t('totals.committed', { amount: formatShortBrl(committedCents) })}
            value={percent(executionPct)}
            fraction={executionPct === null ? null : executionPct / 100}
          />
          {partial && (
            <AppText variant="small" tone="warning">
              {t('home:partial')}
            </AppText>
          )}
          <TermHint asQuestion term={t('committed')} explanation={t('committedHint')} />
        </>
      )}
    </InfoCard>
  );
}
