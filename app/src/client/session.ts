// Opens and closes one membership's cache, outbox, drafts and socket together.
import type { AccountSlice, Profile } from '../stores/slices/account';
import { emptyWorkspaceState } from '../stores/state';
import { type Cache, openCache } from './cache';
import type { Context } from './context';
import type { Drafts } from './drafts';
import type { Outbox } from './outbox';
import type { Sync } from './sync';
import { noteMemberships, scopeOf } from './unsent';

export interface Session {
  open(profile: Profile): Promise<void>;
  /** Stops all work and empties the store, leaving what is saved. */
  close(account: Partial<AccountSlice>): void;
  /** Saves now, as the app may be about to be killed. */
  flush(): Promise<void>;
}

export function createSession(
  context: Context,
  parts: { sync: Sync; outbox: Outbox; drafts: Drafts },
): Session {
  const { store, faults } = context;
  const { sync, outbox, drafts } = parts;
  let cache: Cache | null = null;

  function close(account: Partial<AccountSlice>): void {
    sync.stop();
    outbox.close();
    drafts.close();
    cache?.stop();
    cache = null;
    store.setState(({ epoch }) => ({ ...emptyWorkspaceState, ...account, epoch: epoch + 1 }));
  }

  return {
    close,

    async open(profile) {
      if (!profile.me) return close({ ...profile, accountStatus: 'newcomer', signedOutReason: null });
      const memberId = profile.me.id;
      noteMemberships(context, profile.email, [memberId]).catch(faults.emit);
      const opened = await openCache(context, scopeOf(context, 'cache', memberId));
      close({ ...opened.restored, ...profile });
      cache = opened;
      await drafts.open(scopeOf(context, 'drafts', memberId));
      await outbox.open(scopeOf(context, 'outbox', memberId));
      if (cache !== opened) return;
      cache.follow();
      sync.start();
      store.setState({ accountStatus: 'member', signedOutReason: null });
    },

    async flush() {
      drafts.flush();
      await cache?.flush();
    },
  };
}
