// Claims due jobs and runs them. A claim moves the job's time forward by a lease, so a crash makes it due again.
import { MINUTE } from '@team-inbox/contract';
import type { FastifyBaseLogger } from 'fastify';
import { type Clock, iso } from '../clock';
import { type Reader, SKIP_DISK_SYNC, sql } from '../database/reader';
import type { JobHandler, JobKind } from './job';

interface Worker {
  kind: JobKind<unknown>;
  handler: JobHandler<never>;
  busy: number;
}

interface ClaimedJob {
  id: number;
  workspace_id: string;
  kind: string;
  payload: unknown;
  attempts: number;
}

const LEASE_MS = 30_000;
const MAX_BACKOFF_MS = 5 * MINUTE;

/** 1, 4, 16… seconds, as Meta asks. */
function backoffMs(attempts: number): number {
  return Math.min(1000 * 4 ** (attempts - 1), MAX_BACKOFF_MS);
}

export class JobLoop {
  private readonly workers = new Map<string, Worker>();
  private readonly running = new Map<number, Promise<void>>();
  /** Jobs that have ended here but not yet in the table: when to retry each, or null when it is done. */
  private readonly ended = new Map<number, string | null>();
  private claiming: Promise<void> | null = null;
  private wanted = false;
  private stopped = false;
  private awaitingIdle = 0;
  private renewedAt = 0;

  constructor(
    private readonly db: Reader,
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
  ) {}

  handle<Payload>(kind: JobKind<Payload>, handler: JobHandler<Payload>): void {
    this.workers.set(kind.kind, { kind, handler, busy: 0 });
  }

  wake(): void {
    this.wanted = true;
    this.claiming ??= this.claimWhileWanted();
  }

  /** Resolves once nothing is running and nothing is due. */
  async idle(): Promise<void> {
    this.awaitingIdle += 1;
    this.wake();
    while (this.claiming || this.running.size > 0)
      await Promise.all([this.claiming, ...this.running.values()]);
    this.awaitingIdle -= 1;
  }

  stop(): Promise<void> {
    this.stopped = true;
    return this.idle();
  }

  private async claimWhileWanted(): Promise<void> {
    while (this.wanted) {
      this.wanted = false;
      try {
        await this.saveEnded();
        await this.renewLeases();
        if (!this.stopped) for (const job of await this.claim()) this.start(job);
      } catch (err) {
        this.log.error({ err }, 'Could not claim jobs');
      }
    }
    this.claiming = null;
  }

  private async saveEnded(): Promise<void> {
    const ended = [...this.ended];
    if (ended.length === 0) return;
    const retries = ended.filter(([, retryAt]) => retryAt !== null);
    await this.db.rows(sql`
      with done as (delete from jobs where id = any(${ended.filter(([, retryAt]) => !retryAt).map(([id]) => id)}))
      update jobs set run_at = retry.at
      from unnest(${retries.map(([id]) => id)}::bigint[], ${retries.map(([, at]) => at)}::timestamptz[]) retry(id, at)
      where jobs.id = retry.id`);
    for (const [id] of ended) this.ended.delete(id);
  }

  private async renewLeases(): Promise<void> {
    const now = this.clock.now();
    if (now - this.renewedAt < LEASE_MS / 3) return;
    if (this.running.size > 0) {
      await this.db.rows(
        sql`update jobs set run_at = ${iso(now + LEASE_MS)} where id = any(${[...this.running.keys()]})`,
      );
    }
    this.renewedAt = now;
  }

  private claim(): Promise<ClaimedJob[]> {
    const now = this.clock.now();
    const free = [...this.workers.values()].filter((worker) => worker.busy < worker.kind.concurrency);
    const kinds = free.map((worker) => worker.kind.kind);
    const slots = free.map((worker) => worker.kind.concurrency - worker.busy);
    return this.db.rows<ClaimedJob>(sql`
      update jobs set run_at = ${iso(now + LEASE_MS)}, attempts = attempts + 1
      where ${SKIP_DISK_SYNC} and id = any(array(
        select due.id from unnest(${kinds}::text[], ${slots}::int[]) free(kind, slots), lateral (
          select id from jobs job
          where job.kind = free.kind and job.run_at <= ${iso(now)}
            and job.id <> all(${[...this.running.keys(), ...this.ended.keys()]}::bigint[])
            and (job.lane is null or job.id = (select min(id) from jobs where lane = job.lane))
          order by job.run_at, job.id limit free.slots for update skip locked) due))
      returning id, workspace_id, kind, payload, attempts`);
  }

  private start(job: ClaimedJob): void {
    const worker = this.workers.get(job.kind) as Worker;
    worker.busy += 1;
    const run = this.attempt(worker, job).then((retryAt) => {
      const wasFull = worker.busy === worker.kind.concurrency;
      worker.busy -= 1;
      this.running.delete(job.id);
      this.ended.set(job.id, retryAt);
      if (!worker.kind.unhurried || wasFull || this.awaitingIdle > 0) this.wake();
    });
    this.running.set(job.id, run);
  }

  private async attempt({ handler, kind }: Worker, job: ClaimedJob): Promise<string | null> {
    try {
      await handler({ workspaceId: job.workspace_id, payload: job.payload as never, attempt: job.attempts });
      return null;
    } catch (err) {
      const givingUp = job.attempts >= kind.maxAttempts;
      this.log[givingUp ? 'error' : 'warn'](
        { err, job: job.kind, attempt: job.attempts, givingUp },
        'A job failed',
      );
      return givingUp ? null : iso(this.clock.now() + backoffMs(job.attempts));
    }
  }
}
