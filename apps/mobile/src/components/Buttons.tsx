import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { styles } from './Buttons.styles';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ActionProps {
  label: string;
  onPress: () => unknown;
  kind?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  destructive?: boolean;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps, so large text is never cut. */
export function ActionButton(props: ActionProps) {
  const { label, onPress, kind = 'filled', icon, destructive, busy, style, ...rest } = props;
  const hue = destructive ? 'bad' : 'primary';
  const tone = kind === 'filled' ? 'inverse' : hue;
  return (
    <Tappable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[
        styles.action,
        styles[kind],
        kind === 'filled' && { backgroundColor: tones[hue].text },
        style,
      ]}
      {...rest}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText
        variant={kind === 'filled' ? 'strong' : 'smallStrong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

function Spinner({ tone }: { tone: Tone }) {
  return (
    <View aria-hidden>
      <ActivityIndicator size={20} color={tones[tone].text} />
    </View>
  );
}

export interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  tone = 'primary',
  busy,
  disabled,
}: IconActionProps) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.icon}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
    </Tappable>
  );
}

/** Goes in a page's `floating` slot. */
export function AddButton({ label, onPress }: Pick<ActionProps, 'label' | 'onPress'>) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.icon, styles.add]}>
      <Icon name="plus" size={28} tone="inverse" />
    </Tappable>
  );
}
