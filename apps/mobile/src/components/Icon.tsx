import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { type Tone, tones } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: whatever it means is also in a text or a label beside it. */
export function Icon({ name, size = 24, tone = 'muted' }: Props) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tones[tone].text} />;
}

export const paperIcons = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <MaterialDesignIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};
