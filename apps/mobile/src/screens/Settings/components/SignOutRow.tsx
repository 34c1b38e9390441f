import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components';
import { useAttempt } from '../../../hooks/useAttempt';
import { signOutOfDevice } from '../../../session/lifecycle';
import { askToConfirm } from '../../../stores/confirmation';
import { useUnsentWriteCount } from '../../../stores/writeQueue';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const count = useUnsentWriteCount();
  const attempt = useAttempt();

  async function signOut() {
    const confirmed =
      count === 0 ||
      (await askToConfirm({
        title: t('unsentTitle', { count }),
        message: t('unsentMessage'),
        confirmLabel: t('signOutAnyway'),
        destructive: true,
      }));
    if (confirmed) {
      await attempt.run(signOutOfDevice);
    }
  }
  return (
    <MenuRow
      icon="logout"
      title={t(attempt.busy ? 'signingOut' : 'signOut')}
      onPress={() => void signOut()}
    />
  );
}
