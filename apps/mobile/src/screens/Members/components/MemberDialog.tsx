import { type ListedMember, RETENTION_DAYS } from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, failureCodeOf } from '../../../api/failure';
import { ActionButton, AppText, DialogFrame, Notice } from '../../../components';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMe } from '../../../hooks/useMe';
import { useInvitation, useMemberChanges } from '../../../hooks/useMembers';
import { showToast } from '../../../stores/toast';
import { InviteLink } from './InviteLink';

interface Props {
  member: ListedMember;
  onClose: () => void;
}

/** Confirmations replace the dialog's content, since iOS shows only one dialog at a time. */
export function MemberDialog({ member, onClose }: Props) {
  const { t } = useTranslation(['settings', 'common']);
  const { id, email, role, status } = member;
  const isMe = useMe().member.id === id;
  const attempt = useAttempt();
  const [confirming, setConfirming] = useState<'remove' | 'revoke' | 'stepDown'>();
  const { invitation, resend } = useInvitation();
  const changes = useMemberChanges(id);
  const otherRole = role === 'admin' ? 'member' : 'admin';

  const finish = (write: () => Promise<unknown>, message: string) => () =>
    attempt.run(async () => {
      await write();
      showToast(message);
      onClose();
    });
  const switchRole = finish(
    () => changes.setRole(otherRole),
    t(`members.now.${otherRole}`, { email }),
  );
  const remove = finish(
    changes.remove,
    t(status === 'invited' ? 'members.revoke.done' : 'members.remove.done', { email }),
  );
  const removal = status === 'invited' ? 'revoke' : 'remove';

  const failure = attempt.error !== undefined && (
    <Notice tone="bad">
      {failureCodeOf(attempt.error) === 'last_admin'
        ? t('members.lastAdmin')
        : describeFailure(attempt.error)}
    </Notice>
  );

  if (invitation) {
    return (
      <DialogFrame title={t('members.newLink')} onClose={onClose}>
        <InviteLink invitation={invitation} />
        <ActionButton kind="text" label={t('common:close')} onPress={onClose} />
      </DialogFrame>
    );
  }
  if (confirming) {
    return (
      <DialogFrame title={t(`members.${confirming}.question`)} onClose={onClose}>
        <AppText tone="muted">
          {t(`members.${confirming}.effect`, { email, days: RETENTION_DAYS.removedMember })}
        </AppText>
        {failure}
        <ActionButton
          destructive
          label={t(`members.${confirming}.confirm`)}
          busy={attempt.busy}
          onPress={confirming === 'stepDown' ? switchRole : remove}
        />
        <ActionButton kind="text" label={t('common:back')} onPress={onClose} />
      </DialogFrame>
    );
  }
  return (
    <DialogFrame title={email} onClose={onClose}>
      <AppText tone="muted">{t(`members.can.${role}`)}</AppText>
      {failure}
      {status === 'invited' && (
        <ActionButton
          kind="outlined"
          icon="email-sync-outline"
          label={t('members.resend')}
          disabled={attempt.busy}
          onPress={() => attempt.run(() => resend(id))}
        />
      )}
      <ActionButton
        kind="outlined"
        icon="account-switch-outline"
        label={t(`members.make.${otherRole}`)}
        disabled={attempt.busy}
        onPress={isMe ? () => setConfirming('stepDown') : switchRole}
      />
      <ActionButton
        kind="outlined"
        destructive
        icon="account-remove-outline"
        label={t(`members.${removal}.action`)}
        disabled={attempt.busy}
        onPress={() => setConfirming(removal)}
      />
      <ActionButton kind="text" label={t('common:close')} onPress={onClose} />
    </DialogFrame>
  );
}
