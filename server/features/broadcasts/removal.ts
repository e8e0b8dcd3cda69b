// Deleting a broadcast with its list of recipients. The messages that it sent stay in their chats.
import { sql } from '../../core/database/reader';
import type { RemovalPlan } from '../../core/jobs/removals';
import { deleteSome, ROWS_PER_STEP } from '../erasure/erase';
import { type BroadcastRow, broadcasts } from './table';

export const broadcastRemoval: RemovalPlan<{ id: string }> = {
  kind: 'broadcast',
  remaining: ({ id }) => sql`broadcast_recipients where broadcast_id = ${id}`,

  async step(write, state) {
    const isEmpty = await deleteSome(write, { broadcast_recipients: sql`broadcast_id = ${state.id}` });
    const broadcast = isEmpty && (await write.get(broadcasts, state.id));
    if (broadcast) write.delete(broadcasts, broadcast);
    return { done: ROWS_PER_STEP, next: isEmpty ? null : state };
  },

  /** As one that is done, it cannot be sent or resumed. The event makes lists fetch again. */
  async hide(write, { id }) {
    write.update(broadcasts, (await write.get(broadcasts, id)) as BroadcastRow, { status: 'done' });
    return id;
  },
};
