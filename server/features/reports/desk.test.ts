// A desk with opening hours and shifts, through a night and into its report.
import {
  api,
  HOUR,
  MINUTE,
  nextIn,
  openMsBetween,
  openTimeAgo,
  standingAt,
  uncoveredWeek,
  WEEKDAYS,
} from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { customer, openShop, times } from '../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());
const { meta, push } = system.standins;

// The clock stands still between steps, so that every time in a report is exact.
let now = Date.now();
system.clock.now = () => now;
const daily = (...spans) => Object.fromEntries(WEEKDAYS.map((day) => [day, spans]));

/** Moves on to when it is next this time in UTC. */
function goTo(shop, time) {
  const today = Date.parse(`${new Date(now).toISOString().slice(0, 10)}T${time}:00Z`);
  now = today > now ? today : today + 24 * HOUR;
  return shop.settle();
}

test('case 28: customers who write overnight get one away message each, and are shared out at opening', async () => {
  const shop = await openShop(system, { agents: 3 });
  const week = daily(['9:00', '17:00']);
  await goTo(shop, '16:00');
  await shop.admin.call(api.updateHours, { body: { week, away_message: 'We open at nine.' } });
  await shop.route({ enabled: true, unanswered_minutes: 5 });
  for (const agent of shop.agents) await shop.set(agent, 'available', { shifts: week });
  for (const { id, call } of [shop.admin, shop.agent])
    await call(api.registerDevice, { body: { push_token: id, platform: 'ios' } });
  const pushed = ({ id }) =>
    push.pushes.filter(({ tokens }) => tokens.includes(id)).map(({ title }) => title);

  for (const time of ['20:00', '03:00']) {
    await goTo(shop, time);
    await Promise.all(times(12, (index) => shop.write(customer(index))));
    await shop.settle();
  }
  await goTo(shop, '08:59');
  expect(times(12, (index) => meta.received(shop.number, customer(index)).map(({ body }) => body))).toEqual(
    times(12, () => ['We open at nine.']),
  );
  expect(await shop.alerts(shop.admin)).toMatchObject(times(12, () => ({ kind: 'message', silent: true })));

  await goTo(shop, '09:00');
  await goTo(shop, '09:04');
  for (const agent of shop.agents)
    expect(await shop.chats({ assignee: agent.id, needs_reply: true })).toHaveLength(4);
  expect([pushed(shop.admin), pushed(shop.agent)]).toEqual([
    [],
    ['Welcome back: 4 chats of yours need a reply'],
  ]);
});

test('a choice by hand holds until the shift next turns, and an absence until its end', async () => {
  const shop = await openShop(system);
  const at = async (time) => {
    await goTo(shop, time);
    return (await shop.agent.call(api.me)).member.availability;
  };
  await goTo(shop, '23:00');
  await shop.set(shop.agent, 'off', { shifts: daily(['22:00', '06:00']) });
  expect([
    await at('05:59'),
    await at('21:59'),
    await at('22:00'),
    await at('05:59'),
    await at('06:00'),
  ]).toEqual(['off', 'off', 'available', 'available', 'off']);
  await shop.set(shop.agent, 'off', { off_until: new Date(now + 30 * HOUR).toISOString() });
  expect([await at('23:00'), await at('12:01'), await at('22:00')]).toEqual(['off', 'off', 'available']);
});

test('spans hold across midnight, a daylight-saving change and a closed date', () => {
  const nights = {
    time_zone: 'Europe/Berlin',
    week: daily(['22:00', '06:00']),
    closed_dates: ['2030-03-31'],
  };
  const time = (text) => Date.parse(`2030-${text}:00Z`);
  expect(standingAt(nights, time('03-30T21:00'))).toEqual({ isOn: true, until: time('03-31T04:00') });
  expect(standingAt(nights, time('03-31T04:00'))).toEqual({ isOn: false, until: time('04-01T20:00') });
  expect(openMsBetween(nights, time('03-30T12:00'), time('04-01T21:00'))).toBe(8 * HOUR);
  expect(openTimeAgo(nights, time('04-01T20:10'), 30 * MINUTE)).toBe(time('03-31T03:40'));
  const backAt = (off_until) => nextIn(nights, { shifts: nights.week, off_until }, time('03-30T22:00'));
  expect([null, '2030-04-03T12:00:00Z', '2030-04-03T23:00:00Z'].map(backAt)).toEqual(
    ['04-01T20:00', '04-03T20:00', '04-03T23:00'].map(time),
  );
});

