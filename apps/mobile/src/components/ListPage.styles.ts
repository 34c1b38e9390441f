import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  group: { paddingTop: space.md, gap: space.sm },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastRow: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  ending: { paddingTop: 12, gap: 12 },
});
