// What the provider later says about a message: its status, a reaction, an edit or an unsend.
import type { ProviderEvent } from '../../adapters/messaging';
import { sql } from '../../core/database/reader';
import { dropLogThrough } from '../../core/eventLog';
import type { MessageRow } from '../../core/schema/rows';
import { mediaFiles, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat } from '../conversations/chats';
import { updateMessage } from '../conversations/messageRows';
import { deleteFilesJob } from '../media/jobs';
import { reportDelivery } from '../sending/delivery';
import { eventTime } from './receive';

const MAX_PER_WATERMARK = 200;

async function erase(write: Write, chat: ChatRow, message: MessageRow): Promise<void> {
  const mediaIds = (message.meta.files ?? []).map((file) => file.id);
  const { sender_name, source } = message.meta;
  updateMessage(write, chat, message, {
    body: '',
    media_url: null,
    meta: { deleted: true, sender_name, source },
  });
  for (const id of mediaIds) {
    const file = await write.get(mediaFiles, id);
    if (file) write.delete(mediaFiles, file);
  }
  if (mediaIds.length > 0) write.enqueue(deleteFilesJob, { mediaIds });
  await write.execute(dropLogThrough(chat.workspace_id, chat.id));
}

export async function amend(write: Write, message: MessageRow, event: ProviderEvent): Promise<void> {
  const chat = heldChat(write, message.conversation_id);
  const { meta } = message;
  if (event.type === 'status') reportDelivery(write, chat, message, event.status, event.error);
  if (meta.deleted) return;

  if (event.type === 'reaction' && (meta.reactions?.[event.reactorId] ?? null) !== event.emoji) {
    const { [event.reactorId]: _, ...others } = meta.reactions ?? {};
    const reactions = event.emoji ? { ...others, [event.reactorId]: event.emoji } : others;
    updateMessage(write, chat, message, { meta: { ...meta, reactions } });
  }
  if (
    event.type === 'edit' &&
    event.body !== message.body &&
    eventTime(write, event) >= (meta.edited_at ?? '')
  ) {
    updateMessage(write, chat, message, {
      body: event.body,
      meta: { ...meta, edited_at: eventTime(write, event) },
    });
  }
  if (event.type === 'revoke') await erase(write, chat, message);
}

/** Messenger reports that everything sent up to a time has arrived, or been read. */
export async function applyWatermark(
  write: Write,
  chat: ChatRow,
  { status, upTo }: Extract<ProviderEvent, { type: 'watermark' }>,
): Promise<void> {
  const covered = await write.select(
    messages,
    sql`conversation_id = ${chat.id} and direction = 'out' and reached not in ('read', ${status})
      and status in ('sent', 'delivered')
      and coalesce(started_at, created_at) <= ${new Date(upTo).toISOString()}
      order by position desc limit ${MAX_PER_WATERMARK}`,
  );
  for (const message of covered) reportDelivery(write, chat, message, status);
}
