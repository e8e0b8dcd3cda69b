// Fetches again the customers' files that a channel's old credential could not.
import { DAY } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import type { Write } from '../../core/writes/write';
import { copyMediaJob } from './jobs';

export const PROVIDER_KEEPS_MS = 7 * DAY;

export async function copyMissedFiles(write: Write, channelId: string): Promise<void> {
  const missed = await write.query<{ id: string }>(sql`
    with missed as (
      select id from media_files
      where workspace_id = ${write.workspace.id} and state = 'failed' and created_at > ${iso(write.now - PROVIDER_KEEPS_MS)}
        and (select channel_id from conversations where id = conversation_id) = ${channelId}),
    later_tries as (
      delete from jobs where kind = ${copyMediaJob.kind} and payload ->> 'mediaId' in (select id::text from missed))
    select id from missed`);
  for (const { id } of missed) write.enqueue(copyMediaJob, { mediaId: id }, { lane: id });
}
