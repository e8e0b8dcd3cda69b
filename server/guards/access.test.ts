// Every route, called by every kind of caller. It is generated from the route table, so a new route is in it.
import { randomUUID } from 'node:crypto';
import { api } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startSystem } from '../../e2e/support/system';
import { furnish, pathsIn, send, valueAt } from './testing/furnish';
import { samplesFor } from './testing/samples';

const system = await startSystem({ config: { webRoot: null } });
afterAll(() => system.close());
const { pool } = system.database;

const routes = system
  .server()
  .http.routeTable.flatMap(({ method, url, access }) =>
    method.split(',').map((one) => ({ method: one, path: url, access })),
  );
const nameOf = ({ method, path }) => `${method} ${path}`;
const routesOf = (level) =>
  routes.filter(({ method, access }) => access === level && method !== 'HEAD').map(nameOf);
const anyId = { params: { id: randomUUID() } };

const ours = await furnish(system);
const theirs = await furnish(system, 'confidential');

test('only these routes are open beyond a workspace’s members', () => {
  expect(routesOf('public').sort()).toEqual([
    'GET /files/:id',
    'GET /health',
    'GET /openapi.json',
    'GET /realtime',
    'GET /webhooks/meta',
    'POST /auth/request',
    'POST /auth/verify',
    'POST /webhooks/meta',
    'POST /webhooks/payments/:id',
  ]);
  expect(routesOf('user').sort()).toEqual([
    'GET /me',
    'GET /workspaces',
    'POST /auth/sign-out',
    'POST /auth/switch',
    'POST /workspaces',
  ]);
});

test('agents change no setting, and only the owner deletes a channel or the workspace', () => {
  const settings =
    /^(POST|PATCH|DELETE) \/(channels|routing|templates|quick-replies|custom-fields|bot-flows|workspace\b)|broadcasts|payment-settings/;
  expect(routesOf('member').filter((name) => settings.test(name))).toEqual([]);
  expect(routesOf('owner').sort()).toEqual(['DELETE /channels/:id', 'DELETE /workspace']);
});

test('every call is served with its own access, and has a sample', () => {
  const inContract = new Map(Object.values(api).map((call) => [nameOf(call), call.access]));
  const closed = routes.filter(({ method, access }) => method !== 'HEAD' && access !== 'public');
  expect(closed.filter((route) => inContract.get(nameOf(route)) !== route.access).map(nameOf)).toEqual([
    'POST /media',
  ]);
  expect(routes.map(nameOf)).toEqual(expect.arrayContaining([...inContract.keys()]));
  expect(new Set(samplesFor(ours).map(({ name }) => name))).toEqual(new Set(Object.keys(api)));
});

test('every field that takes an id has one in a sample', () => {
  const own = Object.values(ours.ids);
  const fieldOf = (path) => path.findLast((key) => /(^|_)ids?$|^assignee$|^pools$/.test(key));
  for (const [name, call] of Object.entries(api)) {
    const given = samplesFor(ours).filter((sample) => sample.name === name);
    for (const part of ['params', 'query', 'body'].filter((one) => call[one])) {
      const schema = z.toJSONSchema(call[part], { io: 'input', unrepresentable: 'any' });
      const declared = pathsIn(schema).filter((path) => valueAt(schema, path) === 'uuid');
      const filled = given.flatMap(({ input }) =>
        pathsIn(input[part]).filter((path) => own.includes(valueAt(input[part], path))),
      );
      const missing = declared.map(fieldOf).filter((field) => !filled.map(fieldOf).includes(field));
      expect
        .soft(
          missing.filter((field) => field !== 'client_id'),
          `${name} ${part}`,
        )
        .toEqual([]);
    }
  }
});

test('a stranger, a removed member and a signed-out token get 401 everywhere, and a newcomer 403', async () => {
  const { owner, agent, admin } = await system.createTeam();
  await Promise.all([agent.call(api.me), admin.call(api.me)]);
  await owner.call(api.removeMember, { params: { id: agent.id } });
  await admin.call(api.signOut);
  const newcomer = await system.signIn('newcomer@example.com');
  for (const route of routes.filter(({ access }) => access !== 'public')) {
    const refusals = [
      [undefined, 401, 'unauthorized'],
      ['made-up', 401, 'unauthorized'],
      [admin.token, 401, 'unauthorized'],
      [agent.token, 401, 'member_removed'],
      ...(route.access === 'user' ? [] : [[newcomer.token, 403, 'no_workspace']]),
    ];
    for (const [token, status, code] of refusals) {
      const answer = await send(system, token, route, anyId);
      expect.soft(answer.status, nameOf(route)).toBe(status);
      if (route.method !== 'HEAD') expect.soft(answer.error?.code, nameOf(route)).toBe(code);
    }
  }
});

