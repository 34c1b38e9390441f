import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { styles } from './Rows.styles';
import { Tappable } from './Tappable';
import { TermHint } from './TermHint';
import { TextOrNode } from './TextOrNode';

interface ListRowProps {
  title: string;
  caption?: string;
  dot?: Tone;
  /** On the right: an amount, a chip or a short text. */
  trailing?: ReactNode;
  /** Under the words, at full width: chips or a bar. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, caption, dot, trailing, children, onPress }: ListRowProps) {
  const content = (
    <>
      {dot && <View style={[styles.dot, { backgroundColor: tones[dot].fill }]} />}
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText
            variant="smallStrong"
            style={[styles.words, Boolean(trailing) && styles.besideTrailing]}
          >
            {title}
          </AppText>
          <TextOrNode variant="smallStrong">{trailing}</TextOrNode>
          {onPress && !trailing && <Icon name="chevron-right" size={20} />}
        </View>
        {caption !== undefined && (
          <AppText variant="caption" tone="muted" style={styles.caption}>
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function GroupHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <AppText variant="label" role="heading" style={styles.shrinks}>
        {title}
      </AppText>
      <TextOrNode variant="caption" tone="muted">
        {trailing}
      </TextOrNode>
    </View>
  );
}

interface FactRowProps {
  label: string;
  /** Null reads "not reported". */
  value: ReactNode;
  /** One sentence, shown when the label is tapped. */
  explanation?: string;
}

/** A label and its value, side by side when they fit and stacked when they do not. */
export function FactRow({ label, value, explanation }: FactRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.fact}>
      {explanation ? (
        <TermHint term={label} explanation={explanation} />
      ) : (
        <AppText variant="small" tone="muted" style={styles.shrinks}>
          {label}
        </AppText>
      )}
      <TextOrNode
        selectable
        variant={value === null ? 'small' : 'smallStrong'}
        tone={value === null ? 'muted' : 'neutral'}
        style={styles.shrinks}
      >
        {value ?? t('unknown')}
      </TextOrNode>
    </View>
  );
}
