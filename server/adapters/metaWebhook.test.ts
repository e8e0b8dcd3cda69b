import { createHmac } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { MessageMeta } from '@team-inbox/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isSignedWith, parseMetaWebhook } from './metaWebhook';

const folder = new URL('./fixtures/', import.meta.url);
const names = readdirSync(folder).sort();
const rawOf = (number) => readFileSync(new URL(names[number - 1], folder));
const bodyOf = (number) => JSON.parse(rawOf(number).toString());
const firstOf = (body) => body.entry[0].changes[0].value.messages[0];
const idIn = (number, index = 0) => bodyOf(number).entry[0].changes[0].value.messages[index].id;

const says = (content, more = {}) => ({ type: 'message', direction: 'in', content, ...more });
const text = (body, more = {}) => says({ kind: 'text', body }, more);
const maya = { userId: 'US.70004200000001000003', phone: '+15555550101' };
const fbCustomer = { userId: '7100000000000001', phone: null };
const fbEchoId = bodyOf(30).entry[0].messaging[0].message.mid;
const group = 'Y2FwaV9ncm91cDoxNTU1NTU1MDEwMDoxMjAzNjM0MDAwMDAwMDAwMDE';

const EXPECTED = {
  1: [
    text('Hi! Is the café open on Sunday? ☕', {
      channelKind: 'whatsapp',
      accountId: '100000000000001',
      at: 1799150400000,
      customer: { ...maya, name: 'Maya Okafor' },
    }),
  ],
  2: [says({ quotedExternalId: idIn(1) }), says({ quotedExternalId: null, meta: { forwarded: true } })],
  3: [
    says({
      kind: 'image',
      body: 'The lid arrived cracked',
      files: [{ source: '900000000000003', mime_type: 'image/jpeg' }],
    }),
  ],
  4: [
    says({ kind: 'audio', files: [{ voice: true, mime_type: 'audio/ogg' }] }),
    says({ kind: 'video', files: [{ source: '900000000000042' }] }),
    says({ kind: 'sticker', files: [{ kind: 'sticker' }] }),
  ],
  5: [says({ kind: 'document', files: [{ filename: 'Devis révisé (v2).zip' }] })],
  6: [
    says({ meta: { location: { name: 'Alder Row Studio', address: '12 Alder Row, Springfield' } } }),
    says({ kind: 'location', meta: { location: { latitude: 39.799, longitude: -89.644 } } }),
  ],
  7: [
    says({
      kind: 'contact',
      meta: {
        contacts: [
          { name: 'Omar Haddad', phones: ['+1 555-555-0111'] },
          { name: 'Front desk', phones: [], emails: ['desk@alder-row.example'] },
        ],
      },
    }),
  ],
  8: [{ type: 'reaction', targetId: idIn(1), reactorId: maya.userId, emoji: '👍🏽' }],
  9: [{ type: 'reaction', targetId: idIn(1), reactorId: maya.userId, emoji: null }],
  10: [
    says({ body: 'Book a table', meta: { choice_id: 'node3:book' } }),
    says({ body: 'Fri 18:30', meta: { choice_id: 'slot:2027-01-08T18:30' } }),
  ],
  11: [
    says({
      kind: 'form',
      meta: {
        form: [
          { name: 'guests', value: '4' },
          { name: 'allergies', value: 'sesame' },
        ],
      },
    }),
  ],
  12: [says({ body: 'Yes, confirm', meta: { choice_id: 'confirm:8842' } })],
  13: [
    says({
      body: 'Gift wrap please',
      meta: {
        order: {
          total: 46,
          currency: 'USD',
          items: [{ product: 'BEANS-1KG', quantity: 2 }, { product: 'MUG-BLUE' }],
        },
      },
    }),
  ],
  14: [says({ kind: 'text', meta: { ad: { headline: 'Winter roast offer' } } })],
  15: [says({ kind: 'unsupported' })],
  16: [
    { type: 'edit', targetId: idIn(2), body: 'I meant next Sunday, the 17th' },
    { type: 'revoke', targetId: idIn(2, 1) },
  ],
  17: [text('Do you ship to PO boxes?', { customer: { phone: null, name: 'Juno 🌿', handle: 'juno.fern' } })],
  18: [
    {
      type: 'identity',
      previous: { phone: '+15555550102', userId: 'US.70004200000002000006' },
      current: { phone: '+15555550122', userId: 'US.70004200000022000066' },
    },
  ],
  19: [
    {
      type: 'identity',
      previous: { phone: null, userId: 'US.70004200000005000015' },
      current: { phone: null, userId: 'US.70004200000025000075' },
    },
  ],
  20: [{ customer: { phone: '+553195550123' } }],
  21: [
    { groupId: group, customer: { name: 'Lena Brandt' } },
    { groupId: group, customer: { name: 'Sam Whitlock' } },
  ],
  22: ['read', 'sent', 'delivered'].map((status) => ({
    type: 'status',
    externalId: 'wamid.OUT0001',
    status,
    customer: maya,
  })),
  23: [
    { status: 'failed', error: { failure: 'window_closed', message: expect.stringContaining('template') } },
  ],
  24: [{ status: 'read', reference: '6f1c2a9e-3b7d-4c58-9a10-0d5e8f7b2c41', customer: { phone: null } }],
  25: [
    {
      type: 'template',
      accountId: '200000000000001',
      templateId: '600000000000001',
      review: { approval: 'approved' },
    },
    { review: { approval: 'rejected', rejection_reason: expect.stringContaining('Two variables follow') } },
    { review: { approval: 'rejected', rejection_reason: expect.stringContaining('Paused for 3 hours') } },
  ],
  26: [
    { type: 'marketing', stopped: true, at: 1799151800000 },
    { type: 'marketing', stopped: false },
  ],
  27: [text('Yes, 9 to 4 on Sundays', { direction: 'out', customer: maya })],
  28: ['Order 5512, by the way', 'Are you hiring?', 'My parcel is late', 'Order 5512, by the way'].map(
    (body) => text(body),
  ),
  29: [
    text('Do you have this one in green?', {
      channelKind: 'facebook',
      accountId: '300000000000001',
      at: 1799152100137,
    }),
    says({
      kind: 'image',
      files: [{ source: expect.stringContaining('a29_1') }, { source: expect.stringContaining('a29_2') }],
    }),
  ],
  30: [text('We do, in two sizes', { direction: 'out', customer: fbCustomer })],
  31: [
    { type: 'status', externalId: fbEchoId, status: 'delivered' },
    { type: 'watermark', status: 'delivered', upTo: 1799152160137 },
    { type: 'watermark', status: 'read', upTo: 1799152160137, customer: fbCustomer },
  ],
  32: [says({ body: 'Get Started', meta: { choice_id: 'GET_STARTED' } })],
  33: [
    says(
      { body: 'Wrong size, sorry 🙈', meta: { story_reply: true }, quotedExternalId: null },
      { channelKind: 'instagram' },
    ),
  ],
  34: [
    { type: 'revoke', targetId: bodyOf(33).entry[0].messaging[0].message.mid },
    { type: 'status', externalId: 'aWdOUT0004', status: 'read' },
  ],
};

