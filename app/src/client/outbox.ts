// Sends what the member writes: saved first, then once and in order per chat, whatever the network does.
import { ApiError, isPassing } from '../api/errors';
import { backoffMs } from '../realtime/timing';
import type { Attachment, MessageInput, NoteInput, Outgoing, OutgoingContent } from '../stores/slices/outbox';
import type { Context } from './context';
import { post, uploadAttachment } from './delivery';
import { copyIdOf, isCopyHeld } from './fileCopies';
import { parseEntry, readEntries, removeEntry, saveEntry } from './outboxRows';

/** A message that keeps crashing the server must not hold back its chat for ever. */
const MAX_SERVER_FAULTS = 5;
/** How long the tab that a message was written in is left to send it, before another tries. */
const OTHER_TAB_MS = 2000;

export interface Outbox {
  /** Shows at once, and resolves when saved. If it rejects, nothing was queued: keep the text. */
  sendMessage(chatId: string, input: MessageInput, file?: Attachment): Promise<void>;
  sendNote(chatId: string, input: NoteInput): Promise<void>;
  /** Puts a refused entry at the end of the line. With `now`, a message drops its send time. */
  retry(clientId: string, options?: { now: boolean }): Promise<void>;
  /** False if it is on its way to the server at this moment. */
  discard(clientId: string): boolean;
  open(scope: string): Promise<void>;
  /** Tries now instead of waiting. */
  resume(): Promise<void>;
  close(): void;
}

/** A chat's attempt under way, or its wait for the next. */
interface Lane {
  failures: number;
  serverFaults: number;
  busyWith?: string;
  upload?: AbortController;
  timer?: ReturnType<typeof setTimeout>;
}

