import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { startStandins } from '../../standins';
import { startOutside } from './testing/outside';

const outside = await startOutside();
afterAll(() => outside.close());

test('mail arrives with its accents, and a subject cannot add a recipient', async () => {
  await outside.adapters.mail.send({
    to: 'ana@example.com',
    subject: 'Café\r\nBcc: eve@example.com',
    text: 'Código 123456',
  });
  expect(await outside.mailbox.latestCode('Ana@example.com')).toBe('123456');
  expect(outside.mailbox.mails).toMatchObject([
    { to: 'ana@example.com', subject: expect.stringContaining('Café') },
  ]);
});

test('pushes go in batches that gorush takes, and a failing gateway rejects', async () => {
  const push = {
    token: 't',
    title: 'Maya',
    body: 'Hi',
    badge: 2,
    collapseKey: 'chat',
    data: { conversation_id: 'c' },
  };
  await outside.adapters.push.send(
    Array.from({ length: 150 }, (_, n) => ({ ...push, badge: 2 + n, platform: n ? 'android' : 'ios' })),
  );
  const [ios, android] = outside.push.pushes;
  expect(outside.push.pushes).toHaveLength(150);
  expect(ios).toMatchObject({
    tokens: ['t'],
    platform: 1,
    message: 'Hi',
    badge: 2,
    collapse_id: 'chat',
    topic: 'app.teaminbox.mobile',
  });
  expect([android.platform, android.topic, android.data]).toEqual([2, undefined, push.data]);

  const toPool = Array.from({ length: 1200 }, (_, n) => ({
    ...push,
    token: `t${n}`,
    body: n % 100 ? 'Hi' : '',
    platform: n % 7 ? 'android' : 'ios',
  }));
  await outside.adapters.push.send(toPool);
  expect(
    outside.push.pushes
      .slice(150)
      .map(({ tokens, message, platform }) => `${tokens} ${message} ${platform === 1}`)
      .sort(),
  ).toEqual(toPool.map(({ token, body, platform }) => `${token} ${body} ${platform === 'ios'}`).sort());
  outside.push.mode = 'failing';
  await expect(outside.adapters.push.send([{ ...push, platform: 'ios' }])).rejects.toThrow('500');
});

test('the AI answers from the FAQ, admits when it cannot, and rejects on an error or silence', async () => {
  const faq = 'When are you open?\nFrom 8 to 6.\n\nDo you ship abroad?\nOnly to Canada.';
  expect(await outside.adapters.ai.answer(faq, 'Can you ship to Toronto?')).toBe('Only to Canada.');
  expect(await outside.adapters.ai.answer(faq, 'Is there parking?')).toBeNull();
  outside.ai.mode = 'failing';
  await expect(outside.adapters.ai.answer(faq, 'Open?')).rejects.toThrow('Failed on request');
  outside.ai.mode = 'dead';
  await expect(outside.adaptersWith({ timeoutMs: 100 }).ai.answer(faq, 'Open?')).rejects.toThrow(/timeout/);
});

test('a file is stored whole or not at all, and only under its own name', async () => {
  const { files } = outside.adapters;
  async function* cutShort() {
    yield 'half';
    throw new Error('cut');
  }
  expect(await files.save('w', 'a', Readable.from(['0123456789']))).toBe(10);
  await expect(files.save('w', 'a', Readable.from(cutShort()))).rejects.toThrow('cut');
  expect(await text(files.open('w', 'a', { start: 2, end: 4 }))).toBe('234');
  expect(await readdir(join(outside.filesDir, 'w'))).toEqual(['a']);
  expect(() => files.open('w', '../a')).toThrow('named by id');
  await files.removeWorkspace('w');
  expect(await readdir(outside.filesDir)).toEqual([]);
});

test('with a state file the stand-in keeps accounts, chats and files across a restart', async () => {
  const options = { appSecret: 'secret', stateFile: join(outside.filesDir, 'state.json') };
  const maya = { name: 'Maya', phone: '+15555550101' };
  const first = await startStandins(options);
  const number = first.meta.addWhatsAppNumber();
  await first.meta.echo(number, maya, 'Hello');
  const media = await first.meta.addMedia({ mimeType: 'text/plain', bytes: Buffer.from('kept') });
  await first.close();
  const second = await startStandins(options);
  expect(second.meta.received(number, maya)).toMatchObject([{ body: 'Hello' }]);
  expect(`${await second.meta.mediaBytes(media)}`).toBe('kept');
  await second.close();
});
