import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { api, DAY, LIMITS, MINUTE } from '@team-inbox/contract';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { parseMetaWebhook } from '../../adapters/metaWebhook';
import { crackedMugPng, pdfOf } from '../../demo/sampleTeamFiles';

const system = await startSystem();
afterAll(() => system.close());
const { meta } = system.standins;
const { jobs, chores, adapters } = system.server().context;
const { owner, agent, number, channel, workspace } = await system.createTeam();
const png = crackedMugPng();
const mp4 = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');
const HALF_A_FORM =
  '--b\r\nContent-Disposition: form-data; name="kind"\r\n\r\nimage\r\n--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf';

async function post(body, headers = {}) {
  const response = await fetch(`${system.url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${agent.token}`, ...headers },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

function upload(kind, bytes, type, name = 'file') {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', new Blob([bytes], { type }), name);
  return post(form);
}

const linkTo = async (id, person = agent) =>
  system.url + (await person.call(api.mediaLink, { params: { id } })).url;

const saves = vi.spyOn(adapters.files, 'save');
async function storedIds() {
  const ids = saves.mock.calls.map(([, id]) => id);
  const reads = await Promise.allSettled(ids.map((id) => adapters.files.open(workspace.id, id).toArray()));
  return ids.filter((_id, index) => reads[index].status === 'fulfilled');
}

async function receive(name, file) {
  await meta.write(number, { name }, file);
  await jobs.idle();
  const [chat] = (await agent.call(api.listConversations, { query: { q: name } })).items;
  const newest = async () =>
    (await agent.call(api.listMessages, { params: { id: chat.id }, query: {} })).items[0];
  return { chat, newest };
}

describe('uploading', () => {
  test.each([
    ['image', png, 'image/jpeg', 'image/png'],
    ['audio', mp4, 'audio/x-m4a', 'audio/mp4'],
    ['video', mp4, 'video/mp4', 'video/mp4'],
    ['document', pdfOf(['Hello']), 'application/octet-stream', 'application/pdf'],
    ['document', Buffer.from('Olá'), 'text/plain', 'text/plain'],
    ['document', Buffer.from('BMW parts list'), 'text/plain', 'text/plain'],
    ['document', Buffer.from('GIFT cards sold'), 'text/plain', 'text/plain'],
    ['document', Buffer.from('The free samples'), 'text/plain', 'text/plain'],
    ['document', Buffer.from('\ufeffStock list', 'utf16le'), 'text/plain', 'text/plain'],
  ])('%s is stored under its real type (%#)', async (kind, bytes, declared, mime_type) => {
    expect(await upload(kind, bytes, declared, 'Devis révisé')).toMatchObject({
      status: 200,
      kind,
      mime_type,
      size: bytes.length,
      filename: 'Devis révisé',
      state: 'ready',
    });
  });

  test.each([
    ['Re%C3%A7u.pdf', 'Reçu.pdf'],
    ['Price%20list.pdf', 'Price list.pdf'],
    ['50% off, 10%25.pdf', '50% off, 10%25.pdf'],
    ['..%2Fa%00.pdf', '.._a.pdf'],
  ])('the name %s, as a phone or a browser writes it, is %s', async (written, filename) => {
    expect(await upload('document', pdfOf(['Hi']), 'application/pdf', written)).toMatchObject({ filename });
  });

  test('a picture renamed as text is refused', async () => {
    expect(await upload('document', png, 'text/plain', 'notes.txt')).toMatchObject({ status: 422 });
  });

  test('what the provider would refuse is refused, and leaves nothing', async () => {
    const before = await storedIds();
    const padded = (size) => Buffer.concat([png], size);
    const answers = [
      await upload('image', '<svg onload="alert(1)"/>', 'image/png'),
      await upload('document', png, 'application/pdf'),
      await upload('image', '', 'image/png'),
      await upload('image', padded(LIMITS.mediaBytes.image + 1), 'image/png'),
      await upload('image', padded(3 * LIMITS.mediaBytes.image), 'image/png'),
      await upload('hologram', png, 'image/png'),
      await post('{}', { 'content-type': 'application/json' }),
      await post(HALF_A_FORM, { 'content-type': 'multipart/form-data; boundary=b' }),
    ];
    expect(answers.map(({ status, error }) => `${status} ${error?.code}`)).toEqual(
      ['wrong_type', 'wrong_type', 'empty', 'too_large', 'too_large', 'invalid', 'invalid', 'invalid'].map(
        (code) => `422 ${code}`,
      ),
    );
    expect(await storedIds()).toEqual(before);
    expect((await upload('image', padded(LIMITS.mediaBytes.image), 'image/png')).status).toBe(200);
  });
});

test('an upload that the client abandons leaves nothing', async () => {
  const unfinished = async () =>
    (await system.database.pool.query(`select id from media_files where state = 'copying'`)).rowCount;
  const headers = {
    authorization: `Bearer ${agent.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const sending = request(`${system.url}/media`, { method: 'POST', headers }).on('error', () => {});
  sending.write(HALF_A_FORM);
  await expect.poll(unfinished, { timeout: 10_000 }).toBe(1);
  sending.destroy();
  await expect.poll(unfinished, { timeout: 10_000 }).toBe(0);
});

describe('links', () => {
  test('one serves the whole file or a range', async () => {
    const link = await linkTo((await upload('document', '0123456789', 'text/plain')).id);
    const part = async (range) => {
      const response = await fetch(link, { headers: { range } });
      return [response.status, response.headers.get('content-range'), await response.text()];
    };
    expect(await part('')).toEqual([200, null, '0123456789']);
    expect(await part('bytes=2-4')).toEqual([206, 'bytes 2-4/10', '234']);
    expect(await part('bytes=8-99')).toEqual([206, 'bytes 8-9/10', '89']);
    expect(await part('bytes=-3')).toEqual([206, 'bytes 7-9/10', '789']);
    expect((await part('bytes=10-')).slice(0, 2)).toEqual([416, 'bytes */10']);
    expect((await fetch(link, { method: 'HEAD' })).headers.get('content-length')).toBe('10');
  });

  test('one is for one file, one workspace and a short time', async () => {
    const [mine, other] = [await upload('image', png, 'image/png'), await upload('image', png, 'image/png')];
    const link = await linkTo(mine.id);
    await expect(linkTo(mine.id, (await system.createTeam()).owner)).rejects.toThrow('does not exist');
    for (const altered of [
      link.replace(mine.id, other.id),
      link.replace('expires=', 'expires=9'),
      link.split('?')[0],
    ]) {
      expect((await fetch(altered)).status).toBe(403);
    }
    system.advanceClock(16 * MINUTE);
    expect((await fetch(link)).status).toBe(403);
  });
});

describe('a customer’s file', () => {
  test('is copied on arrival, and cannot run as a page', async () => {
    const page = '<script>alert(1)</script>';
    const { newest } = await receive('Anders', {
      kind: 'document',
      bytes: Buffer.from(page),
      mimeType: 'text/html',
      filename: 'é.html',
    });
    const [file] = (await newest()).meta.files;
    expect(file).toMatchObject({ state: 'ready', size: page.length });
    const response = await fetch(await linkTo(file.id));
    expect(await response.text()).toBe(page);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': "attachment; filename*=UTF-8''%C3%A9.html",
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  test('is tried again after an outage', async () => {
    meta.failNext({ status: 503 }, { action: 'download' });
    const { newest } = await receive('Bianca', { kind: 'image', bytes: png, mimeType: 'image/png' });
    system.advanceClock(MINUTE);
    await jobs.idle();
    expect((await newest()).meta.files).toMatchObject([{ state: 'ready', size: png.length }]);
  });

  test('that came while the credential was expired is copied once that is replaced', async () => {
    const credential = meta.revokeCredential(number);
    const { newest } = await receive('Edda', { kind: 'image', bytes: png, mimeType: 'image/png' });
    for (let day = 0; day < 6; day++) {
      system.advanceClock(DAY);
      await jobs.idle();
    }
    expect((await newest()).meta.files).toMatchObject([{ state: 'failed' }]);
    expect((await owner.call(api.listChannels)).items).toMatchObject([{ status: 'error' }]);
    await owner.call(api.updateChannel, { params: { id: channel.id }, body: { credential } });
    await jobs.idle();
    expect((await newest()).meta.files).toMatchObject([{ state: 'ready', size: png.length }]);
  });

  test('that is gone leaves its message and caption', async () => {
    const { newest } = await receive('Carmen', {
      kind: 'raw',
      fields: { type: 'image', image: { id: '404', caption: 'Cracked' } },
    });
    expect(await newest()).toMatchObject({ body: 'Cracked', meta: { files: [{ state: 'failed' }] } });
  });
});

test('a sent upload reaches the customer and stays, while one never sent is swept', async () => {
  const { chat } = await receive('Dmitri', 'Hello');
  const [sent, unsent] = [await upload('image', png, 'image/png'), await upload('image', png, 'image/png')];
  await agent.call(api.sendMessage, {
    params: { id: chat.id },
    body: { client_id: randomUUID(), kind: 'image', media_id: sent.id },
  });
  await jobs.idle();
  expect(png.equals(await meta.mediaBytes(meta.received(number, { name: 'Dmitri' })[0].media))).toBe(true);
  system.advanceClock(8 * DAY);
  await chores.runAll();
  await jobs.idle();
  expect(await storedIds()).toContain(sent.id);
  expect(await storedIds()).not.toContain(unsent.id);
});

test('a Messenger file is named as the customer named it', () => {
  const url = 'https://cdn.example.com/v/Men%C3%BA%20del%20d%C3%ADa.pdf?x=1';
  const message = { mid: 'm_1', attachments: [{ type: 'file', payload: { url } }] };
  const entry = [{ id: '1', messaging: [{ sender: { id: '2' }, timestamp: Date.now(), message }] }];
  const [{ content }] = parseMetaWebhook({ object: 'page', entry }, Date.now());
  expect(content.files).toMatchObject([{ filename: 'Menú del día.pdf' }]);
});
