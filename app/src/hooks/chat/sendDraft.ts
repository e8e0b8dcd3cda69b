// Moves what is in the composer to the outbox, and back again if the device cannot save it.
import type { ChannelKind } from '@team-inbox/contract';
import { attention, drafts, outbox, store } from '../../services/client';
import { haptic } from '../../services/haptics';
import { toast } from '../../services/toast';
import type { MessageInput } from '../../stores/slices/outbox';
import { withMentions } from './mentions';
import { type Part, partsOf } from './outgoing';
import type { DraftEditor } from './useDraft';
import { stagedIn } from './useStagedFiles';

export interface Sender {
  chatId: string;
  channel: ChannelKind;
  editor: DraftEditor;
  onSent(): void;
}

function announceSent({ onSent }: Sender): void {
  attention.setTyping(false);
  haptic('medium');
  onSent();
}

/** Resolves to the parts that could not be saved. */
async function queue(sender: Sender, parts: Part[], { hasSequel }: { hasSequel: boolean }): Promise<Part[]> {
  const { chatId, editor } = sender;
  const { reply_to_id, send_at, needs_reply } = editor.latest();
  editor.change({
    reply_to_id: undefined,
    ...(!hasSequel && { send_at: undefined, needs_reply: undefined }),
  });
  announceSent(sender);
  const lost = parts.map(async (part, index) => {
    try {
      const input = {
        ...part.input,
        send_at,
        needs_reply,
        reply_to_id: index === 0 ? reply_to_id : undefined,
      };
      await outbox.sendMessage(chatId, input, part.file);
      return [];
    } catch (error) {
      toast.failure(error);
      editor.change({ reply_to_id, send_at, needs_reply });
      return [part];
    }
  });
  return (await Promise.all(lost)).flat();
}

export async function sendNote(sender: Sender): Promise<void> {
  const { chatId, editor } = sender;
  const { text, mention_ids } = editor.latest();
  if (text.trim() === '') return;
  const team = [...store.getState().members.values()].filter(({ status }) => status === 'active');
  editor.change({ text: '', mention_ids: [] });
  announceSent(sender);
  await outbox.sendNote(chatId, withMentions(text.trim(), team, mention_ids)).catch((error) => {
    toast.failure(error);
    editor.putBack({ text, note: true, mention_ids });
  });
}

/** `archive` travels with the last part, so it holds offline too. Resolves to whether everything was queued. */
export async function sendReply(sender: Sender, archive?: MessageInput['archive']): Promise<boolean> {
  const { chatId, channel, editor } = sender;
  const files = stagedIn(chatId);
  const parts = partsOf(channel, editor.latest().text, files);
  const last = parts.at(-1);
  if (!last) return false;
  if (archive) last.input = { ...last.input, archive };
  editor.change({ text: '' });
  // The outbox takes the files before the draft lets go, or their copies would be removed.
  const queued = queue(sender, parts, { hasSequel: false });
  drafts.setFiles(chatId, []);
  const lost = await queued;
  if (lost.length === 0) return true;
  editor.putBack({
    text: lost.map((part) => part.input.body ?? '').join(''),
    files: files.filter(({ file }) => lost.some((part) => part.file === file)),
  });
  return false;
}

/** A template, place or card. The send time and "Still needs reply" stay for the words that go with it. */
export async function sendBeside(sender: Sender, part: Part): Promise<boolean> {
  const hasMore = sender.editor.latest().text !== '' || stagedIn(sender.chatId).length > 0;
  const lost = await queue(sender, [part], { hasSequel: hasMore || part.input.kind !== 'template' });
  return lost.length === 0;
}
