// What is asked before a move: whether to take a colleague's chat, and whether to go past a limit.
import { api, type Conversation } from '@team-inbox/contract';
import { isMe, nameOf } from '../../hooks/assignment/names';
import type { Carried } from '../../hooks/assignment/useWorkload';
import { t } from '../../locales';
import { call } from '../../services/call';
import { store } from '../../services/client';
import { confirm } from '../../services/confirm';

async function agreesToTakeOver(moving: readonly Conversation[]): Promise<boolean> {
  const held = moving.filter((chat) => chat.assignee_id !== null);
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
export async function agreesToLoad(memberId: string, adding: number, known?: Carried): Promise<boolean> {
  const { members, routing, connection } = store.getState();
  const limit = members.get(memberId)?.chat_limit ?? routing?.limit ?? null;
  if (limit === null || adding === 0 || connection === 'offline') return true;
  const total = adding + ((known ?? (await fetchCarried(memberId)))?.load ?? 0);
  if (total <= limit) return true;
  const mine = isMe(memberId);
  return confirm({
    title: mine
      ? t('assignment.pastLimit.titleMe')
      : t('assignment.pastLimit.title', { name: nameOf(memberId) }),
    message: t('assignment.pastLimit.message', { total, limit }),
    confirmLabel: t(mine ? 'assignment.pastLimit.confirmMe' : 'assignment.pastLimit.confirm'),
  });
}

export async function agreesToMove(
  chats: readonly Conversation[],
  memberId: string | null,
  known?: Carried,
): Promise<boolean> {
  if (memberId === null) return true;
  const moving = chats.filter((chat) => chat.assignee_id !== memberId);
  if (isMe(memberId) && !(await agreesToTakeOver(moving))) return false;
  return agreesToLoad(memberId, moving.length, known);
}
