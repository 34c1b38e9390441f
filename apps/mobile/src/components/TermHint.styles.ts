import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  // The target is 44 points high, but takes only a line of text's room.
  term: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    marginVertical: -12,
    paddingVertical: 12,
  },
  asQuestion: { alignSelf: 'flex-start', marginTop: -space.sm },
  iconOnly: { justifyContent: 'flex-end' },
  words: { flexShrink: 1 },
});
