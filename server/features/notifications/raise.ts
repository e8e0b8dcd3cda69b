// Stores a notification, which is then announced to those it is for and pushed after the commit.
import { newId } from '../../core/ids';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';

type NotificationFields = Pick<NotificationRow, 'kind' | 'title'> & Partial<NotificationRow>;

export const toPush = perWrite(() => new Set<NotificationRow>());

/** Members who came back from being off in this write. Each gets one summary in place of other alerts. */
export const returnedMembers = perWrite(() => new Set<string>());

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
    follow_up: fields.kind === 'assignment' ? 'due' : null,
    assigned_at: fields.kind === 'assignment' ? write.nowIso : null,
    at: write.nowIso,
    ...fields,
  });
  toPush(write).add(notification);
  return notification;
}

/** Updates it in place, and alerts again. */
export function raiseAgain(
  write: Write,
  notification: NotificationRow,
  fields: Partial<NotificationRow>,
): void {
  // A later time is what tells an app that there is news, even within one millisecond.
  const at = new Date(Math.max(write.now, Date.parse(notification.at) + 1)).toISOString();
  toPush(write).add(write.update(notifications, notification, { seen_by: [], ...fields, at }));
}

/** One for a single member goes away; one for many stays for the others. */
export function markSeen(write: Write, notification: NotificationRow, memberId: string): void {
  if (notification.audience === null) {
    write.delete(notifications, notification);
    return;
  }
  write.update(notifications, notification, {
    seen_by: [...notification.seen_by, memberId],
    follow_up: notification.member_id === memberId ? null : notification.follow_up,
  });
}
