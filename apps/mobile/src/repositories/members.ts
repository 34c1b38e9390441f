import { MAX_PAGE_SIZE } from '@monitor-fiscal/domain';
import {
  changeRole,
  inviteMember,
  listAdmins,
  listMembers,
  removeMember,
  resendInvite,
  type Role,
} from '@monitor-fiscal/domain/accounts';
import { callApi } from '../api/client';
import { reloadReadings } from '../api/queryClient';
import { readOf } from '../api/reads';

export const memberList = readOf(listMembers, { query: { limit: MAX_PAGE_SIZE } });
export const adminContacts = readOf(listAdmins);

/** Also after a refusal, which usually means that another admin changed the list. */
const thenReload = <T>(write: Promise<T>) =>
  write.finally(() => void reloadReadings(listMembers, listAdmins));

export const memberRepository = {
  invite: (body: { email: string; role: Role }) => thenReload(callApi(inviteMember, { body })),
  resend: (id: string) => thenReload(callApi(resendInvite, { params: { id } })),
  setRole: (id: string, role: Role) =>
    thenReload(callApi(changeRole, { params: { id }, body: { role } })),
  remove: (id: string) => thenReload(callApi(removeMember, { params: { id } })),
};
