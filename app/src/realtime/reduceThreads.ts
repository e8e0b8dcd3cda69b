// How threads change: rows by position, and the range that pages have covered.
import type { Message, ThreadItem } from '@team-inbox/contract';
import { itemsInRange, type Range, type Thread, unloadedThread } from '../stores/slices/threads';
import { isUnchanged, type StateDraft, supersedes } from './stateDraft';

const MAX_THREADS = 80;

export interface ThreadPage {
  chatId: string;
  items: ThreadItem[];
  quoted: Message[];
  covers: Range;
  /** The reader asked to go there, so it replaces a range that it does not join. */
  jump: boolean;
}

/** From here on the thread receives events, so none is missed while its first page is fetched. */
export function trackThread(next: StateDraft, chatId: string): void {
  const { threads, chatOnScreen } = next.state;
  for (const id of new Set([chatOnScreen ?? chatId, chatId])) {
    next.putRecent('threads', id, threads.get(id) ?? unloadedThread, MAX_THREADS);
  }
}

function dropFromOutbox(next: StateDraft, item: ThreadItem): void {
  const clientId = item.type === 'assignment' ? null : item.data.client_id;
  if (clientId && next.state.outbox.some((entry) => entry.client_id === clientId)) {
    next.state.outbox = next.state.outbox.filter((entry) => entry.client_id !== clientId);
  }
}

export function putThreadItem(next: StateDraft, item: ThreadItem): void {
  const { conversation_id: chatId, id, position } = item.data;
  dropFromOutbox(next, item);
  const thread = chatId === null ? undefined : next.state.threads.get(chatId);
  if (chatId === null || !thread) return;
  const at = thread.items.findLastIndex(({ data }) => data.id === id);
  const held = thread.items[at]?.data;
  if (!supersedes(item.data, held) || isUnchanged(item.data, held)) return;
  const items = next.editList(thread.items);
  // A scheduled message moves when it goes out, so a known row is placed afresh too.
  if (at >= 0) items.splice(at, 1);
  items.splice(items.findLastIndex(({ data }) => data.position <= position) + 1, 0, item);
  const isQuoted = item.type === 'message' && id in thread.quoted;
  const quoted = isQuoted ? { ...thread.quoted, [id]: item.data } : thread.quoted;
  next.edit('threads').set(chatId, { ...thread, items, quoted });
}

function joinedRange(thread: Thread, { covers, jump }: ThreadPage): Range | null {
  const held = thread.range;
  if (!held) return jump ? covers : null;
  const heldEnd = held.to ?? itemsInRange(thread).at(-1)?.data.position ?? '';
  if (covers.from > heldEnd || (covers.to !== null && covers.to < held.from)) return jump ? covers : held;
  const startsEarlier = covers.from < held.from;
  const endsLater = covers.to === null || (held.to !== null && covers.to > held.to);
  return { from: (startsEarlier ? covers : held).from, to: (endsLater ? covers : held).to };
}

function byPosition({ data: a }: ThreadItem, { data: b }: ThreadItem): number {
  return a.position === b.position ? 0 : a.position < b.position ? -1 : 1;
}

export function putThreadPage(next: StateDraft, page: ThreadPage): void {
  const before = next.state.threads.get(page.chatId);
  if (!before) return;
  const range = joinedRange(before, page);
  // New rows are merged in one pass: placing each by itself would walk a long thread fifty times.
  const known = new Set([...before.items.map(({ data }) => data.id), ...Object.keys(before.quoted)]);
  const added = new Map<string, ThreadItem>();
  for (const item of page.items) {
    if (known.has(item.data.id)) putThreadItem(next, item);
    else if (supersedes(item.data, added.get(item.data.id)?.data)) added.set(item.data.id, item);
    dropFromOutbox(next, item);
  }
  const thread = next.state.threads.get(page.chatId) ?? before;
  const items = added.size > 0 ? [...thread.items, ...added.values()].sort(byPosition) : thread.items;
  const quoted = { ...thread.quoted };
  for (const message of page.quoted)
    if (supersedes(message, quoted[message.id])) quoted[message.id] = message;
  next.edit('threads').set(page.chatId, { items, range, quoted });
}
