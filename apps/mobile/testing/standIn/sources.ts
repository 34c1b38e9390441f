import { historyYears, listSources, SOURCE_IDS } from '@monitor-fiscal/domain';
import type { StandInPart } from './server';

/** Every source read just now, with `changes` by source id. */
export const fixtureSources = (today, changes = {}) =>
  SOURCE_IDS.map(sourceId => ({
    sourceId,
    state: 'ok',
    lastSuccessAt: new Date().toISOString(),
    lastAttemptAt: new Date().toISOString(),
    dataUpTo: null,
    message: '',
    yearsRead: historyYears(today),
    ...changes[sourceId],
  }));

export const sourcesPart: StandInPart = ({ serve, today }) => {
  const items = fixtureSources(today);
  serve(listSources, () => ({ items, nextCursor: null }));
};
