// The composer's state: the draft, its files and send time, who may reply, and what is asked before sending.
import { type ChannelKind, type Conversation, hasHandedOver, isWindowOpen } from '@team-inbox/contract';
import {
  type Ref,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../locales';
import { attention } from '../../services/client';
import { openChat } from '../../services/navigate';
import { toast } from '../../services/toast';
import { inMode, type Returned } from '../../stores/draftEdits';
import type { Attachment, Draft, MessageInput } from '../../stores/slices/outbox';
import { goOnFrom } from '../inbox/goOn';
import { useNow } from '../inbox/useNow';
import { useMyId } from '../selectors';
import { lengthProblem } from './outgoing';
import { type Sender, sendBeside, sendNote, sendReply } from './sendDraft';
import { aboutHolder, aboutLeftovers, aboutTime, agreesTo } from './sendQuestions';
import { useDraft } from './useDraft';
import { type StagedFiles, useStagedFiles } from './useStagedFiles';

/** What the thread may ask of the composer. */
export interface ComposerHandle {
  quote(messageId: string): void;
  restore(returned: Returned): void;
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
  focus(): void;
  draft: Draft;
  change(patch: Partial<Omit<Draft, 'note' | 'other_text'>>): void;
  type(text: string): void;
  setNoteMode(note: boolean): void;
  /** For a reply that can no longer be sent. */
  moveToNote(): void;
  staged: StagedFiles;
  sendAt: Date | null;
  setSendAt(at: Date | null): void;
  /** The colleague who has the chat, until the member chooses to reply anyway. */
  holderId: string | null;
  /** The member has handed the chat over, and may tell the customer so without being asked. */
  isHandedOver: boolean;
  replyAnyway(): void;
  problem: string | undefined;
  canSend: boolean;
  send(): Promise<void>;
  /** There is a reply to send now, and it is no holding answer. */
  canFinish: boolean;
  sendAndArchive(): Promise<void>;
  /** Sends a template, place or card, and leaves the draft's text. False if nothing was queued. */
  sendOther(input: MessageInput, file?: Attachment): Promise<boolean>;
}

export function useComposer({ chat, channel, ref, onSent }: ComposerOptions): ComposerState {
  const input = useRef<TextInput>(null);
  const editor = useDraft(chat.id);
  const { draft, change } = editor;
  const staged = useStagedFiles(chat.id, channel);
  const [overruledId, setOverruledId] = useState<string | null>(null);
  const [focusRequests, focus] = useReducer((count: number) => count + 1, 0);
  const myId = useMyId();
  const open = isWindowOpen(chat.last_inbound_at, useNow());
  const mode = draft.note ? 'note' : open ? 'reply' : 'closed';
  const isHandedOver = hasHandedOver(chat, myId ?? '');
  const holderId =
    isHandedOver || chat.assignee_id === myId || chat.assignee_id === overruledId ? null : chat.assignee_id;
  const problem = lengthProblem(channel, draft);
  const hasContent = draft.text.trim() !== '' || (mode === 'reply' && staged.files.length > 0);
  const canSend = mode !== 'closed' && hasContent && !problem && !staged.preparing;
  const canFinish =
    canSend &&
    mode === 'reply' &&
    chat.status === 'open' &&
    !isHandedOver &&
    !draft.send_at &&
    !draft.needs_reply;
  const sender: Sender = { chatId: chat.id, channel, editor, onSent };

  // After the drawing, by when the field is enabled and a closing sheet has given the focus back.
  useEffect(() => {
    if (focusRequests > 0) input.current?.focus();
  }, [focusRequests]);

  function restore(returned: Returned): void {
    editor.putBack(returned);
    focus();
  }

  useImperativeHandle(ref, () => ({
    restore,
    quote(messageId) {
      change({ reply_to_id: messageId });
      focus();
    },
  }));

  async function mayReply(text = ''): Promise<boolean> {
    const missedTime = aboutTime(editor.latest().send_at);
    if (!(await agreesTo([aboutLeftovers(text), missedTime, aboutHolder(holderId)]))) return false;
    if (missedTime) change({ send_at: undefined });
    if (holderId) setOverruledId(holderId);
    // Another tab may have switched to the note meanwhile.
    return !editor.latest().note;
  }

  return {
    chat,
    channel,
    mode,
    input,
    focus,
    draft,
    change,
    staged,
    holderId,
    isHandedOver,
    problem,
    canSend,
    canFinish,
    sendAt: draft.send_at ? new Date(draft.send_at) : null,
    setSendAt: (at) => change({ send_at: at?.toISOString() }),
    type(text) {
      change({ text });
      attention.setTyping(text !== '');
    },
    setNoteMode(note) {
      change(inMode(editor.latest(), note));
      focus();
    },
    moveToNote() {
      const { text } = editor.latest();
      change({ text: '' });
      restore({ text, note: true });
    },
    replyAnyway() {
      setOverruledId(holderId);
      focus();
    },
    async send() {
      if (!canSend) return;
      if (mode === 'note') await sendNote(sender);
      else if (await mayReply(editor.latest().text)) await sendReply(sender);
    },
    async sendAndArchive() {
      const seen_seq = attention.seenSeq(chat.id) ?? chat.seq;
      if (!canFinish || !(await mayReply(editor.latest().text))) return;
      if (!(await sendReply(sender, { seen_seq }))) return;
      const action = { label: t('triage.backToChat'), onPress: () => openChat(chat.id) };
      toast.info(t('triage.sendingAndArchiving'), { detail: chat.contact.name, action });
      await goOnFrom(chat);
    },
    sendOther: async (other, file) => (await mayReply()) && sendBeside(sender, { input: other, file }),
  };
}
