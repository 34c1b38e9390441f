import { StyleSheet } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  // In place of the gesture root's own flex: 1, which a list row cannot have.
  swipeRoot: { overflow: 'hidden', borderRadius: radius.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
  grows: { flex: 1 },
  opener: { minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  underRow: {
    width: 120,
    margin: space.xs,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.bad.text,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  remark: { maxWidth: '100%' },
  note: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
