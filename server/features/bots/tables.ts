// Flows and bookings as a write holds them.
import { BotFlow } from '@team-inbox/contract';
import { defineTable } from '../../core/schema/table';

export const botFlows = defineTable<BotFlow>()({
  name: 'bot_flows',
  columns: BotFlow.keyof().options,
  announce: (data) => ({ type: 'bot_flow.updated', data }),
  announceDeletion: ({ id }) => ({ type: 'bot_flow.deleted', data: { id } }),
});

export interface Slot {
  starts_at: string;
  ends_at: string;
}

export interface BookingRow extends Slot {
  id: string;
  workspace_id: string;
  conversation_id: string;
  /** The one in which the customer was told the time. */
  time_zone: string;
  /** Only `booked` holds its time. An `unpaid` one can still be restored by a late payment. */
  status: 'booked' | 'unpaid' | 'cancelled';
}

export const bookings = defineTable<BookingRow>()({
  name: 'bookings',
  columns: ['id', 'workspace_id', 'conversation_id', 'starts_at', 'ends_at', 'time_zone', 'status'],
  announce: ({ id }) => ({ type: 'booking.updated', data: { id } }),
});
