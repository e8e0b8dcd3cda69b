// Chats as version 1 stored them keep their place and their people through the upgrade.
import { randomUUID } from 'node:crypto';
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startSystem } from '../../../../e2e/support/system';
import { createTestDatabase } from '../../../testing/databases';
import { allPages } from '../../../testing/shop';
import { applyMigrations } from '../migrate';

const ago = (ms) => new Date(Date.now() - ms).toISOString();
const BLANKS = {
  boolean: false,
  text: '',
  jsonb: {},
  ARRAY: [],
  tsvector: '',
  'timestamp with time zone': ago(0),
};

/** Fills in the required columns that do not matter here. */
async function insert(client, table, fields) {
  const { rows } = await client.query(
    `select column_name, data_type from information_schema.columns where table_name = $1 and is_nullable = 'NO'`,
    [table],
  );
  const blanks = rows.map(({ column_name, data_type }) => [
    column_name,
    data_type === 'uuid' ? randomUUID() : (BLANKS[data_type] ?? 0),
  ]);
  const row = { ...Object.fromEntries(blanks), ...fields };
  await client.query(`insert into ${table} select * from json_populate_record(null::${table}, $1)`, [
    JSON.stringify(row),
  ]);
  return row.id;
}

async function storeVersion1(client, enabled) {
  await applyMigrations(client, 1);
  const routing = { seq: 0, enabled, limit: null, unanswered_minutes: 30, pools: {}, serving_admin_ids: [] };
  const workspace_id = await insert(client, 'workspaces', { routing });
  const member = async (name, role, availability) => {
    const email = `${name}@example.com`;
    const fields = { workspace_id, email, role, availability, status: 'active', display_name: name };
    const preferences = { muted_kinds: [], show_previews: true };
    return insert(client, 'members', {
      ...fields,
      preferences,
      user_id: await insert(client, 'users', { email }),
    });
  };
  await member('olivia', 'owner', 'available');
  const [here, away] = [await member('bea', 'agent', 'available'), await member('cy', 'agent', 'off')];
  await member('di', 'agent', 'available');
  const channel_id = await insert(client, 'channels', {
    workspace_id,
    kind: 'whatsapp',
    status: 'connected',
  });
  const waiting = async (name, age, fields) => {
    const times = {
      waiting_since: ago(age),
      last_message_at: ago(age),
      last_inbound_at: ago(age),
      assigned_at: ago(age),
    };
    const contact_id = await insert(client, 'contacts', { workspace_id, name });
    await insert(client, 'conversations', {
      workspace_id,
      channel_id,
      contact_id,
      status: 'open',
      wait_order: age,
      ...times,
      ...fields,
    });
  };
  await waiting('fresh', 10 * MINUTE, { assignee_id: here, routed: true });
  await waiting('overdue', 21 * HOUR, { assignee_id: here, routed: true, timer_alerted: true });
  await waiting('kept', 2 * HOUR, { assignee_id: away, routed: true });
  await waiting('forgotten', 30 * DAY, { queued: true });
}

test.each([true, false])(
  'upgrading moves no chat and alerts nobody, and its timers then run, routing %s',
  async (enabled) => {
    const home = await createTestDatabase();
    const database = await home.open();
    const client = await database.pool.connect();
    await storeVersion1(client, enabled).finally(() => client.release());
    const system = await startSystem({
      home: { ...home, open: async () => database },
      config: { logLevel: 'silent' },
    });
    onTestFinished(() => system.close());
    const owner = await system.signIn('olivia@example.com');
    const after = async (ms) => {
      system.advanceClock(ms);
      await system.server().context.chores.runAll();
      const [alerts, moves] = [
        await allPages(owner, api.listNotifications),
        await allPages(owner, api.listAssignments),
      ];
      return [
        ...alerts.filter(({ conversation_id }) => conversation_id).map(({ title }) => title),
        ...moves.map((row) => `${row.contact_name} moved`),
      ];
    };

    expect(await after(MINUTE)).toEqual([]);
    expect((await owner.call(api.getRouting)).limit).toBe(enabled ? null : 10);
    expect(await owner.call(api.getWorkload)).toMatchObject({ lapsed: 1, queue: { size: 0 } });
    expect((await owner.call(api.getReport)).recorded_since).not.toBeNull();
    expect(await after(20 * MINUTE)).toEqual([enabled ? 'fresh moved' : 'Still waiting for a reply: fresh']);
  },
);
