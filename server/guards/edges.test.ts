// The ways in that are not plain calls: sockets, file links, headers, proxies and creating a workspace.
import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../../e2e/support/outreach';
import { startSystem } from '../../e2e/support/system';
import { furnish, send, uploadForm } from './testing/furnish';
import { connect } from './testing/socket';

const system = await startSystem();
afterAll(() => system.close());

async function listen({ token }, since = undefined) {
  const socket = await connect(system.url, { token, since });
  await vi.waitUntil(() => socket.frames.length > 0, 30_000);
  return socket;
}

async function systemWith(config) {
  const other = await startSystem({ config });
  onTestFinished(() => other.close());
  return other;
}

test('a socket tells nothing to a stranger or a newcomer, and ends with its token', async () => {
  const { owner, admin, agent } = await system.createTeam();
  const newcomer = await system.signIn('newcomer@example.com');
  for (const [token, reason] of [
    ['made-up', 'unauthorized'],
    [newcomer.token, 'no_workspace'],
  ]) {
    const socket = await connect(system.url, { token, since: 0 }, { type: 'ping' });
    expect([await socket.closed, socket.frames]).toEqual([`4401 ${reason}`, []]);
  }

  const [removed, signedOut, deleted] = await Promise.all([agent, admin, owner].map((one) => listen(one)));
  await owner.call(api.removeMember, { params: { id: agent.id } });
  expect(await removed.closed).toBe('4401 member_removed');
  expect(await (await connect(system.url, { token: agent.token })).closed).toBe('4401 member_removed');
  await admin.call(api.signOut);
  expect(await signedOut.closed).toBe('4401 unauthorized');
  await owner.call(api.deleteWorkspace, { body: { name: 'Corner Shop' } });
  expect(await deleted.closed).toBe('4401 member_removed');
});

test('a socket carries no other workspace’s events or viewers, and nothing meant for a colleague', async () => {
  const [ours, theirs] = [await furnish(system), await furnish(system, 'confidential')];
  const [agent, admin, outsider] = await Promise.all(
    [ours.agent, ours.admin, theirs.owner].map((one) => listen(one, 0)),
  );
  const watching = { type: 'presence', conversation_id: theirs.ids.chat, typing: true };
  for (const socket of [outsider, agent]) {
    socket.say(watching);
    await vi.waitUntil(() => socket.frames.some((frame) => frame.presence), 30_000);
  }
  await system.standins.meta.write(theirs.number, theirs.customer, 'Still confidential');
  const alert = await ours.admin.call(api.sendTestNotification);
  await ours.owner.call(api.renameWorkspace, { body: { name: 'Last word' } });
  for (const socket of [agent, admin])
    await eventually(() => expect(JSON.stringify(socket.frames)).toContain('Last word'));

  const heard = JSON.stringify([agent.frames, await ours.agent.call(api.changes, { query: { since: 0 } })]);
  for (const secret of ['confidential', theirs.owner.id, alert.id, 'broadcast.updated'])
    expect(heard).not.toContain(secret);
  for (const meant of [alert.id, 'broadcast.updated']) expect(JSON.stringify(admin.frames)).toContain(meant);
  expect(JSON.stringify(admin.frames)).not.toMatch(/credential_ref|app_secret|push_token/);
  expect(JSON.stringify(outsider.frames)).not.toContain(ours.agent.id);
});

test('a demoted admin loses an admin’s calls and events at once', async () => {
  const { owner, admin, ids } = await furnish(system);
  const socket = await listen(admin);
  await owner.call(api.updateMember, { params: { id: admin.id }, body: { role: 'agent' } });
  await expect(admin.call(api.listBroadcasts)).rejects.toMatchObject({ status: 403 });
  await owner.call(api.updateBroadcast, { params: { id: ids.broadcast }, body: { include_tags: ['new'] } });
  await owner.call(api.renameWorkspace, { body: { name: 'Last word' } });
  await eventually(() => expect(JSON.stringify(socket.frames)).toContain('Last word'));
  expect(JSON.stringify(socket.events().filter(({ data }) => data.id === ids.broadcast))).not.toContain(
    'new',
  );
});

test('a file link opens that one file, for a short time, and never as a page', async () => {
  const [ours, theirs] = [await furnish(system), await furnish(system, 'confidential')];
  const { url } = await ours.agent.call(api.mediaLink, { params: { id: ours.ids.upload } });
  const open = (path, headers = {}) => fetch(system.url + path, { headers });
  const file = await open(url);
  expect(await file.text()).toBe('sample');
  expect(file.headers.get('content-security-policy')).toContain('sandbox');
  expect(file.headers.get('content-disposition')).toMatch(/^attachment/);
  expect(url).not.toContain(ours.agent.token);

  const altered = [
    url.replace(ours.ids.upload, theirs.ids.upload),
    url.replace('expires=', 'expires=9'),
    url.replace(/signature=.*/, 'signature='),
    url.replace(/\?.*/, ''),
  ];
  for (const path of altered)
    expect((await open(path, { authorization: `Bearer ${ours.owner.token}` })).status, path).toBe(403);
  system.advanceClock(16 * MINUTE);
  expect((await open(url)).status).toBe(403);
});

