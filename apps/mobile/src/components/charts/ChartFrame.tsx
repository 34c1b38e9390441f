import { formatBrl, formatShortBrl } from '@monitor-fiscal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import { textScale } from '../../device/textScale';
import { useFormats } from '../../hooks/useFormats';
import { tones, typefaces } from '../../theme';
import { capitalised } from '../../utils/formats';
import { AppText } from '../AppText';
import { PeriodStepper } from '../PeriodStepper';
import { styles } from './Chart.styles';
import { LegendRow } from './LegendRow';
import { labelsThatFit, type Scale, scaleFor, ticksOf } from './scale';
import { type Column, type Plot, PLOT_HEIGHT, type Series } from './series';

export interface ChartProps {
  /** What the chart shows, for screen readers. */
  title: string;
  columns: readonly Column[];
  /** When the page keeps the selection, it also brings the stepper and the hint. */
  selected?: number | null;
  onSelect?: (index: number) => void;
}

interface Props extends ChartProps {
  series: readonly Series[];
  unit?: 'brl' | 'pct';
  /** Where each column falls, on any scale. Without it they are evenly spaced. */
  positions?: readonly number[];
  children: (plot: Plot, scale: Scale) => ReactNode;
}

const LETTER_WIDTH = 6.6 * Math.min(textScale, typefaces.axis.maxScale);
const widthOfLongest = (texts: string[]) =>
  Math.max(0, ...texts.map(text => text.length)) * LETTER_WIDTH;

function centresOf(count: number, width: number, positions?: readonly number[]) {
  const first = Math.min(...(positions ?? []));
  const span = Math.max(...(positions ?? [])) - first;
  const margin = 20;
  return positions && span > 0
    ? positions.map(position => margin + ((position - first) / span) * (width - 2 * margin))
    : Array.from({ length: count }, (_, index) => ((index + 0.5) * width) / count);
}

/** The axes, the legend and the tapped values that bars and lines share. */
export function ChartFrame(props: Props) {
  const { title, columns, series, unit = 'brl', positions, onSelect, children } = props;
  const { t } = useTranslation();
  const { percent } = useFormats();
  const [fullWidth, setFullWidth] = useState(280);
  const [tapped, setTapped] = useState<string>();

  const exact = (value: number | null = null) =>
    value === null
      ? t('unknown')
      : unit === 'brl'
        ? formatBrl(value)
        : percent(value, Number.isInteger(value * 10) ? 1 : 2);
  const onAxis = (value: number) =>
    unit === 'pct'
      ? percent(value, Number.isInteger(value) ? 0 : 1)
      : formatShortBrl(value).replace(',00', '');

  const scale = scaleFor(
    series.flatMap(({ values }) => values),
    unit === 'brl' ? 100 : 1,
  );
  const ticks = ticksOf(scale);
  const axisWidth = widthOfLongest(ticks.map(onAxis)) + 8;
  const width = fullWidth - axisWidth;
  const centres = centresOf(columns.length, width, positions);
  const heightOf = (value: number) =>
    ((scale.above - value / scale.step) / (scale.above + scale.below)) * PLOT_HEIGHT;
  const labelWidth = widthOfLongest(columns.map(({ label }) => label)) + 8;
  const labelled = labelsThatFit(centres, labelWidth);

  const names = columns.map(({ name, label }) => name ?? label);
  const keepsSelection = props.selected === undefined;
  const selected = keepsSelection
    ? names.findIndex((name, index) => `${index}:${name}` === tapped)
    : (props.selected ?? -1);
  const selectedName = names[selected];
  const select = (index: number) => {
    setTapped(`${index}:${names[index]}`);
    onSelect?.(index);
  };
  const selectNearest = ({ nativeEvent }: GestureResponderEvent) => {
    // A browser reports a click's offset, and a keyboard no place at all.
    const x = 'offsetX' in nativeEvent ? Number(nativeEvent.offsetX) : nativeEvent.locationX;
    const distances = centres.map(centre => Math.abs(centre - (Number.isFinite(x) ? x : width)));
    select(distances.indexOf(Math.min(...distances)));
  };
  const summary = names
    .map(
      (name, index) =>
        `${name}: ${series.map(({ label, values }) => `${label} ${exact(values[index])}`).join(', ')}`,
    )
    .join('; ');
  const band = Math.min(width / columns.length, 56);

  return (
    <View
      style={styles.chart}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setFullWidth(nativeEvent.layout.width)
      }
    >
      <View style={styles.canvas}>
        <View aria-hidden style={styles.drawing}>
          {ticks.map(tick => (
            <View key={tick} style={[styles.tick, { top: heightOf(tick) - 10 }]}>
              <AppText
                variant="axis"
                tone="muted"
                style={[styles.tickLabel, { width: axisWidth + 12 }]}
              >
                {onAxis(tick)}
              </AppText>
              <View style={[styles.rule, tick === 0 && styles.zeroRule]} />
            </View>
          ))}
          <View style={[styles.plot, { width }]}>
            {selectedName !== undefined && (
              <View
                style={[styles.band, { width: band, left: (centres[selected] ?? 0) - band / 2 }]}
              />
            )}
            {children({ width, centres, heightOf }, scale)}
            {centres.map(
              (centre, index) =>
                labelled.has(index) && (
                  <AppText
                    key={index}
                    variant="axis"
                    tone={index === selected ? 'primary' : 'muted'}
                    centered
                    style={[
                      styles.columnLabel,
                      { width: labelWidth + 16, left: centre - labelWidth / 2 - 8 },
                    ]}
                  >
                    {columns[index]?.label}
                  </AppText>
                ),
            )}
          </View>
        </View>
        {columns.length > 0 && (
          <Pressable
            role="button"
            aria-label={`${title}. ${summary}`}
            onPress={selectNearest}
            style={[styles.touch, { width }]}
          />
        )}
      </View>
      {keepsSelection && selectedName !== undefined && (
        <PeriodStepper
          label={capitalised(selectedName)}
          previousLabel={t('chart.previous')}
          nextLabel={t('chart.next')}
          onPrevious={selected > 0 ? () => select(selected - 1) : undefined}
          onNext={selected < columns.length - 1 ? () => select(selected + 1) : undefined}
        />
      )}
      <View style={selectedName === undefined ? styles.legendInLine : styles.legend}>
        {series.map(({ label, tone, values, dashed }) => (
          <LegendRow
            key={label}
            label={label}
            color={tones[tone].fill}
            dashed={dashed}
            value={selectedName === undefined ? undefined : exact(values[selected])}
            negative={(values[selected] ?? 0) < 0}
          />
        ))}
      </View>
      {keepsSelection && selectedName === undefined && (
        <AppText variant="caption" tone="muted" centered>
          {t('chart.hint')}
        </AppText>
      )}
    </View>
  );
}
