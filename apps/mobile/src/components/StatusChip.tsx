import { View } from 'react-native';
import { type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './StatusChip.styles';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'muted', icon }: Props) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
