import { StyleSheet } from 'react-native';
import { colors, column, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  column: { ...column, flex: 1 },
  backing: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: tones.muted.fill,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  content: { padding: space.md, paddingTop: space.sm, gap: space.md },
});
