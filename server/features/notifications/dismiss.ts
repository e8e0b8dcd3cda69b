// Dismissing an alert about a chat counts as having seen the chat.
import { isListedFor } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { SLOT_OF_KIND } from './chatAlerts';
import { inGroups } from './groupAlerts';
import { listedFor } from './queries';
import { markSeen } from './raise';

const PER_COMMIT = 300;

/** With no ids, all that the member has. Returns whether there are more than one commit takes. */
export async function dismiss(write: Write, memberId: string, ids: string[] | undefined): Promise<boolean> {
  const member = write.actor(memberId);
  const [own, shared] = ids ? [] : await listedFor(write.stored, write.workspace.id, member, write.team);
  const which =
    own && shared
      ? sql`(${own}) or (${shared})`
      : sql`id = any(${ids}) and workspace_id = ${write.workspace.id}`;
  const found = await write.select(notifications, sql`${which} limit ${PER_COMMIT}`);
  const rows = found.filter((row) => isListedFor(row, member, write.team));
  for (const row of rows) markSeen(write, row, member.id);

  const aboutState = rows.filter(({ kind }) => SLOT_OF_KIND[kind]);
  const chats = [
    ...(await selectChats(write, sql`id = any(${aboutState.flatMap((row) => row.conversation_id ?? [])})`)),
    // The rest of a larger group go on pointing at it, which also keeps their alert from being raised again.
    ...(await selectChats(
      write,
      sql`${inGroups(aboutState.filter((row) => !row.conversation_id).map(({ id }) => id))} limit ${PER_COMMIT}`,
    )),
  ];
  // A summary also counts chats that have alerts of their own, and those stay.
  const dismissed = new Set(rows.map((row) => row.conversation_id ?? row.id));
  const isDismissed = ({ id, group_alerts }: ChatRow): boolean =>
    [id, ...Object.values({ ...group_alerts, summary: [] }).flat()].some((key) => dismissed.has(key));
  for (const chat of chats.filter(isDismissed))
    applyEvent(write, chat, { type: 'seen', by: member.id, opened: false });
  return rows.length === PER_COMMIT;
}
