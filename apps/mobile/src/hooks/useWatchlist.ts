import { MAX_WATCH_ITEMS, type TargetRef } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { watchItems } from '../repositories/tracking';
import { showToast } from '../stores/toast';
import { queueOrTell } from '../stores/writeQueue';
import { useOwnList } from './useOwnList';
import type { ReadingOptions } from './useReading';

export type NamedTarget = TargetRef & { name: string };

const queueWatch = (target: NamedTarget) => queueOrTell({ ...target, kind: 'watch', id: uuid() });

export function useWatchlist(options?: ReadingOptions) {
  const { t } = useTranslation('watchlist');
  const reading = useOwnList(watchItems, options);
  const unwatch = (target: NamedTarget) => queueOrTell({ ...target, kind: 'unwatch' });
  return {
    reading,
    unwatch,
    watch: (target: NamedTarget) =>
      reading.items.length < MAX_WATCH_ITEMS
        ? queueWatch(target)
        : showToast(t('full', { limit: MAX_WATCH_ITEMS })),
    async unwatchWithUndo(target: NamedTarget) {
      if (await unwatch(target)) {
        showToast(t('removed'), { label: t('undo'), onPress: () => void queueWatch(target) });
      }
    },
  };
}
