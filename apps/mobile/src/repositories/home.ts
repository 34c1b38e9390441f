import { getHome } from '@monitor-fiscal/domain/home';
import { readOf } from '../api/reads';

export const homeSummary = readOf(getHome);
