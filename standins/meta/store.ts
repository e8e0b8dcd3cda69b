// The Meta stand-in's accounts, chats, templates and files, kept across restarts if it has a state file.
import { createHash, randomInt, randomUUID } from 'node:crypto';
import {
  createReadStream,
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type {
  Account,
  AccountRef,
  Chat,
  Customer,
  Group,
  PhoneMessage,
  StoredMedia,
  StoredTemplate,
} from './types';

const SAVE_DELAY_MS = 200;

interface Saved {
  accounts: Account[];
  subscribed: string[];
  chats: Chat[];
  templates: StoredTemplate[];
  media: StoredMedia[];
}

export function newId(): string {
  return `${randomInt(1e7, 1e8)}${randomInt(1e6, 1e7)}`;
}

export function digitsOf(phone: string): string {
  return phone.replace(/\D/g, '');
}

export function identify(account: Account, customer: Customer): Chat['customer'] {
  const phone = account.kind === 'whatsapp' && customer.phone ? digitsOf(customer.phone) : undefined;
  const digest = createHash('sha256').update(phone ?? `${account.kind}:${customer.handle ?? customer.name}`);
  const digits = digest.digest().readBigUInt64BE().toString();
  return {
    ...customer,
    phone,
    userId: customer.userId ?? (account.kind === 'whatsapp' ? `US.${digits}` : digits),
  };
}

export class Store {
  readonly accounts = new Map<string, Account>();
  /** The owners whose events go to the webhook. */
  readonly subscribed = new Set<string>();
  readonly subscribedFields = new Map<string, string[]>();
  readonly chats = new Set<Chat>();
  readonly templates = new Map<string, StoredTemplate>();
  readonly media = new Map<string, StoredMedia>();
  readonly messages = new Map<string, { chat: Chat; message: PhoneMessage }>();
  private readonly chatsByAddress = new Map<string, Chat>();
  private readonly mediaDir: string;
  private saveTimer: NodeJS.Timeout | undefined;

  constructor(private readonly stateFile: string | undefined) {
    this.mediaDir = stateFile ? `${stateFile}.media` : mkdtempSync(join(tmpdir(), 'team-inbox-standin-'));
    mkdirSync(this.mediaDir, { recursive: true });
    if (!stateFile || !existsSync(stateFile)) return;
    const saved: Saved = JSON.parse(readFileSync(stateFile, 'utf8'));
    for (const account of saved.accounts) this.accounts.set(account.id, account);
    for (const ownerId of saved.subscribed) this.subscribed.add(ownerId);
    for (const template of saved.templates) this.templates.set(template.id, template);
    for (const media of saved.media) this.media.set(media.id, media);
    for (const chat of saved.chats) {
      this.index(chat);
      for (const message of chat.messages) this.messages.set(message.id, { chat, message });
    }
  }

  account({ id }: AccountRef): Account {
    const account = this.accounts.get(id);
    if (!account) throw new Error(`The stand-in has no account ${id}`);
    return account;
  }

  /** By user id, group id or the digits of a phone. */
  findChat(account: AccountRef, address: string): Chat | undefined {
    return this.chatsByAddress.get(`${account.id}/${address}`);
  }

  chatWith(account: Account, person: Customer, group?: Group): Chat {
    const customer = identify(account, person);
    const id = group?.id ?? customer.userId;
    const chat = this.findChat(account, id) ?? {
      accountId: account.id,
      id,
      customer,
      group,
      lastInboundAt: 0,
      messages: [],
    };
    this.index(chat);
    return chat;
  }

  addMessage(chat: Chat, content: Omit<PhoneMessage, 'id'>): PhoneMessage {
    const prefix = this.account({ id: chat.accountId }).kind === 'whatsapp' ? 'wamid.' : 'm_';
    const message = { id: `${prefix}${randomUUID().replaceAll('-', '')}`, ...content };
    chat.messages.push(message);
    this.messages.set(message.id, { chat, message });
    this.changed();
    return message;
  }

  async addMedia(
    file: { id?: string; mimeType: string; filename?: string },
    content: Readable | Iterable<Uint8Array>,
  ): Promise<StoredMedia> {
    const { id = newId(), mimeType, filename = 'file' } = file;
    const output = createWriteStream(join(this.mediaDir, id));
    await pipeline(content, output);
    const media = { id, mimeType, filename, size: output.bytesWritten };
    this.media.set(id, media);
    this.changed();
    return media;
  }

  openMedia(media: StoredMedia): Readable {
    return createReadStream(join(this.mediaDir, media.id));
  }

  changed(): void {
    if (this.stateFile) this.saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
  }

  close(): void {
    if (this.stateFile) this.save();
    else rmSync(this.mediaDir, { recursive: true, force: true });
  }

  private index(chat: Chat): void {
    this.chats.add(chat);
    this.chatsByAddress.set(`${chat.accountId}/${chat.id}`, chat);
    if (!chat.group && chat.customer.phone)
      this.chatsByAddress.set(`${chat.accountId}/${chat.customer.phone}`, chat);
  }

  private save(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const saved: Saved = {
      accounts: [...this.accounts.values()],
      subscribed: [...this.subscribed],
      chats: [...this.chats],
      templates: [...this.templates.values()],
      media: [...this.media.values()],
    };
    writeFileSync(`${this.stateFile}.next`, JSON.stringify(saved));
    renameSync(`${this.stateFile}.next`, `${this.stateFile}`);
  }
}
