import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme';
import { StageContext } from './context';
import { linkingFor, takeWaitingLink } from './links';
import { navigationRef } from './open';
import { FIRST_ROUTE, isShownIn, ROUTE_NAMES, type RouteName, TAB_ROOTS, tabNamed } from './routes';
import { RouteScreen } from './RouteScreen';
import type { Stage } from './routeTable';
import { preloadScreens } from './screenCode';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function ScreenStack({ stage, first }: { stage: Stage; first: RouteName }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false, animation }}>
      {ROUTE_NAMES.filter(name => isShownIn(stage, name)).map(name => (
        <Stack.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Stack.Navigator>
  );
}

function StageNavigation({ stage }: { stage: Stage }) {
  const [{ linking, initialState }] = useState(() => ({
    linking: linkingFor(stage),
    initialState: takeWaitingLink(stage),
  }));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={preloadScreens}
    >
      {stage === 'open' ? (
        <Tabs.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
          {TAB_ROOTS.map(root => (
            <Tabs.Screen key={root} name={tabNamed(root)}>
              {() => <ScreenStack stage={stage} first={root} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      ) : (
        <ScreenStack stage={stage} first={FIRST_ROUTE[stage]} />
      )}
    </NavigationContainer>
  );
}

/** Holds only the routes of its stage, so no link or back button reaches the others. */
export function Navigation({ stage }: { stage: Stage }) {
  return (
    <StageContext value={stage}>
      <StageNavigation key={stage} stage={stage} />
    </StageContext>
  );
}
