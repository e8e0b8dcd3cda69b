// What keeps a broadcast from going out.
import {
  broadcastValues,
  hasUnknownPlaceholder,
  NAME_PLACEHOLDER,
  templateVariableNames,
} from '@team-inbox/contract';
import { invalid, type Refusal } from '../../core/errors';
import type { TemplateRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import { newChatsBarredBy } from '../providers/health';
import type { BroadcastRow } from './table';

export const NOBODY = 'Nobody would receive this: no contact who has opted in matches.';

export function approvalProblem(template: TemplateRow | undefined): Refusal | null {
  if (template?.approval === 'approved') return null;
  const why = template
    ? `The template ${template.name} is not approved. ${template.rejection_reason ?? ''}`.trim()
    : 'The template does not exist, or has been deleted.';
  return invalid(why, 'template_id');
}

/** Customers get only the text that an admin last confirmed. */
export function templateProblem(broadcast: BroadcastRow, template: TemplateRow | undefined): Refusal | null {
  if (template && template.body !== broadcast.template_body)
    return invalid(`The text of the template ${template.name} has changed.`, 'template_id');
  return approvalProblem(template);
}

function valueProblem({ template_body, vars }: BroadcastRow): Refusal | null {
  const values = broadcastValues(template_body, vars);
  for (const [place, name] of templateVariableNames(template_body).entries()) {
    const value = values[place];
    if (!value) return invalid(`Give a value for {{${name}}}.`, `vars.${name}`);
    if (hasUnknownPlaceholder(value))
      return invalid(
        `Only ${NAME_PLACEHOLDER} can be filled in. Correct the value for {{${name}}}.`,
        `vars.${name}`,
      );
  }
  return null;
}

/** Why the broadcast cannot go out now, if there is a reason. */
export function obstacle(
  write: Write,
  broadcast: BroadcastRow,
  template: TemplateRow | undefined,
): Refusal | null {
  const channel = write.channels.get(broadcast.channel_id);
  const barred = channel && newChatsBarredBy(channel, write.now);
  if (barred) return invalid(`${channel.label} needs attention. ${barred.message}`);
  return templateProblem(broadcast, template) ?? valueProblem(broadcast);
}
