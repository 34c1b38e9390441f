import { type Cents, formatBrl, formatShortBrl } from '@monitor-fiscal/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TextVariant, Tone } from '../theme';
import { AppText } from './AppText';
import { FigureText } from './FigureText';
import { Icon } from './Icon';
import { styles } from './Money.styles';
import { Tappable } from './Tappable';

interface MoneyProps {
  /** Null reads "not reported", never zero. */
  cents: Cents | null;
  short?: boolean;
  /** Puts a plus before a positive amount. */
  signed?: boolean;
  variant?: TextVariant;
  /** A negative amount is red whatever this says. */
  tone?: Tone;
}

export function Money({ cents, short, signed, variant = 'smallStrong', tone }: MoneyProps) {
  const { t } = useTranslation();
  if (cents === null) {
    return (
      <AppText variant={variant === 'figure' ? 'title' : 'small'} tone="muted">
        {t('unknown')}
      </AppText>
    );
  }
  return (
    <FigureText
      variant={variant}
      tone={cents < 0 ? 'bad' : tone}
      style={short ? undefined : styles.digits}
    >
      {(signed && cents > 0 ? '+' : '') + (short ? formatShortBrl(cents) : formatBrl(cents))}
    </FigureText>
  );
}

interface FigureProps extends Pick<MoneyProps, 'cents' | 'signed' | 'tone'> {
  caption?: string;
  /** Shows the exact amount from the start, as a detail screen does. */
  exact?: boolean;
}

/** A card's one large amount, rounded, with the exact amount a tap away. */
export function BigFigure({ caption, exact, ...money }: FigureProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const { cents } = money;
  const isRounded = !exact && cents !== null && formatShortBrl(cents) !== formatBrl(cents);
  const hint = t(revealed ? 'showRounded' : 'showExact');

  return (
    <View>
      {isRounded ? (
        <Tappable
          aria-label={`${(revealed ? formatBrl : formatShortBrl)(cents)}. ${hint}`}
          onPress={() => setRevealed(!revealed)}
          style={styles.figure}
        >
          <Money {...money} short={!revealed} variant="figure" />
          {!revealed && <Icon name="magnify-plus-outline" size={18} />}
        </Tappable>
      ) : (
        <Money {...money} variant="figure" />
      )}
      {caption !== undefined && (
        <AppText variant="small" tone="muted">
          {caption}
        </AppText>
      )}
    </View>
  );
}
