// What a WhatsApp message holds, in the product's terms.
import type { ContactCard, MessageMeta } from '@team-inbox/contract';
import {
  type Fields,
  fieldsOf,
  idOf,
  itemsOf,
  labelOf,
  mimeTypeOf,
  numberOf,
  textOf,
  webLinkOf,
} from '../graph/loose';
import type { ReceivedContent, RemoteFile } from '../messaging';
import { formAnswers } from './formAnswers';

type Content = Pick<ReceivedContent, 'kind'> & Partial<ReceivedContent>;

const UNSUPPORTED: Content = { kind: 'unsupported' };

function media(kind: RemoteFile['kind'], part: Fields): Content {
  const source = idOf(part.id);
  const body = textOf(part.caption);
  if (!source) return { kind: 'unsupported', body };
  const filename = labelOf(part.filename, 255);
  const file = {
    kind,
    source,
    mime_type: mimeTypeOf(part.mime_type),
    ...(filename && { filename }),
    ...(part.voice === true && { voice: true }),
  };
  return { kind, body, files: [file] };
}

function place(part: Fields): Content {
  const latitude = numberOf(part.latitude) ?? Infinity;
  const longitude = numberOf(part.longitude) ?? Infinity;
  const name = labelOf(part.name, 1000);
  const address = labelOf(part.address, 1000);
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    return { kind: 'unsupported', body: [name, address].filter(Boolean).join('\n') };
  }
  const location = { latitude, longitude, ...(name && { name }), ...(address && { address }) };
  return { kind: 'location', meta: { location } };
}

function card(shared: Fields): ContactCard {
  const name = fieldsOf(shared.name);
  const phones = itemsOf(shared.phones).flatMap(({ phone, wa_id }) => labelOf(phone ?? wa_id) ?? []);
  const emails = itemsOf(shared.emails).flatMap(({ email }) => labelOf(email, 254) ?? []);
  const spelled =
    labelOf(name.formatted_name) ?? labelOf(`${textOf(name.first_name)} ${textOf(name.last_name)}`);
  return { name: spelled ?? phones[0] ?? emails[0] ?? '', phones, emails };
}

function choice(id: unknown, title: unknown): Content {
  const choiceId = idOf(id);
  return { kind: 'text', body: textOf(title), meta: choiceId ? { choice_id: choiceId } : {} };
}

function interactive(part: Fields): Content {
  const tapped = fieldsOf(part.button_reply ?? part.list_reply);
  if (tapped.title) return choice(tapped.id, tapped.title);
  if (part.call_permission_reply) {
    const allowed = fieldsOf(part.call_permission_reply).response === 'accept';
    return { kind: 'notice', body: `The customer ${allowed ? 'allowed' : 'declined'} calls from you.` };
  }
  if (!part.nfm_reply) return UNSUPPORTED;
  const reply = fieldsOf(part.nfm_reply);
  const { form, files } = formAnswers(textOf(reply.response_json));
  return { kind: 'form', body: form.length > 0 ? '' : textOf(reply.body), files, meta: { form } };
}

function order(part: Fields): Content {
  const listed = itemsOf(part.product_items);
  const items = listed.map((item) => ({
    product: textOf(item.product_retailer_id),
    quantity: numberOf(item.quantity) ?? 1,
    price: numberOf(item.item_price) ?? 0,
  }));
  const sum = items.reduce((total, item) => total + item.quantity * item.price, 0);
  // No currency has more than three decimals; rounding drops the noise of binary fractions.
  const total = numberOf(Number(sum.toFixed(3))) ?? 0;
  const currency = labelOf(listed[0]?.currency, 8) ?? '';
  return { kind: 'order', body: textOf(part.text), meta: { order: { items, total, currency } } };
}

function typedContent(message: Fields): Content {
  const { type } = message;
  const part = fieldsOf(message[textOf(type)]);
  switch (type) {
    case 'text': {
      const body = textOf(part.body);
      return body ? { kind: 'text', body } : UNSUPPORTED;
    }
    case 'image':
    case 'video':
    case 'audio':
    case 'document':
    case 'sticker':
      return media(type, part);
    case 'location':
      return place(part);
    case 'contacts': {
      const contacts = itemsOf(message.contacts).map(card);
      return contacts.length > 0 ? { kind: 'contact', meta: { contacts } } : UNSUPPORTED;
    }
    case 'interactive':
      return interactive(part);
    case 'button':
      return choice(part.payload, part.text ?? part.payload);
    case 'order':
      return order(part);
    case 'request_welcome':
      return { kind: 'notice', body: 'The customer opened this chat.' };
    default:
      return UNSUPPORTED;
  }
}

export function whatsappContent(message: Fields): ReceivedContent {
  const { kind, body = '', files = [], meta: own } = typedContent(message);
  const context = fieldsOf(message.context);
  const meta: MessageMeta = { ...own };
  if (context.forwarded === true || context.frequently_forwarded === true) meta.forwarded = true;
  const productId = labelOf(fieldsOf(context.referred_product).product_retailer_id);
  if (productId) meta.products = [{ id: productId }];
  if (message.referral) {
    const ad = fieldsOf(message.referral);
    const url = webLinkOf(ad.source_url);
    meta.ad = { headline: labelOf(ad.headline ?? ad.body, 300) ?? '', ...(url && { url }) };
  }
  return { kind, body, files, meta, quotedExternalId: idOf(context.id) };
}

/** A call that other software answered is only noted. One that nobody answered needs a reply. */
export function callContent({ duration }: Fields): ReceivedContent {
  const wasAnswered = Boolean(numberOf(duration));
  const body = wasAnswered ? 'The customer called, and was answered.' : 'Missed call';
  return { kind: wasAnswered ? 'notice' : 'call', body, files: [], meta: {}, quotedExternalId: null };
}
