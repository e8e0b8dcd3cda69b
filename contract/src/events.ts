// What travels over the realtime socket. An event carries the whole changed record.
import { z } from 'zod';
import { idField } from './fields';
import type { Assignment } from './records/assignments';
import type { BotFlow } from './records/bots';
import type { Broadcast } from './records/broadcasts';
import type { Channel } from './records/channels';
import type { Contact, CustomField, Segment } from './records/contacts';
import type { Conversation } from './records/conversations';
import type { Message, Note } from './records/messages';
import type { Notification } from './records/notifications';
import type { Removal } from './records/removals';
import type { Routing } from './records/routing';
import type { AlertPreferences, Member, Workspace } from './records/team';
import type { QuickReply, Template } from './records/templates';

interface Gone {
  id: string;
}

interface EventData {
  'message.new': Message;
  'message.status': Message;
  'message.updated': Message;
  'note.created': Note;
  'conversation.updated': Conversation;
  'assignment.created': Assignment;
  'contact.updated': Contact;
  /** Its conversations, threads and notifications go with it. */
  'contact.deleted': Gone;
  'member.updated': Member;
  'preferences.updated': AlertPreferences;
  'workspace.updated': Workspace;
  'channel.updated': Channel;
  /** Its conversations, threads, notifications and templates go with it. */
  'channel.deleted': Gone;
  'routing.updated': Routing;
  'notification.updated': Notification;
  'notification.deleted': Gone;
  /**
   * These members now answer for alerts that were raised earlier, so they fetch their list again. The number is
   * of the chats to announce to them, and may be 0.
   */
  'notifications.inherited': { chats: Record<string, number> };
  'template.updated': Template;
  'template.deleted': Gone;
  'quick_reply.updated': QuickReply;
  'quick_reply.deleted': Gone;
  'segment.updated': Segment;
  'segment.deleted': Gone;
  'custom_field.updated': CustomField;
  /** Its values go from every contact, with no event for each. */
  'custom_field.deleted': Gone & { key: string };
  /** For admins. Progress comes at most once a second. */
  'broadcast.updated': Broadcast;
  'broadcast.deleted': Gone;
  'bot_flow.updated': BotFlow;
  'bot_flow.deleted': Gone;
  /** It was made, freed or cancelled. */
  'booking.updated': { id: string };
  'removal.updated': Removal;
  'removal.finished': Gone;
}

export type EventType = keyof EventData;
export type Change = { [Type in EventType]: { type: Type; data: EventData[Type] } }[EventType];
export type WorkspaceEvent = Change & { seq: number };

/** With `reload`, the client's cursor is unusable: it fetches afresh and resumes from this one. */
export interface ChangesFrame {
  cursor: number;
  events: WorkspaceEvent[];
  reload?: true;
}

export interface Viewer {
  member_id: string;
  typing: boolean;
}

/** Sent to those who have that chat open, whenever its viewers change. It lists them too. */
export interface PresenceFrame {
  presence: { conversation_id: string; viewers: Viewer[] };
}

export type ServerFrame = ChangesFrame | PresenceFrame | { pong: true };

export const HelloFrame = z.object({ token: z.string().max(200), since: z.number().int().min(0).nullish() });
export type HelloFrame = z.infer<typeof HelloFrame>;

export const ClientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  /** The app has just put the member's newest alerts before a person, so no mail is needed for them. */
  z.object({ type: z.literal('shown') }),
  z.object({
    type: z.literal('presence'),
    conversation_id: idField.nullable(),
    typing: z.boolean().default(false),
    /** Incognito: watch who is here without being listed, except while typing. */
    hidden: z.boolean().default(false),
  }),
]);
export type ClientFrame = z.input<typeof ClientFrame>;

/** The socket's 401. The close reason is the error code, such as `member_removed`. */
export const SOCKET_UNAUTHORIZED = 4401;
