// What can be done to a chat. Each change shows at once, and rolls back and throws if refused.
import { api, type CallResult, type Clearing, type Contact, type Conversation } from '@team-inbox/contract';
import { ApiError, noAnswer } from '../api/errors';
import type { Update } from '../realtime/reducer';
import type { Guess } from '../stores/slices/inbox';
import { listedNotifications, shownChat } from '../stores/views';
import { chatUpdate } from './answers';
import type { Attention } from './attention';
import type { Context } from './context';

export type BulkResult = CallResult<typeof api.assignMany>['results'][number];

export type ClearingOutcome = CallResult<typeof api.clearMany>;

/** A chat as a person saw it, or as a move left it. */
type Versioned = Pick<Conversation, 'id' | 'assignment_version'>;

export interface MoveOptions {
  note?: string;
  /** Null takes the chat out of its department. */
  departmentId?: string | null;
}

export interface AssignOptions extends MoveOptions {
  /** Left out, the server goes by `handOverNeedsReply`. */
  needsReply?: boolean;
  /** The version that the member agreed to, if a question came in between. Default: the one shown. */
  expectedVersion?: number;
}

export interface ChatActions {
  /** A null member releases the chat. After a 409 the store holds the chat as it now is. */
  assign(chatId: string, memberId: string | null, options?: AssignOptions): Promise<Conversation>;
  /** `moved` is what `assign` returned. With `backTo`, the previous assignee shows at once. */
  undoAssign(moved: Conversation, backTo?: string | null): Promise<Conversation>;
  assignMany(
    seen: readonly Versioned[],
    memberId: string | null,
    options?: MoveOptions,
  ): Promise<BulkResult[]>;
  undoAssignMany(moved: readonly Versioned[]): Promise<BulkResult[]>;
  /** A chat whose customer has written since it was `seen` is refused. */
  clearMany(seen: readonly Conversation[], action: Clearing): Promise<ClearingOutcome>;
  undoClearMany(chatIds: readonly string[]): Promise<ClearingOutcome>;
  /** From the selected channel, if there is one. */
  takeNext(): Promise<Conversation>;
  archive(chatId: string): Promise<Conversation>;
  unarchive(chatId: string): Promise<Conversation>;
  markUnread(chatId: string): Promise<Conversation>;
  noReplyNeeded(chatId: string): Promise<Conversation>;
  needsReply(chatId: string): Promise<Conversation>;
  /** Null wakes it. */
  snooze(chatId: string, until: string | null): Promise<Conversation>;
  undoSnooze(chatId: string): Promise<Conversation>;
  setUrgent(chatId: string, urgent: boolean): Promise<Conversation>;
  changeTags(contactId: string, change: { add?: string[]; remove?: string[] }): Promise<Contact>;
  /** With no ids, all of them. */
  dismissNotifications(ids?: string[]): Promise<void>;
}

type PlainCommand = 'unarchive' | 'markUnread' | 'needsReply' | 'undoSnooze';

const NO_WAIT = { waiting_since: null, wait_stage: null, queued: false, is_load: false };

const CLEARED: Record<Clearing, Guess['patch']> = {
  archive: { ...NO_WAIT, status: 'archived', snoozed_until: null, urgent: false },
  no_reply_needed: NO_WAIT,
  mark_read: { unread_count: 0 },
};

const clearedChats = ({ conversations }: ClearingOutcome): Update[] => conversations.map(chatUpdate);

const isLost = (error: unknown): boolean => error instanceof ApiError && error.kind === 'unreachable';

const withVersions = (chats: readonly Versioned[]) =>
  chats.map(({ id, assignment_version }) => ({ id, expected_version: assignment_version }));

const chatsIn = ({ results }: { results: BulkResult[] }): Update[] =>
  results.flatMap(({ conversation }) => (conversation ? [chatUpdate(conversation)] : []));

/** A move names its version, so it cannot happen twice, and asking again is how to learn what became of it. */
function askingTwice<Result>(ask: (isRepeat: boolean) => Promise<Result>): Promise<Result> {
  return ask(false).catch((error) => (isLost(error) ? ask(true) : Promise.reject(error)));
}