test('opening time is uncovered where no shift runs, across midnight and the week’s end', () => {
  const nights = { ...daily(['22:00', '06:00']), sun: [] };
  expect(uncoveredWeek(null, [daily(['06:00', '22:00']), nights])).toEqual({
    ...daily(),
    sun: [['22:00', '00:00']],
    mon: [['00:00', '06:00']],
  });
  const split = daily(['08:00', '12:00'], ['13:00', '01:00']);
  expect(uncoveredWeek(daily(['09:00', '02:00']), [split, daily(['10:00', '11:00'])])).toEqual(
    daily(['01:00', '02:00'], ['12:00', '13:00']),
  );
});

test('the first shifts give a workspace its time zone, and later ones leave it alone', async () => {
  const shop = await openShop(system);
  for (const time_zone of ['Asia/Tokyo', 'Europe/Paris'])
    await shop.do(shop.agent, api.updateMember, shop.agent, { shifts: daily(['09:00', '17:00']), time_zone });
  expect((await shop.admin.call(api.getHours)).time_zone).toBe('Asia/Tokyo');
});

test('a reply from Meta’s app is timed by its own stamp, however late it is reported', async () => {
  const shop = await openShop(system);
  await shop.write(customer(0), 'Hello', { at: now - 30 * HOUR });
  await meta.echo(shop.number, customer(0), 'Hello to you', now - 29 * HOUR);
  const { total } = await shop.admin.call(api.getReport, { query: {} });
  expect(total).toMatchObject({ replied: 1, median_reply_seconds: 3600, windows_missed: 0 });
});

test('bad hours are refused with their cause', async () => {
  const { admin } = await openShop(system);
  const refusals = [
    [{ time_zone: 'Mars/Olympus' }, 'time zone'],
    [
      {
        week: {
          mon: [
            ['09:00', '13:00'],
            ['12:00', '17:00'],
          ],
        },
      },
      'overlap on Monday',
    ],
    [{ week: { sun: [['22:00', '06:00']], mon: [['05:00', '09:00']] } }, 'overlap on Monday'],
    [{ week: { monday: [['09:00', '17:00']] } }, 'mon, tue'],
    [{ week: { mon: [['9am', '17:00']] } }, 'such as 09:00'],
    [{ closed_dates: ['2030-02-30'] }, 'Give a date'],
  ];
  for (const [body, cause] of refusals)
    await expect(admin.call(api.updateHours, { body })).rejects.toThrow(cause);
  expect((await admin.call(api.getHours)).week).toBeNull();
});

