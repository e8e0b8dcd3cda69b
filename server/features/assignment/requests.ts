// What people may ask of an assignment: assign, undo and take next, with the reason for each refusal.
import { Conversation, isAdmin, LIMITS } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { conflict, forbidden, type Refusal } from '../../core/errors';
import { assignments } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { chatBatch, getChat, selectChats } from '../conversations/chats';
import type { MoveGroup } from '../conversations/news';
import { checkAssignable, moveChat, reasonFor } from './move';
import { queueHead } from './queue';

interface AssignRequest {
  chatId: string;
  actorId: string;
  to: string | null;
  note?: string | null;
  expectedVersion?: number;
  group?: MoveGroup;
}

/** Allows for the time that the answer and the tap spend on the network. */
const UNDO_GRACE_MS = 5000;

function alreadyMoved(write: Write, chat: ChatRow, actorId: string): Refusal {
  const holder = write.members.get(chat.assignee_id ?? '');
  const holderHas = holder?.id === actorId ? 'You have' : `${holder?.display_name} has`;
  const message = holder ? `${holderHas} this chat now.` : 'This chat has moved, and is unassigned now.';
  return conflict('assignment_conflict', message, { conversation: Conversation.parse(chat) });
}

function assignChat(write: Write, chat: ChatRow, request: AssignRequest): ChatRow {
  const { to, note, expectedVersion, group } = request;
  const actor = write.actor(request.actorId);
  checkAssignable(write, to);
  if (chat.assignee_id === to) return chat;
  if (expectedVersion !== undefined && expectedVersion !== chat.assignment_version) {
    throw alreadyMoved(write, chat, actor.id);
  }
  const colleague = chat.assignee_id === actor.id ? undefined : write.members.get(chat.assignee_id ?? '');
  if (colleague && !isAdmin(actor)) {
    // The version is the agent's confirmation that they know whose chat it is.
    if (expectedVersion === undefined) throw alreadyMoved(write, chat, actor.id);
    if (to !== actor.id) {
      throw forbidden(
        `Only ${colleague.display_name} or an admin can pass this chat on. You can take it over.`,
      );
    }
  }
  return moveChat(write, chat, { to, by: actor.id, reason: reasonFor(to, actor.id), note, group });
}

export const assignChats = chatBatch(assignChat);

export async function undoAssignment(
  write: Write,
  chatId: string,
  actorId: string,
  version: number,
): Promise<ChatRow> {
  const chat = await getChat(write, chatId);
  if (chat.assignment_version !== version) throw alreadyMoved(write, chat, actorId);
  const [last] = await write.select(assignments, sql`conversation_id = ${chat.id} order by seq desc limit 1`);
  if (last?.by_id !== actorId) throw forbidden('Only the person who moved a chat can undo it.');
  if (write.now - Date.parse(last.at) > LIMITS.undoMs + UNDO_GRACE_MS) {
    throw conflict('undo_expired', 'It is too late to undo. Assign the chat again instead.');
  }
  checkAssignable(write, last.from_member_id);
  return moveChat(write, chat, { to: last.from_member_id, by: actorId, reason: 'undone' });
}

export async function takeNextChat(
  write: Write,
  actorId: string,
  channelId: string | undefined,
): Promise<ChatRow> {
  const actor = write.actor(actorId);
  const channelIds = [...write.channels.keys()].filter((id) => id === (channelId ?? id));
  const notMine = sql`assignee_id is distinct from ${actor.id}::uuid`;
  // A chat that they gave up themselves comes only when there is no other.
  for (const condition of [sql`${notMine} and ${actor.id} <> all(passed_over)`, notMine]) {
    const [chat] = await selectChats(write, queueHead(channelIds, condition, 1));
    if (chat) return moveChat(write, chat, { to: actor.id, by: actor.id, reason: 'taken' });
  }
  throw conflict('queue_empty', 'No chat is waiting.');
}
