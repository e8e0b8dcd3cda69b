// What a drag reports, on a phone and in a browser.
import type { ReactElement } from 'react';

/** A press that moves further than this is a drag. */
export const DRAG_START = 10;

export interface DragHandlers {
  onMove(distance: number): void;
  onEnd(distance: number): void;
}

export interface DragDownProps extends DragHandlers {
  enabled: boolean;
  children: ReactElement;
}
