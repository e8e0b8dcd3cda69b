// Turns a call's answer into the event that the same change sends, so both take one path.
import {
  AlertPreferences,
  type Call,
  Channel,
  Contact,
  Conversation,
  type EventType,
  Member,
  Message,
  Note,
  QuickReply,
  Routing,
  Template,
  Workspace,
} from '@team-inbox/contract';
import type { Update } from '../realtime/reducer';

const EVENT_BY_RESPONSE = new Map<Call['response'], EventType>([
  [AlertPreferences, 'preferences.updated'],
  [Channel, 'channel.updated'],
  [Contact, 'contact.updated'],
  [Conversation, 'conversation.updated'],
  [Member, 'member.updated'],
  [Message, 'message.updated'],
  [Note, 'note.created'],
  [QuickReply, 'quick_reply.updated'],
  [Routing, 'routing.updated'],
  [Template, 'template.updated'],
  [Workspace, 'workspace.updated'],
]);

export function answerAsUpdates(spec: Call, data: unknown): Update[] {
  const type = EVENT_BY_RESPONSE.get(spec.response);
  return type ? [{ type, data } as Update] : [];
}

export function chatUpdate(data: Conversation): Update {
  return { type: 'conversation.updated', data };
}