export function createOutbox(context: Context): Outbox {
  const { store, platform, faults } = context;
  const { storage } = platform;
  const { otherTabs } = storage;
  const lanes = new Map<string, Lane>();
  const unsaved = new Set<string>();
  const finished = new Set<string>();
  let scope: string | null = null;

  const entries = () => store.getState().outbox;
  const find = (clientId: string) => entries().find((entry) => entry.client_id === clientId);
  const without = (clientId: string) => entries().filter((entry) => entry.client_id !== clientId);
  const nextOrder = () => Math.max(Date.now(), (entries().at(-1)?.order ?? 0) + 1);
  const show = (outbox: Outgoing[]) => store.setState({ outbox: outbox.sort((a, b) => a.order - b.order) });

  async function replace(entry: Outgoing): Promise<void> {
    if (scope === null || !find(entry.client_id)) return;
    show([...without(entry.client_id), entry]);
    await saveEntry(storage, scope, entry).catch(faults.emit);
  }

  function forget(from: string, entry: Outgoing): Promise<void> {
    return removeEntry(storage, from, entry, isCopyHeld(store.getState(), copyIdOf(entry) ?? ''));
  }

  async function deliver(entry: Outgoing, lane: Lane): Promise<void> {
    const { client_id } = entry;
    if (entry.type === 'message' && entry.file && !entry.input.media_id) {
      lane.upload = new AbortController();
      const attachment = { client_id, kind: entry.input.kind ?? 'document', file: entry.file };
      const media_id = await uploadAttachment(context, attachment, lane.upload).finally(() => {
        lane.upload = undefined;
      });
      await replace({ ...entry, input: { ...entry.input, media_id } });
    } else {
      await post(context, entry);
      if (find(client_id)) show(without(client_id));
    }
  }

  /** Resolves to how long to wait before the chat's next attempt. */
  async function attempt(head: Outgoing, lane: Lane): Promise<number> {
    const chatId = head.conversation_id;
    // A turn is granted a moment after it is asked for.
    const work = async () => (find(head.client_id) === head ? deliver(head, lane) : undefined);
    try {
      if (!otherTabs) await work();
      else if (!(await otherTabs.takeTurn(`${scope} ${chatId}`, work))) return OTHER_TAB_MS;
    } catch (error) {
      if (lanes.get(chatId) !== lane || !find(head.client_id)) return 0;
      const { status, code, message, field } =
        error instanceof ApiError ? error : new ApiError(0, { code: 'not_sent', message: String(error) });
      lane.serverFaults = status === 500 ? lane.serverFaults + 1 : 0;
      if (isPassing(error) && lane.serverFaults <= MAX_SERVER_FAULTS) return backoffMs(++lane.failures);
      await replace({ ...head, refusal: { code, message, field } });
    }
    lane.failures = 0;
    lane.serverFaults = 0;
    return 0;
  }

  async function advance(chatId: string): Promise<void> {
    const lane = lanes.get(chatId) ?? { failures: 0, serverFaults: 0 };
    if (scope === null || lane.busyWith) return;
    clearTimeout(lane.timer);
    const head = entries().find((entry) => entry.conversation_id === chatId && !entry.refusal);
    if (!head || unsaved.has(head.client_id)) {
      lanes.delete(chatId);
      return;
    }
    lanes.set(chatId, lane);
    lane.busyWith = head.client_id;
    const wait = await attempt(head, lane);
    if (lanes.get(chatId) !== lane) return;
    lane.busyWith = undefined;
    if (wait > 0) lane.timer = setTimeout(() => advance(chatId), wait);
    else void advance(chatId);
  }

  async function enqueue(chatId: string, content: OutgoingContent): Promise<void> {
    const into = scope;
    if (into === null) throw new Error('Nobody is signed in');
    const entry: Outgoing = {
      ...content,
      client_id: platform.newId(),
      conversation_id: chatId,
      created_at: new Date().toISOString(),
      order: nextOrder(),
      refusal: null,
    };
    unsaved.add(entry.client_id);
    show([...entries(), entry]);
    try {
      const file = entry.type === 'message' && entry.file;
      if (file && !file.copy_id) await storage.files.keep(entry.client_id, file);
      if (finished.has(entry.client_id)) await forget(into, entry);
      else await saveEntry(storage, into, entry);
    } catch (error) {
      // A draft's file goes back to the draft, so its copy stays.
      if (copyIdOf(entry) !== entry.client_id) finished.add(entry.client_id);
      show(without(entry.client_id));
      throw error;
    } finally {
      unsaved.delete(entry.client_id);
      void advance(chatId);
    }
  }

  async function resume(): Promise<void> {
    const from = scope;
    if (from === null) return;
    const kept = await readEntries(storage, from);
    if (scope !== from) return;
    const unknown = kept.filter(({ client_id }) => !find(client_id) && !finished.has(client_id));
    if (unknown.length > 0) show([...entries(), ...unknown]);
    for (const chatId of new Set(entries().map((entry) => entry.conversation_id))) void advance(chatId);
  }

  // The reducer drops an entry when its message arrives, by answer or by event. Storage follows.
  store.subscribe((state, previous) => {
    if (scope === null || state.outbox === previous.outbox) return;
    const remaining = new Set(state.outbox.map((entry) => entry.client_id));
    for (const entry of previous.outbox) {
      if (remaining.has(entry.client_id)) continue;
      const lane = lanes.get(entry.conversation_id);
      if (lane?.busyWith === entry.client_id) lane.upload?.abort();
      if (!finished.has(entry.client_id)) forget(scope, entry).catch(faults.emit);
      finished.add(entry.client_id);
    }
  });

  // Every tab shows the whole outbox, so any that stays open sends it, and a discard holds in all.
  otherTabs?.onWrite((written, clientId, row) => {
    if (written !== scope || finished.has(clientId)) return;
    const entry = row === null ? find(clientId) : parseEntry(row);
    if (!entry) return;
    if (row === null) finished.add(clientId);
    show(row === null ? without(clientId) : [...without(clientId), entry]);
    setTimeout(() => advance(entry.conversation_id), OTHER_TAB_MS);
  });

  return {
    resume,
    sendMessage(chatId, input, file) {
      const written_after = store.getState().chats.get(chatId)?.last_inbound_at;
      return enqueue(chatId, { type: 'message', input: { ...input, written_after }, file });
    },
    sendNote: (chatId, input) => enqueue(chatId, { type: 'note', input }),
    async retry(clientId, options) {
      const entry = find(clientId);
      if (!entry?.refusal) return;
      const again: Outgoing = { ...entry, refusal: null, order: nextOrder() };
      // The refusal may have been that the upload had expired.
      if (again.type === 'message' && again.file) again.input = { ...again.input, media_id: undefined };
      if (again.type === 'message' && options?.now) again.input = { ...again.input, send_at: undefined };
      await replace(again);
      void advance(entry.conversation_id);
    },
    discard(clientId) {
      const entry = find(clientId);
      if (!entry) return false;
      const lane = lanes.get(entry.conversation_id);
      if (lane?.busyWith === clientId && !lane.upload) return false;
      show(without(clientId));
      void advance(entry.conversation_id);
      return true;
    },
    open(opened) {
      scope = opened;
      return resume();
    },
    close() {
      scope = null;
      for (const lane of lanes.values()) {
        clearTimeout(lane.timer);
        lane.upload?.abort();
      }
      lanes.clear();
      finished.clear();
    },
  };
}
