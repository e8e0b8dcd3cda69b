// Finds the chats that time has caught up with, and tells their lifecycle.
import { MINUTE, openTimeAgo, type Routing } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { type Reader, raw, type Sql, sql } from '../../core/database/reader';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { storedChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { timerFrom, unopenedFrom } from '../conversations/derivedColumns';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { EventOf } from '../conversations/lifecycle/events';
import { markNotResponding } from './appUse';
import { CHATS_PER_PASS } from './pass';

/** A chat stores when each started, so that changing a setting or the opening hours rewrites no chat. */
const TIMERS = {
  unanswered: { start: raw('timer_from'), startOf: timerFrom, setting: 'unanswered_minutes' },
  unopened: { start: raw('unopened_from'), startOf: unopenedFrom, setting: 'unopened_minutes' },
} as const;
type Timer = keyof typeof TIMERS;
const TIMER_NAMES = Object.keys(TIMERS) as Timer[];

/** A timer that started at this time or before has run out. */
function cutoffOf(timer: Timer, routing: Routing, now: number): string | null {
  const minutes = routing[TIMERS[timer].setting];
  return minutes === null ? null : iso(openTimeAgo(routing.hours, now, minutes * MINUTE));
}

/** The oldest start, if it has run out by the clock on the wall. */
function overdueStart(timer: Timer, now: string): Sql {
  const { start, setting } = TIMERS[timer];
  return sql`(select min(${start}) from conversations where workspace_id = w.id
    and ${start} <= ${now}::timestamptz - make_interval(mins => (routing ->> ${setting}::text)::int)) as ${raw(timer)}`;
}

/** `users` have just used the app, which matters where they are marked as not responding. */
export async function workspacesDue(db: Reader, now: number, users: string[]): Promise<string[]> {
  const time = iso(now);
  const [fixed, timed] = await Promise.all([
    db.rows<{ id: string }>(sql`select id from workspaces where due_at <= ${time}
      union (select workspace_id from conversations where due_at <= ${time} order by due_at limit 5000)
      union select workspace_id from members where not_responding and id = any(${users})`),
    db.rows<{ id: string; routing: Routing } & Record<Timer, string | null>>(sql`select * from (
      select id, routing, ${overdueStart('unanswered', time)}, ${overdueStart('unopened', time)}
      from workspaces w where closed_since is null offset 0) timers
      where unanswered is not null or unopened is not null`),
  ]);
  const runOut = timed.filter((row) =>
    TIMER_NAMES.some((timer) => (row[timer] ?? '~') <= (cutoffOf(timer, row.routing, now) ?? '')),
  );
  return [...fixed, ...runOut].map(({ id }) => id);
}

async function dueChats(
  write: Write,
  timer: EventOf<'timerFired'>['timer'],
): Promise<Record<'stored' | 'due', ChatRow[]>> {
  const { id, routing, closed_since } = write.workspace;
  const column = timer === 'deadline' ? raw('due_at') : TIMERS[timer].start;
  const cutoff = timer === 'deadline' ? write.nowIso : !closed_since && cutoffOf(timer, routing, write.now);
  if (!cutoff) return { stored: [], due: [] };
  const stored = await storedChats(
    write,
    sql`workspace_id = ${id} and ${column} <= ${cutoff} order by ${column} limit ${CHATS_PER_PASS}`,
  );
  if (timer === 'deadline') return { stored, due: stored };
  // An earlier timer's changes are laid over what is stored, so that each chat is saved only once.
  const candidates = new Set([...stored, ...write.changes(conversations).map(({ row }) => row)]);
  return { stored, due: [...candidates].filter((chat) => (TIMERS[timer].startOf(chat) ?? '~') <= cutoff) };
}

/** Returns whether more are due than one commit takes. */
export async function fireTimers(write: Write, continuing: boolean): Promise<boolean> {
  const occasion = { continuing };
  const timedOut = new Set<ChatRow>();
  let isCut = false;
  await write.save();
  for (const timer of ['deadline', 'unanswered', 'unopened'] as const) {
    const { stored, due } = await dueChats(write, timer);
    isCut ||= stored.length === CHATS_PER_PASS;
    // Even if nothing else changes, they must not stay due.
    for (const chat of stored) write.saveAgain(conversations, chat);
    // One that has just timed out may be about to move, and is then no longer unopened by this assignee.
    for (const chat of due.filter((one) => !(one.routed && timedOut.has(one)))) {
      applyEvent(write, chat, { type: 'timerFired', timer }, occasion);
      if (timer === 'unanswered') timedOut.add(chat);
    }
  }
  await markNotResponding(write, [...timedOut]);
  occasion.continuing ||= isCut;
  return isCut;
}
