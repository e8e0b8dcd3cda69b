// The chats that a browser has drawn: those that are open, and those that are ready outside the page.
import type { NavigationContext } from '@react-navigation/native';
import type { ContextType } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useTopChatIds } from '../../hooks/inbox/usePrefetchThreads';
import { throttle } from '../../realtime/timing';
import { store } from '../../services/client';
import { shownChat } from '../../stores/views';
import type { ChatViewProps } from './ChatView';

/** Chats are drawn one at a time, with this long between looks at what is due. */
const STEP_MS = 50;

export interface Drawing {
  key: number;
  chatId: string;
  element: HTMLElement;
  basis: unknown[];
  /** Set once a screen shows it. */
  opened?: Omit<ChatViewProps, 'conversationId'> & { navigation: ContextType<typeof NavigationContext> };
}

export const useDrawings = create<readonly Drawing[]>(() => []);
let count = 0;

/** What a chat reads only as it is first drawn. If any of it changes, a ready drawing is of no use. */
function basisOf(chatId: string): unknown[] {
  const state = store.getState();
  const { seq, unread_count } = shownChat(state, chatId) ?? {};
  return [
    seq,
    unread_count,
    state.threads.get(chatId),
    state.drafts.get(chatId),
    innerHeight,
    new Date().toDateString(),
  ];
}

const isReady = ({ opened, basis, chatId }: Drawing): boolean => !opened && shallow(basis, basisOf(chatId));

function newDrawing(chatId: string): Drawing {
  const element = document.createElement('div');
  element.style.display = 'contents';
  return { key: count++, chatId, element, basis: basisOf(chatId) };
}

/** A ready drawing starts at the end or at what is unread, so a search hit needs a new one. */
export function drawingFor({ conversationId, position }: ChatViewProps): Drawing {
  const ready = useDrawings.getState().find((one) => one.chatId === conversationId && isReady(one));
  return ready && !position ? ready : newDrawing(conversationId);
}

const without = ({ key }: Drawing): Drawing[] => useDrawings.getState().filter((one) => one.key !== key);

export function putDrawing(drawing: Drawing): void {
  useDrawings.setState(
    [...without(drawing), drawing].sort((a, b) => a.key - b.key),
    true,
  );
}

export function dropDrawing(drawing: Drawing): void {
  useDrawings.setState(without(drawing), true);
}

/** Keeps a drawing ready for each of the list's top chats whose thread is held. Returns the way to stop. */
export function keepChatsReady(): () => void {
  const step = throttle(() => {
    const { threads, inFront } = store.getState();
    const wanted = useTopChatIds.getState().filter((id) => threads.get(id)?.range);
    for (const one of useDrawings.getState()) {
      if (!one.opened && !(wanted.includes(one.chatId) && isReady(one))) dropDrawing(one);
    }
    const drawings = useDrawings.getState();
    const next = wanted.find((id) => !drawings.some(({ chatId }) => chatId === id));
    if (!next || !inFront) return;
    const lastIsDrawn = drawings.every(({ element }) => element.hasChildNodes());
    if (lastIsDrawn) putDrawing(newDrawing(next));
    // Schedules the next look.
    step();
  }, STEP_MS);
  const stops = [store.subscribe(step), useTopChatIds.subscribe(step)];
  step();
  return () => {
    for (const stop of stops) stop();
    step.cancel();
    useDrawings.setState((drawings) => drawings.filter(({ opened }) => opened), true);
  };
}
