// What is known of a chat's customer, edited in place: tags, fields, their usual person and their other chats.
import { api, type Conversation } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { UsualPersonSheet } from '../../../components/assignment/UsualPersonSheet';
import { ContactTags } from '../../../components/contacts/ContactTags';
import { useCustomFields } from '../../../components/contacts/useCustomFields';
import { Button, Card, CHANNEL_KINDS, Field, ListRow, SelectField, Text } from '../../../components/ui';
import { useCall } from '../../../hooks/data/useCall';
import { useChannel, useChat, useMember, useMyId } from '../../../hooks/selectors';
import { t } from '../../../locales';
import { navigate, openChat } from '../../../services/navigate';
import { errorText } from '../../../utils/errorText';
import { FieldInPlace } from './FieldInPlace';

interface DetailsProps {
  chat: Conversation;
  /** Called before another screen or chat opens. */
  onLeave?(): void;
}

function OtherChat({ chat: fetched, onLeave }: DetailsProps): ReactNode {
  const { id, channel_id, assignee_id, waiting_since, status } = useChat(fetched.id) ?? fetched;
  const channel = useChannel(channel_id);
  const assignee = useMember(assignee_id);
  const isMine = useMyId() === assignee_id;
  if (!channel) return null;
  const facts = [
    isMine ? t('inbox.row.assignedToYou') : (assignee?.display_name ?? t('inbox.tabs.unassigned')),
    waiting_since && t('inbox.filter.needsReply'),
    status === 'archived' && t('inbox.filter.archived'),
  ];
  return (
    <ListRow
      testID="other-chat"
      icon={CHANNEL_KINDS[channel.kind].icon}
      title={channel.label}
      subtitle={facts.filter(Boolean).join('\n')}
      onPress={() => {
        onLeave?.();
        openChat(id);
      }}
    />
  );
}

function OtherChats({ chat, onLeave }: DetailsProps): ReactNode {
  const { data, error } = useCall(api.listContactConversations, { params: { id: chat.contact_id } });
  const others = data?.items.filter((other) => other.id !== chat.id && other.last_message_at) ?? [];
  return (
    <Field label={t('triage.customer.otherChats')}>
      {others.length > 0 ? (
        <Card flush>
          {others.map((other) => (
            <OtherChat key={other.id} chat={other} onLeave={onLeave} />
          ))}
        </Card>
      ) : (
        <Text variant="small" color="muted">
          {data ? t('triage.customer.noOtherChats') : error ? errorText(error) : t('common.loading')}
        </Text>
      )}
    </Field>
  );
}

export function CustomerDetails({ chat, onLeave }: DetailsProps): ReactNode {
  const { contact } = chat;
  const fields = useCustomFields().data?.items ?? [];
  const usual = useMember(contact.assignee_id);
  const [choosing, setChoosing] = useState(false);
  function showProfile(): void {
    onLeave?.();
    navigate('Contact', { contactId: contact.id });
  }
  return (
    <>
      <ContactTags contact={contact} />
      {fields.map((field) => (
        <FieldInPlace key={field.id} contact={contact} field={field} />
      ))}
      <SelectField
        label={t('assignment.usual.title')}
        value={usual?.display_name ?? ''}
        placeholder={t('assignment.usual.nobody')}
        onPress={() => setChoosing(true)}
      />
      <OtherChats chat={chat} onLeave={onLeave} />
      <Button kind="plain" label={t('chat.header.profile')} onPress={showProfile} />
      {choosing && <UsualPersonSheet contactId={contact.id} onClose={() => setChoosing(false)} />}
    </>
  );
}
