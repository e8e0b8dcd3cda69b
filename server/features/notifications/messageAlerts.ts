// Alerts that follow from one note or message rather than from a chat's state: mentions and failed sends.
import type { MessageRow, NotificationRow } from '../../core/schema/rows';
import { messages, notes, notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { heldChat } from '../conversations/chats';
import { excerpt } from '../conversations/messageRows';
import { raise } from './raise';
import { previewOf, TITLES } from './wording';

export function alertAboutMentions(write: Write): void {
  for (const { row: note, before } of write.changes(notes)) {
    const author = write.members.get(note.author_id ?? '');
    if (!author || before) continue;
    const chat = heldChat(write, note.conversation_id);
    const title = TITLES.mention(chat.contact.name, author.display_name);
    const fields = { actor_id: author.id, position: note.position, title, body: excerpt(note.body) };
    for (const member_id of note.mention_ids.filter((id) => id !== author.id)) {
      raise(write, chat, { ...fields, kind: 'mention', member_id });
    }
  }
}

export function alertAboutFailures(write: Write): void {
  for (const { row: message, before } of write.changes(messages)) {
    const author = write.members.get(message.author_id ?? '');
    if (message.status !== 'failed' || before?.status === 'failed' || author?.status !== 'active') continue;
    const chat = heldChat(write, message.conversation_id);
    raise(write, chat, {
      kind: 'send_failed',
      member_id: author.id,
      message_id: message.id,
      position: message.position,
      title: TITLES.sendFailed(chat.contact.name),
      body: message.error ?? '',
    });
  }
}

/** Messages that an alert may quote and that were edited or unsent, and those that are no longer failed. */
export function revisedMessages(write: Write): MessageRow[] {
  return write.changes(messages).flatMap(({ row, before }) => {
    if (!before) return [];
    const isRecovered = before.status === 'failed' && row.status !== 'failed';
    return isRecovered || before.body !== row.body || before.meta.deleted !== row.meta.deleted ? row : [];
  });
}

export function followRevision(write: Write, message: MessageRow, rows: NotificationRow[]): void {
  for (const row of rows.filter(
    ({ id, message_id }) => message_id === message.id && write.peek(notifications, id),
  )) {
    if (row.kind === 'send_failed') write.delete(notifications, row);
    else write.update(notifications, row, { body: previewOf({ ...message, deleted: message.meta.deleted }) });
  }
}
