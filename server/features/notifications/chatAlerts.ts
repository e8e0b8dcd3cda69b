// The one alert that asks a person to answer a chat: about a message, a return to the queue or a long silence.
import { type Addressing, servesChannel } from '@team-inbox/contract';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { conversations } from '../conversations/chatTable';
import { isQueued } from '../conversations/derivedColumns';
import { type ChatNews, type MoveGroup, newsOf } from '../conversations/news';
import { markSeen, raise, raiseAgain } from './raise';
import { setSharedAlert, sharedTitle } from './sharedAlerts';
import { previewOf, TITLES } from './wording';

type Recipients = Omit<Addressing, 'channel_id'>;

const audiences = perWrite(() => new Map<string, 'pool' | 'admins'>());

function whoAnswers(write: Write, chat: ChatRow): Recipients {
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

export function messageAlert(standing: NotificationRow[]): NotificationRow | undefined {
  return standing.find(({ kind }) => kind === 'message' || kind === 'handoff' || kind === 'assignment');
}

/** Takes `earlier` off its member's list. An assignment that they have not opened is still followed up. */
function supersede(write: Write, earlier: NotificationRow | undefined): Partial<NotificationRow> {
  if (!earlier?.member_id || earlier.seen_by.includes(earlier.member_id)) return {};
  const { follow_up, assigned_at } = earlier;
  markSeen(write, earlier, earlier.member_id);
  return { follow_up, assigned_at };
}

/** Updated in place for as long as it is for the same people. Returns the alert if it raised one. */
export function alertAboutCustomer(
  write: Write,
  news: ChatNews,
  standing: NotificationRow[],
): NotificationRow | undefined {
  const { chat, handedOff } = news;
  const unanswered = news.arrivals.slice(news.settledAfter ?? 0);
  const message = unanswered.at(-1)?.message;
  if (!message && !handedOff) return undefined;
  const to = whoAnswers(write, chat);
  const earlier = messageAlert(standing);
  const overdue = standing.find(({ kind, member_id }) => kind === 'unanswered' && member_id === to.member_id);
  const count =
    earlier?.kind === 'assignment' ? chat.unread_count : unanswered.length + (earlier?.count ?? 0);
  const fields = {
    ...to,
    ...supersede(write, overdue),
    kind: handedOff ? ('handoff' as const) : ('message' as const),
    title: handedOff ? TITLES.handoff(chat.contact.name) : chat.contact.name,
    body: message ? previewOf(message) : '',
    message_id: message?.id ?? null,
    actor_id: null,
    count: Math.max(1, count),
  };
  if (earlier?.member_id === to.member_id && earlier.audience === to.audience) {
    raiseAgain(write, earlier, fields);
    return earlier;
  }
  if (earlier) write.delete(notifications, earlier);
  return raise(write, chat, fields);
}

export function alertAboutSilence(write: Write, chat: ChatRow, standing: NotificationRow[]): void {
  raise(write, chat, {
    ...supersede(write, messageAlert(standing)),
    kind: 'unanswered',
    member_id: chat.assignee_id,
    audience: 'admins',
    title: TITLES.unanswered(chat.contact.name),
  });
}

/** Chats that are in the queue again though the customer has not written: released, reopened or left by a bot. */
export function returnsToQueue(write: Write): ChatNews[] {
  const { enabled } = write.workspace.routing;
  return write.changes(conversations).flatMap(({ row, before }) => {
    if (!before || !isQueued(row)) return [];
    const hasReturned = !isQueued(before) || before.assignment_version !== row.assignment_version;
    // The router will give a resting chat to someone, and tell them.
    const isResting = enabled && (row.rest_until ?? '') > write.nowIso;
    return hasReturned && !isResting ? [newsOf(write, row)] : [];
  });
}

/** Chats returned together make one alert for each channel. Whoever moved them or had them knows already. */
export function alertAboutReturns(write: Write, returned: ChatNews[]): void {
  const groups = new Map<MoveGroup | ChatNews, Map<string, ChatNews[]>>();
  for (const news of returned) {
    const key = news.moves.at(-1)?.group ?? news;
    const byChannel = groups.get(key) ?? new Map<string, ChatNews[]>();
    const together = byChannel.get(news.chat.channel_id) ?? [];
    together.push(news);
    groups.set(key, byChannel.set(news.chat.channel_id, together));
  }
  for (const about of [...groups.values()].flatMap((byChannel) => [...byChannel.values()])) {
    const { chat, moves } = about[0] as ChatNews;
    const move = moves.at(-1)?.assignment;
    const common = {
      ...whoAnswers(write, chat),
      kind: 'message' as const,
      channel_id: chat.channel_id,
      actor_id: move?.by_id ?? null,
      seen_by: move?.by_id ? [move.by_id] : [],
    };
    if (about.length === 1) {
      const seen_by = [
        ...new Set([...common.seen_by, ...(move?.from_member_id ? [move.from_member_id] : [])]),
      ];
      raise(write, chat, { ...common, seen_by, title: TITLES.backInQueue(chat.contact.name) });
      continue;
    }
    const fields = { ...common, count: about.length };
    const alert = raise(write, null, { ...fields, title: sharedTitle(write, fields) });
    for (const news of about) setSharedAlert(write, news.chat, alert);
  }
}
