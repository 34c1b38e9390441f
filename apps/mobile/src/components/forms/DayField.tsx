import { daySchema } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { IconAction } from '../Buttons';
import { DayInput, type DayInputProps } from './DayInput';
import { styles } from './Field.styles';
import { FieldFrame, type FieldWords } from './FieldFrame';

/** An optional day, chosen with the platform's own picker. */
export function DayField({ hint, error, ...input }: FieldWords & DayInputProps) {
  const { t } = useTranslation();
  const { longDay } = useFormats();
  // A browser orders day and month by its own language, which may not be the app's.
  const day = Platform.OS === 'web' ? daySchema.safeParse(input.value).data : undefined;
  return (
    <FieldFrame label={input.label} hint={hint ?? (day && longDay(day))} error={error}>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <DayInput {...input} />
        {input.value !== null && (
          <IconAction
            icon="close"
            tone="muted"
            label={t('form.clear')}
            onPress={() => input.onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
