// The strips above the composer: a colleague's chat, a closed window, the send time and the quote.
import { windowClosesAt } from '@team-inbox/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useDepartment } from '../../hooks/assignment/useDepartments';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { useMember, useMyId, useQuotedMessage } from '../../hooks/selectors';
import { t } from '../../locales';
import { RADIUS, SPACE } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { assignWithUndo } from '../assignment/assignWithUndo';
import { Quote } from '../thread/Quote';
import { Avatar, Banner, Button, CHANNEL_KINDS, Icon, IconButton, Text, XStack, YStack } from '../ui';

interface NoticeProps {
  composer: ComposerState;
  onTemplates: () => void;
}

function ColleaguesChat({
  composer: { chat, holderId, replyAnyway },
}: Pick<NoticeProps, 'composer'>): ReactNode {
  const holder = useMember(holderId);
  const myId = useMyId();
  if (!holder || !myId) return null;
  return (
    <XStack
      testID="colleagues-chat"
      flexWrap="wrap"
      paddingLeft={SPACE.medium}
      borderRadius={RADIUS.medium}
      backgroundColor="hovered"
    >
      <XStack flexGrow={1} flexShrink={1} gap={SPACE.small} paddingVertical={SPACE.small}>
        <Avatar id={holder.id} name={holder.display_name} size={22} />
        <Text variant="small" weight={500} style={{ flexShrink: 1 }}>
          {t('chat.composer.theirs', { name: holder.display_name })}
        </Text>
      </XStack>
      <XStack marginLeft="auto">
        <Button kind="quiet" label={t('chat.composer.replyAnyway')} onPress={replyAnyway} />
        <Button
          kind="plain"
          label={t('chat.composer.takeOver')}
          onPress={() => assignWithUndo(chat.id, myId)}
        />
      </XStack>
    </XStack>
  );
}

function HandedOver({ composer: { chat } }: Pick<NoticeProps, 'composer'>): ReactNode {
  const holder = useMember(chat.assignee_id);
  const department = useDepartment(chat.department_id);
  const myId = useMyId();
  const name = holder?.display_name ?? department?.name ?? t('assignment.sentence.queue');
  if (!myId) return null;
  return (
    <Banner
      testID="handed-over"
      message={t('assignment.handedOver.to', { name })}
      action={{ label: t('assignment.handedOver.take'), onPress: () => assignWithUndo(chat.id, myId) }}
    />
  );
}

function ClosedWindow({
  composer: { chat, channel, draft, moveToNote },
  onTemplates,
}: NoticeProps): ReactNode {
  const withTemplates = t(chat.last_inbound_at ? 'chat.composer.closed' : 'chat.composer.notOpened');
  const without = t('chat.composer.closedNoTemplates', { channel: CHANNEL_KINDS[channel].label });
  return (
    <YStack
      testID="window-closed"
      gap={SPACE.small}
      padding={SPACE.medium}
      borderRadius={RADIUS.medium}
      backgroundColor="warningTint"
    >
      <XStack gap={SPACE.small} role="status">
        <Icon icon={TimerOff} size={16} color="warning" />
        <Text variant="small" weight={500} grow>
          {channel === 'whatsapp' ? withTemplates : without}
        </Text>
      </XStack>
      {channel === 'whatsapp' && <Button label={t('chat.composer.chooseTemplate')} onPress={onTemplates} />}
      {draft.text.trim() !== '' && (
        <Button kind="secondary" label={t('chat.composer.moveToNote')} onPress={moveToNote} />
      )}
    </YStack>
  );
}

function SendTime({ composer, at, onTemplates }: NoticeProps & { at: Date }): ReactNode {
  const closesAt = windowClosesAt(composer.chat.last_inbound_at);
  const template = { label: t('chat.schedule.useTemplate'), onPress: onTemplates };
  return (
    <>
      {composer.mode === 'reply' && at.getTime() >= closesAt && (
        <Banner
          tone="warning"
          message={t('chat.schedule.pastWindow', { when: formatDateTime(closesAt) })}
          action={composer.channel === 'whatsapp' ? template : undefined}
        />
      )}
      <Banner
        tone="accent"
        icon={CalendarClock}
        message={t('chat.schedule.chosen', { when: formatDateTime(at) })}
        action={{ label: t('common.clear'), onPress: () => composer.setSendAt(null) }}
      />
    </>
  );
}

export function Notices(props: NoticeProps): ReactNode {
  const { chat, mode, draft, holderId, sendAt, change, setNoteMode } = props.composer;
  const quoted = useQuotedMessage(chat.id, draft.reply_to_id);
  if (mode === 'note') {
    const action = { label: t('chat.composer.toReply'), onPress: () => setNoteMode(false) };
    return draft.reply_to_id ? <Banner message={t('chat.composer.stillNote')} action={action} /> : null;
  }
  return (
    <>
      {props.composer.isHandedOver && <HandedOver composer={props.composer} />}
      {holderId && <ColleaguesChat composer={props.composer} />}
      {mode === 'closed' && <ClosedWindow {...props} />}
      {draft.needs_reply && (
        <Banner tone="accent" icon={Hourglass} message={t('assignment.holding.notice')} />
      )}
      {sendAt && <SendTime {...props} at={sendAt} />}
      {draft.reply_to_id && (
        <XStack testID="quoting">
          <YStack flex={1}>
            <Quote message={quoted} />
          </YStack>
          <IconButton
            icon={X}
            color="muted"
            label={t('chat.composer.stopQuoting')}
            onPress={() => change({ reply_to_id: undefined })}
          />
        </XStack>
      )}
    </>
  );
}
