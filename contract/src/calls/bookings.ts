// The times that customers have booked through a flow.
import { pageOf, pageQuery } from '../fields';
import { Booking } from '../records/bookings';
import type { Call } from './call';
import { deleteCall } from './crud';

export const bookingCalls = {
  listBookings: {
    method: 'GET',
    path: '/bookings',
    access: 'admin',
    summary: 'Bookings that have not ended, soonest first',
    query: pageQuery,
    response: pageOf(Booking),
  },
  cancelBooking: deleteCall(
    '/bookings/:id',
    'admin',
    'Cancel a booking, which frees its time. The customer is not told',
  ),
} as const satisfies Record<string, Call>;
