import { StyleSheet } from 'react-native';
import { cardSurface, space } from '../theme';

export const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.md, gap: space.sm },
  flush: { paddingHorizontal: 0, paddingVertical: space.xs, gap: 0, overflow: 'hidden' },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flushHead: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: space.xs },
  tappableHead: { marginVertical: -12, paddingVertical: 12 },
  label: { flex: 1 },
});
