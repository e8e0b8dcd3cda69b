// A wait starts at the first unanswered customer message and ends with an answer. A failed answer restores it.

import type { Write } from '../../core/writes/write';
import type { ChatRow, EndedWait } from './chatRow';
import { conversations } from './chatTable';
import { newsOf } from './news';

/** With this many replies behind it, a wait is answered whichever of them fail. */
const MAX_TRACKED_REPLIES = 20;

/** Writing again does not lose a customer their place. */
export function startWait(
  write: Write,
  chat: ChatRow,
  since: string,
  order: number = write.nextOrdinal(),
): void {
  if (chat.waiting_since !== null && chat.waiting_since <= since) return;
  write.update(conversations, chat, { waiting_since: since, wait_order: order });
}

/** `needs_cover` stays, so that a restored wait goes back into the queue. */
function closeWait(write: Write, chat: ChatRow, ended: EndedWait | null): void {
  const news = newsOf(write, chat);
  news.settledAfter = news.arrivals.length;
  write.update(conversations, chat, { ended_wait: ended });
  if (chat.waiting_since === null) return;
  write.update(conversations, chat, {
    waiting_since: null,
    passed_over: [],
    held_by: [],
    rest_until: null,
    timer_moves: 0,
    timer_alerted: false,
  });
}

function currentWait(chat: ChatRow): EndedWait | null {
  return chat.waiting_since === null
    ? null
    : { since: chat.waiting_since, order: chat.wait_order, reply_ids: [] };
}

/** For good: "No reply needed", or a flow that finished. */
export function endWait(write: Write, chat: ChatRow): void {
  closeWait(write, chat, null);
}

export function endWaitByArchiving(write: Write, chat: ChatRow): void {
  closeWait(write, chat, currentWait(chat) ?? chat.ended_wait);
}

/** A reply written before the customer's last message, such as a scheduled one, does not answer it. */
export function endWaitByReply(write: Write, chat: ChatRow, replyId: string, writtenAt: string): void {
  if (chat.last_inbound_at !== null && writtenAt < chat.last_inbound_at) return;
  const wait = currentWait(chat) ?? chat.ended_wait;
  const replyIds = [...new Set([...(wait?.reply_ids ?? []), replyId])];
  closeWait(
    write,
    chat,
    wait && replyIds.length < MAX_TRACKED_REPLIES ? { ...wait, reply_ids: replyIds } : null,
  );
}

/** Reopens the chat, with its wait unless a reply still stands behind the end of it. */
export function reopen(write: Write, chat: ChatRow): void {
  const ended = chat.ended_wait;
  write.update(conversations, chat, { status: 'open' });
  if (!ended || ended.reply_ids.length > 0) return;
  write.update(conversations, chat, { ended_wait: null });
  startWait(write, chat, ended.since, ended.order);
}

export function withdrawReply(write: Write, chat: ChatRow, replyId: string): void {
  const ended = chat.ended_wait;
  if (!ended?.reply_ids.includes(replyId)) return;
  const standing = ended.reply_ids.filter((id) => id !== replyId);
  write.update(conversations, chat, { ended_wait: { ...ended, reply_ids: standing } });
  if (standing.length === 0) reopen(write, chat);
}
