// What can be done to a chat. Each change shows at once, and rolls back and throws if refused.
import { api, type CallResult, type Contact, type Conversation } from '@team-inbox/contract';
import { ApiError, noAnswer } from '../api/errors';
import type { Update } from '../realtime/reducer';
import type { Guess } from '../stores/slices/inbox';
import { listedNotifications, shownChat } from '../stores/views';
import { chatUpdate } from './answers';
import type { Attention } from './attention';
import type { Context } from './context';

export type BulkResult = CallResult<typeof api.assignMany>['results'][number];

export interface AssignOptions {
  note?: string;
  /** The version that the member agreed to, if a question came in between. Default: the one shown. */
  expectedVersion?: number;
}

export interface ChatActions {
  /** A null member releases the chat. After a 409 the store holds the chat as it now is. */
  assign(chatId: string, memberId: string | null, options?: AssignOptions): Promise<Conversation>;
  /** `moved` is what `assign` returned. With `backTo`, the previous assignee shows at once. */
  undoAssign(moved: Conversation, backTo?: string | null): Promise<Conversation>;
  assignMany(chatIds: readonly string[], memberId: string | null, note?: string): Promise<BulkResult[]>;
  /** From the selected channel, if there is one. */
  takeNext(): Promise<Conversation>;
  archive(chatId: string): Promise<Conversation>;
  unarchive(chatId: string): Promise<Conversation>;
  markUnread(chatId: string): Promise<Conversation>;
  noReplyNeeded(chatId: string): Promise<Conversation>;
  changeTags(contactId: string, change: { add?: string[]; remove?: string[] }): Promise<Contact>;
  /** With no ids, all of them. */
  dismissNotifications(ids?: string[]): Promise<void>;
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

  function moveGuess(chatId: string, memberId: string | null): Guess[] {
    const chat = shown(chatId);
    if (!chat || chat.assignee_id === memberId) return [];
    const assignment_version = chat.assignment_version + 1;
    return [{ chatId, patch: { assignee_id: memberId, assignment_version, new_to_assignee: false } }];
  }

  function simple(name: 'archive' | 'unarchive' | 'markUnread' | 'noReplyNeeded', patch: Guess['patch']) {
    return (chatId: string) =>
      guessing([{ chatId, patch }], () => call(api[name], { params: { id: chatId } }));
  }

  return {
    archive: simple('archive', { status: 'archived', waiting_since: null }),
    unarchive: simple('unarchive', { status: 'open' }),
    noReplyNeeded: simple('noReplyNeeded', { waiting_since: null }),

    markUnread(chatId) {
      attention.forgetLocalRead(chatId);
      return simple('markUnread', { unread_count: shown(chatId)?.unread_count || 1 })(chatId);
    },

    assign(chatId, memberId, { note, expectedVersion = shown(chatId)?.assignment_version } = {}) {
      const body = { member_id: memberId, note, expected_version: expectedVersion };
      return guessing(moveGuess(chatId, memberId), () => call(api.assign, { params: { id: chatId }, body }));
    },

    undoAssign({ id, assignment_version }, backTo) {
      return guessing(backTo === undefined ? [] : moveGuess(id, backTo), () =>
        call(api.undoAssign, { params: { id }, body: { expected_version: assignment_version } }),
      );
    },

    async assignMany(chatIds, memberId, note) {
      const chats = chatIds.map((id) => ({ id, expected_version: shown(id)?.assignment_version }));
      const answer = await guessing(
        chatIds.flatMap((id) => moveGuess(id, memberId)),
        () =>
          load(api.assignMany, { body: { member_id: memberId, note, chats } }, ({ results }) =>
            results.flatMap(({ conversation }) => (conversation ? [chatUpdate(conversation)] : [])),
          ),
      );
      return answer.results;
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
