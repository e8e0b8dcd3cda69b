// Nothing written is lost or sent twice, whatever happens to the network or the app.
import { api } from '@team-inbox/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { callerFor } from '../support/person';
import { diskText } from './device';
import { startOffice } from './office';

let office = null;
beforeAll(async () => {
  office = await startOffice();
});
afterAll(() => office.stop());

const terms = { uri: 'data:text/plain,Our%20terms', name: 'terms.txt', mime_type: 'text/plain', size: 9 };

async function chatting() {
  const team = await office.newTeam();
  const { id } = await team.customerWrites(1, 'Hello');
  const device = await team.deviceOf(team.ana);
  async function stored() {
    const { items } = await team.owner.call(api.getThread, { params: { id } });
    return items
      .filter(({ type }) => type !== 'assignment')
      .map(({ data }) => data)
      .reverse()
      .slice(1);
  }
  return { team, id, device, stored, bodies: async () => (await stored()).map(({ body }) => body) };
}

const drained = (device) => expect.poll(() => device.state().outbox, { timeout: 20_000 }).toEqual([]);

test('messages go once and in order when the first answer to each is lost', async () => {
  const { team, id, device, bodies } = await chatting();
  let sends = 0;
  device.network.frames.hold();
  device.network.loseAnswer = (request) => request.endsWith('/messages') && sends++ % 2 === 0;
  await Promise.all(['one', 'two', 'three'].map((body) => device.outbox.sendMessage(id, { body })));
  await drained(device);
  expect(sends).toBe(6);
  expect(await bodies()).toEqual(['one', 'two', 'three']);
  await expect.poll(() => team.customerGot(1)).toEqual(['one', 'two', 'three']);
});

test("a draft's file goes once when the answer to its upload is lost, and stays if it cannot be queued", async () => {
  const { team, id, device, stored } = await chatting();
  await device.drafts.addFile(id, { kind: 'document', file: terms });
  const [{ file }] = device.drafts.get(id).files;
  const send = () => device.outbox.sendMessage(id, { kind: 'document' }, file);
  vi.spyOn(device.platform.storage.own, 'write').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(send()).rejects.toThrow('The disk is full');

  let uploads = 0;
  device.network.loseAnswer = (request) => request === 'POST /media' && uploads++ === 0;
  const sending = send();
  device.drafts.setFiles(id, []);
  await sending;
  await drained(device);
  expect(uploads).toBe(2);
  expect(await stored()).toMatchObject([{ meta: { files: [{ filename: 'terms.txt', size: 9 }] } }]);
  await expect.poll(() => team.customerGot(1)).toHaveLength(1);
  await expect.poll(() => device.disk.files.size).toBe(0);
});

test('text, a file, a note and a draft written offline survive a kill', async () => {
  const { team, id, device, stored } = await chatting();
  device.setNetwork(false);
  await Promise.all([
    device.outbox.sendMessage(id, { kind: 'document', body: 'first' }, terms),
    device.outbox.sendMessage(id, { body: 'second' }),
    device.outbox.sendNote(id, { body: 'third' }),
  ]);
  device.drafts.set(id, { text: 'half a thought', note: true });

  const restarted = await team.restart(device.kill());
  await drained(restarted);
  const rows = await stored();
  expect(rows.map(({ body }) => body)).toEqual(['first', 'second', 'third']);
  expect(rows[0].meta.files).toMatchObject([{ filename: 'terms.txt', size: 9 }]);
  expect(restarted.drafts.get(id)).toEqual({ text: 'half a thought', note: true });
  await expect.poll(() => restarted.disk.files.size).toBe(0);
});

test('a kill after the server has the message, but before the app knows, sends nothing twice', async () => {
  const { team, id, device, bodies } = await chatting();
  device.network.frames.hold();
  device.network.answers.hold();
  await device.outbox.sendMessage(id, { body: 'once' });
  await expect.poll(bodies).toEqual(['once']);

  const restarted = await team.restart(device.kill());
  await drained(restarted);
  expect(restarted.network.requests).toContain(`POST /conversations/${id}/messages`);
  expect(await bodies()).toEqual(['once']);
});

