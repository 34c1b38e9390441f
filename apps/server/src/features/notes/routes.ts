import { randomUUID } from 'node:crypto';
import { Refusal } from '@monitor-fiscal/domain';
import {
  createNote,
  deleteNote,
  listNotes,
  MAX_NOTES_PER_MEMBER,
  type Note,
  updateNote,
} from '@monitor-fiscal/domain/tracking';
import { sql } from 'kysely';
import type { Db } from '../../database/transaction';
import { pageNewestFirst, refuseAtLimit, requireTarget, takeMembersTurn } from '../ownRecords';
import { orNotFound } from '../paging';
import { type MemberContext, memberRoute } from '../route';

const notesWithAuthors = (db: Db) =>
  db
    .selectFrom('notes')
    .selectAll()
    .select(sql<string>`(select email from members where id = notes.member_id)`.as('authorEmail'));

/** Undefined if the organization has no such note. A colleague's is refused. */
async function findOwn({ db, viewer }: MemberContext, id: string): Promise<Note | undefined> {
  const note = await notesWithAuthors(db).where('id', '=', id).executeTakeFirst();
  if (note && note.memberId !== viewer.member.id) {
    throw new Refusal('forbidden', 'Only its author can change a note');
  }
  return note;
}

export const notesRoutes = [
  memberRoute(listNotes, ({ db, query: { limit, cursor, ...filter } }) => {
    const rows = notesWithAuthors(db).where(where => where.and(filter));
    return pageNewestFirst(rows, 'createdAt', { limit, cursor });
  }),

  memberRoute(createNote, async context => {
    const { db, viewer, now } = context;
    const { id = randomUUID(), ...fields } = context.body;
    await takeMembersTurn(context);
    const existing = await findOwn(context, id);
    if (existing) {
      return existing;
    }
    const { id: memberId, orgId } = viewer.member;
    await requireTarget(context, fields);
    const own = db.selectFrom('notes').where('memberId', '=', memberId);
    await refuseAtLimit(own, MAX_NOTES_PER_MEMBER, 'notes');
    const at = now.toISOString();
    await db
      .insertInto('notes')
      .values({ ...fields, id, memberId, orgId, createdAt: at, updatedAt: at })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return orNotFound(await findOwn(context, id), 'note');
  }),

  memberRoute(updateNote, async context => {
    const { db, params, body, now } = context;
    const note = orNotFound(await findOwn(context, params.id), 'note');
    if (note.text === body.text) {
      return note;
    }
    const changes = { text: body.text, updatedAt: now.toISOString() };
    await db.updateTable('notes').set(changes).where('id', '=', note.id).execute();
    return { ...note, ...changes };
  }),

  memberRoute(deleteNote, async context => {
    const note = orNotFound(await findOwn(context, context.params.id), 'note');
    await context.db.deleteFrom('notes').where('id', '=', note.id).execute();
  }),
];
