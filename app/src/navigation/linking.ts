// Addresses of screens: /app/… on the web, and teaminbox://app/… on a phone.
import { getStateFromPath, type LinkingOptions, type PathConfigMap } from '@react-navigation/native';
import { Dimensions, Linking, Platform } from 'react-native';
import { t } from '../locales';
import { store } from '../services/client';
import type { ShellParams } from '../services/navigate';
import { ROUTE_NAMES, ROUTES, type RouteName, type RouteParams } from '../services/routes';
import { WIDTH } from '../theme';

/** The screens that Back passes through from `name`, Inbox first. */
function screensBeneath(name: RouteName): { name: RouteName }[] {
  if (name === 'Inbox') return [];
  const parent = ROUTES[name].parent ?? 'Inbox';
  return [...screensBeneath(parent), { name: parent }];
}

/** Moving the chat once it is drawn would close whatever had been opened in it meanwhile. */
function fittedToWidth(
  name: RouteName,
  { conversationId, onTop }: Partial<RouteParams['Chat']> = {},
): RouteName {
  if (!conversationId || onTop || (name !== 'Chat' && name !== 'Inbox')) return name;
  return Dimensions.get('window').width >= WIDTH.split ? 'Inbox' : 'Chat';
}

const paths: PathConfigMap<RouteParams> = Object.fromEntries(
  ROUTE_NAMES.map((name) => [name, ROUTES[name].path]),
);

let launchLinkStands = true;

// An address names one membership's records. Whoever comes next starts at Inbox, unless the session only expired.
store.subscribe(({ me, signedOutReason }, previous) => {
  if (!previous.me || me?.id === previous.me.id || signedOutReason === 'expired') return;
  launchLinkStands = false;
  if (Platform.OS !== 'web') return;
  history.replaceState(null, '', '/');
  document.title = t('common.appName');
});

export const linking: LinkingOptions<ShellParams> = {
  prefixes: ['teaminbox://'],
  getInitialURL: () => (launchLinkStands ? Linking.getInitialURL() : null),
  config: { screens: { Main: { path: 'app', screens: paths } } },
  getStateFromPath(path, config) {
    const target = getStateFromPath(path, config)?.routes[0]?.state?.routes.at(-1);
    if (!target) return undefined;
    const name = fittedToWidth(target.name as RouteName, target.params);
    const routes = [...screensBeneath(name), name === target.name ? target : { name, params: target.params }];
    return { routes: [{ name: 'Main', state: { routes } }] };
  },
};
