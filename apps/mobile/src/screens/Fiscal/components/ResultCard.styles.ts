import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export const styles = StyleSheet.create({
  bars: { gap: 12, paddingVertical: space.xs },
});
