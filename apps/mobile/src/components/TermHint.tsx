import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { ActionButton } from './Buttons';
import { DialogFrame } from './DialogFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { styles } from './TermHint.styles';

interface Props {
  term: string;
  explanation: string;
  /** On a line of its own, where the bare term would be a riddle. */
  asQuestion?: boolean;
  /** Only the question mark, for a card's `aside`. */
  iconOnly?: boolean;
}

/** A term of art that explains itself when tapped. */
export function TermHint({ term, explanation, asQuestion, iconOnly }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Tappable
        aria-label={t('whatIs', { term })}
        onPress={() => setOpen(true)}
        style={[styles.term, asQuestion && styles.asQuestion, iconOnly && styles.iconOnly]}
      >
        {!iconOnly && (
          <AppText
            variant={asQuestion ? 'caption' : 'small'}
            tone={asQuestion ? 'primary' : 'muted'}
            style={styles.words}
          >
            {asQuestion ? t('whatIs', { term }) : term}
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
