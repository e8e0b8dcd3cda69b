// Erasing a contact with their chats.
import { sql } from '../../core/database/reader';
import type { RemovalPlan } from '../../core/jobs/removals';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import { dropEventLog, eraseSomeChats } from './erase';

const NOBODY = {
  name: '',
  phone: null,
  handle: null,
  tags: [],
  custom: {},
  opted_in: false,
  assignee_id: null,
};

export const contactRemoval: RemovalPlan<{ id: string }> = {
  kind: 'contact',
  remaining: ({ id }) =>
    sql`messages where conversation_id = any(array(select id from conversations where contact_id = ${id}))`,

  async step(write, state) {
    const { messages, finished } = await eraseSomeChats(write, sql`contact_id = ${state.id}`, {
      keepProviderIds: true,
    });
    const contact = finished && (await write.get(contacts, state.id));
    if (contact) {
      await dropEventLog(write);
      write.delete(contacts, contact);
    }
    return { done: messages, next: finished ? null : state };
  },

  /** With no number or user id left, the customer's next message starts a new contact, and so is not erased too. */
  async hide(write, { id }) {
    write.update(contacts, (await write.get(contacts, id)) as ContactRow, NOBODY, { quiet: true });
    await write.execute(sql`delete from contact_identities where contact_id = ${id}`);
    await dropEventLog(write);
    write.announce(() => ({ type: 'contact.deleted', data: { id } }));
    return id;
  },
};
