// Files: uploads, signed downloads, copies from the provider, and removal.
import { setMaxListeners } from 'node:events';
import { DAY, HOUR } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context, Feature } from '../../core/context';
import { sql } from '../../core/database/reader';
import { mediaFiles } from '../../core/schema/tables';
import { copyMedia } from './copy';
import { addDownload } from './download';
import { copyMediaJob, deleteFilesJob } from './jobs';
import { addUpload } from './upload';

/** Long enough for a phone that went offline between uploading and sending. */
const UNSENT_LIFE_MS = 7 * DAY;
const SWEPT_AT_ONCE = 1000;

async function sweepUnsent({ db, writes, clock }: Context): Promise<void> {
  const isStale = sql`conversation_id is null and message_id is null and created_at < ${iso(clock.now() - UNSENT_LIFE_MS)}
    and not exists (select 1 from broadcasts where media_id = media_files.id)`;
  const workspaces = await db.rows<{ id: string }>(
    sql`select distinct workspace_id as id from media_files where ${isStale}`,
  );
  for (const { id } of workspaces) {
    await writes.run(id, async (write) => {
      const stale = await write.select(
        mediaFiles,
        sql`workspace_id = ${id} and ${isStale} limit ${SWEPT_AT_ONCE}`,
      );
      for (const file of stale) write.delete(mediaFiles, file);
      write.enqueue(deleteFilesJob, { mediaIds: stale.map((file) => file.id) });
    });
  }
}

export const mediaFeature: Feature = async (context) => {
  const { jobs, chores, adapters } = context;
  await addUpload(context);
  addDownload(context);
  // A stop waits for jobs, and a large download can take minutes.
  const stopping = new AbortController();
  setMaxListeners(copyMediaJob.concurrency, stopping.signal);
  context.http.addHook('preClose', async () => stopping.abort());
  jobs.handle(copyMediaJob, (job) => copyMedia(context, job, stopping.signal));
  jobs.handle(deleteFilesJob, async ({ workspaceId, payload }) => {
    for (const id of payload.mediaIds) await adapters.files.remove(workspaceId, id);
  });
  chores.every(HOUR, 'sweep unsent uploads', () => sweepUnsent(context));
};
