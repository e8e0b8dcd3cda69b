// A port that stays free until a test's server listens on it, and while that server restarts.
import { randomInt } from 'node:crypto';
import { checkPort } from '../../server/cli/running';

/** Below the range from which the system gives out ports, and apart for each test worker. */
export function freePort(): Promise<number> {
  const first = 10_000 + (Number(process.env.VITEST_POOL_ID ?? 0) % 40) * 500;
  return checkPort('127.0.0.1', randomInt(first, first + 500), '').catch(freePort);
}
