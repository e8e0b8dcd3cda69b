// A side effect is a row, written in the transaction that causes it and run by the job loop.
import { type Sql, sql } from '../database/reader';

export interface JobKind<Payload> {
  kind: string;
  /** Each kind has its own slots, so a slow service holds up nothing else. */
  concurrency: number;
  /** A job whose handler still throws after this many tries is dropped and logged. */
  maxAttempts: number;
  /** Waits for the loop's next look instead of waking it, so that those of many commits start together. */
  unhurried: boolean;
  /** Only carries the type. */
  payload?: Payload;
}

export interface Job<Payload> {
  workspaceId: string;
  payload: Payload;
  /** From 1. */
  attempt: number;
}

/** A job can run again after a crash, so a handler must be safe to repeat. Throwing retries it with backoff. */
export type JobHandler<Payload> = (job: Job<Payload>) => Promise<void>;

export interface NewJob {
  kind: string;
  payload: unknown;
  lane: string | undefined;
  run_at: string;
}

export function defineJob<Payload>(
  kind: string,
  { concurrency = 8, maxAttempts = 8, unhurried = false } = {},
): JobKind<Payload> {
  return { kind, concurrency, maxAttempts, unhurried };
}

export function insertJobs(workspaceId: string, jobs: NewJob[]): Sql {
  return sql`insert into jobs (workspace_id, kind, lane, payload, run_at)
    select ${workspaceId}::uuid, kind, lane, payload, run_at from json_populate_recordset(null::jobs, ${JSON.stringify(jobs)})`;
}
