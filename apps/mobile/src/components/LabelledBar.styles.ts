import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  bar: { gap: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { flexShrink: 1 },
  track: { height: 6, borderRadius: radius.sm, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', minWidth: 3, borderRadius: radius.sm },
});
