// The alerts that stand for a write's chats, alone or among others. Nearly every change to a chat needs them, so
// they are asked for early, to share a round trip.
import { sql } from '../../core/database/reader';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import { conversations } from './chatTable';

const askedByChat = perWrite(() => new Map<string, Promise<NotificationRow[]>>());

export function askForAlerts(write: Write, chatIds: Iterable<string>): void {
  const asked = askedByChat(write);
  const missing = [...chatIds].filter((id) => !asked.has(id) && !write.isNew(conversations, id));
  if (missing.length === 0) return;
  const answer = write.stored.select(
    notifications,
    sql`conversation_id = any(${missing})
      or id = any(array(select unnest(group_alert_ids) from conversations where id = any(${missing})))`,
  );
  write.beforeSeal(answer);
  for (const id of missing) asked.set(id, answer);
}

/** Brings them into the write. */
export async function storedAlerts(write: Write, chatIds: Set<string>): Promise<NotificationRow[]> {
  askForAlerts(write, chatIds);
  const answers = await Promise.all(new Set(Array.from(chatIds, (id) => askedByChat(write).get(id) ?? [])));
  return write.adopt(notifications, answers.flat());
}
