import { api, MINUTE, SOCKET_UNAUTHORIZED } from '@team-inbox/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { allPages, connect, customer, openShop, times } from '../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());

describe('what must hold', () => {
  test('case 1: of 20 agents taking one chat at once, one wins and 19 learn who did', async () => {
    const shop = await openShop(system, { agents: 20 });
    const chat = await shop.write(customer(1));
    const outcomes = await Promise.allSettled(
      shop.agents.map((agent) => shop.assign(agent, chat, agent, { expected_version: 0 })),
    );
    const winners = shop.agents.filter((_, index) => outcomes[index].status === 'fulfilled');
    expect(winners).toHaveLength(1);
    for (const { reason } of outcomes.filter(({ status }) => status === 'rejected')) {
      expect(reason).toMatchObject({
        status: 409,
        message: expect.stringContaining(`${winners[0].name} has this chat`),
      });
    }
    expect(await shop.history(chat)).toMatchObject([{ member_id: winners[0].id, reason: 'taken' }]);
  });

  test('case 10: removing a member moves their 40 chats and stops their token, socket and pushes', async () => {
    const shop = await openShop(system, { agents: 2 });
    const [leaver] = shop.agents;
    await shop.writeMany(times(40, customer));
    const chats = await shop.chats();
    await shop.admin.call(api.assignMany, { body: { member_id: leaver.id, chats } });
    await shop.reply(leaver, chats[0], 'Later', {
      send_at: new Date(system.clock.now() + 60 * MINUTE).toISOString(),
    });
    await shop.do(shop.admin, api.archive, chats[0]);
    await shop.do(shop.admin, api.assignContact, chats[0].contact, { member_id: leaver.id });
    await leaver.call(api.registerDevice, { body: { push_token: 'leaver-phone', platform: 'ios' } });
    const { closed } = await connect(system, leaver.token);
    expect(await shop.do(shop.admin, api.memberHoldings, leaver)).toEqual({
      open_chats: 39,
      waiting_chats: 39,
      archived_chats: 1,
      contacts: 1,
      scheduled_messages: 1,
      sign_ins: 1,
    });

    await shop.settle();
    await shop.do(shop.admin, api.removeMember, leaver);
    const pushesBefore = system.standins.push.pushes.length;

    expect(await shop.chats({ assignee: leaver.id, status: 'any' })).toEqual([]);
    const rows = await allPages(shop.admin, api.listAssignments, { query: { reason: 'member_removed' } });
    expect(rows.filter((row) => row.conversation_id && row.from_member_id === leaver.id)).toHaveLength(40);
    expect(await shop.fresh(chats[0])).toMatchObject({ queued: true, contact: { assignee_id: null } });
    expect((await shop.messages(chats[0])).at(-1).status).toBe('cancelled');
    await expect(leaver.call(api.me)).rejects.toMatchObject({ status: 401, code: 'member_removed' });
    expect(await closed).toEqual([SOCKET_UNAUTHORIZED, 'member_removed']);
    await shop.write(customer(1));
    await shop.settle();
    expect(JSON.stringify(system.standins.push.pushes.slice(pushesBefore))).not.toContain('leaver-phone');
  });

  test('case 11: an invited, removed or foreign member is refused, and never routed to', async () => {
    const shop = await openShop(system, { agents: 2 });
    const invited = await shop.admin.call(api.inviteMember, { body: { email: 'later@example.com' } });
    const removed = await shop.do(shop.admin, api.removeMember, shop.agents[1]);
    const { agent: foreign } = await system.createTeam();
    const chat = await shop.write(customer(1));
    for (const member of [invited, removed, foreign]) {
      await expect(shop.assign(shop.admin, chat, member)).rejects.toMatchObject({ status: 422 });
    }
    await shop.route({ enabled: true });
    await shop.writeMany(times(6, customer));
    expect(new Set((await shop.chats()).map((row) => row.assignee_id))).toEqual(new Set([shop.agent.id]));
  });
});

