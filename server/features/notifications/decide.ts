// The last step of a write: works out from what happened, after routing, who is told and which alerts are over.
import { type Addressing, isListedFor, type NotificationKind, servesChannel } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import type { ChatRow, NotificationRow } from '../../core/schema/rows';
import { conversations, messages, notes, notifications } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import { heldChat } from '../conversations/chats';
import { excerpt } from '../conversations/messageRows';
import { allNews, type ChatNews } from '../conversations/news';
import { alertAboutMoves } from './moveAlerts';
import { markSeen, raise, raiseAgain, returnedMembers } from './raise';
import { previewOf, TITLES } from './wording';

/** These ask for an answer, so they end when the chat is answered or moves on. */
const CALLS_TO_ANSWER: readonly NotificationKind[] = ['message', 'assignment', 'handoff', 'unanswered'];

const audiences = perWrite(() => new Map<string, 'pool' | 'admins'>());

function whoAnswers(write: Write, chat: ChatRow): Omit<Addressing, 'channel_id'> {
  const assignee = write.members.get(chat.assignee_id ?? '');
  if (assignee && assignee.availability !== 'off') return { member_id: assignee.id, audience: null };
  const audience =
    audiences(write).get(chat.channel_id) ??
    ([...write.members.values()].some(
      (member) =>
        member.availability === 'available' &&
        servesChannel(member, chat.channel_id, write.workspace.routing),
    )
      ? 'pool'
      : 'admins');
  audiences(write).set(chat.channel_id, audience);
  return { member_id: null, audience };
}

function isOver(notification: NotificationRow, { chat, moves, settledAfter }: ChatNews): boolean {
  if (notification.kind === 'moved_away')
    return moves.length > 0 && notification.member_id === chat.assignee_id;
  return (moves.length > 0 || settledAfter !== null) && CALLS_TO_ANSWER.includes(notification.kind);
}

/** Returns the notifications that remain. */
function clearFinished(write: Write, news: ChatNews, existing: NotificationRow[]): NotificationRow[] {
  for (const notification of existing) {
    if (isOver(notification, news)) {
      write.delete(notifications, notification);
      continue;
    }
    const amended = news.amended.find((message) => message.id === notification.message_id);
    if (amended) write.update(notifications, notification, { body: previewOf(amended) });
    for (const memberId of news.openedBy) {
      const isListed = isListedFor(notification, write.actor(memberId), write.workspace.routing);
      if (isListed) markSeen(write, notification, memberId);
    }
  }
  return existing.filter(({ id }) => write.peek(notifications, id));
}

/** A chat has one such alert, updated in place for as long as it is for the same people. */
function alertAboutCustomer(write: Write, news: ChatNews, standing: NotificationRow[]): void {
  const { chat, handedOff } = news;
  const unanswered = news.arrivals.slice(news.settledAfter ?? 0);
  const message = unanswered.at(-1)?.message;
  if (!message && !handedOff) return;
  const to = whoAnswers(write, chat);
  const earlier = standing.find(({ kind }) => kind === 'message' || kind === 'handoff');
  const fields = {
    ...to,
    kind: handedOff ? ('handoff' as const) : ('message' as const),
    title: handedOff ? TITLES.handoff(chat.contact.name) : chat.contact.name,
    body: message ? previewOf(message) : '',
    message_id: message?.id ?? null,
    count: Math.max(1, unanswered.length + (earlier?.count ?? 0)),
  };
  if (earlier?.member_id === to.member_id && earlier.audience === to.audience) {
    raiseAgain(write, earlier, fields);
    return;
  }
  if (earlier) write.delete(notifications, earlier);
  raise(write, chat, fields);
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
      title,
      body: message.error ?? '',
    });
  }
}

async function summariseReturns(write: Write): Promise<void> {
  for (const member_id of returnedMembers(write)) {
    for (const stale of await write.select(
      notifications,
      sql`member_id = ${member_id} and kind = 'summary'`,
    )) {
      write.delete(notifications, stale);
    }
    const [{ count = 0 } = {}] = await write.query<{ count: number }>(sql`select count(*) from conversations
      where assignee_id = ${member_id} and busy_until is not null and waiting_since is not null`);
    if (count > 0) raise(write, null, { kind: 'summary', member_id, count, title: TITLES.summary(count) });
  }
}

export async function decideNotifications(write: Write): Promise<void> {
  const news = [...allNews(write).values()];
  const olderChatIds = news.map(({ chat }) => chat.id).filter((id) => !write.isNew(conversations, id));
  const stored = olderChatIds.length
    ? await write.stored.rows<NotificationRow>(
        sql`select ${notifications.all} from notifications where conversation_id = any(${olderChatIds})`,
      )
    : [];
  const byChat = new Map<string | null, NotificationRow[]>();
  for (const row of write.adopt(notifications, stored)) {
    byChat.set(row.conversation_id, [...(byChat.get(row.conversation_id) ?? []), row]);
  }

  const standing = new Map(
    news.map((item) => [item, clearFinished(write, item, byChat.get(item.chat.id) ?? [])]),
  );
  const toldByMove = await alertAboutMoves(write, news);
  for (const item of news) {
    const { chat } = item;
    if (!toldByMove.has(item)) alertAboutCustomer(write, item, standing.get(item) ?? []);
    if (item.unanswered) {
      const title = TITLES.unanswered(chat.contact.name);
      raise(write, chat, { kind: 'unanswered', member_id: chat.assignee_id, audience: 'admins', title });
    }
  }
  alertAboutMentions(write);
  alertAboutFailures(write);
  await summariseReturns(write);
}
