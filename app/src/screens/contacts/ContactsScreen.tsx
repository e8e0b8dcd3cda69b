// Every contact, searchable and filtered by tags.
import { api, LIMITS } from '@team-inbox/contract';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { isSameFilter, NO_TAGS } from '../../components/contacts/tagFilter';
import { RemovalProgress } from '../../components/RemovalProgress';
import { EmptyState, IconButton, PagedList, Screen, SearchField, YStack } from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { hasAddressBook, pickAddressBookContact } from '../../services/addressBook';
import { explainFailure } from '../../services/permissions';
import { SPACE } from '../../theme';
import { ContactEditor, type ContactStart } from './ContactEditor';
import { ContactFilters } from './ContactFilters';
import { ContactRow } from './ContactRow';

export function ContactsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState(NO_TAGS);
  const [adding, setAdding] = useState<ContactStart | null>(null);
  const q = useDeferredValue(typed.trim());
  const source = usePagedCall(
    api.listContacts,
    { query: { q: q || undefined, tags: filter.include_tags, exclude_tags: filter.exclude_tags } },
    { refetchOn: ['contact.updated', 'contact.deleted'], keepPrevious: true },
  );
  const add = { label: t('contacts.add'), onPress: () => setAdding({}) };

  async function importOne(): Promise<void> {
    const card = await pickAddressBookContact();
    if (card) setAdding({ name: card.name, phone: card.phones[0] });
  }

  function clear(): void {
    setTyped('');
    setFilter(NO_TAGS);
  }

  return (
    <Screen
      title={t('common.screens.Contacts')}
      actions={
        <>
          {hasAddressBook && (
            <IconButton
              icon={BookUser}
              label={t('contacts.import')}
              onPress={() => importOne().catch(explainFailure)}
            />
          )}
          <IconButton icon={Plus} {...add} />
        </>
      }
    >
      <RemovalProgress strip kind="contact" />
      <YStack paddingHorizontal={SPACE.large} paddingTop={SPACE.small}>
        <SearchField
          label={t('contacts.search')}
          maxLength={LIMITS.searchChars}
          value={typed}
          onChangeText={setTyped}
        />
      </YStack>
      <ContactFilters value={filter} onChange={setFilter} />
      <PagedList
        source={source}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => <ContactRow contact={item} />}
        empty={
          q || !isSameFilter(filter, NO_TAGS) ? (
            <EmptyState
              icon={SearchX}
              title={t('contacts.noMatchTitle')}
              message={t('contacts.noMatchMessage')}
              action={{ label: t('contacts.clearFilters'), onPress: clear }}
            />
          ) : (
            <EmptyState
              icon={Users}
              title={t('contacts.emptyTitle')}
              message={t('contacts.emptyMessage')}
              action={add}
            />
          )
        }
      />
      {adding && <ContactEditor start={adding} onClose={() => setAdding(null)} />}
    </Screen>
  );
}
