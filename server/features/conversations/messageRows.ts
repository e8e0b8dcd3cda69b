// Adding and changing a chat's messages, with the preview that its inbox row shows kept in step.
import { iso, later } from '../../core/clock';
import { newId } from '../../core/ids';
import type { MessageRow } from '../../core/schema/rows';
import { messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';
import { conversations } from './chatTable';
import { nextPosition } from './nextPosition';

const PREVIEW_CHARS = 160;

type MessageFields = Pick<MessageRow, 'direction' | 'kind' | 'body' | 'status'> & Partial<MessageRow>;

export function excerpt(text: string): string {
  return text.slice(0, PREVIEW_CHARS).toWellFormed();
}

/** A broadcast reports totals, not an event for each recipient. */
function isQuiet({ meta }: Partial<MessageRow>): boolean {
  return meta?.source === 'broadcast';
}

export function showInPreview(write: Write, chat: ChatRow, message: MessageRow): void {
  const { id, position, direction, author_id, kind, status, meta } = message;
  const filename = meta.files?.find((file) => !file.voice)?.filename;
  const body = excerpt(message.body || filename || meta.location?.name || '');
  const deleted = meta.deleted ?? false;
  const shown = chat.preview;
  if (
    shown?.position === position &&
    shown.status === status &&
    shown.body === body &&
    shown.deleted === deleted
  )
    return;
  write.update(conversations, chat, {
    preview: { message_id: id, position, direction, author_id, kind, body, status, deleted },
    // A chat that has woken since stays where that put it in the list.
    last_message_at: later(chat.last_message_at, iso(Number.parseInt(position, 10))),
  });
}

function syncPreview(write: Write, chat: ChatRow, message: MessageRow): void {
  const isShown = chat.preview?.message_id === message.id;
  const isUnsent = message.status === 'scheduled' || message.status === 'cancelled';
  const isNewest = message.position > (chat.preview?.position ?? '');
  const isAside = isQuiet(message) || message.kind === 'notice' || message.meta.source === 'away';
  if (!isShown && (isUnsent || !isNewest || isAside)) return;
  showInPreview(write, chat, message);
}

function countScheduled(write: Write, chat: ChatRow, message: MessageRow, wasScheduled: boolean): void {
  const change = Number(message.status === 'scheduled') - Number(wasScheduled);
  if (change !== 0) write.update(conversations, chat, { scheduled_count: chat.scheduled_count + change });
}

export function insertMessage(write: Write, chat: ChatRow, fields: MessageFields): MessageRow {
  const message: MessageRow = {
    id: newId(),
    seq: 0,
    workspace_id: chat.workspace_id,
    channel_id: chat.channel_id,
    conversation_id: chat.id,
    client_id: null,
    // A broadcast leaves its recipients' chats unchanged.
    position: fields.position ?? (isQuiet(fields) ? write.position() : nextPosition(write, chat)),
    author_id: null,
    media_url: null,
    meta: {},
    external_id: null,
    reached: fields.status,
    send_at: null,
    error: null,
    resends: 0,
    started_at: null,
    created_at: write.nowIso,
    ...fields,
  };
  write.insert(messages, message, { quiet: isQuiet(message) });
  countScheduled(write, chat, message, false);
  syncPreview(write, chat, message);
  return message;
}

export function updateMessage(
  write: Write,
  chat: ChatRow,
  message: MessageRow,
  patch: Partial<MessageRow>,
): MessageRow {
  const wasScheduled = message.status === 'scheduled';
  write.update(messages, message, patch, { quiet: isQuiet(message) });
  countScheduled(write, chat, message, wasScheduled);
  syncPreview(write, chat, message);
  return message;
}
