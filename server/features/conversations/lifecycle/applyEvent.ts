// How a feature changes a chat: the transition, saved with its history and wait rows, and noted in the journal.
import { Conversation } from '@team-inbox/contract';
import type { Table } from '../../../core/schema/table';
import type { Write } from '../../../core/writes/write';
import { insertAssignment, type MoveCause } from '../assignmentRows';
import type { ChatRow } from '../chatRow';
import { conversations } from '../chatTable';
import { nextPosition } from '../nextPosition';
import type { ChatEvent } from './events';
import { type Entry, journals, type Occasion } from './journal';
import { changed, differences } from './state';
import { transition } from './transition';
import { keepWaitRows } from './waitRows';

/** Everywhere else the table's type refuses a change to the chat's state. */
const withState: Table<ChatRow> = conversations;

function causeOf(event: ChatEvent): MoveCause {
  if (event.type === 'moved') return event;
  return event.type === 'undone' ? { by: event.by, reason: 'undone' } : { by: null, reason: 'bot_handoff' };
}

function keepHistory(write: Write, chat: ChatRow, { before, event }: Entry): void {
  if (before.assignment_version === chat.assignment_version) return;
  const subject = {
    conversation_id: chat.id,
    channel_id: chat.channel_id,
    contact_id: null,
    from_member_id: before.assignee_id,
    member_id: chat.assignee_id,
    department_id: chat.department_id,
  };
  insertAssignment(write, subject, causeOf(event), nextPosition(write, chat));
}

/** A chat that wakes or is unblocked is unread and heads the list. One that waits is listed even with no message. */
function keepInView(write: Write, chat: ChatRow, { before, event }: Entry): void {
  if (!chat.wait) return;
  const wasAway = before.snoozed_until !== null || before.blocked;
  const hasWoken = wasAway && event.type !== 'undone' && event.type !== 'customerWrote';
  if (hasWoken) write.update(conversations, chat, { unread_count: Math.max(chat.unread_count, 1) });
  if (hasWoken || !chat.last_message_at) write.update(conversations, chat, { last_message_at: write.nowIso });
}

export function applyEvent(write: Write, chat: ChatRow, event: ChatEvent, occasion?: Occasion): ChatRow {
  const before = changed(chat);
  const moment = {
    now: write.nowIso,
    order: write.nextOrdinal(),
    team: write.team,
    isClosed: write.workspace.closed_since !== null,
    contactTags: chat.contact.tags,
  };
  const entry = { event, order: moment.order, before, after: transition(before, event, moment), occasion };
  const patch = differences(entry.after, before);
  const quiet = !Object.keys(patch).some((field) => field in Conversation.shape);
  write.update(withState, chat, patch, { quiet });
  keepHistory(write, chat, entry);
  keepWaitRows(write, chat, entry);
  keepInView(write, chat, entry);

  const journal = journals(write).get(chat.id) ?? { chat, before, entries: [] };
  journal.entries.push(entry);
  journals(write).set(chat.id, journal);
  return chat;
}
