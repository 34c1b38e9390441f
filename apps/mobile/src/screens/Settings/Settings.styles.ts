import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  lines: { gap: space.xs },
  padded: { gap: space.sm, padding: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  shrinks: { flexShrink: 1 },
  fields: { gap: space.md },
});
