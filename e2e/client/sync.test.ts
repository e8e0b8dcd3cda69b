// The cache, catching up, paging, read marks and presence, against the real server.
import { api, DAY } from '@team-inbox/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { itemsInRange } from '../../app/src/stores/slices/threads';
import { listSelector, shownChat } from '../../app/src/stores/views';
import { createDevice, diskText } from './device';
import { startOffice } from './office';
import { expectLevelWithServer, loadEverything } from './pictures';

let office = null;
beforeAll(async () => {
  office = await startOffice();
});
afterAll(() => office.stop());

const texts = (device, id) => itemsInRange(device.state().threads.get(id)).map(({ data }) => data.body);
const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/** As the Chat screen does while the thread's end is in view. Returns the way to leave. */
function watchEnd(device, id) {
  const leave = device.attention.show(id);
  device.attention.caughtUp(id);
  const stop = device.store.subscribe(() => device.attention.caughtUp(id));
  return () => [stop(), leave()];
}

async function opened() {
  const team = await office.newTeam();
  const { id } = await team.customerWrites(1, 'Hello');
  const device = await team.deviceOf(team.ana);
  await loadEverything(device);
  const unreadOnServer = async () =>
    (await team.owner.call(api.getConversation, { params: { id } })).unread_count;
  return { team, id, device, unreadOnServer, unreadHere: () => shownChat(device.state(), id).unread_count };
}

test('a cold start with no network shows the cache, refuses assigning, then catches up', async () => {
  const { team, id, device } = await opened();
  await device.session.flush();
  const cold = createDevice(office.url, device.kill());
  await team.customerWrites(1, 'Still there?');
  cold.network.up = false;
  await cold.account.restore();
  expect(listSelector({})(cold.state()).map((chat) => chat.id)).toEqual([id]);
  expect(texts(cold, id)).toEqual(['Hello']);

  await expect.poll(() => cold.state().connection).toBe('offline');
  await expect(cold.chats.assign(id, team.ana.id)).rejects.toMatchObject({ code: 'offline' });
  cold.setNetwork(true);
  await expect.poll(() => texts(cold, id)).toEqual(['Hello', 'Still there?']);
  await expectLevelWithServer(cold);
  cold.kill();
});

test('a reload drops the records and keeps the outbox and drafts', async () => {
  const { team, id, device } = await opened();
  device.setNetwork(false);
  await device.outbox.sendMessage(id, { body: 'Queued' });
  device.drafts.set(id, { text: 'Draft' });
  // As after a restore: the app has seen numbers that the server has not reached.
  const chat = device.state().chats.get(id);
  device.dispatch([
    { type: 'conversation.updated', data: { ...chat, seq: 1e6, assignee_id: team.ben.id } },
    {
      type: 'member.updated',
      data: { ...device.state().members.get(team.ben.id), seq: 1e6, display_name: 'Gone' },
    },
    { type: 'cursor', cursor: 1e6 },
  ]);

  device.setNetwork(true);
  await expect.poll(() => device.state().cursor).toBeLessThan(1e6);
  await expect.poll(() => team.customerGot(1)).toEqual(['Queued']);
  await loadEverything(device);
  await expectLevelWithServer(device);
  expect(device.drafts.get(id)).toEqual({ text: 'Draft' });
});

test('a long thread opens at a position and pages both ways to its ends', async () => {
  const { team, id, device } = await opened();
  device.kill();
  const notes = [];
  for (const number of range(0, 240)) {
    notes.push(await team.owner.call(api.addNote, { params: { id }, body: { body: `${number}` } }));
  }
  const reader = await team.deviceOf(team.ben);
  await reader.loaders.thread(id, notes[120].position);
  expect(texts(reader, id)).toEqual(range(70, 170).map(String));
  for (const _ of range(0, 2))
    await Promise.all([reader.loaders.olderRows(id), reader.loaders.newerRows(id)]);
  expect(texts(reader, id)).toEqual(['Hello', ...range(0, 240).map(String)]);
  expect(reader.state().threads.get(id).range).toEqual({ from: '', to: null });
});

