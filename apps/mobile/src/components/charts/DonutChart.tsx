import { type Cents, formatBrl, sumCents } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useFormats } from '../../hooks/useFormats';
import { categoryColors, colors, tones } from '../../theme';
import { styles } from './Chart.styles';
import { Decoration } from './Decoration';
import { LegendRow } from './LegendRow';

interface Slice {
  label: string;
  cents: Cents;
}

const amountOf = (slice: Slice) => slice.cents;

/** The largest shares and "others". The legend holds every figure, so the ring is decoration. */
export function DonutChart({ title, slices }: { title: string; slices: readonly Slice[] }) {
  const { t } = useTranslation();
  const { percent } = useFormats();
  const ranked = [...slices].sort((a, b) => b.cents - a.cents);
  const kept = categoryColors.length;
  const shown = (
    ranked.length > kept + 1
      ? [
          ...ranked.slice(0, kept),
          { label: t('chart.others'), cents: sumCents(ranked.slice(kept), amountOf) },
        ]
      : ranked
  ).map((slice, index) => ({ ...slice, color: categoryColors[index] ?? tones.muted.fill }));
  const total = sumCents(shown, amountOf);
  // Beside a negative part, the others would add up to more than the whole.
  const hasShares = total > 0 && shown.every(slice => slice.cents >= 0);

  return (
    <View role="group" aria-label={title} style={styles.chart}>
      {hasShares && (
        <Decoration style={styles.donut}>
          <PieChart
            donut
            radius={68}
            innerRadius={46}
            innerCircleColor={colors.surface}
            data={shown
              .filter(slice => slice.cents > 0)
              .map(({ cents, color }) => ({ value: cents / total, color }))}
          />
        </Decoration>
      )}
      <View style={styles.legend}>
        {shown.map(({ label, cents, color }, index) => (
          <LegendRow
            key={index}
            label={label}
            share={hasShares ? percent((cents / total) * 100) : undefined}
            color={color}
            value={formatBrl(cents)}
            negative={cents < 0}
          />
        ))}
      </View>
    </View>
  );
}
