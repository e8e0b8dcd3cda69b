// The time is handed in, so that tests can move it.

export interface Clock {
  now(): number;
}

export function iso(time: number): string {
  return new Date(time).toISOString();
}

/** ISO times of one format sort as text. */
export function later(a: string | null, b: string): string {
  return a !== null && a > b ? a : b;
}
