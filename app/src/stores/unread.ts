// Where a thread's unread messages lie, and which of them have not been on the screen yet.
import {
  arrivalOf,
  type Conversation,
  isFromCustomer,
  type Message,
  type ThreadItem,
} from '@team-inbox/contract';
import type { Thread } from './slices/threads';

/** What the member has had in view since opening the chat. */
export interface Viewed {
  ids: Set<string>;
  /** The position of the top row in view now. */
  top: string;
}

export interface Unseen {
  above: number;
  /** Where the first of those above is. */
  aboveAt: string | undefined;
  below: number;
  /** The chat may be marked read. */
  isCaughtUp: boolean;
}

export const NOTHING_UNSEEN: Unseen = { above: 0, aboveAt: undefined, below: 0, isCaughtUp: true };

function customerMessages(items: readonly ThreadItem[]): Message[] {
  return items.flatMap(({ type, data }) => (type === 'message' && isFromCustomer(data) ? data : []));
}

const isUnread = ({ position }: Message, from: string): boolean => arrivalOf(position) >= arrivalOf(from);

/** There is more than one when a message that was read lies between, as it does after a late arrival. */
export function unreadRuns(items: readonly ThreadItem[], from: string, count = Infinity): Message[][] {
  const messages = customerMessages(items);
  const byArrival = messages
    .filter((message) => isUnread(message, from))
    .sort((a, b) => (arrivalOf(a.position) < arrivalOf(b.position) ? -1 : 1));
  const unread = new Set(byArrival.slice(0, count));
  const runs: Message[][] = [[]];
  for (const message of messages) {
    if (unread.has(message)) runs.at(-1)?.push(message);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** A late arrival that sorts before every row that has been fetched. */
function hasUnfetchedRun({ items, range }: Thread, from: string): boolean {
  const [first] = customerMessages(items);
  return Boolean(range?.from) && first !== undefined && from < first.position && !isUnread(first, from);
}

/** Seeing a message counts for those before it in its run, so going straight to the newest reads the chat. */
export function unseenIn(chat: Conversation, thread: Thread, viewed: Viewed): Unseen {
  const { unread_count, unread_from: from, preview } = chat;
  const last = thread.items.at(-1)?.data;
  const isCurrent = thread.range !== null && (last?.position ?? '') >= (preview?.position ?? '');
  if (unread_count === 0) return { ...NOTHING_UNSEEN, isCaughtUp: thread.range !== null };
  // Marked unread by hand, with no message in particular.
  if (!from) return { ...NOTHING_UNSEEN, isCaughtUp: isCurrent && (!last || viewed.ids.has(last.id)) };

  const runs = unreadRuns(thread.items, from);
  const unseen = runs.flatMap((run) => run.slice(run.findLastIndex(({ id }) => viewed.ids.has(id)) + 1));
  const above = unseen.map(({ position }) => position).filter((position) => position < viewed.top);
  if (hasUnfetchedRun(thread, from)) above.unshift(from);
  const seenCount = runs.flat().length - unseen.length;
  return {
    above: above.length,
    aboveAt: above[0],
    below: Math.max(0, unread_count - seenCount - above.length),
    isCaughtUp: isCurrent && runs.length > 0 && unseen.length + above.length === 0,
  };
}
