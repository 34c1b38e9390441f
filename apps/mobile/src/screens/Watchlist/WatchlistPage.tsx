import { ENTITY_TYPES } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { AppText, ListPage, NothingHere } from '../../components';
import { useWatchlist } from '../../hooks/useWatchlist';
import { RefusedWrites } from './components/RefusedWrites';
import { WatchRow } from './components/WatchRow';
import { nameOfTarget } from './targets';

export function WatchlistPage() {
  const { t } = useTranslation(['watchlist', 'alerts']);
  const { reading, unwatchWithUndo } = useWatchlist();
  const items = ENTITY_TYPES.flatMap(type =>
    reading.items.filter(item => item.entityType === type),
  );
  return (
    <ListPage
      title={t('title')}
      reading={reading}
      controls={<RefusedWrites />}
      items={items}
      keyOf={item => item.entityId}
      headingOf={item => t(`alerts:module.${item.entityType}`)}
      renderItem={item => (
        <WatchRow
          item={item}
          onRemove={() => void unwatchWithUndo({ ...item, name: nameOfTarget(item) })}
        />
      )}
      empty={<NothingHere icon="star-outline" title={t('empty')} message={t('emptyHint')} />}
      ending={
        items.length > 0 && (
          <AppText variant="caption" tone="muted" centered>
            {t('swipeHint')}
          </AppText>
        )
      }
    />
  );
}
