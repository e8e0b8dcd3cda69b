// The local PushService on a phone, against a stand-in for the system's notification centre.
import { aNotification, at, signedInAsAna } from '../stores/testing/records';

let mockShown = new Map();
let mockPermission = {};
let mockLaunchedBy = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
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

// No time passes, as for an Android app whose timers are suspended.
const settle = () => jest.advanceTimersByTimeAsync(0);
const titles = () => [...mockShown.values()].map(({ content }) => content.title);
const alert = (id, rest) => ({ type: 'notification.updated', data: aNotification(id, rest) });
const gatewayPush = (id, data = { conversation_id: `chat-${id}` }) => ({
  identifier: `remote-${id}`,
  content: { data: {} },
  trigger:
    require('react-native').Platform.OS === 'ios'
      ? { type: 'push', payload: { notification_id: id, ...data } }
      : { type: 'push', remoteMessage: { data: { notification_id: id, ...data } } },
});

async function launch(me = {}, { gateway = false } = {}) {
  jest.resetModules();
  const client = require('../client/createClient').createClient({ storage: {}, defaultServerUrl: '' });
  const call = jest.fn(async () => ({ gateway }));
  const push = require('./push');
  const send = jest.fn();
  push.startPush({ ...client, call, sync: { ...client.sync, send } });
  client.store.setState({ ...signedInAsAna(me), connection: 'online', syncCount: 1 });
  await settle();
  async function receive(...events) {
    const before = client.store.getState();
    client.dispatch(events);
    client.sync.events.emit(events, before);
    await settle();
  }
  function goBehind() {
    require('react-native').AppState.currentState = 'background';
    client.store.setState({ inFront: false });
  }
  const banner = () =>
    require('./alertBanner')
      .useAlertBanner.getState()
      .pushes.map(({ title }) => title);
  return { push, client, call, send, receive, goBehind, banner, system: require('expo-notifications') };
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
    const { receive, goBehind, send } = await launch({}, { gateway });
    goBehind();
    await receive(alert('n'));
    expect([mockShown.size, send.mock.calls.length]).toEqual([copies, copies]);
  },
);

test('behind other apps each of several alerts shows, and a rush sounds once', async () => {
  const { receive, goBehind, banner, system } = await launch();
  goBehind();
  for (const id of ['a', 'b', 'c']) await receive(alert(id));
  jest.setSystemTime(Date.now() + 10_000);
  await receive(alert('d'));
  expect([...mockShown.values()].map(({ content }) => content.sound)).toEqual([
    'chime.wav',
    false,
    false,
    'chime.wav',
  ]);
  expect(system.setBadgeCountAsync).toHaveBeenLastCalledWith(4);
  expect(banner()).toEqual([]);
});

test('opening a chat takes it out of the banner, before it is read', async () => {
  const { receive, banner, client } = await launch();
  await receive(alert('n', { title: 'Maya', conversation_id: 'hers' }));
  client.store.setState({ chatOnScreen: 'another' });
  expect(banner()).toEqual(['Maya']);
  client.store.setState({ chatOnScreen: 'hers' });
  expect(banner()).toEqual([]);
});

test('without permission, an alert counts as shown only once the app is in front', async () => {
  mockPermission = { granted: false };
  const { receive, goBehind, banner, client, send } = await launch();
  goBehind();
  await receive(alert('n', { title: 'Maya' }));
  expect(send).not.toHaveBeenCalled();
  client.store.setState({ inFront: true });
  expect([banner(), send.mock.calls]).toEqual([['Maya'], [[{ type: 'shown' }]]]);
});

test('someone who is off hears nothing, and gets one summary on return, silent if they wish', async () => {
  const preferences = { muted_kinds: [], sound: false };
  const { receive, client, banner } = await launch({ availability: 'off', preferences });
  await receive(alert('a'), alert('b'), {
    type: 'notifications.inherited',
    data: { chats: { Ana: 0, Ben: 3 } },
  });
  expect([titles(), banner()]).toEqual([[], []]);
  await receive(
    { type: 'member.updated', data: { ...client.store.getState().me, seq: 9, availability: 'available' } },
    { type: 'notifications.inherited', data: { chats: { Ana: 2 } } },
  );
  expect([titles(), banner()]).toEqual(Array(2).fill(['2 chats need your attention']));
  expect(mockShown.get('summary').content.sound).toBe(false);
});

test.each([null, 'removed'])(
  'once signed out (reason: %s), nothing is left and nothing more shows',
  async (signedOutReason) => {
    const { receive, client, banner, system } = await launch();
    mockShown.set('remote-a', gatewayPush('a'));
    await receive(alert('a'), alert('b'));
    client.session.close({ me: null, accountStatus: 'signed_out', signedOutReason });
    await receive(alert('late'));
    expect([mockShown.size, banner()]).toEqual([0, []]);
    expect(system.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
  },
);

test.each([{ conversation_id: 'chat', position: '17-a' }, { group_id: 'n' }, {}])(
  'the tap that launched the app opens %j once there is a navigator',
  async (target) => {
    mockLaunchedBy = { notification: { request: gatewayPush('n', target) } };
    const { push } = await launch();
    const open = jest.fn();
    push.onPushOpen(open);
    expect(open.mock.calls).toEqual([[target]]);
  },
);

test('the server hears of each coming to the front, but not of a reconnection', async () => {
  const { client } = await launch();
  const call = jest.fn(async () => {});
  require('../client/appUse').reportAppUse({ ...client, call });
  const changes = [
    { syncCount: 2 },
    { syncCount: 3 },
    { inFront: false },
    { syncCount: 4 },
    { inFront: true },
  ];
  for (const change of changes) client.store.setState(change);
  expect(call.mock.calls.map(([{ path }]) => path)).toEqual(['/me/active', '/me/active']);
});

test('permission is asked only on request, and the device is registered only while it is given', async () => {
  mockPermission = { granted: false, canAskAgain: true };
  const { push, client, call, system } = await launch();
  const { OS } = require('react-native').Platform;
  expect(client.store.getState().pushPermission).toBe('undetermined');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  const methods = () => call.mock.calls.map(([{ method }]) => method);
  expect(methods()).not.toContain('POST');
  expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(OS === 'android' ? 3 : 0);

  call.mockClear();
  mockPermission = { granted: true };
  await push.requestPushPermission();
  await settle();
  expect(call.mock.calls.map(([, input]) => input.body)).toEqual([
    { push_token: 'device-token', platform: OS },
  ]);

  mockPermission = { granted: false };
  for (const inFront of [false, true]) client.store.setState({ inFront });
  await settle();
  expect(methods()).toEqual(['POST', 'DELETE']);
});
