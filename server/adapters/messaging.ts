// What the server needs from a messaging provider, in the product's own terms.
import type { Readable } from 'node:stream';
import type {
  Channel,
  ChannelKind,
  ContactCard,
  MediaFile,
  MediaKind,
  MessageKind,
  MessageMeta,
  Place,
  ReportedStatus,
  Template,
} from '@team-inbox/contract';

export interface ProviderAccount {
  kind: ChannelKind;
  /** The phone number, Page or Instagram account. */
  externalId: string;
  /** Its owner at the provider: the WhatsApp business account or the Page. */
  ownerId: string;
  credential: string;
}

/** At least one of the two is set. On Messenger and Instagram, and for a group, it is `userId`. */
export interface CustomerAddress {
  userId: string | null;
  /** E.164 with its plus, as the provider spells it. */
  phone: string | null;
}

export interface Customer extends CustomerAddress {
  name: string | null;
  handle: string | null;
}

/**
 * `retry` means the provider surely did not act. `uncertain` means it may have: a timeout or a
 * connection lost after the request left. The rest are final.
 */
export type FailureClass = 'retry' | NonNullable<MessageMeta['failure']>;

/** Its message is in plain words, for agents, and never holds a credential. */
export class ProviderError extends Error {
  constructor(
    readonly failure: FailureClass,
    message: string,
  ) {
    super(message);
  }
}

export interface AccountProblem {
  code: string;
  /** The cause and what to do about it, for admins. */
  message: string;
  stops: 'everything' | 'new_chats' | 'replies' | 'nothing';
  /** When it lapses by itself, in milliseconds. */
  until?: number;
}

/** Our own checks, a failed send, or one kind of notice from the provider. */
export type HealthTopic =
  | 'check'
  | 'secrets'
  | 'send'
  | 'subscription'
  | 'ban'
  | 'connection'
  | 'restriction'
  | 'violation'
  | 'quality';

/** It replaces any older report on its topic, so one with no problems is the all-clear. */
export interface HealthReport {
  at: number;
  problems: AccountProblem[];
}

/** A limit is left out when the provider did not tell it. */
export interface AccountState extends Partial<Pick<Channel, 'daily_limit' | 'messages_per_second'>> {
  problems: AccountProblem[];
}

/** Where to copy an inbound file from: a WhatsApp media id, or a Messenger URL. */
export type RemoteFile = Omit<MediaFile, 'id' | 'state'> & { source: string };

export interface ReceivedContent {
  kind: MessageKind;
  body: string;
  meta: MessageMeta;
  files: RemoteFile[];
  quotedExternalId: string | null;
}

interface ProviderEventBase {
  channelKind: ChannelKind;
  /** The channel's external id; for a template or account event, its owner's. */
  accountId: string;
  /** The provider's time, in milliseconds. */
  at: number;
}

export type ProviderEvent = ProviderEventBase &
  (
    | {
        type: 'message';
        /** `out` is an echo: the business wrote, from here or from Meta's own apps. */
        direction: 'in' | 'out';
        externalId: string;
        customer: Customer;
        groupId: string | null;
        /** No webhook gives it; it is looked up. */
        groupName?: string | null;
        content: ReceivedContent;
        /** Our own message id, when an echo carries it. */
        localId: string | null;
        /** Bots keep quiet: another app owns the thread, or this is a call. */
        standby: boolean;
      }
    | {
        type: 'status';
        externalId: string;
        status: ReportedStatus;
        /** The `reference` that the send carried. */
        reference: string | null;
        customer: CustomerAddress | null;
        error: { failure: FailureClass; message: string } | null;
      }
    | { type: 'watermark'; customer: CustomerAddress; status: 'delivered' | 'read'; upTo: number }
    | { type: 'reaction'; targetId: string; reactorId: string; emoji: string | null }
    | { type: 'edit'; targetId: string; body: string }
    | { type: 'revoke'; targetId: string }
    | {
        type: 'identity';
        externalId: string;
        previous: CustomerAddress;
        current: CustomerAddress;
        notice: string;
      }
    | { type: 'marketing'; customer: CustomerAddress; stopped: boolean }
    | {
        type: 'template';
        templateId: string;
        /** Null when the event only says that the template should be read again. */
        review: Pick<Template, 'approval' | 'rejection_reason'> | null;
      }
    | {
        type: 'account';
        /** Null when the event only says that the account should be checked again. */
        notice: { topic: HealthTopic; problems: AccountProblem[] } | null;
        /** Set when it is about only one of a business account's numbers. */
        phone: string | null;
      }
  );

