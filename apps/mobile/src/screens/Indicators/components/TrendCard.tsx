import { type IndicatorTrend, isPartialYear, TREND_YEARS } from '@monitor-fiscal/domain/indicators';
import { useTranslation } from 'react-i18next';
import { AppText, InfoCard } from '../../../components';
import { TrendChart } from '../../../components/charts';

export function TrendCard({ indicator }: { indicator: IndicatorTrend }) {
  const { t } = useTranslation('indicators');
  const years = Array.from({ length: TREND_YEARS }, (_, index) => {
    const year = indicator.year - TREND_YEARS + 1 + index;
    const point = indicator.trend.find(each => each.year === year);
    return { year, point, partial: point !== undefined && isPartialYear(point) };
  });
  // A filing error would flatten every other year, so it is only in the table below.
  const values = years.map(({ point }) =>
    point && point.verdict !== 'doubtful' ? point.value : null,
  );
  const limits = (['legalMin', 'legalMax'] as const)
    .map(limit => ({
      label: t(limit),
      tone: 'warning' as const,
      dashed: true,
      values: years.map(({ point }) => point?.[limit] ?? null),
    }))
    .filter(line => line.values.some(value => value !== null));

  return (
    <InfoCard label={t('trend')}>
      <TrendChart
        title={t('trend')}
        unit={indicator.unit === 'brl' ? 'brl' : 'pct'}
        columns={years.map(({ year, partial }) => ({ label: `${year}${partial ? '*' : ''}` }))}
        lines={[{ label: t('value'), tone: 'primary', values }, ...limits]}
      />
      {years.some(({ partial }) => partial) && (
        <AppText variant="caption" tone="muted">
          {t('partialMark')}
        </AppText>
      )}
    </InfoCard>
  );
}
