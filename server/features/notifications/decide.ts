// The last step of a write: works out from what happened, after routing, who is told and which alerts are over.
import { isListedFor, type NotificationKind } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import type { NotificationRow } from '../../core/schema/rows';
import { messages, notes, notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { heldChat, selectChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { excerpt } from '../conversations/messageRows';
import { allNews, type ChatNews, newsOf } from '../conversations/news';
import {
  alertAboutCustomer,
  alertAboutReturns,
  alertAboutSilence,
  messageAlert,
  returnsToQueue,
} from './chatAlerts';
import { alertAboutMoves } from './moveAlerts';
import { markSeen, raise, returnedMembers } from './raise';
import { leaveSharedAlert, setSharedAlert } from './sharedAlerts';
import { previewOf, TITLES } from './wording';

/** These ask for an answer, so they end when the chat is answered or moves on. */
const CALLS_TO_ANSWER: readonly NotificationKind[] = ['message', 'assignment', 'handoff', 'unanswered'];

function isOver(
  write: Write,
  notification: NotificationRow,
  { chat, moves, settledAfter }: ChatNews,
): boolean {
  if (notification.kind === 'send_failed')
    return (write.peek(messages, notification.message_id ?? '')?.status ?? 'failed') !== 'failed';
  if (notification.kind === 'moved_away')
    return moves.length > 0 && notification.member_id === chat.assignee_id;
  return (moves.length > 0 || settledAfter !== null) && CALLS_TO_ANSWER.includes(notification.kind);
}

/** Returns the notifications that remain. */
function clearFinished(write: Write, news: ChatNews, existing: NotificationRow[]): NotificationRow[] {
  for (const notification of existing) {
    if (isOver(write, notification, news)) {
      write.delete(notifications, notification);
      continue;
    }
    const amended = news.amended.find((message) => message.id === notification.message_id);
    if (amended && notification.kind !== 'send_failed')
      write.update(notifications, notification, { body: previewOf(amended) });
    for (const memberId of news.openedBy) {
      const isListed = isListedFor(notification, write.actor(memberId), write.workspace.routing);
      if (isListed) markSeen(write, notification, memberId);
    }
  }
  return existing.filter(({ id }) => write.peek(notifications, id));
}

function alertAboutMentions(write: Write): void {
  for (const { row: note } of write.changes(notes)) {
    const author = write.members.get(note.author_id ?? '');
    if (!author) continue;
    const chat = heldChat(write, note.conversation_id);
    const title = TITLES.mention(chat.contact.name, author.display_name);
    for (const member_id of note.mention_ids.filter((id) => id !== author.id)) {
      raise(write, chat, {
        kind: 'mention',
        member_id,
        actor_id: author.id,
        title,
        body: excerpt(note.body),
      });
    }
  }
}

function alertAboutFailures(write: Write): void {
  for (const { row: message, before } of write.changes(messages)) {
    if (message.status !== 'failed' || before?.status === 'failed' || !message.author_id) continue;
    const chat = heldChat(write, message.conversation_id);
    const title = TITLES.sendFailed(chat.contact.name);
    raise(write, chat, {
      kind: 'send_failed',
      member_id: message.author_id,
      message_id: message.id,
      title,
      body: message.error ?? '',
    });
  }
}

async function summariseReturns(write: Write): Promise<void> {
  for (const member_id of returnedMembers(write)) {
    const shared = await write.select(
      notifications,
      sql`member_id = ${member_id} and conversation_id is null`,
    );
    for (const stale of shared.filter(({ kind }) => kind === 'summary')) write.delete(notifications, stale);
    const waiting = await selectChats(
      write,
      sql`assignee_id = ${member_id} and busy_until is not null and waiting_since is not null`,
    );
    const count = waiting.length;
    if (count === 0) continue;
    const summary = raise(write, null, { kind: 'summary', member_id, count, title: TITLES.summary(count) });
    for (const chat of waiting) setSharedAlert(write, chat, summary);
  }
}

/** Brings the chats' alerts into the write, shared ones too, and returns them by chat. */
async function loadAlerts(write: Write, news: ChatNews[]): Promise<Map<string | null, NotificationRow[]>> {
  const older = news.map(({ chat }) => chat).filter(({ id }) => !write.isNew(conversations, id));
  const sharedIds = [...new Set(older.flatMap((chat) => chat.shared_alert_id ?? []))];
  const orShared = sharedIds.length ? sql`or id = any(${sharedIds})` : sql``;
  const stored = older.length
    ? await write.stored.rows<NotificationRow>(sql`select ${notifications.all} from notifications
        where conversation_id = any(${older.map((chat) => chat.id)}) ${orShared}`)
    : [];
  const byChat = new Map<string | null, NotificationRow[]>();
  for (const row of write.adopt(notifications, stored)) {
    byChat.set(row.conversation_id, [...(byChat.get(row.conversation_id) ?? []), row]);
  }
  return byChat;
}

export async function decideNotifications(write: Write): Promise<void> {
  const returned = new Set(returnsToQueue(write));
  for (const { row, before } of write.changes(messages)) {
    if (before?.status === 'failed' && row.status !== 'failed')
      newsOf(write, heldChat(write, row.conversation_id));
  }
  const news = [...allNews(write).values()];
  const byChat = await loadAlerts(write, news);
  for (const item of news) {
    byChat.set(item.chat.id, clearFinished(write, item, byChat.get(item.chat.id) ?? []));
    leaveSharedAlert(write, item);
  }

  const toldByMove = await alertAboutMoves(write, news);
  for (const item of news) {
    const standing = byChat.get(item.chat.id) ?? [];
    const raised = toldByMove.has(item) ? undefined : alertAboutCustomer(write, item, standing);
    if (raised || messageAlert(standing)?.audience) returned.delete(item);
    if (item.unanswered) alertAboutSilence(write, item.chat, raised ? [raised] : standing);
  }
  alertAboutReturns(write, [...returned]);
  alertAboutMentions(write);
  alertAboutFailures(write);
  await summariseReturns(write);
}
