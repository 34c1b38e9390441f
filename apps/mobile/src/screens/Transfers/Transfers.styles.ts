import { StyleSheet } from 'react-native';
import { hasLargeText, space } from '../../theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fills: { flex: 1 },
  wraps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  day: { flexGrow: 1, flexBasis: 200 },
  half: { flexGrow: 1, flexBasis: hasLargeText ? '100%' : 150 },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  cardLink: { marginVertical: -12 },
  breakdown: { flexGrow: 1, paddingHorizontal: space.sm },
  tight: { gap: space.xs },
  padded: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
