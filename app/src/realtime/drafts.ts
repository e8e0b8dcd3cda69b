// A draft per chat, saved as it is typed.
import type { Draft } from '../stores/slices/outbox';
import type { Context } from './context';
import { throttle } from './timing';

const SAVE_EVERY_MS = 400;

export interface Drafts {
  /** Restores a membership's drafts, and saves changes from then on. */
  open(scope: string): Promise<void>;
  get(chatId: string): Draft | undefined;
  /** Null or empty text clears it. */
  set(chatId: string, draft: Draft | null): void;
  flush(): void;
  close(): void;
}

export function createDrafts({ store, platform, faults }: Context): Drafts {
  const { own } = platform.storage;
  const saveSoon = throttle(flush, SAVE_EVERY_MS);
  let scope: string | null = null;
  let saved: ReadonlyMap<string, Draft> = new Map();

  function flush(): void {
    const { drafts } = store.getState();
    if (scope === null || drafts === saved) return;
    const rows = new Map<string, string | null>();
    for (const id of saved.keys()) if (!drafts.has(id)) rows.set(id, null);
    for (const [id, draft] of drafts) if (saved.get(id) !== draft) rows.set(id, JSON.stringify(draft));
    saved = drafts;
    own.write(scope, rows).catch(faults.emit);
  }

  store.subscribe((state, previous) => {
    if (scope === null || state.drafts === previous.drafts || state.drafts === saved) return;
    // A sent draft must not come back after a kill and be sent again.
    if (state.drafts.size < previous.drafts.size) flush();
    else saveSoon();
  });

  return {
    flush,
    async open(opened) {
      const rows = await own.read(opened);
      saved = new Map([...rows].map(([id, text]) => [id, JSON.parse(text) as Draft]));
      scope = opened;
      store.setState({ drafts: saved });
    },
    close() {
      flush();
      saveSoon.cancel();
      scope = null;
    },
    get: (chatId) => store.getState().drafts.get(chatId),
    set(chatId, draft) {
      const drafts = new Map(store.getState().drafts);
      if (draft?.text) drafts.set(chatId, draft);
      else if (!drafts.delete(chatId)) return;
      store.setState({ drafts });
    },
  };
}
