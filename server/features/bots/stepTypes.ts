// What goes into a bot step and what comes out.
import type { Contact, CustomField, FlowNode } from '@team-inbox/contract';
import type { Charge } from '../../adapters/payments';
import type { Choice, Offer, Reply } from './matching';
import type { Slot } from './tables';

/** Where a flow has stopped to wait. It holds nothing that the customer wrote. */
export interface Pause extends Offer {
  node_id: string;
  node_type: FlowNode['type'];
  /** An unusable answer has been given here once. */
  missed: boolean;
  /** The id of the question's message, or of the payment or AI call awaited. Word of any other is stale. */
  ticket: string | null;
}

export type BotInput =
  | { type: 'start' }
  | ({ type: 'reply' } & Reply)
  | { type: 'ai'; answer: string | null }
  | { type: 'payment'; paid: boolean };

/** What a step may know besides its flow. */
export interface Surroundings {
  now: number;
  isGroup: boolean;
  custom: Contact['custom'];
  fields: readonly CustomField[];
  booked: readonly Slot[];
  checkoutUrl: string | null;
  /** An unused id. A step pauses at most once, so one is enough. */
  ticket: string;
}

export type BotAction =
  | { type: 'say'; id?: string; text: string; choices?: Choice[] }
  | { type: 'save'; key: string; value: string | number }
  | { type: 'book'; nodeId: string; slot: Slot; timeZone: string }
  | { type: 'charge'; charge: Charge }
  | { type: 'ask_ai'; ticket: string }
  | { type: 'pause'; pause: Pause }
  | { type: 'finish' }
  | { type: 'hand_off'; departmentId?: string | null };
