// Quick replies: the team's own prepared texts, called up by a shortcut.
import { api, QuickReply } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { empty, sql } from '../../core/database/reader';
import { found, invalid } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { toPage } from '../../core/paging';
import { readOwn } from '../../core/records';
import { defineTable } from '../../core/schema/table';
import { createOnce } from '../../core/writes/createOnce';
import type { Write } from '../../core/writes/write';

const MAX_QUICK_REPLIES = 2000;

const quickReplies = defineTable<QuickReply>()({
  name: 'quick_replies',
  columns: QuickReply.keyof().options,
  announce: (data) => ({ type: 'quick_reply.updated', data }),
  announceDeletion: ({ id }) => ({ type: 'quick_reply.deleted', data: { id } }),
});

async function checked(write: Write, reply: QuickReply): Promise<QuickReply> {
  const [others] = await write.query<{ count: number; taken: boolean | null }>(sql`
    select count(*), bool_or(shortcut = ${reply.shortcut}) as taken from quick_replies
    where workspace_id = ${write.workspace.id} and id <> ${reply.id}`);
  if (others?.taken) throw invalid(`/${reply.shortcut} is already in use.`, 'shortcut', 'duplicate');
  if (others && others.count >= MAX_QUICK_REPLIES) {
    throw invalid(`A workspace has at most ${MAX_QUICK_REPLIES} quick replies.`);
  }
  return reply;
}

async function updateReply(
  write: Write,
  reply: QuickReply,
  fields: Partial<QuickReply>,
): Promise<QuickReply> {
  return write.update(quickReplies, reply, await checked(write, { ...reply, ...fields }));
}

export function addQuickReplyRoutes({ route, db, writes }: Context): void {
  route(api.listQuickReplies, async ({ workspaceId, query: { cursor, limit } }) => {
    const rows = await db.select(
      quickReplies,
      sql`workspace_id = ${workspaceId} ${cursor ? sql`and shortcut > ${cursor}` : empty}
      order by shortcut limit ${limit + 1}`,
    );
    return toPage(rows, limit, (reply) => reply.shortcut);
  });
  route(api.getQuickReply, (input) => readOwn(db, quickReplies, input, 'quick reply'));

  route(api.createQuickReply, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => {
      const blank = { id: newId(), seq: 0, workspace_id: workspaceId };
      return createOnce(write, quickReplies, body, {
        create: async (fields) => write.insert(quickReplies, await checked(write, { ...blank, ...fields })),
        update: (reply, fields) => updateReply(write, reply, fields),
      });
    }),
  );

  route(api.updateQuickReply, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, async (write) => {
      const reply = found(await write.get(quickReplies, params.id), 'quick reply');
      return updateReply(write, reply, body);
    }),
  );

  route(api.deleteQuickReply, ({ workspaceId, params }) =>
    writes.run(workspaceId, async (write) => {
      write.delete(quickReplies, found(await write.get(quickReplies, params.id), 'quick reply'));
      return OK;
    }),
  );
}
