import { getAmendment, listAmendments } from '@monitor-fiscal/domain/amendments';
import { memberRoute } from '../route';
import { readAmendmentsOverview } from './overview';
import { readAmendment, readAmendments } from './queries';

export const amendmentsRoutes = [
  memberRoute(listAmendments, async context => {
    const { query } = context;
    const [page, totals] = await Promise.all([
      readAmendments(context, query),
      query.cursor ? undefined : readAmendmentsOverview(context, query),
    ]);
    return { ...page, totals };
  }),
  memberRoute(getAmendment, context => readAmendment(context, context.params.id)),
];
