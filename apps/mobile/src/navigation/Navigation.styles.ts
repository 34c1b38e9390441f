import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  waiting: { padding: space.md },
  tabBar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: 60 },
  tabIcon: { width: 52, paddingVertical: 2, alignItems: 'center', borderRadius: radius.round },
  selectedTabIcon: { backgroundColor: tones.primary.tint },
});
