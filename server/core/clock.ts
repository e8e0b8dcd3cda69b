// The time is handed in, so that tests can move it.

export interface Clock {
  now(): number;
}

/** WhatsApp gives its times in whole seconds. */
export const TIME_GRAIN_MS = 1000;

export function iso(time: number): string {
  return new Date(time).toISOString();
}

/** ISO times of one format sort as text. */
export function later(a: string | null, b: string): string {
  return a !== null && a > b ? a : b;
}

export function earliest(times: Iterable<string | null | undefined>): string | null {
  let first: string | null = null;
  for (const time of times) if (time && (first === null || time < first)) first = time;
  return first;
}

export function shifted(time: string, byMs: number): string {
  return iso(Date.parse(time) + byMs);
}
