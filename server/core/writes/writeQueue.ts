// The one write path. Requests that arrive while a workspace is writing share its next commit, in arrival order.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type pg from 'pg';
import type { Bus } from '../bus';
import type { Clock } from '../clock';
import type { RowLayouts } from '../database/binaryRows';
import { Reader } from '../database/reader';
import { onOneConnection, sendTogether } from '../database/transaction';
import { Refusal } from '../errors';
import type { Commit } from '../eventLog';
import { Overlap } from './overlap';
import { WorkspaceLocks, WrongGuess } from './workspaceLocks';
import { Write } from './write';

/**
 * Decides many requests of one kind with a fixed number of statements. One result each, in order. A result may
 * leave after the next write has begun, so it may be a row of the roster, which is copied, but must hold none.
 */
export type Batch<Input, Output> = (write: Write, inputs: Input[]) => Promise<(Output | Refusal)[]>;
export type Step = (write: Write) => void | Promise<void>;
/** `moreFollow` says that another commit was already waiting. */
type CommitListener = (commit: Commit, moreFollow: boolean) => void;

interface Request {
  batch: Batch<never, unknown>;
  input: unknown;
  alone: boolean;
  resolve(output: unknown): void;
  reject(error: unknown): void;
}

const MAX_PER_COMMIT = 500;
const MAX_WAITING = 20_000;

async function runWork(write: Write, works: ((write: Write) => unknown)[]): Promise<unknown[]> {
  const results: unknown[] = [];
  for (const work of works) {
    const changesBefore = write.changeCount;
    try {
      results.push(await work(write));
    } catch (error) {
      if (!(error instanceof Refusal) || write.changeCount !== changesBefore) throw error;
      results.push(error);
    }
  }
  return results;
}

async function decide(write: Write, requests: Request[]): Promise<unknown[]> {
  const results: unknown[] = [];
  while (results.length < requests.length) {
    const rest = requests.slice(results.length);
    const { batch } = rest[0] as Request;
    const end = rest.findIndex((request) => request.batch !== batch);
    const inputs = (end < 0 ? rest : rest.slice(0, end)).map((request) => request.input as never);
    const outputs = await batch(write, inputs);
    results.push(...inputs.map((_, index) => outputs[index]));
  }
  return results;
}

/** The next write may change the roster's rows before this one's answers have left. */
function apartFromRoster({ workspace, members, channels }: Write, result: unknown): unknown {
  const id = (result as { id?: string } | null | undefined)?.id ?? '';
  const row = [workspace, members.get(id), channels.get(id)].find((held) => held === result);
  return row ? { ...row } : result;
}

export class WriteQueue {
  private readonly waiting = new Map<string, Request[]>();
  private readonly draining = new Set<Promise<void>>();
  private readonly locks = new WorkspaceLocks();
  private readonly firstSteps: Step[] = [];
  private readonly lastSteps: Step[] = [];
  private readonly commitListeners: CommitListener[] = [];

  constructor(
    private readonly pool: pg.Pool,
    private readonly layouts: RowLayouts,
    private readonly clock: Clock,
    private readonly bus: Bus,
    private readonly onJobsAdded: () => void,
  ) {}

  /** Each runs in every write, in order, before or after its requests. */
  addSteps({ first = [], last = [] }: { first?: Step[]; last?: Step[] }): void {
    this.firstSteps.push(...first);
    this.lastSteps.push(...last);
  }

  onCommit(listener: CommitListener): void {
    this.commitListeners.push(listener);
  }

  /** `work` may run twice, so it must have no effect outside the write. `alone` gives it a commit of its own. */
  run<Output>(
    workspaceId: string,
    work: (write: Write) => Output | Promise<Output>,
    { alone = false } = {},
  ): Promise<Output> {
    return this.add(workspaceId, runWork, work, alone) as Promise<Output>;
  }

  batch<Input, Output>(workspaceId: string, batch: Batch<Input, Output>, input: Input): Promise<Output> {
    return this.add(workspaceId, batch, input, false) as Promise<Output>;
  }

  async idle(): Promise<void> {
    while (this.draining.size > 0) await Promise.all(this.draining);
  }

