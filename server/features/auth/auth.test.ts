import { randomUUID } from 'node:crypto';
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, test, vi } from 'vitest';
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

/** The status that the client at this address gets. */
async function statusFor(remoteAddress, { method, path }, payload) {
  return (await system.server().http.inject({ method, url: path, remoteAddress, payload })).statusCode;
}
const countOf = (status, statuses) => statuses.filter((one) => one === status).length;

test('another client’s requests and guesses neither block a person nor void their code', async () => {
  const email = 'cleo@example.com';
  const code = await codeFor(email);
  const [mails, guesses] = [[], []];
  // One IPv6 client has all of these addresses.
  for (const address of times(12, (index) => `2001:db8::${index + 1}`)) {
    mails.push(await statusFor(address, api.requestCode, { email }));
    guesses.push(await statusFor(address, api.verifyCode, { email, code: otherThan(code) }));
  }
  expect([countOf(200, mails), countOf(422, guesses)]).toEqual([10, 10]);
  expect(await statusFor('2001:db8::1', api.verifyCode, { email, code })).toBe(429);

  await stranger(api.requestCode, { body: { email } });
  // A phone may be on another network by the time it sends the code.
  expect(await statusFor('192.0.2.7', api.verifyCode, { email, code })).toBe(200);
});

test('all clients together get 50 mails and 50 guesses an hour, at one code', async () => {
  const email = 'dina@example.com';
  const fromMany = (call, body) =>
    Promise.all(times(60, (index) => statusFor(`192.0.2.${index}`, call, body)));
  expect(countOf(200, await fromMany(api.requestCode, { email }))).toBe(50);
  const [code, ...others] = new Set(mailbox.mails.filter(({ to }) => to === email).map((mail) => mail.code));
  expect(others).toEqual([]);
  expect(countOf(422, await fromMany(api.verifyCode, { email, code: otherThan(code) }))).toBe(50);
  await expect(verify(email, code)).rejects.toMatchObject({ status: 429 });
  system.advanceClock(HOUR);
  expect((await system.signIn(email)).token).toBeTruthy();
});