type Detail<Event> = Event extends unknown ? Omit<Event, keyof ProviderEventBase> : never;
/** An event without its account and time. */
export type EventDetail = Detail<ProviderEvent>;

export interface OutgoingFile {
  id: string;
  mimeType: string;
  filename: string;
  size: number;
  voice?: boolean;
  open(): Readable;
  /** For Instagram, which fetches files itself. */
  publicUrl: string;
}

export interface TemplateValue {
  name: string;
  value: string;
}

export type TemplateHeader =
  | { kind: 'text'; variables: TemplateValue[] }
  | { kind: MediaKind; file: OutgoingFile }
  | { kind: 'location'; location: Place };

/** There is no variant for a note, so none can reach a provider. */
export type OutgoingContent =
  | { kind: 'text'; body: string; choices: { id: string; title: string }[] }
  | { kind: MediaKind; caption: string; file: OutgoingFile }
  | { kind: 'location'; location: Place }
  | { kind: 'contact'; contacts: ContactCard[] }
  | {
      kind: 'template';
      name: string;
      language: string;
      variables: TemplateValue[];
      header?: TemplateHeader;
      /** Only those that take a value. `index` counts all of the template's buttons. */
      buttons?: { type: 'url' | 'copy_code'; index: number; value: string }[];
    };

export interface OutgoingMessage {
  to: CustomerAddress;
  isGroup: boolean;
  content: OutgoingContent;
  quotedExternalId: string | null;
  /** Comes back in statuses and echoes, which can overtake the call's answer. */
  reference: string;
}

export interface Download {
  stream: Readable;
  mimeType: string;
  /** The provider's Content-Length and Content-Range, where it gave them. */
  length: string | undefined;
  range: string | undefined;
}

export interface AcceptedMessage {
  externalId: string;
  /** It has not left: the provider is judging its template's quality first, and a status will tell the result. */
  isHeld: boolean;
}

/** Every method rejects with a `ProviderError`. */
export interface MessagingProvider {
  /** The test call. It also finds the owning account and subscribes to its events. */
  connect(
    account: Omit<ProviderAccount, 'ownerId'>,
  ): Promise<{ ownerId: string; name: string; address: string }>;
  inspect(account: ProviderAccount): Promise<AccountState>;
  /** Subscribes again unless our own app is subscribed in full. Resolves to whether it had been dropped. */
  renewSubscription(account: ProviderAccount): Promise<boolean>;
  send(account: ProviderAccount, message: OutgoingMessage): Promise<AcceptedMessage>;
  markRead(account: ProviderAccount, customer: CustomerAddress, externalId: string): Promise<void>;
  /** `range` is an HTTP Range header. */
  download(account: ProviderAccount, source: string, range?: string): Promise<Download>;
  /** The name of a customer or group that webhooks leave out. */
  lookUpName(account: ProviderAccount, id: string): Promise<{ name: string | null; handle: string | null }>;
}

export type TemplateDraft = Pick<Template, 'name' | 'language' | 'category' | 'body'>;
export type ProviderTemplate = TemplateDraft &
  Pick<Template, 'parts' | 'approval' | 'rejection_reason'> & { externalId: string };

export interface TemplateProvider {
  list(account: ProviderAccount): Promise<ProviderTemplate[]>;
  create(account: ProviderAccount, draft: TemplateDraft): Promise<ProviderTemplate>;
  edit(account: ProviderAccount, externalId: string, draft: TemplateDraft): Promise<void>;
  remove(account: ProviderAccount, externalId: string, name: string): Promise<void>;
}
