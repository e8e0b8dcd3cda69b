// The scrolling rows, with a search hit lit up and the buttons that lead to what is new.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {
  type ComponentProps,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import type { ThreadState } from '../../hooks/data/useThread';
import { t } from '../../locales';
import type { Row } from '../../stores/threadRows';
import type { Unseen } from '../../stores/unread';
import { FLOATING_SHADOW, RADIUS, TARGET } from '../../theme';
import { CountBadge, IconButton, Spinner, YStack } from '../ui';
import { Scroller } from './Scroller';
import type { ScrollerHandle } from './scrollerProps';
import { ThreadRow } from './ThreadRow';

const HIGHLIGHT_MS = 4000;
/** Rows drawn above a search hit, so that it is read in context. */
const ROWS_ABOVE_GOAL = 2;

function isAt(row: Row, position: string | undefined): boolean {
  return row.type === 'entry' && row.entry.data.position === position;
}

function arrivedAfter(rows: Row[], key: string | null): number {
  const seen = key === null ? -1 : rows.findLastIndex((row) => row.key === key);
  if (seen < 0) return 0;
  return rows
    .slice(seen + 1)
    .filter(
      (row) => row.type === 'entry' && row.entry.type === 'message' && row.entry.data.direction === 'in',
    ).length;
}

function startOf(rows: Row[], goal: string | undefined, atUnread: boolean): number | undefined {
  const found = rows.findIndex((row) =>
    goal ? row.type === 'entry' && row.entry.data.position >= goal : atUnread && row.type === 'unread',
  );
  return found < 0 ? undefined : Math.max(0, found - (goal ? ROWS_ABOVE_GOAL : 0));
}

function JumpButton({
  edge,
  label,
  count = 0,
  ...button
}: ComponentProps<typeof IconButton> & { edge: 'top' | 'bottom' }): ReactNode {
  return (
    <YStack
      position="absolute"
      right={12}
      borderRadius={RADIUS.pill}
      backgroundColor="card"
      style={{ [edge]: 12, boxShadow: FLOATING_SHADOW }}
    >
      <IconButton {...button} label={count > 0 ? `${label}, ${count}` : label} />
      {count > 0 && (
        <View
          aria-hidden
          style={{ position: 'absolute', top: -10, alignSelf: 'center', pointerEvents: 'none' }}
        >
          <CountBadge count={count} />
        </View>
      )}
    </YStack>
  );
}

interface ThreadListProps {
  rows: Row[];
  thread: Pick<ThreadState, 'hasNewer' | 'loadingOlder' | 'loadOlder' | 'loadNewer'>;
  /** The position to open at. Without one it opens at the unread line if asked to, or at the end. */
  goal: string | undefined;
  startsAtUnread: boolean;
  unseen: Unseen;
  /** Changes when the member sends something, which brings the end into view. */
  sentCount: number;
  onInView(rows: readonly Row[]): void;
  /** With no position, to the newest. */
  onJump(position?: string): void;
}

export function ThreadList({
  rows,
  thread,
  goal,
  startsAtUnread,
  unseen,
  sentCount,
  onInView,
  onJump,
}: ThreadListProps): ReactNode {
  const scroller = useRef<ScrollerHandle>(null);
  const [startIndex] = useState(() => startOf(rows, goal, startsAtUnread));
  const [highlighted, setHighlighted] = useState(goal);
  /** The last row when the reader left the end. */
  const [leftAt, setLeftAt] = useState<string | null>(null);
  const lastSent = useRef(sentCount);
  const isLive = !thread.hasNewer;

  useEffect(() => {
    const timer = setTimeout(() => setHighlighted(undefined), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, []);
  useLayoutEffect(() => {
    if (lastSent.current !== sentCount && isLive) scroller.current?.goToEnd();
    lastSent.current = sentCount;
  }, [sentCount, isLive]);

  const renderRow = useCallback(
    (row: Row) => <ThreadRow row={row} highlighted={isAt(row, highlighted)} />,
    [highlighted],
  );
  function noteAway(away: boolean): void {
    const isAway = away && isLive;
    if (isAway !== (leftAt !== null)) setLeftAt(isAway ? (rows.at(-1)?.key ?? null) : null);
  }

  return (
    <View style={{ flex: 1 }}>
      <Scroller
        ref={scroller}
        rows={rows}
        renderRow={renderRow}
        header={
          <View style={{ height: TARGET, justifyContent: 'center' }}>
            {thread.loadingOlder && <Spinner />}
          </View>
        }
        startIndex={startIndex}
        isLive={isLive}
        onStartReached={thread.loadOlder}
        onEndReached={thread.loadNewer}
        onAway={noteAway}
        onInView={onInView}
      />
      {unseen.above > 0 && (
        <JumpButton
          edge="top"
          icon={ArrowUp}
          label={t('chat.thread.jumpUp')}
          count={unseen.above}
          onPress={() => onJump(unseen.aboveAt)}
        />
      )}
      {(leftAt !== null || !isLive) && (
        <JumpButton
          edge="bottom"
          icon={ArrowDown}
          label={t('chat.thread.jumpDown')}
          count={Math.max(unseen.below, arrivedAfter(rows, leftAt))}
          onPress={() => (isLive ? scroller.current?.goToEnd() : onJump())}
        />
      )}
    </View>
  );
}
