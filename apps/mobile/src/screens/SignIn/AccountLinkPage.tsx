import { type AccountLink, appLinkTo } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { failureCodeOf } from '../../api/failure';
import { ActionButton, LoadFailure, NothingHere, Skeleton } from '../../components';
import { useLinkPreview } from '../../hooks/useAccount';
import { closeAccountLink } from '../../session/links';
import { EntryPage } from './components/EntryPage';
import { NewPasswordForm } from './components/NewPasswordForm';

const LINK_IS_DEAD = ['invalid_token', 'invalid_request'];

export function AccountLinkPage({ link }: { link: AccountLink }) {
  const { t } = useTranslation('accounts');
  const { purpose, token } = link;
  const { preview, error, retry } = useLinkPreview(token);
  const dead = LINK_IS_DEAD.includes(failureCodeOf(error) ?? '');

  return (
    <EntryPage
      title={t(`link.${purpose}.title`)}
      subtitle={
        preview && t(`link.${purpose}.subtitle`, { organization: preview.organizationName })
      }
      onBack={closeAccountLink}
      below={
        preview &&
        Platform.OS === 'web' && (
          <ActionButton
            kind="text"
            icon="cellphone"
            label={t('link.openApp')}
            onPress={() => Linking.openURL(appLinkTo(link))}
          />
        )
      }
    >
      {preview && (
        <NewPasswordForm link={{ token, purpose: preview.purpose }} email={preview.email} />
      )}
      {dead && (
        <NothingHere
          icon="link-variant-off"
          title={t('link.dead')}
          message={t(`link.${purpose}.deadAdvice`)}
          action={{ label: t('link.leave'), onPress: closeAccountLink }}
        />
      )}
      {!preview &&
        !dead &&
        (error === undefined ? (
          <Skeleton cards={1} />
        ) : (
          <LoadFailure error={error} onRetry={retry} />
        ))}
    </EntryPage>
  );
}
