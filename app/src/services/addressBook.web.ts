// One person from the address book, in the phone browsers that have the Contact Picker API.
import type { ContactCard } from '@team-inbox/contract';

type Field = 'name' | 'tel' | 'email';
const { contacts } = navigator as {
  contacts?: { select(fields: Field[]): Promise<Record<Field, string[]>[]> };
};

export const hasAddressBook: boolean = contacts !== undefined;

export async function pickAddressBookContact(): Promise<ContactCard | null> {
  const [person] = (await contacts?.select(['name', 'tel', 'email'])) ?? [];
  return person ? { name: person.name[0] ?? '', phones: person.tel, emails: person.email } : null;
}
