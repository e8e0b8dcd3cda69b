// Chat under the phone presets, on a seeded store with the server and the outbox stood in for.
import { HOUR } from '@team-inbox/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as audio from 'expo-audio';
import { Keyboard, Linking, Platform } from 'react-native';
import * as ui from '../../components/ui/Text';
import { knownNames, withNames } from '../../hooks/chat/knownNames';
import { client, outbox, store } from '../../services/client';
import { pickFiles, takePhoto } from '../../services/filePicker';
import { goBack, navigate } from '../../services/navigate';
import { requireGranted } from '../../services/permissions';
import { initialState } from '../../stores/state';
import { aChannel, aChat, aContact, aMessage, byId, signedInAsAna } from '../../stores/testing/records';
import { renderInApp } from '../../testing/render';
import { ChatView } from './ChatView';

jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri, size: 9 })) }));
jest.mock('../../services/filePicker', () => ({ pickFiles: jest.fn(), takePhoto: jest.fn() }));
jest.mock('../../components/ui/Text', () => {
  const actual = jest.requireActual('../../components/ui/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});

const send = jest.spyOn(client.http, 'send');
const sendMessage = jest.spyOn(outbox, 'sendMessage');
const sendNote = jest.spyOn(outbox, 'sendNote');
const sent = () => sendMessage.mock.calls.map(([, input]) => input);
const press = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const type = (text, label = 'Message') => fireEvent.changeText(screen.getByLabelText(label), text);
const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR).toISOString();
const out = (rest) => ({ direction: 'out', author_id: 'Ben', ...rest });
const file = (kind, rest) => ({
  kind,
  body: '',
  meta: { files: [{ id: 'f', kind, state: 'ready', ...rest }] },
});

async function showChat(messages = [{}], chat = {}, state = {}) {
  const items = messages.map((rest, index) => ({ type: 'message', data: aMessage(index, rest) }));
  const held = aChat('a', {
    contact: aContact('c', { name: 'Maya' }),
    last_inbound_at: hoursAgo(1),
    ...chat,
  });
  const threads = new Map([['a', { items, range: { from: '', to: null }, quoted: {} }]]);
  store.setState({ ...initialState, ...signedInAsAna(), chats: byId(held), threads, ...state }, true);
  renderInApp(<ChatView conversationId="a" />);
  await act(async () => {});
}

beforeEach(() => {
  jest.clearAllMocks();
  send.mockImplementation(() => new Promise(() => {}));
  sendMessage.mockResolvedValue();
  sendNote.mockResolvedValue();
  jest.spyOn(client.platform.storage.files, 'keep').mockResolvedValue();
});

test.each([
  [{ meta: { forwarded: true } }, 'Forwarded'],
  [{ meta: { edited_at: hoursAgo(1) } }, /^Edited/],
  [{ body: '', meta: { deleted: true } }, 'This message was deleted'],
  [{ meta: { story_reply: true } }, 'Replied to your story'],
  [{ meta: { ad: { headline: 'Spring sale' } } }, 'Spring sale'],
  [{ meta: { sender_name: 'Omar' } }, 'Omar'],
  [{ meta: { choice_id: 'yes' } }, 'Chose an option'],
  [{ meta: { reactions: { one: '👍', two: '👍' } } }, '👍 2'],
  [{ meta: { reply_to_id: 'unknown' } }, 'An earlier message'],
  [{ kind: 'form', meta: { form: [{ name: 'Size', value: 'Large' }] } }, 'Large'],
  [{ kind: 'order', meta: { order: { items: [], total: 9, currency: 'coins' } } }, '9 coins'],
  [{ kind: 'contact', meta: { contacts: [{ name: 'Desk', phones: ['+1 555'], emails: [] }] } }, '+1 555'],
  [{ kind: 'unsupported', body: '' }, /cannot be shown here/],
  [{ kind: 'notice', body: 'Number changed' }, /^Number changed/],
  [file('document', { filename: 'bill.pdf', size: 2048 }), '2 kB'],
  [file('audio', { voice: true }), 'Voice message'],
  [file('image', { state: 'copying' }), 'Fetching…'],
  [file('video', { state: 'failed' }), /could not be fetched/],
  [out({ author_id: null, meta: { source: 'bot' } }), 'Bot'],
  [out({ author_id: null, meta: { source: 'broadcast' } }), 'Broadcast'],
  [out({ meta: { choices: [{ id: '1', title: 'Book a visit' }] } }), 'Book a visit'],
  [out({ kind: 'template', meta: { template: { name: 'welcome' } } }), 'Template · welcome'],
])('%j shows %s', async (message, words) => {
  await showChat([message]);
  expect(screen.getByText(words)).toBeTruthy();
});

test('ticks have names, and unsent entries follow with a clock or their reason', async () => {
  const entry = (client_id, refusal) => ({
    type: 'message',
    input: { body: client_id },
    client_id,
    refusal,
    conversation_id: 'a',
    created_at: hoursAgo(0),
  });
  const outgoing = [entry('waits', null), entry('refused', { code: 'window_closed', message: 'Too late' })];
  await showChat(
    ['sent', 'delivered', 'read'].map((status) => out({ status })),
    {},
    { outbox: outgoing },
  );
  for (const name of ['Sent', 'Delivered', 'Read', 'Queued', 'Failed'])
    expect(screen.getByRole('img', { name })).toBeTruthy();
  expect(screen.getByText('Not sent. Too late')).toBeTruthy();
});

test('the unread line says how many were waiting, and they are read once in view', async () => {
  await showChat([{}, {}, {}], { unread_count: 2, unread_from: '000001', preview: { position: '000002' } });
  await waitFor(() => expect(store.getState().localReads.get('a')).toMatchObject({ count: 2 }), {
    timeout: 20_000,
  });
  expect(screen.getByText('2 unread messages')).toBeTruthy();
});

test('typing redraws only the composer', async () => {
  await showChat([{}, out({})]);
  const drawnTexts = () => ui.Text.mock.calls.map(([{ children }]) => String(children));
  expect(drawnTexts()).toEqual(expect.arrayContaining(['Maya', 'message 0', 'Ben']));
  ui.Text.mockClear();
  for (const text of ['H', 'He', 'Hey']) type(text);
  expect(new Set(drawnTexts())).toEqual(new Set(['Send and archive']));
  expect(store.getState().drafts.get('a').text).toBe('Hey');
});

test('a long press quotes, and a double tap on Send sends once', async () => {
  await showChat([{ external_id: 'wamid.1' }]);
  fireEvent(screen.getByText('message 0'), 'longPress');
  await press('Reply');
  type(' Yes ');
  const button = screen.getByRole('button', { name: 'Send' });
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  expect(sendMessage.mock.calls).toEqual([
    ['a', { kind: 'text', body: 'Yes', reply_to_id: 'm0' }, undefined],
  ]);
});

test('text that could not be saved comes back, and a note comes back as a note', async () => {
  await showChat();
  sendMessage.mockRejectedValue(new Error('Disk full'));
  type('Hello');
  await press('Send');
  expect(screen.getByLabelText('Message').props.value).toBe('Hello');

  sendNote.mockRejectedValue(new Error('Disk full'));
  await press('Internal note', 'switch');
  type('Careful', 'Note');
  await press('Add note');
  expect(store.getState().drafts.get('a')).toMatchObject({
    text: 'Careful',
    note: true,
    other_text: 'Hello',
  });
});

test('a note never becomes a caption, and Reply leaves it a note', async () => {
  await showChat([{ external_id: 'wamid.1' }]);
  await press('Internal note', 'switch');
  fireEvent(screen.getByText('message 0'), 'longPress');
  await press('Reply');
  type('Looks like fraud', 'Note');
  await press('Write reply');
  pickFiles.mockResolvedValue([{ uri: 'file:///a', name: 'a.pdf', mime_type: 'application/pdf', size: 9 }]);
  await press('Attach');
  await press(/^Document/);
  await press('Send');
  expect(sent()).toEqual([{ kind: 'document', body: '', reply_to_id: 'm0' }]);
  await press('Internal note', 'switch');
  expect(screen.getByLabelText('Note').props.value).toBe('Looks like fraud');
});

test('the send time comes back with a cancelled message, and stays after a card', async () => {
  const send_at = hoursAgo(-2);
  await showChat([out({ status: 'cancelled', send_at })]);
  fireEvent(screen.getByText('message 0'), 'longPress');
  await press('Edit and send again');
  await press('Attach');
  await press(/^Contact card/);
  await act(async () => [type('Desk', 'Name'), type('abc', 'Phone')]);
  const schedule = () => act(async () => fireEvent.press(screen.getByText('Schedule')));
  await schedule();
  expect(screen.getByText(/Enter a phone number in digits/)).toBeTruthy();
  await act(async () => type('(020) 7946-0958 ext. 12', 'Phone'));
  await schedule();
  await press('Schedule');
  expect(sent()).toMatchObject([
    { kind: 'contact', send_at },
    { body: 'message 0', send_at },
  ]);
  expect(store.getState().drafts.size).toBe(0);
});

test.each([
  [{ text: '/huors' }, 'Send anyway'],
  [{ text: 'Your code is {{code}}' }, 'Send anyway'],
  [{ text: 'Good morning', send_at: hoursAgo(1) }, 'Send now'],
])('%j is sent only after a question', async (draft, yes) => {
  await showChat([{}], {}, { drafts: new Map([['a', draft]]) });
  await press(/^(Send|Schedule)$/);
  await press('Keep editing');
  expect(sent()).toEqual([]);
  await press(/^(Send|Schedule)$/);
  await press(yes);
  expect(sent()).toEqual([{ kind: 'text', body: draft.text }]);
});

test('a draft that the window has closed on can be changed, or kept as a note', async () => {
  await showChat([{}], { last_inbound_at: hoursAgo(25) }, { drafts: new Map([['a', { text: 'Too late' }]]) });
  expect(screen.getByLabelText('Message').props.editable).toBe(true);
  await press('Send');
  await press('Keep your draft as a note');
  type('Too @b late', 'Note');
  await press('Ben', 'menuitem');
  await press('Add note');
  expect([sent(), sendNote.mock.calls]).toEqual([
    [],
    [['a', { body: 'Too @Ben late', mention_ids: ['Ben'] }]],
  ]);
});

test('a sheet puts the keyboard away, and neither it nor a question shows over another screen', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await showChat([{}], { assignee_id: 'Ben' });
  await press('Attach');
  expect(dismiss).toHaveBeenCalledTimes(1);
  await press(/^Location/);
  await act(async () => type('52.5, 13.4', 'Coordinates'));
  await act(async () => void fireEvent.press(screen.getByText('Send')));
  expect(screen.getByText(/the chat stays with Ben/)).toBeTruthy();

  await act(async () => navigate('Chat', { conversationId: 'b' }));
  expect(screen.queryByText(/^Coordinates$|stays with Ben/, { includeHiddenElements: true })).toBeNull();
  await act(async () => goBack());
  expect(screen.getByDisplayValue('52.5, 13.4')).toBeTruthy();
  expect(sent()).toEqual([]);
});

test('on Instagram a closed window offers no template, and a note still works', async () => {
  const channels = byId(aChannel('Support', { kind: 'instagram' }));
  await showChat([{}], { last_inbound_at: hoursAgo(25) }, { channels });
  expect(screen.getByText(/Instagram has no templates/)).toBeTruthy();
  expect(screen.getByLabelText('Message').props.editable).toBe(false);
  expect(screen.queryByRole('button', { name: /template/i })).toBeNull();
  await press('Internal note', 'switch');
  type('Ask @b', 'Note');
  await press('Ben', 'menuitem');
  await press('Add note');
  expect(sendNote).toHaveBeenCalledWith('a', { body: 'Ask @Ben', mention_ids: ['Ben'] });
});

test('text follows audio, which has no caption, and too long a text is held back', async () => {
  await showChat();
  const memo = { uri: 'file:///memo', name: 'memo.m4a', mime_type: 'audio/x-m4a', size: 9 };
  pickFiles.mockResolvedValue([memo]);
  await press('Attach');
  await press(/^Audio/);
  type('x'.repeat(4097));
  expect(screen.getByText(/at most 4,096 characters/)).toBeTruthy();
  await press('Send');
  type('Listen');
  await press('Send');
  expect(sendMessage.mock.calls).toEqual([
    ['a', { kind: 'audio' }, { ...memo, mime_type: 'audio/mp4', copy_id: expect.stringMatching(/\.m4a$/) }],
    ['a', { kind: 'text', body: 'Listen' }, undefined],
  ]);
});

test('the camera option explains a refused permission', async () => {
  await showChat();
  takePhoto.mockImplementation(async () => requireGranted('camera', { granted: false }));
  await press('Attach');
  await press(/^Camera/);
  await press('Attach');
  expect(screen.getByText(/may not use the camera\. Allow it in your phone’s settings/)).toBeTruthy();
});

test('a refused microphone is explained, and once allowed a recording goes as AAC', async () => {
  const recorder = {
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    uri: 'file:///take',
  };
  audio.useAudioRecorder.mockReturnValue(recorder);
  audio.useAudioRecorderState.mockReturnValue({ durationMillis: 3000 });
  await showChat([{}], {}, { chatOnScreen: 'a' });
  audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Record a voice message');
  expect(screen.getByText(/may not use the microphone/)).toBeTruthy();
  expect(recorder.record).not.toHaveBeenCalled();

  audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  await press('Record a voice message');
  expect(recorder.record).toHaveBeenCalledTimes(1);
  await press('Stop');
  await press('Send');
  expect(sendMessage.mock.calls).toMatchObject([
    ['a', { kind: 'audio' }, { uri: 'file:///take', mime_type: 'audio/mp4', voice: true }],
  ]);
  expect(audio.setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test.each([
  [{ name: '🌸 Dr María-José Ruiz' }, 'Hi María-José'],
  [{ name: 'Instagram customer', has_name: false }, 'Hi {{First_Name}}'],
  [{ name: 'maya.92', handle: 'maya.92' }, 'Hi {{First_Name}}'],
  [{ name: '+15555550101' }, 'Hi {{First_Name}}'],
])('a quick reply greets %j with "%s"', (contact, greeting) => {
  store.setState(signedInAsAna());
  const filled = withNames('Hi {{First_Name}}, {{ agent_name }} here', knownNames(aContact('c', contact)));
  expect(filled).toBe(`${greeting}, Ana here`);
});

test('retrying a message that is known to have arrived asks first', async () => {
  await showChat([out({ status: 'failed', reached: 'delivered', error: 'The provider gave up' })]);
  const retries = () => send.mock.calls.filter(([spec]) => spec.path === '/messages/:id/retry');
  await press('Retry');
  expect(retries()).toEqual([]);
  await press('Send again');
  expect(retries()[0][1]).toEqual({ params: { id: 'm0' }, body: { confirmed: true } });
});

test("a location opens in the phone's own maps", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await showChat([{ kind: 'location', meta: { location: { latitude: 1, longitude: 2, name: 'Shop' } } }]);
  await press(/^Shop/);
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 'https://maps.apple.com/?ll=1,2&q=1,2' : 'geo:1,2?q=1,2',
  );
});