test('the chat on screen is read as messages arrive, but not while the app is behind or once marked unread', async () => {
  const { team, id, device, unreadOnServer, unreadHere } = await opened();
  device.attention.show(id);
  expect(unreadHere()).toBe(1);
  watchEnd(device, id);
  expect(unreadHere()).toBe(0);
  await team.customerWrites(1, 'More');
  await expect.poll(() => texts(device, id)).toContain('More');
  await expect.poll(unreadOnServer).toBe(0);

  device.setInFront(false);
  await team.customerWrites(1, 'Unseen');
  await expect.poll(unreadHere).toBe(1);
  device.setInFront(true);
  await expect.poll(unreadOnServer).toBe(0);

  await expectLevelWithServer(device);
  await device.chats.markUnread(id);
  await expectLevelWithServer(device);
  expect(await unreadOnServer()).toBe(1);
});

test('in incognito the count clears only here, and counts what comes later', async () => {
  const { team, id, device, unreadOnServer, unreadHere } = await opened();
  device.store.setState(({ preferences }) => ({ preferences: { ...preferences, incognito: true } }));
  watchEnd(device, id)();
  expect(unreadHere()).toBe(0);
  await team.customerWrites(1, 'More');
  await expect.poll(unreadHere).toBe(1);
  expect(await unreadOnServer()).toBe(2);
  expect(device.network.requests.filter((request) => !request.startsWith('GET'))).toEqual([
    expect.stringMatching(/seen$/),
  ]);
});

test('a chat read offline is marked on reconnect', async () => {
  const { id, device, unreadOnServer } = await opened();
  device.setNetwork(false);
  watchEnd(device, id)();
  await expect.poll(() => device.state().connection).toBe('offline');
  expect(await unreadOnServer()).toBe(1);
  device.setNetwork(true);
  await expect.poll(unreadOnServer).toBe(0);
});

test('a message that the device has yet to hear of is not read or put away with the rest', async () => {
  const { team, id, device, unreadOnServer, unreadHere } = await opened();
  device.network.frames.hold();
  await team.customerWrites(1, 'One more thing');
  const { archive, noReplyNeeded, snooze } = device.chats;
  for (const putAway of [archive, noReplyNeeded, () => snooze(id, new Date(Date.now() + DAY).toISOString())])
    await expect(putAway(id)).rejects.toMatchObject({ code: 'customer_wrote' });
  watchEnd(device, id)();
  await expect.poll(() => device.state().localReads.size).toBe(0);
  device.network.frames.release();
  await expectLevelWithServer(device);
  expect([await unreadOnServer(), unreadHere()]).toEqual([2, 2]);
});

test('a message that arrives out of view keeps the open chat from being archived until it is seen', async () => {
  const { team, id, device, unreadHere } = await opened();
  device.attention.show(id);
  await team.customerWrites(1, 'One more thing');
  await expect.poll(unreadHere).toBe(2);
  await expect(device.chats.archive(id)).rejects.toMatchObject({ code: 'customer_wrote' });
  device.attention.caughtUp(id);
  expect(await device.chats.archive(id)).toMatchObject({ status: 'archived' });
});

test('colleagues see who is viewing and typing, again after a reconnect', async () => {
  const { team, id, device } = await opened();
  const ben = await team.deviceOf(team.ben);
  const anaAsSeen = () => ben.state().presence?.viewers.find(({ member_id }) => member_id === team.ana.id);
  ben.attention.show(id);
  device.attention.show(id);
  device.attention.setTyping(true);
  await expect.poll(anaAsSeen).toMatchObject({ typing: true });
  device.setNetwork(false);
  await expect.poll(anaAsSeen).toBeUndefined();
  device.setNetwork(true);
  await expect.poll(anaAsSeen).toMatchObject({ typing: false });
});

test('removing a channel clears its chats from the cache', async () => {
  const { team, id, device } = await opened();
  await device.session.flush();
  await team.owner.call(api.removeChannel, { params: { id: device.state().chats.get(id).channel_id } });
  await expect.poll(() => diskText(device.disk)).not.toContain('Hello');
  await expectLevelWithServer(device);
});

test('switching workspace changes the token and all the records, and back again', async () => {
  const { team, device } = await opened();
  const home = device.state().workspace.id;
  const other = await office.newTeam();
  await other.owner.call(api.inviteMember, { body: { email: team.ana.email } });
  await device.account.switchWorkspace((await other.owner.call(api.me)).workspace.id);
  await expect.poll(() => device.state().members.has(other.owner.id)).toBe(true);
  expect(device.state().chats.size).toBe(0);
  await device.account.switchWorkspace(home);
  expect(device.state().chats.size).toBe(1);
  await expectLevelWithServer(device);
});
