import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  curtain: { position: 'absolute', inset: 0, backgroundColor: colors.header },
  verdict: { alignItems: 'center', gap: space.sm, padding: space.md },
  emblem: {
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: tones.warning.tint,
  },
});
