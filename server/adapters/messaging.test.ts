import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { isMediaAddress } from './graph/client';
import { listen, startOutside } from './testing/outside';

const outside = await startOutside();
afterAll(() => outside.close());

const maya = { name: 'Maya Okafor', phone: '+15555550101', handle: 'maya.o' };
const ADD = { whatsapp: 'addWhatsAppNumber', facebook: 'addPage', instagram: 'addInstagramAccount' };
const text = (body, choices = []) => ({ kind: 'text', body, choices });
const choices = (count, title = 'Option') =>
  Array.from({ length: count }, (_, n) => ({ id: `c${n}`, title: `${title} ${n}` }));
const file = (mimeType, bytes) => ({
  mimeType,
  filename: 'Devis "révisé".pdf',
  size: bytes.length,
  open: () => Readable.from([Buffer.from(bytes)]),
  publicUrl: `${outside.receiverUrl}/file`,
});

async function openChat(kind, { customer = maya, ...options } = {}) {
  const account = await outside.connect(outside.meta[ADD[kind]]());
  await outside.meta.write(account, customer, 'Hello', options);
  const events = () => outside.receiver.events.filter((event) => event.accountId === account.id);
  const [first] = events();
  const to = first.groupId ? { userId: first.groupId, phone: null } : first.customer;
  const send = (content, adapters = outside.adapters) =>
    adapters.messaging[kind].send(account, {
      to,
      isGroup: !!first.groupId,
      content,
      quotedExternalId: content.quoting ?? null,
      reference: 'ref-1',
    });
  const received = () => outside.meta.received(account, options.group ?? customer);
  return { account, first, events, send, received, provider: outside.adapters.messaging[kind] };
}

describe.each(Object.keys(ADD))('%s', (kind) => {
  test('connecting subscribes, and a wrong credential or id is refused', async () => {
    const added = outside.meta[ADD[kind]]();
    await expect(outside.connect({ ...added, credential: 'wrong' })).rejects.toMatchObject({
      failure: 'credential',
    });
    await expect(outside.connect({ ...added, id: '42' })).rejects.toThrow(/does not (know|belong)/);
    const account = await outside.connect(added);
    expect(account.ownerId).toBe(added.ownerId);
    const subscriptions = outside.meta.callsOf('subscribe').length;
    expect(await outside.adapters.messaging[kind].renewSubscription(account)).toBe(false);
    expect(outside.meta.callsOf('subscribe')).toHaveLength(subscriptions);
    outside.meta.unsubscribe(added);
    expect(await outside.adapters.messaging[kind].renewSubscription(account)).toBe(true);
  });

  test('a reply arrives, is reported with our reference, and is read', async () => {
    const { account, send, received, events, provider, first } = await openChat(kind);
    const { externalId: id } = await send(text('Olá 👋'));
    await outside.meta.settled();
    await outside.meta.read(account, maya);
    await provider.markRead(account, first.customer, first.externalId);
    expect(received()).toMatchObject([{ id, body: 'Olá 👋', status: 'read' }]);
    expect(events()[1].externalId).toBe(id);
    expect(events()[1].reference ?? events()[1].localId).toBe(kind === 'instagram' ? null : 'ref-1');
    expect(events().at(-1).status).toBe('read');
    expect(outside.meta.calls.at(-1)).toMatchObject({ action: 'read', credential: account.credential });
  });

  test('files go out and come in whole', async () => {
    const { account, send, received, events, provider } = await openChat(kind);
    await outside.meta.write(account, maya, {
      kind: 'image',
      bytes: Buffer.from('photo'),
      mimeType: 'image/png',
    });
    const { stream, mimeType } = await provider.download(account, events()[1].content.files[0].source);
    expect([await readText(stream), mimeType]).toEqual(['photo', 'image/png']);
    expect(outside.meta.callsOf('download').at(-1).credential).toBe(
      kind === 'whatsapp' ? account.credential : null,
    );
    await send({ kind: 'document', caption: '', file: file('application/pdf', 'linked file') });
    expect(`${await outside.meta.mediaBytes(received()[0].media)}`).toBe('linked file');
  });

  test('text and files carry their quote', async () => {
    const { first, send, received } = await openChat(kind);
    const quoting = first.externalId;
    await send({ ...text('This one'), quoting });
    await send({ kind: 'document', caption: '', file: file('application/pdf', 'linked file'), quoting });
    expect(received().map(({ quotedId }) => quotedId)).toEqual([quoting, quoting]);
  });

  test('places, cards and any number of choices reach the customer', async () => {
    const { send, received } = await openChat(kind);
    await send({ kind: 'location', location: { latitude: 1.5, longitude: 2, name: 'Shop' } });
    await send({ kind: 'contact', contacts: [{ name: 'Omar', phones: ['+15555550111'], emails: [] }] });
    for (const offered of [choices(3), choices(10), choices(14), choices(2, 'x'.repeat(30))])
      await send(text('Pick', offered));
    expect(received()).toMatchObject([
      { body: expect.stringMatching(/Shop.*1\.5/s) },
      { body: 'Omar\n+15555550111' },
      { choices: choices(3) },
      { choices: choices(10) },
      { body: expect.stringContaining('14. Option 13') },
      { body: expect.stringContaining('2. xxx') },
    ]);
  });

  test('a closed window is named as such', async () => {
    const { send } = await openChat(kind, { at: Date.now() - 25 * 3_600_000 });
    await expect(send(text('Late'))).rejects.toMatchObject({ failure: 'window_closed' });
  });
});

