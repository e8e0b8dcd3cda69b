// Remembers the server's address, the preferences and the profile, so that a launch needs no network.
import type { AppState } from '../stores/state';
import type { Context } from './context';

const DEVICE = 'device';
const DEVICE_KEYS = ['serverUrl', 'preferences'] as const;
const PROFILE_KEYS = ['email', 'me', 'workspace', 'onboardingStep'] as const;

/** By the token's tail, since two browser tabs can hold tokens of different people. */
const profileScope = (token: string) => `profile ${token.slice(-6)}`;

async function read({ platform }: Context, scope: string): Promise<object> {
  const rows = await platform.storage.own.read(scope);
  return Object.fromEntries([...rows].map(([key, text]) => [key, JSON.parse(text)]));
}

export function readSettings(
  context: Context,
): Promise<Partial<Pick<AppState, (typeof DEVICE_KEYS)[number]>>> {
  return read(context, DEVICE);
}

export function readProfile(
  context: Context,
  token: string,
): Promise<Partial<Pick<AppState, (typeof PROFILE_KEYS)[number]>>> {
  return read(context, profileScope(token));
}

export function forgetProfile({ platform }: Context, token: string): Promise<void> {
  return platform.storage.own.wipe(profileScope(token));
}

export function keepSettings({ store, auth, platform, faults }: Context): void {
  function save(scope: string, keys: readonly (keyof AppState)[], state: AppState): void {
    const rows = new Map(keys.map((key) => [key, JSON.stringify(state[key])]));
    platform.storage.own.write(scope, rows).catch(faults.emit);
  }
  // Or a member who is incognito in one browser tab would send read receipts from another.
  let fromOtherTab: AppState['preferences'] | undefined;
  platform.storage.otherTabs?.onWrite((scope, key, row) => {
    if (scope !== DEVICE || key !== 'preferences' || row === null) return;
    fromOtherTab = JSON.parse(row);
    store.setState({ preferences: fromOtherTab });
  });
  store.subscribe((state, previous) => {
    const changed = (key: keyof AppState) => state[key] !== previous[key] && state[key] !== fromOtherTab;
    if (DEVICE_KEYS.some(changed)) save(DEVICE, DEVICE_KEYS.filter(changed), state);
    if (auth.token && PROFILE_KEYS.some(changed)) save(profileScope(auth.token), PROFILE_KEYS, state);
  });
}
