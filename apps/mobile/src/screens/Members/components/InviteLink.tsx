import { type Invitation, LINK_HOURS } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Notice } from '../../../components';
import { FieldFrame } from '../../../components/forms';
import { shareText } from '../../../device/share';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMe } from '../../../hooks/useMe';

export function InviteLink({
  invitation: { email, inviteUrl, mailed },
}: {
  invitation: Invitation;
}) {
  const { t } = useTranslation('settings');
  const { organization } = useMe();
  const sharing = useAttempt();
  const message = t('members.shareMessage', { organization: organization.name, url: inviteUrl });
  return (
    <>
      <Notice
        tone={mailed ? 'good' : 'info'}
        icon={mailed ? 'email-check-outline' : 'link-variant'}
        title={t(mailed ? 'members.mailedTitle' : 'members.notMailedTitle')}
      >
        {t(mailed ? 'members.mailed' : 'members.notMailed', { email })}
      </Notice>
      <FieldFrame
        label={t('members.link')}
        hint={t('members.linkHint', { days: LINK_HOURS.invite / 24 })}
        error={sharing.error === undefined ? undefined : t('members.shareFailed')}
      >
        <AppText selectable variant="small" tone="primary">
          {inviteUrl}
        </AppText>
      </FieldFrame>
      <ActionButton
        kind={mailed ? 'outlined' : 'filled'}
        icon="share-variant-outline"
        label={t('members.share')}
        onPress={() => sharing.run(() => shareText(message))}
      />
    </>
  );
}
