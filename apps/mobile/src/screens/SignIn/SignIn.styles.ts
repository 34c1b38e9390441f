import { StyleSheet } from 'react-native';
import { cardSurface, colors, radius, space } from '../../theme';

const OVERLAP = 40;

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  statusBar: { backgroundColor: colors.header },
  hero: {
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg + OVERLAP,
    backgroundColor: colors.header,
  },
  back: { alignSelf: 'flex-start', marginLeft: -12 },
  mark: {
    alignSelf: 'flex-start',
    padding: 12,
    marginTop: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  card: { ...cardSurface, gap: space.md, margin: space.md, marginTop: -OVERLAP, padding: space.md },
  below: { gap: 12, paddingHorizontal: space.md },
});
