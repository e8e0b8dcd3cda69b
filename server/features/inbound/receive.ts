// Stores a message that the provider reports, and what it means for the chat.
import type { MediaFile } from '@team-inbox/contract';
import { unreadFromWith } from '@team-inbox/contract';
import type { ProviderEvent } from '../../adapters/messaging';
import { iso } from '../../core/clock';
import { newId } from '../../core/ids';
import type { MessageRow } from '../../core/schema/rows';
import { mediaFiles } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { conversations } from '../conversations/chatTable';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { EventOf } from '../conversations/lifecycle/events';
import { insertMessage, showInPreview } from '../conversations/messageRows';
import { nextPosition } from '../conversations/nextPosition';
import { copyMediaJob } from '../media/jobs';
import { mediaPath } from '../media/links';

export type MessageEvent = Extract<ProviderEvent, { type: 'message' }>;

/** The provider's time, unless that is ahead of ours. */
export function eventTime(write: Write, event: ProviderEvent): string {
  return iso(Math.min(event.at, write.now));
}

/** WhatsApp gives whole seconds. Taking the end of that second keeps a quick answer below our reply. */
export function eventPosition(write: Write, chat: ChatRow, { at, channelKind }: ProviderEvent): string {
  return nextPosition(write, chat, Math.min(channelKind === 'whatsapp' ? at + 999 : at, write.now));
}

function requestCopies(
  write: Write,
  chat: ChatRow,
  messageId: string,
  { content, channelKind }: MessageEvent,
): MediaFile[] {
  // Meta forbids storing what Instagram users send.
  const linked = channelKind === 'instagram';
  return content.files.map(({ source, ...remote }) => {
    const file = { ...remote, id: newId(), state: 'copying' } as const;
    write.insert(mediaFiles, {
      ...file,
      state: linked ? 'linked' : file.state,
      workspace_id: chat.workspace_id,
      conversation_id: chat.id,
      message_id: messageId,
      filename: file.filename ?? null,
      size: file.size ?? null,
      source,
      created_at: write.nowIso,
    });
    if (linked) return { ...file, linked, state: 'ready' };
    write.enqueue(copyMediaJob, { mediaId: file.id });
    return file;
  });
}

function countUnread(write: Write, chat: ChatRow, message: MessageRow): void {
  const at = message.created_at;
  const isLatest = at >= (chat.last_inbound_at ?? '') || chat.unmarked_external_id === null;
  write.update(conversations, chat, {
    unread_count: chat.unread_count + 1,
    unread_from: unreadFromWith(chat.unread_from, message.position),
    unmarked_external_id: isLatest && !chat.is_group ? message.external_id : chat.unmarked_external_id,
  });
}

function customerWrote(write: Write, chat: ChatRow, event: EventOf<'customerWrote'>): void {
  if (!chat.blocked) countUnread(write, chat, event.message);
  applyEvent(write, chat, event);
  write.update(conversations, chat, { inbound_seq: chat.seq }, { quiet: true });
}

function customerCameBy(write: Write, chat: ChatRow, notice: MessageRow): void {
  applyEvent(write, chat, { type: 'customerCameBy', at: notice.created_at });
  if (!chat.preview) showInPreview(write, chat, notice);
}

export function storeMessage(
  write: Write,
  chat: ChatRow,
  event: MessageEvent,
  quoted: MessageRow | undefined,
): MessageRow {
  const { content, customer, direction } = event;
  const isFirst = chat.last_inbound_at === null || chat.preview?.kind === 'notice';
  const id = newId();
  const files = requestCopies(write, chat, id, event);
  const sender = customer.name ?? customer.handle ?? customer.phone;
  const message = insertMessage(write, chat, {
    id,
    direction,
    kind: content.kind,
    body: content.body,
    status: direction === 'in' ? 'delivered' : 'sent',
    external_id: event.externalId,
    position: eventPosition(write, chat, event),
    created_at: eventTime(write, event),
    media_url: files[0] ? mediaPath(files[0].id) : null,
    meta: {
      ...content.meta,
      ...(files.length > 0 && { files }),
      ...(quoted?.conversation_id === chat.id && { reply_to_id: quoted.id }),
      ...(direction === 'out' && { source: 'provider_app' }),
      ...(direction === 'in' && chat.is_group && sender && { sender_name: sender }),
    },
  });
  if (direction === 'out') applyEvent(write, chat, { type: 'replied', message });
  else if (content.kind === 'notice') customerCameBy(write, chat, message);
  else customerWrote(write, chat, { type: 'customerWrote', message, isFirst, standby: event.standby });
  return message;
}
