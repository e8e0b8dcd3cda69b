// Routes that read assignment rows: a chat's and a contact's.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { toPage } from '../../core/paging';
import type { AssignmentRow } from '../../core/schema/rows';
import { assignments } from '../../core/schema/tables';
import { readChat } from '../conversations/chats';
import { AFTER_EVERY_POSITION } from '../conversations/thread';

const positionOf = (row: AssignmentRow): string => row.position;

export function addHistoryRoutes({ route, db }: Context): void {
  route(api.listChatAssignments, async ({ workspaceId, params, query: { cursor = '', limit } }) => {
    const rows = await db.select(
      assignments,
      sql`conversation_id = ${params.id} and workspace_id = ${workspaceId} and position > ${cursor}
      order by position limit ${limit + 1}`,
    );
    if (rows.length === 0) await readChat(db, workspaceId, params.id);
    return toPage(rows, limit, positionOf);
  });

  route(
    api.listContactAssignments,
    async ({ workspaceId, params, query: { cursor = AFTER_EVERY_POSITION, limit } }) => {
      const { chat_ids } = found(
        await db.row<{ chat_ids: string[] }>(sql`
        select array(select id from conversations where contact_id = contacts.id) as chat_ids
        from contacts where id = ${params.id} and workspace_id = ${workspaceId}`),
        'contact',
      );
      const rows = await db.select(
        assignments,
        sql`(contact_id = ${params.id} or conversation_id = any(${chat_ids})) and position < ${cursor}
      order by position desc limit ${limit + 1}`,
      );
      return toPage(rows, limit, positionOf);
    },
  );
}
