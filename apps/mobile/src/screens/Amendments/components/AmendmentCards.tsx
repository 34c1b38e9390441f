import type { Amendment, AmendmentPayment, PlanFacts } from '@monitor-fiscal/domain/amendments';
import { useTranslation } from 'react-i18next';
import { AppText, FactRow, InfoCard, ListRow, Money } from '../../../components';
import { ExecutionRing } from '../../../components/charts/ExecutionRing';
import { useFormats } from '../../../hooks/useFormats';

export function ExecutionCard({ amendment }: { amendment: Amendment }) {
  const { t } = useTranslation('amendments');
  const { object, author, executionPct, committedCents, paidCents } = amendment;
  return (
    <InfoCard label={author}>
      <AppText variant="strong">{object}</AppText>
      <ExecutionRing pct={executionPct} label={t('execution')} explanation={t('executionHint')} />
      <FactRow
        label={t('committed')}
        explanation={t('committedHint')}
        value={<Money cents={committedCents} />}
      />
      <FactRow label={t('paid')} explanation={t('paidHint')} value={<Money cents={paidCents} />} />
      {paidCents > committedCents && (
        <AppText variant="small" tone="muted">
          {t('overpaid')}
        </AppText>
      )}
    </InfoCard>
  );
}

export function PaymentsCard({ payments }: { payments: AmendmentPayment[] }) {
  const { t } = useTranslation('amendments');
  const { day } = useFormats();
  return (
    <InfoCard flush label={t('payments')}>
      {payments.length === 0 && <ListRow dot="muted" title={t('noPayments')} />}
      {payments.map(({ id, date, amountCents, document }) => (
        <ListRow
          key={id}
          dot={amountCents < 0 ? 'bad' : 'good'}
          title={amountCents < 0 ? `${day(date)} · ${t('reversal')}` : day(date)}
          // What comes before the year only names the paying office.
          caption={t('document', { number: document.slice(-12) })}
          trailing={<Money cents={amountCents} />}
        />
      ))}
    </InfoCard>
  );
}

export function ActionPlanCard({ plan, purpose }: { plan: PlanFacts; purpose: string | null }) {
  const { t } = useTranslation('amendments');
  const { day } = useFormats();
  return (
    <InfoCard label={t('plan.title')}>
      <AppText variant="small">{purpose}</AppText>
      <FactRow label={t('plan.planned')} value={<Money cents={plan.plannedCents} />} />
      <FactRow label={t('plan.status')} value={plan.status} />
      <FactRow label={t('plan.workPlan')} value={plan.workPlanStatus} />
      <FactRow label={t('plan.starts')} value={plan.startsOn && day(plan.startsOn)} />
      <FactRow label={t('plan.ends')} value={plan.endsOn && day(plan.endsOn)} />
      <FactRow label={t('code')} value={plan.code} />
    </InfoCard>
  );
}

export function OriginCard({ amendment }: { amendment: Amendment }) {
  const { t } = useTranslation('amendments');
  const { author, affiliation, type, year, code } = amendment;
  return (
    <InfoCard label={t('about')}>
      <FactRow label={t('author')} value={author} />
      {affiliation?.party ? <FactRow label={t('party')} value={affiliation.party} /> : null}
      {affiliation && <FactRow label={t('state')} value={affiliation.state} />}
      <FactRow
        label={t('typeLabel')}
        explanation={t(`typeHint.${type}`)}
        value={t(`type.${type}`)}
      />
      <FactRow label={t('year')} value={String(year)} />
      <FactRow label={t('code')} value={code} />
    </InfoCard>
  );
}
