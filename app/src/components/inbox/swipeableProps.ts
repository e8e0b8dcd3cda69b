// What a row asks of `Swipeable`, on a phone and in a browser.
import type { ReactNode, Ref } from 'react';

export interface SwipeableMethods {
  close(): void;
  reset(): void;
}

export interface SwipeableProps {
  ref: Ref<SwipeableMethods>;
  enabled: boolean;
  rightThreshold: number;
  dragOffsetFromLeftEdge: number;
  onSwipeableOpenStartDrag(): void;
  onSwipeableClose(): void;
  renderRightActions(): ReactNode;
  children: ReactNode;
  /** These two matter only on a phone. */
  overshootRight: false;
  onSwipeableWillOpen(): void;
}
