// A thread's rows on a phone, recycled. It keeps the end in view while the reader is there.
import { FlashList, type FlashListRef, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { type ReactNode, useCallback, useImperativeHandle, useRef } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import type { Row } from '../../stores/threadRows';
import { AT_END, END_GAP, type ScrollerProps } from './scrollerProps';

const KEEP_PLACE = { startRenderingFromBottom: true };
const IN_VIEW = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 100 };
const footer = <View style={{ height: END_GAP }} />;
const keyOf = (row: Row): string => row.key;

function typeOf(row: Row): string {
  if (row.type !== 'entry') return row.type;
  const { type, data } = row.entry;
  return type === 'message' ? `${data.direction} ${data.kind}` : type;
}

export function Scroller({
  ref,
  rows,
  renderRow,
  header,
  startIndex,
  isLive,
  ...on
}: ScrollerProps): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  const last = useRef({ following: startIndex === undefined, offset: 0, height: 0, opening: true }).current;
  const renderItem = useCallback<ListRenderItem<Row>>(({ item }) => renderRow(item), [renderRow]);

  function follow(): void {
    if (last.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  useImperativeHandle(ref, () => ({
    goToEnd() {
      last.following = true;
      follow();
    },
  }));

  function track({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Rows being measured move the offset too, but then the content's height moves with it.
    const movedUp = contentOffset.y - last.offset < Math.min(0, contentSize.height - last.height);
    if (distance <= AT_END) last.following = isLive;
    else if (movedUp) last.following = false;
    last.offset = contentOffset.y;
    last.height = contentSize.height;
    on.onAway(!last.following && distance > AT_END);
  }

  function noteViewable({ viewableItems }: { viewableItems: ViewToken<Row>[] }): void {
    const inView = viewableItems.map(({ item }) => item);
    // A list that opens within a screen of its end, or at its very top, may never report a scroll.
    if (last.opening && inView.length > 0) {
      last.opening = false;
      last.following ||= isLive && inView.at(-1) === rows.at(-1);
      on.onAway(!last.following);
    }
    on.onInView(inView);
  }

  return (
    <FlashList
      ref={list}
      testID="thread"
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={startIndex}
      maintainVisibleContentPosition={KEEP_PLACE}
      onStartReached={on.onStartReached}
      onStartReachedThreshold={2}
      onEndReached={on.onEndReached}
      onEndReachedThreshold={2}
      onScroll={(event) => track(event.nativeEvent)}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={noteViewable}
      onContentSizeChange={follow}
      onLayout={follow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
