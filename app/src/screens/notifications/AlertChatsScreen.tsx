// The chats that one alert is about. Each leaves the list as it is opened, answered or moved on.
import { api, type Conversation, inboxSortKey } from '@team-inbox/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { chatUpdate } from '../../client/answers';
import { UrgentMark } from '../../components/assignment/UrgentMark';
import { useRowFacts } from '../../components/inbox/useRowFacts';
import { Avatar, EmptyState, ListRow, PagedList, Screen, Text, YStack } from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { useChat, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import type { ScreenProps } from '../../services/navigate';
import { openAlert } from '../../services/openAlert';
import { SPACE } from '../../theme';

const GONE = 404;

const inQueueOrder = (a: Conversation, b: Conversation): number =>
  inboxSortKey(a, 'waiting') < inboxSortKey(b, 'waiting') ? 1 : -1;

function CountedChat({ listed }: { listed: Conversation }): ReactNode {
  const chat = useChat(listed.id) ?? listed;
  const { line, wait, assignee, isMine } = useRowFacts(chat);
  const holder = assignee
    ? t('inbox.row.assignedTo', { name: assignee.display_name })
    : t('inbox.tabs.unassigned');
  return (
    <ListRow
      card
      chevron
      testID="alert-chat"
      leading={<Avatar id={chat.contact_id} name={chat.contact.name} size={40} />}
      title={chat.contact.name}
      subtitle={`${line.lead?.text ?? ''}${line.text}`}
      trailing={chat.urgent && <UrgentMark />}
      onPress={() => openAlert({ conversation_id: chat.id })}
    >
      <Text variant="caption" color="muted">
        {[isMine ? t('inbox.row.assignedToYou') : holder, wait && t('inbox.row.waiting', wait)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </ListRow>
  );
}

export function AlertChatsScreen({ route }: ScreenProps<'AlertChats'>): ReactNode {
  const { alertId } = route.params;
  const alert = useSelector((state) => state.notifications.get(alertId));
  const chats = usePagedCall(
    api.listAlertChats,
    { params: { id: alertId }, query: {} },
    { toUpdate: chatUpdate, refetchOn: ['notification.updated', 'notification.deleted'], throttleMs: 500 },
  );
  const isOver = chats.error?.status === GONE;
  return (
    <Screen title={t('common.screens.AlertChats')}>
      <PagedList
        source={isOver ? { items: [] } : { ...chats, items: [...chats.items].sort(inQueueOrder) }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CountedChat listed={item} />}
        ListHeaderComponent={
          alert && (
            <YStack gap={SPACE.tiny} padding={SPACE.large} paddingBottom={SPACE.small}>
              <Text role="heading" aria-level={2} variant="heading">
                {alert.title}
              </Text>
              {alert.body ? <Text color="muted">{alert.body}</Text> : null}
            </YStack>
          )
        }
        empty={
          <EmptyState
            icon={ListChecks}
            title={t('notifications.handledTitle')}
            message={t('notifications.handled')}
          />
        }
      />
    </Screen>
  );
}
