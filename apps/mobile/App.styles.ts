import { StyleSheet } from 'react-native';
import { colors, column } from './src/theme';

export const styles = StyleSheet.create({
  surround: { backgroundColor: colors.border },
  column: { ...column, flex: 1, backgroundColor: colors.ground },
});
