import { randomUUID } from 'node:crypto';
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { approvedTemplate } from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';
import { customer, openShop } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' }, standins: { autoStatuses: false } });
afterAll(() => system.close());
const { meta } = system.standins;
afterEach(() => meta.clearFaults());
const shop = await openShop(system);
const { agent, admin } = shop;

let customers = 0;
const newChat = (options?) => shop.write(customer(++customers), 'Hello', options);
const received = (chat) => meta.received(shop.number, chat.contact).map((message) => message.body);
const last = async (chat) => (await shop.messages(chat)).at(-1);
const inFuture = (ms) => new Date(system.clock.now() + ms).toISOString();

test('repeating a client id returns the same message and sends once', async () => {
  const chat = await newChat();
  const client_id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => shop.reply(agent, chat, 'Once', { client_id })));
  await shop.settle();
  answers.push(await shop.reply(agent, chat, 'Once', { client_id }));
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(received(chat)).toEqual(['Once']);
});

test('a thread keeps its order when the clock steps back', async () => {
  const chat = await newChat();
  await shop.reply(agent, chat, 'One');
  await shop.do(agent, api.addNote, chat, { body: 'Two' });
  system.advanceClock(-10 * MINUTE);
  await shop.write(chat.contact, 'Three');
  await shop.do(agent, api.addNote, chat, { body: 'Four' });
  await shop.reply(agent, chat, 'Five');
  await shop.settle(10 * MINUTE);
  const { items } = await agent.call(api.getThread, { params: { id: chat.id } });
  expect(
    items
      .flatMap(({ data }) => data.body ?? [])
      .reverse()
      .join(' '),
  ).toBe('Hello One Two Three Four Five');
});

test('a message waiting to retry holds back those behind it, in that chat only', async () => {
  const [chat, other] = [await newChat(), await newChat()];
  meta.failNext({ code: 130429 });
  await shop.reply(agent, chat, 'First');
  await shop.settle();
  await shop.reply(agent, chat, 'Second');
  await shop.reply(agent, other, 'Elsewhere');
  await shop.settle();
  expect(received(other)).toEqual(['Elsewhere']);
  await shop.settle(2000);
  expect(received(chat)).toEqual(['First', 'Second']);
});

test('a failed reply tells its author and restores the wait; a retry ignores the old try’s statuses', async () => {
  const chat = await newChat();
  await shop.reply(agent, chat);
  await shop.settle();
  const first = await last(chat);
  await shop.do(agent, api.archive, chat);
  await meta.sendStatus(first.external_id, 'failed', 131026);
  expect(await shop.fresh(chat)).toMatchObject({
    status: 'open',
    waiting_since: chat.waiting_since,
    preview: { status: 'failed' },
  });
  expect((await shop.alerts(agent))[0]).toMatchObject({ kind: 'send_failed', conversation_id: chat.id });

  await shop.do(agent, api.retryMessage, first);
  await shop.settle();
  await meta.sendStatus(first.external_id, 'failed', 131026);
  expect(await last(chat)).toMatchObject({ id: first.id, status: 'sent', error: null });
  expect((await shop.fresh(chat)).waiting_since).toBeNull();
});

test('retrying a message that had arrived asks first, and word of arrival replaces a failure', async () => {
  const chat = await newChat();
  await shop.reply(agent, chat);
  await shop.settle();
  const message = await last(chat);
  await meta.sendStatus(message.external_id, 'delivered');
  await meta.sendStatus(message.external_id, 'failed', 131026);
  await expect(shop.do(agent, api.retryMessage, message)).rejects.toMatchObject({
    code: 'already_delivered',
  });
  await meta.sendStatus(message.external_id, 'read');
  expect(await last(chat)).toMatchObject({ status: 'read', error: null });
  expect((await shop.fresh(chat)).waiting_since).toBeNull();
});

test('a send whose answer is lost blocks nothing, is never repeated, and fails as "may have been sent"', async () => {
  const chat = await newChat();
  meta.failNext('drop');
  await shop.reply(agent, chat, 'Lost answer');
  await shop.reply(agent, chat, 'Next');
  await shop.settle();
  expect((await shop.messages(chat)).map(({ status }) => status)).toEqual(['delivered', 'queued', 'sent']);
  await shop.settle(2 * MINUTE);
  expect((await shop.messages(chat))[1]).toMatchObject({ status: 'failed', meta: { failure: 'uncertain' } });
  expect(received(chat)).toEqual(['Lost answer', 'Next']);
  await meta.sendStatus(meta.received(shop.number, chat.contact)[0].id, 'sent');
  expect((await shop.messages(chat))[1]).toMatchObject({ status: 'sent', error: null });
});

test('the window is checked on sending, and again when a scheduled message goes out', async () => {
  const closed = await newChat({ at: system.clock.now() - 25 * HOUR });
  await expect(shop.reply(agent, closed)).rejects.toMatchObject({ status: 422, code: 'window_closed' });
  expect(await shop.do(agent, api.addNote, closed, { body: 'Notes still work' })).toMatchObject({
    body: 'Notes still work',
  });
  const closing = await newChat({ at: system.clock.now() - 23 * HOUR });
  await shop.reply(agent, closing, 'Too late', { send_at: inFuture(2 * HOUR) });
  await shop.settle(2 * HOUR);
  expect(await last(closing)).toMatchObject({ status: 'failed', meta: { failure: 'window_closed' } });
  expect(received(closing)).toEqual([]);
});

