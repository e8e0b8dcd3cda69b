// Deleting a workspace. Its people and channels are cut off at once, and its data follows.
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { type RemovalPlan, remover } from '../../core/jobs/removals';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { detachChannel, emptySomeOfChannel } from './channelRemoval';
import { deleteSome } from './erase';

/** Fewer than of messages, since each contact costs a look into every table that can point at one. */
const LAST_ROWS_PER_STEP = 500;

const dropWorkspaceJob = defineJob<object>('drop_workspace', { concurrency: 1, maxAttempts: Infinity });

const workspaceRemoval: RemovalPlan<{ channelIds: string[] }> = {
  kind: 'workspace',
  remaining: ({ channelIds }) => sql`conversations where channel_id = any(${channelIds})`,

  async step(write, { channelIds }) {
    const [id, ...later] = channelIds;
    if (id) {
      const { chats, finished } = await emptySomeOfChannel(write, id);
      return { done: chats, next: { channelIds: finished ? later : channelIds } };
    }
    const isOurs = sql`workspace_id = ${write.workspace.id}`;
    const rest = { assignments: isOurs, contacts: isOurs, media_files: isOurs, waits: isOurs };
    const finished = await deleteSome(write, rest, LAST_ROWS_PER_STEP);
    if (finished) write.enqueue(dropWorkspaceJob, {});
    return { done: 0, next: finished ? null : { channelIds } };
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
