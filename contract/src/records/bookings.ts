// A time that a customer has booked through a flow.
import { z } from 'zod';

export const Booking = z.object({
  id: z.string(),
  conversation_id: z.string(),
  contact_name: z.string(),
  starts_at: z.string(),
  ends_at: z.string(),
});
export type Booking = z.infer<typeof Booking>;
