// Remembers the server's address, the profile and the preferences, so that a launch needs no network.
import type { AppState } from '../stores/state';
import type { Context } from './context';

const SCOPE = 'device';
const KEYS = ['serverUrl', 'preferences', 'email', 'me', 'workspace'] as const;

export type Settings = Partial<Pick<AppState, (typeof KEYS)[number]>>;

export async function readSettings({ platform }: Context): Promise<Settings> {
  const rows = await platform.storage.own.read(SCOPE);
  return Object.fromEntries([...rows].map(([key, text]) => [key, JSON.parse(text)]));
}

export function keepSettings({ store, platform, faults }: Context): void {
  store.subscribe((state, previous) => {
    const changed = KEYS.filter((key) => state[key] !== previous[key]);
    if (changed.length === 0) return;
    const rows = new Map(changed.map((key) => [key, JSON.stringify(state[key])]));
    platform.storage.own.write(SCOPE, rows).catch(faults.emit);
  });
}

export function forgetSavedProfile({ platform }: Context): Promise<void> {
  return platform.storage.own.write(SCOPE, new Map([['me', null]]));
}
