import { getAmendment, listAmendments } from '@monitor-fiscal/domain/amendments';
import { memberRoute } from '../route';
import { readAmendment, readAmendments } from './queries';

export const amendmentsRoutes = [
  memberRoute(listAmendments, context => readAmendments(context, context.query)),
  memberRoute(getAmendment, context => readAmendment(context, context.params.id)),
];
