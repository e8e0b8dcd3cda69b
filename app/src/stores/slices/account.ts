// Who is signed in, and where. The token stays outside the store.
import type { OwnMember, Workspace } from '@team-inbox/contract';

export interface Profile {
  email: string;
  me: OwnMember | null;
  workspace: Workspace | null;
}

export type OnboardingStep = 'channel' | 'invite';

export interface AccountSlice extends Profile {
  /** What is left of Onboarding once there is a workspace. It is saved with the profile. */
  onboardingStep: OnboardingStep | null;
  accountStatus: 'loading' | 'signed_out' | 'newcomer' | 'member';
  signedOutReason: 'expired' | 'removed' | null;
  serverUrl: string;
  /** Rises whenever the records are thrown away, so that answers asked for earlier are too. */
  epoch: number;
}

export const signedOutAccount: Omit<AccountSlice, 'serverUrl' | 'epoch'> = {
  accountStatus: 'signed_out',
  signedOutReason: null,
  onboardingStep: null,
  email: '',
  me: null,
  workspace: null,
};
