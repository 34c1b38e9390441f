import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { hasLargeText, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InfoCard } from './InfoCard';
import { styles } from './Menu.styles';
import { GroupHeading } from './Rows';
import { Tappable } from './Tappable';
import { TextOrNode } from './TextOrNode';

interface SectionProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

/** A labelled card of rows, as in Settings. */
export function MenuSection({ label, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {label !== undefined && <GroupHeading title={label} />}
      <InfoCard flush>
        {Children.toArray(children).flatMap((row, index) =>
          index === 0 ? [row] : [<Divider key={index} />, row],
        )}
      </InfoCard>
      {footnote !== undefined && (
        <AppText variant="caption" tone="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

interface Words {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowWords({ title, caption, icon, tone }: Words) {
  return (
    <>
      {icon && !hasLargeText && <Icon name={icon} tone={tone ?? 'primary'} />}
      <View style={styles.words}>
        <AppText tone={tone}>{title}</AppText>
        {caption !== undefined && (
          <AppText variant="small" tone="muted">
            {caption}
          </AppText>
        )}
      </View>
    </>
  );
}

export function MenuRow({
  trailing,
  onPress,
  ...words
}: Words & { trailing?: ReactNode; onPress?: () => unknown }) {
  const content = (
    <>
      <RowWords {...words} />
      <TextOrNode variant="small" tone="muted">
        {trailing}
      </TextOrNode>
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchProps extends Words {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, so the target is large and has one name. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}
