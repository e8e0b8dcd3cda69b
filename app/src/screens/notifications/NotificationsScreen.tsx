// What the member has yet to look at. Opening a chat clears its alerts, so the list empties as they work.
import type { InboxFilter, Notification, NotificationKind } from '@team-inbox/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Bot from 'lucide-react-native/icons/bot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Forward from 'lucide-react-native/icons/forward';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Button,
  EmptyState,
  type Glyph,
  Icon,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Text,
  YStack,
} from '../../components/ui';
import { useNow } from '../../hooks/inbox/useNow';
import { useChat, useDirectoryLoaded, useNotifications } from '../../hooks/selectors';
import { t } from '../../locales';
import { chats, selectChannel, setInboxFilter } from '../../services/client';
import { openChat, openSection } from '../../services/navigate';
import { toast } from '../../services/toast';
import { TONES, type Tone } from '../../theme';
import { formatAgo } from '../../utils/format';

/** `filter` is where the chats are found when a notification is about several. */
const KINDS: Record<NotificationKind, { icon: Glyph; tone: Tone; filter?: InboxFilter }> = {
  message: { icon: MessageCircle, tone: 'neutral', filter: { needs_reply: true } },
  assignment: { icon: UserPlus, tone: 'accent', filter: { assignee: 'me' } },
  moved_away: { icon: Forward, tone: 'neutral', filter: {} },
  handoff: { icon: Bot, tone: 'warning', filter: { assignee: 'unassigned' } },
  payment: { icon: CreditCard, tone: 'accent', filter: { needs_reply: true } },
  broadcast: { icon: Megaphone, tone: 'danger' },
  mention: { icon: AtSign, tone: 'accent', filter: {} },
  send_failed: { icon: CircleAlert, tone: 'danger', filter: {} },
  unopened: { icon: Timer, tone: 'warning', filter: { needs_reply: true } },
  closing: { icon: Timer, tone: 'danger', filter: { wait_stage: 'closing' } },
  unanswered: { icon: Timer, tone: 'warning', filter: { needs_reply: true } },
  summary: { icon: ListChecks, tone: 'accent', filter: { assignee: 'me' } },
  test: { icon: Bell, tone: 'neutral' },
};

function dismiss(ids?: string[]): void {
  chats.dismissNotifications(ids).catch(toast.failure);
}

function open({ id, kind, conversation_id }: Notification): void {
  if (conversation_id) {
    openChat(conversation_id);
    return;
  }
  dismiss([id]);
  if (kind === 'broadcast') openSection('Broadcasts');
  const { filter } = KINDS[kind];
  if (!filter) return;
  selectChannel(null);
  setInboxFilter(filter);
  openSection('Inbox');
}

function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, kind, body, count, at } = notification;
  // A Messenger or Instagram customer gets their name a moment after their first message.
  const name = useChat(notification.conversation_id)?.contact.name;
  const title = (kind === 'message' && name) || notification.title;
  const { icon, tone } = KINDS[kind];
  const now = useNow();
  const messages =
    kind === 'message' && notification.conversation_id && count > 1 && t('notifications.messages', { count });
  return (
    <ListRow
      card
      testID="notification"
      leading={
        <YStack padding={9} borderRadius={18} backgroundColor={TONES[tone].fill}>
          <Icon icon={icon} size={18} color={TONES[tone].ink} />
        </YStack>
      }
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
