// A contact's conversations, one for each channel and number, and the button that starts one.
import { api, type Contact, type Conversation, type Page } from '@team-inbox/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import {
  Badge,
  Button,
  Card,
  CHANNEL_KINDS,
  ErrorState,
  ListRow,
  PickerSheet,
  Skeleton,
  Text,
} from '../../components/ui';
import type { CallState } from '../../hooks/data/useCall';
import { useChannel, useChannels } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { openChat } from '../../services/navigate';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatListTime } from '../../utils/format';

function PastChat({ chat }: { chat: Conversation }): ReactNode {
  const channel = useChannel(chat.channel_id);
  if (!channel) return null;
  const { label, icon } = CHANNEL_KINDS[channel.kind];
  const { last_message_at: at, preview } = chat;
  return (
    <ListRow
      chevron
      icon={icon}
      title={`${channel.label} · ${chat.customer_phone ?? label}`}
      subtitle={
        at ? [formatListTime(at), preview?.body].filter(Boolean).join(' · ') : t('contacts.noMessages')
      }
      trailing={chat.status === 'archived' && <Badge label={t('contacts.archived')} />}
      onPress={() => openChat(chat.id)}
    />
  );
}

export function ContactChats({
  chats: { data, error, refetch },
}: {
  chats: CallState<Page<Conversation>>;
}): ReactNode {
  return (
    <Card flush title={t('contacts.conversations')}>
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={1} />)}
      {data?.items.length === 0 && (
        <Text color="muted" style={{ padding: SPACE.large, paddingTop: 0 }}>
          {t('contacts.noConversations')}
        </Text>
      )}
      {data?.items.map((chat) => (
        <PastChat key={chat.id} chat={chat} />
      ))}
    </Card>
  );
}

/** Until their `chats` have loaded, it is not known where a contact without a number can be reached. */
export function MessageButton({ contact, chats }: { contact: Contact; chats?: Conversation[] }): ReactNode {
  const [picking, setPicking] = useState(false);
  const [opening, setOpening] = useState(false);
  const usable = useChannels().filter(
    ({ id, kind }) => (kind === 'whatsapp' && contact.phone) || chats?.some((chat) => chat.channel_id === id),
  );

  async function open(channel_id: string): Promise<void> {
    setOpening(true);
    await call(api.openConversation, { body: { contact_id: contact.id, channel_id } }).then(
      (chat) => openChat(chat.id),
      toast.failure,
    );
    setOpening(false);
  }

  function choose(): void {
    const [first, second] = usable;
    if (!first) toast.info(t(contact.phone ? 'contacts.needsNumber' : 'contacts.needsPhone'));
    else if (second) setPicking(true);
    else void open(first.id);
  }

  return (
    <>
      <Button
        icon={MessageCircle}
        label={t('contacts.message')}
        disabled={!chats && !contact.phone}
        loading={opening}
        onPress={choose}
      />
      <PickerSheet
        open={picking}
        title={t('contacts.messageFrom')}
        options={usable.map(({ id, label, address, kind }) => ({
          value: id,
          label,
          hint: address,
          icon: CHANNEL_KINDS[kind].icon,
        }))}
        onPick={open}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
