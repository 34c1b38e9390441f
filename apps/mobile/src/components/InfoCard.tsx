import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { styles } from './InfoCard.styles';
import { Tappable } from './Tappable';

interface Props {
  label?: string;
  /** Sits to the right of the label. */
  aside?: ReactNode;
  /** Opens something. The card may still hold buttons of its own. */
  onPress?: () => void;
  /** No side padding or gaps, for rows that bring their own. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function InfoCard({ label, aside, onPress, flush, style, children }: Props) {
  const cardStyle = [styles.card, flush && styles.flush, style];
  const headStyle = [styles.head, flush && styles.flushHead];
  const title = (
    <AppText variant="label" role={onPress ? undefined : 'heading'} style={styles.label}>
      {label}
    </AppText>
  );

  if (!onPress) {
    return (
      <View style={cardStyle}>
        {label !== undefined && (
          <View style={headStyle}>
            {title}
            {aside}
          </View>
        )}
        {children}
      </View>
    );
  }
  // A finger can tap anywhere. Keyboards and screen readers use the heading, since a button
  // around the whole card would hide the buttons inside it.
  return (
    <Tappable role="none" accessible={false} tabIndex={-1} onPress={onPress} style={cardStyle}>
      <Tappable onPress={onPress} style={[headStyle, styles.tappableHead]}>
        {title}
        {aside}
        <Icon name="chevron-right" size={20} />
      </Tappable>
      {children}
    </Tappable>
  );
}
