import { StyleSheet } from 'react-native';
import { colors, radius, space, tones, typefaces } from '../../theme';

export const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.primary.text, boxShadow: `0 0 0 1px ${tones.primary.text}` },
  invalid: { borderColor: tones.bad.text, boxShadow: `0 0 0 1px ${tones.bad.text}` },
  leading: { paddingLeft: 12 },
  input: {
    fontFamily: typefaces.body.style.fontFamily,
    fontSize: typefaces.body.style.fontSize,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    color: tones.neutral.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  day: { flex: 1, justifyContent: 'center', paddingHorizontal: 12 },
});
