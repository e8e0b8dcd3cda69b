// Case 14. For a longer run: PROMISE_SERIES=100 PROMISE_SEED=1 npx vitest run promise.test --project embedded
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../../e2e/support/system';
import { customer, openShop } from '../../../testing/shop';
import { watchPromise } from './testing/promise';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
// Only the test ticks, so that nothing changes while it looks.
await system.server().context.chores.stop();

const STEPS = 100;
const CUSTOMERS = 5;
const of = (list, number) => list[number % list.length];
const inMs = (ms) => new Date(system.clock.now() + ms).toISOString();

function operations(shop, people, promise, desk) {
  const { admin } = shop;
  const { meta } = system.standins;
  const write =
    (text) =>
    async ({ a }) =>
      promise.customerWrote(await shop.write(customer(a % CUSTOMERS), text));
  const toldOf =
    (call, body?) =>
    async ({ who, chat }) => {
      const after = await shop.do(who, call, chat, body);
      if (after.waiting_since && (!chat.waiting_since || call === api.needsReply)) promise.news(chat, who);
    };
  const move = async ({ who, chat, a, b }) => {
    const where =
      a % 4 === 0 && desk.department
        ? { department_id: of([desk.department.id, null], b) }
        : { member_id: of([...people, null, null], b)?.id ?? null };
    const how = { note: of(['Refund agreed', null], a), needs_reply: of([undefined, undefined, false], a) };
    const moved = await shop.do(who, api.assign, chat, {
      ...where,
      ...how,
      expected_version: chat.assignment_version,
    });
    if (moved.assignment_version === chat.assignment_version && !chat.waiting_since) promise.news(chat, who);
    desk.undo = () => shop.do(who, api.undoAssign, chat, { expected_version: moved.assignment_version });
  };
  const pass =
    (spans) =>
    ({ a }) =>
      system.advanceClock(of(spans, a));
  const set =
    (availability, more = () => ({})) =>
    (step) =>
      shop.set(step.who, availability, more(step));

  /** Each with how often it comes. */
  return Object.entries({
    write: [6, write('Hello')],
    keyword: [1, write('menu')],
    button: [1, ({ a, b }) => write(of(['Hours', 'A person'], b))({ a })],
    move: [6, move],
    undo: [3, () => desk.undo?.()],
    bulk: [
      1,
      async ({ who, chats, a, b }) => {
        const chosen = chats
          .slice(a % 3)
          .map(({ id, assignment_version }) => ({ id, expected_version: assignment_version }));
        const { results } = await who.call(api.assignMany, {
          body: { member_id: of([...people, null], b)?.id ?? null, chats: chosen },
        });
        const moved = results
          .filter((result) => result.moved)
          .map(({ id, conversation }) => ({ id, expected_version: conversation.assignment_version }));
        desk.undo = () => who.call(api.undoAssignMany, { body: { chats: moved } });
      },
    ],
    takeNext: [1, ({ who }) => who.call(api.takeNext)],
    reply: [3, ({ who, chat }) => shop.reply(who, chat)],
    holdingReply: [
      1,
      ({ who, chat }) =>
        shop.reply(who, chat, 'Let me check', { needs_reply: true }).then(() => promise.news(chat, who)),
    ],
    scheduledReply: [1, ({ who, chat }) => shop.reply(who, chat, 'Later', { send_at: inMs(3 * MINUTE) })],
    replyFails: [
      1,
      async ({ chat }) => {
        const sent = meta.received(shop.number, chat.contact).at(-1);
        if (sent) await meta.sendStatus(sent.id, 'failed', 131026);
      },
    ],
    open: [
      3,
      ({ who, chat, b }) =>
        shop.do(who, of([api.markRead, api.markSeen], b), chat).then(() => promise.seen(chat, who)),
    ],
    dismiss: [
      1,
      async ({ who }) => {
        for (const id of await promise.alertedChats(who)) promise.seen({ id }, who);
        await who.call(api.dismissNotifications);
      },
    ],
    archive: [2, ({ who, chat }) => shop.do(who, api.archive, chat)],
    sendAndArchive: [
      1,
      ({ who, chat }) => shop.reply(who, chat, 'Done', { archive: { seen_seq: chat.seq } }),
    ],
    clear: [
      1,
      async ({ who, chats, a, b }) => {
        const chosen = chats.slice(a % 3).map(({ id }) => ({ id }));
        const action = of(['archive', 'mark_read', 'no_reply_needed'], b);
        const { changed_ids } = await who.call(api.clearMany, { body: { action, chats: chosen } });
        if (a % 2) await who.call(api.undoClearMany, { body: { chats: changed_ids.map((id) => ({ id })) } });
        else if (action === 'mark_read') for (const id of changed_ids) promise.seen({ id }, who);
      },
    ],
    block: [2, ({ who, chat }) => shop.do(who, api.updateContact, chat.contact, { blocked: true })],
    unblock: [
      3,
      async ({ who, chats }) => {
        const chat = chats.find(({ blocked }) => blocked);
        if (!chat) return;
        await shop.do(who, api.updateContact, chat.contact, { blocked: false });
        promise.news(chat, who);
      },
    ],
    unarchive: [1, toldOf(api.unarchive)],
    needsReply: [1, toldOf(api.needsReply)],
    noReplyNeeded: [1, ({ who, chat }) => shop.do(who, api.noReplyNeeded, chat)],
    snooze: [
      1,
      async ({ who, chat, a, b }) => {
        await shop.do(who, api.snooze, chat, { until: inMs(of([4 * MINUTE, 2 * HOUR], b)) });
        if (a % 3 === 0) await shop.do(who, api.undoSnooze, chat);
      },
    ],
    wake: [1, toldOf(api.snooze, { until: null })],
    urgent: [1, ({ who, chat, b }) => shop.do(who, api.setUrgent, chat, { urgent: b % 3 > 0 })],
    back: [5, set('available')],
    rest: [1, set('break', ({ a }) => ({ break_until: of([null, inMs(4 * MINUTE)], a) }))],
    off: [
      2,
      set('off', ({ a, b }) =>
        of([{}, { off_until: inMs(HOUR) }, { hand_over_to: of([...people, null], b)?.id ?? null }], a),
      ),
    ],
    allAgents: [
      2,
      ({ a }) => Promise.all(people.slice(2).map((agent) => shop.set(agent, of(['off', 'available'], a)))),
    ],
    offKeeping: [
      1,
      async ({ who, chats }) => {
        await shop.set(who, 'off', { keep_chats: true });
        for (const chat of chats) if (chat.assignee_id === who.id) promise.kept(chat);
      },
    ],
    shifts: [
      1,
      ({ who, a }) => {
        const span = [inMs(5 * MINUTE), inMs(40 * MINUTE)].map((time) => time.slice(11, 16));
        const week = Object.fromEntries(
          ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, [span]]),
        );
        return shop.set(who, undefined, { shifts: of([week, null], a) });
      },
    ],
    replace: [
      1,
      async ({ who, a, b }) => {
        if (a % 2 || people.indexOf(who) < 2) return;
        await shop.do(admin, api.removeMember, who, { hand_over_to: of([...people, null], b)?.id ?? null });
        people[people.indexOf(who)] = await system.invite(shop.owner, `New${++desk.hired} Smith`, 'agent');
      },
    ],
    routing: [
      2,
      ({ a, b }) =>
        shop.route({
          enabled: a % 3 > 0,
          limit: of([1, 2, null], b),
          unanswered_minutes: of([5, null], a),
          sticky: b % 4 === 0,
        }),
    ],
    pool: [1, ({ a }) => shop.route({ pools: a % 3 ? {} : { [shop.channel.id]: [of(people, a).id] } })],
    department: [
      1,
      async ({ a, b }) => {
        const { department } = desk;
        if (department && a % 2) return;
        const member_ids = [of(people, a).id, of(people, b).id];
        desk.department = department
          ? void (await shop.do(admin, api.deleteDepartment, department))
          : await admin.call(api.createDepartment, { body: { name: 'Billing', member_ids } });
      },
    ],
    hours: [
      1,
      ({ a }) => {
        desk.isOpen = a % 3 > 0;
        return admin.call(api.updateHours, { body: { week: desk.isOpen ? null : {} } });
      },
    ],
    moments: [4, pass([11_000, 11_000, 6 * MINUTE, 16 * MINUTE])],
    ages: [1, pass([61 * MINUTE, 61 * MINUTE, 20 * HOUR, DAY + HOUR, 8 * DAY])],
  }).flatMap(([name, [weight, run]]) => Array(weight).fill({ name, run }));
}

