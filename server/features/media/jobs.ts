// The file work that other features ask for.
import { defineJob } from '../../core/jobs/job';

/** Copies an inbound file from the provider, then updates its message's `meta.files`. It tries for about a week. */
export const copyMediaJob = defineJob<{ mediaId: string }>('copy_media', {
  concurrency: 32,
  maxAttempts: 2000,
});

/** Removes files whose rows are already gone. */
export const deleteFilesJob = defineJob<{ mediaIds: string[] }>('delete_files');
