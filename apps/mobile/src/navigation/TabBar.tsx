import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { styles } from './Navigation.styles';
import { TAB_ROOTS, type TabRoot } from './routes';

const ICONS: Record<TabRoot, IconName> = {
  Home: 'home-outline',
  Transfers: 'bank-transfer-in',
  Amendments: 'file-document-outline',
  Works: 'hammer-wrench',
  More: 'dots-horizontal-circle-outline',
};

/** Each tab takes the width its name needs, so "Amendments" fits a 320-point screen whole. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {TAB_ROOTS.map((root, index) => {
        const route = state.routes[index];
        const selected = index === state.index;
        const tone = selected ? 'primary' : 'muted';
        const press = () => {
          // The tab's own stack hears this, and returns to its first screen when already open.
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
          if (route && !selected) {
            navigation.navigate(route.name);
          }
        };
        return (
          <Tappable
            key={root}
            role="tab"
            aria-selected={selected}
            onPress={press}
            style={styles.tab}
          >
            <View style={[styles.tabIcon, selected && styles.selectedTabIcon]}>
              <Icon name={ICONS[root]} tone={tone} />
            </View>
            <AppText variant="tab" tone={tone} numberOfLines={1}>
              {t(`tabs.${root}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
