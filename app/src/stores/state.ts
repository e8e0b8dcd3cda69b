// The store's shape: one slice per domain.
import { type AccountSlice, signedOutAccount } from './slices/account';
import { type ConnectionSlice, idleConnection } from './slices/connection';
import { type DeviceSlice, defaultDevice } from './slices/device';
import { type DirectorySlice, emptyDirectory } from './slices/directory';
import { emptyInbox, type InboxSlice } from './slices/inbox';
import { emptyOutbox, type OutboxSlice } from './slices/outbox';
import { emptyThreads, type ThreadsSlice } from './slices/threads';

/** What belongs to one membership, and goes when it does. */
export type WorkspaceState = ConnectionSlice & DirectorySlice & InboxSlice & ThreadsSlice & OutboxSlice;
export type AppState = AccountSlice & DeviceSlice & WorkspaceState;

export const emptyWorkspaceState: WorkspaceState = {
  ...idleConnection,
  ...emptyDirectory,
  ...emptyInbox,
  ...emptyThreads,
  ...emptyOutbox,
};

export const initialState: AppState = {
  ...signedOutAccount,
  ...defaultDevice,
  ...emptyWorkspaceState,
  accountStatus: 'loading',
  serverUrl: '',
  epoch: 0,
};
