// The step of a write that works out, after routing, who is told and which alerts are over.
import { sql } from '../../core/database/reader';
import { groupBy } from '../../core/groupBy';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { conversations } from '../conversations/chatTable';
import { groupAlertIds } from '../conversations/derivedColumns';
import { journals } from '../conversations/lifecycle/journal';
import { matchChatAlerts } from './chatAlerts';
import { followUpOnInherited } from './followUp';
import { announceInherited } from './inherited';
import { alertAboutFailures, alertAboutMentions, followRevision, revisedMessages } from './messageAlerts';
import { raiseTogether } from './raiseTogether';

/** Brings the chats' alerts and these groups into the write, and returns the former by chat. */
async function loadAlerts(
  write: Write,
  chatIds: string[],
  groupIds: string[],
): Promise<Map<string | null, NotificationRow[]>> {
  const older = chatIds.filter((id) => !write.isNew(conversations, id));
  if (older.length === 0) return new Map();
  const orGroups = groupIds.length ? sql`or id = any(${[...new Set(groupIds)]})` : sql``;
  const stored = await write.stored.select(notifications, sql`conversation_id = any(${older}) ${orGroups}`);
  return groupBy(write.adopt(notifications, stored), (row) => row.conversation_id);
}

export async function decideAlerts(write: Write): Promise<void> {
  const touched = [...journals(write).values()];
  const revised = revisedMessages(write);
  const stored = await loadAlerts(
    write,
    [...journals(write).keys(), ...revised.map((message) => message.conversation_id)],
    touched.flatMap(({ chat }) => groupAlertIds(chat)),
  );
  await raiseTogether(
    write,
    touched.flatMap((journal) => matchChatAlerts(write, journal, stored.get(journal.chat.id) ?? [])),
  );
  for (const message of revised) followRevision(write, message, stored.get(message.conversation_id) ?? []);
  alertAboutMentions(write);
  alertAboutFailures(write);
  await announceInherited(write);
  followUpOnInherited(write);
}