test('case 30: a known day’s figures, which outlast an erased contact, and a CSV with no formula', async () => {
  const shop = await openShop(system, { agents: 2 });
  const { admin } = shop;
  const [a, b] = shop.agents;
  await shop.do(admin, api.updateMember, b, { display_name: '=SUM(A1) Zoë' });
  await admin.call(api.updateHours, { body: { week: daily(['09:00', '17:00']) } });
  await admin.call(api.createBotFlow, {
    body: {
      name: 'Hours',
      active: true,
      trigger: { type: 'keyword', keywords: ['hours'] },
      nodes: [{ type: 'message', text: 'Nine to five.' }],
    },
  });
  await goTo(shop, '10:00');
  const since = new Date(now).toISOString();
  const chats = [await shop.write(customer(0)), await shop.write(customer(1)), await shop.write(customer(2))];
  await shop.write(customer(3), 'hours');
  await goTo(shop, '10:02');
  for (const chat of chats.slice(0, 2)) await shop.assign(admin, chat, a);
  await shop.assign(admin, chats[2], b);
  await shop.do(admin, api.undoAssign, chats[2], { expected_version: 1 });
  await shop.do(admin, api.noReplyNeeded, chats[2]);
  await goTo(shop, '10:05');
  for (const chat of chats.slice(0, 2)) await shop.reply(a, chat);
  await goTo(shop, '10:10');
  await meta.sendStatus(meta.received(shop.number, customer(1))[0].id, 'failed', 131026);
  await shop.assign(a, chats[1], b);
  await goTo(shop, '10:30');
  await shop.reply(b, chats[1], 'Let me check', { needs_reply: true });
  await goTo(shop, '11:00');
  await shop.reply(b, chats[1]);
  await shop.settle();
  await goTo(shop, '16:50');
  await shop.write(customer(0));
  await goTo(shop, '09:10');
  await shop.reply(a, chats[0]);

  const report = (by, person = admin) => person.call(api.getReport, { query: { since, by } });
  const { total, rows } = await report('member');
  expect(total).toEqual({
    waits: 5,
    replied: 3,
    median_reply_seconds: 1200,
    p90_reply_seconds: 1800,
    median_first_reply_seconds: 300,
    assigned: 3,
    handed_over: 1,
    timed_out: 0,
    windows_missed: 0,
  });
  expect(rows).toMatchObject(
    [
      { id: admin.id, waits: 1, replied: 0, median_reply_seconds: null },
      { id: a.id, waits: 2, median_reply_seconds: 180, p90_reply_seconds: 1200, assigned: 2, handed_over: 1 },
      { id: b.id, waits: 1, median_reply_seconds: 1200, assigned: 1 },
    ].sort((one, other) => one.id.localeCompare(other.id)),
  );
  expect((await report('day')).rows.map(({ waits }) => waits)).toEqual([4, 1]);
  expect((await report('channel')).rows).toEqual([{ id: shop.channel.id, ...total }]);
  expect((await report('member', b)).rows).toEqual(rows.filter(({ id }) => id === b.id));
  const { week } = await admin.call(api.getArrivals, { query: { since, time_zone: 'Asia/Kolkata' } });
  expect(
    week[(new Date(since).getUTCDay() + 6) % 7].flatMap((count, hour) => (count ? [[hour, count]] : [])),
  ).toEqual([
    [15, 4],
    [22, 1],
  ]);

  for (const path of [`reports?since=${since}&format=csv`, 'assignments?format=csv&q=customer']) {
    const answer = await fetch(`${system.url}/${path}`, {
      headers: { authorization: `Bearer ${admin.token}` },
    });
    expect(Buffer.from(await answer.arrayBuffer()).toString()).toMatch(/^\ufeff[^=]*[\n,]'=SUM\(A1\) Zoë,/);
  }
  await shop.do(admin, api.deleteContact, chats[0].contact);
  now += MINUTE;
  expect((await report('day')).total).toMatchObject({ waits: 5, replied: 3 });
});

test('shortening the shift under way ends it, and a closing window that made no sound overnight does at opening', async () => {
  const shop = await openShop(system);
  await goTo(shop, '10:00');
  await shop.admin.call(api.updateHours, { body: { week: daily(['09:00', '17:00']) } });
  await shop.route({ enabled: true });
  await shop.set(shop.agent, 'available', { shifts: daily(['09:00', '17:00']) });
  expect((await shop.set(shop.agent, undefined, { shifts: daily(['09:00', '09:30']) })).availability).toBe(
    'off',
  );
  await shop.write(customer(1));
  for (const time of ['06:30', '09:00', '09:01']) await goTo(shop, time);
  for (const person of [shop.agent, shop.admin]) {
    expect((await shop.alerts(person)).filter(({ kind }) => kind === 'closing')).toMatchObject([
      { silent: false },
    ]);
  }
});
