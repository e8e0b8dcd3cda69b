// What an alert says to a member, and where a tap on it leads. Pushes, mail and the app all follow this.
import type { Notification, NotificationKind } from '../records/notifications';
import type { OwnMember } from '../records/team';

type Hearer = Pick<OwnMember, 'availability' | 'preferences'>;

/** The id of a push that stands for several alerts, and is no stored one. */
export const DIGEST_ID = 'summary';

/** An icon's number stops here, where the bell says "99+". */
export const MAX_BADGE = 99;

/** Built into the phone app, and named by the gateway's pushes. */
export const CHIME_FILE = 'chime.wav';
/** On Android it is a notification's channel that decides whether it sounds and pops up. */
export const ANDROID_CHANNELS = { loud: 'default', silent: 'silent', inApp: 'in-app' } as const;

export function wantsToHear({ availability, preferences }: Hearer, kind: NotificationKind): boolean {
  return kind === 'test' || (availability !== 'off' && !preferences.muted_kinds.includes(kind));
}

/** What a push says to this member, or null when it is silent, they are off or they have muted its kind. */
export function pushText(
  { kind, title, body, silent }: Pick<Notification, 'kind' | 'title' | 'body' | 'silent'>,
  member: Hearer,
): { title: string; body: string } | null {
  if (silent || !wantsToHear(member, kind)) return null;
  return { title, body: member.preferences.show_previews ? body : '' };
}

/** A chat and a place in it, the chats of one alert, or another screen. With none, the list of alerts. */
export type AlertTarget = {
  conversation_id?: string;
  position?: string;
  group_id?: string;
  screen?: 'broadcasts';
};

/** Those of which one alert can stand for several chats. */
const GROUPED_KINDS: NotificationKind[] = [
  'message',
  'assignment',
  'moved_away',
  'handoff',
  'payment',
  'unanswered',
  'unopened',
  'closing',
  'summary',
];

export function alertTarget(
  alert: Pick<Notification, 'id' | 'kind' | 'conversation_id' | 'position'>,
): AlertTarget {
  const { id, kind, conversation_id, position } = alert;
  if (conversation_id) return position ? { conversation_id, position } : { conversation_id };
  if (kind === 'broadcast') return { screen: 'broadcasts' };
  return GROUPED_KINDS.includes(kind) && id !== DIGEST_ID ? { group_id: id } : {};
}

/** Its address in the web app. */
export function alertPath({ conversation_id, position, group_id, screen }: AlertTarget): string {
  if (conversation_id) return `/app/chats/${conversation_id}${position ? `?position=${position}` : ''}`;
  return group_id ? `/app/notifications/${group_id}` : `/app/${screen ?? 'notifications'}`;
}
