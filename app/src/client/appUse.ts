// Tells the server each time the app comes to the front, which ends "Not responding" and "E-mail only".
import { api } from '@team-inbox/contract';
import type { Context } from './context';

export function reportAppUse({ store, call }: Context): void {
  let owed = true;
  store.subscribe((state, previous) => {
    const hasReturned = state.inFront && !previous.inFront;
    if (hasReturned || state.epoch !== previous.epoch) owed = true;
    const mayTry = hasReturned || state.syncCount > previous.syncCount;
    if (!owed || !mayTry || !state.inFront || !state.me) return;
    owed = false;
    call(api.markActive).catch(() => {
      // The next connection tries again.
      owed = true;
    });
  });
}
