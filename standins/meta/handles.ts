// How tests, the demo and the customer's page drive the Meta stand-in.
import { randomBytes } from 'node:crypto';
import type { Traffic } from './routes';
import { readChat, reportStatus } from './statuses';
import { digitsOf, identify, newId } from './store';
import { editElsewhere, reviewTemplate } from './templates';
import type {
  Account,
  AccountKind,
  AccountRef,
  Chat,
  Customer,
  CustomerContent,
  DeliveryStatus,
  Fault,
  Group,
  MetaSettings,
  PhoneMessage,
  RecordedCall,
  StoredMedia,
  StoredTemplate,
} from './types';
import { announceAccountChange, announceEnforcement, type World } from './world';
import {
  callAsCustomer,
  type WriteOptions,
  type Written,
  writeAsCustomer,
  writeFromBusinessApp,
} from './writing';

type AccountOptions = Partial<Omit<Account, 'kind'>>;

interface TemplateOptions extends Partial<Omit<StoredTemplate, 'ownerId' | 'name'>> {
  name: string;
  body: string;
}

function newCredential(): string {
  return `EAA${randomBytes(12).toString('hex')}`;
}

export class MetaStandin {
  readonly settings: MetaSettings;
  /** Every call that reached the Graph API, oldest first, failed ones too. */
  readonly calls: RecordedCall[];

  constructor(
    private readonly world: World,
    private readonly traffic: Traffic,
  ) {
    this.settings = world.settings;
    this.calls = traffic.calls;
  }

  addWhatsAppNumber(options: AccountOptions = {}): Account {
    const address = `+1 555-010-${String(this.world.store.accounts.size + 1).padStart(4, '0')}`;
    return this.addAccount('whatsapp', { ownerId: newId(), address, ...options });
  }

  addPage(options: AccountOptions = {}): Account {
    const id = options.id ?? newId();
    return this.addAccount('facebook', { ...options, id, ownerId: id });
  }

  addInstagramAccount(options: AccountOptions = {}): Account {
    return this.addAccount('instagram', options);
  }

  /** A template made outside the product, approved unless `status` says otherwise. */
  addTemplate(account: AccountRef, { body, ...options }: TemplateOptions): StoredTemplate {
    const template = {
      id: newId(),
      ownerId: this.world.store.account(account).ownerId,
      language: 'en_US',
      category: 'UTILITY',
      status: 'APPROVED',
      rejected_reason: 'NONE',
      ...options,
      components: [{ type: 'BODY', text: body }, ...(options.components ?? [])],
    };
    this.world.store.templates.set(template.id, template);
    this.world.store.changed();
    return template;
  }

  addMedia(file: {
    id?: string;
    mimeType: string;
    filename?: string;
    bytes: Uint8Array;
  }): Promise<StoredMedia> {
    return this.world.store.addMedia(file, [file.bytes]);
  }

  async mediaBytes(media: StoredMedia): Promise<Buffer> {
    return Buffer.concat(await this.world.store.openMedia(media).toArray());
  }

  /** Resolves once the webhook's first try is answered. */
  write(
    account: AccountRef,
    customer: Customer,
    content: string | CustomerContent,
    options: WriteOptions = {},
  ): Promise<Written> {
    const typed: CustomerContent = typeof content === 'string' ? { kind: 'text', body: content } : content;
    return writeAsCustomer(this.world, this.world.store.account(account), customer, typed, options);
  }

  call(account: AccountRef, customer: Customer, answeredSeconds?: number): Promise<void> {
    return callAsCustomer(this.world, this.world.store.account(account), customer, answeredSeconds);
  }

  /** The link to a message's file dies. */
  expireMedia(messageId: string): void {
    const { store } = this.world;
    store.media.delete(store.messages.get(messageId)?.message.media?.id ?? '');
  }

  /** The business answers from Meta's own app, which reaches the product as an echo. */
  echo(
    account: AccountRef,
    customer: Customer,
    body: string,
    at: number = this.world.now(),
  ): Promise<Written> {
    return writeFromBusinessApp(this.world, this.world.store.account(account), customer, body, at);
  }

