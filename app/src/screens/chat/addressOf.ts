// Where a chat's replies go, as it is shown under the contact's name.
import type { Conversation } from '@team-inbox/contract';
import { t } from '../../locales';

/** Null when the name says it already. */
export function addressOf({ contact, customer_phone, is_group }: Conversation): string | null {
  const address = is_group ? t('chat.header.group') : (customer_phone ?? contact.phone ?? contact.handle);
  return address === contact.name ? null : address;
}
