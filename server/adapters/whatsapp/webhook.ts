// Turns one entry of a WhatsApp webhook into events.
import type { ReportedStatus } from '@team-inbox/contract';
import { knownFailure, unlistedFailure } from '../graph/failures';
import { type Fields, fieldsOf, idOf, itemsOf, labelOf, phoneOf, textOf, timeOf } from '../graph/loose';
import type { Customer, CustomerAddress, EventDetail, ProviderEvent } from '../messaging';
import { accountDetail } from './accountEvents';
import { callContent, whatsappContent } from './incoming';
import { reviewOf } from './review';

/** The change's `contacts`, by user id and by phone. */
type Profiles = Map<string | null, Customer>;

const STATUSES = new Map<unknown, ReportedStatus>([
  ['sent', 'sent'],
  ['delivered', 'delivered'],
  ['read', 'read'],
  ['played', 'read'],
  ['failed', 'failed'],
]);

function addressOf(userId: unknown, phone: unknown): CustomerAddress | null {
  const address = { userId: idOf(userId), phone: phoneOf(phone) };
  return address.userId || address.phone ? address : null;
}

function profilesOf(value: Fields): Profiles {
  const profiles: Profiles = new Map();
  for (const contact of itemsOf(value.contacts)) {
    const address = addressOf(contact.user_id, contact.wa_id);
    if (!address) continue;
    const { name, username } = fieldsOf(contact.profile);
    const customer = { ...address, name: labelOf(name), handle: labelOf(username) };
    profiles.set(address.userId, customer).set(address.phone, customer);
  }
  profiles.delete(null);
  return profiles;
}

function customerOf(address: CustomerAddress, profiles: Profiles): Customer {
  const profile = profiles.get(address.userId) ?? profiles.get(address.phone);
  return {
    userId: address.userId ?? profile?.userId ?? null,
    phone: address.phone ?? profile?.phone ?? null,
    name: profile?.name ?? null,
    handle: profile?.handle ?? null,
  };
}

function identityChange(externalId: string, message: Fields, system: Fields): EventDetail | null {
  const previous = addressOf(system.previous_user_id, message.from);
  const current = addressOf(system.user_id, system.wa_id ?? system.new_wa_id);
  if (!previous || !current) return null;
  const notice = current.phone
    ? `The customer’s number changed to ${current.phone}.`
    : 'The customer moved to a new phone number.';
  return { type: 'identity', externalId, previous, current, notice };
}

function messageDetail(message: Fields, direction: 'in' | 'out', profiles: Profiles): EventDetail | null {
  const externalId = idOf(message.id);
  if (!externalId) return null;
  const part = fieldsOf(message[textOf(message.type)]);
  if (message.type === 'system') return identityChange(externalId, message, part);

  const targetId = idOf(part.original_message_id ?? part.message_id);
  if (targetId && message.type === 'revoke') return { type: 'revoke', targetId };
  if (targetId && message.type === 'edit') {
    const edited = fieldsOf(part.message);
    const { body, caption } = fieldsOf(edited[textOf(edited.type)]);
    if (typeof (body ?? caption) === 'string')
      return { type: 'edit', targetId, body: textOf(body ?? caption) };
  }

  const address =
    direction === 'in'
      ? addressOf(message.from_user_id, message.from)
      : addressOf(message.to_user_id, message.to);
  if (!address) return null;
  const customer = customerOf(address, profiles);
  if (message.type === 'reaction') {
    const reactorId = direction === 'in' ? (customer.userId ?? customer.phone ?? '') : 'business';
    return targetId ? { type: 'reaction', targetId, reactorId, emoji: labelOf(part.emoji, 32) } : null;
  }
  return {
    type: 'message',
    direction,
    externalId,
    customer,
    groupId: idOf(message.group_id),
    content: whatsappContent(message),
    localId: null,
    standby: false,
  };
}

/** Only a call's end says whether it was answered. */
function callDetail(call: Fields, profiles: Profiles): EventDetail | null {
  if (call.event !== 'terminate' || call.direction !== 'USER_INITIATED') return null;
  const detail = messageDetail(call, 'in', profiles);
  return detail?.type === 'message' ? { ...detail, content: callContent(call), standby: true } : null;
}

function statusDetail(report: Fields): EventDetail | null {
  const externalId = idOf(report.id);
  const status = STATUSES.get(report.status);
  if (!externalId || !status) return null;
  const cause = fieldsOf(itemsOf(report.errors)[0]);
  return {
    type: 'status',
    externalId,
    status,
    reference: idOf(report.biz_opaque_callback_data),
    customer:
      report.recipient_type === 'group' ? null : addressOf(report.recipient_user_id, report.recipient_id),
    error: status === 'failed' ? (knownFailure('whatsapp', cause) ?? unlistedFailure(cause)) : null,
  };
}

function marketingDetail({ user_id, wa_id, category, value }: Fields): EventDetail | null {
  const customer = addressOf(user_id, wa_id);
  if (!customer || (category ?? 'marketing_messages') !== 'marketing_messages') return null;
  if (value !== 'stop' && value !== 'resume' && value !== 'signup') return null;
  return { type: 'marketing', customer, stopped: value === 'stop' };
}

function templateDetail(value: Fields): EventDetail | null {
  const templateId = idOf(value.message_template_id);
  if (!templateId) return null;
  const { reason, recommendation } = fieldsOf(value.rejection_info);
  const explanation = [reason, recommendation, fieldsOf(value.other_info).description]
    .flatMap((sentence) => labelOf(sentence, 500) ?? [])
    .join(' ');
  return {
    type: 'template',
    templateId,
    review: reviewOf(textOf(value.event), explanation, textOf(value.reason)),
  };
}

export function whatsappEvents(entry: Fields, receivedAt: number): ProviderEvent[] {
  const events: ProviderEvent[] = [];
  const add = (accountId: string | null, time: unknown, detail: EventDetail | null): void => {
    if (!accountId || !detail) return;
    events.push({ channelKind: 'whatsapp', accountId, at: timeOf(time) ?? receivedAt, ...detail });
  };

  for (const change of itemsOf(entry.changes)) {
    const value = fieldsOf(change.value);
    const phoneId = idOf(fieldsOf(value.metadata).phone_number_id);
    const profiles = profilesOf(value);
    switch (change.field) {
      case 'messages':
        for (const item of itemsOf(value.messages))
          add(phoneId, item.timestamp, messageDetail(item, 'in', profiles));
        for (const item of itemsOf(value.statuses)) add(phoneId, item.timestamp, statusDetail(item));
        break;
      case 'smb_message_echoes':
        for (const item of itemsOf(value.message_echoes)) {
          add(phoneId, item.timestamp, messageDetail(item, 'out', profiles));
        }
        break;
      case 'calls':
        for (const item of itemsOf(value.calls)) add(phoneId, item.timestamp, callDetail(item, profiles));
        break;
      case 'user_preferences':
        for (const item of itemsOf(value.user_preferences))
          add(phoneId, item.timestamp, marketingDetail(item));
        break;
      case 'message_template_status_update':
      case 'message_template_components_update':
      case 'template_category_update':
        add(idOf(entry.id), entry.time, templateDetail(value));
        break;
      case 'account_update':
      case 'business_capability_update':
      case 'phone_number_quality_update':
        add(idOf(entry.id), entry.time, accountDetail(value));
        break;
    }
  }
  return events;
}
