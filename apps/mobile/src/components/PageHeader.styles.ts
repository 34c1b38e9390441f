import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.header,
  },
  title: { flex: 1, minHeight: 56, justifyContent: 'center', padding: space.xs },
  firstTitle: { paddingLeft: 12 },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: tones.bad.text,
    pointerEvents: 'none',
  },
});
