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
import { Shortcuts } from '../../components/keys/Shortcuts';
import {
  Avatar,
  Badge,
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
import { goOnFrom } from '../../hooks/inbox/goOn';
import { keyFor } from '../../hooks/keys/shortcuts';
import { useChannel, useConnection, useMember, useMyId, usePreference } from '../../hooks/selectors';
import { t } from '../../locales';
import { setPreferences, store } from '../../services/client';
import { pressUndo } from '../../services/undoToast';
import { RADIUS, SPACE, TARGET, useFitsCustomer } from '../../theme';
import { formatUntil } from '../../utils/formatUntil';
import { addressOf } from './addressOf';
import { type HeaderSheet, HeaderSheets } from './HeaderSheets';

function ContactTitle({ chat, onPress }: { chat: Conversation; onPress: () => void }): ReactNode {
  const { contact, channel_id, urgent } = chat;
  const channel = useChannel(channel_id);
  const corner = channel && <Icon icon={CHANNEL_KINDS[channel.kind].icon} size={12} color="muted" />;
  return (
    <Tappable
      testID="chat-contact"
      accessibilityHint={t('triage.keys.customer')}
      tooltip={`${t('triage.keys.customer')} (${keyFor('customer')})`}
      onPress={onPress}
      style={styles.control}
    >
      <Avatar id={contact.id} name={contact.name} size={34} corner={corner} />
      <View style={{ flexShrink: 1 }}>
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={1} style={{ textAlign: 'left' }}>
          {contact.name}
        </Text>
        <XStack gap={SPACE.snug}>
          {urgent && <UrgentMark />}
          <Text variant="caption" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
            {[channel?.label, addressOf(chat)].filter(Boolean).join(' · ')}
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

/** The tags take whatever room the assignee leaves. */
function TagsButton({ tags, onPress }: { tags: string[]; onPress: () => void }): ReactNode {
  if (tags.length === 0)
    return <IconButton icon={Tag} color="muted" label={t('chat.header.tags')} onPress={onPress} />;
  const label = t('inbox.row.tags', { tags: tags.join(', ') });
  return (
    <Tappable testID="chat-tags" aria-label={label} tooltip={label} onPress={onPress} style={styles.tags}>
      <Badge label={tags.join(', ')} />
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
  const hasPanel = useFitsCustomer() && onClose !== undefined;
  useToastsBelowBar();
  function archive(): void {
    void archiveWithUndo(chat.id);
    if (!offline) void goOnFrom(chat);
  }
  function showCustomer(): void {
    if (hasPanel) setPreferences({ customerHidden: !store.getState().preferences.customerHidden });
    else setSheet('customer');
  }
  const actions = (
    <>
      {(chat.assignee_id === null || (chat.queued && chat.assignee_id !== myId)) && myId && (
        <Button kind="plain" label={t('chat.header.take')} onPress={() => assignWithUndo(chat.id, myId)} />
      )}
      <IconButton
        icon={AlarmClock}
        label={t('snooze.action')}
        keys={keyFor('snooze')}
        disabled={chat.blocked}
        onPress={() => setSheet('snooze')}
      />
      <IconButton icon={EllipsisVertical} label={t('chat.header.more')} onPress={() => setSheet('more')} />
      {onClose && <IconButton icon={X} label={t('chat.header.close')} onPress={onClose} />}
    </>
  );
  return (
    <>
      <Shortcuts
        assign={() => setSheet('assign')}
        snooze={chat.blocked ? undefined : () => setSheet('snooze')}
        archive={chat.status === 'open' ? archive : undefined}
        customer={showCustomer}
        help={() => setSheet('keys')}
        undo={pressUndo}
      />
      <Header
        title={<ContactTitle chat={chat} onPress={showCustomer} />}
        leading={onClose ? 'none' : 'back'}
        actions={actions}
      />
      <XStack
        paddingLeft={onClose ? 16 : 8}
        paddingRight={SPACE.tiny}
        borderBottomWidth={1}
        borderColor="divider"
      >
        <AssigneeButton chat={chat} onPress={() => setSheet('assign')} />
        <XStack flexGrow={1} flexBasis={TARGET} minWidth={TARGET} justifyContent="flex-end">
          <TagsButton tags={chat.contact.tags} onPress={() => setSheet('tags')} />
        </XStack>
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
          <IconButton
            icon={Archive}
            color="muted"
            label={t('inbox.action.archive')}
            keys={keyFor('archive')}
            onPress={archive}
          />
        ) : (
          <IconButton
            icon={ArchiveRestore}
            color="muted"
            label={t('inbox.action.unarchive')}
            disabled={chat.blocked}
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
  tags: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    borderRadius: RADIUS.medium,
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.small,
    minHeight: TARGET,
    paddingLeft: SPACE.tiny,
    paddingRight: SPACE.small,
    borderRadius: RADIUS.medium,
  },
});
