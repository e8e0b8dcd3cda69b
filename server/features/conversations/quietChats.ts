// Archives every chat that has been quiet since a time, a few to a commit. Snoozed chats keep their reminder.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { empty, type Sql, sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';
import { CHATS_PER_STEP, type RemovalPlan, remover } from '../../core/jobs/removals';
import { isNotHidden } from '../../core/records';
import { selectChats } from './chats';
import { applyEvent } from './lifecycle/applyEvent';

interface Sweep {
  since: string;
  include_waiting: boolean;
  by: string;
}

function isQuiet(workspaceId: string, { since, include_waiting }: Omit<Sweep, 'by'>): Sql {
  return sql`workspace_id = ${workspaceId} and status = 'open' and snoozed_until is null
    and last_message_at < ${since} and (active_at is null or active_at < ${since})
    and ${isNotHidden('channel_id', 'contact_id')} ${include_waiting ? empty : sql`and waiting_since is null`}`;
}

const sweepQuietChats: RemovalPlan<Sweep> = {
  kind: 'quiet_chats',
  remaining: (sweep, workspaceId) => sql`conversations where ${isQuiet(workspaceId, sweep)}`,

  async step(write, sweep) {
    const chats = await selectChats(
      write,
      sql`${isQuiet(write.workspace.id, sweep)} order by last_message_at, id limit ${CHATS_PER_STEP}`,
    );
    for (const chat of chats) applyEvent(write, chat, { type: 'archived', by: sweep.by });
    return { done: chats.length, next: chats.length === CHATS_PER_STEP ? sweep : null };
  },
};

export function addQuietChatRoutes(context: Context): void {
  const { route, db } = context;
  const sweep = remover(context, sweepQuietChats);

  route(api.countQuiet, async ({ workspaceId, query: { since } }) => {
    const [counts] = await db.rows<{ waiting: number; settled: number }>(sql`
      select count(waiting_since) as waiting, count(*) - count(waiting_since) as settled
      from conversations where ${isQuiet(workspaceId, { since, include_waiting: true })}`);
    return counts ?? { waiting: 0, settled: 0 };
  });

  route(api.archiveQuiet, async ({ workspaceId, member, body }) => ({
    finished: await sweep(workspaceId, async (write) => {
      if (body.since > write.nowIso) throw invalid('Choose a time in the past.', 'since');
      return { label: '', state: { ...body, by: write.actor(member.id).id } };
    }),
  }));
}
