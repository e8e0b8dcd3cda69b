// Work that grows with the data goes in small commits, so that it holds up nobody. The call that asks for it takes
// the first steps, and a job takes the rest, also after a kill.
import { setTimeout as sleep } from 'node:timers/promises';
import { Removal } from '@team-inbox/contract';
import type { Context } from '../context';
import { type Sql, sql } from '../database/reader';
import { newId } from '../ids';
import { defineTable } from '../schema/table';
import type { Write } from '../writes/write';
import { defineJob } from './job';

/** The call stops at whichever comes first, and the job starts after that time. */
const IN_CALL = { steps: 15, ms: 5000 };
const LONGEST_PAUSE_MS = 500;

/** `next` is null when nothing is left. */
export interface Progress<State> {
  done: number;
  next: State | null;
}

/** A state is stored as JSON between steps. Each step has a write `alone`, and what it names may be gone by then. */
export interface RemovalPlan<State> {
  kind: Removal['kind'];
  step(write: Write, state: State): Promise<Progress<State>>;
  /** The rows that are left, in the units of `done`. It follows `from`. */
  remaining(state: State, workspaceId: string): Sql;
  /** Takes the record out of use, when one step was not enough to delete it. Returns its id, for `isNotHidden`. */
  hide?(write: Write, state: State): Promise<string>;
}

/** `begin` checks the request and does what must hold at once. Resolves to whether the rest is finished too. */
export type Remover<State> = (
  workspaceId: string,
  begin: (write: Write) => Promise<{ label: string; state: State }>,
) => Promise<boolean>;

interface RemovalRow extends Removal {
  workspace_id: string;
  state: unknown;
  hidden_id: string | null;
}

export const removals = defineTable<RemovalRow>({
  name: 'removals',
  columns: [...Removal.keyof().options, 'workspace_id', 'state', 'hidden_id'],
  announce: (row) => ({ type: 'removal.updated', data: Removal.parse(row) }),
  announceDeletion: ({ id }) => ({ type: 'removal.finished', data: { id } }),
});

/** Call it once for a plan, as its feature is installed. */
export function remover<State>({ writes, jobs }: Context, plan: RemovalPlan<State>): Remover<State> {
  const { kind } = plan;
  const job = defineJob<{ id: string }>(`remove_${kind}`, { concurrency: 1, maxAttempts: Infinity });

  /** Each of these three resolves to the removal's id while more is left. */
  async function firstStep(write: Write, label: string, state: State): Promise<string | null> {
    const { done, next } = await plan.step(write, state);
    if (!next) return null;
    const [id, workspace_id] = [newId(), write.workspace.id];
    const hidden_id = (await plan.hide?.(write, next)) ?? null;
    const [left] = await write.query<{ count: number }>(
      sql`select count(*) from ${plan.remaining(next, workspace_id)}`,
    );
    const total = done + (left?.count ?? 0);
    write.insert(removals, { id, seq: 0, workspace_id, kind, label, done, total, state: next, hidden_id });
    write.enqueue(job, { id }, { at: write.now + IN_CALL.ms });
    return id;
  }

  async function nextStep(write: Write, id: string): Promise<string | null> {
    const removal = await write.get(removals, id);
    if (!removal) return null;
    const { done, next } = await plan.step(write, removal.state as State);
    if (next)
      write.update(removals, removal, { state: next, done: Math.min(removal.done + done, removal.total) });
    else write.delete(removals, removal);
    return next ? id : null;
  }

  async function commitStep(
    workspaceId: string,
    step: (write: Write) => Promise<string | null>,
  ): Promise<string | null> {
    const started = performance.now();
    const unfinished = await writes.run(workspaceId, step, { alone: true });
    // The embedded database has one connection. With no pause, each query of another call would wait out a step.
    if (unfinished) await sleep(Math.min(performance.now() - started, LONGEST_PAUSE_MS));
    return unfinished;
  }

  jobs.handle(job, async ({ workspaceId, payload }) => {
    await commitStep(workspaceId, async (write) => {
      const unfinished = await nextStep(write, payload.id);
      if (unfinished) write.enqueue(job, payload);
      return unfinished;
    });
  });

  return async (workspaceId, begin) => {
    const deadline = performance.now() + IN_CALL.ms;
    const id = await commitStep(workspaceId, async (write) => {
      const { label, state } = await begin(write);
      return firstStep(write, label, state);
    });
    if (!id) return true;
    for (let steps = 1; steps < IN_CALL.steps && performance.now() < deadline; steps++) {
      if (!(await commitStep(workspaceId, (write) => nextStep(write, id)))) return true;
    }
    return false;
  };
}
