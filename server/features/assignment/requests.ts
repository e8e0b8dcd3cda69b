// What people may ask of an assignment: assign, undo and take next, with the reason for each refusal.
import {
  type api,
  type CheckedInput,
  Conversation,
  departmentOf,
  handOverNeedsReply,
  isAdmin,
  isInPool,
} from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { conflict, forbidden, invalid, type Refusal } from '../../core/errors';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { Move } from '../conversations/lifecycle/events';
import type { Occasion } from '../conversations/lifecycle/journal';
import { changesPlace } from '../conversations/lifecycle/moves';
import { undoLast } from '../conversations/undo';
import { checkAssignable, reasonFor } from './assignable';
import { lineHead, poolIds } from './queue';

type AssignBody = CheckedInput<typeof api.assign>['body'];

export interface AssignRequest extends AssignBody {
  actorId: string;
  /** Shared by the chats of a bulk move. */
  bulk?: Occasion;
}

function alreadyMoved(write: Write, chat: ChatRow, actorId: string): Refusal {
  const holder = write.members.get(chat.assignee_id ?? '');
  const holderHas = holder?.id === actorId ? 'You have' : `${holder?.display_name} has`;
  const message = holder ? `${holderHas} this chat now.` : 'This chat has moved, and is unassigned now.';
  return conflict('assignment_conflict', message, { conversation: Conversation.parse(chat) });
}

export function checkDestination(write: Write, { member_id, department_id }: AssignBody): void {
  if (member_id === undefined && department_id === undefined) {
    throw invalid('Name a member or a department, or give null to unassign the chat.', 'member_id');
  }
  checkAssignable(write, member_id);
  if (department_id && !departmentOf(department_id, write.workspace.routing)) {
    throw invalid('That department does not exist, or has been deleted.', 'department_id');
  }
}

function checkMayMove(write: Write, chat: ChatRow, to: string | null, request: AssignRequest): void {
  const actor = write.actor(request.actorId);
  const colleague = chat.assignee_id === actor.id ? undefined : write.members.get(chat.assignee_id ?? '');
  if (!colleague || isAdmin(actor)) return;
  // The version is the agent's confirmation that they know whose chat it is.
  if (request.expected_version === undefined) throw alreadyMoved(write, chat, actor.id);
  if (to !== actor.id) {
    throw forbidden(
      `Only ${colleague.display_name} or an admin can pass this chat on. You can take it over.`,
    );
  }
}

function asHandOver(write: Write, chat: ChatRow, move: Move, needsReply: boolean | undefined): Move {
  const keepsHolder = move.to === chat.assignee_id;
  const isPutAway = chat.status === 'archived' || chat.snoozed_until !== null;
  const changesHands = changesPlace(chat, move)
    ? !keepsHolder || move.to === null
    : isPutAway && move.to !== null;
  if (move.to === move.by || !changesHands) return { ...move, needsReply: needsReply && !chat.wait };
  return {
    ...move,
    manner: 'handOver',
    needsReply: needsReply ?? handOverNeedsReply(chat, move.note, write.now),
  };
}

export function assignChat(write: Write, chat: ChatRow, request: AssignRequest): ChatRow {
  const { department_id: departmentId, note, bulk, expected_version = chat.assignment_version } = request;
  const by = write.actor(request.actorId).id;
  checkDestination(write, request);
  const { member_id: to = departmentId ? null : chat.assignee_id } = request;
  const reason = departmentId && to === null ? 'manual' : reasonFor(to, by);
  const move: Move = { to, departmentId, by, reason, note };
  const isMove = changesPlace(chat, move);
  if (expected_version !== chat.assignment_version) {
    // A request that is repeated because its answer was lost finds the chat where it asked for it.
    if (isMove) throw alreadyMoved(write, chat, by);
    return applyEvent(write, chat, { type: 'moved', ...move });
  }
  if (isMove) checkMayMove(write, chat, to, request);
  const made = bulk
    ? { ...move, manner: 'bulk' as const }
    : asHandOver(write, chat, move, request.needs_reply);
  return applyEvent(write, chat, { type: 'moved', ...made }, bulk);
}

export function undoMove(write: Write, chat: ChatRow, request: AssignRequest): ChatRow {
  const by = write.actor(request.actorId).id;
  if (chat.assignment_version !== request.expected_version) throw alreadyMoved(write, chat, by);
  checkAssignable(write, chat.undo?.earlier.assignee_id);
  return undoLast(write, chat, 'move', by, request.bulk);
}

export async function takeNextChat(
  write: Write,
  actorId: string,
  channelId: string | undefined,
): Promise<ChatRow> {
  const actor = write.actor(actorId);
  const lines = poolIds(write).filter((id) =>
    write.channels.has(id)
      ? id === (channelId ?? id)
      : isAdmin(actor) || isInPool(actor, id, write.workspace.routing),
  );
  const onChannel = channelId ? sql`and channel_id = ${channelId}` : sql``;
  const takeable = sql`queued and assignee_id is distinct from ${actor.id}::uuid ${onChannel}`;
  // A chat that they gave up themselves comes only when there is no other.
  for (const condition of [sql`${takeable} and ${actor.id} <> all(passed_over)`, takeable]) {
    const [chat] = await selectChats(write, lineHead(lines, condition, 1));
    if (chat)
      return applyEvent(write, chat, {
        type: 'moved',
        to: actor.id,
        by: actor.id,
        reason: 'taken',
        manner: 'unseen',
      });
  }
  throw conflict('queue_empty', 'No chat is waiting.');
}
