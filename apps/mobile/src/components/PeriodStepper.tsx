import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconAction } from './Buttons';
import { styles } from './Choices.styles';

interface StepperProps {
  label: string;
  /** An arrow with no handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  previousLabel?: string;
  nextLabel?: string;
}

export function PeriodStepper({
  label,
  onPrevious,
  onNext,
  previousLabel,
  nextLabel,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="chevron-left"
        label={previousLabel ?? t('previousPeriod')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <AppText variant="strong" centered aria-live="polite" style={styles.fills}>
        {label}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={nextLabel ?? t('nextPeriod')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
