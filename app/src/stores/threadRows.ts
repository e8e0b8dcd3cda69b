// Lays a thread and its unsent entries out as rows, with day separators, the unread line and runs.
import { type Assignment, type Message, MINUTE, type Note, type ThreadItem } from '@team-inbox/contract';
import { isSameDay } from 'date-fns/isSameDay';
import type { Outgoing } from './slices/outbox';
import { unreadRuns } from './unread';

/** A message or a note. `unsent` is set while only this device has it. */
export type Written =
  { type: 'message'; data: Message; unsent?: Outgoing } | { type: 'note'; data: Note; unsent?: Outgoing };

type Entry = Written | { type: 'assignment'; data: Assignment };

export type Row = { key: string } & (
  | { type: 'day'; at: string }
  | { type: 'unread'; count: number }
  | { type: 'entry'; entry: Entry; startsRun: boolean }
);

/** The first `count` messages that arrived from a chat's `unread_from` on. */
export interface Unread {
  from: string;
  count: number;
}

interface Layout {
  hasOlder: boolean;
  hasNewer: boolean;
  unread: Unread | undefined;
}

const RUN_GAP_MS = 5 * MINUTE;
const unsentEntries = new WeakMap<Outgoing, Written>();
const rowsOfEntries = new WeakMap<Entry, { previous: Entry | undefined; rows: Row[] }>();

function drawUnsent(unsent: Outgoing, author_id: string | null): Written {
  const { client_id, conversation_id, created_at, refusal } = unsent;
  const shared = { id: client_id, seq: 0, position: '', client_id, conversation_id, created_at, author_id };
  if (unsent.type === 'note') {
    const { body, mention_ids = [] } = unsent.input;
    return { type: 'note', unsent, data: { ...shared, body, mention_ids, snooze: null } };
  }
  const { kind = 'text', body = '', location, contacts, reply_to_id, send_at = null } = unsent.input;
  const { file } = unsent;
  const hasFile = file && kind !== 'text' && kind !== 'location' && kind !== 'contact' && kind !== 'template';
  const data: Message = {
    ...shared,
    direction: 'out',
    kind,
    body,
    send_at,
    media_url: null,
    external_id: null,
    status: refusal ? 'failed' : 'queued',
    reached: 'queued',
    error: refusal?.message ?? null,
    meta: {
      location,
      reply_to_id,
      contacts: contacts?.map(({ name, phones = [], emails = [] }) => ({ name, phones, emails })),
      files: hasFile
        ? [
            {
              id: client_id,
              kind,
              mime_type: file.mime_type,
              filename: file.name,
              size: file.size,
              voice: file.voice,
              state: 'ready',
            },
          ]
        : undefined,
    },
  };
  return { type: 'message', unsent, data };
}

export function unsentEntry(unsent: Outgoing, myId: string | null): Written {
  const entry = unsentEntries.get(unsent) ?? drawUnsent(unsent, myId);
  unsentEntries.set(unsent, entry);
  return entry;
}

/** A scheduled message shows when it left, which is the time that its position starts with. */
export function timeOf({ type, data }: Entry): string {
  if (type === 'assignment') return data.at;
  const wasScheduled = type === 'message' && data.send_at !== null && data.position !== '';
  return wasScheduled ? new Date(Number.parseInt(data.position, 10)).toISOString() : data.created_at;
}

function voiceOf({ type, data }: Entry): string {
  if (type !== 'message' || data.kind === 'notice') return data.id;
  return `${data.direction} ${data.author_id} ${data.meta.source} ${data.meta.sender_name}`;
}

/** Remembered per entry, so that a long thread costs little to lay out again and its rows stay the same objects. */
function rowsOf(entry: Entry, previous: Entry | undefined): Row[] {
  const known = rowsOfEntries.get(entry);
  if (known && known.previous === previous) return known.rows;
  const at = timeOf(entry);
  const key = (entry.type !== 'assignment' && entry.data.client_id) || entry.data.id;
  const sameDay = previous !== undefined && isSameDay(timeOf(previous), at);
  const continues =
    sameDay &&
    voiceOf(previous) === voiceOf(entry) &&
    Date.parse(at) - Date.parse(timeOf(previous)) < RUN_GAP_MS;
  const row: Row = { key, type: 'entry', entry, startsRun: !continues };
  const rows: Row[] = sameDay ? [row] : [{ key: `day ${key}`, type: 'day', at }, row];
  rowsOfEntries.set(entry, { previous, rows });
  return rows;
}

/** The count on each unread line, by the id of the message beneath it. */
function unreadLines(
  items: readonly ThreadItem[],
  { hasOlder, hasNewer, unread }: Layout,
): Map<string | undefined, number> {
  if (!unread || (hasOlder && unread.from < (items[0]?.data.position ?? ''))) return new Map();
  const runs = unreadRuns(items, unread.from, unread.count);
  const unfetched = hasNewer ? unread.count - runs.flat().length : 0;
  return new Map(runs.map((run) => [run[0]?.id, run.length + (run === runs.at(-1) ? unfetched : 0)]));
}

export function threadRows(items: readonly ThreadItem[], layout: Layout): Row[] {
  const lines = unreadLines(items, layout);
  const rows: Row[] = [];
  // The top row is drawn as it most likely will be once older ones arrive, so that nothing shifts then.
  let previous: Entry | undefined = layout.hasOlder ? items[0] : undefined;
  for (const entry of items) {
    rows.push(...rowsOf(entry, previous));
    const count = lines.get(entry.data.id);
    if (count) rows.splice(-1, 0, { key: `unread ${entry.data.id}`, type: 'unread', count });
    previous = entry;
  }
  return rows;
}

/** Kept apart from `threadRows`, so that sending does not lay a long thread out again. */
export function withUnsent(rows: Row[], unsent: readonly Written[]): Row[] {
  if (unsent.length === 0) return rows;
  const last = rows.at(-1);
  const before = last?.type === 'entry' ? last.entry : undefined;
  return rows.concat(unsent.flatMap((entry, index) => rowsOf(entry, unsent[index - 1] ?? before)));
}
