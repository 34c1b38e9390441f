import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../stores/confirmation';
import { AppText } from './AppText';
import { ActionButton } from './Buttons';
import { DialogFrame } from './DialogFrame';

export function ConfirmHost() {
  const { t } = useTranslation();
  const asked = useConfirmation(state => state.asked);
  if (!asked) {
    return null;
  }
  const decline = () => asked.answer(false);
  return (
    <DialogFrame title={asked.title} onClose={decline}>
      {asked.message !== undefined && <AppText tone="muted">{asked.message}</AppText>}
      <ActionButton
        label={asked.confirmLabel}
        destructive={asked.destructive}
        onPress={() => asked.answer(true)}
      />
      <ActionButton kind="outlined" label={asked.cancelLabel ?? t('cancel')} onPress={decline} />
    </DialogFrame>
  );
}
