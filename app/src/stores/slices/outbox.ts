// What the member has written and the server does not have yet.
import type { MediaKind, sendMessageBody } from '@team-inbox/contract';
import type { z } from 'zod';

export type MessageInput = Omit<z.input<typeof sendMessageBody>, 'client_id'>;

export interface NoteInput {
  body: string;
  mention_ids?: string[];
}

export interface Attachment {
  /** The picker's file, which may be gone by the next launch. */
  uri: string;
  name: string;
  mime_type: string;
  size: number;
  /** It was recorded in the composer. */
  voice?: boolean;
  /** Names the device's own copy. Without it, the outbox makes one under the entry's client id. */
  copy_id?: string;
}

export interface StagedFile {
  kind: MediaKind;
  file: Attachment;
}

export type OutgoingContent =
  { type: 'message'; input: MessageInput; file?: Attachment } | { type: 'note'; input: NoteInput };

export type Outgoing = OutgoingContent & {
  client_id: string;
  conversation_id: string;
  created_at: string;
  /** Its place in line, which holds even if the clock is set back. */
  order: number;
  /** Set once the server has refused it. It then waits to be retried or discarded. */
  refusal: { code: string; message: string; field?: string } | null;
};

export interface Draft {
  /** What the field shows. */
  text: string;
  /** The composer writes a note, until the member switches that off. */
  note?: boolean;
  /** The reply's words while a note is shown, and the note's while the reply is. */
  other_text?: string;
  reply_to_id?: string;
  mention_ids?: string[];
  send_at?: string;
  /** The next message is a holding answer. */
  needs_reply?: boolean;
  files?: readonly StagedFile[];
}

export interface OutboxSlice {
  /** In sending order. */
  outbox: readonly Outgoing[];
  /** From 0 to 1, by client id. */
  uploadProgress: ReadonlyMap<string, number>;
  drafts: ReadonlyMap<string, Draft>;
}

export const emptyOutbox: OutboxSlice = { outbox: [], uploadProgress: new Map(), drafts: new Map() };
