// Archives a selection of chats, or marks it read or as needing no reply, and takes that back.
import { api, type CallResult, type Clearing } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import { fitting } from '../../core/paging';
import type { Write } from '../../core/writes/write';
import { type ChatRow, refuseIfWrittenSince } from './chatRow';
import { heldChat, loadChats } from './chats';
import { conversations } from './chatTable';
import { applyEvent } from './lifecycle/applyEvent';
import type { Occasion } from './lifecycle/journal';
import { undoLast } from './undo';

const IS_LEFT_TO_DO: Record<Clearing, (chat: ChatRow) => boolean> = {
  archive: (chat) => chat.status === 'open',
  mark_read: (chat) => chat.unread_count > 0,
  no_reply_needed: (chat) => chat.wait !== null,
};

/** Nobody has opened the chat, so the customer gets no read receipt. */
function clear(write: Write, chat: ChatRow, by: string, action: Clearing, seenSeq?: number): boolean {
  if (!IS_LEFT_TO_DO[action](chat)) return false;
  refuseIfWrittenSince(chat, seenSeq);
  const { unread_count, unread_from } = chat;
  const unread = action === 'mark_read' ? { unread_count, unread_from } : undefined;
  applyEvent(write, chat, { type: 'cleared', by, action, unread });
  if (unread) write.update(conversations, chat, { unread_count: 0, unread_from: null });
  return true;
}

function undoClearing(write: Write, chat: ChatRow, by: string, occasion: Occasion): boolean {
  const unread = chat.undo?.unread;
  undoLast(write, chat, 'clearing', by, occasion);
  if (unread) write.update(conversations, chat, unread);
  return true;
}

/** `change` says whether it changed the chat. */
async function changeEach<Chosen extends { id: string }>(
  write: Write,
  selection: Chosen[],
  change: (chat: ChatRow, chosen: Chosen) => boolean,
): Promise<CallResult<typeof api.clearMany>> {
  const ids = selection.map(({ id }) => id);
  await loadChats(write, ids);
  const outcomes = selection.map((chosen) =>
    write.orRefusal(() => change(heldChat(write, chosen.id), chosen)),
  );
  const changed_ids = ids.filter((_, index) => outcomes[index] === true);
  return {
    changed_ids,
    refused_ids: ids.filter((_, index) => outcomes[index] instanceof Refusal),
    conversations: fitting(changed_ids.map((id) => heldChat(write, id))),
  };
}

export function addClearingRoutes({ route, writes }: Context): void {
  route(api.clearMany, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => {
      const by = write.actor(member.id).id;
      return changeEach(write, body.chats, (chat, { seen_seq }) =>
        clear(write, chat, by, body.action, seen_seq),
      );
    }),
  );
  route(api.undoClearMany, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => {
      const by = write.actor(member.id).id;
      const occasion = { continuing: false };
      return changeEach(write, body.chats, (chat) => undoClearing(write, chat, by, occasion));
    }),
  );
}
