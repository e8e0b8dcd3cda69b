// The composer's state: the draft, its files and send time, who may reply, and sending.
import { type ChannelKind, type Conversation, isWindowOpen } from '@team-inbox/contract';
import { type Ref, type RefObject, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../locales';
import { attention, drafts, outbox } from '../../services/client';
import { confirm } from '../../services/confirm';
import { haptic } from '../../services/haptics';
import { toast } from '../../services/toast';
import type { Draft, MessageInput, StagedFile } from '../../stores/slices/outbox';
import { nameOf } from '../assignment/names';
import { useNow } from '../inbox/useNow';
import { useMyId } from '../selectors';
import { lengthProblem, type Part, partsOf, timeProblem } from './outgoing';
import { type StagedFiles, stagedIn, useStagedFiles } from './useStagedFiles';

/** What the thread may ask of the composer. */
export interface ComposerHandle {
  quote(messageId: string): void;
  restore(text: string, note: boolean, files?: readonly StagedFile[]): void;
}

export interface ComposerOptions {
  chat: Conversation;
  channel: ChannelKind;
  ref: Ref<ComposerHandle>;
  onSent: () => void;
}

export interface ComposerState {
  chat: Conversation;
  channel: ChannelKind;
  mode: 'reply' | 'note' | 'closed';
  input: RefObject<TextInput | null>;
  draft: Draft;
  change(patch: Partial<Draft>): void;
  type(text: string): void;
  staged: StagedFiles;
  sendAt: Date | null;
  setSendAt(at: Date | null): void;
  /** The colleague who has the chat, until the member chooses to reply anyway. */
  holderId: string | null;
  replyAnyway(): void;
  problem: string | undefined;
  canSend: boolean;
  send(): Promise<void>;
  /** Sends a template, place or card, and leaves the draft's text. False if nothing was queued. */
  sendOther(input: MessageInput): Promise<boolean>;
}

export function useComposer({ chat, channel, ref, onSent }: ComposerOptions): ComposerState {
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState<Draft>(() => drafts.get(chat.id) ?? { text: '' });
  // Ahead of the drawn draft, so that a second press of Send finds it empty.
  const latest = useRef(draft);
  const staged = useStagedFiles(chat.id, channel);
  const sendAt = draft.send_at ? new Date(draft.send_at) : null;
  const [overruledId, setOverruledId] = useState<string | null>(null);
  const myId = useMyId();
  const open = isWindowOpen(chat.last_inbound_at, useNow());
  const mode = draft.note ? 'note' : open ? 'reply' : 'closed';
  const holderId = chat.assignee_id === myId || chat.assignee_id === overruledId ? null : chat.assignee_id;
  const problem = lengthProblem(channel, draft);
  const hasContent = draft.text.trim() !== '' || (mode === 'reply' && staged.files.length > 0);
  const canSend = mode !== 'closed' && hasContent && !problem && !staged.preparing;

  // Or words sent from another tab would stay here, to be sent again.
  useEffect(
    () =>
      drafts.changedElsewhere.listen((chatId) => {
        if (chatId !== chat.id) return;
        latest.current = drafts.get(chatId) ?? { text: '', note: latest.current.note };
        setDraft(latest.current);
      }),
    [chat.id],
  );

  function change(patch: Partial<Draft>): void {
    latest.current = { ...latest.current, ...patch };
    setDraft(latest.current);
    drafts.set(chat.id, latest.current);
  }

  function setSendAt(at: Date | null): void {
    change({ send_at: at?.toISOString() });
  }

  function putBack(text: string, note: boolean, files: readonly StagedFile[] = []): void {
    staged.set([...files, ...stagedIn(chat.id)]);
    const typed = latest.current;
    // Mixed with a note's words, it stays a note: those must never reach the customer unnoticed.
    change({
      text: [text, typed.text].filter(Boolean).join('\n'),
      note: note || (typed.note && typed.text !== ''),
    });
  }

  useImperativeHandle(ref, () => ({
    quote(messageId) {
      change({ reply_to_id: messageId, note: latest.current.note && latest.current.text !== '' });
      input.current?.focus();
    },
    restore: putBack,
  }));

  async function agreesToReply(): Promise<boolean> {
    const name = nameOf(holderId);
    const agreed = await confirm({
      title: t('chat.composer.theirs', { name }),
      message: t('chat.composer.theirsMessage', { name }),
      confirmLabel: t('chat.composer.replyAnyway'),
    });
    if (agreed) setOverruledId(holderId);
    return agreed;
  }

  function isOnTime(): boolean {
    const late = timeProblem(sendAt);
    if (late) toast.error(late);
    return !late;
  }

  function announceSent(): void {
    attention.setTyping(false);
    haptic('medium');
    onSent();
  }

  /** Resolves to the parts that could not be saved. */
  async function queue(parts: Part[]): Promise<Part[]> {
    const { reply_to_id, send_at } = latest.current;
    change({ reply_to_id: undefined, send_at: undefined });
    announceSent();
    const lost = parts.map((part, index) =>
      outbox
        .sendMessage(
          chat.id,
          { ...part.input, send_at, reply_to_id: index === 0 ? reply_to_id : undefined },
          part.file,
        )
        .then(
          () => [],
          (error) => {
            toast.failure(error);
            change({ reply_to_id, send_at });
            return [part];
          },
        ),
    );
    return (await Promise.all(lost)).flat();
  }

  async function sendNote(): Promise<void> {
    const { text, mention_ids: picked = [] } = latest.current;
    if (text.trim() === '') return;
    const mention_ids = picked.filter((id) => text.includes(`@${nameOf(id)}`));
    change({ text: '', mention_ids: [] });
    announceSent();
    await outbox.sendNote(chat.id, { body: text.trim(), mention_ids }).catch((error) => {
      toast.failure(error);
      putBack(text, true);
      change({ mention_ids });
    });
  }

  async function sendReply(): Promise<void> {
    if (!isOnTime() || (holderId && !(await agreesToReply()))) return;
    const files = stagedIn(chat.id);
    const parts = partsOf(channel, latest.current.text, files);
    if (parts.length === 0) return;
    change({ text: '' });
    // The outbox takes the files before the draft lets go, or their copies would be removed.
    const queued = queue(parts);
    staged.set([]);
    const lost = await queued;
    if (lost.length === 0) return;
    const lostFiles = files.filter(({ file }) => lost.some((part) => part.file === file));
    putBack(lost.map((part) => part.input.body ?? '').join(''), false, lostFiles);
  }

  return {
    chat,
    channel,
    mode,
    input,
    draft,
    change,
    staged,
    sendAt,
    setSendAt,
    holderId,
    problem,
    canSend,
    type(text) {
      change({ text });
      attention.setTyping(text !== '');
    },
    replyAnyway() {
      setOverruledId(holderId);
      input.current?.focus();
    },
    async send() {
      if (canSend) await (mode === 'note' ? sendNote() : sendReply());
    },
    async sendOther(other) {
      if (!isOnTime() || (holderId && !(await agreesToReply()))) return false;
      return (await queue([{ input: other }])).length === 0;
    },
  };
}
