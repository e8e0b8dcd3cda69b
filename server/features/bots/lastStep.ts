// What bots do at the end of a write, before routing. It reads nothing unless a flow has to run.
import { DAY } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat } from '../conversations/chats';
import { type Arrival, allNews, type ChatNews } from '../conversations/news';
import { startWait } from '../conversations/wait';
import { payments } from '../payments/payments';
import { awaitsPersonAfterHandoff, handOff, pauseOf } from './botState';
import { firstWithKeyword } from './matching';
import { FlowRunner } from './runner';

/** A keyword is more particular than a first message, so it wins. Among equals, the oldest flow does. */
function triggeredFlowId(
  write: Write,
  chat: ChatRow,
  { message, isFirst, reopened }: Arrival,
): string | undefined {
  const isWithPerson = !reopened && chat.last_reply_at !== null && chat.last_reply_at > iso(write.now - DAY);
  if (isWithPerson || awaitsPersonAfterHandoff(chat)) return undefined;
  const flows = write.workspace.flow_triggers;
  return (
    firstWithKeyword(flows, message.body) ??
    flows.find(({ trigger }) => isFirst && trigger.type === 'first_message')
  )?.id;
}

function unsettled({ arrivals, settledAfter }: ChatNews): Arrival[] {
  return arrivals.slice(settledAfter ?? 0);
}

function answerArrivals(write: Write, runner: FlowRunner, news: ChatNews): void {
  const { chat } = news;
  for (const arrival of unsettled(news)) {
    const { message, standby } = arrival;
    // A flow that finished earlier in this batch has not answered what came after.
    if (chat.waiting_since === null) startWait(write, chat, write.nowIso);
    if (standby) continue;
    const running = chat.bot_flow_id;
    const flowId = running ?? triggeredFlowId(write, chat, arrival);
    if (!flowId) continue;
    const reply = { type: 'reply', text: message.body, choiceId: message.meta.choice_id } as const;
    const answered = runner.run(chat, flowId, running ? reply : { type: 'start' });
    if (answered) news.settledAfter = news.arrivals.indexOf(arrival) + 1;
  }
}

/** Also after the flow has finished, since the customer never got its answer. */
function handOffFailedSends(write: Write): void {
  for (const { row: message, before } of write.changes(messages)) {
    if (message.meta.source !== 'bot' || message.status !== 'failed' || before?.status === 'failed') continue;
    const chat = heldChat(write, message.conversation_id);
    const personTookOver = chat.last_reply_at !== null && chat.last_reply_at >= message.created_at;
    if (!personTookOver && (chat.bot_flow_id !== null || chat.waiting_since === null)) handOff(write, chat);
  }
}

export async function runBots(write: Write): Promise<void> {
  handOffFailedSends(write);

  const settled = write
    .changes(payments)
    .map(({ row }) => ({ payment: row, chat: heldChat(write, row.conversation_id) }))
    .filter(({ payment, chat }) => payment.status !== 'open' && pauseOf(chat)?.ticket === payment.id);
  const flowIds = new Set(settled.flatMap(({ chat }) => chat.bot_flow_id ?? []));

  const hasTriggers = write.workspace.flow_triggers.length > 0;
  const involved: ChatNews[] = [];
  for (const news of allNews(write).values()) {
    const { chat } = news;
    if (!hasTriggers && chat.bot_flow_id === null) continue;
    const needed = unsettled(news)
      .flatMap((arrival) => [chat.bot_flow_id, triggeredFlowId(write, chat, arrival)])
      .filter((id) => typeof id === 'string');
    for (const id of needed) flowIds.add(id);
    if (needed.length > 0) involved.push(news);
  }
  if (flowIds.size === 0) return;

  const runner = await FlowRunner.load(write, flowIds);
  for (const news of involved) answerArrivals(write, runner, news);
  for (const { payment, chat } of settled) {
    if (chat.bot_flow_id && pauseOf(chat)?.ticket === payment.id) {
      runner.run(chat, chat.bot_flow_id, { type: 'payment', paid: payment.status === 'paid' });
    }
  }
}
