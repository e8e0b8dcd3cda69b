// The list of bookings, cancelling one, and what a payment's result does to those that it was for.
import { api, type Booking, isWindowOpen } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { empty, sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { splitTimeCursor, toPage } from '../../core/paging';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { getChat, heldChat } from '../conversations/chats';
import { insertMessage } from '../conversations/messageRows';
import { payments } from '../payments/payments';
import { queueMessage } from '../sending/queue';
import { handOff } from './botState';
import { slotTitle } from './slots';
import { type BookingRow, bookings } from './tables';

function timeOf(booking: BookingRow): string {
  return `${slotTitle(booking, booking.time_zone)} (${booking.time_zone})`;
}

function tellTeam(write: Write, chat: ChatRow, body: string): void {
  insertMessage(write, chat, { direction: 'in', kind: 'notice', body, status: 'delivered' });
}

/** Only the team can be told once the window has closed. */
function tellCustomer(write: Write, chat: ChatRow, body: string): void {
  if (isWindowOpen(chat.last_inbound_at, write.now))
    queueMessage(write, chat, { kind: 'text', body, meta: { source: 'bot' } });
  else tellTeam(write, chat, body);
}

async function freeUnpaid(write: Write, chat: ChatRow, booking: BookingRow): Promise<void> {
  const paid = await write.query(sql`select 1 from payments
    where conversation_id = ${chat.id} and status = 'paid' and ${booking.id}::uuid = any(booking_ids)`);
  if (paid.length > 0) return;
  write.update(bookings, booking, { status: 'unpaid' });
  tellCustomer(write, chat, `No longer booked, as the payment was not completed: ${timeOf(booking)}.`);
}

async function bookAgain(write: Write, chat: ChatRow, booking: BookingRow): Promise<void> {
  const taken = await write.query(sql`select 1 from bookings where workspace_id = ${booking.workspace_id}
    and status = 'booked' and ends_at > ${booking.starts_at} and starts_at < ${booking.ends_at}`);
  if (taken.length === 0) {
    write.update(bookings, booking, { status: 'booked' });
    return tellCustomer(write, chat, `Booked again: ${timeOf(booking)}.`);
  }
  tellTeam(write, chat, `The payment came after someone else had booked ${timeOf(booking)}`);
  if (chat.bot_flow_id) handOff(write, chat);
}

export async function followPayments(write: Write): Promise<void> {
  for (const { row: payment } of write.changes(payments)) {
    if (payment.status === 'open') continue;
    const chat = heldChat(write, payment.conversation_id);
    for (const id of payment.booking_ids) {
      const booking = await write.get(bookings, id);
      if (!booking || booking.starts_at <= write.nowIso) continue;
      if (payment.status !== 'paid' && booking.status === 'booked') await freeUnpaid(write, chat, booking);
      if (payment.status === 'paid' && booking.status === 'unpaid') await bookAgain(write, chat, booking);
    }
  }
}

export function addBookingRoutes({ route, db, writes, clock }: Context): void {
  route(api.listBookings, async ({ workspaceId, query: { cursor, limit } }) => {
    const rows = await db.rows<Booking>(sql`
      select bookings.id, conversation_id, contacts.name as contact_name, starts_at, ends_at
      from bookings join conversations on conversations.id = conversation_id join contacts on contacts.id = contact_id
      where bookings.workspace_id = ${workspaceId} and bookings.status = 'booked' and ends_at > ${iso(clock.now())}
        ${cursor ? sql`and ends_at > ${splitTimeCursor(cursor).time}` : empty}
      order by ends_at limit ${limit + 1}`);
    return toPage(rows, limit, ({ id, ends_at }) => `${ends_at}_${id}`);
  });

  route(api.cancelBooking, ({ workspaceId, member, params }) =>
    writes.run(workspaceId, async (write) => {
      const { display_name } = write.actor(member.id);
      const booking = found(await write.get(bookings, params.id), 'booking');
      if (booking.status === 'cancelled') return OK;
      const chat = await getChat(write, booking.conversation_id);
      write.update(bookings, booking, { status: 'cancelled' });
      tellTeam(write, chat, `${display_name} cancelled the booking for ${timeOf(booking)}`);
      return OK;
    }),
  );
}