test('a customer with no phone is addressed by user id, and a group by its own', async () => {
  const juno = await openChat('whatsapp', { customer: { name: 'Juno', handle: 'juno' } });
  await juno.send(text('Hi'));
  const { body } = outside.meta.callsOf('send').at(-1);
  expect([body.recipient, body.to]).toEqual([juno.first.customer.userId, undefined]);
  const group = await openChat('whatsapp', { group: { id: 'Z3JvdXA', subject: 'Tasting' } });
  await group.send(text('Pick', choices(2)));
  expect(group.received()[0].body).toBe('Pick\n\n1. Option 0\n2. Option 1');
  expect(await group.provider.lookUpName(group.account, 'Z3JvdXA')).toEqual({
    name: 'Tasting',
    handle: null,
  });
});

test('a refused profile leaves the name empty', async () => {
  const { account, provider, first } = await openChat('instagram');
  expect(await provider.lookUpName(account, first.customer.userId)).toEqual({
    name: 'Maya Okafor',
    handle: 'maya.o',
  });
  outside.meta.failNext({ code: 230 }, { action: 'lookup' });
  expect(await provider.lookUpName(account, first.customer.userId)).toEqual({ name: null, handle: null });
});

describe('failures', () => {
  test.each([
    ['whatsapp', { code: 130429 }, 'retry'],
    ['whatsapp', { status: 503 }, 'retry'],
    ['whatsapp', { status: 504 }, 'uncertain'],
    ['whatsapp', { code: 131026 }, 'rejected'],
    ['whatsapp', { code: 987654 }, 'rejected'],
    ['whatsapp', { code: 132015 }, 'template'],
    ['whatsapp', { code: 0 }, 'credential'],
    ['whatsapp', { code: 250 }, 'credential'],
    ['whatsapp', { code: 131042 }, 'blocked'],
    ['facebook', { code: 1 }, 'uncertain'],
    ['facebook', { code: 613 }, 'retry'],
    ['facebook', { code: 10 }, 'credential'],
    ['facebook', { code: 10, subcode: 2018108 }, 'rejected'],
    ['facebook', { code: 10, subcode: 1893063 }, 'blocked'],
  ])('%s %j is %s', async (kind, fault, failure) => {
    const { send } = await openChat(kind);
    outside.meta.failNext(fault);
    await expect(send(text('Hi'))).rejects.toMatchObject({ failure });
  });

  test('a send that got no answer is uncertain, and an upload is safe to repeat', async () => {
    const { send, received } = await openChat('whatsapp');
    outside.meta.failNext('drop');
    await expect(send(text('Dropped'))).rejects.toMatchObject({ failure: 'uncertain' });
    outside.meta.failNext('hang');
    await expect(send(text('Hung'), outside.adaptersWith({ timeoutMs: 200 }))).rejects.toMatchObject({
      failure: 'uncertain',
    });
    outside.meta.failNext('drop', { action: 'upload' });
    await expect(send({ kind: 'image', caption: '', file: file('image/png', 'x') })).rejects.toMatchObject({
      failure: 'retry',
    });
    expect(received()).toMatchObject([{ body: 'Dropped' }]);
  });

  test('a refused connection is safe to repeat', async () => {
    const { send } = await openChat('whatsapp');
    const stopped = await listen(() => {});
    await stopped.close();
    await expect(send(text('Hi'), outside.adaptersWith({ metaGraphUrl: stopped.url }))).rejects.toMatchObject(
      { failure: 'retry' },
    );
  });

  test.each(['whatsapp', 'facebook'])('a file missing from the disk fails for good on %s', async (kind) => {
    const { send } = await openChat(kind);
    const missing = { ...file('image/png', 'x'), open: () => outside.adapters.files.open('none', 'none') };
    await expect(send({ kind: 'image', caption: '', file: missing })).rejects.toMatchObject({
      failure: 'rejected',
    });
  });
});

