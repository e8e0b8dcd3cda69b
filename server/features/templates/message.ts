// A template with its values as a message, and what keeps one from being sent. Chats and broadcasts share both.
import {
  fillParts,
  fillTemplate,
  isBadCoordinate,
  type MediaFile,
  type TemplateSlot,
  templateFileKind,
} from '@team-inbox/contract';
import { invalid, type Refusal } from '../../core/errors';
import type { MediaRow, MessageRow, TemplateRow } from '../../core/schema/rows';
import { mediaPath } from '../media/links';

export function slotName({ part, name }: TemplateSlot): string {
  if (part === 'body') return `{{${name}}}`;
  if (part === 'header') return `the header’s {{${name}}}`;
  return part === 'place' ? `the place’s ${name}` : `the button “${name}”`;
}

export function slotProblem(slot: TemplateSlot, value: string | undefined, field: string): Refusal | null {
  if (!value) return invalid(`Give a value for ${slotName(slot)}.`, field);
  return isBadCoordinate(slot, value)
    ? invalid(`Give ${slotName(slot)} in degrees, such as 52.52.`, field)
    : null;
}

/** What its values cannot mend: a part that cannot be filled in, or a missing file. */
export function partsProblem(template: TemplateRow, upload: MediaRow | undefined): Refusal | null {
  const unsupported = template.parts?.unsupported;
  if (unsupported) return invalid(`This template’s ${unsupported} cannot be filled in here.`, 'template_id');
  const kind = templateFileKind(template);
  if (!kind || (upload?.kind === kind && upload.state === 'ready' && upload.conversation_id === null))
    return null;
  return invalid(`Attach the ${kind} for this template’s header.`, 'media_id');
}

function fileOf({ id, kind, mime_type, size, filename }: MediaRow): MediaFile {
  return { id, kind, mime_type, state: 'ready', size: size ?? 0, filename: filename ?? undefined };
}

export function templateMessage(
  template: TemplateRow,
  variables: string[],
  upload: MediaRow | undefined,
): Pick<MessageRow, 'kind' | 'body' | 'media_url' | 'meta'> {
  const { id, name, language } = template;
  const { place, ...shown } = fillParts(template, variables);
  const file = upload && templateFileKind(template) && fileOf(upload);
  return {
    kind: 'template',
    body: fillTemplate(template.body, variables),
    media_url: file ? mediaPath(file.id) : null,
    meta: {
      template: { id, name, language, variables, ...shown },
      ...(file && { files: [file] }),
      ...(place && { location: place }),
    },
  };
}
