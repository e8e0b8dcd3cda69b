// Puts a stored message into the provider adapter's terms.
import { type MediaFile, MediaKind } from '@team-inbox/contract';
import type { OutgoingContent, OutgoingFile } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import type { MessageRow, TemplateRow } from '../../core/schema/rows';
import { LINK_LIFE_MS, signedFilePath } from '../media/links';
import { outgoingTemplate } from './outgoingTemplate';

function outgoingFile(
  { adapters, config, secrets, clock }: Context,
  workspaceId: string,
  file: MediaFile,
): OutgoingFile {
  return {
    id: file.id,
    mimeType: file.mime_type,
    filename: file.filename ?? file.kind,
    size: file.size ?? 0,
    voice: file.voice,
    open: () => adapters.files.open(workspaceId, file.id),
    publicUrl: config.publicUrl + signedFilePath(secrets, file.id, clock.now() + LINK_LIFE_MS),
  };
}

export function outgoingContent(
  context: Context,
  { workspace_id, kind, body, meta }: MessageRow,
  template: TemplateRow | undefined,
): OutgoingContent {
  const file = meta.files?.[0] && outgoingFile(context, workspace_id, meta.files[0]);
  if (meta.template) return outgoingTemplate(template, meta, file);
  if (meta.location) return { kind: 'location', location: meta.location };
  if (meta.contacts) return { kind: 'contact', contacts: meta.contacts };
  if (!file) return { kind: 'text', body, choices: meta.choices ?? [] };
  return { kind: MediaKind.parse(kind), caption: body, file };
}
