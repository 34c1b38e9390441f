import { type ComponentRef, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { hasLargeText, tones, typefaces } from '../../theme';
import { IconAction } from '../Buttons';
import { Icon } from '../Icon';
import { styles } from './Field.styles';
import { FieldFrame, type FieldWords } from './FieldFrame';

interface Props extends FieldWords, Omit<TextInputProps, 'style'> {
  /** A search box: a magnifier instead of a visible label, and a button that clears it. */
  search?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hint,
  error,
  search,
  secureTextEntry,
  onBlur,
  ...input
}: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = (
    <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
      {search && !hasLargeText && (
        <View style={styles.leading}>
          <Icon name="magnify" size={20} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={tones.muted.text}
        maxFontSizeMultiplier={typefaces.body.maxScale}
        secureTextEntry={secureTextEntry && !revealed}
        autoCapitalize={secureTextEntry || search ? 'none' : undefined}
        autoCorrect={secureTextEntry || search ? false : undefined}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {secureTextEntry && (
        <IconAction
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(revealed ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {search && Boolean(input.value) && (
        <IconAction
          icon="close"
          tone="muted"
          label={t('form.clear')}
          onPress={() => input.onChangeText?.('')}
        />
      )}
    </View>
  );
  return search ? (
    box
  ) : (
    <FieldFrame label={label} hint={hint} error={error}>
      {box}
    </FieldFrame>
  );
}

interface FormFieldProps<Typed extends FieldValues, Checked> extends Omit<Props, 'error' | 'ref'> {
  form: { control: Control<Typed, unknown, Checked> };
  name: FieldPath<Typed>;
}

export function FormField<Typed extends FieldValues, Checked>({
  form,
  name,
  ...props
}: FormFieldProps<Typed, Checked>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
