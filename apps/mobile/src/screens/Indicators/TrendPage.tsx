import type { IndicatorTrend } from '@monitor-fiscal/domain/indicators';
import { useTranslation } from 'react-i18next';
import { AppText, InfoCard, Notice, Page } from '../../components';
import { useIndicator } from '../../hooks/useIndicators';
import type { RouteProps } from '../../navigation/routes';
import { TrackingPanel } from '../Watchlist/components/TrackingPanel';
import { YearRow } from './components/IndicatorRow';
import { IndicatorValue } from './components/IndicatorValue';
import { TrendCard } from './components/TrendCard';
import { VerdictChip } from './components/VerdictChip';
import { useIndicatorWords } from './useIndicatorWords';

function IndicatorCards({ indicator }: { indicator: IndicatorTrend }) {
  const { t } = useTranslation('indicators');
  const { name, explanation, period, limit } = useIndicatorWords(indicator);
  return (
    <>
      {indicator.withdrawn && <Notice tone="warning">{t('withdrawn')}</Notice>}
      <InfoCard label={name}>
        <IndicatorValue indicator={indicator} variant="figure" />
        <AppText variant="small" tone="muted">
          {period}
        </AppText>
        {limit !== undefined && <AppText variant="smallStrong">{limit}</AppText>}
        <VerdictChip indicator={indicator} />
        <AppText variant="small">{explanation}</AppText>
      </InfoCard>
      <TrendCard indicator={indicator} />
      <InfoCard flush label={t('byYear')}>
        {[...indicator.trend].reverse().map(each => (
          <YearRow key={each.year} indicator={each} />
        ))}
      </InfoCard>
      <TrackingPanel
        entityType="indicator"
        entityId={indicator.id}
        name={name}
        isPercentage={indicator.unit === 'pct'}
      />
    </>
  );
}

export function TrendPage({ params }: RouteProps<'IndicatorTrend'>) {
  const { t } = useTranslation('indicators');
  const reading = useIndicator(params.id);
  return (
    <Page
      title={t('detailTitle')}
      reading={reading}
      sources={reading.data && [reading.data.sourceId]}
    >
      {indicator => <IndicatorCards indicator={indicator} />}
    </Page>
  );
}
