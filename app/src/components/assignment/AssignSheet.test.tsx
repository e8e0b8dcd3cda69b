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
      spec === api.assign ? { ...chat, seq: 9, assignee_id: input.body.member_id } : { members: [] },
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

test('offline, nothing is sent and the reason is given', async () => {
  await showSheet(aChat('c'), { connection: 'offline' });
  expect(screen.queryByText('Di')).toBeNull();
  await press('radio', /^Ben/);
  expect(screen.getByText('You are offline. This needs a connection.')).toBeTruthy();
  expect(moves()).toEqual([]);
});
