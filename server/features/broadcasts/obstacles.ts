// What keeps a broadcast from going out.
import {
  broadcastValues,
  hasUnknownPlaceholder,
  NAME_PLACEHOLDER,
  templateSlots,
} from '@team-inbox/contract';
import { invalid, type Refusal } from '../../core/errors';
import type { TemplateRow } from '../../core/schema/rows';
import { mediaFiles, templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { newChatsBarredBy } from '../providers/health';
import { partsProblem, slotName, slotProblem } from '../templates/message';
import type { BroadcastRow } from './table';

export const NOBODY = 'Nobody would receive this: no contact who has opted in matches.';

export function approvalProblem(template: TemplateRow | undefined): Refusal | null {
  if (template?.approval === 'approved') return null;
  const why = template
    ? `The template ${template.name} is not approved. ${template.rejection_reason ?? ''}`.trim()
    : 'The template does not exist, or has been deleted.';
  return invalid(why, 'template_id');
}

export function reworded({ name }: TemplateRow): Refusal {
  return invalid(`The text of the template ${name} has changed.`, 'template_id');
}

/** Customers get only the text that an admin last confirmed. */
export function templateProblem(broadcast: BroadcastRow, template: TemplateRow | undefined): Refusal | null {
  if (template && template.body !== broadcast.template_body) return reworded(template);
  return approvalProblem(template);
}

function valueProblem({ vars }: BroadcastRow, template: TemplateRow): Refusal | null {
  const values = broadcastValues(template, vars);
  for (const [place, slot] of templateSlots(template).entries()) {
    const field = `vars.${slot.key}`;
    if (hasUnknownPlaceholder(values[place] ?? ''))
      return invalid(
        `Only ${NAME_PLACEHOLDER} can be filled in. Correct the value for ${slotName(slot)}.`,
        field,
      );
    const problem = slotProblem(slot, values[place], field);
    if (problem) return problem;
  }
  return null;
}

/** Why the broadcast cannot go out now, if there is a reason. It loads the template and the header's file. */
export async function obstacle(write: Write, broadcast: BroadcastRow): Promise<Refusal | null> {
  const channel = write.channels.get(broadcast.channel_id);
  const barred = channel && newChatsBarredBy(channel, write.now);
  if (barred) return invalid(`${channel.label} needs attention. ${barred.message}`);
  const template = await write.get(templates, broadcast.template_id);
  const upload = broadcast.media_id ? await write.get(mediaFiles, broadcast.media_id) : undefined;
  const problem = templateProblem(broadcast, template);
  if (problem || !template) return problem;
  return partsProblem(template, upload) ?? valueProblem(broadcast, template);
}
