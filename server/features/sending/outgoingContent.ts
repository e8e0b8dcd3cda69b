// Puts a stored message into the provider adapter's terms.
import { MediaKind, templateVariableNames } from '@team-inbox/contract';
import { type OutgoingContent, ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import type { MessageRow, TemplateRow } from '../../core/schema/rows';
import { LINK_LIFE_MS, signedFilePath } from '../media/links';

export function outgoingContent(
  { adapters, config, secrets, clock }: Context,
  { workspace_id, kind, body, meta }: MessageRow,
  template: TemplateRow | undefined,
): OutgoingContent {
  if (meta.template) {
    if (template?.approval !== 'approved')
      throw new ProviderError('template', 'The template is no longer approved.');
    const values = meta.template.variables;
    const variables = templateVariableNames(template.body).map((name, index) => ({
      name,
      value: values[index] ?? '',
    }));
    return { kind: 'template', name: template.name, language: template.language, variables };
  }
  if (meta.location) return { kind: 'location', location: meta.location };
  if (meta.contacts) return { kind: 'contact', contacts: meta.contacts };
  const file = meta.files?.[0];
  if (!file) return { kind: 'text', body, choices: meta.choices ?? [] };
  return {
    kind: MediaKind.parse(kind),
    caption: body,
    file: {
      mimeType: file.mime_type,
      filename: file.filename ?? kind,
      size: file.size ?? 0,
      open: () => adapters.files.open(workspace_id, file.id),
      publicUrl: config.publicUrl + signedFilePath(secrets, file.id, clock.now() + LINK_LIFE_MS),
    },
  };
}
