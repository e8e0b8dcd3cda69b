// Customers and agents at work, and what must be true once the faults are over.
import { setTimeout as sleep } from 'node:timers/promises';
import { api, MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, vi } from 'vitest';
import { MAX_PROVIDER_CALLS } from '../../server/features/sending/queue';
import { allPages } from '../../server/testing/shop';
import { createDevice, emptyDisk } from '../client/device';
import { expectLevelWithServer, loadEverything } from '../client/pictures';

/** In every text, so that one in a log shows. */
const MARK = 'privately';
const MAX_ROUNDS = 4000;
const patiently = (check) => vi.waitFor(check, { timeout: 90_000, interval: 300 });

const everything = (person, call, id) => allPages(person, call, { params: { id } });

export async function startLoad(site, pauseMs) {
  const { meta, number, owner, agents, front, random } = site;
  const pick = (items) => items[Math.floor(random() * items.length)];
  const talks = [];

  function write(talk) {
    const text = `${MARK} asked ${talk.asked.length}`;
    const at = site.now();
    talk.asked.push(text);
    talk.secondOf.set(text, Math.floor(at / 1000));
    return meta.write(number, talk.customer, text, { at });
  }
  function newTalk() {
    const customer = { name: `Customer ${talks.length}`, phone: `+1555555${1000 + talks.length}` };
    talks.push({ customer, asked: [], secondOf: new Map(), answered: [] });
    return write(talks.at(-1));
  }

  await Promise.all(Array.from({ length: 12 }, newTalk));
  const chats = await everything(owner, api.listConversations);

  const devices = [];
  /** A client that falls too far behind reloads, and then holds only what it is asked for again. */
  const loadedEpochs = new Map();
  for (const { token } of agents) {
    const device = createDevice(front.url, { ...emptyDisk(), secrets: new Map([['token', token]]) });
    onTestFinished(() => void device.kill());
    await device.account.restore();
    await vi.waitUntil(
      () => device.state().connection === 'online' && device.state().directoryLoaded,
      30_000,
    );
    await loadEverything(device);
    devices.push(device);
    loadedEpochs.set(device, device.state().epoch);
  }
  // One device writes in each chat, so that the chat has one right order.
  const answerable = talks.map((talk, index) => ({
    talk,
    id: chats.find(({ contact }) => contact.phone === talk.customer.phone).id,
    device: devices[index % devices.length],
  }));

  let working = true;
  front.trouble = 0.05;
  const work = (async () => {
    for (let round = 0; working && round < MAX_ROUNDS; round += 1) {
      await sleep(pauseMs);
      void (talks.length < 30 && random() < 0.1 ? newTalk() : write(pick(talks)));
      const { talk, id, device } = pick(answerable);
      talk.answered.push(`${MARK} answered ${talk.answered.length}`);
      await device.outbox.sendMessage(id, { body: talk.answered.at(-1) });
      const move = {
        params: { id: pick(answerable).id },
        body: { member_id: pick([...agents, { id: null }]).id },
      };
      // As when someone picks up their phone. Otherwise backoff would keep a client out of most of the run.
      if (random() < 0.2) pick(devices).setNetwork(true);
      // A move may be lost to a fault. History must add up either way.
      if (random() < 0.3) owner.call(api.assign, move).catch(() => {});
    }
  })();

  async function checkTalk({ customer, asked, secondOf, answered }, chat) {
    const stored = (await everything(owner, api.listMessages, chat.id)).reverse();
    const [incoming, outgoing] = ['in', 'out'].map((way) =>
      stored.filter(({ direction }) => direction === way),
    );
    const bodies = (messages) => messages.map(({ body }) => body);
    expect(bodies(incoming).sort(), 'from the customer').toEqual([...asked].sort());
    // WhatsApp's times are whole seconds, so within one second nothing tells which came first.
    const seconds = (texts) => texts.map((text) => secondOf.get(text));
    expect(seconds(bodies(incoming)), 'in the customer’s order').toEqual(seconds(asked));
    expect(bodies(outgoing), 'from the agent').toEqual(answered);
    // A send cut short is never repeated, so it may not arrive. Then it shows as failed.
    const arrived = outgoing.filter(({ status }) => status !== 'failed');
    expect(bodies(meta.received(number, customer)), 'on the customer’s phone').toEqual(bodies(arrived));
    expect(arrived.filter(({ status }) => status !== 'delivered')).toEqual([]);
    const failed = outgoing.filter(({ status }) => status === 'failed');
    // So does one that the provider kept throttling. A kill can use up one of its tries.
    const refused = failed.filter((message) => message.meta.failure !== 'uncertain');
    for (const { id, error } of refused) {
      const calls = meta.callsOf('send').filter(({ body }) => body.biz_opaque_callback_data === id);
      expect(error).toMatch(/slow down/);
      expect(calls.length, 'calls before giving up').toBeGreaterThan(MAX_PROVIDER_CALLS / 2);
    }

    const history = await everything(owner, api.listChatAssignments, chat.id);
    const holders = [null, ...history.map((move) => move.member_id)];
    expect([...history.map((move) => move.from_member_id), chat.assignee_id], 'history').toEqual(holders);
    return {
      asked: asked.length,
      arrived: arrived.length,
      uncertain: failed.length - refused.length,
      throttledOut: refused.length,
      moves: history.length,
    };
  }

  /** Time may be skipped only while one process runs: another would take over its sends mid-call. */
  return async function finishAndCheck() {
    working = false;
    await work;
    front.trouble = 0;
    meta.clearFaults();
    for (const device of devices) device.setNetwork(true);
    await patiently(() => expect(devices.flatMap((device) => device.state().outbox)).toEqual([]));
    await meta.settled();
    const totals = {
      asked: 0,
      arrived: 0,
      uncertain: 0,
      throttledOut: 0,
      moves: 0,
      reloads: 0,
      lostAnswers: front.lostAnswers,
    };
    const counts = await patiently(async () => {
      site.skipTime(MINUTE);
      const held = await everything(owner, api.listConversations);
      expect(held).toHaveLength(talks.length);
      const chatOf = ({ customer }) => held.find(({ contact }) => contact.phone === customer.phone);
      return Promise.all(talks.map((talk) => checkTalk(talk, chatOf(talk))));
    });
    for (const [name, count] of counts.flatMap(Object.entries)) totals[name] += count;
    expect(totals.arrived).toBeGreaterThan(totals.uncertain + totals.throttledOut);

    for (const device of devices) {
      await patiently(async () => {
        const { epoch } = device.state();
        if (epoch !== loadedEpochs.get(device)) {
          await loadEverything(device);
          loadedEpochs.set(device, epoch);
          totals.reloads += 1;
        }
        await expectLevelWithServer(device);
      });
    }
    expect([MARK, ...site.secrets].filter((secret) => site.log().includes(secret))).toEqual([]);
    return totals;
  };
}
