import { StyleSheet } from 'react-native';
import { cardSurface, space } from '../theme';

export const styles = StyleSheet.create({
  dialog: { ...cardSurface, alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '85%' },
  content: { padding: space.lg, gap: 12 },
});
