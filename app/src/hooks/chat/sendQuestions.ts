// What the composer asks before it sends something that may be a slip.
import { templateVariableNames } from '@team-inbox/contract';
import { t } from '../../locales';
import { confirm } from '../../services/confirm';
import { formatDateTime } from '../../utils/format';
import { nameOf } from '../assignment/names';
import { isTooSoon } from './outgoing';

type Question = Parameters<typeof confirm>[0];

const SHORTCUT = /^\/[^\s/]*(?=\s|$)/;

/** A shortcut or a variable that was never replaced would reach the customer as typed. */
export function aboutLeftovers(text: string): Question | undefined {
  const shortcut = SHORTCUT.exec(text.trim())?.[0];
  const [variable = ''] = templateVariableNames(text);
  if (!shortcut && !variable) return undefined;
  return {
    title: t('chat.composer.asTyped'),
    message: shortcut
      ? t('chat.composer.leftShortcut', { shortcut })
      : t('chat.composer.leftVariable', { variable }),
    confirmLabel: t('chat.composer.sendAnyway'),
    cancelLabel: t('common.discard.keep'),
  };
}

export function aboutTime(sendAt: string | undefined): Question | undefined {
  if (!sendAt || !isTooSoon(sendAt)) return undefined;
  return {
    title: t('chat.schedule.nowTitle'),
    message: t('chat.schedule.missed', { when: formatDateTime(sendAt) }),
    confirmLabel: t('chat.schedule.now'),
    cancelLabel: t('common.discard.keep'),
  };
}

export function aboutHolder(holderId: string | null): Question | undefined {
  if (holderId === null) return undefined;
  const name = nameOf(holderId);
  return {
    title: t('chat.composer.theirs', { name }),
    message: t('chat.composer.theirsMessage', { name }),
    confirmLabel: t('chat.composer.replyAnyway'),
  };
}

export async function agreesTo(questions: (Question | undefined)[]): Promise<boolean> {
  for (const question of questions) if (question && !(await confirm(question))) return false;
  return true;
}
