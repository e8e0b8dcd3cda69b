// What a row shows: who, the last message, and a line of marks ending in the assignee.
import type { Conversation } from '@team-inbox/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Network from 'lucide-react-native/icons/network';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { RADIUS, SPACE, TONES, usePalette } from '../../theme';
import { UrgentMark } from '../assignment/UrgentMark';
import { Avatar, CHANNEL_KINDS, CountBadge, type Glyph, Icon, Text } from '../ui';
import { hitSnippet } from './hitSnippet';
import { firstName, type RowFacts } from './useRowFacts';

const AVATAR = 44;
const TAGS_SHOWN = 2;
const MARKS_HEIGHT = 20;
const MARKS_GAP = 6;

export interface SearchHit {
  body: string;
  isNote: boolean;
  typed: string;
}

interface ChatRowBodyProps {
  chat: Conversation;
  facts: RowFacts;
  hit?: SearchHit;
  /** Undefined when chats are not being selected. */
  checked?: boolean;
}

function Tick({ checked }: { checked: boolean }): ReactNode {
  const { accent, inputBorder } = usePalette();
  const colours = checked ? { borderColor: accent, backgroundColor: accent } : { borderColor: inputBorder };
  return (
    <View style={styles.tickBox}>
      <View style={[styles.tick, colours]}>
        {checked && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
    </View>
  );
}

function Hit({ body, isNote, typed }: SearchHit): ReactNode {
  const [before, word, after] = hitSnippet(body, typed);
  return (
    <Text variant="label" weight={400} color="muted" numberOfLines={1} grow style={styles.start}>
      {isNote && (
        <Text variant="label" color="noteLabel">
          {t('triage.noteHit')}
        </Text>
      )}
      {before}
      <Text variant="label" weight={700}>
        {word}
      </Text>
      {after}
    </Text>
  );
}

interface PillProps {
  label: string;
  icon?: Glyph;
  solid?: boolean;
  wide?: boolean;
}

/** Outlined or solid, since a Badge's tint loses its contrast on a hovered row. */
function Pill({ label, icon, solid, wide }: PillProps): ReactNode {
  const { accent, divider } = usePalette();
  return (
    <View
      style={[
        styles.pill,
        wide && styles.wide,
        solid ? { borderColor: accent, backgroundColor: accent } : { borderColor: divider },
      ]}
    >
      {icon && <Icon icon={icon} size={12} color="muted" />}
      <Text
        variant="caption"
        weight={solid ? 600 : 500}
        color={solid ? 'onAccent' : 'muted'}
        numberOfLines={1}
        style={styles.shrinks}
      >
        {label}
      </Text>
    </View>
  );
}

function Marks({ chat, facts }: Pick<ChatRowBodyProps, 'chat' | 'facts'>): ReactNode {
  const { wait, snoozedUntil, department, isNewToMe, isMine, assignee, channelLabel } = facts;
  const { tags } = chat.contact;
  const shownTags = tags.slice(0, isNewToMe || channelLabel || department ? 1 : TAGS_SHOWN);
  // Marks that do not fit wrap out of sight whole, instead of all being cut short.
  const height = MARKS_HEIGHT * Math.max(1, Math.min(2, PixelRatio.getFontScale()));
  return (
    <View style={styles.line}>
      <View style={[styles.marks, { height }]}>
        <View style={{ height, marginRight: -MARKS_GAP }} />
        {isNewToMe && <Pill solid label={t('inbox.row.newToYou')} />}
        {chat.blocked && <Pill icon={Ban} label={t('triage.block.mark')} />}
        {chat.status === 'archived' && !chat.blocked && (
          <Pill icon={Archive} label={t('inbox.filter.archived')} />
        )}
        {chat.bot_flow_id !== null && <Pill icon={Bot} label={t('inbox.row.bot')} />}
        {snoozedUntil ? <Pill wide icon={AlarmClock} label={snoozedUntil} /> : null}
        {wait && (
          <View style={styles.wait}>
            <Icon
              icon={wait.tone === 'neutral' ? Hourglass : TriangleAlert}
              size={12}
              color={TONES[wait.tone].ink}
            />
            <Text variant="caption" weight={600} color={TONES[wait.tone].ink}>
              {wait.windowLeft ? `${wait.duration} · ${wait.windowLeft}` : wait.duration}
            </Text>
          </View>
        )}
        {chat.scheduled_count > 0 && <Pill icon={CalendarClock} label={t('triage.scheduled')} />}
        {facts.isWindowClosed && <Pill wide icon={TimerOff} label={t('triage.windowClosed')} />}
        {department && <Pill icon={Network} label={department} />}
        {shownTags.map((tag) => (
          <Pill key={tag} label={tag} />
        ))}
        {tags.length > shownTags.length && <Pill label={`+${tags.length - shownTags.length}`} />}
        {channelLabel && (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.channel}>
            {channelLabel}
          </Text>
        )}
      </View>
      {assignee ? (
        <>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.assignee}>
            {isMine ? t('inbox.row.you') : firstName(assignee)}
          </Text>
          <Avatar id={assignee.id} name={assignee.display_name} size={20} />
        </>
      ) : (
        <Text variant="caption" color="muted">
          {t('inbox.tabs.unassigned')}
        </Text>
      )}
    </View>
  );
}

export function ChatRowBody({ chat, facts, hit, checked }: ChatRowBodyProps): ReactNode {
  const { line, channel, time } = facts;
  const unread = chat.unread_count > 0;
  const corner = channel && <Icon icon={CHANNEL_KINDS[channel.kind].icon} size={14} />;
  return (
    <>
      {checked === undefined ? (
        <Avatar id={chat.contact_id} name={chat.contact.name} size={AVATAR} corner={corner} />
      ) : (
        <Tick checked={checked} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          {chat.is_group && <Icon icon={Users} size={14} color="muted" />}
          <View style={[styles.line, styles.grows]}>
            <Text weight={unread ? 700 : 500} numberOfLines={1} style={styles.shrinks}>
              {chat.contact.name}
            </Text>
            {chat.urgent && <UrgentMark />}
          </View>
          <Text variant="caption" weight={unread ? 600 : 400} color={unread ? 'accent' : 'muted'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {!hit && line.mark && <Icon {...line.mark} size={15} />}
          {hit ? (
            <Hit {...hit} />
          ) : (
            <Text
              variant="label"
              weight={400}
              color={unread ? 'text' : 'muted'}
              numberOfLines={1}
              grow
              style={styles.start}
            >
              {line.lead && (
                <Text variant="label" weight={400} color={line.lead.color}>
                  {line.lead.text}
                </Text>
              )}
              {line.text}
            </Text>
          )}
          <CountBadge count={chat.unread_count} />
        </View>
        <Marks chat={chat} facts={facts} />
        {facts.reason && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {facts.reason}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: SPACE.hair },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug, minHeight: 20 },
  marks: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: MARKS_GAP,
    overflow: 'hidden',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiny,
    maxWidth: 120,
    paddingHorizontal: SPACE.small,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  wide: { maxWidth: '100%' },
  channel: { flexBasis: 40, flexGrow: 1 },
  wait: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tiny },
  // Right-to-left text keeps its own direction, but lines up with the other rows.
  start: { textAlign: 'left' },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
  assignee: { maxWidth: 64 },
  tickBox: { width: AVATAR, height: AVATAR, alignItems: 'center', justifyContent: 'center' },
  tick: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
