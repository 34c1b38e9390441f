import { makeMonth } from '@monitor-fiscal/domain';
import { FISCAL_KINDS, type FiscalPeriod } from '@monitor-fiscal/domain/fiscal';
import { useTranslation } from 'react-i18next';
import { AppText, InfoCard } from '../../../components';
import { ColumnChart } from '../../../components/charts';
import { useFormats } from '../../../hooks/useFormats';
import { KIND_TONES } from '../kinds';

export function PeriodsCard({ year, periods }: { year: number; periods: FiscalPeriod[] }) {
  const { t } = useTranslation('fiscal');
  const formats = useFormats();
  const byBimester = periods.some(period => period.monthsCovered === 2);
  const title = t(byBimester ? 'byBimester' : 'byMonth');

  function columnOf({ month }: FiscalPeriod) {
    const last = makeMonth(year, month);
    if (!byBimester) {
      return { label: formats.shortMonth(last), name: formats.month(last) };
    }
    const first = makeMonth(year, month - 1);
    return {
      label: `${formats.shortMonth(first)}-${formats.shortMonth(last)}`,
      name: t('bimester', { first: formats.monthName(first), last: formats.month(last) }),
    };
  }

  return (
    <InfoCard label={title}>
      {byBimester && (
        <AppText variant="small" tone="muted">
          {t('bimestersOnly')}
        </AppText>
      )}
      <ColumnChart
        title={title}
        columns={periods.map(columnOf)}
        bars={FISCAL_KINDS.map(kind => ({
          label: t(kind),
          tone: KIND_TONES[kind],
          values: periods.map(period => period[`${kind}Cents`]),
        }))}
        line={{
          label: t('result'),
          tone: 'primary',
          values: periods.map(period => period.resultCents),
        }}
      />
    </InfoCard>
  );
}
