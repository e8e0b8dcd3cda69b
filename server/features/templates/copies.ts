// A template belongs to a business account, so each of that account's numbers holds a copy.
import { isDeepStrictEqual } from 'node:util';
import { templateSlots } from '@team-inbox/contract';
import type { ProviderTemplate } from '../../adapters/messaging';
import { sql } from '../../core/database/reader';
import { newId } from '../../core/ids';
import type { ChannelRow, TemplateRow } from '../../core/schema/rows';
import { templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { syncTemplatesJob } from './review';

function numbersSharing(write: Write, { owner_id }: ChannelRow): string[] {
  return [...write.channels.values()]
    .filter((channel) => channel.kind === 'whatsapp' && channel.owner_id === owner_id)
    .map((channel) => channel.id);
}

export function copiesOf(write: Write, channel: ChannelRow, externalId: string): Promise<TemplateRow[]> {
  return write.select(
    templates,
    sql`channel_id = any(${numbersSharing(write, channel)}) and external_id = ${externalId}`,
  );
}

export function storedFields({
  externalId,
  ...template
}: ProviderTemplate): Omit<TemplateRow, 'id' | 'seq' | 'workspace_id' | 'channel_id'> {
  return { ...template, external_id: externalId, variables: templateSlots(template).length };
}

function insertCopy(write: Write, channelId: string, template: ProviderTemplate): TemplateRow {
  const place = { id: newId(), seq: 0, workspace_id: write.workspace.id, channel_id: channelId };
  return write.insert(templates, { ...place, ...storedFields(template) });
}

/** A copy that is already there came from a webhook that overtook the provider's answer, and is the newer. */
export async function addCopies(
  write: Write,
  channel: ChannelRow,
  template: ProviderTemplate,
): Promise<TemplateRow[]> {
  const existing = await copiesOf(write, channel, template.externalId);
  return numbersSharing(write, channel).map(
    (id) => existing.find((copy) => copy.channel_id === id) ?? insertCopy(write, id, template),
  );
}

/** The list may be older than a change made since `before`. Such a copy is left for another reading. */
export async function mirrorList(
  write: Write,
  channel: ChannelRow,
  listed: ProviderTemplate[],
  before: { seq: number; externalIds: string[] },
): Promise<void> {
  const unmatched = new Map(listed.map((template) => [template.externalId, template]));
  let overtaken = false;
  for (const copy of await write.select(templates, sql`channel_id = ${channel.id}`)) {
    const template = unmatched.get(copy.external_id);
    unmatched.delete(copy.external_id);
    if (copy.seq > before.seq) overtaken = true;
    else if (!template) write.delete(templates, copy);
    else {
      // A webhook explains a rejection better than the list does.
      const keepsReason = template.approval === 'rejected' && copy.approval === 'rejected';
      write.update(templates, copy, {
        ...storedFields(template),
        ...(isDeepStrictEqual(template.parts, copy.parts) && { parts: undefined }),
        ...(keepsReason && { rejection_reason: undefined }),
      });
    }
  }
  for (const deletedMeanwhile of before.externalIds) unmatched.delete(deletedMeanwhile);
  for (const template of unmatched.values()) insertCopy(write, channel.id, template);
  if (overtaken) write.enqueue(syncTemplatesJob, { channelId: channel.id });
}
