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
import { t } from '../../locales';
import { haptic } from '../../services/haptics';
import { formatDuration } from '../../utils/format';
import { Badge, IconButton, XStack } from '../ui';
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
    <XStack paddingLeft={2}>
      <IconButton
        icon={StickyNote}
        color="muted"
        label={t('chat.composer.noteMode')}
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
      <XStack flex={1} justifyContent="flex-end" paddingRight={4}>
        {mode === 'reply' && <Countdown lastInboundAt={chat.last_inbound_at} />}
        {mode === 'note' && <Badge icon={Lock} tone="warning" label={t('chat.composer.teamOnly')} />}
      </XStack>
    </XStack>
  );
}
