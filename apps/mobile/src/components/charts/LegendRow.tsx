import { View } from 'react-native';
import { AppText } from '../AppText';
import { FigureText } from '../FigureText';
import { styles } from './Chart.styles';

interface Props {
  label: string;
  color: string;
  dashed?: boolean;
  value?: string;
  negative?: boolean;
  share?: string;
}

export function LegendRow({ label, color, dashed, value, negative, share }: Props) {
  return (
    <View style={styles.legendRow}>
      <View style={[styles.legendKey, value !== undefined && styles.keyBesideValue]}>
        <View style={[styles.swatch, dashed && styles.dash, { backgroundColor: color }]} />
        <AppText variant="small" tone="muted" style={styles.legendLabel}>
          {label}
        </AppText>
      </View>
      {value !== undefined && (
        <View style={styles.legendValue}>
          <FigureText variant="smallStrong" tone={negative ? 'bad' : 'neutral'}>
            {value}
          </FigureText>
          {share !== undefined && (
            <AppText variant="caption" tone="muted">
              {share}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
