import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { MenuRow, SwitchRow } from '../../../components';
import { localPushService, pushService } from '../../../device/push';
import { choosePush, usePush } from '../../../stores/push';

export function PushSettingsRow() {
  const { t } = useTranslation('alerts');
  const { wanted, denied } = usePush();
  const whenOn = pushService === localPushService ? 'push.openOnly' : 'push.on';
  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t('push.title')}
        caption={t(wanted && !denied ? whenOn : 'push.off')}
        value={wanted}
        onChange={choosePush}
      />
      {denied && (
        <MenuRow
          icon="bell-off-outline"
          tone="warning"
          title={t('push.denied')}
          caption={t('push.howToAllow')}
          onPress={Platform.OS === 'web' ? undefined : () => Linking.openSettings()}
        />
      )}
    </>
  );
}
