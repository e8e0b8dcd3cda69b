// Hands recipients to the sender a few at a time. All progress is in rows, so a restart carries on where it was.
import { broadcastValues, fillTemplate } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import type { ContactRow, MessageRow, TemplateRow } from '../../core/schema/rows';
import { contacts, templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { insertChat, selectChats } from '../conversations/chats';
import { queueMessage } from '../sending/queue';
import { listMoreRecipients } from './audience';
import { obstacle, stop } from './lifecycle';
import { addToCount, type BroadcastRow, broadcasts, QUIET } from './table';

/** 40 a second: half of what WhatsApp allows a number, which leaves the rest to customers and agents. */
export const FEED_EVERY_MS = 250;
const BATCH = 10;
/** A timer can fire a little early. */
const MIN_GAP_MS = FEED_EVERY_MS - 25;
/** When the provider is slow or refusing, no more than this many wait for it. */
const MAX_LEAVING = 40;

function consents(contact: ContactRow): boolean {
  return contact.opted_in && !contact.marketing_stopped;
}

function queueFor(write: Write, broadcast: BroadcastRow, template: TemplateRow, chat: ChatRow): MessageRow {
  const { id, name, language, body } = template;
  const variables = broadcastValues(body, broadcast.vars, chat.contact.name);
  return queueMessage(write, chat, {
    kind: 'template',
    body: fillTemplate(body, variables),
    meta: { source: 'broadcast', broadcast_id: broadcast.id, template: { id, name, language, variables } },
  });
}

async function queueBatch(
  write: Write,
  broadcast: BroadcastRow,
  template: TemplateRow,
  contactIds: string[],
): Promise<void> {
  const chats = await selectChats(
    write,
    sql`contact_id = any(${contactIds}) and channel_id = ${broadcast.channel_id}`,
  );
  const people = await write.load(contacts, contactIds);
  const turns = contactIds.map((contact_id) => {
    const contact = people.get(contact_id);
    const known = chats.find((chat) => chat.contact_id === contact_id);
    if (!contact || !consents(contact) || !(contact.phone || known?.customer_user_id)) {
      addToCount(write, broadcast, 'recipients', -1);
      return { contact_id, status: 'cancelled' };
    }
    const chat = known ?? insertChat(write, contact, broadcast.channel_id, QUIET);
    const message = queueFor(write, broadcast, template, chat);
    return { contact_id, status: message.status, conversation_id: chat.id, message_id: message.id };
  });
  write.update(broadcasts, broadcast, { fed_up_to: contactIds.at(-1), fed_at: write.nowIso }, QUIET);
  await write.execute(sql`
    insert into broadcast_recipients (broadcast_id, contact_id, conversation_id, message_id, status, queued_at)
    select ${broadcast.id}, contact_id, conversation_id, message_id, status, ${write.nowIso}
    from json_populate_recordset(null::broadcast_recipients, ${JSON.stringify(turns)})
    on conflict (broadcast_id, contact_id) do update set conversation_id = excluded.conversation_id,
      message_id = excluded.message_id, status = excluded.status, queued_at = excluded.queued_at`);
}

interface Outlook {
  next: string[];
  leaving: number;
  /** Broadcasts on one number share its pace. */
  channel_fed_at: string | null;
}

/** One step of a broadcast that is sending: list more recipients, queue the next few, or finish. */
export async function advance(write: Write, broadcast: BroadcastRow): Promise<void> {
  await listMoreRecipients(write, broadcast);
  const [outlook] = await write.query<Outlook>(sql`select
    array(select contact_id::text from broadcast_recipients
      where broadcast_id = ${broadcast.id} and contact_id > ${broadcast.fed_up_to}
      order by broadcast_recipients.contact_id limit ${BATCH}) as next,
    (select count(*) from broadcast_recipients where broadcast_id = ${broadcast.id} and status = 'queued') as leaving,
    (select max(fed_at) from broadcasts where channel_id = ${broadcast.channel_id} and status = 'sending') as channel_fed_at`);
  const { next, leaving, channel_fed_at } = outlook as Outlook;
  if (next.length === 0) {
    if (leaving === 0 && broadcast.listed_up_to === null)
      write.update(broadcasts, broadcast, { status: 'done' });
    return;
  }
  const template = await write.get(templates, broadcast.template_id);
  const problem = obstacle(write, broadcast, template);
  if (problem || !template) return stop(write, broadcast, problem?.message ?? null);
  write.update(broadcasts, broadcast, { template_body: template.body }, QUIET);
  const tooSoon = channel_fed_at !== null && write.now - Date.parse(channel_fed_at) < MIN_GAP_MS;
  if (!tooSoon && leaving + next.length <= MAX_LEAVING) await queueBatch(write, broadcast, template, next);
}
