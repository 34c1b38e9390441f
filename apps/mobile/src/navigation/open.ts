import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { type RouteName, type Routes, TAB_ROOTS, tabNamed } from './routes';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type ParamsFor<Name extends RouteName> = undefined extends Routes[Name]
  ? [Routes[Name]?]
  : [Routes[Name]];

/** A tab's first screen opens in its own tab. Any other opens on top of the present screen. */
export function openRoute<Name extends RouteName>(name: Name, ...[params]: ParamsFor<Name>): void {
  if (!navigationRef.isReady()) {
    return;
  }
  const root = TAB_ROOTS.find(known => known === name);
  const current = navigationRef.getCurrentRoute();
  if (root) {
    // A new route, so that the screen starts from these params whatever it showed before.
    const state = { routes: [{ name, params, key: `${name}-${Date.now()}` }] };
    navigationRef.dispatch(CommonActions.navigate(tabNamed(root), { state }));
  } else if (hashKey([current?.name, current?.params]) !== hashKey([name, params])) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}
