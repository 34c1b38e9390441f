import { deletePushToken, savePushToken } from '@monitor-fiscal/domain/tracking';
import { memberRoute } from '../route';

export const pushRoutes = [
  memberRoute(savePushToken, async ({ db, viewer, body }) => {
    await db
      .insertInto('pushTokens')
      .values({ ...body, sessionId: viewer.sessionId, memberId: viewer.member.id })
      .onConflict(conflict => conflict.column('sessionId').doUpdateSet(body))
      .execute();
  }),

  memberRoute(deletePushToken, async ({ db, viewer }) => {
    await db.deleteFrom('pushTokens').where('sessionId', '=', viewer.sessionId).execute();
  }),
];
