import type { ReplyOf } from '@monitor-fiscal/domain';
import { type AccountLink, appLinkTo, type previewLink } from '@monitor-fiscal/domain/accounts';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { failureCodeOf } from '../../api/failure';
import { ActionButton, LoadFailure, NothingHere, Skeleton } from '../../components';
import { accountRepository } from '../../repositories/account';
import { closeAccountLink } from '../../session/links';
import { EntryPage } from './components/EntryPage';
import { NewPasswordForm } from './components/NewPasswordForm';

const LINK_IS_DEAD = ['invalid_token', 'invalid_request'];

export function AccountLinkPage({ link }: { link: AccountLink }) {
  const { t } = useTranslation('accounts');
  const { purpose, token } = link;
  const [{ preview, error }, setOutcome] = useState<{
    preview?: ReplyOf<typeof previewLink>;
    error?: unknown;
  }>({});
  const load = useCallback(() => {
    setOutcome({});
    accountRepository.preview(token).then(
      found => setOutcome({ preview: found }),
      (failure: unknown) => setOutcome({ error: failure }),
    );
  }, [token]);
  useEffect(load, [load]);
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
          <LoadFailure error={error} onRetry={load} />
        ))}
    </EntryPage>
  );
}
