// The provider's word on a template, arriving by webhook.
import type { ProviderEvent } from '../../adapters/messaging';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';

/** Reads a WhatsApp channel's templates from the provider. */
export const syncTemplatesJob = defineJob<{ channelId: string }>('sync_templates', { concurrency: 2 });

export async function applyTemplateReview(
  write: Write,
  channelId: string,
  { templateId, review }: Extract<ProviderEvent, { type: 'template' }>,
): Promise<void> {
  const [template] = await write.select(
    templates,
    sql`channel_id = ${channelId} and external_id = ${templateId}`,
  );
  // A review that we were not waiting for may be the only word of an edit made at the provider.
  const mayBeEdited = template?.approval !== 'pending' && review?.approval !== 'rejected';
  if (!template || !review || mayBeEdited) write.enqueue(syncTemplatesJob, { channelId });
  if (template && review) write.update(templates, template, review);
}
