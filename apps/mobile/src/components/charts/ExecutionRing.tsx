import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useFormats } from '../../hooks/useFormats';
import { colors, hasLargeText, tones } from '../../theme';
import { AppText } from '../AppText';
import { styles } from './Chart.styles';

/** The ring stops at 100%. The figure does not. */
export function ExecutionRing({ pct, label }: { pct: number | null; label: string }) {
  const figure = useFormats().percent(pct);
  const fill = Math.min(Math.max(pct ?? 0, 0), 100);
  return (
    <View accessible role="img" aria-label={`${label}: ${figure}`} style={styles.ring}>
      <CircularProgress
        size={hasLargeText ? 156 : 104}
        width={10}
        rotation={0}
        lineCap={fill > 0 ? 'round' : 'butt'}
        fill={fill}
        tintColor={tones[fill === 100 ? 'good' : 'primary'].fill}
        backgroundColor={colors.border}
      >
        {() => <AppText variant="title">{figure}</AppText>}
      </CircularProgress>
      <AppText variant="caption" tone="muted" centered>
        {label}
      </AppText>
    </View>
  );
}
