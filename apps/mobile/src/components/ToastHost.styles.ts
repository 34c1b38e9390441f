import { StyleSheet } from 'react-native';
import { paperTheme, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 76, // Clear of the tabs, and of a form's footer.
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.inverse.tint,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 12 },
  action: { justifyContent: 'center', paddingHorizontal: space.sm },
  actionLabel: { color: paperTheme.colors.inversePrimary },
});
