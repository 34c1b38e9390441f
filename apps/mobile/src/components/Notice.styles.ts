import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: radius.lg },
  words: { flex: 1 },
});
