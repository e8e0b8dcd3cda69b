// Everything that one row says about its chat, also as a sentence for a screen reader.
import { type Channel, type Conversation, HOUR, type Member, MINUTE } from '@team-inbox/contract';
import { useNow } from '../../hooks/inbox/useNow';
import { useChannel, useMember, useMyId, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import type { Tone } from '../../theme';
import { formatDuration, formatListTime } from '../../utils/format';
import { type PreviewLine, previewLine } from './previewLine';

const LONG_WAIT_MS = 15 * MINUTE;
/** Close to the end of the 24 hours in which a free reply is allowed. */
const URGENT_WAIT_MS = 20 * HOUR;

export interface RowFacts {
  time: string;
  line: PreviewLine;
  wait: { duration: string; tone: Tone } | null;
  isNewToMe: boolean;
  isMine: boolean;
  assignee: Member | undefined;
  channel: Channel | undefined;
  /** Named only where the icon cannot tell two channels apart. */
  channelLabel: string | undefined;
  spoken: string;
}

export const firstName = (member: Member): string => member.display_name.split(' ')[0] ?? '';

function waitOf(since: string | null, now: number): RowFacts['wait'] {
  if (since === null) return null;
  const ms = now - Date.parse(since);
  const rounded = ms < HOUR ? ms : ms - (ms % HOUR);
  return {
    duration: ms < MINUTE ? t('inbox.row.underAMinute') : formatDuration(rounded),
    tone: ms >= URGENT_WAIT_MS ? 'danger' : ms >= LONG_WAIT_MS ? 'warning' : 'neutral',
  };
}

export function useRowFacts(chat: Conversation): RowFacts {
  const now = useNow();
  const myId = useMyId();
  const assignee = useMember(chat.assignee_id);
  const author = useMember(chat.preview?.author_id);
  const channel = useChannel(chat.channel_id);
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
  const wait = waitOf(chat.waiting_since, now);
  const isMine = chat.assignee_id === myId;
  const isNewToMe = isMine && chat.new_to_assignee;
  const whose = assignee
    ? t('inbox.row.assignedTo', { name: assignee.display_name })
    : t('inbox.tabs.unassigned');

  const spoken = [
    chat.contact.name,
    chat.unread_count > 0 && t('inbox.row.unread', { count: chat.unread_count }),
    isNewToMe && t('inbox.row.newToYou'),
    unsent && !unsent.refusal && t('inbox.row.sending'),
    `${line.lead?.text ?? ''}${line.text}`,
    time,
    wait && t('inbox.row.waiting', wait),
    isMine ? t('inbox.row.assignedToYou') : whose,
    channel?.label,
    chat.status === 'archived' && t('inbox.filter.archived'),
    chat.contact.tags.length > 0 && t('inbox.row.tags', { tags: chat.contact.tags.join(', ') }),
  ]
    .filter(Boolean)
    .join(', ');

  const channelLabel = isAmbiguous ? channel?.label : undefined;
  return { time, line, wait, isNewToMe, isMine, assignee, channel, channelLabel, spoken };
}
