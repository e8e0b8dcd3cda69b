// A removal that was too large for one step, and is still under way.
import { z } from 'zod';
import { recordBase } from '../fields';

export const Removal = recordBase.extend({
  /** The last two concern a member's waiting chats, when they are handed over, or the member goes off or returns. */
  kind: z.enum([
    'member',
    'channel',
    'contact',
    'custom_field',
    'broadcast',
    'flow',
    'workspace',
    'quiet_chats',
    'hand_over',
    'cover',
  ]),
  /** The name of what is going. A contact's is erased at once, so it is empty. */
  label: z.string(),
  done: z.number(),
  total: z.number(),
});
export type Removal = z.infer<typeof Removal>;