describe('media hosts', () => {
  test.each([
    ['https://lookaside.fbsbx.com/a', true],
    ['https://scontent.xx.fbcdn.net/a', true],
    ['https://graph.example/a', true],
    ['http://lookaside.fbsbx.com/a', false],
    ['https://lookaside.fbsbx.com:8443/a', false],
    ['https://notfbcdn.net/a', false],
    ['https://fbcdn.net.example/a', false],
    ['https://fbcdn.net@other.example/a', false],
    ['blob:https://graph.example/a', false],
  ])('%s: %s', (link, allowed) =>
    expect(isMediaAddress(new URL(link), 'https://graph.example')).toBe(allowed),
  );

  test('no other host is asked, directly or through a redirect', async () => {
    let asked = 0;
    const other = await listen((_request, response) => response.end(`${++asked}`));
    const graph = await listen((request, response) =>
      request.url === '/moved'
        ? response.writeHead(302, { location: other.url }).end()
        : response.end(JSON.stringify({ url: `${graph.url}/moved` })),
    );
    const { messaging } = outside.adaptersWith({ metaGraphUrl: graph.url });
    await expect(messaging.whatsapp.download({ kind: 'whatsapp', credential: 'token' }, '1')).rejects.toThrow(
      'Meta’s hosts',
    );
    await expect(messaging.facebook.download({}, other.url)).rejects.toThrow('Meta’s hosts');
    expect(asked).toBe(0);
    await Promise.all([other.close(), graph.close()]);
  });
});

describe('templates', () => {
  const draft = {
    name: 'ready',
    language: 'en_US',
    category: 'utility',
    body: 'Hello {{first_name}}, it is ready.',
  };

  test('one is submitted, approved, sent outside the window, edited and removed', async () => {
    const { templates } = outside.adapters;
    const { account, send, received } = await openChat('whatsapp', { at: Date.now() - 25 * 3_600_000 });
    const content = {
      kind: 'template',
      name: 'ready',
      language: 'en_US',
      variables: [{ name: 'first_name', value: 'Maya' }],
    };
    const { externalId, approval } = await templates.create(account, draft);
    expect(approval).toBe('pending');
    await outside.meta.settled();
    expect(outside.receiver.events.at(-1)).toMatchObject({
      templateId: externalId,
      review: { approval: 'approved' },
    });
    await send(content);
    expect(received()[0].body).toBe('Hello Maya, it is ready.');

    outside.meta.settings.autoReview = false;
    await templates.edit(account, externalId, { ...draft, body: 'Hello {{1}}, come by.' });
    await expect(send(content)).rejects.toMatchObject({ failure: 'template' });
    await templates.create(account, { ...draft, language: 'fr' });
    await templates.remove(account, externalId, 'ready');
    expect(await templates.list(account)).toMatchObject([{ language: 'fr', approval: 'pending' }]);
    await expect(templates.create(account, { ...draft, body: '{{1}} hello' })).rejects.toThrow(
      'start or end',
    );
  });

  test('the list has every page, with Meta’s own state', async () => {
    const { account } = await openChat('whatsapp');
    for (let n = 0; n < 120; n++) outside.meta.addTemplate(account, { name: `t${n}`, body: 'Hello' });
    outside.meta.addTemplate(account, {
      name: 'photo',
      body: 'Hello',
      components: [{ type: 'HEADER', format: 'IMAGE' }],
    });
    const listed = await outside.adapters.templates.list(account);
    expect(listed).toHaveLength(121);
    expect(listed.at(-1)).toMatchObject({
      approval: 'approved',
      parts: { header: { format: 'image' } },
    });
  });
});

test('the stand-in repeats a webhook until it is taken', async () => {
  const { account, events } = await openChat('whatsapp');
  await outside.meta.settled();
  outside.receiver.refusals = 2;
  expect((await outside.meta.write(account, maya, 'Again')).status).toBe(500);
  await outside.meta.settled();
  expect(events().map((event) => event.content.body)).toEqual(['Hello', 'Again']);
});
