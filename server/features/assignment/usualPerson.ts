// A contact's assignee is their usual person. Moving a chat never changes it.
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { insertAssignment } from '../conversations/assignmentRows';
import type { Move } from '../conversations/lifecycle/events';
import { journals } from '../conversations/lifecycle/journal';
import { answers } from '../conversations/lifecycle/messages';
import { checkAssignable, reasonFor } from './assignable';

export function moveContact(write: Write, contact: ContactRow, move: Move): ContactRow {
  if (contact.assignee_id === move.to) return contact;
  const subject = {
    conversation_id: null,
    contact_id: contact.id,
    from_member_id: contact.assignee_id,
    member_id: move.to,
    department_id: null,
    channel_id: null,
  };
  insertAssignment(write, subject, move);
  return write.update(contacts, contact, { assignee_id: move.to });
}

/** At a person's request. */
export function setUsualPerson(
  write: Write,
  contact: ContactRow,
  move: Pick<Move, 'to' | 'by' | 'note'>,
): ContactRow {
  checkAssignable(write, move.to);
  return moveContact(write, contact, { ...move, reason: reasonFor(move.to, move.by) });
}

/** With "Keep customers" on, whoever first answers a contact becomes their usual person. */
export function keepCustomers(write: Write): void {
  if (!write.workspace.routing.sticky) return;
  for (const { chat, entries } of journals(write).values()) {
    for (const { event, before } of entries) {
      if (event.type !== 'replied' || chat.contact.assignee_id || !answers(before, event.message)) continue;
      const author = write.members.get(event.message.author_id ?? '');
      if (author?.status === 'active')
        moveContact(write, chat.contact, { to: author.id, by: author.id, reason: 'replied' });
    }
  }
}
