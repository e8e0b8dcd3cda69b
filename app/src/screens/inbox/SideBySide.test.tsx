// The Inbox with a chat beside it.
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ui from '../../components/ui/Text';
import { client, store } from '../../services/client';
import { filterKey } from '../../stores/slices/inbox';
import { initialState } from '../../stores/state';
import { aChat, aContact, aMessage, byId, signedInAsAna } from '../../stores/testing/records';
import { renderInApp } from '../../testing/render';
import { InboxScreen } from './InboxScreen';

jest.mock('../../theme/layout', () => ({
  useIsWide: () => true,
  useIsSplit: () => true,
  useFitsCustomer: () => false,
}));
jest.mock('../../components/ui/Text', () => {
  const actual = jest.requireActual('../../components/ui/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});

test("typing redraws the composer and not the chat's row, which shows the draft once the chat is left", async () => {
  jest.useFakeTimers();
  jest.spyOn(client.http, 'send').mockImplementation(() => new Promise(() => {}));
  const chat = aChat('a', {
    contact: aContact('c', { name: 'Maya' }),
    last_inbound_at: new Date().toISOString(),
  });
  const thread = {
    items: [{ type: 'message', data: aMessage(0) }],
    range: { from: '', to: null },
    quoted: {},
  };
  const lists = new Map([[filterKey({}), { filter: {}, floor: null }]]);
  store.setState(
    { ...initialState, ...signedInAsAna(), chats: byId(chat), lists, threads: new Map([['a', thread]]) },
    true,
  );
  renderInApp(<InboxScreen route={{ params: { conversationId: 'a' } }} />);
  await screen.findByLabelText('Message');
  // Parts of a chat follow its first frame.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByLabelText(/^Maya,/)).toBeTruthy();

  ui.Text.mockClear();
  for (const text of ['H', 'He', 'Hey']) fireEvent.changeText(screen.getByLabelText('Message'), text);
  const drawn = ui.Text.mock.calls.map(([{ children }]) => String(children));
  expect(new Set(drawn)).toEqual(new Set(['Send and archive']));

  screen.rerender(<InboxScreen route={{ params: {} }} />);
  expect(await screen.findByLabelText(/^Maya, Draft.*Hey/)).toBeTruthy();
});
