import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    marginVertical: -space.xs,
  },
});
