// Erases chats from everywhere the server keeps them. Call it from a write made `alone`.
import { type Sql, sql } from '../../core/database/reader';
import type { Write } from '../../core/writes/write';
import { deleteFilesJob } from '../media/jobs';
import { dropFromSharedAlerts } from '../notifications/sharedAlerts';

const FILES_PER_JOB = 500;

/** `which` is a condition on `conversations`. The provider's ids stay, so a repeated webhook brings nothing back. */
export async function eraseChats(write: Write, which: Sql, { keepProviderIds = true } = {}): Promise<void> {
  const chatIds = sql`select id from conversations where workspace_id = ${write.workspace.id} and ${which}`;
  const files = await write.query<{ id: string }>(
    sql`select id from media_files where conversation_id in (${chatIds})`,
  );
  for (let start = 0; start < files.length; start += FILES_PER_JOB) {
    write.enqueue(deleteFilesJob, {
      mediaIds: files.slice(start, start + FILES_PER_JOB).map((file) => file.id),
    });
  }
  await dropFromSharedAlerts(write, chatIds);
  if (keepProviderIds) {
    await write.execute(sql`insert into parked_events (id, channel_id, external_id, at)
      select id, channel_id, external_id, ${write.nowIso} from messages
      where conversation_id in (${chatIds}) and external_id is not null`);
  }
  // Any event may name one of these chats, so the whole log goes, and clients that were behind reload.
  await write.execute(sql`with log as (delete from event_log where workspace_id = ${write.workspace.id})
    delete from conversations where id in (${chatIds})`);
}