test('a code that was not mailed does not count, and leaves the last one valid', async () => {
  const email = 'emil@example.com';
  const code = await codeFor(email);
  const { adapters, log } = system.server().context;
  const spies = [
    vi.spyOn(adapters.mail, 'send').mockRejectedValue(new Error('Down')),
    vi.spyOn(log, 'error').mockReturnValue(),
  ];
  for (let count = 0; count < 12; count++)
    await expect(codeFor(email)).rejects.toMatchObject({ code: 'mail_failed' });
  for (const spy of spies) spy.mockRestore();
  expect((await verify(email, code)).token).toBeTruthy();
  expect((await system.signIn(email)).token).toBeTruthy();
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

test('a newcomer with two invitations chooses, and a later one does not pull them away', async () => {
  const email = 'finn@example.com';
  const [first, second] = [await system.createTeam(), await system.createTeam()];
  for (const { admin } of [first, second]) await admin.call(api.inviteMember, { body: { email } });
  const finn = await system.signIn(email);
  expect((await finn.call(api.me)).member).toBeNull();
  expect((await finn.call(api.listWorkspaces)).items).toMatchObject(
    [first, second].map(({ workspace, admin }) => ({
      id: workspace.id,
      status: 'invited',
      invited_by: { display_name: admin.name, email: admin.email },
    })),
  );
  await finn.call(api.switchWorkspace, { body: { workspace_id: first.workspace.id } });
  expect((await (await system.signIn(email)).call(api.me)).workspace).toEqual(first.workspace);
});

test('an admin withdraws their own invitation of an admin until it is accepted, and nobody else’s', async () => {
  const { owner, admin } = await system.createTeam();
  const invite = (by, email) => by.call(api.inviteMember, { body: { email, role: 'admin' } });
  const withdraw = ({ id }) => admin.call(api.removeMember, { params: { id } });
  expect(await withdraw(await invite(admin, 'typo@example.com'))).toMatchObject({ status: 'removed' });
  expect((await system.signIn('typo@example.com')).id).toBe('');

  await invite(owner, 'ida@example.com');
  await expect(withdraw(await invite(admin, 'ida@example.com'))).rejects.toMatchObject({ status: 403 });
  await expect(withdraw(await system.invite(admin, 'Jo Joined', 'admin'))).rejects.toMatchObject({
    status: 403,
  });
});

test('inviting again takes a new name, and keeps the old one if none is given', async () => {
  const { admin } = await system.createTeam();
  const invite = (display_name) =>
    admin.call(api.inviteMember, { body: { email: 'kim@example.com', display_name } });
  await invite('Kmi');
  for (const name of ['Kim', undefined])
    expect(await invite(name)).toMatchObject({ display_name: 'Kim', has_name: true });
});

test('on a server that is open to anyone, a workspace mails 300 invitations a day, repeats included', async () => {
  const { admin, workspace } = await system.createTeam();
  const invite = () => admin.call(api.inviteMember, { body: { email: 'lou@example.com' } });
  await system.database.pool.query('update workspaces set invitations = invitations + 297 where id = $1', [
    workspace.id,
  ]);
  await invite();
  await expect(invite()).rejects.toMatchObject({ status: 429 });
  system.advanceClock(DAY);
  expect(await invite()).toMatchObject({ status: 'invited' });
});

test('repeating a request for a workspace makes one, and only for its sender', async () => {
  const [gia, hal] = [await system.signIn('gia@example.com'), await system.signIn('hal@example.com')];
  const body = { name: 'Bakery', client_id: randomUUID() };
  const [made, repeated] = await Promise.all(times(2, () => gia.call(api.createWorkspace, { body })));
  expect(repeated).toEqual(made);
  expect((await gia.call(api.listWorkspaces)).items).toHaveLength(1);
  expect((await hal.call(api.createWorkspace, { body })).id).not.toBe(made.id);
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

async function restartWith(secretKey) {
  system.server().context.config.secretKey = secretKey;
  await system.stopServer();
  await system.startServer();
}

test.each([
  ['this version', 'select 1', 'a'],
  ['0.1.0', 'update sessions set key_id = null', 'b'],
])(
  'tokens of %s outlive a restart, and end with their pushes when the key changes',
  async (_, age, letter) => {
    const { agent } = await system.createTeam();
    const { pool } = system.database;
    await agent.call(api.registerDevice, { body: { push_token: randomUUID(), platform: 'android' } });
    await pool.query(age);
    await restartWith(system.server().context.config.secretKey);
    expect((await agent.call(api.me)).member.id).toBe(agent.id);

    await pool.query(age);
    await restartWith(letter.repeat(32));
    await expect(agent.call(api.me)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    expect((await pool.query('select from devices')).rowCount).toBe(0);
    expect((await system.signIn(agent.email)).id).toBe(agent.id);
  },
);

test('after a change of key, a channel is in error until all that it lost is entered again', async () => {
  const { owner, channel, number } = await system.createTeam();
  const update = (body) => owner.call(api.updateChannel, { params: { id: channel.id }, body });
  await update({ app_secret: 'test-app-secret' });
  await restartWith('c'.repeat(32));
  owner.call = (await system.signIn(owner.email)).call;
  const asking = (lost) => ({ status: 'error', error: expect.stringContaining(`channel’s ${lost} again`) });

  expect((await owner.call(api.listChannels)).items).toMatchObject([asking('credential and app secret')]);
  expect(await update({ credential: number.credential })).toMatchObject(asking('app secret'));
  expect(await update({ app_secret: 'test-app-secret' })).toMatchObject({ status: 'connected' });
  await system.standins.meta.write(number, { name: 'Maya', phone: '+15555550101' }, 'Hi');
  expect((await owner.call(api.listConversations)).items).toHaveLength(1);
});
