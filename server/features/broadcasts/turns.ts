// A recipient's turn: their own message is queued, unless they can no longer be written to.
import { broadcastValues, isPersonalName } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import type { ContactRow, MessageRow, TemplateRow } from '../../core/schema/rows';
import { contacts, mediaFiles, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { currentChat } from '../conversations/chatNumbers';
import type { ChatRow } from '../conversations/chatRow';
import { insertChat, selectChats } from '../conversations/chats';
import { queueAgain, queueMessage } from '../sending/queue';
import { templateMessage } from '../templates/message';
import { addToCount, type BroadcastRow, broadcasts, QUIET } from './table';

export interface Turn {
  contactId: string;
  contact: ContactRow | undefined;
  chat: ChatRow | undefined;
  /** The message of an earlier turn, which did not reach them. */
  earlier: MessageRow | undefined;
}

export async function nextTurns(write: Write, broadcast: BroadcastRow, count: number): Promise<Turn[]> {
  const next = await write.query<{ contact_id: string; message_id: string | null }>(sql`
    select contact_id, message_id from broadcast_recipients
    where broadcast_id = ${broadcast.id} and status = 'pending' and contact_id > ${broadcast.fed_up_to}
    order by contact_id limit ${count}`);
  const contactIds = next.map((recipient) => recipient.contact_id);
  const chats = await selectChats(
    write,
    sql`contact_id = any(${contactIds}) and channel_id = ${broadcast.channel_id}`,
  );
  const people = await write.load(contacts, contactIds);
  const earlier = await write.load(
    messages,
    next.flatMap((recipient) => recipient.message_id ?? []),
  );
  return next.map(({ contact_id, message_id }) => ({
    contactId: contact_id,
    contact: people.get(contact_id),
    chat: currentChat(chats.filter((chat) => chat.contact_id === contact_id)),
    earlier: earlier.get(message_id ?? ''),
  }));
}

function queueFor(
  write: Write,
  broadcast: BroadcastRow,
  template: TemplateRow,
  chat: ChatRow,
  earlier: MessageRow | undefined,
): MessageRow {
  const { contact } = chat;
  const calledBy = contact.has_name && isPersonalName(contact.name) ? contact.name : broadcast.name_fallback;
  const upload = write.peek(mediaFiles, broadcast.media_id ?? '');
  const content = templateMessage(template, broadcastValues(template, broadcast.vars, calledBy), upload);
  content.meta = { ...content.meta, source: 'broadcast', broadcast_id: broadcast.id };
  if (earlier?.conversation_id !== chat.id) return queueMessage(write, chat, content);
  const fresh = { error: null, external_id: null, started_at: null, created_at: write.nowIso };
  return queueAgain(write, chat, earlier, { ...content, ...fresh, resends: earlier.resends + 1 });
}

export async function takeTurns(
  write: Write,
  broadcast: BroadcastRow,
  template: TemplateRow,
  turns: Turn[],
): Promise<void> {
  if (turns.length === 0) return;
  const taken = turns.map(({ contactId: contact_id, contact, chat: known, earlier }) => {
    const isWanted = contact?.opted_in && !contact.marketing_stopped && !contact.blocked;
    if (!isWanted || !(contact.phone || known?.customer_user_id)) {
      addToCount(write, broadcast, 'recipients', -1);
      return { contact_id, status: 'cancelled' };
    }
    const chat = known ?? insertChat(write, contact, broadcast.channel_id, QUIET);
    const message = queueFor(write, broadcast, template, chat, earlier);
    return { contact_id, status: message.status, conversation_id: chat.id, message_id: message.id };
  });
  // Once a message shows the header's file, it stays even if the broadcast is deleted.
  const upload = write.peek(mediaFiles, broadcast.media_id ?? '');
  if (upload?.message_id === null)
    write.update(mediaFiles, upload, { message_id: taken.find((turn) => turn.message_id)?.message_id });
  write.update(broadcasts, broadcast, { fed_up_to: turns.at(-1)?.contactId, fed_at: write.nowIso }, QUIET);
  write.update(broadcasts, broadcast, { waits_until: null });
  await write.execute(sql`
    insert into broadcast_recipients (broadcast_id, contact_id, conversation_id, message_id, status, queued_at)
    select ${broadcast.id}, contact_id, conversation_id, message_id, status, ${write.nowIso}
    from json_populate_recordset(null::broadcast_recipients, ${JSON.stringify(taken)})
    on conflict (broadcast_id, contact_id) do update set conversation_id = excluded.conversation_id,
      message_id = excluded.message_id, status = excluded.status, queued_at = excluded.queued_at`);
}
