// What search finds a contact, a message and a note by.
import type { Contact, Message, Note } from '@team-inbox/contract';
import { phoneWords, storedWords } from '../searchText';

/** Everything that a message's bubble shows in words. */
export function messageText({ body, meta }: Pick<Message, 'body' | 'meta'>): string {
  return [
    body,
    meta.files?.map((file) => file.filename),
    meta.location?.name,
    meta.location?.address,
    meta.contacts?.flatMap((card) => [card.name, ...card.phones, ...card.emails]),
    meta.order?.items.map((item) => item.product),
    meta.products?.flatMap(({ id, title }) => [title, id]),
    meta.template?.header,
    meta.form?.map((answer) => answer.value),
    meta.ad?.headline,
  ]
    .flat()
    .filter(Boolean)
    .join(' · ');
}

/** These three give words with spaces between them. */
export function messageSearch(message: Pick<Message, 'body' | 'meta'>): string | null {
  // One broadcast would otherwise match in every chat it went to.
  if (message.meta.source === 'broadcast') return null;
  return storedWords(messageText(message)).join(' ') || null;
}

export function noteSearch({ body }: Pick<Note, 'body'>): string | null {
  return storedWords(body).join(' ') || null;
}

export function contactSearch(
  contact: Pick<Contact, 'name' | 'handle' | 'phone' | 'tags' | 'custom'>,
): string {
  const { name, handle, phone, tags, custom } = contact;
  const text = [name, handle, ...tags, ...Object.values(custom)].join('\n');
  return [...storedWords(text), ...(phone ? phoneWords(phone) : [])].join(' ');
}
