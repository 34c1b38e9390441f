import type { ListedMember } from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  AppText,
  ListPage,
  ListRow,
  NothingHere,
  Page,
  StatusChip,
} from '../../components';
import { useFormats } from '../../hooks/useFormats';
import { useMe } from '../../hooks/useMe';
import { useMembers } from '../../hooks/useMembers';
import { openRoute } from '../../navigation/open';
import { MemberDialog } from './components/MemberDialog';

function MemberRow({ member, onPress }: { member: ListedMember; onPress: () => void }) {
  const { t } = useTranslation('settings');
  const { moment } = useFormats();
  const isMe = useMe().member.id === member.id;
  const { status, inviteExpiresAt } = member;
  const remark = inviteExpiresAt
    ? t('members.validUntil', { time: moment(inviteExpiresAt) })
    : isMe && t('members.you');
  return (
    <ListRow
      title={member.email}
      caption={[t(`role.${member.role}`), remark].filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      {status === 'invited' && (
        <StatusChip
          label={t(inviteExpiresAt ? 'members.invited' : 'members.expired')}
          tone={inviteExpiresAt ? 'info' : 'warning'}
          icon={inviteExpiresAt ? 'email-fast-outline' : 'clock-alert-outline'}
        />
      )}
    </ListRow>
  );
}

export function MembersPage() {
  const { t } = useTranslation('settings');
  const isAdmin = useMe().member.role === 'admin';
  const reading = useMembers(isAdmin);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = reading.items.find(member => member.id === chosenId);
  const withStatus = (status: ListedMember['status']) =>
    reading.items.filter(member => member.status === status);

  if (!isAdmin) {
    return (
      <Page title={t('members.title')}>
        <NothingHere icon="account-lock-outline" title={t('members.adminsOnly')} />
      </Page>
    );
  }
  return (
    <>
      <ListPage
        title={t('members.title')}
        reading={reading}
        items={[...withStatus('invited'), ...withStatus('active')]}
        keyOf={member => member.id}
        headingOf={member => t(member.status === 'invited' ? 'members.pending' : 'members.active')}
        renderItem={member => <MemberRow member={member} onPress={() => setChosenId(member.id)} />}
        empty={null}
        ending={
          <AppText variant="small" tone="muted">
            {t('members.roles')}
          </AppText>
        }
        floating={
          <AddButton label={t('members.invite')} onPress={() => openRoute('InviteMember')} />
        }
      />
      {chosen && <MemberDialog member={chosen} onClose={() => setChosenId(undefined)} />}
    </>
  );
}
