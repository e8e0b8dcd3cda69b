// An alert about several chats counts down as they are dealt with, and goes with the last of them.
import { type Sql, sql } from '../../core/database/reader';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { AlertSlot, ChatRow } from '../conversations/chatRow';
import { conversations } from '../conversations/chatTable';
import { groupAlertIds } from '../conversations/derivedColumns';
import { type Topic, worded } from './wording';

/** Without alerting anyone again. The write must hold the alert, if it still stands. */
function recount(write: Write, id: string, change: number): void {
  const alert = write.peek(notifications, id);
  if (!alert) return;
  const count = alert.count + change;
  if (count <= 0) write.delete(notifications, alert);
  else
    write.update(notifications, alert, {
      count,
      ...worded(write, { ...alert, topic: alert.topic as Topic, count }),
    });
}

export function groupsOf(write: Write, chat: ChatRow, slot: AlertSlot): NotificationRow[] {
  return chat.group_alerts?.[slot]?.flatMap((id) => write.peek(notifications, id) ?? []) ?? [];
}

export function setGroups(write: Write, chat: ChatRow, slot: AlertSlot, ids: string[]): void {
  if (ids.length === 0 && !chat.group_alerts?.[slot]) return;
  const before = groupAlertIds(chat);
  const slots = Object.entries({ ...chat.group_alerts, [slot]: ids }).filter(([, held]) => held.length > 0);
  write.update(
    conversations,
    chat,
    { group_alerts: slots.length ? Object.fromEntries(slots) : null },
    { quiet: true },
  );
  const after = groupAlertIds(chat);
  for (const id of before) if (!after.includes(id)) recount(write, id, -1);
  for (const id of after) if (!before.includes(id)) recount(write, id, 1);
}

/** A condition on `conversations`. */
export function inGroups(alertIds: string[]): Sql {
  return sql`group_alert_ids && ${alertIds}::uuid[]`;
}

/** For chats about to be erased, which the write does not hold. `chatIds` is a query. */
export async function dropFromGroups(write: Write, chatIds: Sql): Promise<void> {
  const leaving = await write.query<{ alert_id: string; count: number }>(sql`
    select alert_id, count(*) from conversations, unnest(group_alert_ids) alert_id where id in (${chatIds}) group by 1`);
  await write.load(
    notifications,
    leaving.map((row) => row.alert_id),
  );
  for (const { alert_id, count } of leaving) recount(write, alert_id, -count);
}