test('every answer has the security headers, refusals too', async () => {
  for (const path of [
    '/health',
    '/openapi.json',
    '/me',
    '/files/x',
    '/nowhere',
    '/%E0',
    `/members/${'x'.repeat(200)}/holdings`,
  ]) {
    const { headers } = await send(system, undefined, { method: 'GET', path });
    expect.soft(headers, path).toMatchObject({
      'content-security-policy': expect.stringContaining("frame-ancestors 'self'"),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(Object.keys(headers)).not.toContain('access-control-allow-credentials');
  }
});

test('a malformed address is refused without being quoted', async () => {
  const { status, error } = await send(system, undefined, { method: 'GET', path: '/members/%E0/holdings' });
  expect([status, error]).toEqual([400, { code: 'bad_request', message: 'That address is not valid.' }]);
});

test('/openapi.json describes every call', async () => {
  const { paths } = await (await fetch(`${system.url}/openapi.json`)).json();
  for (const { method, path, summary, body } of Object.values(api)) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect.soft(operation, path).toMatchObject({ summary, responses: { 200: {} } });
    if (body) expect.soft(operation.requestBody?.content['application/json'].schema, path).toBeDefined();
  }
});

/** The sign-in attempts left to whoever the server takes the caller to be. */
async function attemptsLeft({ url }, forwardedFor) {
  const headers = { 'x-forwarded-for': forwardedFor };
  const response = await fetch(`${url}/auth/verify`, { method: 'POST', headers });
  await response.text();
  return response.status === 429 ? 'none' : Number(response.headers.get('x-ratelimit-remaining'));
}

test('with no trusted proxy, a forwarded address is not believed', async () => {
  const left = await attemptsLeft(system, '192.0.2.1');
  expect(await attemptsLeft(system, '192.0.2.2')).toBe(left - 1);
});

test('behind a trusted proxy each client has a limit of its own, which it cannot leave', async () => {
  const proxied = await systemWith({ trustProxy: 'loopback', publicUrl: 'https://inbox.example.com' });
  const allowed = await attemptsLeft(proxied, '192.0.2.1');
  for (let used = 0; used < allowed; used += 1) {
    await proxied
      .server()
      .http.inject({ method: 'POST', url: '/auth/verify', headers: { 'x-forwarded-for': '192.0.2.1' } });
  }
  expect(await attemptsLeft(proxied, '192.0.2.1')).toBe('none');
  expect(await attemptsLeft(proxied, '192.0.2.99, 192.0.2.1')).toBe('none');
  expect(await attemptsLeft(proxied, '192.0.2.2')).toBe(allowed);
  expect((await fetch(`${proxied.url}/health`)).headers.get('strict-transport-security')).toContain(
    'max-age',
  );
});

test('WORKSPACE_CREATORS names who may create a workspace, and anyone can still be invited', async () => {
  const closed = await systemWith({ workspaceCreators: ['ana@example.com', '@shop.example'] });
  const create = async (email) =>
    (await send(closed, (await closed.signIn(email)).token, api.createWorkspace, { body: { name: 'Shop' } }))
      .status;
  const allowed = ['ana@example.com', 'ben@shop.example'];
  const refused = ['diana@example.com', 'ben@myshop.example', 'ben@shop.example.org', 'ben@sub.shop.example'];
  for (const email of allowed) expect(await create(email), email).toBe(200);
  for (const email of refused) expect(await create(email), email).toBe(403);

  const guest = await closed.invite(await closed.signIn('ana@example.com'), 'Gus Guest', 'agent');
  expect((await guest.call(api.me)).workspace.name).toBe('Shop');
  expect(await create(guest.email)).toBe(403);
});

test('with no WORKSPACE_CREATORS, the first workspace is open on loopback, and then only owners add more', async () => {
  const fresh = await systemWith({ workspaceCreators: null });
  const { config } = fresh.server().context;
  const create = async ({ token }) =>
    (await send(fresh, token, api.createWorkspace, { body: { name: 'Shop' } })).status;
  async function restartAt(publicUrl) {
    config.publicUrl = publicUrl;
    await fresh.stopServer();
    await fresh.startServer();
  }
  await expect(restartAt('https://inbox.example.com')).rejects.toThrow('Set WORKSPACE_CREATORS');
  await restartAt(fresh.url);

  const rivals = [await fresh.signIn('ana@example.com'), await fresh.signIn('ben@example.com')];
  const statuses = await Promise.all(rivals.map(create));
  expect(statuses.toSorted()).toEqual([200, 403]);
  const [owner, stranger] = statuses[0] === 200 ? rivals : rivals.toReversed();
  await restartAt('https://inbox.example.com');
  const admin = await fresh.invite(owner, 'Gus Guest', 'admin');
  expect(await Promise.all([owner, admin, stranger].map(create))).toEqual([200, 403, 403]);
  expect((await owner.call(api.listWorkspaces)).may_create).toBe(true);
  expect((await admin.call(api.listWorkspaces)).may_create).toBe(false);
});

test('a server that is open to anyone limits a person’s workspaces, and each one’s files', async () => {
  const [{ owner, ids, number, customer, settle }, other] = [
    await furnish(system),
    await system.createTeam(),
  ];
  const create = () => owner.call(api.createWorkspace, { body: { name: 'Another' } });
  for (let owned = 1; owned < 10; owned++) await create();
  await expect(create()).rejects.toThrow('403 On this server one person can own at most 10');

  await system.database.pool.query('update media_files set size = $1 where id = $2', [
    1024 ** 3 + 1,
    ids.upload,
  ]);
  async function upload({ token }) {
    const headers = { authorization: `Bearer ${token}` };
    return (await fetch(`${system.url}/media`, { method: 'POST', headers, body: uploadForm() })).json();
  }
  expect(await upload(owner)).toMatchObject({ error: { code: 'storage_full' } });
  expect(await upload(other.owner)).toMatchObject({ state: 'ready' });

  await system.standins.meta.write(number, customer, {
    kind: 'document',
    bytes: Buffer.from('My order'),
    mimeType: 'text/plain',
  });
  await settle();
  const { items } = await owner.call(api.listMessages, { params: { id: ids.chat } });
  expect(items.flatMap(({ meta }) => meta.files ?? [])).toMatchObject([{ state: 'copying' }]);
});
