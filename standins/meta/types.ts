// What the Meta stand-in keeps, and what its handles take.

export type AccountKind = 'whatsapp' | 'facebook' | 'instagram';
type FileKind = 'image' | 'video' | 'audio' | 'document' | 'sticker';
export type DeliveryStatus = 'sent' | 'delivered' | 'read' | 'failed';

export interface Account {
  kind: AccountKind;
  /** The phone number, Page or Instagram account. */
  id: string;
  /** The WhatsApp business account, or the Page. */
  ownerId: string;
  credential: string;
  name: string;
  /** The display number, or the Instagram username. */
  address: string;
  /** Signs this account's webhooks in place of the stand-in's own secret. */
  appSecret?: string;
  /** Meta's own fields of a WhatsApp number, such as `quality_rating`, in place of a healthy one's. */
  standing?: Record<string, unknown>;
  /** What `health_status` says of its business account, such as `can_send_message` and `errors`. */
  health?: Record<string, unknown>;
}

export type AccountRef = Pick<Account, 'id'>;

/** The same phone, or else the same handle or name, is always the same person. */
export interface Customer {
  name: string;
  phone?: string;
  handle?: string;
  userId?: string;
}

export interface Group {
  id: string;
  subject: string;
}

export interface Choice {
  id: string;
  title: string;
}

export type CustomerContent =
  | { kind: 'text'; body: string }
  | { kind: FileKind; bytes: Uint8Array; mimeType: string; filename?: string; caption?: string }
  | { kind: 'location'; latitude: number; longitude: number; name?: string; address?: string }
  | { kind: 'contact'; name: string; phone: string }
  | ({ kind: 'choice' } & Choice)
  | { kind: 'reaction'; targetId: string; emoji?: string }
  /** Any other message: these keys are merged into Meta's message object. */
  | { kind: 'raw'; fields: Record<string, unknown> };

export interface StoredMedia {
  id: string;
  mimeType: string;
  filename: string;
  size: number;
}

/** A message as the customer's phone shows it. */
export interface Shown {
  kind: string;
  body: string;
  media?: StoredMedia;
  choices?: Choice[];
  quotedId?: string;
}

export interface PhoneMessage extends Shown {
  id: string;
  from: 'customer' | 'business';
  at: number;
  /** For a customer's message, `read` means that the business sent its read mark. */
  status: 'accepted' | DeliveryStatus;
  senderName?: string;
  reference?: string;
}

export interface Chat {
  accountId: string;
  /** The customer's user id, or the group's id. */
  id: string;
  customer: Customer & { userId: string };
  group?: Group;
  lastInboundAt: number;
  messages: PhoneMessage[];
}

export interface StoredTemplate {
  id: string;
  ownerId: string;
  name: string;
  language: string;
  category: string;
  status: string;
  rejected_reason: string;
  components: { type: string; text?: string; [key: string]: unknown }[];
}

export interface RecordedCall {
  /** What the call was for. `send` is a message, `read` a read mark, and `check` reads the account. */
  action: 'send' | 'read' | 'upload' | 'download' | 'subscribe' | 'template' | 'check' | 'lookup';
  method: string;
  /** Without the version, such as `/100000000000001/messages`. */
  path: string;
  query: Record<string, string>;
  body: Record<string, unknown>;
  credential: string | null;
}

/** `drop` acts and then cuts the connection; `hang` neither acts nor answers. With `acts`, the error is a lie. */
export type Fault =
  { code: number; subcode?: number; status?: number; acts?: boolean } | { status: number } | 'hang' | 'drop';

export interface MetaSettings {
  /** Report sent and delivered by itself, and read once the customer's page shows the chat. */
  autoStatuses: boolean;
  /** Review a template a moment after it is submitted. One that says "reject me" is rejected. */
  autoReview: boolean;
  /** Switch off when the customer's messages were posted to the server without the stand-in. */
  enforceWindow: boolean;
  /** Answer that each template is held for a quality check. Use it with `autoStatuses` off. */
  holdTemplates?: boolean;
}