test('scheduling keeps to its limits and order, can be cancelled, and does not answer a later question', async () => {
  const chat = await newChat();
  for (const ms of [30_000, 31 * DAY]) {
    await expect(shop.reply(agent, chat, 'No', { send_at: inFuture(ms) })).rejects.toMatchObject({
      status: 422,
    });
  }
  const send_at = inFuture(10 * MINUTE);
  const scheduled = [];
  for (const body of ['One', 'Cancelled', 'Two', 'Three'])
    scheduled.push(await shop.reply(agent, chat, body, { send_at }));
  await shop.do(agent, api.cancelMessage, scheduled[1]);
  await shop.settle(9 * MINUTE);
  await shop.write(chat.contact, 'Another thing');
  expect(received(chat)).toEqual([]);
  await shop.settle(MINUTE);
  expect(received(chat)).toEqual(['One', 'Two', 'Three']);
  expect((await shop.fresh(chat)).waiting_since).not.toBeNull();
  await expect(shop.do(agent, api.cancelMessage, scheduled[0])).rejects.toMatchObject({
    code: 'already_sent',
  });
});

test('a queued or scheduled message that is over an hour late fails, and a person can send it', async () => {
  const chat = await newChat();
  meta.failNext({ status: 503 }, { times: 100 });
  const queued = await shop.reply(agent, chat, 'Queued');
  const scheduled = await shop.reply(agent, chat, 'Scheduled', { send_at: inFuture(HOUR) });
  await shop.reply(agent, chat, 'A little late', { send_at: inFuture(2.5 * HOUR) });
  await system.stopServer();
  meta.clearFaults();
  system.advanceClock(3 * HOUR);
  await system.startServer();
  await shop.settle();
  expect(received(chat)).toEqual(['A little late']);
  const failed = (await shop.messages(chat)).filter(({ error }) => error?.includes('over an hour late'));
  expect(failed).toMatchObject([queued, scheduled].map(({ id }) => ({ id, status: 'failed' })));
  for (const message of failed) await shop.do(agent, api.retryMessage, message);
  await shop.settle();
  expect(received(chat)).toEqual(['A little late', 'Queued', 'Scheduled']);
});

test('a scheduled template does not go once its text has changed', async () => {
  const chat = await newChat();
  const template = await approvedTemplate(system, shop, 'Get 10% off today.');
  await shop.reply(agent, chat, '', { kind: 'template', template_id: template.id, send_at: inFuture(HOUR) });
  await shop.do(admin, api.updateTemplate, template, { body: 'Get 50% off today.' });
  await meta.reviewTemplate(template.providerId, 'APPROVED');
  await shop.settle(HOUR);
  expect(await last(chat)).toMatchObject({ status: 'failed', error: expect.stringContaining('has changed') });
  expect(received(chat)).toEqual([]);
});

test('opening a chat sends one read mark, for the newest message', async () => {
  const chat = await newChat();
  await shop.write(chat.contact, 'Newest');
  const before = meta.callsOf('read').length;
  await shop.do(agent, api.markRead, chat);
  await shop.do(admin, api.markRead, chat);
  await shop.settle();
  expect(meta.callsOf('read').slice(before)).toMatchObject([
    { body: { message_id: (await last(chat)).external_id } },
  ]);
});

test.each([
  ['facebook', () => meta.addPage()],
  ['instagram', () => meta.addInstagramAccount()],
])('on %s a reply’s own echo makes no second bubble', async (kind, addAccount) => {
  const account = addAccount();
  await admin.call(api.connectChannel, {
    body: { kind, external_id: account.id, credential: account.credential },
  });
  meta.settings.autoStatuses = true;
  const chat = await shop.write({ name: 'Noor Aziz', handle: 'noor' }, 'Hi', { to: account });
  meta.failNext('drop');
  for (const body of ['Same', 'Same', 'Other']) await shop.reply(agent, chat, body);
  await shop.settle();
  meta.settings.autoStatuses = false;
  const replies = (await shop.messages(chat)).filter(({ direction }) => direction === 'out');
  expect(replies.map(({ author_id, status }) => [author_id, status === 'queued'])).toEqual(
    [1, 2, 3].map(() => [agent.id, false]),
  );
  expect((await shop.fresh(chat)).contact.name).toBe('Noor Aziz');
});

test('a refused credential sets the channel to error until it is replaced', async () => {
  const chat = await newChat();
  const credential = meta.revokeCredential(shop.number);
  const message = await shop.reply(agent, chat, 'Sorry for the wait');
  await shop.settle();
  expect((await admin.call(api.listChannels)).items[0]).toMatchObject({ status: 'error' });
  expect(
    await shop.do(admin, api.updateChannel, shop.channel, { credential: ` ${credential}\n` }),
  ).toMatchObject({ status: 'connected' });
  await shop.do(agent, api.retryMessage, message);
  await shop.settle();
  expect(received(chat)).toEqual(['Sorry for the wait']);
});
