// Routes that read assignment rows: a chat's, a contact's, and the admins' log.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { join, type Sql, sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { toPage } from '../../core/paging';
import type { AssignmentRow } from '../../core/schema/rows';
import { assignments } from '../../core/schema/tables';
import { contactQuery } from '../../core/searchText';
import { positionAt } from '../../core/writes/write';
import { readChat } from '../conversations/chats';
import { AFTER_EVERY_POSITION } from '../conversations/thread';

const positionOf = (row: AssignmentRow): string => row.position;

/** `contactIds` is a query. */
function aboutContacts(contactIds: Sql): Sql {
  return sql`(contact_id = any(array(${contactIds}))
    or conversation_id = any(array(select id from conversations where conversations.contact_id in (${contactIds}))))`;
}

export function addHistoryRoutes({ route, db }: Context): void {
  route(api.listChatAssignments, async ({ workspaceId, params, query: { cursor = '', limit } }) => {
    const rows = await db.rows<AssignmentRow>(sql`select ${assignments.all} from assignments
      where conversation_id = ${params.id} and workspace_id = ${workspaceId} and position > ${cursor}
      order by position limit ${limit + 1}`);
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
      const rows = await db.rows<AssignmentRow>(sql`select ${assignments.all} from assignments
      where (contact_id = ${params.id} or conversation_id = any(${chat_ids})) and position < ${cursor}
      order by position desc limit ${limit + 1}`);
      return toPage(rows, limit, positionOf);
    },
  );

  route(api.listAssignments, async ({ workspaceId, query }) => {
    const { cursor, limit, member_id, department_id, contact_id, q, reason, since, until } = query;
    const conditions = [sql`workspace_id = ${workspaceId}`];
    if (cursor) conditions.push(sql`position < ${cursor}`);
    if (since) conditions.push(sql`position >= ${positionAt(Date.parse(since))}`);
    if (until) conditions.push(sql`position < ${positionAt(Date.parse(until) + 1)}`);
    if (reason) conditions.push(sql`reason = ${reason}`);
    if (member_id) conditions.push(sql`${member_id}::uuid in (member_id, from_member_id, by_id)`);
    if (department_id) conditions.push(sql`department_id = ${department_id}`);
    if (contact_id) conditions.push(aboutContacts(sql`select ${contact_id}::uuid`));
    if (q) {
      const named = sql`workspace_id = ${workspaceId} and search @@ (select ${contactQuery(q)}::tsquery)`;
      conditions.push(aboutContacts(sql`select id from contacts where ${named}`));
    }
    const rows = await db.rows<AssignmentRow & { contact_name: string; channel_id: string | null }>(sql`
      select ${assignments.all}, (select channel_id from conversations where id = assignments.conversation_id), (select name from contacts where id = coalesce(
        assignments.contact_id, (select contact_id from conversations where id = assignments.conversation_id))) as contact_name
      from assignments where ${join(conditions, ' and ')} order by position desc limit ${limit + 1}`);
    return toPage(rows, limit, positionOf);
  });
}
