// Asks the AI outside any write, and gives its answer to the flow if that is still waiting for it.
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { loadChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { pauseOf } from './botState';
import { askAiJob, FlowRunner } from './runner';

const MAX_QUESTION_MESSAGES = 5;

/** The customer's latest run of messages. */
async function readQuestion(db: Reader, chatId: string): Promise<string> {
  const newest = await db.rows<{
    direction: 'in' | 'out';
    body: string;
  }>(sql`select direction, body from messages
    where conversation_id = ${chatId} and kind <> 'notice' order by position desc limit 50`);
  const run: string[] = [];
  for (const { direction, body } of newest) {
    if (direction === 'in') run.unshift(body);
    else if (run.length > 0) break;
  }
  return run.slice(-MAX_QUESTION_MESSAGES).join('\n').trim();
}

export function answerWithAi({ jobs, db, writes, adapters, log }: Context): void {
  jobs.handle(askAiJob, async ({ workspaceId, payload: { chatId, ticket } }) => {
    const node = await db.row<{ faq: string | null }>(sql`select node->>'faq' as faq
      from conversations join bot_flows on bot_flows.id = bot_flow_id, jsonb_array_elements(nodes) node
      where conversations.id = ${chatId} and bot_state->'pause'->>'ticket' = ${ticket} and node->>'id' = bot_node_id`);
    if (!node?.faq) return;
    const question = await readQuestion(db, chatId);
    const answer = question
      ? await adapters.ai?.answer(node.faq, question).catch((error: Error) => {
          // Its message may quote the question.
          log.warn({ cause: error.name }, 'The AI endpoint failed, so the chat is handed off');
        })
      : null;

    await writes.run(
      workspaceId,
      async (write) => {
        await loadChats(write, [chatId]);
        const chat = write.peek(conversations, chatId);
        if (!chat?.bot_flow_id || pauseOf(chat)?.ticket !== ticket) return;
        const runner = await FlowRunner.load(write, [chat.bot_flow_id]);
        runner.run(chat, chat.bot_flow_id, {
          type: 'ai',
          answer: answer?.replaceAll('\0', '').toWellFormed() ?? null,
        });
        // Alone, so that a message arriving in the same commit is not taken as answered.
      },
      { alone: true },
    );
  });
}