describe('assigning', async () => {
  const shop = await openShop(system, { agents: 3 });
  const { admin } = shop;
  const [bea, cy, di] = shop.agents;

  test('a colleague’s chat can be taken over with its version, and passed on only by an admin', async () => {
    const chat = await shop.assign(cy, await shop.write(customer(1)), bea);
    await expect(shop.assign(cy, chat, cy)).rejects.toMatchObject({ status: 409 });
    await expect(shop.assign(cy, chat, di, { expected_version: 1 })).rejects.toMatchObject({ status: 403 });
    await expect(shop.assign(admin, chat, di, { expected_version: 0 })).rejects.toMatchObject({
      status: 409,
    });
    await shop.assign(di, chat, bea, { expected_version: 0 });
    await shop.assign(cy, chat, cy, { expected_version: 1 });
    await shop.assign(admin, chat, di);
    await shop.assign(di, chat, null);
    expect((await shop.history(chat)).map((row) => row.reason)).toEqual([
      'manual',
      'taken',
      'manual',
      'released',
    ]);
  });

  test('a hand-over note reaches the history and the notification, and not the customer', async () => {
    const chat = await shop.assign(bea, await shop.write(customer(2)), bea);
    await shop.assign(bea, chat, cy, { note: 'Refund agreed' });
    await shop.settle();
    expect((await shop.history(chat)).at(-1).note).toBe('Refund agreed');
    expect((await shop.alerts(cy))[0]).toMatchObject({
      kind: 'assignment',
      conversation_id: chat.id,
      body: 'Refund agreed',
    });
    expect(system.standins.meta.received(shop.number, customer(2))).toEqual([]);
    expect(await shop.do(bea, api.markRead, chat)).toMatchObject({ new_to_assignee: true });
    expect(await shop.do(cy, api.markRead, chat)).toMatchObject({ new_to_assignee: false });
  });

  test('a reply takes a free chat; a note or a scheduled message does not, and a colleague’s stays theirs', async () => {
    const chat = await shop.write(customer(3));
    await shop.do(bea, api.addNote, chat, { body: 'Looking' });
    await shop.reply(bea, chat, 'Later', {
      send_at: new Date(system.clock.now() + 60 * MINUTE).toISOString(),
    });
    expect(await shop.fresh(chat)).toMatchObject({ assignee_id: null, waiting_since: chat.waiting_since });
    await shop.reply(bea, chat);
    await shop.reply(cy, chat);
    expect(await shop.history(chat)).toMatchObject([{ member_id: bea.id, reason: 'replied' }]);
  });

  test('undo is a new row, refused to others, after a further move, and too late', async () => {
    const chat = await shop.assign(admin, await shop.write(customer(4)), bea);
    const undo = (person, expected_version) => shop.do(person, api.undoAssign, chat, { expected_version });
    await expect(undo(cy, 1)).rejects.toMatchObject({ status: 403 });
    expect(await undo(admin, 1)).toMatchObject({ assignee_id: null, assignment_version: 2 });
    await expect(undo(admin, 1)).rejects.toMatchObject({ code: 'assignment_conflict' });
    await shop.assign(admin, chat, bea);
    system.advanceClock(MINUTE);
    await expect(undo(admin, 3)).rejects.toMatchObject({ code: 'undo_expired' });
    expect((await shop.history(chat)).map((row) => row.reason)).toEqual(['manual', 'undone', 'manual']);
  });
});

test('take next gives the longest wait, and writing again does not lose a customer their place', async () => {
  const shop = await openShop(system);
  const second = await shop.write(customer(2), 'Hi', { at: system.clock.now() - 5 * MINUTE });
  const first = await shop.write(customer(1), 'Hi', { at: system.clock.now() - 9 * MINUTE });
  await shop.write(customer(1), 'Anyone?');
  expect((await shop.agent.call(api.takeNext)).id).toBe(first.id);
  expect((await shop.agent.call(api.takeNext)).id).toBe(second.id);
  await expect(shop.agent.call(api.takeNext)).rejects.toMatchObject({ code: 'queue_empty' });
});

test('a bulk move has a result for each chat and makes one notification', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, cy] = shop.agents;
  await shop.writeMany(times(5, customer));
  const chats = await shop.chats();
  await shop.assign(shop.admin, chats[0], shop.admin);
  const { results } = await cy.call(api.assignMany, { body: { member_id: bea.id, chats } });
  expect(results.map((result) => result.error?.code)).toEqual([
    'assignment_conflict',
    ...times(4, () => undefined),
  ]);
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'assignment', count: 4, conversation_id: null }]);
});
