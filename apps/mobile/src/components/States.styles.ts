import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  badge: {
    padding: space.md,
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: tones.primary.tint,
  },
  action: { marginTop: space.sm },
  skeleton: { gap: 12 },
  bone: { height: 12, marginVertical: 2, borderRadius: radius.sm, backgroundColor: colors.border },
  labelBone: { width: '35%' },
  figureBone: { width: '60%', height: 28 },
});
