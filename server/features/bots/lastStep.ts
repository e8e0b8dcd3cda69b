// What bots do at the end of a write, before routing. It reads nothing unless a flow has to run.
import { DAY } from '@team-inbox/contract';
import { iso, TIME_GRAIN_MS } from '../../core/clock';
import type { MessageRow, WorkspaceRow } from '../../core/schema/rows';
import { messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat } from '../conversations/chats';
import { type Arrival, journals, unansweredArrivals } from '../conversations/lifecycle/journal';
import { payments } from '../payments/payments';
import { consentWordIn } from '../sending/consentWords';
import { followPayments } from './bookings';
import { handOff, isChoice, noteUnusedMessage, pauseOf } from './botState';
import { firstWithKeyword } from './matching';
import { FlowRunner } from './runner';

function isStop(chat: ChatRow, message: MessageRow): boolean {
  return !chat.is_group && consentWordIn(message) === 'stop';
}

/** A keyword is more particular than a first message, so it wins. Among equals, the oldest flow does. */
function triggeredFlow(
  write: Write,
  chat: ChatRow,
  { message, before, isFirst }: Arrival,
): WorkspaceRow['flow_triggers'][number] | undefined {
  const isWithPerson = before.status === 'open' && (chat.last_reply_at ?? '') > iso(write.now - DAY);
  // A keyword must not take a customer back from the people to whom a bot or a colleague passed them.
  if (isWithPerson || chat.wait?.from_bot || chat.handed_over_by.length > 0) return undefined;
  if (isStop(chat, message)) return undefined;
  const flows = write.workspace.flow_triggers;
  return (
    firstWithKeyword(flows, message.body) ??
    flows.find(({ trigger }) => isFirst && trigger.type === 'first_message')
  );
}

function isOlderThanQuestion(write: Write, chat: ChatRow, { created_at }: MessageRow): boolean {
  const question = write.peek(messages, pauseOf(chat)?.ticket ?? '');
  return (
    question !== undefined &&
    Date.parse(created_at) + TIME_GRAIN_MS <= Date.parse(question.started_at ?? write.nowIso)
  );
}

function answerInFlow(
  write: Write,
  runner: FlowRunner,
  chat: ChatRow,
  message: MessageRow,
  moreFollow: boolean,
): void {
  const reply = { type: 'reply', text: message.body, choiceId: message.meta.choice_id } as const;
  // The flow's own button is followed whatever it says, and its id shows that the question had arrived.
  const isOwnButton = reply.choiceId !== undefined && isChoice(chat, reply);
  if (!isOwnButton && isStop(chat, message)) handOff(write, chat);
  else if (!isOwnButton && isOlderThanQuestion(write, chat, message)) noteUnusedMessage(write, chat);
  else runner.run(chat, chat.bot_flow_id as string, reply, { moreFollow });
}

function answerArrivals(write: Write, runner: FlowRunner, chat: ChatRow, arrivals: Arrival[]): void {
  for (const arrival of arrivals) {
    const { message, standby, before } = arrival;
    const moreFollow = arrival !== arrivals.at(-1);
    if (standby) noteUnusedMessage(write, chat);
    else if (chat.bot_flow_id) answerInFlow(write, runner, chat, message, moreFollow);
    else {
      const flow = triggeredFlow(write, chat, arrival);
      const known = {
        isWanted: flow?.trigger.type === 'keyword',
        leftSomething: before.wait !== null || before.ended_wait?.outcome === 'snoozed',
      };
      if (flow) runner.run(chat, flow.id, { type: 'start' }, { ...known, moreFollow });
    }
  }
}

/** Also after the flow has finished, since the customer never got its answer. */
function handOffFailedSends(write: Write): void {
  for (const { row: message, before } of write.changes(messages)) {
    if (message.meta.source !== 'bot' || message.status !== 'failed' || before?.status === 'failed') continue;
    const chat = heldChat(write, message.conversation_id);
    const personTookOver = chat.last_reply_at !== null && chat.last_reply_at >= message.created_at;
    if (!personTookOver && (chat.bot_flow_id !== null || chat.waiting_since === null))
      handOff(write, chat, { unsent: true });
  }
}

export async function runBots(write: Write): Promise<void> {
  handOffFailedSends(write);
  await followPayments(write);

  const settled = write
    .changes(payments)
    .map(({ row }) => ({ payment: row, chat: heldChat(write, row.conversation_id) }))
    .filter(({ payment, chat }) => payment.status !== 'open' && pauseOf(chat)?.ticket === payment.id);
  const flowIds = new Set(settled.flatMap(({ chat }) => chat.bot_flow_id ?? []));

  const hasTriggers = write.workspace.flow_triggers.length > 0;
  const involved = new Map<ChatRow, Arrival[]>();
  for (const journal of journals(write).values()) {
    const { chat } = journal;
    if (!hasTriggers && chat.bot_flow_id === null) continue;
    const arrivals = unansweredArrivals(journal);
    const needed = arrivals
      .flatMap((arrival) => [chat.bot_flow_id, triggeredFlow(write, chat, arrival)?.id])
      .filter((id) => typeof id === 'string');
    for (const id of needed) flowIds.add(id);
    if (needed.length > 0) involved.set(chat, arrivals);
  }
  if (flowIds.size === 0) return;

  const answering = [...involved.keys()];
  const runner = await FlowRunner.load(write, flowIds, answering);
  await write.load(
    messages,
    answering.flatMap((chat) => pauseOf(chat)?.ticket ?? []),
  );
  for (const [chat, arrivals] of involved) answerArrivals(write, runner, chat, arrivals);
  for (const { payment, chat } of settled) {
    if (chat.bot_flow_id && pauseOf(chat)?.ticket === payment.id) {
      runner.run(chat, chat.bot_flow_id, { type: 'payment', paid: payment.status === 'paid' });
    }
  }
}
