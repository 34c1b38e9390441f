import type { Invitation, Role } from '@monitor-fiscal/domain/accounts';
import { useState } from 'react';
import { adminContacts, memberList, memberRepository } from '../repositories/members';
import { checkStandingQuietly } from '../session/standing';
import { usePagedReading } from './usePagedReading';
import { useReading } from './useReading';

export const useMembers = (enabled: boolean) => usePagedReading(memberList, { enabled });

export const useAdminContacts = () => useReading(adminContacts, { quiet: true });

/** The link just made. The server gives it only once. */
export function useInvitation() {
  const [invitation, setInvitation] = useState<Invitation>();
  return {
    invitation,
    invite: (body: { email: string; role: Role }) =>
      memberRepository.invite(body).then(setInvitation),
    resend: (id: string) => memberRepository.resend(id).then(setInvitation),
  };
}

/** An admin may be changing their own place, so the session is checked afterwards. */
export const useMemberChanges = (id: string) => ({
  setRole: (role: Role) => memberRepository.setRole(id, role).finally(checkStandingQuietly),
  remove: () => memberRepository.remove(id).finally(checkStandingQuietly),
});
