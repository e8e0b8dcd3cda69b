// Opening and settling payments. A flow that waits for one learns of it from the write's changes.
import { formatMoney, HOUR, Payment } from '@team-inbox/contract';
import type { Charge } from '../../adapters/payments';
import { defineJob } from '../../core/jobs/job';
import { defineTable } from '../../core/schema/table';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { getChat } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { insertMessage } from '../conversations/messageRows';

export interface PaymentRow extends Payment {
  workspace_id: string;
  /** The bookings that its flow had made, which hold only if it is paid. */
  booking_ids: string[];
}
export type PaymentOutcome = Exclude<Payment['status'], 'open'>;

/** Short of the 24-hour window, so that the flow or a person can still write to the customer. */
const EXPIRES_AFTER_MS = 12 * HOUR;

const NOTICES: Record<PaymentOutcome, string> = {
  paid: 'Payment received',
  failed: 'Payment failed',
  expired: 'Payment link expired',
};

export const payments = defineTable<PaymentRow>()({
  name: 'payments',
  columns: [...Payment.keyof().options, 'workspace_id', 'booking_ids'],
});

export const expirePaymentJob = defineJob<{ paymentId: string }>('expire_payment');

export function openPayment(write: Write, chat: ChatRow, charge: Charge, bookingIds: string[]): void {
  write.insert(payments, {
    ...charge,
    workspace_id: chat.workspace_id,
    conversation_id: chat.id,
    booking_ids: bookingIds,
    provider_id: null,
    status: 'open',
    created_at: write.nowIso,
  });
  write.enqueue(expirePaymentJob, { paymentId: charge.id }, { at: write.now + EXPIRES_AFTER_MS });
}

/** Paid is final, and replaces a failure or an expiry, since the money has moved. */
export async function settlePayment(
  write: Write,
  payment: PaymentRow,
  status: PaymentOutcome,
  providerId?: string,
): Promise<void> {
  if (payment.status === 'paid' || (payment.status !== 'open' && status !== 'paid')) return;
  const chat = await getChat(write, payment.conversation_id);
  write.update(payments, payment, { status, provider_id: providerId });
  const body = `${NOTICES[status]}: ${formatMoney(payment)}`;
  insertMessage(write, chat, { direction: 'in', kind: 'notice', body, status: 'delivered' });
  if (status === 'paid' && chat.bot_flow_id === null) applyEvent(write, chat, { type: 'paid' });
}