// An agent's samples act on a colleague and on the owner's chat.
test.each([
  ['agent', ['admin', 'owner'], ['updateMember', 'handOverWaiting', 'assign']],
  ['admin', ['owner'], []],
])('an %s is refused exactly what is above their role', async (role, above, alsoRefused) => {
  const team = await furnish(system);
  for (const route of routes.filter(({ access }) => above.includes(access))) {
    const { status } = await send(system, team[role].token, route, { ...anyId, body: '{not json' });
    expect.soft(status, nameOf(route)).toBe(403);
  }
  for (const { name, call, input } of samplesFor(team).filter((sample) => sample.name !== 'signOut')) {
    const { status } = await send(system, team[role].token, call, input);
    if (above.includes(call.access) || alsoRefused.includes(name)) expect.soft(status, name).toBe(403);
    else expect.soft([200, 404, 409, 422], name).toContain(status);
  }
});

test('the owner can make every call, and no answer holds a credential or a token', async () => {
  const team = await furnish(system);
  const { number, spare, checkout } = team.outside;
  const { rows } = await pool.query('select credential_ref from channels');
  const secrets = [
    ...[number.credential, spare.credential, checkout.webhook_secret, 'test-app-secret'],
    ...[team.owner.token, team.agent.token, ...rows.map((row) => row.credential_ref)],
  ];
  const refused = { verifyCode: 422, deleteWorkspace: 422, signOut: 401 };
  for (const { name, call, input } of samplesFor(team)) {
    const { status, text } = await send(system, team.owner.token, call, input);
    expect.soft(status, `${name} ${text}`).toBe(refused[name] ?? 200);
    expect
      .soft(
        secrets.filter((secret) => text.includes(secret)),
        name,
      )
      .toEqual([]);
  }
});

/** Every stored row that names one of these records. */
async function rowsNaming(ids) {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const everyRow = tables.rows.map(
    ({ tablename }) => `select '${tablename} ' || t::text as line from ${tablename} t`,
  );
  const { rows } = await pool.query(
    `select line from (${everyRow.join(' union all ')}) rows where line ~ $1`,
    [Object.values(ids).join('|')],
  );
  return rows.map(({ line }) => line).sort();
}

test('another workspace’s id, anywhere in a call, is treated as one that never existed', async () => {
  await system.server().context.chores.runAll();
  await theirs.settle();
  const before = await rowsNaming(theirs.ids);
  let tried = 0;

  for (const { name, call, input } of samplesFor(ours)) {
    const text = JSON.stringify(input);
    const kinds = Object.keys(ours.ids).filter((kind) => text.includes(ours.ids[kind]));
    // One at a time among our own, then all together.
    for (const swapped of [...kinds.map((kind) => [kind]), ...(kinds.length > 1 ? [kinds] : [])]) {
      const sendWith = (idOf) => {
        const changed = swapped.reduce((json, kind) => json.replaceAll(ours.ids[kind], idOf(kind)), text);
        return send(system, ours.owner.token, call, JSON.parse(changed));
      };
      const foreign = await sendWith((kind) => theirs.ids[kind]);
      const unknown = await sendWith(() => randomUUID());
      const unasked = Object.keys(theirs.ids).filter((kind) => !swapped.includes(kind));
      const leaks = ['confidential', ...unasked.map((kind) => theirs.ids[kind])];
      const label = `${name} with their ${swapped}`;
      expect.soft([foreign.status, foreign.error], label).toEqual([unknown.status, unknown.error]);
      expect.soft(foreign.status, label).toBeLessThan(500);
      expect
        .soft(
          leaks.filter((leak) => foreign.text.includes(leak)),
          label,
        )
        .toEqual([]);
      if (swapped.some((kind) => theirs.ids[kind] && input.params?.id === ours.ids[kind]))
        expect.soft(foreign.status, label).toBe(404);
      tried += 1;
    }
    expect.soft((await send(system, ours.owner.token, call, input)).text, name).not.toContain('confidential');
  }

  expect(tried).toBeGreaterThan(80);
  await theirs.settle();
  // Nothing of theirs has changed, and nothing of ours has come to point at it.
  expect(await rowsNaming(theirs.ids)).toEqual(before);
});
