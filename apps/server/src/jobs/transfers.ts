import { refreshRegistry } from '../ingestion/registry';
import type { Chore } from './chore';

export const transfersChores: Chore[] = [
  { name: 'refresh-registry', cron: '10 3 2 * *', run: refreshRegistry },
];
