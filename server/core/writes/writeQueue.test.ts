import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { sendDrafts } from '../../features/sending/compose';
import { customer, openShop, times } from '../../testing/shop';
import { sql } from '../database/reader';
import { channels, messages } from '../schema/tables';

const system = await startSystem();
afterAll(() => system.close());

async function rush(batch, callers, rounds) {
  const { workspace } = await system.createTeam();
  const { writes } = system.server().context;
  const answers = times(callers, async (caller) => {
    const own = [];
    for (let round = 0; round < rounds; round++) {
      own.push(await writes.batch(workspace.id, batch, `${caller}.${round}`).catch(({ message }) => message));
    }
    return own;
  });
  return Promise.all(answers);
}

test('in a rush every caller gets its own answer, and a request that fails takes no other with it', async () => {
  const echo = async (write, inputs) => {
    write.updateWorkspace({ name: inputs[0] });
    if (inputs.includes('7.2')) throw new Error('failed');
    return inputs;
  };
  expect(await rush(echo, 32, 6)).toEqual(
    times(32, (caller) =>
      times(6, (round) => (caller === 7 && round === 2 ? 'failed' : `${caller}.${round}`)),
    ),
  );
});

test('an answer that is held for the next commit does not wait for it when that is slow', async () => {
  const { workspace } = await system.createTeam();
  const { writes } = system.server().context;
  let slow = null;
  const startsAnother = async (_write, inputs) => {
    slow = writes.run(workspace.id, () => answered);
    return inputs;
  };
  const answered = Promise.all(times(20, (index) => writes.batch(workspace.id, startsAnother, index)));
  expect(await answered).toEqual(times(20, (index) => index));
  await slow;
});

test('a postponed answer is acted on within its commit, and its failure undoes the write', async () => {
  const { workspace } = await system.createTeam();
  const { writes, db } = system.server().context;
  const renameToShare = (parts) =>
    writes.run(workspace.id, async (write) => {
      write.updateWorkspace({ name: 'Undecided' });
      write.beforeSeal(write.stored.row(sql`select 12 / ${parts}::int as share`), async ({ share }) =>
        write.updateWorkspace({ name: `Share ${share}` }),
      );
      await write.stored.rows(sql`select 1`);
    });
  await renameToShare(4);
  await expect(renameToShare(0)).rejects.toThrow('division by zero');
  expect(await db.row(sql`select name from workspaces where id = ${workspace.id}`)).toEqual({
    name: 'Share 3',
  });
});

test('a rush of sends never uses a credential that the next write changes and rolls back', async () => {
  const shop = await openShop(system);
  for (let index = 0; index < 20; index++) await shop.write(customer(index));
  const { writes, secrets, db } = system.server().context;
  const { id } = shop.workspace;
  let undone = null;
  const spoil = async (write) => {
    const started = write.changes(messages).find(({ row }) => row.started_at);
    if (write.workspace.id !== id || !started) return;
    undone ??= writes
      .run(id, (next) => {
        const credential_ref = secrets.encrypt('never committed');
        next.update(channels, next.channels.get(started.row.channel_id), { credential_ref });
        next.alsoSave(sql`select from no_such_table`);
      })
      .catch(({ message }) => message);
  };
  writes.addSteps({ last: [spoil] });
  const draft = () => ({ client_id: crypto.randomUUID(), kind: 'text', body: 'Hello' });
  const chats = await shop.chats();
  await Promise.all(
    chats.map((chat) =>
      writes.batch(id, sendDrafts, { chatId: chat.id, authorId: shop.admin.id, draft: draft() }),
    ),
  );
  await shop.settle();
  expect(await undone).toMatch('no_such_table');
  expect(
    await db.row(
      sql`select count(external_id) as sent from messages where workspace_id = ${id} and direction = 'out'`,
    ),
  ).toEqual({ sent: 20 });
});

test('a save that the database refuses commits nothing, and takes no other request with it', async () => {
  const { workspace } = await system.createTeam();
  const { writes, db } = system.server().context;
  const rename = (name, parts) =>
    writes.run(workspace.id, async (write) => {
      await write.execute(sql`update workspaces set name = name || ${name} where id = ${workspace.id}`);
      write.alsoSave(
        sql`update members set chat_limit = 12 / ${parts}::int where workspace_id = ${workspace.id}`,
      );
    });
  const outcomes = await Promise.allSettled([rename('a', 1), rename('b', 0), rename('c', 2)]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await db.row(sql`select name from workspaces where id = ${workspace.id}`)).toEqual({
    name: `${workspace.name}ac`,
  });
});

test.each([
  ['seq = seq + 500', ({ seq }) => seq > 500],
  ['ordinal = ordinal + 500', ({ ordinal }) => ordinal > 500],
  [`name = 'Elsewhere', revision = gen_random_uuid()`, ({ name }) => name === 'Elsewhere'],
])('a server that has long written alone still notices another’s write: %s', async (change, isSeen) => {
  const { workspace } = await system.createTeam();
  const { writes } = system.server().context;
  const look = (write) => {
    const { seq } = write.updateRouting({});
    return { seq, ordinal: write.nextOrdinal(), name: write.workspace.name };
  };
  for (let turn = 0; turn < 30; turn++) expect(isSeen(await writes.run(workspace.id, look))).toBe(false);
  await system.database.pool.query(`update workspaces set ${change} where id = $1`, [workspace.id]);
  await writes.run(workspace.id, (write) => void expect(isSeen(look(write))).toBe(true));
});
