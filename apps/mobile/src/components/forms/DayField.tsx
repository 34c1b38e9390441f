import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconAction } from '../Buttons';
import { DayInput, type DayInputProps } from './DayInput';
import { styles } from './Field.styles';
import { FieldFrame, type FieldWords } from './FieldFrame';

/** An optional day, chosen with the platform's own picker. */
export function DayField({ hint, error, ...input }: FieldWords & DayInputProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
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
