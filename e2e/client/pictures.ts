// Two pictures of one member's world, to compare: what the app holds, and what the server answers now.
import { api } from '@team-inbox/contract';
import { expect, vi } from 'vitest';
import { itemsInRange } from '../../app/src/stores/slices/threads';
import { listedNotifications, listSelector } from '../../app/src/stores/views';

const FILTERS = [
  {},
  { assignee: 'me' },
  { assignee: 'unassigned' },
  { needs_reply: true },
  { unread: true },
  { status: 'archived' },
];

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

function held(device) {
  const state = device.state();
  return {
    lists: FILTERS.map((filter) => listSelector(filter)(state)),
    threads: [...state.threads.values()].map(itemsInRange),
    notifications: byId(listedNotifications(state)),
    members: byId(state.members.values()),
    channels: byId(state.channels.values()),
    routing: state.routing,
    workspace: state.workspace,
    preferences: state.me.preferences,
  };
}

async function fetched(device) {
  // `send` leaves the store alone.
  const { send } = device.http;
  async function all(spec, query = {}, params = {}) {
    const { items, next_cursor: cursor } = await send(spec, { params, query: { limit: 200, ...query } });
    return cursor ? [...items, ...(await all(spec, { ...query, cursor }, params))] : items;
  }
  const { member, workspace } = await send(api.me);
  const threadIds = [...device.state().threads.keys()];
  return {
    lists: await Promise.all(FILTERS.map((filter) => all(api.listConversations, filter))),
    threads: await Promise.all(threadIds.map(async (id) => (await all(api.getThread, {}, { id })).reverse())),
    notifications: byId(await all(api.listNotifications)),
    members: byId(await all(api.listMembers, { include_removed: true })),
    channels: byId(await all(api.listChannels)),
    routing: await send(api.getRouting),
    workspace,
    preferences: member.preferences,
  };
}

/** Loads every list and thread whole, after which only events keep them current. */
export async function loadEverything(device) {
  for (const filter of FILTERS) await device.loaders.firstListPage(filter);
  await Promise.all(
    [...device.state().chats.keys()].map(async (id) => {
      await device.loaders.thread(id);
      while (device.state().threads.get(id)?.range?.from) await device.loaders.olderRows(id);
    }),
  );
}

export function expectLevelWithServer(device, after = '') {
  return vi.waitFor(async () => {
    const fresh = await fetched(device);
    expect(held(device), after).toEqual(fresh);
    expect(device.seenFaults).toEqual([]);
  }, 10_000);
}