  private add(
    workspaceId: string,
    batch: Request['batch'],
    input: unknown,
    alone: boolean,
  ): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const queue = this.waiting.get(workspaceId) ?? [];
      if (queue.length >= MAX_WAITING)
        throw new Refusal(503, 'busy', 'The server is busy. Try again shortly.');
      queue.push({ batch, input, alone, resolve, reject });
      if (this.waiting.has(workspaceId)) return;
      this.waiting.set(workspaceId, queue);
      const drained = this.drain(workspaceId, queue).finally(() => this.draining.delete(drained));
      this.draining.add(drained);
    });
  }

  private async drain(workspaceId: string, queue: Request[]): Promise<void> {
    const overlap = new Overlap();
    let answers: 'held' | 'released' = 'released';
    do {
      // Lets the last commit's answers leave, and requests already read from the network join in.
      if (answers === 'released') await nextTurn();
      const firstAlone = queue.findIndex((request) => request.alone);
      const together = firstAlone < 0 ? queue.length : Math.max(firstAlone, 1);
      const requests = queue.splice(
        0,
        Math.min(together, overlap.nextBatchSize(queue.length), MAX_PER_COMMIT),
      );
      await this.settle(workspaceId, requests, overlap);
      answers = overlap.holdOrRelease(requests.length, queue.length > 0);
    } while (queue.length > 0);
    this.waiting.delete(workspaceId);
  }

  private async settle(workspaceId: string, requests: Request[], overlap: Overlap): Promise<void> {
    const progress = { isSafeToRerun: false };
    try {
      const results = await this.commit(workspaceId, requests, progress, overlap);
      for (const [index, request] of requests.entries()) {
        const result = results[index];
        overlap.add(() => (result instanceof Refusal ? request.reject(result) : request.resolve(result)));
      }
    } catch (error) {
      overlap.release();
      if (error instanceof WrongGuess) return this.settle(workspaceId, requests, overlap);
      // Only a failure that is known to have changed nothing is safe to run again.
      if (progress.isSafeToRerun && requests.length > 1) {
        for (const request of requests) {
          await this.settle(workspaceId, [request], overlap);
          overlap.release();
        }
      } else {
        for (const request of requests) request.reject(error);
      }
    }
  }

  private async commit(
    workspaceId: string,
    requests: Request[],
    progress: { isSafeToRerun: boolean },
    overlap: Overlap,
  ): Promise<unknown[]> {
    const { write, results, commit } = await onOneConnection(this.pool, async (client) => {
      sendTogether(client);
      const lock = await this.locks.take(client, workspaceId);
      const write = new Write(new Reader(client), this.clock.now(), lock.roster, lock.counters, this.layouts);
      let results: unknown[];
      try {
        for (const step of this.firstSteps) await step(write);
        results = await decide(write, requests);
        sendTogether(client);
        for (const step of this.lastSteps) await step(write);
      } finally {
        await lock.confirmed;
        progress.isSafeToRerun = true;
        // If one of these failed, later queries said only that the transaction was aborted.
        await write.postponedAnswers();
      }
      await write.finishPostponed();
      const sealing = write.seal(this.bus);
      overlap.release();
      // By the next turn the save has either failed or left, and the commit can follow without waiting for it.
      await Promise.race([sealing, nextTurn()]);
      progress.isSafeToRerun = false;
      const committing = client.query('commit').then(({ command }) => {
        // A save that the database refuses turns the commit into a rollback.
        progress.isSafeToRerun = command === 'ROLLBACK';
      });
      await Promise.allSettled([sealing, committing]);
      const [commit] = await Promise.all([sealing, committing]);
      this.locks.remember(lock, write.counters);
      return { write, results, commit };
    });
    for (const notice of write.notices) this.bus.deliver(notice);
    const moreFollow = Boolean(this.waiting.get(workspaceId)?.length);
    if (commit) for (const listener of this.commitListeners) overlap.add(() => listener(commit, moreFollow));
    if (write.hasJobs) this.onJobsAdded();
    return results.map((result) => apartFromRoster(write, result));
  }
}
