import {
  createAlertRule,
  deleteAlertRule,
  listAlertEvents,
  listAlertRules,
  markAlertEvent,
  markInboxRead,
  updateAlertRule,
} from '@monitor-fiscal/domain/tracking';
import { pageNewestFirst, withTargets } from '../ownRecords';
import { orNotFound } from '../paging';
import { memberRoute } from '../route';
import { countUnreadAlerts, EVENT_COLUMNS, withTitle } from './inbox';
import { addRule, changeRule, selectRules } from './rules';

export const alertsRoutes = [
  memberRoute(listAlertRules, async context => {
    const page = await pageNewestFirst(selectRules(context.db), 'createdAt', context.query);
    return { ...page, items: await withTargets(context, page.items) };
  }),

  memberRoute(createAlertRule, context => addRule(context, context.body)),
  memberRoute(updateAlertRule, context => changeRule(context, context.params.id, context.body)),

  memberRoute(deleteAlertRule, async ({ db, params }) => {
    const removal = db.deleteFrom('alertRules').where('id', '=', params.id).returning('id');
    orNotFound(await removal.executeTakeFirst(), 'alert rule');
  }),

  memberRoute(listAlertEvents, async context => {
    const rows = context.db.selectFrom('alertEvents').select(EVENT_COLUMNS);
    const [page, unread] = await Promise.all([
      pageNewestFirst(rows, 'firedAt', context.query),
      countUnreadAlerts(context),
    ]);
    return { ...page, items: page.items.map(withTitle), unread };
  }),

  memberRoute(markAlertEvent, async ({ db, params, body }) => {
    const marked = await db
      .updateTable('alertEvents')
      .set(body)
      .where('id', '=', params.id)
      .returning(EVENT_COLUMNS)
      .executeTakeFirst();
    return withTitle(orNotFound(marked, 'alert'));
  }),

  memberRoute(markInboxRead, async ({ db, body }) => {
    await db
      .updateTable('alertEvents')
      .set({ read: true })
      .where('read', '=', false)
      .where('firedAt', '<=', body.upTo)
      .$if(body.id !== undefined, update => update.where('id', '=', body.id ?? null))
      .execute();
  }),
];
