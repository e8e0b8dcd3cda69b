// The scrolling rows. It follows the newest while the reader is at the end, and pages both ways.
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { useFollowEnd } from '../../hooks/chat/useFollowEnd';
import type { ThreadState } from '../../hooks/data/useThread';
import { t } from '../../locales';
import { FLOATING_SHADOW, RADIUS, TARGET } from '../../theme';
import { IconButton, Spinner, YStack } from '../ui';
import type { Row } from './rows';
import { ThreadRow } from './ThreadRow';

const HIGHLIGHT_MS = 4000;
const KEEP_PLACE = { startRenderingFromBottom: true };
/** Rows drawn above a search hit, so that it is read in context. */
const ROWS_ABOVE_GOAL = 2;

const keyOf = (row: Row): string => row.key;

function typeOf(row: Row): string {
  if (row.type !== 'entry') return row.type;
  const { type, data } = row.entry;
  return type === 'message' ? `${data.direction} ${data.kind}` : type;
}

function isAt(row: Row, position: string | undefined): boolean {
  return row.type === 'entry' && row.entry.data.position === position;
}

interface ThreadListProps {
  rows: Row[];
  thread: Pick<ThreadState, 'hasOlder' | 'hasNewer' | 'loadingOlder' | 'loadOlder' | 'loadNewer'>;
  /** The position to open at. Without one it opens at the end. */
  goal: string | undefined;
  /** Changes when the member sends something, which brings the end into view. */
  sentCount: number;
  onJumpToNewest: () => void;
}

export function ThreadList({ rows, thread, goal, sentCount, onJumpToNewest }: ThreadListProps): ReactNode {
  const [goalIndex] = useState(() => (goal ? rows.findIndex((row) => isAt(row, goal)) : -1));
  const [highlighted, setHighlighted] = useState(goal);
  const end = useFollowEnd({ rows, startsAtEnd: goalIndex < 0, isLive: !thread.hasNewer, sentCount });
  useEffect(() => {
    const timer = setTimeout(() => setHighlighted(undefined), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, []);
  const renderItem = useCallback<ListRenderItem<Row>>(
    ({ item }) => <ThreadRow row={item} highlighted={isAt(item, highlighted)} />,
    [highlighted],
  );
  const top = (
    <View style={{ height: TARGET, alignItems: 'center', justifyContent: 'center' }}>
      {thread.loadingOlder && <Spinner />}
    </View>
  );
  return (
    <View style={{ flex: 1 }} onLayout={end.follow}>
      <FlashList
        {...end.listProps}
        testID="thread"
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={goalIndex < 0 ? undefined : Math.max(0, goalIndex - ROWS_ABOVE_GOAL)}
        maintainVisibleContentPosition={KEEP_PLACE}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={2}
        onEndReached={thread.loadNewer}
        onEndReachedThreshold={2}
        ListHeaderComponent={top}
        ListFooterComponent={<View style={{ height: 12 }} />}
        keyboardShouldPersistTaps="handled"
        // In a browser this would take the focus from the composer at every new message.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      />
      {(end.isAway || thread.hasNewer) && (
        <YStack
          position="absolute"
          right={12}
          bottom={12}
          borderRadius={RADIUS.pill}
          backgroundColor="card"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <IconButton
            icon={ArrowDown}
            label={t('chat.thread.jumpDown')}
            count={end.arrivedSince}
            onPress={thread.hasNewer ? onJumpToNewest : end.goToEnd}
          />
        </YStack>
      )}
    </View>
  );
}
