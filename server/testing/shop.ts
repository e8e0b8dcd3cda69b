// A fresh workspace on a running system, with short ways to do what most tests do.
import { randomUUID } from 'node:crypto';
import { api } from '@team-inbox/contract';
import WebSocket from 'ws';

export function customer(index) {
  return { name: `Customer ${index}`, phone: `+1555${String(index).padStart(7, '0')}` };
}

export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}

export function textWebhook(number, messages, now) {
  const value = {
    metadata: { phone_number_id: number.id },
    contacts: messages.map(({ from }) => ({ wa_id: from.phone.slice(1), profile: { name: from.name } })),
    messages: messages.map(({ from, body = 'Hello', id = `wamid.${randomUUID()}`, at = now }) => ({
      id,
      from: from.phone.slice(1),
      timestamp: String(Math.floor(at / 1000)),
      type: 'text',
      text: { body },
    })),
  };
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: number.ownerId, changes: [{ field: 'messages', value }] }],
  };
}

export async function allPages(person, call, { params, query } = {}) {
  const items = [];
  for (let cursor: string | undefined; ; ) {
    const page = await person.call(call, { params, query: { limit: 200, ...query, cursor } });
    items.push(...page.items);
    if (!page.next_cursor) return items;
    cursor = page.next_cursor;
  }
}

export async function connect(system, token, since?) {
  const socket = new WebSocket(`${system.url.replace('http', 'ws')}/realtime`);
  const frames = [];
  const closed = new Promise((resolve) => socket.on('close', (code, reason) => resolve([code, `${reason}`])));
  socket.on('message', (data) => frames.push(JSON.parse(`${data}`)));
  socket.on('open', () => socket.send(JSON.stringify({ token, since })));
  await Promise.race([new Promise((resolve) => socket.once('message', resolve)), closed]);
  return { socket, frames, closed, events: () => frames.flatMap((frame) => frame.events ?? []) };
}

export async function openShop(system, { agents: agentCount = 1 } = {}) {
  const team = await system.createTeam();
  const { owner, admin, number } = team;
  const { meta } = system.standins;
  const agents = [team.agent];
  for (let index = 1; index < agentCount; index++)
    agents.push(await system.invite(owner, `Agent${index} Smith`, 'agent'));

  const chats = (query = {}, person = admin) => allPages(person, api.listConversations, { query });
  const about = (chat) => ({ params: { id: chat.id } });
  return {
    ...team,
    agents,
    chats,
    /** The customer writes. Resolves to their chat. */
    async write(from, content = 'Hello', { to = number, ...options } = {}) {
      const { id } = await meta.write(to, from, content, options);
      const { rows } = await system.database.pool.query(
        'select conversation_id from messages where external_id = $1',
        [id],
      );
      return admin.call(api.getConversation, { params: { id: rows[0].conversation_id } });
    },
    /** Many customers write in one webhook, in this order. */
    async writeMany(customers) {
      const body = textWebhook(
        number,
        customers.map((from) => ({ from })),
        system.clock.now(),
      );
      // Like Meta, repeat a webhook that got no answer, as on a connection from before a restart.
      let status = 0;
      for (let tries = 0; status === 0 && tries < 20; tries++) status = await meta.postWebhook(body);
      if (status !== 200) throw new Error(`The webhook was answered with ${status}`);
    },
    do: (person, call, chat, body?) => person.call(call, { ...about(chat), body }),
    assign: (person, chat, to, more = {}) =>
      person.call(api.assign, { ...about(chat), body: { member_id: to?.id ?? null, ...more } }),
    reply: (person, chat, body = 'On it', more = {}) =>
      person.call(api.sendMessage, { ...about(chat), body: { client_id: randomUUID(), body, ...more } }),
    fresh: (chat) => admin.call(api.getConversation, about(chat)),
    history: (chat) => allPages(admin, api.listChatAssignments, about(chat)),
    messages: async (chat) => (await allPages(admin, api.listMessages, about(chat))).reverse(),
    alerts: (person) => allPages(person, api.listNotifications),
    route: (body) => admin.call(api.updateRouting, { body }),
    set: (person, availability, more = {}) =>
      admin.call(api.updateMember, { params: { id: person.id }, body: { availability, ...more } }),
    /** Runs everything that is due by the clock. */
    async settle(advanceMs = 0) {
      system.advanceClock(advanceMs);
      const { chores, jobs } = system.server().context;
      await chores.runAll();
      await jobs.idle();
      await meta.settled();
    },
  };
}
