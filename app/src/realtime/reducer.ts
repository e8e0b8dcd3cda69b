// The one pure function through which events and fetched records change the store.
import type { Change, Conversation, InboxFilter, Page } from '@team-inbox/contract';
import { type Counts, filterKey, type Guess } from '../stores/slices/inbox';
import type { AppState } from '../stores/state';
import {
  dropCustomValues,
  eraseChats,
  markDeleted,
  putChat,
  putContact,
  putListPage,
  unloadListsGaining,
} from './reduceChats';
import {
  type Listing,
  outdateDirectory,
  putListing,
  putMember,
  putRecord,
  putRouting,
} from './reduceDirectory';
import { putThreadItem, putThreadPage, type ThreadPage, trackThread } from './reduceThreads';
import { StateDraft } from './stateDraft';

/** An event, or an answer dressed as one and so without `seq`, or one of the app's own steps. */
export type Update =
  | (Change & { seq?: number })
  | { type: 'cursor'; cursor: number }
  | { type: 'reload' }
  | { type: 'listing'; listing: Listing }
  | { type: 'list.page'; filter: InboxFilter; after: string | undefined; page: Page<Conversation> }
  | { type: 'counts'; filter: InboxFilter; counts: Counts }
  | { type: 'thread.tracked'; chatId: string }
  | { type: 'thread.page'; page: ThreadPage }
  | { type: 'guesses.settled'; guesses: readonly Guess[] };

const MAX_COUNTS = 12;

const DELETED_FROM = {
  'notification.deleted': 'notifications',
  'template.deleted': 'templates',
  'quick_reply.deleted': 'quickReplies',
} as const;

function apply(next: StateDraft, update: Update): void {
  const { state } = next;
  switch (update.type) {
    case 'message.new':
    case 'message.status':
    case 'message.updated':
      putThreadItem(next, { type: 'message', data: update.data });
      break;
    case 'note.created':
      putThreadItem(next, { type: 'note', data: update.data });
      break;
    case 'assignment.created':
      putThreadItem(next, { type: 'assignment', data: update.data });
      break;
    case 'conversation.updated':
      putChat(next, update.data);
      break;
    case 'contact.updated':
      unloadListsGaining(next, update.data);
      putContact(next, update.data);
      break;
    case 'contact.deleted':
      eraseChats(next, update.seq ?? 0, (chat) => chat.contact_id === update.data.id);
      markDeleted(next, update.data.id, update.seq ?? 0);
      next.remove('contacts', update.data.id);
      break;
    case 'custom_field.deleted':
      dropCustomValues(next, update.data.key, update.seq ?? 0);
      break;
    case 'member.updated':
      putMember(next, update.data);
      break;
    case 'preferences.updated':
      state.me &&= { ...state.me, preferences: update.data };
      break;
    case 'workspace.updated':
      if (state.workspace?.id === update.data.id) state.workspace = update.data;
      break;
    case 'channel.updated':
      if (!next.isDeleted(update.data.id)) putRecord(next, 'channels', update.data);
      break;
    case 'channel.deleted': {
      const isOnChannel = (record: { channel_id: string | null }) => record.channel_id === update.data.id;
      eraseChats(next, update.seq ?? 0, isOnChannel);
      markDeleted(next, update.data.id, update.seq ?? 0);
      next.remove('channels', update.data.id);
      next.removeWhere('templates', isOnChannel);
      next.removeWhere('notifications', isOnChannel);
      if (state.selectedChannelId === update.data.id) state.selectedChannelId = null;
      break;
    }
    case 'routing.updated':
      putRouting(next, update.data);
      break;
    case 'notification.updated':
      putRecord(next, 'notifications', update.data);
      break;
    case 'template.updated':
      putRecord(next, 'templates', update.data);
      break;
    case 'quick_reply.updated':
      putRecord(next, 'quickReplies', update.data);
      break;
    case 'notification.deleted':
    case 'template.deleted':
    case 'quick_reply.deleted': {
      const name = DELETED_FROM[update.type];
      const heldSeq = state[name].get(update.data.id)?.seq ?? 0;
      const seq = update.seq ?? heldSeq;
      if (heldSeq > seq) break;
      markDeleted(next, update.data.id, seq);
      next.remove(name, update.data.id);
      break;
    }
    case 'cursor':
      state.cursor = update.cursor;
      break;
    case 'reload':
      outdateDirectory(next);
      for (const key of ['chats', 'contacts', 'lists', 'threads', 'deleted'] as const) next.edit(key).clear();
      state.epoch += 1;
      break;
    case 'listing':
      putListing(next, update.listing);
      break;
    case 'list.page':
      putListPage(next, update.filter, update.after, update.page);
      break;
    case 'counts':
      next.putRecent('counts', filterKey(update.filter), update.counts, MAX_COUNTS);
      break;
    case 'thread.tracked':
      trackThread(next, update.chatId);
      break;
    case 'thread.page':
      putThreadPage(next, update.page);
      break;
    case 'guesses.settled':
      state.guesses = state.guesses.filter((guess) => !update.guesses.includes(guess));
      break;
    // Other events concern no record that the store holds. Screens refetch on them.
  }
}

export function reduce(state: AppState, updates: readonly Update[]): AppState {
  const next = new StateDraft(state);
  for (const update of updates) apply(next, update);
  return next.state;
}
