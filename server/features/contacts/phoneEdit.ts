// What editing a contact's phone does to their chats.
import { sql } from '../../core/database/reader';
import type { ContactRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import { selectChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { formerNumberKey, saveIdentity } from './identities';

/**
 * A chat in which the customer has written keeps its number. Until then its address is only what was typed, which
 * may have been wrong, so it follows the edit.
 */
export async function leaveOldNumber(write: Write, contact: ContactRow): Promise<void> {
  const chats = await selectChats(write, sql`contact_id = ${contact.id}`);
  const written = chats.filter((chat) => chat.last_inbound_at !== null);
  for (const { customer_phone: phone } of written) {
    const id = phone && formerNumberKey(contact.workspace_id, phone);
    if (id) saveIdentity(write, { id, contact_id: contact.id, replaced_by: null });
  }
  for (const chat of chats.filter((one) => !written.includes(one))) {
    const userId = chat.customer_user_id;
    write.update(conversations, chat, { customer_phone: null, customer_user_id: null });
    if (!userId || written.some((other) => other.customer_user_id === userId)) continue;
    await write.execute(
      sql`delete from contact_identities where contact_id = ${contact.id} and split_part(id, ' ', 3) = ${userId}`,
    );
  }
}
