// Sorts a stored template message's values into its body, header and buttons.
import { type MessageMeta, templateFileKind, templateSlots } from '@team-inbox/contract';
import {
  type OutgoingContent,
  type OutgoingFile,
  ProviderError,
  type TemplateHeader,
} from '../../adapters/messaging';
import type { TemplateRow } from '../../core/schema/rows';

type OutgoingTemplate = Required<Extract<OutgoingContent, { kind: 'template' }>>;

export function outgoingTemplate(
  template: TemplateRow | undefined,
  meta: MessageMeta,
  file: OutgoingFile | undefined,
): OutgoingTemplate {
  if (template?.approval !== 'approved')
    throw new ProviderError('template', 'The template is no longer approved.');
  const values = meta.template?.variables ?? [];
  const slots = templateSlots(template).map((slot, place) => ({ ...slot, value: values[place] ?? '' }));
  const fileKind = templateFileKind(template);
  if (slots.length !== values.length || fileKind !== meta.files?.[0]?.kind)
    throw new ProviderError(
      'template',
      'The template has changed, and now needs other values. Send it anew.',
    );

  const variables = slots.filter(({ part }) => part === 'body');
  let header: TemplateHeader = { kind: 'text', variables: slots.filter(({ part }) => part === 'header') };
  if (meta.location) header = { kind: 'location', location: meta.location };
  if (file && fileKind) header = { kind: fileKind, file };
  const buttons = (template.parts?.buttons ?? []).flatMap(({ type }, index): OutgoingTemplate['buttons'] => {
    const slot =
      type === 'one_time_code' ? variables[0] : slots.find((one) => 'index' in one && one.index === index);
    return slot ? [{ type: type === 'copy_code' ? type : 'url', index, value: slot.value }] : [];
  });
  return { kind: 'template', name: template.name, language: template.language, variables, header, buttons };
}
