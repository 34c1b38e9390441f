import { View } from 'react-native';
import { AppText } from './AppText';
import { styles } from './Choices.styles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface Props {
  role: keyof typeof MARKS;
  label: string;
  caption?: string;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, caption, checked, onPress }: Props) {
  return (
    <Tappable role={role} aria-checked={checked} style={styles.row} onPress={onPress}>
      <Icon name={MARKS[role][checked ? 'on' : 'off']} tone={checked ? 'primary' : 'muted'} />
      <View style={styles.fills}>
        <AppText variant="small">{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}
