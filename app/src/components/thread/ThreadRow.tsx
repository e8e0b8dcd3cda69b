// Draws one row of a thread, whatever its kind.
import type { Assignment, Note } from '@team-inbox/contract';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { useMembersById, useMyId, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import type { Row, Written } from '../../stores/threadRows';
import { SPACE, usePalette } from '../../theme';
import { formatDay, formatTime } from '../../utils/format';
import { formatUntil } from '../../utils/formatUntil';
import { assignmentSentence } from '../assignment/assignmentSentence';
import { Text } from '../ui';
import { Bubble, Caption, LastLine } from './Bubble';
import { Outcome } from './BubbleFooters';
import { MessageBubble } from './MessageBubble';
import { RichText } from './RichText';
import { memberName } from './wording';

function NoteBubble({ entry }: { entry: Extract<Written, { type: 'note' }> }): ReactNode {
  const { author_id, body, mention_ids, created_at } = entry.data;
  const author = useSelector((state) => (author_id ? memberName(state, author_id) : t('chat.source.bot')));
  const mentions = useSelector(
    useShallow(({ members }) => mention_ids.map((id) => `@${members.get(id)?.display_name}`)),
  );
  const status = entry.unsent && (entry.unsent.refusal ? 'failed' : 'queued');
  return (
    <Bubble entry={entry} startsRun below={<Outcome entry={entry} />}>
      <View style={styles.noteHead}>
        <Caption icon={Lock} color="noteLabel">
          {t('chat.thread.internal')}
        </Caption>
        <Text variant="caption" color="noteLabel" numberOfLines={1} style={{ flexShrink: 1 }}>
          {author}
        </Text>
      </View>
      <LastLine at={created_at} status={status}>
        <RichText styled text={body} mentions={mentions} />
      </LastLine>
    </Bubble>
  );
}

function SystemLine({
  text,
  at,
  note,
  testID,
}: {
  text: string;
  at: string;
  note?: string | null;
  testID: string;
}): ReactNode {
  return (
    <View testID={testID} style={styles.system}>
      <Text variant="small" color="muted" center>{`${text} · ${formatTime(at)}`}</Text>
      {note ? (
        <Text variant="small" center style={{ fontStyle: 'italic' }}>
          {t('chat.thread.handOverNote', { note })}
        </Text>
      ) : null}
    </View>
  );
}

function AssignmentLine({ assignment }: { assignment: Assignment }): ReactNode {
  const text = assignmentSentence(assignment, useMembersById(), useMyId(), useDepartments());
  return <SystemLine testID="assignment-line" text={text} at={assignment.at} note={assignment.note} />;
}

function SnoozeLine({ note: { author_id, snooze, created_at } }: { note: Note }): ReactNode {
  const name = useSelector((state) => memberName(state, author_id ?? ''));
  const text = snooze?.until
    ? t('snooze.line', { name, when: formatUntil(snooze.until) })
    : t('snooze.endedLine', { name });
  return <SystemLine testID="snooze-line" text={text} at={created_at} />;
}

function Separator({ text, accent }: { text: string; accent?: boolean }): ReactNode {
  const palette = usePalette();
  const rule = (
    <View style={{ flex: 1, height: 1, backgroundColor: accent ? palette.accent : palette.divider }} />
  );
  return (
    <View style={styles.separator}>
      {rule}
      <Text variant="caption" weight={600} color={accent ? 'accent' : 'muted'}>
        {text}
      </Text>
      {rule}
    </View>
  );
}

function content(row: Row): ReactNode {
  if (row.type === 'day') return <Separator text={formatDay(row.at)} />;
  if (row.type === 'unread') return <Separator accent text={t('chat.thread.unread', { count: row.count })} />;
  const { entry, startsRun } = row;
  switch (entry.type) {
    case 'assignment':
      return <AssignmentLine assignment={entry.data} />;
    case 'note':
      return entry.data.snooze ? <SnoozeLine note={entry.data} /> : <NoteBubble entry={entry} />;
    case 'message':
      if (entry.data.kind !== 'notice') return <MessageBubble entry={entry} startsRun={startsRun} />;
      return <SystemLine testID="notice" text={entry.data.body} at={entry.data.created_at} />;
  }
}

export const ThreadRow = memo(function ThreadRow({
  row,
  highlighted,
}: {
  row: Row;
  highlighted: boolean;
}): ReactNode {
  const { accentTint } = usePalette();
  return (
    <View
      testID={highlighted ? 'found-row' : undefined}
      style={highlighted && { backgroundColor: accentTint }}
    >
      {content(row)}
    </View>
  );
});

const styles = StyleSheet.create({
  noteHead: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  system: {
    gap: SPACE.hair,
    paddingHorizontal: SPACE.huge,
    paddingTop: SPACE.medium,
    paddingBottom: SPACE.hair,
  },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingTop: SPACE.large,
    paddingBottom: SPACE.hair,
  },
});
