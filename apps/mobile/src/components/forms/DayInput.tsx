import { type Day, dayToLocalDate, localDateToDay } from '@monitor-fiscal/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { ActionButton } from '../Buttons';
import { DialogFrame } from '../DialogFrame';
import { Tappable } from '../Tappable';
import { styles } from './Field.styles';

export interface DayInputProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
}

export function DayInput({ label, value, onChange, min, max }: DayInputProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [draft, setDraft] = useState<Day | null>(null);
  const close = () => setDraft(null);
  const choose = (day: Day) => {
    close();
    onChange(day);
  };
  const shown = value ? formats.day(value) : t('form.chooseDay');
  // Android's picker is a dialog of its own. iOS gives a wheel, which goes in ours.
  const isWheel = Platform.OS === 'ios';
  const picker = draft && (
    <DateTimePicker
      value={dayToLocalDate(draft)}
      display={isWheel ? 'spinner' : 'default'}
      locale={formats.language === 'pt' ? 'pt-BR' : 'en-GB'}
      minimumDate={min ? dayToLocalDate(min) : undefined}
      maximumDate={max ? dayToLocalDate(max) : undefined}
      onValueChange={(_, date) => (isWheel ? setDraft : choose)(localDateToDay(date))}
      onDismiss={close}
    />
  );

  return (
    <>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => setDraft(value ?? max ?? today)}
        style={styles.day}
      >
        <AppText tone={value ? 'neutral' : 'muted'}>{shown}</AppText>
      </Tappable>
      {draft && isWheel ? (
        <DialogFrame title={label} onClose={close}>
          {picker}
          <ActionButton label={t('form.chooseDay')} onPress={() => choose(draft)} />
        </DialogFrame>
      ) : (
        picker
      )}
    </>
  );
}
