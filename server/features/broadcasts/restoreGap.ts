// A restore forgets who opted out after its backup, so no broadcast goes until an admin has been told.
import { sql } from '../../core/database/reader';
import type { Write } from '../../core/writes/write';
import { pause } from './lifecycle';
import type { BroadcastRow } from './table';

export interface RestoreGap {
  workspace_id: string;
  backed_up_at: string;
  restored_at: string;
}

const toMinute = (time: string): string => time.slice(0, 16).replace('T', ' ');

export function periodOf({ backed_up_at, restored_at }: RestoreGap): string {
  return `from ${toMinute(backed_up_at)} to ${toMinute(restored_at)} UTC`;
}

export function describeGap(gap: RestoreGap): string {
  return (
    `A backup was restored, so everything ${periodOf(gap)} is missing, ` +
    'including opt-outs, removals of contacts and members, and which broadcasts were sent or cancelled. ' +
    'Repeat those opt-outs and removals before you resume a broadcast.'
  );
}

/** Returns whether it is held. Resuming one that shows the warning lifts the hold for the workspace. */
export async function holdAfterRestore(write: Write, broadcast: BroadcastRow): Promise<boolean> {
  const own = sql`from restore_gaps where workspace_id = ${write.workspace.id}`;
  const [gap] = await write.query<RestoreGap>(sql`select * ${own}`);
  if (!gap) return false;
  const wasTold = broadcast.error === describeGap(gap);
  if (wasTold) write.alsoSave(sql`delete ${own}`);
  else await pause(write, broadcast, describeGap(gap));
  return !wasTold;
}
