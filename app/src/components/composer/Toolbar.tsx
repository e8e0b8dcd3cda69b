// The composer's toggles, and how long the 24-hour window stays open.
import { HOUR, MINUTE, windowClosesAt } from '@team-inbox/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { useNow } from '../../hooks/inbox/useNow';
import { keyFor, SEND_AND_ARCHIVE_KEYS } from '../../hooks/keys/shortcuts';
import { t } from '../../locales';
import { haptic } from '../../services/haptics';
import { RADIUS, SPACE, TARGET } from '../../theme';
import { formatDuration } from '../../utils/format';
import { Badge, IconButton, Tappable, Text, XStack } from '../ui';
import type { ComposerSheet } from './sheetProps';

function Countdown({ lastInboundAt }: { lastInboundAt: string | null }): ReactNode {
  const left = Math.max(MINUTE, windowClosesAt(lastInboundAt) - useNow());
  const duration = formatDuration(left < HOUR ? left : Math.min(23, Math.floor(left / HOUR)) * HOUR);
  return (
    <Badge
      icon={Timer}
      tone={left < HOUR ? 'warning' : 'neutral'}
      label={t('chat.composer.windowLeft', { duration })}
    />
  );
}

function SendAndArchive({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Tappable
      feedback="dim"
      tooltip={SEND_AND_ARCHIVE_KEYS.join('+')}
      onPress={onPress}
      style={{
        flexShrink: 1,
        justifyContent: 'center',
        minHeight: TARGET,
        marginRight: -6,
        borderRadius: RADIUS.medium,
      }}
    >
      <XStack
        paddingHorizontal={SPACE.small}
        paddingVertical={SPACE.snug}
        borderRadius={RADIUS.pill}
        borderWidth={1}
        borderColor="accent"
      >
        <Text variant="caption" weight={600} color="accent" numberOfLines={1} style={{ flexShrink: 1 }}>
          {t('triage.sendAndArchive')}
        </Text>
      </XStack>
    </Tappable>
  );
}

export function Toolbar({
  composer,
  onOpen,
}: {
  composer: ComposerState;
  onOpen: (sheet: ComposerSheet) => void;
}): ReactNode {
  const { mode, channel, chat } = composer;
  const hasTemplates = channel === 'whatsapp';
  function toggleNote(): void {
    haptic('light');
    composer.setNoteMode(mode !== 'note');
  }
  function toggleHolding(): void {
    haptic('light');
    composer.change({ needs_reply: composer.draft.needs_reply ? undefined : true });
    composer.focus();
  }
  return (
    <XStack paddingLeft={SPACE.hair}>
      <IconButton
        icon={StickyNote}
        color="muted"
        label={t('chat.composer.noteMode')}
        keys={mode === 'note' ? undefined : keyFor('note')}
        active={mode === 'note'}
        onPress={toggleNote}
      />
      {mode === 'reply' && (
        <IconButton
          icon={Zap}
          color="muted"
          label={t('chat.composer.quickReplies')}
          onPress={() => onOpen('quickReplies')}
        />
      )}
      {mode !== 'note' && hasTemplates && (
        <IconButton
          icon={LayoutTemplate}
          color="muted"
          label={t('chat.composer.templates')}
          onPress={() => onOpen('templates')}
        />
      )}
      {(mode === 'reply' || (mode === 'closed' && hasTemplates)) && (
        <IconButton
          icon={CalendarClock}
          color={composer.sendAt ? 'accent' : 'muted'}
          label={t('chat.composer.schedule')}
          onPress={() => onOpen('schedule')}
        />
      )}
      {(mode === 'reply' || (mode === 'closed' && hasTemplates)) && (
        <IconButton
          icon={Hourglass}
          color="muted"
          label={t('inbox.action.needsReply')}
          active={composer.draft.needs_reply === true}
          onPress={toggleHolding}
        />
      )}
      <XStack flex={1} justifyContent="flex-end" paddingRight={SPACE.tiny}>
        {composer.canFinish && <SendAndArchive onPress={composer.sendAndArchive} />}
        {mode === 'reply' && !composer.canFinish && <Countdown lastInboundAt={chat.last_inbound_at} />}
        {mode === 'note' && <Badge icon={Lock} tone="warning" label={t('chat.composer.teamOnly')} />}
      </XStack>
    </XStack>
  );
}
