// Loads what steps need to know, once for a batch of chats, and carries out their actions.
import { type BotFlow, type FlowNode, isWindowOpen } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { newId } from '../../core/ids';
import { defineJob } from '../../core/jobs/job';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { loadCustomFields } from '../contacts/customFields';
import type { ChatRow } from '../conversations/chatRow';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { readCheckout } from '../payments/checkout';
import { openPayment } from '../payments/payments';
import { queueMessage } from '../sending/queue';
import { handOff, NO_PROGRESS, type Progress, pauseFlow, pauseOf, progressOf } from './botState';
import { chosenFrom } from './matching';
import { step } from './step';
import type { BotAction, BotInput, Surroundings } from './stepTypes';
import { bookings, botFlows, type Slot } from './tables';

export const askAiJob = defineJob<{ chatId: string; ticket: string }>('ask_ai', { concurrency: 16 });

function progressAfter(chat: ChatRow, input: BotInput, decided: BotAction[]): Progress {
  const earlier = input.type === 'start' ? NO_PROGRESS : progressOf(chat);
  const speaks = decided.some(({ type }) => type === 'say');
  if (input.type !== 'reply') return { ...earlier, hasSpoken: earlier.hasSpoken || speaks };
  const last = decided.at(-1);
  return {
    isWanted: earlier.isWanted || Boolean(chosenFrom(pauseOf(chat)?.choices ?? [], input)),
    leftSomething: earlier.leftSomething || (last?.type === 'pause' && last.pause.missed),
    hasSpoken: speaks,
  };
}

export class FlowRunner {
  private constructor(
    private readonly write: Write,
    private readonly flows: ReadonlyMap<string, BotFlow>,
    private readonly known: Pick<Surroundings, 'fields' | 'checkoutUrl'> & { booked: Slot[] },
  ) {}

  static async load(write: Write, flowIds: Iterable<string>): Promise<FlowRunner> {
    const flows = await write.load(botFlows, flowIds);
    const has = (type: FlowNode['type']): boolean =>
      [...flows.values()].some(({ nodes }) => nodes.some((node) => node.type === type));
    const { id } = write.workspace;
    const upcoming = sql`select starts_at, ends_at from bookings where workspace_id = ${id} and ends_at > ${write.nowIso}`;
    return new FlowRunner(write, flows, {
      fields: has('question') ? await loadCustomFields(write) : [],
      booked: has('book_slot') ? await write.query<Slot>(upcoming) : [],
      checkoutUrl: has('payment_link') ? ((await readCheckout(write.stored, id))?.url ?? null) : null,
    });
  }

  /** `moreFollow` says that the customer has already written again, which a flow that finishes here has not answered. */
  run(
    chat: ChatRow,
    flowId: string,
    input: BotInput,
    { moreFollow = false, ...known }: Partial<Progress> & { moreFollow?: boolean } = {},
  ): void {
    const { write } = this;
    const flow = this.flows.get(flowId);
    const surroundings = { ...this.known, now: write.now, custom: chat.contact.custom, ticket: newId() };
    const decided = flow?.active ? step(flow.nodes, pauseOf(chat), input, surroundings) : null;
    const speaks = decided?.some(({ type }) => type === 'say');
    if (!decided || (speaks && !isWindowOpen(chat.last_inbound_at, write.now))) {
      handOff(write, chat);
      return;
    }
    const progress = { ...progressAfter(chat, input, decided), ...known };
    for (const action of decided) this.perform(chat, flowId, action, progress, moreFollow);
  }

  private perform(
    chat: ChatRow,
    flowId: string,
    action: BotAction,
    progress: Progress,
    moreFollow: boolean,
  ): void {
    const { write } = this;
    switch (action.type) {
      case 'say': {
        const meta = { source: 'bot' as const, ...(action.choices && { choices: action.choices }) };
        queueMessage(write, chat, { kind: 'text', body: action.text, meta });
        break;
      }
      case 'save':
        write.update(contacts, chat.contact, {
          custom: { ...chat.contact.custom, [action.key]: action.value },
        });
        break;
      case 'book':
        write.insert(bookings, {
          id: newId(),
          workspace_id: chat.workspace_id,
          conversation_id: chat.id,
          ...action.slot,
        });
        this.known.booked.push(action.slot);
        break;
      case 'charge':
        openPayment(write, chat, action.charge);
        break;
      case 'ask_ai':
        write.enqueue(askAiJob, { chatId: chat.id, ticket: action.ticket });
        break;
      case 'pause':
        pauseFlow(write, chat, flowId, action.pause, progress);
        break;
      case 'finish': {
        const answered = progress.isWanted && progress.hasSpoken && !progress.leftSomething && !moreFollow;
        applyEvent(write, chat, { type: 'botEnded', answered });
        break;
      }
      case 'hand_off':
        handOff(write, chat, { departmentId: action.departmentId });
    }
  }
}
