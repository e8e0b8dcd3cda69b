// What every part of the Meta stand-in shares, and the envelopes that its webhooks travel in.
import { digitsOf, type Store } from './store';
import type { Account, Chat, MetaSettings, StoredMedia } from './types';
import type { Webhooks } from './webhooks';

const WINDOW_MS = 24 * 3_600_000;

export interface World {
  store: Store;
  webhooks: Webhooks;
  settings: MetaSettings;
  now(): number;
  /** Where the stand-in listens. */
  origin(): string;
}

export function seconds(time: number): string {
  return String(Math.floor(time / 1000));
}

export function isWindowClosed(world: World, chat: Chat | undefined): boolean {
  return world.settings.enforceWindow && world.now() - (chat?.lastInboundAt ?? 0) >= WINDOW_MS;
}

/** Messenger's links need no token, while WhatsApp's do. */
export function mediaUrl(world: World, media: StoredMedia, access: 'open' | 'guarded'): string {
  return `${world.origin()}/cdn/${access}/${media.id}/${encodeURIComponent(media.filename)}`;
}

export function whatsappContact({ name, handle, phone, userId }: Chat['customer']): object {
  return { profile: { name, username: handle }, wa_id: phone, user_id: userId };
}

/** Nothing arrives for an account that no app has subscribed to. */
async function announce(world: World, account: Account, object: string, entry: object): Promise<number> {
  if (!world.store.subscribed.has(account.ownerId)) return 0;
  return world.webhooks.deliver({ object, entry: [entry] }, account.appSecret);
}

export function announceAccountChange(
  world: World,
  account: Account,
  field: string,
  value: object,
): Promise<number> {
  const entry = { id: account.ownerId, time: Number(seconds(world.now())), changes: [{ field, value }] };
  return announce(world, account, 'whatsapp_business_account', entry);
}

export function announceOnNumber(
  world: World,
  account: Account,
  field: string,
  value: object,
): Promise<number> {
  const metadata = { display_phone_number: digitsOf(account.address), phone_number_id: account.id };
  return announceAccountChange(world, account, field, { messaging_product: 'whatsapp', metadata, ...value });
}

/** `action` is `warning`, `block` or `unblock`. Only an app that asked for such events gets them. */
export async function announceEnforcement(
  world: World,
  page: Account,
  enforcement: { action: string; reason?: string },
): Promise<number> {
  if (!world.store.subscribedFields.get(page.ownerId)?.includes('messaging_policy_enforcement')) return 0;
  const event = { recipient: { id: page.id }, timestamp: world.now(), policy_enforcement: enforcement };
  return announce(world, page, 'page', { id: page.id, time: world.now(), messaging: [event] });
}

export function announceOnPage(
  world: World,
  chat: Chat,
  from: 'customer' | 'business',
  event: { timestamp: number; [key: string]: unknown },
): Promise<number> {
  const account = world.store.account({ id: chat.accountId });
  const [sender, recipient] = from === 'customer' ? [chat.id, account.id] : [account.id, chat.id];
  const messaging = [{ sender: { id: sender }, recipient: { id: recipient }, ...event }];
  const entry = { id: account.id, time: world.now(), messaging };
  return announce(world, account, account.kind === 'facebook' ? 'page' : 'instagram', entry);
}
