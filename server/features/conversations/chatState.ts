// Reading, archiving and dismissing a chat.
import type { Membership } from '../../core/callers';
import { defineJob } from '../../core/jobs/job';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';
import { chatBatch } from './chats';
import { conversations } from './chatTable';
import { newsOf } from './news';
import { endWait, endWaitByArchiving, reopen } from './wait';

export const readMarkJob = defineJob<{ chatId: string; externalId: string }>('read_mark', { maxAttempts: 3 });

export const NO_BOT = { bot_flow_id: null, bot_node_id: null, bot_state: null } as const;

type StateChange = (write: Write, chat: ChatRow, member: Membership) => void;

export const STATE_CHANGES = {
  markRead(write, chat, member) {
    const externalId = chat.unmarked_external_id;
    if (externalId) write.enqueue(readMarkJob, { chatId: chat.id, externalId });
    write.update(conversations, chat, {
      unread_count: 0,
      unmarked_external_id: null,
      new_to_assignee: chat.new_to_assignee && chat.assignee_id !== member.id,
    });
    newsOf(write, chat).openedBy.push(member.id);
  },
  markUnread(write, chat) {
    write.update(conversations, chat, { unread_count: Math.max(chat.unread_count, 1) });
  },
  archive(write, chat) {
    write.update(conversations, chat, { status: 'archived', ...NO_BOT });
    endWaitByArchiving(write, chat);
  },
  unarchive: reopen,
  noReplyNeeded: endWait,
} satisfies Record<string, StateChange>;

export const changeChatState = chatBatch(
  (write, chat, { change, member }: { chatId: string; change: StateChange; member: Membership }) => {
    change(write, chat, member);
    return chat;
  },
);
