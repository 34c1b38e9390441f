import { adminContacts, memberList } from '../repositories/members';
import { usePagedReading } from './usePagedReading';
import { useReading } from './useReading';

export const useMembers = (enabled: boolean) => usePagedReading(memberList, { enabled });

export const useAdminContacts = () => useReading(adminContacts, { quiet: true });
