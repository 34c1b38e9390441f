import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
