import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ActionButton } from './Buttons';
import { ChoiceRow } from './ChoiceRow';
import { styles } from './Choices.styles';
import { DialogFrame } from './DialogFrame';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; caption?: string }[];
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

/** One choice among more than fit above a list. It shows the choice, and the others on a tap. */
export function DropDownChip<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={[styles.chipTarget, styles.dropDown]}>
        <ChipFace
          label={`${label}: ${chosen?.label}`}
          selected={chosen !== options[0]}
          icon="filter-variant"
        />
      </Tappable>
      {open && (
        <DialogFrame title={label} onClose={close}>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => (
              <ChoiceRow
                key={option.label}
                role="radio"
                label={option.label}
                caption={option.caption}
                checked={option === chosen}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </View>
          <ActionButton kind="text" label={t('close')} onPress={close} />
        </DialogFrame>
      )}
    </>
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
