import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';

export const styles = StyleSheet.create({
  tappableBar: { justifyContent: 'center', paddingVertical: space.xs },
  bars: { gap: 12, paddingTop: space.xs },
  thisMonth: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xs,
    marginBottom: -12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  fills: { flex: 1 },
  source: { gap: 2, paddingVertical: space.xs },
});
