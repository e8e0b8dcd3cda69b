// Moving between screens, from components and from plain code alike.
import {
  createNavigationContainerRef,
  DrawerActions,
  type NavigationAction,
  type NavigatorScreenParams,
  StackActions,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';
import { WIDTH } from '../theme/tokens';
import type { RouteName, RouteParams } from './routes';

export type ShellParams = { Main: NavigatorScreenParams<RouteParams> };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
type ParamsOf<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

export const navigationRef = createNavigationContainerRef<ShellParams>();

let waiting: (() => void) | null = null;

/** A notification may be tapped before the navigator exists. The last such move is kept for it. */
function whenReady(move: () => void): void {
  if (navigationRef.isReady()) move();
  else waiting = move;
}

export function runWaitingMove(): void {
  const move = waiting;
  waiting = null;
  move?.();
}

function dispatch(action: NavigationAction): void {
  whenReady(() => navigationRef.dispatch(action));
}

/** Opens a screen over the current one. */
export function navigate<Name extends RouteName>(name: Name, ...[params]: ParamsOf<Name>): void {
  dispatch({ type: 'NAVIGATE', payload: { name, params } });
}

export function replaceScreen<Name extends RouteName>(name: Name, ...[params]: ParamsOf<Name>): void {
  dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Opens one of the drawer's screens. Inbox stays beneath it, so it keeps its place and Back leads to it. */
export function openSection(name: RouteName): void {
  whenReady(() => {
    closeDrawer();
    if (navigationRef.getCurrentRoute()?.name === name) return;
    navigationRef.dispatch((stack) => {
      const inbox = stack.routes.slice(0, 1);
      const section = stack.routes.find((route) => route.name === name) ?? { name };
      const routes = name === 'Inbox' ? inbox : [...inbox, section];
      return { type: 'RESET', payload: { ...stack, routes, index: routes.length - 1 } };
    });
  });
}

/** Opens a chat: beside the list where there is room, otherwise as its own screen. */
export function openChat(conversationId: string, position?: string): void {
  whenReady(() => {
    const params = { conversationId, position };
    closeDrawer();
    if (Dimensions.get('window').width >= WIDTH.split) dispatch(StackActions.popTo('Inbox', params));
    else navigate('Chat', params);
  });
}

/** Opens a chat over the current screen at any width, so that Back finds that screen as it was. */
export function openChatOnTop(conversationId: string): void {
  navigate('Chat', { conversationId, onTop: true });
}

/** The chat that the screen in front names, if any. */
export function currentChat(): { id: string | undefined; isBesideList: boolean } {
  const route = (navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined) as
    | { name: string; params?: RouteParams['Inbox'] }
    | undefined;
  return { id: route?.params?.conversationId, isBesideList: route?.name === 'Inbox' };
}

/** Leaves the open chat, at either width. */
export function closeChat(): void {
  if (navigationRef.getCurrentRoute()?.name === 'Chat') goBack();
  else dispatch(StackActions.popTo('Inbox', {}));
}

export function openDrawer(): void {
  dispatch(DrawerActions.openDrawer());
}

function closeDrawer(): void {
  dispatch(DrawerActions.closeDrawer());
}
