// One fault, such as a database that is down, fails every request and timer. It is logged once a minute.
import { MINUTE } from '@team-inbox/contract';
import type { FastifyLogFn } from 'fastify';
import { LRUCache } from 'lru-cache';

type LogHook = (this: unknown, line: Parameters<FastifyLogFn>, write: FastifyLogFn, level: number) => void;

/** A line's `repeats` counts those with its error that were left out since the last. */
export function quietRepeats(): LogHook {
  const faults = new LRUCache<string, { loggedAt: number; repeats: number }>({ max: 200 });
  return function (line, write, level) {
    const [fields, message] = line;
    const { err } = Object(fields) as { err?: unknown };
    if (!(err instanceof Error)) return write.apply(this, line);
    const key = `${level} ${(err as NodeJS.ErrnoException).code} ${err.message}`;
    const known = faults.get(key);
    if (known && performance.now() - known.loggedAt < MINUTE) {
      known.repeats += 1;
      return;
    }
    faults.set(key, { loggedAt: performance.now(), repeats: 0 });
    write.call(this, { ...Object(fields), repeats: known?.repeats || undefined }, message);
  };
}
