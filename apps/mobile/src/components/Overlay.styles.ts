import { StyleSheet } from 'react-native';
import { colors } from '../theme';

export const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
});