  /** Signs and posts any body, once. Resolves to the HTTP status. */
  postWebhook(body: object | Buffer, secret?: string): Promise<number> {
    return this.world.webhooks.post(body, secret);
  }

  /** What the business has sent to this customer or group, oldest first. */
  received(account: AccountRef, who: Customer | Group): PhoneMessage[] {
    return this.chatOf(account, who)?.messages.filter(({ from }) => from === 'business') ?? [];
  }

  /** The customer opens the chat, which reports its messages as read. */
  async read(account: AccountRef, who: Customer | Group): Promise<void> {
    const chat = this.chatOf(account, who);
    if (chat) await readChat(this.world, chat);
  }

  /** `code` is Meta's reason for a `failed`. */
  sendStatus(messageId: string, status: DeliveryStatus, code?: number): Promise<number> {
    return reportStatus(this.world, messageId, status, code);
  }

  reviewTemplate(
    id: string,
    event: 'APPROVED' | 'REJECTED' | 'PAUSED' | 'DISABLED',
    explanation?: string,
  ): Promise<number> {
    return reviewTemplate(this.world, id, event, explanation);
  }

  /** Replaces all of a template's components, as an edit in WhatsApp Manager does. */
  editTemplate(id: string, components: StoredTemplate['components']): Promise<number> {
    return editElsewhere(this.world, id, components);
  }

  callsOf(action: RecordedCall['action']): RecordedCall[] {
    return this.calls.filter((call) => call.action === action);
  }

  failNext(
    fault: Fault,
    { times = 1, action = 'send' }: { times?: number; action?: RecordedCall['action'] | 'any' } = {},
  ): void {
    this.traffic.faults.push({ fault, times, action });
  }

  clearFaults(): void {
    this.traffic.faults.length = 0;
  }

  /** Returns the credential that replaces it. */
  revokeCredential(account: AccountRef): string {
    const { store } = this.world;
    const revoked = store.account(account).credential;
    const credential = newCredential();
    for (const one of store.accounts.values()) if (one.credential === revoked) one.credential = credential;
    store.changed();
    return credential;
  }

  /** Changes what Meta says of a number when asked. No webhook tells of it. */
  changeAccount(account: AccountRef, changes: Pick<Account, 'standing' | 'health'>): void {
    Object.assign(this.world.store.account(account), changes);
    this.world.store.changed();
  }

  /** A webhook about a WhatsApp business account, under a field such as `account_update`. */
  announce(account: AccountRef, field: string, value: object): Promise<number> {
    return announceAccountChange(this.world, this.world.store.account(account), field, value);
  }

  enforcePolicy(page: AccountRef, action: string, reason?: string): Promise<number> {
    return announceEnforcement(this.world, this.world.store.account(page), { action, reason });
  }

  unsubscribe(account: AccountRef): void {
    this.world.store.subscribed.delete(this.world.store.account(account).ownerId);
    this.world.store.changed();
  }

  /** Resolves once every webhook under way, automatic statuses and reviews included, has had its 200. */
  settled(): Promise<void> {
    return this.world.webhooks.settled();
  }

  private addAccount(kind: AccountKind, options: AccountOptions): Account {
    const account = {
      kind,
      id: newId(),
      ownerId: newId(),
      credential: newCredential(),
      name: 'Sample business',
      address: 'samplebusiness',
      ...options,
    };
    this.world.store.accounts.set(account.id, account);
    this.world.store.changed();
    return { ...account };
  }

  private chatOf(ref: AccountRef, who: Customer | Group): Chat | undefined {
    const { store } = this.world;
    const account = store.account(ref);
    if ('subject' in who) return store.findChat(account, who.id);
    return (
      store.findChat(account, identify(account, who).userId) ??
      store.findChat(account, digitsOf(who.phone ?? ''))
    );
  }
}
