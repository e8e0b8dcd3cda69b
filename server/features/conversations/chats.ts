// Reading and creating chats. A chat always comes with its contact.
import { type Reader, type Sql, sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { newId } from '../../core/ids';
import { isNotHidden } from '../../core/records';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import type { ChangeOptions, Write } from '../../core/writes/write';
import type { Batch } from '../../core/writes/writeQueue';
import type { ChatRow } from './chatRow';
import { conversations } from './chatTable';
import { NEW_CHAT_STATE } from './lifecycle/state';
import { askForAlerts } from './storedAlerts';

/** `condition` follows `where`, and may end in `order by` and `limit`. */
export async function readChats(db: Reader, condition: Sql): Promise<ChatRow[]> {
  const chats = await db.rows<ChatRow>(sql`
    select ${conversations.all},
      (select row_to_json(contact) from (select ${contacts.all} from contacts where id = conversations.contact_id) contact)
        as contact
    from conversations where ${condition}`);
  // Inside JSON the database spells a time its own way.
  for (const { contact } of chats) {
    contact.created_at = new Date(contact.created_at).toISOString();
  }
  return chats;
}

export async function readChat(db: Reader, workspaceId: string, id: string): Promise<ChatRow> {
  const [chat] = await readChats(db, sql`id = ${id} and ${isNotHidden('channel_id', 'contact_id')}`);
  return found(chat?.workspace_id === workspaceId ? chat : null, 'chat');
}

/** Judges `condition` by what has been saved, so the caller allows for this write's own changes. */
export async function storedChats(write: Write, condition: Sql): Promise<ChatRow[]> {
  const chats = (await readChats(write.stored, condition)).filter(
    (chat) => chat.workspace_id === write.workspace.id,
  );
  for (const chat of chats) chat.contact = write.adopt(contacts, [chat.contact])[0] ?? chat.contact;
  return write.adopt(conversations, chats);
}

export async function selectChats(write: Write, condition: Sql): Promise<ChatRow[]> {
  await write.save();
  return storedChats(write, condition);
}

/** Brings chats into the write, for `heldChat`. */
export async function loadChats(write: Write, ids: Iterable<string>): Promise<void> {
  const missing = [...new Set(ids)].filter((id) => !write.peek(conversations, id));
  if (missing.length > 0) await storedChats(write, sql`id = any(${missing})`);
}

/** The database goes on to find their alerts while the chats are being decided. */
export function loadChatsToChange(write: Write, ids: string[]): Promise<void> {
  const loading = loadChats(write, ids);
  askForAlerts(write, ids);
  return loading;
}

export function heldChat(write: Write, id: string): ChatRow {
  return found(write.peek(conversations, id), 'chat');
}

/** For a chat that a request names, which may be in the middle of its removal. */
export function chatInUse(write: Write, id: string): ChatRow {
  return write.inUse(write.peek(conversations, id), 'chat');
}

export async function getChat(write: Write, id: string): Promise<ChatRow> {
  await loadChats(write, [id]);
  return chatInUse(write, id);
}

/** A batch whose requests each concern one chat and need nothing else loaded. */
export function chatBatch<Input extends { chatId: string }, Output>(
  decide: (write: Write, chat: ChatRow, input: Input) => Output,
): Batch<Input, Output> {
  return async (write, inputs) => {
    await loadChatsToChange(
      write,
      inputs.map((input) => input.chatId),
    );
    return inputs.map((input) => write.orRefusal(() => decide(write, chatInUse(write, input.chatId), input)));
  };
}

/** It stays out of the inbox until it has a message. */
export function insertChat(
  write: Write,
  contact: ContactRow,
  channelId: string,
  options?: ChangeOptions,
): ChatRow {
  const chat: ChatRow = {
    id: newId(),
    seq: 0,
    workspace_id: write.workspace.id,
    channel_id: channelId,
    contact_id: contact.id,
    contact,
    customer_user_id: null,
    customer_phone: null,
    is_group: contact.is_group,
    scheduled_count: 0,
    inbound_seq: 0,
    unread_count: 0,
    unread_from: null,
    thread_end: null,
    unmarked_external_id: null,
    last_message_at: null,
    preview: null,
    away_sent_at: null,
    group_alerts: null,
    ...NEW_CHAT_STATE,
    blocked: contact.blocked,
    status: contact.blocked ? 'archived' : 'open',
  };
  return write.insert(conversations, chat, options);
}
