import { listSources } from '@monitor-fiscal/domain';
import { readOf } from '../api/reads';

export const sourceStates = readOf(listSources);
