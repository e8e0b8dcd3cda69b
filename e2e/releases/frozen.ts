// What a release stored, as kept in fixtures/<version>: a server backup, a device's disk, and what each held.
import { fileURLToPath } from 'node:url';
import { api } from '@team-inbox/contract';
import { itemsInRange } from '../../app/src/stores/slices/threads';
import { allPages } from '../../server/testing/shop';

export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
export const OWNER = 'olivia@example.com';

export const toJson = (value) =>
  JSON.stringify(value, (_, part) => (part instanceof Map ? { $map: [...part] } : part));
export const fromJson = (text) => JSON.parse(text, (_, part) => (part?.$map ? new Map(part.$map) : part));

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

export async function serverHolds(person) {
  const all = (call, input?) => allPages(person, call, input);
  const chats = byId([
    ...(await all(api.listConversations)),
    ...(await all(api.listConversations, { query: { status: 'archived' } })),
  ]);
  return {
    chats,
    threads: await Promise.all(chats.map(({ id }) => all(api.getThread, { params: { id } }))),
    members: await all(api.listMembers),
    contacts: await all(api.listContacts),
    templates: await all(api.listTemplates),
    broadcasts: await all(api.listBroadcasts),
  };
}

export function deviceHolds(device) {
  const { chats, threads, members, outbox, drafts } = device.state();
  return {
    chats: byId(chats.values()),
    threads: Object.fromEntries([...threads].map(([id, thread]) => [id, itemsInRange(thread)])),
    members: byId(members.values()),
    outbox: outbox.map(({ client_id, conversation_id, type, input }) => ({
      client_id,
      conversation_id,
      type,
      input,
    })),
    drafts: Object.fromEntries(drafts),
  };
}
