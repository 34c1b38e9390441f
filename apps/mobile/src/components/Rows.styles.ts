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
  // Below this width the amount drops under the words instead of squeezing them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: hasLargeText ? '100%' : 104, gap: 2 },
  heading: { ...spread, paddingHorizontal: space.xs },
  fact: { ...spread, paddingVertical: space.xs },
  shrinks: { flexShrink: 1 },
});
