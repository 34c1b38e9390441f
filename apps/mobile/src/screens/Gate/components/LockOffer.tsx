import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, DialogFrame, Notice } from '../../../components';
import { useAttempt } from '../../../hooks/useAttempt';
import { chooseLock } from '../../../session/lock';

export function LockOffer() {
  const { t } = useTranslation('accounts');
  const attempt = useAttempt();
  const choose = (enabled: boolean) => () => void attempt.run(() => chooseLock(enabled));
  return (
    <DialogFrame title={t('lock.offerTitle')} onClose={choose(false)}>
      <AppText tone="muted">{t('lock.offerMessage')}</AppText>
      {attempt.error !== undefined && <Notice tone="bad">{t('lock.refused')}</Notice>}
      <ActionButton
        icon="fingerprint"
        label={t('lock.accept')}
        busy={attempt.busy}
        onPress={choose(true)}
      />
      <ActionButton kind="text" label={t('lock.decline')} onPress={choose(false)} />
    </DialogFrame>
  );
}
