// Turns one entry of a Messenger or Instagram webhook into events.
import { type Fields, fieldsOf, idOf, itemsOf, labelOf, textOf, timeOf } from '../graph/loose';
import type { EventDetail, ProviderEvent } from '../messaging';
import { enforcementDetails } from './enforcement';
import { messengerContent } from './incoming';

/** A tap on a button reads as a message that holds its title. */
function postbackMessage(event: Fields, userId: string): Fields {
  const { mid, title, payload, referral } = fieldsOf(event.postback);
  return {
    mid: mid ?? `postback:${userId}:${textOf(event.timestamp)}`,
    text: title || payload,
    quick_reply: { payload },
    referral,
  };
}

function receipts(userId: string, status: 'delivered' | 'read', receipt: Fields): EventDetail[] {
  const customer = { userId, phone: null };
  const details: EventDetail[] = [receipt.mid, receipt.mids]
    .flat()
    .flatMap((mid) => idOf(mid) ?? [])
    .map((externalId) => ({ type: 'status', externalId, status, reference: null, customer, error: null }));
  const upTo = timeOf(receipt.watermark);
  if (upTo) details.push({ type: 'watermark', customer, status, upTo });
  return details;
}

function detailsOf(event: Fields, standby: boolean): EventDetail[] {
  const enforcement = event.policy_enforcement ?? event['policy-enforcement'];
  if (enforcement) return enforcementDetails(fieldsOf(enforcement));
  const isEcho = fieldsOf(event.message).is_echo === true;
  const userId = idOf(fieldsOf(isEcho ? event.recipient : event.sender).id);
  if (!userId) return [];
  if (event.delivery) return receipts(userId, 'delivered', fieldsOf(event.delivery));
  if (event.read) return receipts(userId, 'read', fieldsOf(event.read));

  const part = event.postback
    ? postbackMessage(event, userId)
    : fieldsOf(event.message ?? event.reaction ?? event.message_edit);
  const mid = idOf(part.mid);
  if (!mid) return [];
  if (part.is_deleted === true) return [{ type: 'revoke', targetId: mid }];
  if (event.message || event.postback) {
    return [
      {
        type: 'message',
        direction: isEcho ? 'out' : 'in',
        externalId: mid,
        customer: { userId, phone: null, name: null, handle: null },
        groupId: null,
        content: messengerContent(part),
        localId: isEcho ? idOf(part.metadata) : null,
        standby,
      },
    ];
  }
  if (event.reaction) {
    const emoji = part.action === 'unreact' ? null : labelOf(part.emoji, 32);
    return [{ type: 'reaction', targetId: mid, reactorId: userId, emoji }];
  }
  return typeof part.text === 'string' ? [{ type: 'edit', targetId: mid, body: textOf(part.text) }] : [];
}

export function messengerEvents(
  channelKind: 'facebook' | 'instagram',
  entry: Fields,
  receivedAt: number,
): ProviderEvent[] {
  const accountId = idOf(entry.id);
  if (!accountId) return [];
  const eventsOf = (items: unknown, standby: boolean): ProviderEvent[] =>
    itemsOf(items).flatMap((event) => {
      const at = timeOf(event.timestamp) ?? timeOf(entry.time) ?? receivedAt;
      return detailsOf(event, standby).map((detail) => ({ channelKind, accountId, at, ...detail }));
    });
  return eventsOf(entry.messaging, false).concat(eventsOf(entry.standby, true));
}
