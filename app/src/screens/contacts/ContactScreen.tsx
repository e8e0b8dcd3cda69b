// One contact's profile.
import { api, type Contact, type CustomField, customValueOf } from '@team-inbox/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { ContactHistory } from '../../components/assignment/ContactHistory';
import { UsualPersonSheet } from '../../components/assignment/UsualPersonSheet';
import { BlockedBanner } from '../../components/contacts/BlockedBanner';
import { useCustomFields } from '../../components/contacts/useCustomFields';
import {
  Avatar,
  Badge,
  Button,
  Card,
  ConfirmedButton,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  Screen,
  Skeleton,
  Text,
  XStack,
  YStack,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { setBlocked } from '../../hooks/inbox/chatCommands';
import { useContact, useIsAdmin, useIsDeleted, useMember } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { openSection, type ScreenProps } from '../../services/navigate';
import { SPACE } from '../../theme';
import { ContactChats, MessageButton } from './ContactChats';
import { ContactEditor } from './ContactEditor';

function valueText(field: CustomField, contact: Contact): string {
  const value = customValueOf(contact, field)?.toString();
  if (value === undefined) return t('contacts.notSet');
  return field.type === 'date' ? format(parseISO(value), 'PP') : value;
}

function Identity({ contact }: { contact: Contact }): ReactNode {
  const { id, name, phone, handle, is_group, tags } = contact;
  return (
    <YStack alignItems="center" gap={SPACE.small}>
      <Avatar id={id} name={name} size={72} />
      <Text role="heading" aria-level={2} variant="title" center>
        {name}
      </Text>
      <Text color="muted" center selectable>
        {is_group ? t('contacts.group') : [phone, handle].filter(Boolean).join(' · ')}
      </Text>
      <XStack flexWrap="wrap" justifyContent="center" gap={SPACE.snug}>
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </XStack>
    </YStack>
  );
}

function Details({ contact }: { contact: Contact }): ReactNode {
  const [assigning, setAssigning] = useState(false);
  const assignee = useMember(contact.assignee_id);
  const fields = useCustomFields().data?.items ?? [];
  const consent = contact.marketing_stopped ? 'stopped' : contact.opted_in ? 'in' : 'out';
  return (
    <Card flush title={t('contacts.details')}>
      <ListRow
        chevron
        title={t('assignment.usual.title')}
        subtitle={
          assignee ? t('inbox.row.assignedTo', { name: assignee.display_name }) : t('contacts.unassigned')
        }
        onPress={() => setAssigning(true)}
      />
      <ListRow title={t('contacts.broadcasts')} subtitle={t(`contacts.consent.${consent}`)} />
      {fields.map((field) => (
        <ListRow key={field.id} title={field.label}>
          <Text variant="small" color="muted" selectable>
            {valueText(field, contact)}
          </Text>
        </ListRow>
      ))}
      {assigning && <UsualPersonSheet contactId={contact.id} onClose={() => setAssigning(false)} />}
    </Card>
  );
}

function Profile({ contact }: { contact: Contact }): ReactNode {
  const isAdmin = useIsAdmin();
  const params = { id: contact.id };
  const chats = useCall(
    api.listContactConversations,
    { params },
    { refetchOn: ['conversation.updated'], throttleMs: 3000 },
  );
  return (
    <>
      <Identity contact={contact} />
      <BlockedBanner contact={contact} />
      <MessageButton contact={contact} chats={chats.data?.items} />
      <Details contact={contact} />
      <ContactChats chats={chats} />
      <ContactHistory contactId={contact.id} />
      {!contact.blocked && (
        <Button
          kind="dangerPlain"
          label={t('triage.block.action')}
          onPress={() => setBlocked(contact, true)}
        />
      )}
      {isAdmin && (
        <ConfirmedButton
          label={t('contacts.delete')}
          title={t('contacts.deleteTitle', { name: contact.name })}
          message={t('contacts.deleteMessage')}
          onConfirmed={() => call(api.deleteContact, { params }).then(() => openSection('Contacts'))}
        />
      )}
    </>
  );
}

export function ContactScreen({ route: { params } }: ScreenProps<'Contact'>): ReactNode {
  const [editing, setEditing] = useState(false);
  const { data, error, refetch } = useCall(api.getContact, { params: { id: params.contactId } });
  const held = useContact(params.contactId);
  const gone = useIsDeleted(params.contactId) || error?.status === 404;
  const contact = gone ? undefined : (held ?? data);
  return (
    <Screen
      scroll
      title={t('common.screens.Contact')}
      actions={
        contact && <IconButton icon={Pencil} label={t('contacts.edit')} onPress={() => setEditing(true)} />
      }
    >
      {gone && <EmptyState icon={UserX} title={t('contacts.goneTitle')} />}
      {!gone && !contact && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />)}
      {contact && <Profile contact={contact} />}
      {contact && editing && <ContactEditor contact={contact} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
