// A chat's two bars: who it is with, then who has it and what can be done to it.
import type { Conversation } from '@team-inbox/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Network from 'lucide-react-native/icons/network';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Workflow from 'lucide-react-native/icons/workflow';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { assignWithUndo } from '../../components/assignment/assignWithUndo';
import { UrgentMark } from '../../components/assignment/UrgentMark';
import {
  Avatar,
  Banner,
  Button,
  CHANNEL_KINDS,
  Header,
  Icon,
  IconButton,
  Tappable,
  Text,
  XStack,
} from '../../components/ui';
import { useToastsBelowBar } from '../../components/ui/ToastHost';
import { useDepartment } from '../../hooks/assignment/useDepartments';
import { archiveWithUndo, setIncognito, unarchive, wake } from '../../hooks/inbox/chatCommands';
import { useChannel, useConnection, useMember, useMyId, usePreference } from '../../hooks/selectors';
import { t } from '../../locales';
import { closeChat, navigate } from '../../services/navigate';
import { RADIUS, TARGET } from '../../theme';
import { formatUntil } from '../../utils/formatUntil';
import { type HeaderSheet, HeaderSheets } from './HeaderSheets';

function ContactTitle({
  chat: { contact, customer_phone, channel_id, is_group, urgent },
}: {
  chat: Conversation;
}): ReactNode {
  const channel = useChannel(channel_id);
  const address = is_group ? t('chat.header.group') : (customer_phone ?? contact.phone ?? contact.handle);
  const corner = channel && <Icon icon={CHANNEL_KINDS[channel.kind].icon} size={12} color="muted" />;
  return (
    <Tappable
      testID="chat-contact"
      accessibilityHint={t('chat.header.profile')}
      onPress={() => navigate('Contact', { contactId: contact.id })}
      style={styles.control}
    >
      <Avatar id={contact.id} name={contact.name} size={34} corner={corner} />
      <View style={{ flexShrink: 1 }}>
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={1}>
          {contact.name}
        </Text>
        <XStack gap={6}>
          {urgent && <UrgentMark />}
          <Text variant="caption" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
            {[channel?.label, address !== contact.name && address].filter(Boolean).join(' · ')}
          </Text>
        </XStack>
      </View>
    </Tappable>
  );
}

function AssigneeButton({ chat, onPress }: { chat: Conversation; onPress: () => void }): ReactNode {
  const assigneeId = chat.assignee_id;
  const assignee = useMember(assigneeId);
  const department = useDepartment(chat.department_id);
  const isMine = useMyId() === assigneeId;
  const name = isMine ? t('inbox.row.assignedToYou') : assignee?.display_name;
  return (
    <Tappable
      testID="assign-chat"
      onPress={onPress}
      accessibilityHint={t('chat.header.assignHint')}
      style={styles.control}
    >
      {assignee ? (
        <Avatar id={assignee.id} name={assignee.display_name} size={22} />
      ) : (
        <Icon icon={department ? Network : UserPlus} color="muted" />
      )}
      <View style={{ flexShrink: 1 }}>
        <Text variant="label" numberOfLines={1}>
          {name ?? department?.name ?? t('chat.header.assign')}
        </Text>
        {assignee && department && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {department.name}
          </Text>
        )}
      </View>
      <Icon icon={ChevronDown} size={14} color="muted" />
    </Tappable>
  );
}

interface ChatHeaderProps {
  chat: Conversation;
  /** Given beside the list, where the chat closes rather than goes back. */
  onClose: (() => void) | undefined;
}

export const ChatHeader = memo(function ChatHeader({ chat, onClose }: ChatHeaderProps): ReactNode {
  const [sheet, setSheet] = useState<HeaderSheet | null>(null);
  const incognito = usePreference('incognito');
  const offline = useConnection() === 'offline';
  const myId = useMyId();
  useToastsBelowBar();
  function archive(): void {
    void archiveWithUndo(chat.id);
    if (!offline) closeChat();
  }
  const actions = (
    <>
      {(chat.assignee_id === null || (chat.queued && chat.assignee_id !== myId)) && myId && (
        <Button kind="plain" label={t('chat.header.take')} onPress={() => assignWithUndo(chat.id, myId)} />
      )}
      <IconButton icon={AlarmClock} label={t('snooze.action')} onPress={() => setSheet('snooze')} />
      <IconButton icon={EllipsisVertical} label={t('chat.header.more')} onPress={() => setSheet('more')} />
      {onClose && <IconButton icon={X} label={t('chat.header.close')} onPress={onClose} />}
    </>
  );
  return (
    <>
      <Header title={<ContactTitle chat={chat} />} leading={onClose ? 'none' : 'back'} actions={actions} />
      <XStack paddingLeft={onClose ? 16 : 8} paddingRight={4} borderBottomWidth={1} borderColor="divider">
        <XStack flex={1}>
          <AssigneeButton chat={chat} onPress={() => setSheet('assign')} />
        </XStack>
        <IconButton
          icon={Tag}
          color="muted"
          label={t('chat.header.tags')}
          count={chat.contact.tags.length}
          onPress={() => setSheet('tags')}
        />
        <IconButton
          icon={Workflow}
          color="muted"
          label={t('chat.header.workflow')}
          onPress={() => setSheet('workflow')}
        />
        <IconButton
          icon={EyeOff}
          color="muted"
          label={t('inbox.incognito')}
          active={incognito}
          onPress={() => setIncognito(!incognito)}
        />
        {chat.status === 'open' ? (
          <IconButton icon={Archive} color="muted" label={t('inbox.action.archive')} onPress={archive} />
        ) : (
          <IconButton
            icon={ArchiveRestore}
            color="muted"
            label={t('inbox.action.unarchive')}
            onPress={() => unarchive(chat.id)}
          />
        )}
      </XStack>
      {chat.snoozed_until && (
        <Banner
          strip
          testID="snoozed"
          icon={AlarmClock}
          message={t('snooze.done', { when: formatUntil(chat.snoozed_until) })}
          action={{ label: t('snooze.wake'), onPress: () => wake(chat.id) }}
        />
      )}
      {sheet && <HeaderSheets sheet={sheet} chat={chat} onOpen={setSheet} />}
    </>
  );
});

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    minHeight: TARGET,
    paddingLeft: 4,
    paddingRight: 8,
    borderRadius: RADIUS.medium,
  },
});
