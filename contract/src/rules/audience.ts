// Who serves a channel, and who a notification is for.
import type { Notification } from '../records/notifications';
import type { Routing } from '../records/routing';
import type { AlertPreferences, Member } from '../records/team';
import { isAdmin } from './roles';

type Teammate = Pick<Member, 'id' | 'role' | 'status' | 'availability'>;
type Pools = Pick<Routing, 'pools' | 'serving_admin_ids'>;
export type Addressing = Pick<Notification, 'member_id' | 'audience' | 'channel_id'>;

export function servesChannel(member: Teammate, channelId: string, routing: Pools): boolean {
  if (member.status !== 'active') return false;
  const chosen = routing.pools[channelId];
  if (chosen) return chosen.includes(member.id);
  return member.role === 'agent' || routing.serving_admin_ids.includes(member.id);
}

export function isAddressedTo(to: Addressing, member: Teammate, routing: Pools): boolean {
  if (to.member_id === member.id) return true;
  if (to.audience === 'admins') return isAdmin(member);
  return (
    to.audience === 'pool' &&
    member.availability === 'available' &&
    servesChannel(member, to.channel_id ?? '', routing)
  );
}

/** Whether it belongs in this member's list and badge. */
export function isListedFor(notification: Notification, member: Teammate, routing: Pools): boolean {
  return isAddressedTo(notification, member, routing) && !notification.seen_by.includes(member.id);
}

/** What a push says to this member, or null when they are off or have muted its kind. */
export function pushText(
  notification: Pick<Notification, 'kind' | 'title' | 'body'>,
  member: Pick<Member, 'availability'> & { preferences: AlertPreferences },
): { title: string; body: string } | null {
  const silenced =
    member.availability === 'off' || member.preferences.muted_kinds.includes(notification.kind);
  if (silenced && notification.kind !== 'test') return null;
  return { title: notification.title, body: member.preferences.show_previews ? notification.body : '' };
}
