import type { Db } from '../../database/transaction';

/** Every organization's messages, newest first. For the jobs role. */
export const readSupportMessages = (db: Db, limit: number) =>
  db
    .selectFrom('supportMessages as message')
    .innerJoin('members', 'members.id', 'message.memberId')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .select(['message.id', 'sentAt', 'email', 'orgId', 'name as organization', 'subject', 'body'])
    .orderBy('sentAt', 'desc')
    .limit(limit)
    .execute();

type StaffMessage = Awaited<ReturnType<typeof readSupportMessages>>[number];

/** A control character in a member's text would be a command to the terminal. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

export const supportLines = (message: StaffMessage): string[] =>
  [
    `${message.sentAt}  ${message.email}  ${message.organization} (${message.orgId})`,
    `Subject: ${message.subject}`,
    ...message.body.split(/\r?\n/).map(line => `  | ${line}`),
    '',
  ].map(printable);
