// What the member has yet to look at. Opening a chat clears its alerts, so the list empties as they work.
import { alertTarget, type Notification } from '@team-inbox/contract';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AlertIcon } from '../../components/alerts/AlertIcon';
import { Button, EmptyState, IconButton, ListRow, PagedList, Screen, Text } from '../../components/ui';
import { useNow } from '../../hooks/inbox/useNow';
import { useChat, useDirectoryLoaded, useNotifications } from '../../hooks/selectors';
import { t } from '../../locales';
import { chats } from '../../services/client';
import { openAlert } from '../../services/openAlert';
import { toast } from '../../services/toast';
import { formatAgo } from '../../utils/format';

function dismiss(ids?: string[]): void {
  chats.dismissNotifications(ids).catch(toast.failure);
}

function open(notification: Notification): void {
  const target = alertTarget(notification);
  if (Object.keys(target).length > 0) openAlert(target);
  else dismiss([notification.id]);
}

function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, kind, body, count, at } = notification;
  // A Messenger or Instagram customer gets their name a moment after their first message.
  const name = useChat(notification.conversation_id)?.contact.name;
  const title = (kind === 'message' && name) || notification.title;
  const now = useNow();
  const messages =
    kind === 'message' && notification.conversation_id && count > 1 && t('notifications.messages', { count });
  return (
    <ListRow
      card
      testID="notification"
      leading={<AlertIcon kind={kind} />}
      title={title}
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
      <Text variant="caption" color="muted">
        {[formatAgo(at, now), messages].filter(Boolean).join(' · ')}
      </Text>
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
        items.length > 0 && (
          <Button kind="plain" label={t('notifications.clearAll')} onPress={() => dismiss()} />
        )
      }
    >
      <PagedList
        source={{ items, loading: !loaded }}
        contentContainerStyle={{ paddingTop: 8 }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState icon={Bell} title={t('notifications.emptyTitle')} message={t('notifications.empty')} />
        }
      />
    </Screen>
  );
}
