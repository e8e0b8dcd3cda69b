// Customers who write in an archived chat, which still has the assignee that it had.
import { isInPool, poolIdOf } from '@team-inbox/contract';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { journals, unansweredArrivals } from '../conversations/lifecycle/journal';
import { awaitsPerson } from '../conversations/lifecycle/state';
import { type Decision, NOBODY_PASSED_OVER, roomOf, type Seat } from './router';

export function returningChats(write: Write): ChatRow[] {
  return [...journals(write).values()].flatMap((journal) => {
    const { chat } = journal;
    if (chat.assignee_id === null || !awaitsPerson(chat)) return [];
    const returned = unansweredArrivals(journal).find(({ before }) => before.status === 'archived');
    // A person may have moved it since.
    return returned?.before.assignment_version === chat.assignment_version ? chat : [];
  });
}

/** From the router's stand-in to their usual person, who need not have room. */
export function backToUsualPerson(write: Write, chat: ChatRow): Decision | undefined {
  const { routing } = write.workspace;
  const usual = write.members.get(chat.contact.assignee_id ?? '');
  if (!chat.with_stand_in || !usual || usual.id === chat.assignee_id) return undefined;
  if (usual.availability === 'off' || !isInPool(usual, poolIdOf(chat, routing), routing)) return undefined;
  const explanation = { why: 'contact_assignee', passed_over: NOBODY_PASSED_OVER } as const;
  return { chatId: chat.id, memberId: usual.id, reason: 'contact_assignee', explanation };
}

/** Those whose assignee is on a break or full. They are taken off that seat's load. */
export function withBusyAssignee(returning: ChatRow[], seats: Seat[]): ChatRow[] {
  const held = returning.flatMap((chat) => {
    const seat = seats.find(({ id }) => id === chat.assignee_id);
    return seat && !chat.queued && seat.id !== chat.contact.assignee_id ? { chat, seat } : [];
  });
  for (const { seat } of held) seat.load -= 1;
  const busy: ChatRow[] = [];
  for (const { chat, seat } of held) {
    if (roomOf(seat) > 0) seat.load += 1;
    else busy.push(chat);
  }
  return busy;
}
