import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasLargeText, type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './Notice.styles';
import { Tappable } from './Tappable';
import { TextOrNode } from './TextOrNode';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  children?: ReactNode;
  onPress?: () => void;
}

/** A tinted remark. One in the `bad` tone is read out as soon as it appears. */
export function Notice({ tone = 'info', icon, title, children, onPress }: Props) {
  const style = [styles.notice, { backgroundColor: tones[tone].tint }];
  const usualIcon = tone === 'bad' || tone === 'warning' ? 'alert-outline' : 'information-outline';
  const content = (
    <>
      {!hasLargeText && <Icon name={icon ?? usualIcon} size={20} tone={tone} />}
      <View style={styles.words}>
        {title !== undefined && (
          <AppText variant="smallStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <TextOrNode variant="small" tone={tone}>
          {children}
        </TextOrNode>
      </View>
      {onPress && <Icon name="chevron-right" size={20} tone={tone} />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View role={tone === 'bad' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}
