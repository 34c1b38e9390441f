import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconAction } from './Buttons';
import { styles } from './Choices.styles';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three views of the same screen. */
export function SegmentedSwitch<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const selected = option.value === value;
        const tone = selected ? 'primary' : 'muted';
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.face, styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <AppText variant="smallStrong" tone={tone} centered style={styles.words}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

/** One choice among several. The chips wrap, so none hides behind a sideways swipe. */
export function FilterChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.chipTarget}
          >
            <ChipFace
              label={option.label}
              selected={selected}
              icon={selected ? 'check' : option.icon}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

/** A filter that is in force. Tapping it removes it. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={t('removeFilter', { filter: label })}
      onPress={onRemove}
      style={styles.chipTarget}
    >
      <ChipFace label={label} selected icon="close" />
    </Tappable>
  );
}

function ChipFace({
  label,
  selected,
  icon,
}: {
  label: string;
  selected: boolean;
  icon?: IconName;
}) {
  const tone = selected ? 'primary' : 'muted';
  return (
    <View style={[styles.face, styles.chip, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="smallStrong" tone={tone} style={styles.words}>
        {label}
      </AppText>
    </View>
  );
}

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
      <AppText variant="strong" centered aria-live="polite" style={styles.period}>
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
