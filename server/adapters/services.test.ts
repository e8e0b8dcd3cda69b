import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startStandins } from '../../standins';
import { listen, startOutside } from './testing/outside';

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

test('a mail server that never finishes its answer times out, and holds up no other mail', async () => {
  const tarpit = createServer((socket) => {
    socket.on('error', () => {}).write('220 Hello\r\n');
    let isInText = false;
    createInterface(socket)
      .on('error', () => {})
      .on('line', (line) => {
        if (line.includes('stuck@')) {
          const trickle = setInterval(() => socket.write('250-Wait\r\n'), 50);
          socket.on('close', () => clearInterval(trickle));
        } else if (!isInText || line === '.') {
          isInText = line === 'DATA';
          socket.write(isInText ? '354 Go on\r\n' : '250 Fine\r\n');
        }
      });
  }).listen(0, '127.0.0.1');
  const connections = [];
  tarpit.on('connection', (socket) => connections.push(socket));
  await once(tarpit, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${tarpit.address().port}`;
  const [hasty, patient] = [300, 100_000].map(
    (timeoutMs) => outside.adaptersWith({ smtpUrl, timeoutMs }).mail,
  );
  onTestFinished(() => {
    for (const closable of [hasty, patient, tarpit]) closable.close();
    for (const socket of connections) socket.destroy();
  });
  const mailTo = (to) => ({ to, subject: 'Hello', text: 'Hello' });

  await expect(hasty.send(mailTo('stuck@example.com'))).rejects.toThrow('The mail server took too long.');
  await expect.poll(() => connections.every(({ destroyed }) => destroyed)).toBe(true);
  const invitations = Array.from({ length: 16 }, () =>
    patient.send(mailTo('stuck@example.com')).catch(() => {}),
  );
  const code = patient.send(mailTo('ana@example.com')).then(() => 'code');
  expect(await Promise.race([...invitations, code])).toBe('code');
});

test('a download that trickles times out, and leaves nothing', async () => {
  const host = await listen((_request, response) => {
    const trickle = setInterval(() => response.write('.'), 20);
    response.on('close', () => clearInterval(trickle));
  });
  onTestFinished(host.close);
  const { messaging, files } = outside.adaptersWith({ metaGraphUrl: host.url, timeoutMs: 1000 });
  onTestFinished(() => files.removeWorkspace('slow'));
  const copying = messaging.facebook
    .download({}, host.url)
    .then(({ stream }) => files.save('slow', 'a', stream));
  await expect(copying).rejects.toThrow(/aborted|Too slow|cannot be reached/);
  expect(await readdir(join(outside.filesDir, 'slow')).catch(() => [])).toEqual([]);
});

test('pushes go in batches that gorush takes', async () => {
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
});

test('a push is confirmed only if a gateway in sync mode counts it and logs no failure', async () => {
  const [good, gone, wrong, droid] = ['good', 'gone', 'oops', 'droid'].map(
    (name) => `0123456789${name}9876543210`,
  );
  const pushes = [good, gone, wrong, droid].map((token) => {
    const platform = token === droid ? 'android' : 'ios';
    return { token, platform, title: 'Maya', body: '', badge: 1, sound: true, collapseKey: 'n', data: {} };
  });
  const refusals = new Map([
    [gone, 'Unregistered'],
    [wrong, 'BadDeviceToken'],
  ]);
  async function states(gateway, settings = {}) {
    const usual = { mode: 'working', sync: true, hideToken: true, platforms: [1, 2], androidError: null };
    Object.assign(outside.push, usual, { refusals }, gateway);
    const outcomes = await outside.adaptersWith({ pushGatewaySync: true, ...settings }).push.send(pushes);
    return outcomes.map(({ state }) => state).join(' ');
  }
  const all = (state) => Array(4).fill(state).join(' ');

  expect(await states({})).toBe('confirmed dead_token refused confirmed');
  expect(await states({ hideToken: false, platforms: [1] })).toBe('confirmed dead_token refused refused');
  expect(await states({ platforms: [2], androidError: 'bad key' })).toBe(all('refused'));
  expect(await states({ sync: false }, { pushGatewaySync: false })).toBe(all('unconfirmed'));
  const proxy = await listen(({ url }, response) =>
    response.writeHead(308, { location: outside.pushUrl + url }).end(),
  );
  onTestFinished(proxy.close);
  expect(await states({}, { pushGatewayUrl: proxy.url })).toBe('confirmed dead_token refused confirmed');
  expect(await states({ mode: 'failing' })).toBe(all('not_sent'));
  expect(await states({ mode: 'slow' }, { timeoutMs: 50 })).toBe(all('no_answer'));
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
