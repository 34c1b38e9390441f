import { StyleSheet } from 'react-native';
import { space, tones } from '../theme';

export const styles = StyleSheet.create({
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: tones.inverse.tint,
  },
  words: { flexShrink: 1 },
  fictional: { marginVertical: -space.xs },
});
