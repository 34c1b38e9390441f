import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { styles } from './LabelledBar.styles';
import { TextOrNode } from './TextOrNode';

interface Props {
  label?: string;
  /** Says in words or figures what the bar shows. */
  value?: ReactNode;
  /** From 0 to 1, and capped there. Null leaves the track empty. */
  fraction: number | null;
  tone?: Tone;
}

const SLIDE_MS = 250;

function Fill({ share, tone }: { share: number; tone: Tone }) {
  const transitionDuration = useReducedMotion() ? 0 : SLIDE_MS;
  const sized = {
    width: `${share * 100}%`,
    backgroundColor: tones[tone].fill,
    transitionProperty: 'width',
    transitionDuration,
  } as const;
  return <Animated.View style={[styles.fill, sized]} />;
}

export function LabelledBar({ label, value, fraction, tone = 'primary' }: Props) {
  const share = Math.min(Math.max(fraction || 0, 0), 1);
  return (
    <View style={styles.bar}>
      {(label !== undefined || value !== undefined) && (
        <View style={styles.words}>
          <AppText variant="small" tone="muted" style={styles.label}>
            {label}
          </AppText>
          <TextOrNode variant="smallStrong">{value}</TextOrNode>
        </View>
      )}
      <View aria-hidden style={styles.track}>
        {share > 0 && <Fill share={share} tone={tone} />}
      </View>
    </View>
  );
}
