// The local PushService on a phone, against a stand-in for the system's notification centre.
import { aNotification, at, signedInAsAna } from '../stores/testing/records';

let mockShown = new Map();
let mockPermission = {};
let mockLaunchedBy = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse() {},
  getLastNotificationResponse: () => mockLaunchedBy,
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPresentedNotificationsAsync: async () => [...mockShown.values()].map((request) => ({ request })),
  scheduleNotificationAsync: jest.fn(async (request) => mockShown.set(request.identifier, request)),
  dismissNotificationAsync: async (identifier) => mockShown.delete(identifier),
}));

const settle = () => jest.advanceTimersByTimeAsync(1100);
const alert = (id, rest) => ({ type: 'notification.updated', data: aNotification(id, rest) });
const gatewayPush = (id) => ({
  identifier: `remote-${id}`,
  content: { data: {} },
  trigger: { type: 'push', payload: { notification_id: id, conversation_id: `chat-${id}` } },
});

async function launch(me = {}, { gateway = false } = {}) {
  jest.resetModules();
  const client = require('../client/createClient').createClient({ storage: {}, defaultServerUrl: '' });
  const call = jest.fn(async () => ({ gateway }));
  const push = require('./push');
  push.startPush({ ...client, call });
  client.store.setState({ ...signedInAsAna(me), connection: 'online', syncCount: 1 });
  await settle();
  async function receive(...events) {
    const before = client.store.getState();
    client.dispatch(events);
    client.sync.events.emit(events, before);
    await settle();
  }
  return { push, client, call, receive, system: require('expo-notifications') };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'info').mockReset().mockImplementation();
  mockShown = new Map();
  mockPermission = { granted: true };
  mockLaunchedBy = null;
});

test('an alert is shown, replaced in place, and withdrawn with its badge', async () => {
  const { receive, system } = await launch();
  await receive(alert('n'));
  await receive(alert('n', { seq: 2, at: at(1), body: 'Hello?' }));
  expect([...mockShown.values()].map(({ content }) => content.body)).toEqual(['Hello?']);
  expect(system.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
  expect(console.info.mock.calls.join()).toBe(Array(2).fill('[push] n for member Ana, chat chat-n').join());

  await receive({ type: 'notification.deleted', seq: 3, data: { id: 'n' } });
  expect(mockShown.size).toBe(0);
  expect(system.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
});

test("nothing alerts without news, for the chat on screen, for a muted kind or for another's list", async () => {
  const { receive, client, system } = await launch({
    preferences: { muted_kinds: ['mention'], show_previews: false },
  });
  await receive(alert('n'));
  client.store.setState({ chatOnScreen: 'chat-open' });
  await receive(
    alert('n', { seq: 2, seen_by: ['Ben'] }),
    alert('open'),
    alert('muted', { kind: 'mention' }),
    alert('admins', { member_id: null, audience: 'admins' }),
  );
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(mockShown.get('n').content.body).toBe('');
});

test('a catch-up becomes one summary', async () => {
  const { receive } = await launch();
  await receive(...Array.from({ length: 30 }, (_, index) => alert(`n${index}`)));
  expect([...mockShown.values()].map(({ content }) => content.title)).toEqual([
    '30 notifications are waiting',
  ]);
});

test("a gateway's push and the local one never both show", async () => {
  const { receive, client, system } = await launch();
  mockShown.set('remote-n', gatewayPush('n'));
  await receive(alert('n'));
  expect([...mockShown.keys()]).toEqual(['remote-n']);

  const { handleNotification } = system.setNotificationHandler.mock.calls[0][0];
  expect((await handleNotification({ request: gatewayPush('m') })).shouldShowBanner).toBe(false);
  client.store.setState({ connection: 'offline' });
  expect((await handleNotification({ request: gatewayPush('m') })).shouldShowBanner).toBe(true);
});

test.each([
  [true, 0],
  [false, 1],
])(
  'behind other apps, with a gateway %s, the very first alert shows %i local copies',
  async (gateway, copies) => {
    const { receive } = await launch({}, { gateway });
    require('react-native').AppState.currentState = 'background';
    await receive(alert('n'));
    expect(mockShown.size).toBe(copies);
  },
);

test('the tap that launched the app opens its chat once there is a navigator', async () => {
  mockLaunchedBy = { notification: { request: gatewayPush('n') } };
  const { push } = await launch();
  const open = jest.fn();
  push.onPushOpen(open);
  expect(open.mock.calls).toEqual([[{ conversationId: 'chat-n' }]]);
});

test('permission is asked only on request, and the device is registered once it is given', async () => {
  mockPermission = { granted: false, canAskAgain: true };
  const { push, client, call, system } = await launch();
  const { OS } = require('react-native').Platform;
  expect(client.store.getState().pushPermission).toBe('undetermined');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(call).not.toHaveBeenCalled();
  expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(OS === 'android' ? 1 : 0);

  await push.requestPushPermission();
  await settle();
  expect(call.mock.calls.map(([, input]) => input.body)).toEqual([
    { push_token: 'device-token', platform: OS },
  ]);
});
