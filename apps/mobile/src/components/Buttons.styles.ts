import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  filled: { minHeight: 48 },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  text: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  add: {
    width: 56,
    height: 56,
    backgroundColor: tones.primary.text,
    boxShadow: '0 3px 8px rgba(17, 24, 39, 0.25)',
  },
});
