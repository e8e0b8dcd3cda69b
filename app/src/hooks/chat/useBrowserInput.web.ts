// The composer's field in a browser: it grows, takes pasted and dropped files, and on a desktop sends on Enter.
import type { MediaKind } from '@team-inbox/contract';
import { useEffect, useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { t } from '../../locales';
import { store } from '../../services/client';
import { toast } from '../../services/toast';
import type { StagedFile } from '../../stores/slices/outbox';
import { isSteeringByKeys } from '../keys/useShortcuts';
import type { ComposerState } from './useComposer';
import type { Suggestions } from './useSuggestions';

const isDesktop = (): boolean => !matchMedia('(pointer: coarse)').matches;
const PLAYABLE: MediaKind[] = ['image', 'video', 'audio'];
/** Safari reports the Enter that ends an input method's composing under this code. */
const COMPOSING_KEY = 229;

function asStaged(file: File): StagedFile {
  // Windows gives a HEIC photo no type.
  const type = /\.hei[cf]$/i.test(file.name) ? 'image' : file.type;
  const kind = PLAYABLE.find((one) => type.startsWith(one)) ?? 'document';
  return {
    kind,
    file: { uri: URL.createObjectURL(file), name: file.name, mime_type: file.type, size: file.size },
  };
}

function allowFileDrop(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

export function useBrowserInput(composer: ComposerState, suggestions: Suggestions): void {
  const input = composer.input as { current: unknown } as { current: HTMLTextAreaElement | null };
  const { text } = composer.draft;

  useLayoutEffect(() => {
    const field = input.current;
    if (!field) return;
    field.style.height = '';
    if (text) field.style.height = `${field.scrollHeight}px`;
  }, [input, text]);

  function onKeyDown(event: KeyboardEvent): void {
    if (event.isComposing || event.keyCode === COMPOSING_KEY || event.shiftKey) return;
    // An Enter that is held down would send the reply that it has just picked, or the next chat's draft.
    if ((event.key === 'Enter' && event.repeat) || suggestions.handleKey(event.key)) event.preventDefault();
    else if (event.key === 'Escape') input.current?.blur();
    else if (event.key === 'Enter' && (event.ctrlKey || event.metaKey) && composer.canFinish) {
      event.preventDefault();
      void composer.sendAndArchive();
    } else if (event.key === 'Enter' && isDesktop()) {
      event.preventDefault();
      void composer.send();
    }
  }

  function onFiles(event: ClipboardEvent | DragEvent): void {
    const data = 'clipboardData' in event ? event.clipboardData : event.dataTransfer;
    // Office programs put a picture of the copied text beside it.
    if (!data?.files.length || data.types.includes('text/rtf')) return;
    if (store.getState().chatOnScreen !== composer.chat.id) return;
    event.preventDefault();
    if (composer.mode === 'reply') void composer.staged.add([...data.files].map(asStaged));
    else toast.error(t(composer.mode === 'note' ? 'chat.attach.notInNotes' : 'chat.attach.windowClosed'));
  }

  // React 19.2's useEffectEvent keeps its first closure inside a memoised component.
  const keyListener = useLatestCallback(onKeyDown);
  const fileListener = useLatestCallback(onFiles);

  useEffect(() => {
    const field = input.current;
    const listening = new AbortController();
    field?.addEventListener('keydown', keyListener, listening);
    // On the whole window: a file dropped beside the field would otherwise open in place of the app.
    window.addEventListener('paste', fileListener, listening);
    window.addEventListener('drop', fileListener, listening);
    window.addEventListener('dragover', allowFileDrop, listening);
    if (isDesktop() && !isSteeringByKeys()) field?.focus({ preventScroll: true });
    field?.setSelectionRange(field.value.length, field.value.length);
    return () => listening.abort();
  }, [input, keyListener, fileListener]);
}
