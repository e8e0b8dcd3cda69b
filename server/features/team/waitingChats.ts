// What a hand-over, going off or coming back does to a member's waiting chats. Very many take several steps.
import { NIL } from 'uuid';
import { type Sql, sql } from '../../core/database/reader';
import { type Progress, type RemovalPlan, startRemoval } from '../../core/jobs/removals';
import type { Write } from '../../core/writes/write';
import { reasonFor } from '../assignment/assignable';
import type { ChatRow } from '../conversations/chatRow';
import { selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { ChatEvent } from '../conversations/lifecycle/events';

/** More than a removal's, since only the first step is taken in the call. */
const WAITING_PER_STEP = 500;

export interface HandOver {
  from: string;
  /** Null is the queue. */
  to: string | null;
  by: string;
}

/** By member: they keep the chats whose news is older than this ordinal. Null if they did not say. */
type Keeps = Record<string, number | null>;

interface Walk {
  after: string;
}

/** The heir may have been removed since the first step. */
export function heirOrQueue(write: Write, { to }: HandOver): string | null {
  return write.members.get(to ?? '')?.status === 'active' ? to : null;
}

function waitingWith(memberIds: string[], { after }: Walk): Sql {
  return sql`assignee_id = any(${memberIds}) and waiting_since is not null and wait_stage <> 'lapsed' and (id > ${after}) is true`;
}

async function walk<State extends Walk>(
  write: Write,
  memberIds: string[],
  state: State,
  eventFor: (chat: ChatRow) => ChatEvent,
): Promise<Progress<State>> {
  // Comparing and sorting so that the primary key cannot serve, which would read every workspace's chats.
  const chats = await selectChats(
    write,
    sql`id = any(array(select id from conversations
    where ${waitingWith(memberIds, state)} order by id::text collate "C" limit ${WAITING_PER_STEP})) order by id`,
  );
  const last = chats[WAITING_PER_STEP - 1];
  const occasion = { continuing: state.after !== NIL || last !== undefined };
  for (const chat of chats) applyEvent(write, chat, eventFor(chat), occasion);
  return { done: chats.length, next: last ? { ...state, after: last.id } : null };
}

export const handingOver: RemovalPlan<HandOver & Walk> = {
  kind: 'hand_over',
  remaining: (state) => sql`conversations where ${waitingWith([state.from], state)}`,
  step(write, state) {
    const [to, by] = [heirOrQueue(write, state), state.by];
    return walk(write, [state.from], state, () => ({
      type: 'moved',
      to,
      by,
      reason: reasonFor(to, by),
      manner: 'leaving',
    }));
  },
};

export const covering: RemovalPlan<{ keeps: Keeps } & Walk> = {
  kind: 'cover',
  remaining: (state) => sql`conversations where ${waitingWith(Object.keys(state.keeps), state)}`,
  step: (write, state) =>
    walk(write, Object.keys(state.keeps), state, ({ assignee_id, news }) => {
      const keptUpTo = state.keeps[assignee_id ?? ''] ?? null;
      return { type: 'coverChanged', keep: keptUpTo === null ? undefined : (news?.order ?? 0) < keptUpTo };
    }),
};

/** Resolves to how many move. */
export async function startHandOver(write: Write, handOver: HandOver): Promise<number> {
  const state = { ...handOver, after: NIL };
  const [waiting] = await write.query<{ count: number }>(
    sql`select count(*) from conversations where ${waitingWith([state.from], state)}`,
  );
  await startRemoval(write, handingOver, { label: write.members.get(state.from)?.display_name ?? '', state });
  return waiting?.count ?? 0;
}

export async function startCovering(write: Write, keeps: Keeps): Promise<void> {
  await startRemoval(write, covering, { label: '', state: { keeps, after: NIL } });
}
