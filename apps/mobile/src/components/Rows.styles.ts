import { StyleSheet, type ViewStyle } from 'react-native';
import { textScale } from '../device/textScale';
import { hasLargeText, radius, space } from '../theme';

const spread: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: space.md,
};

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: space.md, paddingVertical: 12 },
  dot: { width: 10, height: 10, borderRadius: radius.round, marginTop: 10 * textScale - 5 },
  body: { flex: 1, gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 12,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // Below this width the amount drops under the title instead of squeezing it.
  besideTrailing: { flexBasis: hasLargeText ? '100%' : 104 },
  caption: { marginTop: -6 },
  heading: { ...spread, paddingHorizontal: space.xs },
  // With a card's gap, rows are 44 points apart, so the targets of two terms never overlap.
  fact: { ...spread, paddingVertical: space.sm },
  shrinks: { flexShrink: 1 },
});
