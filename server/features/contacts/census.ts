// Keeps count of contacts that are alike in tags and consent, so that counting them need not read each one.
import { v5 as idFromText } from 'uuid';
import { sql } from '../../core/database/reader';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { storedChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';

function kindOf({ tags, opted_in, marketing_stopped, is_group, phone, blocked }: ContactRow): string {
  return JSON.stringify({
    tags: tags.toSorted(),
    opted_in,
    marketing_stopped,
    is_group,
    has_phone: !!phone,
    blocked: blocked || undefined,
  });
}

export async function updateCensus(write: Write): Promise<void> {
  const changes = new Map<string, number>();
  const add = (contact: ContactRow, amount: number): void => {
    const kind = kindOf(contact);
    changes.set(kind, (changes.get(kind) ?? 0) + amount);
  };
  for (const { row, before, deleted } of write.changes(contacts)) {
    if (before) add(before, -1);
    if (!deleted) add(row, 1);
  }
  const workspace_id = write.workspace.id;
  const rows = [...changes]
    .filter(([, count]) => count !== 0)
    .map(([kind, count]) => ({
      ...JSON.parse(kind),
      id: idFromText(kind, workspace_id),
      workspace_id,
      count,
    }));
  if (rows.length === 0) return;
  write.alsoSave(sql`insert into contact_census
    select * from json_populate_recordset(null::contact_census, ${JSON.stringify(rows)})
    on conflict (id) do update set count = contact_census.count + excluded.count`);
  if (rows.some((row) => row.count < 0)) {
    await write.execute(
      sql`delete from contact_census where id = any(${rows.map((row) => row.id)}) and count = 0`,
    );
  }
}

/** Chats hold a copy of their contact's tags, for the inbox's filter. Saving a chat renews it. */
export async function copyTagsToChats(write: Write): Promise<void> {
  const retagged = write
    .changes(contacts)
    .filter(
      ({ row, before, deleted }) => !deleted && (before ? row.tags !== before.tags : row.tags.length > 0),
    );
  if (retagged.length === 0) return;
  const stored = await storedChats(write, sql`contact_id = any(${retagged.map(({ row }) => row.id)})`);
  for (const chat of stored) write.saveAgain(conversations, chat);
}
