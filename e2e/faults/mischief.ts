// The faults that both halves of the suite cause between kills.
// `npm run faults` sets KILLS for the long run. SEED changes the choices, though not the timing.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@team-inbox/contract';
import { vi } from 'vitest';
import { SEED } from './site';

export const killsEach = Math.ceil(Number(process.env.KILLS ?? 2) / 2);
export const isLong = killsEach > 1;
export const limits = { timeout: (4 + killsEach) * MINUTE };
export const PAUSE_MS = isLong ? 200 : 100;
const THROTTLED = { code: 130429 };

export async function unsettle({ meta, front, random }) {
  meta.failNext('drop');
  meta.failNext(THROTTLED);
  await sleep(300 + random() * 700);
  front.cutSockets();
  await sleep(500 + random() * 1000);
}

/** Resolves once the provider is sitting on a send. */
export async function hangOneSend({ meta }) {
  meta.clearFaults();
  meta.failNext('hang');
  const sends = meta.callsOf('send').length;
  await vi.waitUntil(() => meta.callsOf('send').length > sends, 90_000);
}

export const report = (name, totals) =>
  isLong && console.log(name, { seed: SEED, kills: killsEach, ...totals });
