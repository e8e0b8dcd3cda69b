// Everything that one row says about its chat, also as a sentence for a screen reader.
import {
  type Channel,
  type Conversation,
  HOUR,
  isWindowOpen,
  type Member,
  MINUTE,
  windowClosesAt,
} from '@team-inbox/contract';
import { useDepartment } from '../../hooks/assignment/useDepartments';
import { useNow } from '../../hooks/inbox/useNow';
import { useChannel, useMember, useMyId, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import type { Tone } from '../../theme';
import { formatDuration, formatListTime } from '../../utils/format';
import { formatUntil } from '../../utils/formatUntil';
import { type PreviewLine, previewLine } from './previewLine';
import { useQueueReason } from './QueueReasons';

/** When a wait stands out in a workspace that has no unanswered timer. */
const LONG_WAIT_MINUTES = 15;

export interface RowFacts {
  time: string;
  line: PreviewLine;
  /** `windowLeft` is set near the end of the reply window. */
  wait: { duration: string; tone: Tone; windowLeft?: string } | null;
  /** Why it waits, in the queue's list. */
  reason: string | undefined;
  snoozedUntil: string | null;
  department: string | undefined;
  /** Not said of an archived chat, where it is the rule. */
  isWindowClosed: boolean;
  isNewToMe: boolean;
  isMine: boolean;
  assignee: Member | undefined;
  channel: Channel | undefined;
  /** Named only where the icon cannot tell two channels apart. */
  channelLabel: string | undefined;
  spoken: string;
}

export const firstName = (member: Member): string => member.display_name.split(' ')[0] ?? '';

function roughly(ms: number): string {
  return ms < MINUTE ? t('inbox.row.underAMinute') : formatDuration(ms < HOUR ? ms : ms - (ms % HOUR));
}

function waitOf(chat: Conversation, now: number, longWaitMinutes: number): RowFacts['wait'] {
  if (chat.waiting_since === null) return null;
  const ms = now - Date.parse(chat.waiting_since);
  const duration = roughly(ms);
  if (chat.wait_stage === 'closing') {
    const left = roughly(windowClosesAt(chat.last_inbound_at) - now);
    return { duration, tone: 'danger', windowLeft: t('inbox.row.windowLeft', { duration: left }) };
  }
  const isStale = chat.wait_stage === 'stale' || chat.wait_stage === 'lapsed';
  return { duration, tone: !isStale && ms >= longWaitMinutes * MINUTE ? 'warning' : 'neutral' };
}

export function useRowFacts(chat: Conversation): RowFacts {
  const now = useNow();
  const myId = useMyId();
  const assignee = useMember(chat.assignee_id);
  const author = useMember(chat.preview?.author_id);
  const channel = useChannel(chat.channel_id);
  const department = useDepartment(chat.department_id)?.name;
  const reason = useQueueReason(chat);
  const longWaitMinutes = useSelector(({ routing }) => routing?.unanswered_minutes ?? LONG_WAIT_MINUTES);
  const isAmbiguous = useSelector(
    ({ channels, selectedChannelId }) =>
      selectedChannelId === null &&
      [...channels.values()].filter(({ kind }) => kind === channel?.kind).length > 1,
  );
  // The draft of the open chat is in the composer, and its row must not redraw with every key.
  const draft = useSelector((state) =>
    state.chatOnScreen === chat.id ? undefined : state.drafts.get(chat.id),
  );
  const unsent = useSelector(({ outbox }) => {
    const own = outbox.filter((entry) => entry.conversation_id === chat.id);
    return own.find((entry) => entry.refusal) ?? own.at(-1);
  });

  const authorName = author && (author.id === myId ? t('inbox.row.you') : firstName(author));
  const line = previewLine(chat, { unsent, draft, authorName });
  const time = chat.last_message_at ? formatListTime(chat.last_message_at, now) : '';
  const wait = waitOf(chat, now, longWaitMinutes);
  const snoozedUntil = chat.snoozed_until && formatUntil(chat.snoozed_until, now);
  const isWindowClosed = chat.status === 'open' && !isWindowOpen(chat.last_inbound_at, now);
  const isMine = chat.assignee_id === myId;
  const isNewToMe = isMine && chat.new_to_assignee;
  const whose = assignee
    ? t('inbox.row.assignedTo', { name: assignee.display_name })
    : t('inbox.tabs.unassigned');

  const spoken = [
    chat.contact.name,
    chat.urgent && t('inbox.row.urgent'),
    chat.unread_count > 0 && t('inbox.row.unread', { count: chat.unread_count }),
    isNewToMe && t('inbox.row.newToYou'),
    unsent && !unsent.refusal && t('inbox.row.sending'),
    `${line.lead?.text ?? ''}${line.text}`,
    time,
    wait && t('inbox.row.waiting', { duration: wait.duration }),
    wait?.windowLeft,
    isWindowClosed && t('triage.windowClosed'),
    chat.scheduled_count > 0 && t('triage.scheduled'),
    reason,
    snoozedUntil && t('snooze.done', { when: snoozedUntil }),
    department,
    isMine ? t('inbox.row.assignedToYou') : whose,
    channel?.label,
    chat.status === 'archived' && t(chat.blocked ? 'triage.block.mark' : 'inbox.filter.archived'),
    chat.contact.tags.length > 0 && t('inbox.row.tags', { tags: chat.contact.tags.join(', ') }),
  ]
    .filter(Boolean)
    .join(', ');

  const channelLabel = isAmbiguous ? channel?.label : undefined;
  return {
    time,
    line,
    wait,
    reason,
    snoozedUntil,
    department,
    isWindowClosed,
    isNewToMe,
    isMine,
    assignee,
    channel,
    channelLabel,
    spoken,
  };
}