test('a refused message keeps its text and reason through a restart, and blocks nothing', async () => {
  const { team, id, device, bodies } = await chatting();
  await device.outbox.sendMessage(id, { body: 'too late', send_at: '2020-01-01T00:00:00Z' });
  await device.outbox.sendMessage(id, { body: 'fine' });
  await expect.poll(bodies).toEqual(['fine']);
  await expect.poll(() => device.state().outbox).toHaveLength(1);

  const restarted = await team.restart(device.kill());
  const [entry] = restarted.state().outbox;
  expect(entry).toMatchObject({
    input: { body: 'too late' },
    refusal: { message: expect.stringMatching(/minute/) },
  });
  await restarted.outbox.retry(entry.client_id);
  await expect.poll(() => restarted.state().outbox[0].refusal).toEqual(entry.refusal);
  expect(restarted.outbox.discard(entry.client_id)).toBe(true);
  await expect.poll(() => diskText(restarted.disk)).not.toContain('too late');
});

test('a message that cannot be saved is not sent, and says so', async () => {
  const { id, device } = await chatting();
  device.platform.storage.own.write = () => Promise.reject(new Error('The disk is full'));
  await expect(device.outbox.sendMessage(id, { body: 'unsaved' })).rejects.toThrow('The disk is full');
  expect(device.state().outbox).toEqual([]);
  expect(device.network.requests).not.toContain(`POST /conversations/${id}/messages`);
});

test('an ended token keeps the outbox for that person, who sends it on signing in again', async () => {
  const { team, id, device, bodies } = await chatting();
  device.setNetwork(false);
  await device.outbox.sendMessage(id, { body: 'kept' });
  await team.ana.call(api.signOut);
  device.setNetwork(true);
  await expect.poll(() => device.state().signedOutReason).toBe('expired');

  await device.account.requestCode(team.ana.email);
  await device.account.verifyCode(team.ana.email, await office.codeFor(team.ana.email));
  await expect.poll(bodies).toEqual(['kept']);
});

test.each([
  ['being removed', 'removed', (team) => team.owner.call(api.removeMember, { params: { id: team.ana.id } })],
  ['signing out', null, (_, device) => device.account.signOut()],
])('%s wipes the cache, the outbox and the drafts', async (_, reason, leave) => {
  const { team, id, device } = await chatting();
  await device.loaders.thread(id);
  await device.session.flush();
  device.setNetwork(false);
  await device.outbox.sendMessage(id, { kind: 'document', body: 'secret caption' }, terms);
  device.drafts.set(id, { text: 'secret draft' });
  await device.drafts.addFile(id, { kind: 'document', file: terms });
  expect(diskText(device.disk)).toContain('Hello');

  await leave(team, device);
  device.setNetwork(true);
  await expect.poll(device.state).toMatchObject({ accountStatus: 'signed_out', signedOutReason: reason });
  await expect.poll(() => diskText(device.disk)).not.toMatch(/Hello|secret (caption|draft)/);
  expect(device.disk.files.size).toBe(0);
});

test('signing out offline wipes the drafts of every workspace, and completes on reconnect', async () => {
  const { team, id, device } = await chatting();
  const home = device.state().workspace;
  await device.account.createWorkspace({ name: 'Side project' });
  device.drafts.set(id, { text: 'secret draft' });
  await device.drafts.addFile(id, { kind: 'document', file: terms });
  await device.account.switchWorkspace(home.id);
  const { token } = device.auth;
  expect(await device.account.countUnsent()).toBe(1);

  device.setNetwork(false);
  await device.account.signOut();
  expect(diskText(device.disk)).not.toMatch(/secret draft|@team/);
  expect(device.disk.files.size).toBe(0);

  // The server comes back with no word from the network.
  device.network.up = true;
  await expect.poll(() => diskText(device.disk), { timeout: 30_000 }).not.toContain(token);
  await expect(callerFor(office.url, token)(api.me)).rejects.toMatchObject({ status: 401 });
  const { items } = await team.owner.call(api.listMembers);
  expect(items.find((member) => member.id === team.ana.id).availability).toBe('off');
});
