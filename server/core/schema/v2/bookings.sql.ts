// Second migration: bookings that can be cancelled, or freed when their payment fails.

export const bookingsSchema = `
alter table bookings
  add column status text not null default 'booked',
  add column time_zone text not null default 'UTC';
alter table payments add column booking_ids uuid[] not null default '{}';
`;
