import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  section: { gap: space.sm },
  footnote: { paddingHorizontal: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.primary.text },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
});
