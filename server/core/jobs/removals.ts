// Work that grows with the data goes in small commits, so that it holds up nobody. The call that asks for it takes
// the first steps, and a job takes the rest, also after a kill.
import { setTimeout as sleep } from 'node:timers/promises';
import { Removal } from '@team-inbox/contract';
import type { Context } from '../context';
import { type Sql, sql } from '../database/reader';
import { newId } from '../ids';
import { defineTable } from '../schema/table';
import type { Write } from '../writes/write';
import { defineJob, type JobKind } from './job';

/** The job starts after this time. The fewest steps are taken however slow the machine, so a small removal finishes. */
const IN_CALL = { fewestSteps: 3, mostSteps: 15, ms: 5000 };
const LONGEST_PAUSE_MS = 500;

export const CHATS_PER_STEP = 200;

/** `next` is null when nothing is left. */
export interface Progress<State> {
  done: number;
  next: State | null;
}

/** A state is stored as JSON between steps, and what it names may be gone by the next. */
export interface RemovalPlan<State> {
  kind: Removal['kind'];
  step(write: Write, state: State): Promise<Progress<State>>;
  /** The rows that are left, in the units of `done`. It follows `from`. */
  remaining(state: State, workspaceId: string): Sql;
  /** Takes the record out of use, when one step was not enough to delete it. Returns its id, for `isNotHidden`. */
  hide?(write: Write, state: State): Promise<string>;
}

interface Start<State> {
  label: string;
  state: State;
}

/** In a write `alone`, `begin` checks the request and does what must hold at once. Resolves to whether all is finished. */
export type Remover<State> = (
  workspaceId: string,
  begin: (write: Write) => Promise<Start<State>>,
) => Promise<boolean>;

interface RemovalRow extends Removal {
  workspace_id: string;
  state: unknown;
  hidden_id: string | null;
}

export const removals = defineTable<RemovalRow>()({
  name: 'removals',
  columns: [...Removal.keyof().options, 'workspace_id', 'state', 'hidden_id'],
  announce: (row) => ({ type: 'removal.updated', data: Removal.parse(row) }),
  announceDeletion: ({ id }) => ({ type: 'removal.finished', data: { id } }),
});

function jobOf({ kind }: Pick<Removal, 'kind'>): JobKind<{ id: string }> {
  return defineJob(`remove_${kind}`, { concurrency: 1, maxAttempts: Infinity });
}

/** Takes the first step in this write, and leaves any more to the job. Resolves to null if there are none. */
export async function startRemoval<State>(
  write: Write,
  plan: RemovalPlan<State>,
  { label, state }: Start<State>,
  jobDelayMs = 0,
): Promise<Removal | null> {
  const { done, next } = await plan.step(write, state);
  if (!next) return null;
  const [id, workspace_id] = [newId(), write.workspace.id];
  const hidden_id = (await plan.hide?.(write, next)) ?? null;
  if (hidden_id) write.setHidden(hidden_id, true);
  const [left] = await write.query<{ count: number }>(
    sql`select count(*) from ${plan.remaining(next, workspace_id)}`,
  );
  const progress = { kind: plan.kind, label, done, total: done + (left?.count ?? 0) };
  write.enqueue(jobOf(plan), { id }, { at: write.now + jobDelayMs });
  return write.insert(removals, { id, seq: 0, workspace_id, ...progress, state: next, hidden_id });
}

async function nextStep<State>(write: Write, plan: RemovalPlan<State>, id: string): Promise<Removal | null> {
  const removal = await write.get(removals, id);
  if (!removal) return null;
  const { done, next } = await plan.step(write, removal.state as State);
  if (next)
    return write.update(removals, removal, {
      state: next,
      done: Math.min(removal.done + done, removal.total),
    });
  if (removal.hidden_id) write.setHidden(removal.hidden_id, false);
  write.delete(removals, removal);
  return null;
}

async function commitStep(
  { writes }: Context,
  workspaceId: string,
  step: (write: Write) => Promise<Removal | null>,
): Promise<Removal | null> {
  const started = performance.now();
  const unfinished = await writes.run(workspaceId, step, { alone: true });
  // The embedded database has one connection. With no pause, each query of another call would wait out a step.
  if (unfinished) await sleep(Math.min(performance.now() - started, LONGEST_PAUSE_MS));
  return unfinished;
}

/** Runs the plan's job. Call this or `remover` once for each plan, as its feature is installed. */
export function finishRemovals<State>(context: Context, plan: RemovalPlan<State>): void {
  context.jobs.handle(jobOf(plan), async ({ workspaceId, payload }) => {
    await commitStep(context, workspaceId, async (write) => {
      const unfinished = await nextStep(write, plan, payload.id);
      if (unfinished) write.enqueue(jobOf(plan), payload);
      return unfinished;
    });
  });
}

export function remover<State>(context: Context, plan: RemovalPlan<State>): Remover<State> {
  finishRemovals(context, plan);
  return async (workspaceId, begin) => {
    const deadline = performance.now() + IN_CALL.ms;
    const removal = await commitStep(context, workspaceId, async (write) =>
      startRemoval(write, plan, await begin(write), IN_CALL.ms),
    );
    if (!removal) return true;
    for (let steps = 1; steps < IN_CALL.mostSteps; steps++) {
      if (steps >= IN_CALL.fewestSteps && performance.now() > deadline) break;
      if (!(await commitStep(context, workspaceId, (write) => nextStep(write, plan, removal.id))))
        return true;
    }
    return false;
  };
}
