// An outgoing message as the WhatsApp Cloud API wants it.
import type { ContactCard, MediaKind } from '@team-inbox/contract';
import { titlesFit, withNumberedChoices } from '../graph/choices';
import type { OutgoingContent, OutgoingMessage, TemplateHeader, TemplateValue } from '../messaging';

type Content<Kind> = Extract<OutgoingContent, { kind: Kind }>;

const BUTTON_BODY_CHARS = 1024;

function textBody({ body, choices }: Content<'text'>, isGroup: boolean): object {
  if (!isGroup && titlesFit(choices, 3, 20) && body.length <= BUTTON_BODY_CHARS) {
    const buttons = choices.map(({ id, title }) => ({ type: 'reply', reply: { id, title } }));
    return {
      type: 'interactive',
      interactive: { type: 'button', body: { text: body }, action: { buttons } },
    };
  }
  if (!isGroup && titlesFit(choices, 10, 24)) {
    const action = {
      button: 'Choose',
      sections: [{ rows: choices.map(({ id, title }) => ({ id, title })) }],
    };
    return { type: 'interactive', interactive: { type: 'list', body: { text: body }, action } };
  }
  return { type: 'text', text: { body: withNumberedChoices(body, choices), preview_url: true } };
}

function mediaBody({ kind, caption, file }: Content<MediaKind>, id: string | null): object {
  return {
    type: kind,
    [kind]: {
      id,
      ...(caption && kind !== 'audio' && { caption }),
      ...(kind === 'document' && { filename: file.filename }),
      ...(file.voice && file.mimeType === 'audio/ogg' && { voice: true }),
    },
  };
}

function cardBody({ name, phones, emails }: ContactCard): object {
  return {
    name: { formatted_name: name, first_name: name },
    phones: phones.map((phone) => ({ phone })),
    emails: emails.map((email) => ({ email })),
  };
}

function textParameter({ name, value }: TemplateValue): object {
  return { type: 'text', text: value, ...(!/^\d+$/.test(name) && { parameter_name: name }) };
}

function headerParameters(header: TemplateHeader, mediaId: string | null): object[] {
  if (header.kind === 'text') return header.variables.map(textParameter);
  if (header.kind === 'location') return [{ type: 'location', location: header.location }];
  return [mediaBody({ ...header, caption: '' }, mediaId)];
}

function buttonParameter(type: 'url' | 'copy_code', value: string): object {
  if (type === 'copy_code') return { type: 'coupon_code', coupon_code: value };
  // A link cannot hold spaces or accents as they are.
  return { type: 'text', text: value.toWellFormed().replace(/[^!-~]+/g, encodeURIComponent) };
}

function templateBody(content: Content<'template'>, mediaId: string | null): object {
  const { name, language, variables, header, buttons = [] } = content;
  const components = [
    { type: 'header', parameters: header ? headerParameters(header, mediaId) : [] },
    { type: 'body', parameters: variables.map(textParameter) },
    ...buttons.map(({ type, index, value }) => ({
      type: 'button',
      sub_type: type,
      index,
      parameters: [buttonParameter(type, value)],
    })),
  ].filter(({ parameters }) => parameters.length > 0);
  const template = { name, language: { code: language }, ...(components.length > 0 && { components }) };
  return { type: 'template', template };
}

function contentBody({ content, isGroup }: OutgoingMessage, mediaId: string | null): object {
  switch (content.kind) {
    case 'text':
      return textBody(content, isGroup);
    case 'location':
      return { type: 'location', location: content.location };
    case 'contact':
      return { type: 'contacts', contacts: content.contacts.map(cardBody) };
    case 'template':
      return templateBody(content, mediaId);
    default:
      return mediaBody(content, mediaId);
  }
}

function addressBody({ to, isGroup }: OutgoingMessage): object {
  if (isGroup) return { recipient_type: 'group', to: to.userId };
  // A phone number takes every kind of template, which a user id does not.
  return { recipient_type: 'individual', ...(to.phone ? { to: to.phone } : { recipient: to.userId }) };
}

export function whatsappMessageBody(message: OutgoingMessage, mediaId: string | null): object {
  return {
    messaging_product: 'whatsapp',
    ...addressBody(message),
    ...contentBody(message, mediaId),
    ...(message.quotedExternalId && { context: { message_id: message.quotedExternalId } }),
    biz_opaque_callback_data: message.reference,
  };
}
