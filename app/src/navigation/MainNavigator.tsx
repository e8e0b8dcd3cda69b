// The signed-in app: a drawer over one native stack, so that a permanent drawer stays beside every screen.
import { createDrawerNavigator } from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AlertBanner } from '../components/alerts/AlertBanner';
import { DrawerPanel } from '../components/drawer/DrawerPanel';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Header } from '../components/ui';
import { useReducedMotion } from '../components/ui/motion';
import { useOpenRoutes } from '../hooks/ui/useOpenRoutes';
import { t } from '../locales';
import { closeChat, navigationRef, openChat, runWaitingMove, type ShellParams } from '../services/navigate';
import { openAlert } from '../services/openAlert';
import { onPushOpen } from '../services/push';
import { ROUTES, type RouteName, type RouteParams } from '../services/routes';
import { useIsSplit, useIsWide, usePalette, useScheme, WIDTH } from '../theme';
import { linking } from './linking';
import { SCREENS } from './screens';

const Drawer = createDrawerNavigator<ShellParams>();
const Stack = createNativeStackNavigator<RouteParams>();

// public/index.html finds screens by this mark, and says why.
const KEEPS_LAYOUT = { dataSet: { keepsLayout: true } };

function frameScreen({ route, children }: { route: { name: RouteName }; children: ReactNode }): ReactElement {
  const title = t(`common.screens.${route.name}`);
  return (
    <SafeAreaView {...KEEPS_LAYOUT} role="main" edges={['left', 'right']} style={{ flex: 1 }}>
      <ErrorBoundary header={<Header title={title} />}>{children}</ErrorBoundary>
    </SafeAreaView>
  );
}

function ScreenStack(): ReactNode {
  const still = useReducedMotion();
  return (
    <Stack.Navigator screenLayout={frameScreen} screenOptions={{ headerShown: false }}>
      {useOpenRoutes().map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCREENS[name] as ComponentType}
          // Each record gets a screen of its own, so nothing typed for one shows in another.
          getId={ROUTES[name].parent && (({ params }) => Object.values(params ?? {})[0])}
          options={{
            title: t(`common.screens.${name}`),
            animation: still || !ROUTES[name].parent ? 'none' : 'default',
            gestureEnabled: Boolean(ROUTES[name].parent),
          }}
        />
      ))}
    </Stack.Navigator>
  );
}

/** Moves an open chat beside the list or onto its own screen, after a resize or a link made at another width. */
function fitChatToWidth(split: boolean): void {
  const route = navigationRef.getCurrentRoute() as
    | { name: string; params?: Partial<RouteParams['Chat']> }
    | undefined;
  const { conversationId, position, onTop } = route?.params ?? {};
  if (!conversationId || onTop || route?.name !== (split ? 'Chat' : 'Inbox')) return;
  if (!split) closeChat();
  openChat(conversationId, position);
}

export function MainNavigator(): ReactNode {
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { width } = useWindowDimensions();
  const permanent = useIsWide();
  const split = useIsSplit();
  const [current, setCurrent] = useState<RouteName | null>(null);
  const ready = current !== null;
  // A transition, so that the new screen is drawn before the drawer and the tab's title catch up with it.
  const noteCurrent = (): void =>
    startTransition(() =>
      setCurrent((navigationRef.getCurrentRoute()?.name as RouteName | undefined) ?? null),
    );

  useEffect(() => {
    if (current) fitChatToWidth(split);
  }, [current, split]);
  useEffect(() => {
    if (current && Platform.OS === 'web')
      document.title = `${t(`common.screens.${current}`)} · ${t('common.appName')}`;
  }, [current]);
  useEffect(() => {
    if (!ready) return;
    runWaitingMove();
    return onPushOpen(openAlert);
  }, [ready]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: palette.page, card: palette.page } }}
      documentTitle={{ enabled: false }}
      onReady={noteCurrent}
      onStateChange={noteCurrent}
    >
      <Drawer.Navigator
        // A closed drawer can wait until the first screen has been drawn.
        drawerContent={() => (ready || permanent) && <DrawerPanel current={current ?? 'Inbox'} />}
        screenOptions={{
          headerShown: false,
          drawerType: permanent ? 'permanent' : 'front',
          // On a pushed screen, the edge swipe means Back.
          swipeEnabled: !ROUTES[current ?? 'Inbox']?.parent,
          overlayColor: palette.scrim,
          drawerStyle: {
            width: permanent ? WIDTH.drawer : Math.min(300, width * 0.78),
            borderRightWidth: 0,
            borderEndWidth: 0,
            backgroundColor: palette.drawer,
          },
        }}
      >
        <Drawer.Screen name="Main" component={ScreenStack} />
      </Drawer.Navigator>
      <AlertBanner />
    </NavigationContainer>
  );
}
