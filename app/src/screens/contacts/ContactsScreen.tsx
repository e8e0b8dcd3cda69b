// Every contact, searchable and filtered by tags.
import { api, type Contact, LIMITS } from '@team-inbox/contract';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { isSameFilter, NO_TAGS } from '../../components/contacts/tagFilter';
import {
  Avatar,
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  XStack,
  YStack,
} from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { navigate } from '../../navigation/navigate';
import { hasAddressBook, pickAddressBookContact } from '../../services/addressBook';
import { explainFailure } from '../../services/permissions';
import { ContactEditor, type ContactStart } from './ContactEditor';
import { ContactFilters } from './ContactFilters';

const TAGS_SHOWN = 3;

function contactRow({ item: { id, name, phone, handle, tags } }: { item: Contact }): ReactElement {
  return (
    <ListRow
      card
      chevron
      testID="contact-row"
      title={name}
      subtitle={phone ?? handle ?? undefined}
      leading={<Avatar id={id} name={name} />}
      onPress={() => navigate('Contact', { contactId: id })}
    >
      {tags.length > 0 && (
        <XStack gap={4} paddingTop={2}>
          {tags.slice(0, TAGS_SHOWN).map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
          {tags.length > TAGS_SHOWN && <Badge label={`+${tags.length - TAGS_SHOWN}`} />}
        </XStack>
      )}
    </ListRow>
  );
}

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
      <YStack paddingHorizontal={16} paddingTop={8}>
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
        renderItem={contactRow}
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
