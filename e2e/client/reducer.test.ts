// The reducer against orders of arrival that a real server gives only now and then.
import { inboxSortKey } from '@team-inbox/contract';
import { expect, test } from 'vitest';
import { trimChats, trimThread } from '../../app/src/client/trim';
import { reduce } from '../../app/src/realtime/reducer';
import { itemsInRange } from '../../app/src/stores/slices/threads';
import { initialState } from '../../app/src/stores/state';
import {
  aChat,
  aContact,
  aMember,
  aMessage,
  aNotification,
  at,
  signedInAsAna,
} from '../../app/src/stores/testing/records';
import { listedNotifications, listSelector } from '../../app/src/stores/views';

const start = { ...initialState, ...signedInAsAna() };
const after = (...updates) => updates.reduce((state, update) => reduce(state, [update]), start);
const chatEvent = (data) => ({ type: 'conversation.updated', data });
const listed = (state, filter = {}) => listSelector(filter)(state).map(({ id }) => id);

function listPage(items, { more = false, from = undefined, filter = {} } = {}) {
  return {
    type: 'list.page',
    filter,
    after: from,
    page: { items, next_cursor: more ? inboxSortKey(items.at(-1)) : null },
  };
}

const tracked = { type: 'thread.tracked', chatId: 'a' };
const shownRows = (state) => itemsInRange(state.threads.get('a')).map(({ data }) => data.id);

function threadPage(numbers, { live = false, jump = true } = {}) {
  const items = numbers.map((number) => ({ type: 'message', data: aMessage(number) }));
  const covers = { from: items[0].data.position, to: live ? null : items.at(-1).data.position };
  return { type: 'thread.page', page: { chatId: 'a', items, quoted: [], covers, jump } };
}

test('a slow page undoes neither a newer chat nor a newer contact', () => {
  const state = after(
    chatEvent(aChat('a', { seq: 5, assignee_id: 'Ben' })),
    { type: 'contact.updated', data: aContact('contact-b', { seq: 6, name: 'Renamed' }) },
    listPage([aChat('a', { seq: 4 }), aChat('b', { seq: 4 })]),
  );
  expect(state.chats.get('a').assignee_id).toBe('Ben');
  expect(state.chats.get('b').contact.name).toBe('Renamed');
});

test('a slow page brings back nothing that was deleted', () => {
  const state = after(
    { type: 'contact.deleted', seq: 7, data: { id: 'contact-a' } },
    { type: 'notification.deleted', seq: 8, data: { id: 'n' } },
    listPage([aChat('a'), aChat('b')]),
    { type: 'listing', listing: { asOf: 2, notifications: [aNotification('n')] } },
  );
  expect(listed(state)).toEqual(['b']);
  expect(listedNotifications(state)).toEqual([]);
});

test('a list ends where its pages do, whatever events bring from further down', () => {
  const [a, b, c, d] = [40, 30, 20, 10].map((minute, index) =>
    aChat('abcd'[index], { last_message_at: at(minute) }),
  );
  const first = [listPage([a, b], { more: true }), chatEvent(d)];
  const rest = listPage([c, d], { from: inboxSortKey(b) });
  expect(listed(after(...first))).toEqual(['a', 'b']);
  expect(listed(after(...first, rest, listPage([a, b], { more: true })))).toEqual(['a', 'b', 'c', 'd']);

  const full = after(...first, rest);
  const trimmed = { ...full, ...trimChats(full, 2, 8) };
  expect(listed(reduce(trimmed, [chatEvent(d)]))).toEqual(['a', 'b']);
});

test('a tag list is fetched again when a contact gains that tag', () => {
  const loaded = listPage([], { filter: { tags: ['vip'] } });
  const tagged = (tag) => ({ type: 'contact.updated', data: aContact('c', { tags: [tag] }) });
  expect(after(loaded, tagged('other')).lists.size).toBe(1);
  expect(after(loaded, tagged('vip')).lists.size).toBe(0);
});

test('a thread keeps a range that the newest page joins, and drops one that it does not', () => {
  const cached = [tracked, threadPage([1, 2, 3], { live: true })];
  expect(shownRows(after(...cached, threadPage([3, 4], { live: true })))).toEqual(['m1', 'm2', 'm3', 'm4']);
  expect(shownRows(after(...cached, threadPage([8, 9], { live: true })))).toEqual(['m8', 'm9']);
});

test('a thread opened in its middle shows new messages only once it has paged up to them', () => {
  const opened = [tracked, threadPage([3, 4]), { type: 'message.new', data: aMessage(7) }];
  expect(shownRows(after(...opened))).toEqual(['m3', 'm4']);
  const caughtUp = after(...opened, threadPage([4, 5, 6], { live: true, jump: false }));
  expect(shownRows(caughtUp)).toEqual(['m3', 'm4', 'm5', 'm6', 'm7']);
  expect(trimThread(caughtUp.threads.get('a'), 2).range).toEqual({ from: aMessage(6).position, to: null });
});

test('a status that overtakes the first page holds, and a message that moves shows once', () => {
  const state = after(
    tracked,
    { type: 'message.status', data: aMessage(2, { seq: 9, status: 'read' }) },
    threadPage([1, 2, 3], { live: true }),
    { type: 'message.updated', data: aMessage(1, { seq: 10, position: aMessage(4).position }) },
  );
  expect(shownRows(state)).toEqual(['m2', 'm3', 'm1']);
  expect(state.threads.get('a').items[0].data.status).toBe('read');
});

test("the pool's notifications are not listed during a break, while a colleague is available", () => {
  const me = (seq, availability) => ({ type: 'member.updated', data: aMember('Ana', { seq, availability }) });
  const pool = {
    type: 'notification.updated',
    data: aNotification('n', { member_id: null, audience: 'pool' }),
  };
  expect(listedNotifications(after(pool))).toHaveLength(1);
  expect(listedNotifications(after(pool, me(2, 'break')))).toEqual([]);
});

test('an update leaves the state before it untouched', () => {
  const before = after(tracked, threadPage([1], { live: true }), chatEvent(aChat('a')));
  const copy = structuredClone(before);
  reduce(before, [{ type: 'message.new', data: aMessage(2) }, chatEvent(aChat('b')), { type: 'reload' }]);
  expect(before).toEqual(copy);
});
