import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useFormats } from '../../hooks/useFormats';
import { colors, hasLargeText, tones } from '../../theme';
import { AppText } from '../AppText';
import { TermHint } from '../TermHint';
import { styles } from './Chart.styles';

interface Props {
  pct: number | null;
  label: string;
  explanation: string;
}

/** The ring stops at 100%. The figure does not. */
export function ExecutionRing({ pct, label, explanation }: Props) {
  const figure = useFormats().percent(pct);
  const fill = Math.min(Math.max(pct ?? 0, 0), 100);
  return (
    <View style={styles.ring}>
      <View accessible role="img" aria-label={`${label}: ${figure}`}>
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
      </View>
      <TermHint term={label} explanation={explanation} />
    </View>
  );
}
