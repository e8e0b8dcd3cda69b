// Who is signed in, and where. The token stays outside the store.
import type { OwnMember, Workspace } from '@team-inbox/contract';

export interface Profile {
  email: string;
  me: OwnMember | null;
  workspace: Workspace | null;
}

export interface AccountSlice extends Profile {
  accountStatus: 'loading' | 'signed_out' | 'newcomer' | 'member';
  signedOutReason: 'expired' | 'removed' | null;
  serverUrl: string;
  /** Rises whenever the records are thrown away, so that answers asked for earlier are too. */
  epoch: number;
}

export const signedOutAccount: Omit<AccountSlice, 'serverUrl' | 'epoch'> = {
  accountStatus: 'signed_out',
  signedOutReason: null,
  email: '',
  me: null,
  workspace: null,
};
