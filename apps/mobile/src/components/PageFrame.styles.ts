import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.ground },
  content: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: space.lg },
  stack: { gap: 12 },
  clearOfFloating: { paddingBottom: 88 },
  floating: { position: 'absolute', right: space.md, bottom: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
