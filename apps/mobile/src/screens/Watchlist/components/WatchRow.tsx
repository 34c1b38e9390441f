import type { WatchItem } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView, Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, IconAction, ListRow } from '../../../components';
import type { Shown } from '../../../queue/overlays';
import { nameOfTarget, openTarget } from '../targets';
import { styles } from '../Watchlist.styles';
import { TargetFigure } from './TargetFigure';
import { WaitingMark } from './WaitingMark';

const drawUnderside = () => (
  <View aria-hidden style={styles.underRow}>
    <Icon name="star-off-outline" tone="inverse" />
  </View>
);

export function WatchRow({ item, onRemove }: { item: Shown<WatchItem>; onRemove: () => void }) {
  const { t } = useTranslation('watchlist');
  const name = nameOfTarget(item);
  return (
    <GestureHandlerRootView style={styles.swipeRoot}>
      <Swipeable renderRightActions={drawUnderside} onSwipeableOpen={onRemove}>
        <View style={styles.row}>
          <View style={styles.grows}>
            {/* The gesture library's own, or a swipe with a mouse would open the row too. */}
            <Pressable
              accessibilityRole="button"
              onPress={() => openTarget(item)}
              style={({ pressed }) => [styles.opener, pressed && styles.pressed]}
            >
              <ListRow title={name}>
                {item.target && <TargetFigure target={item.target} />}
                {item.waiting && <WaitingMark />}
              </ListRow>
            </Pressable>
          </View>
          <IconAction icon="close" tone="muted" label={t('remove', { name })} onPress={onRemove} />
        </View>
      </Swipeable>
    </GestureHandlerRootView>
  );
}
