// What is asked before a move: whether to take a colleague's chat, or to give one to someone off or full.
import { api, type Conversation } from '@team-inbox/contract';
import { isMe, nameOf } from '../../hooks/assignment/names';
import type { Carried } from '../../hooks/assignment/useWorkload';
import { t } from '../../locales';
import { call } from '../../services/call';
import { store } from '../../services/client';
import { confirm } from '../../services/confirm';

async function agreesToTakeOver(moving: readonly Conversation[]): Promise<boolean> {
  const held = moving.filter((chat) => chat.assignee_id !== null && !chat.queued);
  const [first] = held;
  if (!first) return true;
  const single = moving.length === 1;
  return confirm({
    title: single
      ? t('assignment.takeOver.title', { name: nameOf(first.assignee_id) })
      : t('assignment.takeOver.titleMany', { count: held.length }),
    message: t(single ? 'assignment.takeOver.message' : 'assignment.takeOver.messageMany'),
    confirmLabel: t('assignment.takeOver.confirm'),
  });
}

async function fetchCarried(memberId: string): Promise<Carried | undefined> {
  // If this fails the move will too, and that says why.
  const workload = await call(api.getWorkload, {}).catch(() => undefined);
  return workload?.members.find((member) => member.member_id === memberId);
}

/** Asks the server for the load only when it is not `known` and the member has a limit. */
async function agreesToLoad(memberId: string, adding: number, known?: Carried): Promise<boolean> {
  const { members, routing, connection } = store.getState();
  const limit = members.get(memberId)?.chat_limit ?? routing?.limit ?? null;
  if (limit === null || connection === 'offline') return true;
  const load = (known ?? (await fetchCarried(memberId)))?.load ?? 0;
  const total = load + adding;
  if (total <= limit && load < limit) return true;
  const mine = isMe(memberId);
  return confirm({
    title: mine
      ? t('assignment.pastLimit.titleMe')
      : t('assignment.pastLimit.title', { name: nameOf(memberId) }),
    message: t('assignment.pastLimit.message', { total, limit }),
    confirmLabel: t(mine ? 'assignment.pastLimit.confirmMe' : 'assignment.pastLimit.confirm'),
  });
}

/** Asks one question at most. `adding` is how many of the chats would count as load. */
export async function agreesToGive(memberId: string, adding: number, known?: Carried): Promise<boolean> {
  if (store.getState().members.get(memberId)?.availability !== 'off')
    return agreesToLoad(memberId, adding, known);
  const mine = isMe(memberId);
  return confirm({
    title: mine ? t('assignment.toOff.titleMe') : t('assignment.toOff.title', { name: nameOf(memberId) }),
    message: t(mine ? 'assignment.toOff.messageMe' : 'assignment.toOff.message'),
    confirmLabel: t(mine ? 'assignment.pastLimit.confirmMe' : 'assignment.pastLimit.confirm'),
  });
}

const wouldBeLoad = (chat: Conversation): boolean => chat.is_load || chat.waiting_since !== null;

export async function agreesToMove(
  chats: readonly Conversation[],
  memberId: string | null,
  known?: Carried,
): Promise<boolean> {
  const moving = chats.filter((chat) => chat.assignee_id !== memberId);
  if (memberId === null || moving.length === 0) return true;
  if (isMe(memberId) && !(await agreesToTakeOver(moving))) return false;
  return agreesToGive(memberId, moving.filter(wouldBeLoad).length, known);
}
