// Deleting a workspace. Its people and channels are cut off at once, and its data follows.
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { type RemovalPlan, remover } from '../../core/jobs/removals';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { detachChannel, emptySomeOfChannel } from './channelRemoval';
import { deleteSome } from './erase';

const dropWorkspaceJob = defineJob<object>('drop_workspace', { concurrency: 1, maxAttempts: Infinity });

const workspaceRemoval: RemovalPlan<{ channelIds: string[] }> = {
  kind: 'workspace',
  remaining: ({ channelIds }) => sql`conversations where channel_id = any(${channelIds})`,

  async step(write, { channelIds }) {
    let done = 0;
    for (const [index, id] of channelIds.entries()) {
      const { chats, finished } =
        done > 0 ? { chats: 0, finished: false } : await emptySomeOfChannel(write, id);
      done += chats;
      if (!finished) return { done, next: { channelIds: channelIds.slice(index) } };
    }
    const isOurs = sql`workspace_id = ${write.workspace.id}`;
    const finished = await deleteSome(write, {
      assignments: isOurs,
      contacts: isOurs,
      media_files: isOurs,
      waits: isOurs,
    });
    if (finished) write.enqueue(dropWorkspaceJob, {});
    return { done, next: finished ? null : { channelIds: [] } };
  },
};

async function cutOff(write: Write): Promise<void> {
  for (const member of write.members.values())
    write.update(
      members,
      member,
      { status: 'removed', break_until: null, off_until: null, shift_turn_at: null },
      { quiet: true },
    );
  for (const channel of write.channels.values()) await detachChannel(write, channel);
  await write.execute(sql`delete from devices where member_id = any(${[...write.members.keys()]})`);
  write.updateRouting({ enabled: false });
  write.notify({ topic: 'callers' });
}

/** Returns the function that deletes a workspace, unless `check` refuses. */
export function workspaceRemover(
  context: Context,
): (id: string, check: (write: Write) => void) => Promise<void> {
  const { db, jobs, adapters } = context;
  const remove = remover(context, workspaceRemoval);

  /** The files go first: with the row goes the job that would repeat this. */
  async function drop(id: string): Promise<void> {
    await adapters.files.removeWorkspace(id);
    await db.rows(sql`delete from workspaces where id = ${id}`);
  }
  jobs.handle(dropWorkspaceJob, ({ workspaceId }) => drop(workspaceId));

  return async (id, check) => {
    const isEmpty = await remove(id, async (write) => {
      check(write);
      await cutOff(write);
      return { label: write.workspace.name, state: { channelIds: [...write.channels.keys()] } };
    });
    if (isEmpty) await drop(id);
  };
}
