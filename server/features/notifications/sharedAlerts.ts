// An alert about several chats counts down as they are dealt with, and goes with the last of them.
import { type Sql, sql } from '../../core/database/reader';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { conversations } from '../conversations/chatTable';
import type { ChatNews } from '../conversations/news';
import { chats, TITLES } from './wording';

export function sharedTitle(
  write: Write,
  { kind, actor_id, count }: Pick<NotificationRow, 'kind' | 'actor_id' | 'count'>,
): string {
  if (kind === 'summary') return TITLES.summary(count);
  if (kind === 'message') return TITLES.backInQueue(chats(count));
  return TITLES.assigned(chats(count), write.members.get(actor_id ?? '')?.display_name ?? null);
}

/** Without alerting anyone again. */
export function recount(write: Write, alert: NotificationRow, count: number): void {
  if (count > 0)
    write.update(notifications, alert, { count, title: sharedTitle(write, { ...alert, count }) });
  else write.delete(notifications, alert);
}

/** The write must hold the alert that the chat is in now, if that still stands. */
export function setSharedAlert(write: Write, chat: ChatRow, next: NotificationRow | null): void {
  const left = write.peek(notifications, chat.shared_alert_id ?? '');
  if (left) recount(write, left, left.count - 1);
  write.update(conversations, chat, { shared_alert_id: next?.id ?? null }, { quiet: true });
}

export function leaveSharedAlert(write: Write, news: ChatNews): void {
  const { chat } = news;
  const alert = write.peek(notifications, chat.shared_alert_id ?? '');
  if (!alert) return;
  const isDealtWith = news.moves.length > 0 || news.settledAfter !== null;
  const hasOwnAlert = news.arrivals.length > 0 || news.unanswered;
  const isOpened = alert.member_id !== null && news.openedBy.includes(alert.member_id);
  // A summary says how many need a reply, which neither looking nor another message changes.
  if (isDealtWith || (alert.kind !== 'summary' && (hasOwnAlert || isOpened)))
    setSharedAlert(write, chat, null);
}

/** For chats about to be erased, which the write does not hold. `chatIds` is a query. */
export async function dropFromSharedAlerts(write: Write, chatIds: Sql): Promise<void> {
  const leaving = await write.query<{ id: string; count: number }>(sql`
    select shared_alert_id as id, count(*) from conversations
    where id in (${chatIds}) and shared_alert_id is not null group by 1`);
  const alerts = await write.load(
    notifications,
    leaving.map(({ id }) => id),
  );
  for (const { id, count } of leaving) {
    const alert = alerts.get(id);
    if (alert) recount(write, alert, alert.count - count);
  }
}
