// What a thread's scroller takes on every platform.
import type { ReactElement, Ref } from 'react';
import type { Row } from '../../stores/threadRows';

/** Within this of the end, new rows are followed. Beyond it, the jump-down button shows. */
export const AT_END = 16;
export const END_GAP = 12;

export interface ScrollerHandle {
  goToEnd(): void;
}

export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  rows: Row[];
  renderRow(row: Row): ReactElement;
  header: ReactElement;
  /** The row to open at. Without one it opens at the end. */
  startIndex: number | undefined;
  /** False while newer rows are still to be fetched: the list's end is then not the thread's. */
  isLive: boolean;
  onStartReached(): void;
  onEndReached(): void;
  onAway(away: boolean): void;
  onInView(rows: readonly Row[]): void;
}