test.each(names)('%s', (name) => {
  const number = Number.parseInt(name, 10);
  expect(parseMetaWebhook(bodyOf(number))).toMatchObject(EXPECTED[number]);
});

describe('odd input', () => {
  const parsedWith = (patch) => {
    const body = bodyOf(1);
    Object.assign(firstOf(body), patch);
    return parseMetaWebhook(body, 1800000000000)[0];
  };

  test('text that PostgreSQL refuses is repaired, not dropped', () => {
    expect(parsedWith({ text: { body: 'a\0b\ud83dc' } }).content.body).toBe('a\uFFFDb\uFFFDc');
  });

  test.each([undefined, '-1', '1e99', 'soon', {}])('the time %j becomes the time of arrival', (timestamp) => {
    expect(parsedWith({ timestamp }).at).toBe(1800000000000);
  });

  test('huge ids become short and stay distinct', () => {
    const [a, again, b] = ['a', 'a', 'b'].map((end) => parsedWith({ id: 'x'.repeat(9000) + end }).externalId);
    expect(a).toBe(again);
    expect(a).not.toBe(b);
    expect(a.length).toBeLessThan(100);
  });

  test.each(['hologram', 'constructor', 'interactive', 'image', 'edit'])(
    'a bare %s is a placeholder',
    (type) => {
      expect(parsedWith({ type }).content.kind).toBe('unsupported');
    },
  );

  test('a bad item loses no neighbour', () => {
    const body = bodyOf(2);
    body.entry[0].changes[0].value.messages.splice(1, 0, null, 7, { id: 'no sender' });
    body.entry.unshift(null, { changes: 'none' });
    expect(parseMetaWebhook(body)).toEqual(parseMetaWebhook(bodyOf(2)));
  });

  test('any damage to any sample yields only events that can be stored', () => {
    const slotsOf = (value) =>
      value && typeof value === 'object'
        ? Object.keys(value).flatMap((key) => [[value, key], ...slotsOf(value[key])])
        : [];
    const damage = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom(undefined, '\0', '\udc00', 1e308, '__proto__', 'x'.repeat(5000)),
    );
    const property = fc.property(
      fc.integer({ min: 1, max: names.length }),
      fc.array(fc.tuple(fc.nat(), damage), { maxLength: 4 }),
      (number, changes) => {
        const body = bodyOf(number);
        const slots = slotsOf(body);
        for (const [index, value] of changes) {
          const [holder, key] = slots[index % slots.length];
          holder[key] = value;
        }
        for (const event of parseMetaWebhook(body)) {
          expect(JSON.stringify(event)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
          expect(new Date(event.at).getUTCFullYear()).toBeLessThan(2100);
          if (event.type === 'message')
            expect(MessageMeta.parse(event.content.meta)).toEqual(event.content.meta);
        }
      },
    );
    fc.assert(property, { seed: 4, numRuns: 4000 });
  });
});

test('a signature holds only for the exact bytes and secret', () => {
  const raw = rawOf(1);
  const header = `sha256=${createHmac('sha256', 'secret').update(raw).digest('hex')}`;
  expect(isSignedWith(raw, header, 'secret')).toBe(true);
  expect(isSignedWith(raw, header, 'other')).toBe(false);
  expect(isSignedWith(Buffer.from(JSON.stringify(bodyOf(1))), header, 'secret')).toBe(false);
  for (const bad of [undefined, '', 'sha256=', header.slice(0, -2), `${header}00`])
    expect(isSignedWith(raw, bad, 'secret')).toBe(false);
});
