// Ids are time-ordered, which keeps index inserts local and makes "newest first" a primary key scan.
import { v7 } from 'uuid';

export { v7 as newId };

/** Sorts with the ids made so long ago. Ids follow the machine's own time, not the clock that is handed in. */
export function idOfAge(ms: number): string {
  return v7({ msecs: Date.now() - ms });
}
