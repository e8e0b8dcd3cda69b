// Stores a notification, which is then announced to those it is for and pushed after the commit.
import { MINUTE, NotificationKind } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { newId } from '../../core/ids';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';

type NotificationFields = Pick<NotificationRow, 'kind' | 'title'> & Partial<NotificationRow>;

export const toPush = perWrite(() => new Set<NotificationRow>());

/** Members who came back from being off in this write. Each gets one summary in place of other alerts. */
export const returnedMembers = perWrite(() => new Set<string>());

export const FOLLOW_UP_MS: number = 2 * MINUTE;
export const MAILED_KINDS: NotificationKind[] = NotificationKind.exclude([
  'moved_away',
  'send_failed',
  'broadcast',
  'server',
  'test',
]).options;

function followUpTime(write: Write, { kind, silent }: NotificationFields): string | null {
  return !silent && MAILED_KINDS.includes(kind) ? iso(write.now + FOLLOW_UP_MS) : null;
}

export function raise(write: Write, chat: ChatRow | null, fields: NotificationFields): NotificationRow {
  const notification = write.insert(notifications, {
    id: newId(),
    seq: 0,
    workspace_id: write.workspace.id,
    member_id: null,
    audience: null,
    department_id: null,
    except_id: null,
    seen_by: [],
    silent: false,
    topic: null,
    about_id: null,
    position: null,
    channel_id: chat?.channel_id ?? null,
    conversation_id: chat?.id ?? null,
    message_id: null,
    actor_id: null,
    count: 1,
    body: '',
    follow_up_at: followUpTime(write, fields),
    at: write.nowIso,
    ...fields,
  });
  toPush(write).add(notification);
  return notification;
}

/** Updates it in place, and alerts again. */
export function raiseAgain(write: Write, notification: NotificationRow, fields: NotificationFields): void {
  // A later time is what tells an app that there is news, even within one millisecond.
  const at = new Date(Math.max(write.now, Date.parse(notification.at) + 1)).toISOString();
  const follow_up_at = notification.follow_up_at ?? followUpTime(write, fields);
  toPush(write).add(write.update(notifications, notification, { seen_by: [], ...fields, at, follow_up_at }));
}

/** One for a single member goes away; one for many stays for the others. */
export function markSeen(write: Write, notification: NotificationRow, memberId: string): void {
  if (notification.audience === null) {
    write.delete(notifications, notification);
    return;
  }
  write.update(notifications, notification, { seen_by: [...notification.seen_by, memberId] });
}
