// Keeps a thread's end in view while the reader is there, and counts what arrives while they are not.
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { Row } from '../../components/thread/rows';

const AT_END = 16;
const AWAY = 120;

interface Options {
  rows: Row[];
  startsAtEnd: boolean;
  /** False while newer rows are still to be fetched: the list's end is then not the thread's. */
  isLive: boolean;
  sentCount: number;
}

interface FollowEnd {
  listProps: Pick<FlashListProps<Row>, 'onScroll' | 'onContentSizeChange' | 'onCommitLayoutEffect'> & {
    ref: RefObject<FlashListRef<Row> | null>;
  };
  isAway: boolean;
  arrivedSince: number;
  /** Call when the list's own height changes, as it does for the keyboard. */
  follow(): void;
  goToEnd(): void;
}

function arrivedAfter(rows: Row[], key: string): number {
  const seen = rows.findLastIndex((row) => row.key === key);
  if (seen < 0) return 0;
  return rows
    .slice(seen + 1)
    .filter(
      (row) => row.type === 'entry' && row.entry.type === 'message' && row.entry.data.direction === 'in',
    ).length;
}

export function useFollowEnd({ rows, startsAtEnd, isLive, sentCount }: Options): FollowEnd {
  const list = useRef<FlashListRef<Row>>(null);
  const last = useRef({ following: startsAtEnd, offset: 0, contentHeight: 0, laidOut: 0, sentCount }).current;
  /** The last row when the reader left the end. */
  const [leftAt, setLeftAt] = useState<string | null>(null);

  const follow = useCallback(() => {
    if (last.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [last]);
  const goToEnd = useCallback(() => {
    last.following = true;
    setLeftAt(null);
    follow();
  }, [last, follow]);

  useLayoutEffect(() => {
    if (last.sentCount !== sentCount && isLive) goToEnd();
    last.sentCount = sentCount;
  }, [last, sentCount, isLive, goToEnd]);

  return {
    follow,
    goToEnd,
    isAway: leftAt !== null,
    arrivedSince: leftAt === null ? 0 : arrivedAfter(rows, leftAt),
    listProps: {
      ref: list,
      onContentSizeChange: follow,
      onCommitLayoutEffect() {
        const height = list.current?.getChildContainerDimensions().height ?? 0;
        if (height !== last.laidOut) follow();
        last.laidOut = height;
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
        // Rows being measured move the offset too, but then the content's height moves with it.
        const movedUp = contentOffset.y - last.offset < Math.min(0, contentSize.height - last.contentHeight);
        if (distance <= AT_END) last.following = isLive;
        else if (movedUp) last.following = false;
        last.offset = contentOffset.y;
        last.contentHeight = contentSize.height;
        const away = isLive && !last.following && distance > AWAY;
        if (away !== (leftAt !== null)) setLeftAt(away ? (rows.at(-1)?.key ?? null) : null);
      },
    },
  };
}
