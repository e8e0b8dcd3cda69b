// Keeps the pictures that the member has seen, for as long as a held thread shows them.
// That one rule also clears them on unsending, erasure and signing out.

import { throttle } from '../realtime/timing';
import type { Thread } from '../stores/slices/threads';
import type { AppState } from '../stores/state';
import type { Context } from './context';
import { copyIdOf, locateCopy } from './fileCopies';

export const MAX_PICTURE_BYTES = 100 * 1024 * 1024;
const PRUNE_EVERY_MS = 1000;

export interface Pictures {
  /** Where the picture can be shown from: the kept copy, made now if need be, or else its link. */
  find(fileId: string, link: () => Promise<string>): Promise<string>;
  /** For a copy that did not show. */
  forget(fileId: string): void;
}

const fileIdsOfThreads = new WeakMap<Thread, string[]>();

function shownFileIds({ threads, outbox }: AppState): Set<string> {
  const shown = new Set(outbox.flatMap((entry) => (entry.type === 'message' && entry.input.media_id) || []));
  for (const thread of threads.values()) {
    const ids =
      fileIdsOfThreads.get(thread) ??
      thread.items.flatMap(({ type, data }) =>
        type === 'message' && !data.meta.deleted ? (data.meta.files?.map(({ id }) => id) ?? []) : [],
      );
    fileIdsOfThreads.set(thread, ids);
    for (const id of ids) shown.add(id);
  }
  return shown;
}

export function createPictures(context: Context): Pictures {
  const { store, platform, faults } = context;
  const { pictures } = platform.storage;
  const saving = new Map<string, Promise<void>>();
  const pruneSoon = throttle(() => void prune().catch(faults.emit), PRUNE_EVERY_MS);
  let listing: Promise<Map<string, number> | null> | undefined;

  /** Sizes by file id, least recently seen first. Null where pictures cannot be kept. */
  function keptSizes(): Promise<Map<string, number> | null> {
    listing ??= pictures.list().catch(() => null);
    return listing;
  }

  async function remove(id: string): Promise<void> {
    if ((await keptSizes())?.delete(id)) await pictures.remove(id);
  }

  async function prune(): Promise<void> {
    const sizes = await keptSizes();
    const state = store.getState();
    if (!sizes?.size || state.accountStatus === 'loading') return;
    const shown = shownFileIds(state);
    let total = 0;
    const doomed = [...sizes].reverse().filter(([id, size]) => {
      if (shown.has(id)) total += size;
      return !shown.has(id) || total > MAX_PICTURE_BYTES;
    });
    await Promise.all(doomed.map(([id]) => remove(id)));
  }

  function keep(id: string, source: () => Promise<string>): Promise<void> {
    async function save(): Promise<void> {
      const sizes = await keptSizes();
      if (!sizes) return;
      const size = sizes.get(id) ?? (await pictures.save(id, await source()));
      if (!sizes.delete(id)) pruneSoon();
      sizes.set(id, size);
    }
    const saved = saving.get(id) ?? save().finally(() => saving.delete(id));
    saving.set(id, saved);
    return saved;
  }

  store.subscribe((state, previous) => {
    if (state.accountStatus !== previous.accountStatus) prune().catch(faults.emit);
    else if (state.threads !== previous.threads) pruneSoon();
    if (state.outbox === previous.outbox) return;
    // A photo sent from here need not be downloaded again.
    for (const entry of state.outbox) {
      if (entry.type !== 'message' || entry.input.kind !== 'image' || !entry.input.media_id) continue;
      keep(entry.input.media_id, () => locateCopy(context, copyIdOf(entry))).catch(() => {});
    }
  });

  return {
    forget: (id) => void remove(id).catch(faults.emit),
    async find(id, link) {
      let linked: Promise<string> | undefined;
      function linkOnce(): Promise<string> {
        linked ??= link();
        return linked;
      }
      // With a full disk the picture still shows, by its link.
      const kept = await keep(id, linkOnce)
        .then(() => pictures.locate(id))
        .catch(() => null);
      return kept ?? linkOnce();
    },
  };
}
