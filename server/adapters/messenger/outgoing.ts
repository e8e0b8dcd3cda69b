// An outgoing message as the Send API of Messenger and Instagram wants it.
import type { ChannelKind, ContactCard, Place } from '@team-inbox/contract';
import { titlesFit, withNumberedChoices } from '../graph/choices';
import { formPayload, jsonPayload, type Payload } from '../graph/exchange';
import { type OutgoingContent, type OutgoingMessage, ProviderError } from '../messaging';

function placeText({ latitude, longitude, name, address }: Place): string {
  const link = `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}`;
  return [name, address, link].filter(Boolean).join('\n');
}

function cardText({ name, phones, emails }: ContactCard): string {
  return [name, ...phones, ...emails].join('\n');
}

function messageOf(kind: ChannelKind, content: OutgoingContent): object {
  switch (content.kind) {
    case 'text': {
      const { body, choices } = content;
      if (!titlesFit(choices, 13, 20)) return { text: withNumberedChoices(body, choices) };
      const replies = choices.map(({ id, title }) => ({ content_type: 'text', title, payload: id }));
      return { text: body, quick_replies: replies };
    }
    case 'location':
      return { text: placeText(content.location) };
    case 'contact':
      return { text: content.contacts.map(cardText).join('\n\n') };
    case 'template':
      throw new ProviderError('rejected', 'Templates work only on WhatsApp.');
    default: {
      const type = content.kind === 'document' ? 'file' : content.kind;
      return { attachment: { type, payload: kind === 'instagram' ? { url: content.file.publicUrl } : {} } };
    }
  }
}

export function messengerPayload(kind: ChannelKind, outgoing: OutgoingMessage): Payload {
  const { to, content, quotedExternalId, reference } = outgoing;
  const recipient = { id: to.userId };
  const message = { ...messageOf(kind, content), ...(kind === 'facebook' && { metadata: reference }) };
  if (kind === 'facebook' && 'file' in content) {
    const fields = {
      recipient: JSON.stringify(recipient),
      messaging_type: 'RESPONSE',
      message: JSON.stringify(message),
      ...(quotedExternalId && { reply_to: JSON.stringify({ mid: quotedExternalId }) }),
    };
    return formPayload(fields, 'filedata', content.file);
  }
  return jsonPayload({
    recipient,
    messaging_type: 'RESPONSE',
    message,
    ...(quotedExternalId && { reply_to: { mid: quotedExternalId } }),
  });
}
