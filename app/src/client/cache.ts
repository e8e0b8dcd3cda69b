// Saves a bounded copy of the records with their cursor, and restores it at launch.
import type { Conversation } from '@team-inbox/contract';
import type { Thread } from '../stores/slices/threads';
import type { AppState } from '../stores/state';
import { fromFormat1 } from './cacheUpgrade';
import type { Context } from './context';
import { trimChats, trimThread } from './trim';

/** Raise it when a cached record changes shape, and say in `cacheUpgrade` how the old one is read. */
const CACHE_FORMAT = 2;
const SAVE_EVERY_MS = 1000;
const KEPT = { lists: 8, chatsPerList: 200, threads: 50, itemsPerThread: 100 };

const MAPS = [
  'members',
  'channels',
  'templates',
  'quickReplies',
  'notifications',
  'counts',
  'localReads',
] as const;
const VALUES = ['cursor', 'directoryLoaded', 'routing', 'selectedChannelId', 'inboxFilter'] as const;
const SAVED = [...MAPS, ...VALUES, 'chats', 'lists', 'threads'] as const;

/** A row is written only when its `source` is a different object from the one last saved. */
interface Row {
  source: unknown;
  value(): unknown;
}

function rowsOf(state: AppState): Map<string, Row> {
  const rows = new Map<string, Row>();
  const put = (key: string, source: unknown, value = () => source) => rows.set(key, { source, value });
  const { chats, lists } = trimChats(state, KEPT.chatsPerList, KEPT.lists);
  put('format', CACHE_FORMAT);
  put('lists', [...lists]);
  for (const key of VALUES) put(key, state[key]);
  for (const key of MAPS) put(key, state[key], () => [...state[key]]);
  for (const [id, chat] of chats) put(`chat/${id}`, chat);
  for (const [id, thread] of [...state.threads].filter(([, { range }]) => range).slice(-KEPT.threads)) {
    put(`thread/${id}`, thread, () => trimThread(thread, KEPT.itemsPerThread));
  }
  return rows;
}

function stateOf(rows: Map<string, string>): Partial<AppState> {
  const parse = (key: string) => JSON.parse(rows.get(key) ?? 'null');
  const format = parse('format');
  if (format !== CACHE_FORMAT && format !== 1) return {};
  const chats = new Map<string, Conversation>();
  const threads = new Map<string, Thread>();
  for (const key of rows.keys()) {
    const [kind, id = ''] = key.split('/');
    if (kind === 'chat') chats.set(id, parse(key));
    if (kind === 'thread') threads.set(id, parse(key));
  }
  const state = {
    ...Object.fromEntries(VALUES.map((key) => [key, parse(key)])),
    ...Object.fromEntries([...MAPS, 'lists'].map((key) => [key, new Map(parse(key))])),
    chats,
    threads,
    contacts: new Map([...chats.values()].map(({ contact }) => [contact.id, contact])),
  };
  return format === 1 ? fromFormat1(state) : state;
}

export interface Cache {
  restored: Partial<AppState>;
  /** Saves changes from now on. */
  follow(): void;
  flush(): Promise<void>;
  stop(): void;
}

export async function openCache({ store, platform, faults }: Context, scope: string): Promise<Cache> {
  const { cache } = platform.storage;
  let restored: Partial<AppState> = {};
  let saved = new Map<string, unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing = Promise.resolve();
  let unsubscribe: (() => void) | undefined;

  try {
    const rows = await cache.read(scope);
    saved = new Map([...rows.keys()].map((key) => [key, undefined]));
    restored = stateOf(rows);
  } catch (error) {
    // The server still has it all.
    faults.emit(error);
  }

  async function save(): Promise<void> {
    if (!unsubscribe) return;
    const rows = rowsOf(store.getState());
    const changes = new Map<string, string | null>();
    for (const key of saved.keys()) if (!rows.has(key)) changes.set(key, null);
    for (const [key, row] of rows) {
      if (saved.get(key) !== row.source) changes.set(key, JSON.stringify(row.value()));
    }
    await cache.write(scope, changes);
    saved = new Map([...rows].map(([key, row]) => [key, row.source]));
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    writing = writing.then(save).catch(faults.emit);
    return writing;
  }

  return {
    restored,
    flush,
    follow() {
      unsubscribe = store.subscribe((state, previous) => {
        if (SAVED.some((key) => state[key] !== previous[key])) timer ??= setTimeout(flush, SAVE_EVERY_MS);
      });
    },
    stop() {
      clearTimeout(timer);
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
