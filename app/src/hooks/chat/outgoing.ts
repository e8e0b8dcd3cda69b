// Turns what is in the composer into outbox entries, or says why it cannot go.
import {
  type ChannelKind,
  exceededTextLimit,
  LIMITS,
  scheduleProblem,
  takesCaption,
} from '@team-inbox/contract';
import { t } from '../../locales';
import type { Attachment, Draft, MessageInput, StagedFile } from '../../stores/slices/outbox';
import { formatNumber } from '../../utils/format';

export interface Part {
  input: MessageInput;
  file?: Attachment;
}

/** Text rides on the first file where the channel shows it as a caption, and otherwise follows the files. */
export function partsOf(channel: ChannelKind, text: string, staged: readonly StagedFile[]): Part[] {
  const body = text.trim();
  const parts: Part[] = staged.map(({ kind, file }) => ({ input: { kind, voice: file.voice }, file }));
  const [first] = parts;
  if (first && takesCaption(channel, first.input.kind) && !exceededTextLimit(channel, body, true))
    first.input.body = body;
  else if (body) parts.push({ input: { kind: 'text', body } });
  return parts;
}

export function lengthProblem(channel: ChannelKind, { text, note }: Draft): string | undefined {
  const body = text.trim();
  const noteLimit = { max: LIMITS.noteChars, unit: 'characters' } as const;
  const limit = note ? body.length > noteLimit.max && noteLimit : exceededTextLimit(channel, body, false);
  return limit ? t(`chat.composer.tooLong_${limit.unit}`, { max: formatNumber(limit.max) }) : undefined;
}

export function timeProblem(sendAt: Date): string | undefined {
  const problem = scheduleProblem(sendAt.getTime(), Date.now());
  return problem ? t(`chat.schedule.${problem}`) : undefined;
}

export function isTooSoon(sendAt: string): boolean {
  return scheduleProblem(Date.parse(sendAt), Date.now()) === 'too_soon';
}
