import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { serverAddress } from '../device/serverAddress';
import {
  FIRST_ROUTE,
  isShownIn,
  ROUTE_NAMES,
  type RouteName,
  ROUTES,
  tabNamed,
  tabRootFor,
} from './routes';
import type { Stage } from './routeTable';

interface Target {
  name: RouteName;
  params?: object;
}

// Paths are flat, since any screen can sit in any tab.
const config = {
  screens: Object.fromEntries(
    ROUTE_NAMES.map(name => [name, { path: ROUTES[name].path, parse: ROUTES[name].parse }]),
  ),
};

function targetOf(path: string): Target | undefined {
  try {
    const route = getStateFromPath(path.replace(/^\/?app(?=[/?]|$)|#.*/g, ''), config)?.routes[0];
    const name = ROUTE_NAMES.find(known => known === route?.name);
    return name && { name, params: route?.params };
  } catch {
    return undefined; // A link cut in the middle of an escape.
  }
}

function stateShowing(stage: Stage, target: Target) {
  const root = stage === 'open' ? tabRootFor(target.name) : undefined;
  const first = root ?? FIRST_ROUTE[stage];
  const routes = target.name === first ? [target] : [{ name: first }, target];
  const stack = { index: routes.length - 1, routes };
  return root ? { routes: [{ name: tabNamed(root), state: stack }] } : stack;
}

/** A link to data that arrived while signed out or blocked. It opens once it can. */
let waiting: Target | undefined;
let launchLinkWasRead = false;

export function takeWaitingLink(stage: Stage): InitialState | undefined {
  const target = waiting;
  if (!target || !isShownIn(stage, target.name)) {
    return undefined;
  }
  waiting = undefined;
  return stateShowing(stage, target);
}

export const linkingFor = (stage: Stage): LinkingOptions<ParamListBase> => ({
  prefixes: ['monitorfiscal://', serverAddress],
  // The system repeats the link that launched the app to every stage that asks.
  getInitialURL: () => {
    const link = launchLinkWasRead ? null : Linking.getInitialURL();
    launchLinkWasRead = true;
    return link;
  },
  getStateFromPath: path => {
    const target = targetOf(path);
    if (target && isShownIn(stage, target.name)) {
      return stateShowing(stage, target);
    }
    if (target && isShownIn('open', target.name)) {
      waiting = target;
    }
    return undefined;
  },
  getPathFromState: state => {
    const { name = '', params } = findFocusedRoute(state) ?? {};
    // A tab that was never opened has no stack yet.
    const route = { name: name.replace(/Tab$/, ''), params: name.endsWith('Tab') ? {} : params };
    return `/app${getPathFromState({ routes: [route] }, config)}`;
  },
});