const number = fc.noBias(fc.nat(100_000));
const series = fc.array(fc.tuple(number, number, number, number), { minLength: STEPS, maxLength: STEPS });
const { PROMISE_SERIES = 4, PROMISE_SEED = 14 } = process.env;
const samples = fc.sample(series, { seed: Number(PROMISE_SEED), numRuns: Number(PROMISE_SERIES) });

test.each(samples.map((steps, index) => [index, steps]))(
  'nobody waits unseen after any step of series %i',
  async (index, steps) => {
    const shop = await openShop(system, { agents: 3 });
    const people = [shop.owner, shop.admin, ...shop.agents];
    const promise = watchPromise(shop, people);
    const desk = { isOpen: true, hired: 0 };
    const all = operations(shop, people, promise, desk);
    await shop.route({ enabled: index % 2 === 0 });
    const options = [{ title: 'Hours' }, { title: 'A person', next: 'person' }];
    const nodes = [
      { type: 'buttons', text: 'How can we help?', options },
      { type: 'message', text: 'Nine to five.', next: 'end' },
      { id: 'person', type: 'handoff' },
    ];
    await shop.admin.call(api.createBotFlow, {
      body: { name: 'Menu', active: true, trigger: { type: 'keyword', keywords: ['menu'] }, nodes },
    });
    await shop.write(customer(0));
    const look = (now) => promise.check({ now, later: system.clock.now(), isOpen: desk.isOpen });
    let chats = await look(system.clock.now());
    const trail = [];

    for (const [which, person, a, b] of steps) {
      const { name, run } = of(all, which);
      chats.sort((one, other) => one.contact.name.localeCompare(other.contact.name));
      const chat = of(chats, which >> 8);
      // Most of what happens to a chat is done by its assignee.
      const who =
        (person % 3 === 0 && people.find(({ id }) => id === chat.assignee_id)) || of(people, person);
      trail.push(`${name}(${who.name}, ${chat.contact.name}, ${a}, ${b})`);
      const step = async () => {
        try {
          await run({ who, chat, chats, a, b });
        } catch (error) {
          // Refusals are part of the series.
          if (![401, 403, 409, 422].includes(error.status)) throw error;
        }
        await shop.settle();
        const now = system.clock.now();
        await shop.settle();
        chats = await look(now);
      };
      const fault = await step().catch((error) => error.message);
      expect(fault, `Step ${trail.length}, after ${trail.slice(-14).join('\n')}\n`).toBeUndefined();
    }
  },
);
