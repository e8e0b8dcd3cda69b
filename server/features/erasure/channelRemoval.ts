// Removing a channel with its chats. It stays in the roster, detached and hidden, until the last of them is gone.
import { sql } from '../../core/database/reader';
import type { RemovalPlan } from '../../core/jobs/removals';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { deleteSome, dropEventLog, eraseSomeChats } from './erase';

/** Nothing more is sent or received through it, and its account is free to be connected again. */
export async function detachChannel(write: Write, channel: ChannelRow): Promise<void> {
  const nobody = `removed ${channel.id}`;
  const detached = { external_id: nobody, owner_id: nobody, credential_ref: '', app_secret_ref: null };
  write.update(channels, channel, detached, { quiet: true });
  write.notify({ topic: 'channels' });
  await write.execute(
    sql`update broadcasts set status = 'cancelled' where channel_id = ${channel.id} and status <> 'done'`,
  );
}

export async function emptySomeOfChannel(
  write: Write,
  id: string,
): Promise<{ chats: number; finished: boolean }> {
  const erased = await eraseSomeChats(write, sql`channel_id = ${id}`, { keepProviderIds: false });
  const finished =
    erased.finished &&
    (await deleteSome(write, {
      broadcast_recipients: sql`broadcast_id = any(array(select id from broadcasts where channel_id = ${id}))`,
      parked_events: sql`channel_id = ${id}`,
    }));
  return { chats: erased.chats, finished };
}

export const channelRemoval: RemovalPlan<{ id: string }> = {
  kind: 'channel',
  remaining: ({ id }) => sql`conversations where channel_id = ${id}`,

  async step(write, state) {
    const { chats, finished } = await emptySomeOfChannel(write, state.id);
    const channel = write.channels.get(state.id);
    if (finished && channel) {
      await dropEventLog(write);
      write.delete(channels, channel);
      write.notify({ topic: 'channels' });
    }
    return { done: chats, next: finished ? null : state };
  },

  async hide(write, { id }) {
    await detachChannel(write, write.channels.get(id) as ChannelRow);
    await dropEventLog(write);
    write.announce(() => ({ type: 'channel.deleted', data: { id } }));
    return id;
  },
};
