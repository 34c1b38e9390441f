import { type Day, type Month, monthOf } from '@monitor-fiscal/domain';
import {
  calendarPeriod,
  openingPeriod,
  rangeOf,
  chartBars,
  type Period,
  type TransferPage,
} from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, AppText, BigFigure, InfoCard, TermHint } from '../../../components';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { useTransfersSummary } from '../../../hooks/useTransfers';
import { filterOf } from '../../../stores/transferView';
import { capitalised } from '../../../utils/formats';
import { styles } from '../Transfers.styles';
import { usePeriodLabel } from '../usePeriodLabel';
import { ComparisonLine } from './ComparisonLine';
import type { ViewProps } from './viewProps';

function periodAround(month: Month, today: Day): Period {
  const opening = openingPeriod(today);
  return month >= monthOf(rangeOf(opening, today).from) ? opening : calendarPeriod('year', month);
}

/** The period's total over its chart. One month is shown among its neighbours. */
export function HeadlineCard({ view, page, onChange }: ViewProps & { page?: TransferPage }) {
  const { t } = useTranslation('transfers');
  const { month, shortMonth, monthName } = useFormats();
  const today = useToday();
  const labelOf = usePeriodLabel();
  const { period } = view;
  const chosenMonth = period.kind === 'month' ? period.start : null;
  const chartPeriod = chosenMonth ? (view.zoomedFrom ?? periodAround(chosenMonth, today)) : period;

  const summary = useTransfersSummary(filterOf(view, today)).data;
  const chart = useTransfersSummary(filterOf({ ...view, period: chartPeriod }, today)).data;
  const bars = chart?.count ? chartBars(chart.months) : [];
  // The list's own total comes first, so that the two agree even while one is being refreshed.
  const total = page?.count ? page : summary;
  if (!total?.count && bars.length === 0) {
    return null;
  }

  const isMonthly = bars.length === chart?.months.length;
  // These cut their first and last months short, so their bars are not the months' totals.
  const cutsMonths = chartPeriod.kind === 'custom' || chartPeriod.kind === 'last30Days';
  const openMonth =
    isMonthly && !cutsMonths
      ? chart.months.find(each => each.open && each.previousCents !== null)?.month
      : undefined;
  const selected = bars.findIndex(bar => bar.key === chosenMonth);
  const series = [
    { label: t('chart.before'), tone: 'muted', values: bars.map(bar => bar.previousCents) },
    { label: t('chart.now'), tone: 'primary', values: bars.map(bar => bar.cents) },
  ] as const;

  function choose(index: number) {
    const key = bars[index]?.key;
    if (key && key > today) {
      return;
    }
    if (key && isMonthly) {
      const zoomedFrom = cutsMonths ? undefined : chartPeriod;
      onChange({ period: calendarPeriod('month', key), zoomedFrom });
    } else if (key) {
      onChange({ period: calendarPeriod('year', `${key}-01`) });
    }
  }

  return (
    <InfoCard
      label={t('headline.label')}
      aside={<TermHint iconOnly term={t('headline.label')} explanation={t('headline.meaning')} />}
    >
      {total && (
        <View style={styles.figureLine}>
          <BigFigure cents={total.totalCents ?? null} />
          {total.totalCents !== null && (
            <AppText variant="small" tone="muted">
              {t('headline.count', { count: total.count ?? 0 })}
            </AppText>
          )}
        </View>
      )}
      {summary && (
        <ComparisonLine comparison={summary.comparison} totalCents={summary.totalCents} />
      )}
      {bars.length > 0 && (
        <ColumnChart
          title={t('chart.title')}
          columns={bars.map(({ key }) =>
            isMonthly ? { label: shortMonth(key), name: capitalised(month(key)) } : { label: key },
          )}
          bars={series.filter(({ values }) => values.some(value => value !== null))}
          selected={selected < 0 ? null : selected}
          onSelect={choose}
        />
      )}
      {openMonth && (!chosenMonth || chosenMonth === openMonth) && (
        <AppText variant="caption" tone="muted" centered>
          {t('chart.open', { month: capitalised(monthName(openMonth)) })}
        </AppText>
      )}
      {chosenMonth && (
        <ActionButton
          kind="text"
          style={styles.cardLink}
          label={t('chart.zoomOut', { period: labelOf(chartPeriod).toLowerCase() })}
          onPress={() => onChange({ period: chartPeriod, zoomedFrom: undefined })}
        />
      )}
    </InfoCard>
  );
}
