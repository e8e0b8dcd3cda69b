// Routes that send, cancel and retry messages, and the jobs that take them and read marks to the provider.
import { api, hasReached } from '@team-inbox/contract';
import { ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { conflict, found } from '../../core/errors';
import type { MessageRow } from '../../core/schema/rows';
import { messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { readMarkJob } from '../conversations/chatCommands';
import type { ChatRow } from '../conversations/chatRow';
import { getChat, readChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { updateMessage } from '../conversations/messageRows';
import { noteChannelFailure, providerAccount, readChannel } from '../providers/account';
import { checkWindow, sendDrafts } from './compose';
import { addressOf, deliver, giveUpJob, giveUpOnSends } from './deliver';
import { broadcastSendJob, queueAgain, releaseScheduledJob, sendJob } from './queue';

async function messageInChat(write: Write, id: string): Promise<[ChatRow, MessageRow]> {
  const message = found(await write.get(messages, id), 'message');
  return [await getChat(write, message.conversation_id), message];
}

function cancel(write: Write, chat: ChatRow, message: MessageRow): MessageRow {
  if (message.status === 'cancelled') return message;
  const isWaiting =
    message.status === 'scheduled' || (message.status === 'queued' && message.started_at === null);
  if (!isWaiting) throw conflict('already_sent', 'This message has already left, so it cannot be cancelled.');
  applyEvent(write, chat, { type: 'replyCancelled', message });
  return updateMessage(write, chat, message, { status: 'cancelled' });
}

function retry(write: Write, chat: ChatRow, message: MessageRow, confirmed: boolean): MessageRow {
  if (message.status !== 'failed')
    throw conflict('not_failed', 'This message has not failed, so there is nothing to retry.');
  if (message.meta.source === 'broadcast')
    throw conflict('not_retryable', 'A broadcast’s message cannot be retried alone.');
  if (hasReached(message, 'delivered') && !confirmed) {
    throw conflict(
      'already_delivered',
      'This message reached the customer before it failed. Confirm to send it again.',
    );
  }
  checkWindow(write, chat, message.kind);
  const { failure: _, ...meta } = { written_after: message.created_at, ...message.meta };
  const fresh = { meta, error: null, external_id: null, started_at: null, created_at: write.nowIso };
  return queueAgain(write, chat, message, { ...fresh, resends: message.resends + 1 });
}

function sendReadMarks({ jobs, db, writes, adapters, secrets }: Context): void {
  jobs.handle(readMarkJob, async ({ workspaceId, payload }) => {
    const [chat] = await readChats(db, sql`id = ${payload.chatId}`);
    const channel = chat && (await readChannel(db, workspaceId, chat.channel_id));
    if (!chat || !channel) return;
    try {
      await adapters.messaging[channel.kind].markRead(
        providerAccount(secrets, channel),
        addressOf(chat),
        payload.externalId,
      );
    } catch (error) {
      if (!(error instanceof ProviderError) || error.failure === 'retry' || error.failure === 'uncertain')
        throw error;
      await writes.run(workspaceId, (write) => noteChannelFailure(write, channel.id, error));
    }
  });
}

export function sendingFeature(context: Context): void {
  const { route, writes, jobs } = context;

  route(api.sendMessage, ({ workspaceId, member, params, body }) =>
    writes.batch(workspaceId, sendDrafts, { chatId: params.id, authorId: member.id, draft: body }),
  );
  route(api.cancelMessage, ({ workspaceId, params }) =>
    writes.run(workspaceId, async (write) => cancel(write, ...(await messageInChat(write, params.id)))),
  );
  route(api.retryMessage, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, async (write) =>
      retry(write, ...(await messageInChat(write, params.id)), body.confirmed),
    ),
  );

  jobs.handle(sendJob, (job) => deliver(context, job));
  jobs.handle(broadcastSendJob, (job) => deliver(context, job));
  jobs.handle(giveUpJob, ({ workspaceId, payload }) => writes.batch(workspaceId, giveUpOnSends, payload));
  jobs.handle(releaseScheduledJob, ({ workspaceId, payload }) =>
    writes.run(workspaceId, async (write) => {
      const message = await write.get(messages, payload.messageId);
      if (message?.status !== 'scheduled') return;
      const chat = await getChat(write, message.conversation_id);
      // Messages set for one time go in the order they were written, whichever job runs first.
      const due = sql`conversation_id = ${chat.id} and status = 'scheduled' and send_at <= ${message.send_at}`;
      for (const scheduled of await write.select(messages, sql`${due} order by send_at, position`)) {
        queueAgain(write, chat, scheduled);
      }
    }),
  );
  sendReadMarks(context);
}
