// What a member can do to one chat apart from assigning it and writing in it.
import { api, LIMITS } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import type { Context } from '../../core/context';
import { invalid } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import type { Write } from '../../core/writes/write';
import { unlessBlocked } from './blocking';
import { type ChatRow, hasWrittenSince, refuseIfWrittenSince } from './chatRow';
import { chatBatch } from './chats';
import { conversations } from './chatTable';
import { applyEvent } from './lifecycle/applyEvent';
import { insertNote } from './notes';
import { undoLast } from './undo';

export const readMarkJob = defineJob<{ chatId: string; externalId: string }>('read_mark', {
  concurrency: 32,
  maxAttempts: 3,
  unhurried: true,
});

type Command = (write: Write, chat: ChatRow, by: string, seenSeq?: number) => unknown;

interface CommandCall {
  member: Membership;
  params: { id: string };
  query?: { seen_seq?: number };
}

const COMMANDS = {
  markRead(write, chat, by, seenSeq) {
    if (hasWrittenSince(chat, seenSeq)) return;
    const externalId = chat.unmarked_external_id;
    if (externalId) write.enqueue(readMarkJob, { chatId: chat.id, externalId });
    write.update(conversations, chat, { unread_count: 0, unread_from: null, unmarked_external_id: null });
    applyEvent(write, chat, { type: 'seen', by, opened: true });
  },
  markSeen(write, chat, by, seenSeq) {
    if (!hasWrittenSince(chat, seenSeq)) applyEvent(write, chat, { type: 'seen', by, opened: true });
  },
  markUnread: (write, chat) =>
    write.update(conversations, chat, { unread_count: Math.max(chat.unread_count, 1) }),
  archive(write, chat, by, seenSeq) {
    refuseIfWrittenSince(chat, seenSeq);
    applyEvent(write, chat, { type: 'archived', by });
  },
  unarchive: (write, chat, by) => applyEvent(write, unlessBlocked(chat), { type: 'unarchived', by }),
  noReplyNeeded(write, chat, by, seenSeq) {
    refuseIfWrittenSince(chat, seenSeq);
    applyEvent(write, chat, { type: 'noReplyNeeded', by });
  },
  needsReply: (write, chat, by) => applyEvent(write, unlessBlocked(chat), { type: 'needsReply', by }),
  undoSnooze(write, chat, by) {
    undoLast(write, chat, 'snooze', by);
    noteSnooze(write, chat, by);
  },
} satisfies Record<string, Command>;

function noteSnooze(write: Write, chat: ChatRow, author_id: string): void {
  const until = chat.snoozed_until;
  insertNote(write, chat, { author_id, body: until ? 'Snoozed' : 'Snooze ended', snooze: { until } });
}

function snooze(write: Write, chat: ChatRow, by: string, until: string | null): void {
  if (until === chat.snoozed_until) return;
  if (until && until <= write.nowIso) throw invalid('Choose a time in the future.', 'until');
  if (until && Date.parse(until) > write.now + LIMITS.snoozeMaxMs) {
    throw invalid('A chat can be snoozed for at most 90 days.', 'until');
  }
  applyEvent(write, unlessBlocked(chat), until ? { type: 'snoozed', by, until } : { type: 'woke', by });
  noteSnooze(write, chat, by);
}

const runCommands = chatBatch(
  (
    write,
    chat,
    { command, by, seenSeq }: { chatId: string; command: Command; by: string; seenSeq?: number },
  ) => {
    command(write, chat, write.actor(by).id, seenSeq);
    return chat;
  },
);

export function addChatCommands({ route, writes }: Context): void {
  const run = (call: CommandCall, command: Command): Promise<ChatRow> =>
    writes.batch(call.member.workspace_id, runCommands, {
      chatId: call.params.id,
      command,
      by: call.member.id,
      seenSeq: call.query?.seen_seq,
    });

  for (const name of Object.keys(COMMANDS) as (keyof typeof COMMANDS)[]) {
    route(api[name], (call) => run(call, COMMANDS[name]));
  }
  route(api.snooze, (call) =>
    run(call, (write, chat, by, seenSeq) => {
      if (call.body.until) refuseIfWrittenSince(chat, seenSeq);
      snooze(write, chat, by, call.body.until);
    }),
  );
  route(api.setUrgent, (call) =>
    run(call, (write, chat) => applyEvent(write, chat, { type: 'urgencySet', urgent: call.body.urgent })),
  );
}
