import { getWork, listWorks } from '@monitor-fiscal/domain/works';
import { memberRoute } from '../route';
import { readWork, readWorks } from './queries';

export const worksRoutes = [
  memberRoute(listWorks, context => readWorks(context, context.query)),
  memberRoute(getWork, context => readWork(context, context.params.id)),
];
