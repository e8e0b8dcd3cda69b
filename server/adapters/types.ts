// The outside world, one interface each.

import type { Readable } from 'node:stream';
import type { ChannelKind, PushState } from '@team-inbox/contract';
import type { MessagingProvider, TemplateProvider } from './messaging';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
  close(): void;
}

export interface Push {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  badge: number;
  sound: boolean;
  /** Pushes with one key replace each other on the device. Those sent together share their title and data. */
  collapseKey: string;
  data: Record<string, string>;
}

export interface PushOutcome {
  token: string;
  state: PushState;
  error?: string;
}

export interface PushGateway {
  /** Never rejects. A token has one outcome for each request that it was in. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}

export interface FaqAnswerer {
  /** Null when the FAQ does not answer the question. Rejects on an error or a timeout. */
  answer(faq: string, question: string): Promise<string | null>;
}

/** Files are named by UUID and grouped by workspace. */
export interface FileStore {
  /** Resolves to the size once the file is durable. A stream that fails leaves nothing behind. */
  save(workspaceId: string, id: string, content: Readable): Promise<number>;
  open(workspaceId: string, id: string, range?: { start: number; end: number }): Readable;
  remove(workspaceId: string, id: string): Promise<void>;
  removeWorkspace(workspaceId: string): Promise<void>;
}

export interface Adapters {
  messaging: Record<ChannelKind, MessagingProvider>;
  templates: TemplateProvider;
  mail: Mailer;
  files: FileStore;
  /** Null when the operator has given no address. */
  push: PushGateway | null;
  ai: FaqAnswerer | null;
}
