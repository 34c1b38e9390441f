import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';
import { ActionButton } from './Buttons';
import { DialogFrame } from './DialogFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { styles } from './TermHint.styles';

interface Props {
  term: string;
  explanation: string;
  variant?: TextVariant;
  /** Only the question mark, for a card's `aside`. */
  iconOnly?: boolean;
}

/** A term of art that explains itself when tapped. */
export function TermHint({ term, explanation, variant = 'small', iconOnly }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Tappable
        aria-label={t('whatIs', { term })}
        onPress={() => setOpen(true)}
        style={[styles.term, iconOnly && styles.iconOnly]}
      >
        {!iconOnly && (
          <AppText variant={variant} tone="muted" style={styles.words}>
            {term}
          </AppText>
        )}
        <Icon name="help-circle-outline" size={18} tone="primary" />
      </Tappable>
      {open && (
        <DialogFrame title={term} onClose={close}>
          <AppText>{explanation}</AppText>
          <ActionButton label={t('understood')} onPress={close} />
        </DialogFrame>
      )}
    </>
  );
}
