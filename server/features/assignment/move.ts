// The one place where an assignee changes, whoever asks.
import { type AssignmentReason, LIMITS, type RoutingExplanation } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { invalid } from '../../core/errors';
import { newId } from '../../core/ids';
import type { AssignmentRow, ContactRow } from '../../core/schema/rows';
import { assignments, contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { NO_BOT } from '../conversations/chatState';
import { conversations } from '../conversations/chatTable';
import { type MoveGroup, newsOf } from '../conversations/news';
import { insertNote } from '../conversations/notes';
import { startWait } from '../conversations/wait';

interface Move {
  to: string | null;
  /** Null for the system. */
  by: string | null;
  reason: AssignmentReason;
  note?: string | null;
  /** Only the router gives one. */
  explanation?: RoutingExplanation;
  group?: MoveGroup;
}

const HANDOFF_NOTE = 'Bot handoff';

export function checkAssignable(write: Write, memberId: string | null, field = 'member_id'): void {
  if (memberId === null) return;
  const member = write.members.get(memberId);
  if (member?.status === 'active') return;
  const why = {
    invited: `${member?.display_name} has not joined yet, so cannot be assigned.`,
    removed: `${member?.display_name} has been removed from the team.`,
    unknown: 'That person is not a member of this workspace.',
  };
  throw invalid(why[member?.status ?? 'unknown'], field, 'not_assignable');
}

function insertAssignment(
  write: Write,
  subject: Pick<AssignmentRow, 'conversation_id' | 'contact_id' | 'from_member_id'>,
  move: Move,
): AssignmentRow {
  return write.insert(assignments, {
    id: newId(),
    seq: 0,
    workspace_id: write.workspace.id,
    ...subject,
    member_id: move.to,
    by_id: move.by,
    reason: move.reason,
    note: move.note || null,
    explanation: move.explanation ?? null,
    position: write.position(),
    at: write.nowIso,
  });
}

/** What the router must remember, for the rest of this wait, about the person who had the chat. */
function waitMemory(write: Write, chat: ChatRow, { to, reason }: Move): Partial<ChatRow> {
  const from = chat.assignee_id;
  if (chat.waiting_since === null) return {};
  const others = (ids: string[]): string[] => ids.filter((id) => id !== from && id !== to);
  const gaveItUp = from !== null && (reason === 'released' || reason === 'unanswered');
  return {
    passed_over: gaveItUp ? [...others(chat.passed_over), from] : others(chat.passed_over),
    held_by: from === null ? chat.held_by : [...others(chat.held_by), from],
    rest_until: reason === 'released' ? iso(write.now + LIMITS.undoMs) : null,
    timer_moves: chat.timer_moves + (reason === 'unanswered' ? 1 : 0),
  };
}

/** Moving a chat to where it already is writes nothing. */
export function moveChat(write: Write, chat: ChatRow, move: Move): ChatRow {
  if (chat.assignee_id === move.to) return chat;
  const subject = { conversation_id: chat.id, contact_id: null, from_member_id: chat.assignee_id };
  write.update(conversations, chat, {
    ...waitMemory(write, chat, move),
    assignee_id: move.to,
    assignment_version: chat.assignment_version + 1,
    assigned_at: write.nowIso,
    routed: move.explanation !== undefined,
    new_to_assignee: move.to !== null && move.to !== move.by,
    needs_cover:
      move.reason === 'undone' &&
      chat.needed_cover &&
      write.members.get(move.to ?? '')?.availability === 'off',
    needed_cover: chat.needs_cover,
    timer_alerted: false,
  });
  newsOf(write, chat).moves.push({ assignment: insertAssignment(write, subject, move), group: move.group });
  return chat;
}

export function moveContact(write: Write, contact: ContactRow, move: Move): ContactRow {
  if (contact.assignee_id === move.to) return contact;
  insertAssignment(
    write,
    { conversation_id: null, contact_id: contact.id, from_member_id: contact.assignee_id },
    move,
  );
  return write.update(contacts, contact, { assignee_id: move.to });
}

/** A person changes a contact's usual person. */
export function setUsualPerson(
  write: Write,
  contact: ContactRow,
  move: Pick<Move, 'to' | 'by' | 'note'>,
): ContactRow {
  checkAssignable(write, move.to);
  return moveContact(write, contact, { ...move, reason: reasonFor(move.to, move.by) });
}

export function reasonFor(to: string | null, by: string | null): AssignmentReason {
  if (to === null) return 'released';
  return to === by ? 'taken' : 'manual';
}

/** Clears the bot and puts the chat in the queue, for routing or for the pool to be told. */
export function handOffFromBot(write: Write, chat: ChatRow): void {
  write.update(conversations, chat, { ...NO_BOT, status: 'open' });
  insertNote(write, chat, { body: HANDOFF_NOTE });
  moveChat(write, chat, { to: null, by: null, reason: 'bot_handoff' });
  startWait(write, chat, write.nowIso);
  newsOf(write, chat).handedOff = true;
}
