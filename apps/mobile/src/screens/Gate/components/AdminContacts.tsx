import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MenuRow, MenuSection } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { useAdminContacts } from '../../../hooks/useMembers';
import { openRoute } from '../../../navigation/open';
import { showToast } from '../../../stores/toast';

/** Whom a member asks about the subscription. A tap starts the e-mail. */
export function AdminContacts() {
  const { t } = useTranslation('accounts');
  const { organization } = useMe();
  const { data, error, refresh } = useAdminContacts();

  function writeTo(email: string) {
    const subject = encodeURIComponent(t('gate.askSubject'));
    const body = encodeURIComponent(t('gate.askBody', { organization: organization.name }));
    const address = email.split('@').map(encodeURIComponent).join('@');
    Linking.openURL(`mailto:${address}?subject=${subject}&body=${body}`).catch(() =>
      showToast(t('gate.noMailApp')),
    );
  }

  return (
    <MenuSection label={t('gate.admins')}>
      {data?.items.map(({ email }) => (
        <MenuRow key={email} icon="email-outline" title={email} onPress={() => writeTo(email)} />
      ))}
      {data?.items.length === 0 && (
        <MenuRow icon="lifebuoy" title={t('gate.noAdmin')} onPress={() => openRoute('Support')} />
      )}
      {!data && (
        <MenuRow
          icon="email-outline"
          tone="muted"
          title={t(error ? 'gate.adminsFailed' : 'gate.adminsLoading')}
          onPress={error ? refresh : undefined}
        />
      )}
    </MenuSection>
  );
}
