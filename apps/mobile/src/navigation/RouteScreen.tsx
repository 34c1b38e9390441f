import { type ParamListBase, useIsFocused, useNavigationState } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { CrashGuard } from '../components/CrashGuard';
import { PageFrame } from '../components/PageFrame';
import { LoadFailure, Skeleton } from '../components/States';
import { PlaceContext, useStage } from './context';
import { styles } from './Navigation.styles';
import { useScreenCode } from './screenCode';
import type { RouteName } from './routes';

/** Stands behind every route: fetches the screen's code and tells it where it is. */
export function RouteScreen({ route }: NativeStackScreenProps<ParamListBase>) {
  const onScreen = useIsFocused();
  const canGoBack = useNavigationState(state => state.routes[0]?.key !== route.key);
  const aboveTabs = useStage() === 'open';
  const place = useMemo(
    () => ({ onScreen, canGoBack, aboveTabs }),
    [onScreen, canGoBack, aboveTabs],
  );
  const { code, error, retry } = useScreenCode(route.name as RouteName);
  const Content = code as ComponentType<{ params: unknown }> | undefined;
  // A browser would let the keyboard reach the screens of other tabs.
  const hidden = Platform.OS === 'web' && !onScreen;

  return (
    <PlaceContext value={place}>
      <View style={hidden ? styles.hidden : styles.fill}>
        {Content ? (
          <CrashGuard>
            <Content params={route.params} />
          </CrashGuard>
        ) : (
          <PageFrame title="">
            <View style={styles.waiting}>
              {error ? <LoadFailure error={error} onRetry={retry} /> : <Skeleton />}
            </View>
          </PageFrame>
        )}
      </View>
    </PlaceContext>
  );
}
