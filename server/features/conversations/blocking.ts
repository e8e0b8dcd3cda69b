// Keeps a contact's chats in step with their block.
import { sql } from '../../core/database/reader';
import { conflict } from '../../core/errors';
import type { ContactRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';
import { selectChats } from './chats';
import { conversations } from './chatTable';
import { applyEvent } from './lifecycle/applyEvent';

export async function followBlock(write: Write, { id, blocked }: ContactRow, by: string): Promise<void> {
  for (const chat of await selectChats(write, sql`contact_id = ${id}`)) {
    if (blocked)
      write.update(conversations, chat, { unread_count: 0, unread_from: null, unmarked_external_id: null });
    applyEvent(write, chat, { type: blocked ? 'blocked' : 'unblocked', by });
  }
}

/** For a request that would bring the chat back into the inbox. */
export function unlessBlocked(chat: ChatRow): ChatRow {
  if (chat.blocked) throw conflict('contact_blocked', `${chat.contact.name} is blocked. Unblock them first.`);
  return chat;
}
