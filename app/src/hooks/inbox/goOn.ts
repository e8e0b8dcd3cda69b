// After a chat is archived, snoozed or handed on, the next one opens beside the list, or is offered on a phone.
import type { Conversation } from '@team-inbox/contract';
import { create } from 'zustand';
import { client, store } from '../../services/client';
import { closeChat, currentChat, openChat } from '../../services/navigate';
import { chatAfter, listedFilter } from '../../stores/nextChat';

/** The chat after which the next is on offer. The offer ends when another chat is opened. */
export const useFinishedChat = create<Conversation | null>(() => null);

export const endOffer = (): void => useFinishedChat.setState(null);

store.subscribe(({ chatOnScreen, epoch }, previous) => {
  const opened = chatOnScreen !== previous.chatOnScreen && chatOnScreen;
  if (epoch !== previous.epoch || (opened && opened !== useFinishedChat.getState()?.id)) endOffer();
});

/** Waiting chats may lie below the pages that the list has loaded. */
async function fetchWaiting(): Promise<void> {
  const filter = { ...listedFilter(store.getState()), needs_reply: true };
  const { firstListPage } = client.loaders;
  await Promise.allSettled([
    firstListPage({ ...filter, assignee: 'me' }),
    firstListPage({ ...filter, queued: true }),
  ]);
}

/** `finished` is the chat as it stood in the list. With `stay`, it is left only for a next one. */
export async function goOnFrom(finished: Conversation, { stay = false } = {}): Promise<void> {
  const { id, isBesideList } = currentChat();
  if (id !== finished.id) return;
  const findNext = () => chatAfter(store.getState(), finished);
  const next = findNext();
  if (next && isBesideList) return openChat(next.id);
  if (!isBesideList) useFinishedChat.setState(finished, true);
  if (!stay) closeChat();
  if (next) return;

  await fetchWaiting();
  const [fetched, now] = [findNext(), currentChat()];
  const hasMovedOn = !now.isBesideList || now.id !== (stay ? id : undefined);
  if (fetched && isBesideList && !hasMovedOn) openChat(fetched.id);
}
