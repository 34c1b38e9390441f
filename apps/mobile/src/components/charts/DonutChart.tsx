import { type Cents, formatBrl } from '@monitor-fiscal/domain';
import { programShares } from '@monitor-fiscal/domain/transfers';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useFormats } from '../../hooks/useFormats';
import { categoryColors, colors, tones } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { styles } from './Chart.styles';
import { Decoration } from './Decoration';
import { LegendRow } from './LegendRow';

interface Slice {
  label: string;
  cents: Cents;
  onPress: () => void;
}

/** The largest shares in colour, and the rest in grey. The legend holds every figure. */
export function DonutChart({ title, slices }: { title: string; slices: readonly Slice[] }) {
  const { percent } = useFormats();
  const ranked = [...slices]
    .sort((a, b) => b.cents - a.cents)
    .map((slice, index) => ({ ...slice, color: categoryColors[index] ?? tones.muted.fill }));
  const shares = programShares(ranked);

  return (
    <View role="group" aria-label={title} style={styles.chart}>
      {shares && (
        <Decoration style={styles.donut}>
          <PieChart
            donut
            radius={68}
            innerRadius={46}
            innerCircleColor={colors.surface}
            data={ranked
              .map(({ color }, index) => ({ value: shares[index] ?? 0, color }))
              .filter(({ value }) => value > 0)}
          />
        </Decoration>
      )}
      <View>
        {ranked.map(({ label, cents, color, onPress }, index) => (
          <Tappable key={index} style={styles.slice} onPress={onPress}>
            <View style={styles.sliceWords}>
              <LegendRow
                label={label}
                share={shares ? percent(shares[index] ?? null) : undefined}
                color={color}
                value={formatBrl(cents)}
                negative={cents < 0}
              />
            </View>
            <Icon name="chevron-right" tone="muted" size={20} />
          </Tappable>
        ))}
      </View>
    </View>
  );
}
