// What the member has yet to look at. Opening a chat clears its alerts, so the list empties as they work.
import { alertTarget, type Notification } from '@team-inbox/contract';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AlertIcon } from '../../components/alerts/AlertIcon';
import { UrgentMark } from '../../components/assignment/UrgentMark';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Text,
  XStack,
} from '../../components/ui';
import { useNow } from '../../hooks/inbox/useNow';
import { useChat, useDirectoryLoaded, useNotifications } from '../../hooks/selectors';
import { t } from '../../locales';
import { chats } from '../../services/client';
import { confirm } from '../../services/confirm';
import { openAlert } from '../../services/openAlert';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatAgo } from '../../utils/format';

function dismiss(ids?: string[]): void {
  chats.dismissNotifications(ids).catch(toast.failure);
}

/** On a phone the button lies where the bell was, so a double tap would empty the list unread. */
async function dismissAll(): Promise<void> {
  const isSure = await confirm({
    title: t('notifications.clear.title'),
    message: t('notifications.clear.message'),
    confirmLabel: t('notifications.clear.confirm'),
  });
  if (isSure) dismiss();
}

function open(notification: Notification): void {
  const target = alertTarget(notification);
  if (Object.keys(target).length > 0) openAlert(target);
  else dismiss([notification.id]);
}

function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, kind, title, body, count, at } = notification;
  const chat = useChat(notification.conversation_id);
  // A customer's name can arrive or change after the server has worded the title.
  const newName = chat && !title.includes(chat.contact.name) && chat.contact.name;
  const now = useNow();
  const messages =
    kind === 'message' && notification.conversation_id && count > 1 && t('notifications.messages', { count });
  return (
    <ListRow
      card
      testID="notification"
      leading={<AlertIcon kind={kind} />}
      title={title}
      titleLines={4}
      subtitle={body}
      actions={
        <IconButton
          icon={X}
          color="muted"
          label={t('notifications.dismiss', { title })}
          onPress={() => dismiss([id])}
        />
      }
      onPress={() => open(notification)}
    >
      <XStack flexWrap="wrap" gap={SPACE.snug}>
        {chat?.urgent && <UrgentMark />}
        <Text variant="caption" color="muted">
          {[newName, formatAgo(at, now), messages].filter(Boolean).join(' · ')}
        </Text>
      </XStack>
    </ListRow>
  );
}

export function NotificationsScreen(): ReactNode {
  const items = useNotifications();
  const loaded = useDirectoryLoaded();
  return (
    <Screen
      title={t('common.screens.Notifications')}
      actions={
        items.length > 0 && <Button kind="plain" label={t('notifications.clearAll')} onPress={dismissAll} />
      }
    >
      <PagedList
        source={{ items, loading: !loaded }}
        contentContainerStyle={{ paddingTop: SPACE.small }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState icon={Bell} title={t('notifications.emptyTitle')} message={t('notifications.empty')} />
        }
      />
    </Screen>
  );
}
