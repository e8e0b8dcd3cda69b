// Replay equals refetch: after any change, the app's state is what a fresh fetch gives.
import { api, HOUR } from '@team-inbox/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listSelector } from '../../app/src/stores/views';
import { startOffice } from './office';
import { expectLevelWithServer, loadEverything } from './pictures';

const inAnHour = () => new Date(Date.now() + HOUR).toISOString();

let office = null;
beforeAll(async () => {
  office = await startOffice();
});
afterAll(() => office.stop());

/** Everything that the app does to the server, in an order in which each step changes something. */
function changes(device, { id, contact_id, channel_id }, { ana, ben }, round) {
  const { chats, call, outbox } = device;
  const emptied = () => expect.poll(() => device.state().outbox).toEqual([]);
  const availability = (to) => () =>
    call(api.updateMember, { params: { id: device.state().me.id }, body: { availability: to } });
  return {
    assign: () => chats.assign(id, ana.id, { note: 'Yours' }),
    undo: () => chats.undoAssign(device.state().chats.get(id), null),
    takeNext: () => chats.takeNext(),
    assignMany: () => chats.assignMany([device.state().chats.get(id)], ben.id),
    read: () => call(api.markRead, { params: { id } }),
    unread: () => chats.markUnread(id),
    archive: () => chats.archive(id),
    unarchive: () => chats.unarchive(id),
    noReplyNeeded: () => chats.noReplyNeeded(id),
    needsReply: () => call(api.needsReply, { params: { id } }),
    urgent: () => call(api.setUrgent, { params: { id }, body: { urgent: true } }),
    snooze: () => call(api.snooze, { params: { id }, body: { until: inAnHour() } }),
    wake: () => call(api.snooze, { params: { id }, body: { until: null } }),
    department: () => call(api.createDepartment, { body: { name: 'Billing', member_ids: [ana.id] } }),
    tag: () => chats.changeTags(contact_id, { add: ['vip'] }),
    rename: () => call(api.updateContact, { params: { id: contact_id }, body: { name: round } }),
    note: () => outbox.sendNote(id, { body: 'Look', mention_ids: [ana.id] }).then(emptied),
    reply: () => outbox.sendMessage(id, { body: 'On its way' }).then(emptied),
    off: availability('off'),
    back: availability('available'),
    routing: () => call(api.updateRouting, { body: { limit: round.length } }),
    channel: () => call(api.updateChannel, { params: { id: channel_id }, body: { label: round } }),
    workspace: () => call(api.renameWorkspace, { body: { name: round } }),
    preferences: () =>
      call(api.updatePreferences, { body: { show_previews: !device.state().me.preferences.show_previews } }),
    testPush: () => call(api.sendTestNotification),
    dismiss: () => chats.dismissNotifications(),
  };
}

const ORDERS = {
  async 'answer first'({ network }, change) {
    network.frames.hold();
    await change();
    network.frames.release();
  },
  async 'event first'({ network, state }, change) {
    const { cursor } = state();
    network.answers.hold();
    const done = change();
    await expect.poll(() => state().cursor).toBeGreaterThan(cursor);
    network.answers.release();
    await done;
  },
};

test.each(Object.keys(ORDERS))('every change ends level with the server, %s', async (order) => {
  const team = await office.newTeam();
  const chat = await team.customerWrites(1, 'Hello');
  const [owner, ana] = [await team.deviceOf(team.owner), await team.deviceOf(team.ana)];
  await Promise.all([owner, ana].map(loadEverything));
  for (const [name, change] of Object.entries(changes(owner, chat, team, order))) {
    await ORDERS[order](owner, change);
    await Promise.all([owner, ana].map((device) => expectLevelWithServer(device, name)));
  }
});

test('a lost race rolls back to whoever won', async () => {
  const team = await office.newTeam();
  const { id } = await team.customerWrites(1, 'Hello');
  const [ana, ben] = [await team.deviceOf(team.ana), await team.deviceOf(team.ben)];
  await Promise.all([ana, ben].map(loadEverything));
  ana.network.frames.hold();
  await ben.chats.assign(id, team.ben.id);

  const taking = ana.chats.assign(id, team.ana.id);
  const shownAssignee = () => listSelector({})(ana.state())[0].assignee_id;
  expect(shownAssignee()).toBe(team.ana.id);
  await expect(taking).rejects.toMatchObject({ status: 409 });
  expect(shownAssignee()).toBe(team.ben.id);
});

