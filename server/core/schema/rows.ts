// Rows as the server holds them: the public record, plus what only the server needs.
import type * as Records from '@team-inbox/contract';
import type { HealthReport, HealthTopic, ProviderEvent } from '../../adapters/messaging';

export interface InWorkspace {
  workspace_id: string;
}

export interface WorkspaceRow extends Records.Workspace {
  routing: Records.Routing;
  /** Null while the business is open. */
  closed_since: string | null;
  /** When it next opens or closes. */
  hours_turn_at: string | null;
  /** The first of that and of its members' next changes of availability. */
  due_at: string | null;
  /** The flows that start by themselves, oldest first, so that a message which starts none costs no read. */
  flow_triggers: Pick<Records.BotFlow, 'id' | 'trigger'>[];
}

export interface MemberRow extends Records.Member {
  /** The ordinal of their last round-robin turn. The lowest is next. */
  last_turn: number;
  /** When their shift next starts or ends. */
  shift_turn_at: string | null;
  /** Signing out set them off, so signing in makes them available. */
  signed_out: boolean;
  preferences: Records.AlertPreferences;
}

export interface ChannelRow extends Records.Channel {
  /** The WhatsApp business account or the Page. */
  owner_id: string;
  credential_ref: string;
  app_secret_ref: string | null;
  last_event_at: string | null;
  last_bad_signature_at: string | null;
  /** The newest report on each topic. `status`, `error` and `warning` follow from these. */
  health: Partial<Record<HealthTopic, HealthReport>>;
}

export interface ContactRow extends Records.Contact {
  /** Null until it is known, as for a name from before this was kept. */
  named_by: 'team' | 'profile' | null;
}

/** The id is the provider's user id, scoped as `identityKey` says. */
export interface IdentityRow {
  id: string;
  contact_id: string;
  /** The user id, or else the phone, that the provider said has taken its place. */
  replaced_by: string | null;
}

export interface MessageRow extends Records.Message, InWorkspace {
  channel_id: string;
  /** How often a person has retried it. Statuses of earlier tries are ignored. */
  resends: number;
  /** Saved before the provider is called, so that a crash can never lead to a second call. */
  started_at: string | null;
}

export interface ParkedRow {
  id: string;
  channel_id: string;
  external_id: string;
  event: ProviderEvent | null;
  at: string;
}

export interface MediaRow extends InWorkspace, Pick<Records.MediaFile, 'id' | 'kind' | 'mime_type'> {
  /** Of a `linked` file only the source is kept. */
  state: Records.MediaFile['state'] | 'linked';
  /** Both null for an upload that has not been sent. */
  conversation_id: string | null;
  message_id: string | null;
  filename: string | null;
  size: number | null;
  /** Where the provider keeps an inbound file. */
  source: string | null;
  created_at: string;
}

export interface AssignmentRow extends Records.Assignment, InWorkspace {
  /** For reports, which count no move without one. */
  channel_id: string | null;
}

export interface NotificationRow extends Records.Notification, InWorkspace {
  /** What the title says, and whom it names besides the actor, so that a group's can be worded again. */
  topic: string | null;
  about_id: string | null;
  /** The message that `body` previews, or that failed. */
  message_id: string | null;
  /** When to check whether it reached those it is for. Null once that is settled. */
  follow_up_at: string | null;
}

export interface TemplateRow extends Records.Template, InWorkspace {
  external_id: string;
}
