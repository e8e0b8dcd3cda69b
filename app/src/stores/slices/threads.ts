// The threads that have been opened, each with the range of it that is known without gaps.
import type { Message, ThreadItem } from '@team-inbox/contract';

/** Positions, both inclusive. An empty `from` is the thread's start, and a null `to` its live end. */
export interface Range {
  from: string;
  to: string | null;
}

export interface Thread {
  /** Oldest first. May hold rows outside `range`, whose newer copies must outlive a slow page. */
  items: readonly ThreadItem[];
  /** Null until a page has arrived. */
  range: Range | null;
  quoted: Readonly<Record<string, Message>>;
}

export interface ThreadsSlice {
  /** By chat, least recently opened first. */
  threads: ReadonlyMap<string, Thread>;
}

export const emptyThreads: ThreadsSlice = { threads: new Map() };
export const unloadedThread: Thread = { items: [], range: null, quoted: {} };

export function itemsInRange({ items, range }: Thread): ThreadItem[] {
  if (!range) return [];
  const { from, to } = range;
  return items.filter(({ data }) => data.position >= from && (to === null || data.position <= to));
}

export function quotedMessage(thread: Thread, id: string): Message | undefined {
  const item = thread.items.findLast(({ data }) => data.id === id);
  return item?.type === 'message' ? item.data : thread.quoted[id];
}
