// A draft per chat, saved as it is typed, with copies of the files chosen for it.

import { createSignal, type Signal, throttle } from '../realtime/timing';
import type { DeviceStorage } from '../storage/types';
import type { Draft, StagedFile } from '../stores/slices/outbox';
import type { Context } from './context';
import { copyIdsIn, isCopyHeld, keepCopy } from './fileCopies';

const SAVE_EVERY_MS = 400;

export interface Drafts {
  /** Restores a membership's drafts, and saves changes from then on. */
  open(scope: string): Promise<void>;
  get(chatId: string): Draft | undefined;
  /** Replaces all but the files. An empty reply is dropped, and an empty note is kept as the mode. */
  set(chatId: string, draft: Omit<Draft, 'files'>): void;
  /** Copies the file first, since a picker's own may be gone by the next launch. */
  addFile(chatId: string, staged: StagedFile): Promise<void>;
  /** For files that already have their copies. */
  setFiles(chatId: string, files: readonly StagedFile[]): void;
  /** Another browser tab has changed or sent this chat's draft. */
  changedElsewhere: Signal<[chatId: string]>;
  flush(): void;
  close(): void;
}

function isBlank({ text, other_text, note, files, send_at, needs_reply, reply_to_id }: Draft): boolean {
  return !(text || other_text || note || files || send_at || needs_reply || reply_to_id);
}

export async function readDrafts({ own }: DeviceStorage, scope: string): Promise<Map<string, Draft>> {
  return new Map([...(await own.read(scope))].map(([id, row]) => [id, JSON.parse(row)]));
}

export async function wipeDrafts(storage: DeviceStorage, scope: string): Promise<void> {
  for (const id of copyIdsIn((await readDrafts(storage, scope)).values())) await storage.files.remove(id);
  await storage.own.wipe(scope);
}

export function createDrafts(context: Context): Drafts {
  const { store, platform, faults } = context;
  const { storage } = platform;
  const saveSoon = throttle(flush, SAVE_EVERY_MS);
  const changedElsewhere: Drafts['changedElsewhere'] = createSignal();
  let scope: string | null = null;
  let saved: ReadonlyMap<string, Draft> = new Map();

  const get = (chatId: string) => store.getState().drafts.get(chatId);

  function flush(): void {
    const { drafts } = store.getState();
    if (scope === null || drafts === saved) return;
    const rows = new Map<string, string | null>();
    for (const id of saved.keys()) if (!drafts.has(id)) rows.set(id, null);
    for (const [id, draft] of drafts) if (saved.get(id) !== draft) rows.set(id, JSON.stringify(draft));
    saved = drafts;
    storage.own.write(scope, rows).catch(faults.emit);
  }

  function draftsWith(chatId: string, draft: Draft | null): ReadonlyMap<string, Draft> {
    const held = store.getState().drafts;
    const drafts = new Map(held);
    if (draft && !isBlank(draft)) return drafts.set(chatId, draft);
    return drafts.delete(chatId) ? drafts : held;
  }

  function setFiles(chatId: string, files: readonly StagedFile[]): void {
    const draft = { text: '', ...get(chatId), files: files.length > 0 ? files : undefined };
    store.setState({ drafts: draftsWith(chatId, draft) });
    flush();
  }

  store.subscribe((state, previous) => {
    if (scope === null || state.drafts === previous.drafts || state.drafts === saved) return;
    if (state.drafts.size < previous.drafts.size) flush();
    else saveSoon();
    for (const id of copyIdsIn(previous.drafts.values())) {
      if (!isCopyHeld(state, id)) storage.files.remove(id).catch(faults.emit);
    }
  });

  storage.otherTabs?.onWrite((written, chatId, row) => {
    if (written !== scope) return;
    flush();
    saved = draftsWith(chatId, row === null ? null : JSON.parse(row));
    store.setState({ drafts: saved });
    changedElsewhere.emit(chatId);
  });

  return {
    get,
    changedElsewhere,
    flush,
    setFiles,
    async open(opened) {
      saved = await readDrafts(storage, opened);
      scope = opened;
      store.setState({ drafts: saved });
    },
    close() {
      flush();
      saveSoon.cancel();
      scope = null;
    },
    set(chatId, draft) {
      store.setState({ drafts: draftsWith(chatId, { ...draft, files: get(chatId)?.files }) });
      // Sent words must not come back after a kill and be sent again.
      if (!draft.text) flush();
    },
    async addFile(chatId, { kind, file: picked }) {
      const into = scope;
      const file = await keepCopy(context, picked);
      const isWanted = scope === into && !store.getState().deleted.has(chatId);
      if (isWanted) setFiles(chatId, [...(get(chatId)?.files ?? []), { kind, file }]);
      else await storage.files.remove(file.copy_id);
    },
  };
}
