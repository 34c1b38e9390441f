import { randomUUID } from 'node:crypto';
import {
  createSupportMessage,
  deleteSupportMessage,
  listSupportMessages,
  MAX_SUPPORT_MESSAGES_PER_DAY,
  type SupportDraft,
  type SupportMessage,
  updateSupportMessage,
} from '@monitor-fiscal/domain/tracking';
import { subDays } from 'date-fns';
import type { Db } from '../../database/transaction';
import { type Mail, queueMail } from '../../delivery/mail/outbox';
import type { Viewer } from '../accounts/viewer';
import { pageNewestFirst, refuseAtLimit, takeMembersTurn } from '../ownRecords';
import { orNotFound } from '../paging';
import { type MemberContext, memberRoute, type Route } from '../route';

const asSent = (row: Omit<SupportMessage, 'state'>): SupportMessage => ({ ...row, state: 'sent' });

const find = (db: Db, id: string) =>
  db.selectFrom('supportMessages').selectAll().where('id', '=', id).executeTakeFirst();

function mailToStaff(to: string, viewer: Viewer, message: SupportDraft & { id: string }): Mail {
  const { member, organization, municipality } = viewer;
  return {
    to,
    subject: `[Support] ${message.subject.replace(/\s+/g, ' ')}`,
    text: [
      `From: ${member.email} (${member.role})`,
      `Organization: ${organization.name}, ${municipality.name}/${municipality.state} (${organization.id})`,
      `Subscription: ${organization.subscriptionStatus}, ends ${organization.subscriptionEnds}`,
      '',
      message.body,
    ].join('\n'),
    dedupeKey: `support:${member.id}:${message.id}`,
  };
}

async function receive(
  context: MemberContext,
  { id = randomUUID(), ...draft }: SupportDraft & { id?: string },
  staffEmail: string | undefined,
): Promise<SupportMessage> {
  const { db, viewer, now } = context;
  await takeMembersTurn(context);
  const existing = await find(db, id);
  if (existing) {
    return asSent(existing);
  }
  const recent = db
    .selectFrom('supportMessages')
    .where('sentAt', '>', subDays(now, 1).toISOString());
  await refuseAtLimit(recent, MAX_SUPPORT_MESSAGES_PER_DAY, 'support messages in 24 hours');
  const message = { ...draft, id, memberId: viewer.member.id, sentAt: now.toISOString() };
  await db.insertInto('supportMessages').values(message).execute();
  if (staffEmail) {
    await queueMail(db, mailToStaff(staffEmail, viewer, message), now);
  }
  return asSent(message);
}

/** A member's route that also needs a setting. */
const receiveRoute: Route = {
  endpoint: createSupportMessage,
  handle: (request, services) =>
    memberRoute(createSupportMessage, context =>
      receive(context, context.body, services.settings.staffEmail),
    ).handle(request, services),
};

export const supportRoutes = [
  receiveRoute,

  memberRoute(listSupportMessages, async ({ db, query }) => {
    const rows = db.selectFrom('supportMessages').selectAll();
    const page = await pageNewestFirst(rows, 'sentAt', query);
    return { ...page, items: page.items.map(asSent) };
  }),

  memberRoute(updateSupportMessage, async ({ db, params, body }) => {
    const message = { ...orNotFound(await find(db, params.id), 'support message'), ...body };
    await db.updateTable('supportMessages').set(message).where('id', '=', params.id).execute();
    return asSent(message);
  }),

  memberRoute(deleteSupportMessage, async ({ db, params }) => {
    const removal = db.deleteFrom('supportMessages').where('id', '=', params.id).returning('id');
    orNotFound(await removal.executeTakeFirst(), 'support message');
  }),
];
