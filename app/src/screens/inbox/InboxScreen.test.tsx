// The Inbox under the phone presets, on a seeded store with the server's answers stood in for.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ApiError } from '../../api/errors';
import { hitSnippet } from '../../components/inbox/hitSnippet';
import { client, store } from '../../services/client';
import { navigate, openChat } from '../../services/navigate';
import { filterKey } from '../../stores/slices/inbox';
import { initialState } from '../../stores/state';
import { aChannel, aChat, aContact, at, byId, signedInAsAna } from '../../stores/testing/records';
import { renderInApp } from '../../testing/render';
import { InboxScreen } from './InboxScreen';

jest.mock('../chat/ChatView', () => ({ ChatView: () => null }));
jest.mock('../../services/navigate', () => ({
  ...jest.requireActual('../../services/navigate'),
  navigate: jest.fn(),
  openChat: jest.fn(),
}));

const preview = { message_id: 'm', position: '1', direction: 'in', kind: 'text', status: 'delivered' };
const maria = aChat('maria', {
  contact: aContact('c1', { name: 'María', tags: ['vip'] }),
  unread_count: 2,
  last_message_at: at(5),
  waiting_since: at(5),
  preview: { ...preview, body: 'Where is\nmy parcel?' },
});
const omar = aChat('omar', {
  contact: aContact('c2', { name: 'Omar' }),
  assignee_id: 'Ana',
  new_to_assignee: true,
  preview: { ...preview, kind: 'image', body: '' },
});

const send = jest.spyOn(client.http, 'send');
const row = (name) => screen.queryByLabelText(new RegExp(`^${name},`));
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function showInbox(state = {}) {
  const lists = [{}, { assignee: 'me' }, { is_group: true }].map((filter) => [
    filterKey(filter),
    { filter, floor: null },
  ]);
  store.setState(
    { ...initialState, ...signedInAsAna(), chats: byId(maria, omar), lists: new Map(lists), ...state },
    true,
  );
  renderInApp(<InboxScreen route={{ params: undefined }} />);
  await act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(at(25)) });
  jest.clearAllMocks();
  send.mockResolvedValue({ items: [], next_cursor: null });
});

test('a row says who, what, how long they have waited and whose chat it is, and opens it', async () => {
  await showInbox();
  expect(row('María')).toHaveAccessibleName(
    /2 unread, Where is my parcel\?, .*Waiting 20 min, Unassigned, Support, Tags: vip/,
  );
  expect(row('Omar')).toHaveAccessibleName(/New to you, Photo, .*Assigned to you/);
  fireEvent.press(row('María'));
  expect(openChat).toHaveBeenCalledWith('maria', undefined);
});

test('tabs and filters narrow the list, and an empty one offers the way back', async () => {
  await showInbox();
  await press('button', 'Filters');
  await press('radio', 'Groups');
  await press('button', 'Show chats');
  expect(screen.getByText('No chats match these filters')).toBeOnTheScreen();
  await press('button', 'Clear filters');
  await press('tab', /Assigned to me/);
  expect(row('Omar')).toBeOnTheScreen();
  expect(row('María')).toBeNull();
});

test('archiving shows at once, and a refusal brings the row back with the reason', async () => {
  await showInbox();
  const answer = {};
  send.mockReturnValue(new Promise((_, reject) => Object.assign(answer, { reject })));
  fireEvent(row('María'), 'accessibilityAction', { nativeEvent: { actionName: 'archive' } });
  expect(row('María')).toBeNull();
  await act(async () => answer.reject(new ApiError(403, { code: 'forbidden', message: 'Not allowed' })));
  expect(row('María')).toBeOnTheScreen();
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

test('a long press leads to selecting several chats', async () => {
  await showInbox();
  fireEvent(row('María'), 'longPress');
  await press('button', 'Select');
  await press('checkbox', /^Omar/);
  expect(screen.getByRole('button', { name: 'Assign 2 chats' })).toBeEnabled();
});

test('offline, search goes through the chats on the device', async () => {
  await showInbox({ connection: 'offline' });
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search chats'), 'MARIA'));
  expect(row('María')).toBeOnTheScreen();
  expect(row('Omar')).toBeNull();
});

test.each([
  ['admin', 1],
  ['agent', 0],
])('a credential failure shows an %s %i banner', async (role, banners) => {
  await showInbox({ ...signedInAsAna({ role }), channels: byId(aChannel('Support', { status: 'error' })) });
  expect(screen.queryAllByText(/Support cannot send/)).toHaveLength(banners);
});

test('with no channel, an admin is led to connect one', async () => {
  await showInbox({ ...signedInAsAna({ role: 'admin' }), channels: new Map() });
  expect(screen.getByText('Connect a channel')).toBeOnTheScreen();
  await press('button', 'Open Channels');
  expect(navigate).toHaveBeenCalledWith('Channels');
});

test("denied notifications link to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await showInbox({ pushPermission: 'denied' });
  await press('button', 'Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a search hit is cut around the word, whatever its case and accents', () => {
  const snippet = hitSnippet('Good morning, I would like a table at the *Café* tonight', 'cafe');
  expect(snippet).toEqual(['…a table at the ', 'Café', ' tonight']);
});
