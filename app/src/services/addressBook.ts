// One person from the phone's address book.
import type { ContactCard } from '@team-inbox/contract';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { requireGranted } from './permissions';

export const hasAddressBook: boolean = true;

/** Null if nobody was picked. */
export async function pickAddressBookContact(): Promise<ContactCard | null> {
  requireGranted('contacts', await requestPermissionsAsync());
  const person = await Contact.presentPicker();
  if (!person) return null;
  const [name, phones, emails] = await Promise.all([
    person.getFullName(),
    person.getPhones(),
    person.getEmails(),
  ]);
  return {
    name: name ?? '',
    phones: phones.flatMap((phone) => phone.number || []),
    emails: emails.flatMap((email) => email.address || []),
  };
}
