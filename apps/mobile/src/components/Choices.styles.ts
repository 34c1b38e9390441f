import { StyleSheet } from 'react-native';
import { colors, hasLargeText, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.fill, backgroundColor: tones.primary.tint },
  words: { flexShrink: 1 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: hasLargeText ? 'auto' : 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chipTarget: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 18 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm },
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  dropDown: { alignSelf: 'flex-start', marginVertical: -space.xs },
});
