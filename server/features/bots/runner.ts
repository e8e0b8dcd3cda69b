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
import { workingCheckoutUrl } from '../payments/checkout';
import { openPayment } from '../payments/payments';
import { queueMessage } from '../sending/queue';
import { handOff, isChoice, NO_PROGRESS, type Progress, pauseFlow, pauseOf, progressOf } from './botState';
import { isLooping, loadSaid, type Said } from './loops';
import { step } from './step';
import type { BotAction, BotInput, Surroundings } from './stepTypes';
import { bookings, botFlows, type Slot } from './tables';

type Saying = Extract<BotAction, { type: 'say' }>;

export const askAiJob = defineJob<{ chatId: string; ticket: string }>('ask_ai', { concurrency: 16 });

function progressAfter(chat: ChatRow, input: BotInput, decided: BotAction[]): Progress {
  const earlier = input.type === 'start' ? NO_PROGRESS : progressOf(chat);
  const speaks = decided.some(({ type }) => type === 'say');
  if (input.type !== 'reply') return { ...earlier, hasSpoken: earlier.hasSpoken || speaks };
  const last = decided.at(-1);
  return {
    ...earlier,
    isWanted: earlier.isWanted || isChoice(chat, input),
    leftSomething: earlier.leftSomething || (last?.type === 'pause' && last.pause.missed),
    hasSpoken: speaks,
  };
}

export class FlowRunner {
  private constructor(
    private readonly write: Write,
    private readonly flows: ReadonlyMap<string, BotFlow>,
    private readonly known: Pick<Surroundings, 'fields' | 'checkoutUrl'> & { booked: Slot[] },
    private readonly said: ReadonlyMap<string, Said>,
  ) {}

  /** `answering` are the chats whose customers have just written, where a loop can arise. */
  static async load(write: Write, flowIds: Iterable<string>, answering: ChatRow[] = []): Promise<FlowRunner> {
    const flows = await write.load(botFlows, flowIds);
    const has = (type: FlowNode['type']): boolean =>
      [...flows.values()].some(({ nodes }) => nodes.some((node) => node.type === type));
    const { id } = write.workspace;
    const upcoming = sql`select starts_at, ends_at from bookings
      where workspace_id = ${id} and status = 'booked' and ends_at > ${write.nowIso}`;
    return new FlowRunner(
      write,
      flows,
      {
        fields: has('question') ? await loadCustomFields(write) : [],
        booked: has('book_slot') ? await write.query<Slot>(upcoming) : [],
        checkoutUrl: has('payment_link') ? await workingCheckoutUrl(write.stored, id) : null,
      },
      await loadSaid(write, answering),
    );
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
    const surroundings = {
      ...this.known,
      now: write.now,
      isGroup: chat.is_group,
      custom: chat.contact.custom,
      ticket: newId(),
    };
    const decided = flow?.active ? step(flow.nodes, pauseOf(chat), input, surroundings) : null;
    const sayings = decided?.filter(({ type }) => type === 'say') ?? [];
    // No machine taps a button.
    const isTap = input.type === 'reply' && input.choiceId !== undefined;
    const goesRound = !isTap && isLooping(this.said.get(chat.id) ?? [], sayings.length);
    if (!decided || goesRound || (sayings.length > 0 && !isWindowOpen(chat.last_inbound_at, write.now))) {
      handOff(write, chat);
      return;
    }
    const progress = { ...progressAfter(chat, input, decided), ...known };
    const turn = `${flowId} ${chat.bot_node_id ?? ''}`;
    for (const action of decided) {
      if (action.type === 'say') this.say(chat, action, action === sayings[0] ? turn : undefined);
      else this.perform(chat, flowId, action, progress, moreFollow);
    }
  }

  private say(chat: ChatRow, { id = newId(), text, choices }: Saying, bot_turn: string | undefined): void {
    queueMessage(this.write, chat, {
      id,
      kind: 'text',
      body: text,
      meta: { source: 'bot', choices, bot_turn },
    });
    this.said.get(chat.id)?.push(bot_turn ?? null);
  }

  private perform(
    chat: ChatRow,
    flowId: string,
    action: Exclude<BotAction, Saying>,
    progress: Progress,
    moreFollow: boolean,
  ): void {
    const { write } = this;
    switch (action.type) {
      case 'save':
        write.update(contacts, chat.contact, {
          custom: { ...chat.contact.custom, [action.key]: action.value },
        });
        break;
      case 'book': {
        const { id } = write.insert(bookings, {
          id: newId(),
          workspace_id: chat.workspace_id,
          conversation_id: chat.id,
          time_zone: action.timeZone,
          status: 'booked',
          ...action.slot,
        });
        this.known.booked.push(action.slot);
        progress.bookings = { ...progress.bookings, [action.nodeId]: id };
        break;
      }
      case 'charge':
        openPayment(write, chat, action.charge, Object.values(progress.bookings ?? {}));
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