function operations(team, devices, chatIds) {
  const people = [team.owner, team.ana, team.ben];
  const of = (list, number) => list[number % list.length];
  const write = async (_, a) => chatIds.push((await team.customerWrites(a % 6, `Message ${a}`)).id);
  const assign = (device, a, b) => device.chats.assign(of(chatIds, a), of([...people, null], b)?.id ?? null);
  return [
    write,
    write,
    write,
    assign,
    assign,
    (device, a) => device.chats.undoAssign(device.state().chats.get(of(chatIds, a)) ?? { id: chatIds[0] }),
    (device) => device.chats.takeNext(),
    (device, a, b) =>
      device.chats.assignMany(
        [...new Set(chatIds.slice(a % 3))].flatMap((id) => device.state().chats.get(id) ?? []),
        of(people, b).id,
      ),
    (device, a, b) =>
      device.chats[of(['archive', 'unarchive', 'markUnread', 'noReplyNeeded'], b)](of(chatIds, a)),
    (device, a, b) =>
      device.call(of([api.markRead, api.markSeen, api.needsReply], b), { params: { id: of(chatIds, a) } }),
    (device, a, b) =>
      device.call(api.snooze, { params: { id: of(chatIds, a) }, body: { until: of([inAnHour(), null], b) } }),
    (device, a, b) =>
      device.call(api.setUrgent, { params: { id: of(chatIds, a) }, body: { urgent: b % 2 === 0 } }),
    (device, a) => device.outbox.sendMessage(of(chatIds, a), { body: 'Reply' }),
    (device, a, b) =>
      device.outbox.sendNote(of(chatIds, a), { body: 'Note', mention_ids: [of(people, b).id] }),
    (device, a) =>
      device.call(api.updateMember, {
        params: { id: device.state().me.id },
        body: { availability: of(['available', 'available', 'break', 'off'], a) },
      }),
    (_, a, b) =>
      devices[0].call(api.updateRouting, { body: { enabled: a % 3 > 0, limit: of([1, 2, null], b) } }),
    (device) => device.chats.dismissNotifications(),
    (device) => device.setNetwork(false),
    () => devices.map((device) => device.setNetwork(true)),
    () => devices.map((device) => device.setNetwork(true)),
  ];
}

test('case 14: after any series, history replays, counts equal lists, and state equals a fresh fetch', async () => {
  const number = fc.noBias(fc.nat(359));
  const series = fc.array(fc.tuple(number, number, number, number), { minLength: 70, maxLength: 70 });
  for (const steps of fc.sample(series, { seed: 14, numRuns: 4 })) {
    const team = await office.newTeam();
    const chatIds = [(await team.customerWrites(0, 'Hello')).id, (await team.customerWrites(1, 'Hello')).id];
    const devices = await Promise.all([team.owner, team.ana, team.ben].map(team.deviceOf));
    await Promise.all(devices.map(loadEverything));
    const all = operations(team, devices, chatIds);

    for (const [which, who, a, b] of steps) {
      try {
        await all[which % all.length](devices[who % 3], a, b);
      } catch (error) {
        // Refusals and lost connections are part of the series.
        if (![0, 403, 409, 422].includes(error.status)) throw error;
      }
    }

    for (const device of devices) device.setNetwork(true);
    for (const device of devices) await expect.poll(() => device.state().outbox).toEqual([]);
    await devices[0].call(api.updateRouting, { body: { enabled: false } });
    for (const device of devices) {
      await expectLevelWithServer(device);
      const size = (filter) => listSelector(filter)(device.state()).length;
      expect(await device.call(api.countConversations)).toEqual({
        mine: size({ assignee: 'me' }),
        unassigned: size({ assignee: 'unassigned' }),
        all: size({}),
      });
    }
    for (const { id, assignee_id } of devices[0].state().chats.values()) {
      const { items } = await devices[0].call(api.listChatAssignments, { params: { id } });
      expect([null, ...items.map((row) => row.member_id)]).toEqual([
        ...items.map((row) => row.from_member_id),
        assignee_id,
      ]);
    }
  }
});
