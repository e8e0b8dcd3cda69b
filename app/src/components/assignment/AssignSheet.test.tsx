// The assign sheet under the phone presets, with the server's answers stood in for.

import { api } from '@team-inbox/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { client, store } from '../../services/client';
import { toast } from '../../services/toast';
import { initialState } from '../../stores/state';
import { aChat, aMember, byId, signedInAsAna } from '../../stores/testing/records';
import { renderInApp } from '../../testing/render';
import { AssignSheet } from './AssignSheet';

const send = jest.spyOn(client.http, 'send');
const moves = () => send.mock.calls.filter(([spec]) => spec === api.assign).map(([, input]) => input.body);
const press = (role, name) => act(async () => void fireEvent.press(screen.getByRole(role, { name })));

async function showSheet(chat, state = {}) {
  send
    .mockReset()
    .mockImplementation(async (spec, input) =>
      spec === api.assign
        ? { ...chat, seq: 9, assignee_id: input.body.member_id }
        : { members: [], departments: [] },
    );
  const members = byId(aMember('Ana'), aMember('Ben'), aMember('Cy'), aMember('Di', { status: 'invited' }));
  store.setState(
    { ...initialState, ...signedInAsAna({ role: 'agent' }), members, chats: byId(chat), ...state },
    true,
  );
  renderInApp(<AssignSheet conversationIds={[chat.id]} onClose={() => {}} />);
  await act(async () => {});
}

afterEach(() => act(() => toast.hide()));

test('a take-over is sent with the version that was agreed to, though the chat moves during the question', async () => {
  const chat = aChat('c', { assignee_id: 'Ben', assignment_version: 4 });
  await showSheet(chat);
  expect(screen.queryByText('Cy')).toBeNull();
  await press('radio', /^Me/);
  act(() => store.setState({ chats: byId({ ...chat, assignee_id: 'Cy', assignment_version: 5 }) }));
  await press('button', 'Take over');
  expect(moves()).toEqual([{ member_id: 'Ana', expected_version: 4 }]);
});

test('rows keep their order when a colleague goes off, who is then chosen only after a question', async () => {
  await showSheet(aChat('c'));
  const members = byId(aMember('Ana'), aMember('Ben', { availability: 'off' }), aMember('Cy'));
  act(() => store.setState({ members }));
  expect(screen.getAllByText(/^(Me|Ben|Cy)$/).map(({ props }) => props.children)).toEqual([
    'Me',
    'Ben',
    'Cy',
  ]);
  await press('radio', /^Ben/);
  expect(moves()).toEqual([]);
  await press('button', 'Assign anyway');
  expect(moves()).toMatchObject([{ member_id: 'Ben' }]);
});

test('namesakes are told apart by their addresses', async () => {
  const sam = (id) => aMember(id, { display_name: 'Sam Lee', email: `${id}@shop.example` });
  await showSheet(aChat('c'), { members: byId(aMember('Ana'), sam('sales'), sam('billing')) });
  await press('radio', /billing@shop.example/);
  expect(moves()).toMatchObject([{ member_id: 'billing' }]);
});

test('"Needs a reply" starts on for a customer who wrote today, and can be switched off', async () => {
  await showSheet(aChat('c', { waiting_since: null, last_inbound_at: new Date().toISOString() }));
  expect(screen.getByRole('switch', { name: 'Needs a reply', checked: true })).toBeTruthy();
  await press('switch', 'Needs a reply');
  await press('radio', /^Ben/);
  expect(moves()).toMatchObject([{ member_id: 'Ben', needs_reply: false }]);
});

test('offline, nothing is sent and the reason is given', async () => {
  await showSheet(aChat('c'), { connection: 'offline' });
  expect(screen.queryByText('Di')).toBeNull();
  await press('radio', /^Ben/);
  expect(screen.getByText('You are offline. This needs a connection.')).toBeTruthy();
  expect(moves()).toEqual([]);
});
