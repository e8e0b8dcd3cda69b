// Routes for the inbox, threads, notes and a chat's state.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';
import { toPage, wholeList } from '../../core/paging';
import { isNotHidden, readOwn } from '../../core/records';
import { contacts, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { addChatCommands } from './chatCommands';
import { currentChat } from './chatNumbers';
import type { ChatRow } from './chatRow';
import { insertChat, readChat, readChats, selectChats } from './chats';
import { addClearingRoutes } from './clearing';
import { countTabs, countWaiting, readInboxPage } from './inboxQueries';
import { addNotes } from './notes';
import { addQuietChatRoutes } from './quietChats';
import { searchChats } from './search';
import { AFTER_EVERY_POSITION, readThread } from './thread';

async function findOrStartChat(write: Write, contactId: string, channelId: string): Promise<ChatRow> {
  const contact = write.inUse(await write.get(contacts, contactId), 'contact');
  const channel = write.inUse(write.channels.get(channelId), 'channel');
  const existing = currentChat(
    await selectChats(write, sql`contact_id = ${contact.id} and channel_id = ${channel.id}`),
  );
  if (existing) return existing;
  if (channel.kind !== 'whatsapp')
    throw invalid('On this channel the customer has to write first.', 'channel_id');
  if (!contact.phone) throw invalid('Add a phone number to this contact first.', 'contact_id');
  return insertChat(write, contact, channel.id);
}

export function conversationsFeature(context: Context): void {
  const { route, db, writes } = context;
  addChatCommands(context);
  addClearingRoutes(context);
  addQuietChatRoutes(context);

  route(api.listConversations, ({ member, query: { q, ...query } }) =>
    q ? searchChats(db, member, q, query) : readInboxPage(db, member, query),
  );
  route(api.countConversations, ({ member, query }) => countTabs(db, member, query));
  route(api.countWaiting, async ({ workspaceId }) => wholeList(await countWaiting(db, workspaceId)));
  route(api.getConversation, ({ workspaceId, params }) => readChat(db, workspaceId, params.id));
  route(api.getThread, ({ workspaceId, params, query }) => readThread(db, workspaceId, params.id, query));

  route(api.listContactConversations, async ({ workspaceId, params }) => {
    await readOwn(db, contacts, { workspaceId, params }, 'contact');
    return wholeList(
      await readChats(
        db,
        sql`contact_id = ${params.id} and ${isNotHidden('channel_id')} order by last_message_at desc nulls last`,
      ),
    );
  });

  route(
    api.listMessages,
    async ({ workspaceId, params, query: { cursor = AFTER_EVERY_POSITION, limit } }) => {
      await readChat(db, workspaceId, params.id);
      const rows = await db.select(
        messages,
        sql`conversation_id = ${params.id} and workspace_id = ${workspaceId} and position < ${cursor}
      order by position desc limit ${limit + 1}`,
      );
      return toPage(rows, limit, (message) => message.position);
    },
  );

  route(api.openConversation, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => findOrStartChat(write, body.contact_id, body.channel_id)),
  );

  route(api.addNote, ({ workspaceId, member, params, body }) =>
    writes.batch(workspaceId, addNotes, { ...body, chatId: params.id, authorId: member.id }),
  );
}
