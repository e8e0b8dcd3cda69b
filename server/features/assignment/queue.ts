// The queue in SQL. Each pool has a line of its own, so that one nobody serves never holds up another.
import { type Sql, sql } from '../../core/database/reader';
import type { WorkspaceRow } from '../../core/schema/rows';
import { QUEUE_ORDER } from '../conversations/inboxQueries';

export function poolIds(roster: {
  workspace: WorkspaceRow;
  channels: ReadonlyMap<string, unknown>;
}): string[] {
  return [...roster.channels.keys(), ...roster.workspace.routing.departments.map(({ id }) => id)];
}

/** A condition for the first chats of these lines. Chats that the unanswered timer may move stand there too. */
export function lineHead(lineIds: string[], condition: Sql, count: number): Sql {
  return sql`id = any(array(
    select head.id from unnest(${lineIds}::uuid[]) line(pool), lateral (
      select id, wait_rank, waiting_since, wait_order from conversations
      where line_id = line.pool and ${condition} ${QUEUE_ORDER} limit ${count}) head
    ${QUEUE_ORDER} limit ${count}))
    ${QUEUE_ORDER}`;
}
