import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Providers } from '../components/Providers';
import { store } from '../services/client';
import { goBack, navigate, navigationRef, openChat } from '../services/navigate';
import { linking } from './linking';
import { MainNavigator } from './MainNavigator';

jest.mock('./screens', () => {
  const names = require('../services/routes').ROUTE_NAMES;
  const Broken = () => {
    throw new Error('cannot draw');
  };
  return {
    SCREENS: Object.fromEntries(names.map((name) => [name, name === 'Templates' ? Broken : () => null])),
  };
});

const resize = (width) =>
  act(async () => Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } }));
const stack = () =>
  navigationRef
    .getRootState()
    .routes[0].state.routes.map(({ name, params }) =>
      [name, params?.conversationId].filter(Boolean).join(' '),
    );

async function launch(role, width) {
  await resize(width);
  store.setState({
    me: { id: 'm', role, display_name: 'Ana', availability: 'available' },
    workspace: { id: 'w', name: 'Shop' },
  });
  await renderAsync(
    <Providers scheme="light">
      <MainNavigator />
    </Providers>,
  );
}

test('a chat asked for before the navigator exists opens over Inbox', async () => {
  openChat('c1');
  await launch('agent', 390);
  expect(stack()).toEqual(['Inbox', 'Chat c1']);
  await act(async () => goBack());
  expect(stack()).toEqual(['Inbox']);
});

test('a chat opens beside the list on a wide screen, and follows a resize', async () => {
  await launch('agent', 1280);
  await act(async () => navigate('Contacts'));
  await act(async () => openChat('c1'));
  expect(stack()).toEqual(['Inbox c1']);
  await resize(390);
  expect(stack()).toEqual(['Inbox', 'Chat c1']);
  await resize(1280);
  expect(stack()).toEqual(['Inbox c1']);
});

test('an agent has no link to the admins’ screens', async () => {
  await launch('agent', 1280);
  expect(screen.getByRole('link', { name: 'Contacts' })).toBeTruthy();
  for (const name of ['Team', 'Routing', 'Broadcasts', 'Bot flows'])
    expect(screen.queryByRole('link', { name })).toBeNull();
});

test('the drawer’s screens replace each other above Inbox', async () => {
  await launch('admin', 1280);
  for (const name of ['Team', 'Routing'])
    await act(async () => fireEvent.press(screen.getByRole('link', { name })));
  expect(stack()).toEqual(['Inbox', 'Routing']);
});

test('a screen that fails to draw leaves the rest working', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch('admin', 1280);
  await act(async () => navigate('Templates'));
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByRole('link', { name: 'Inbox' })));
  expect(stack()).toEqual(['Inbox']);
  logged.mockRestore();
});

test('a link opens its screen above those that Back should lead to', async () => {
  const open = (path) =>
    linking.getStateFromPath(path, linking.config)?.routes[0].state.routes.map(({ name }) => name);
  await resize(1280);
  expect(open('/app/chats/c1')).toEqual(['Inbox']);
  await resize(390);
  expect(open('app/settings/channels')).toEqual(['Inbox', 'Settings', 'Channels']);
  expect(open('/app/chats/c1')).toEqual(['Inbox', 'Chat']);
  expect(open('/app/nowhere')).toBeUndefined();
});