export function createChatActions(context: Context, attention: Attention): ChatActions {
  const { store, call, load, dispatch } = context;
  const shown = (chatId: string) => shownChat(store.getState(), chatId);

  async function guessing<Result>(guesses: Guess[], act: () => Promise<Result>): Promise<Result> {
    const { connection, epoch } = store.getState();
    if (connection === 'offline') throw noAnswer('offline');
    store.setState((state) => ({ guesses: [...state.guesses, ...guesses] }));
    const outcome: Update[] = [{ type: 'guesses.settled', guesses }];
    try {
      return await act();
    } catch (error) {
      const current = error instanceof ApiError && error.details?.conversation;
      if (current && store.getState().epoch === epoch) outcome.push(chatUpdate(current as Conversation));
      throw error;
    } finally {
      dispatch(outcome);
    }
  }

  function moveGuess(chatId: string, memberId: string | null, departmentId?: string | null): Guess[] {
    const chat = shown(chatId);
    if (!chat) return [];
    const department_id = departmentId === undefined ? chat.department_id : departmentId;
    if (chat.assignee_id === memberId && chat.department_id === department_id) return [];
    const patch = {
      assignee_id: memberId,
      department_id,
      assignment_version: chat.assignment_version + 1,
      new_to_assignee: false,
      queued: memberId === null && chat.waiting_since !== null,
    };
    return [{ chatId, patch }];
  }

  /** A failure is none if the refusal or the socket shows that the chat made this very move. */
  function unlessMoved(chatId: string, fromVersion: number | undefined, memberId: string | null | undefined) {
    return (error: unknown): Conversation => {
      const told = error instanceof ApiError && (error.details?.conversation as Conversation | undefined);
      const chat = isLost(error) ? store.getState().chats.get(chatId) : told;
      if (chat && chat.assignee_id === memberId && chat.assignment_version - 1 === fromVersion) return chat;
      throw error;
    };
  }

  function simple(name: PlainCommand, patch: Guess['patch']) {
    return (chatId: string) =>
      guessing([{ chatId, patch }], () => call(api[name], { params: { id: chatId } }));
  }

  const asSeen = (id: string) => ({ params: { id }, query: { seen_seq: attention.seenSeq(id) } });

  function puttingAway(name: 'archive' | 'noReplyNeeded', patch: Guess['patch']) {
    return (chatId: string) => {
      const input = asSeen(chatId);
      return guessing([{ chatId, patch }], () => call(api[name], input));
    };
  }

  return {
    archive: puttingAway('archive', CLEARED.archive),
    unarchive: simple('unarchive', { status: 'open' }),
    noReplyNeeded: puttingAway('noReplyNeeded', NO_WAIT),
    undoSnooze: simple('undoSnooze', { snoozed_until: null }),

    needsReply(chatId) {
      const waiting_since = new Date().toISOString();
      return simple('needsReply', { status: 'open', snoozed_until: null, waiting_since })(chatId);
    },

    snooze(chatId, until) {
      const patch = { ...(until && NO_WAIT), snoozed_until: until };
      const input = { ...asSeen(chatId), body: { until } };
      return guessing([{ chatId, patch }], () => askingTwice(() => call(api.snooze, input)));
    },

    setUrgent(chatId, urgent) {
      return guessing([{ chatId, patch: { urgent } }], () =>
        call(api.setUrgent, { params: { id: chatId }, body: { urgent } }),
      );
    },

    markUnread(chatId) {
      attention.forgetLocalRead(chatId);
      return simple('markUnread', { unread_count: shown(chatId)?.unread_count || 1 })(chatId);
    },

    assign(chatId, memberId, options = {}) {
      const { note, departmentId, needsReply, expectedVersion = shown(chatId)?.assignment_version } = options;
      const body = {
        member_id: memberId,
        department_id: departmentId,
        note,
        needs_reply: needsReply,
        expected_version: expectedVersion,
      };
      return guessing(moveGuess(chatId, memberId, departmentId), () =>
        askingTwice(() => call(api.assign, { params: { id: chatId }, body })).catch((error) =>
          isLost(error) ? unlessMoved(chatId, expectedVersion, memberId)(error) : Promise.reject(error),
        ),
      );
    },

    undoAssign({ id, assignment_version }, backTo) {
      const input = { params: { id }, body: { expected_version: assignment_version } };
      return guessing(backTo === undefined ? [] : moveGuess(id, backTo), () =>
        askingTwice(() => call(api.undoAssign, input)).catch(unlessMoved(id, assignment_version, backTo)),
      );
    },

    assignMany(seen, memberId, { note, departmentId } = {}) {
      const body = { member_id: memberId, department_id: departmentId, note, chats: withVersions(seen) };
      const nextVersions = new Map(seen.map((chat) => [chat.id, chat.assignment_version + 1]));
      const movedEarlier = ({ id, error, conversation }: BulkResult): boolean =>
        !error && conversation?.assignment_version === nextVersions.get(id);
      const unmoved = seen.filter((chat) => shown(chat.id)?.assignment_version === chat.assignment_version);
      return guessing(
        unmoved.flatMap(({ id }) => moveGuess(id, memberId, departmentId)),
        () =>
          askingTwice(async (isRepeat) => {
            const { results } = await load(api.assignMany, { body }, chatsIn);
            return isRepeat ? results.map((result) => ({ ...result, moved: movedEarlier(result) })) : results;
          }),
      );
    },

    async undoAssignMany(moved) {
      const input = { body: { chats: withVersions(moved) } };
      const answer = await guessing([], () => askingTwice(() => load(api.undoAssignMany, input, chatsIn)));
      return answer.results;
    },

    clearMany(seen, action) {
      const body = { action, chats: seen.map(({ id, seq }) => ({ id, seen_seq: seq })) };
      const guesses = seen.map(({ id }) => ({ chatId: id, patch: CLEARED[action] }));
      return guessing(guesses, () => load(api.clearMany, { body }, clearedChats));
    },

    undoClearMany(chatIds) {
      const body = { chats: chatIds.map((id) => ({ id })) };
      return guessing([], () => load(api.undoClearMany, { body }, clearedChats));
    },

    takeNext() {
      const channel_id = store.getState().selectedChannelId ?? undefined;
      return guessing([], () => call(api.takeNext, { body: { channel_id } }));
    },

    changeTags(contactId, { add = [], remove = [] }) {
      const guesses = [...store.getState().chats.values()]
        .filter((chat) => chat.contact_id === contactId)
        .map((chat) => {
          const { contact } = shown(chat.id) ?? chat;
          const tags = [...new Set([...contact.tags, ...add])].filter((tag) => !remove.includes(tag));
          return { chatId: chat.id, patch: { contact: { ...contact, tags } } };
        });
      return guessing(guesses, () =>
        call(api.changeTags, { params: { id: contactId }, body: { add, remove } }),
      );
    },

    async dismissNotifications(ids) {
      const listed = listedNotifications(store.getState()).filter(({ id }) => ids?.includes(id) ?? true);
      await guessing([], () =>
        load(api.dismissNotifications, { body: { ids } }, () =>
          listed.map(({ id, seq }) => ({ type: 'notification.deleted', data: { id }, seq })),
        ),
      );
    },
  };
}
