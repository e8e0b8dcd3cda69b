import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { callerFor } from '../../../e2e/support/person';
import { startSystem } from '../../../e2e/support/system';
import { times } from '../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());
const { mailbox } = system.standins;
const stranger = callerFor(system.url);

async function codeFor(email) {
  await stranger(api.requestCode, { body: { email } });
  return mailbox.latestCode(email);
}
const verify = (email, code) => stranger(api.verifyCode, { body: { email, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a code works once, however the address and the code are typed', async () => {
  const code = await codeFor('ana@example.com');
  const outcomes = await Promise.allSettled(
    times(3, () => verify(' Ana@Example.com ', `${code.slice(0, 3)} ${code.slice(3)}`)),
  );
  expect(outcomes.flatMap(({ value }) => value ?? [])).toEqual([{ token: expect.any(String), member: null }]);
});

test('a code expires, and five wrong tries end it', async () => {
  const expired = await codeFor('ben@example.com');
  system.advanceClock(11 * MINUTE);
  await expect(verify('ben@example.com', expired)).rejects.toMatchObject({
    status: 422,
    code: 'expired_code',
  });
  const code = await codeFor('ben@example.com');
  for (let tries = 0; tries < 5; tries++) {
    await expect(verify('ben@example.com', otherThan(code))).rejects.toMatchObject({ code: 'wrong_code' });
  }
  await expect(verify('ben@example.com', code)).rejects.toMatchObject({ code: 'expired_code' });
});

test('known and unknown addresses get the same answers, up to the same limit', async () => {
  const { agent } = await system.createTeam();
  const answers = async (email) => {
    const seen = [];
    for (let count = 0; count < 11; count++)
      seen.push(await stranger(api.requestCode, { body: { email } }).catch(String));
    return [...seen, await verify(email, otherThan(await mailbox.latestCode(email))).catch(String)];
  };
  const known = await answers(agent.email);
  expect(await answers('nobody@example.com')).toEqual(known);
  expect(known[10]).toContain('429');
});

test('200 colleagues behind one address can all sign in', async () => {
  const people = await Promise.all(times(200, (index) => system.signIn(`person${index}@office.example`)));
  expect(new Set(people.map(({ token }) => token)).size).toBe(200);
});

test('an invitation carries the server’s address, and signing in accepts it', async () => {
  const { admin, workspace } = await system.createTeam();
  await admin.call(api.inviteMember, { body: { email: 'New@Example.com', role: 'agent' } });
  await expect
    .poll(() => mailbox.mails.find((mail) => mail.to.includes('new@example.com'))?.text)
    .toContain(system.url);
  expect(await (await system.signIn('new@example.com')).call(api.me)).toMatchObject({
    member: { status: 'active', role: 'agent', has_name: false },
    workspace,
  });
});

test('a token binds once, and switching exchanges it', async () => {
  const { agent, workspace } = await system.createTeam();
  const second = await agent.call(api.createWorkspace, { body: { name: 'Side project' } });
  expect((await agent.call(api.me)).workspace).toEqual(workspace);
  const { token, member } = await agent.call(api.switchWorkspace, { body: { workspace_id: second.id } });
  expect(member.role).toBe('owner');
  expect((await callerFor(system.url, token)(api.me)).workspace).toEqual(second);
  await expect(agent.call(api.me)).rejects.toMatchObject({ status: 401 });
});

test('admins manage agents, only the owner manages admins, and a new role holds at once', async () => {
  const { owner, admin, agent } = await system.createTeam();
  const change = (by, { id }, body) => by.call(api.updateMember, { params: { id }, body });
  const refused = { status: 403 };
  await expect(change(agent, agent, { role: 'admin' })).rejects.toMatchObject(refused);
  await expect(change(agent, admin, { availability: 'off' })).rejects.toMatchObject(refused);
  await expect(change(admin, owner, { role: 'agent' })).rejects.toMatchObject(refused);
  await expect(agent.call(api.listAssignments)).rejects.toMatchObject(refused);
  await change(admin, agent, { role: 'admin' });
  expect((await agent.call(api.listAssignments)).items).toEqual([]);
  await expect(admin.call(api.removeMember, { params: { id: agent.id } })).rejects.toMatchObject(refused);
  expect(await owner.call(api.removeMember, { params: { id: agent.id } })).toMatchObject({
    status: 'removed',
  });
});

test('a number belongs to one workspace, until that is deleted', async () => {
  const [first, second] = [await system.createTeam(), await system.createTeam()];
  await system.standins.meta.write(first.number, { name: 'Maya', phone: '+15555550101' }, 'Hi');
  const connect = () =>
    second.owner.call(api.connectChannel, {
      body: { external_id: first.number.id, credential: first.number.credential },
    });
  await expect(connect()).rejects.toMatchObject({ code: 'already_connected' });
  await first.owner.call(api.deleteWorkspace, { body: { name: 'corner shop' } });
  await expect(first.agent.call(api.me)).rejects.toMatchObject({ code: 'member_removed' });
  expect(await connect()).toMatchObject({ status: 'connected' });
});
