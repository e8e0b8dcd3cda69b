// Meta's webhook: its signature, and its body as events.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { fieldsOf, itemsOf } from './graph/loose';
import type { ProviderEvent } from './messaging';
import { messengerEvents } from './messenger/webhook';
import { whatsappEvents } from './whatsapp/webhook';

export function isSignedWith(raw: Buffer, header: string | undefined, secret: string): boolean {
  const given = /^sha256=([0-9a-f]{64})$/i.exec(header ?? '')?.[1];
  if (!given || !secret) return false;
  return timingSafeEqual(Buffer.from(given, 'hex'), createHmac('sha256', secret).update(raw).digest());
}

/**
 * Never throws, and skips only an item that names no account, person or message.
 * `receivedAt` stands in for a time that is missing or absurd.
 */
export function parseMetaWebhook(body: unknown, receivedAt: number = Date.now()): ProviderEvent[] {
  const { object, entry } = fieldsOf(body);
  return itemsOf(entry).flatMap((item) => {
    if (object === 'whatsapp_business_account') return whatsappEvents(item, receivedAt);
    if (object === 'page') return messengerEvents('facebook', item, receivedAt);
    return object === 'instagram' ? messengerEvents('instagram', item, receivedAt) : [];
  });
}
