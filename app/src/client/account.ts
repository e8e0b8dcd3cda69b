// Signing in and out, and what a refused token does.
import { api, type CallInput, type LeavingChoice, type Workspace } from '@team-inbox/contract';
import { ApiError } from '../api/errors';
import { type Profile, signedOutAccount } from '../stores/slices/account';
import type { Context } from './context';
import type { Session } from './session';
import { forgetProfile, keepSettings, readProfile, readSettings } from './settings';
import type { TokenEnding } from './tokenEnding';
import { countUnsent, noteMemberships, readMemberships, wipeMembership, wipePerson } from './unsent';

const TOKEN = 'token';

export interface Account {
  restore(): Promise<void>;
  setServerUrl(url: string): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  createWorkspace(body: CallInput<typeof api.createWorkspace>['body']): Promise<Workspace>;
  switchWorkspace(workspaceId: string): Promise<void>;
  /** Leaves what is unsent in the person's other workspaces. */
  deleteWorkspace(name: string): Promise<void>;
  /** How many drafts and unsent messages signing out would lose. */
  countUnsent(): Promise<number>;
  /** Wipes the cache, and the outbox and drafts of all this person's workspaces. Works offline too. */
  /** `choice` is for the waiting chats, if this is the last device. */
  signOut(choice?: LeavingChoice): Promise<void>;
  refresh(): Promise<void>;
}

/** People type "inbox.example.com", or paste the address of a page of the web app. */
export function cleanServerUrl(typed: string): string {
  const [, scheme = 'https', rest = ''] = /^(?:(https?):\/\/)?(.*)$/is.exec(typed.trim()) ?? [];
  const address = rest.replace(/(?<=[^/])\/app(\/.*)?$|[?#].*$/, '').replace(/\/+$/, '');
  return address && `${scheme.toLowerCase()}://${address}`;
}

export function createAccount(context: Context, session: Session, ending: TokenEnding): Account {
  const { store, call, auth, platform, faults } = context;
  const { secrets, cache } = platform.storage;
  /** While a token is given up on purpose, its refusal means nothing. */
  let exchanging = false;

  async function fetchProfile(): Promise<Profile> {
    const { email, member, workspace } = await call(api.me);
    return { email, me: member, workspace };
  }

  async function adopt(token: string): Promise<void> {
    auth.token = token;
    await secrets.write(TOKEN, token);
    await session.open(await fetchProfile());
  }

  /** The old membership stops first, so that its outbox never goes out under the new token. */
  async function changeTo(token: string): Promise<void> {
    const old = auth.token;
    auth.token = null;
    session.close({ accountStatus: 'loading', onboardingStep: null });
    try {
      if (old) await forgetProfile(context, old);
      await adopt(token);
    } finally {
      if (store.getState().accountStatus === 'loading') store.setState(signedOutAccount);
    }
  }

  async function leave(reason: 'expired' | 'removed' | null): Promise<void> {
    const { me } = store.getState();
    const { token } = auth;
    auth.token = null;
    session.close({ ...signedOutAccount, signedOutReason: reason });
    if ((await secrets.read(TOKEN)) === token) await secrets.write(TOKEN, null);
    if (token) await forgetProfile(context, token);
    if (me && reason !== 'expired') await wipeMembership(context, me.id);
    await cache.wipe().catch(faults.emit);
  }

  async function endSession(choice?: LeavingChoice): Promise<void> {
    await Promise.all([
      ending.add({ serverUrl: store.getState().serverUrl, token: auth.token, choice }),
      leave(null),
    ]);
    store.setState(({ preferences }) => ({ preferences: { ...preferences, incognito: false } }));
  }

  async function onUnauthorized(code: string): Promise<void> {
    const refused = auth.token;
    const saved = await secrets.read(TOKEN);
    if (exchanging || auth.token !== refused) return;
    // Another browser tab has switched workspace or signed in afresh.
    if (saved && saved !== refused) await changeTo(saved);
    else await leave(code === 'member_removed' ? 'removed' : 'expired');
  }
  context.unauthorized.listen((code) => void onUnauthorized(code).catch(faults.emit));
  // Another tab may have signed out with no connection, so the server's refusal cannot be waited for.
  platform.storage.otherTabs?.onSecretRemoved(TOKEN, () => {
    if (auth.token) leave('expired').catch(faults.emit);
  });

  async function refresh(): Promise<void> {
    const profile = await fetchProfile();
    if (profile.me && profile.me.id === store.getState().me?.id) store.setState(profile);
    else await session.open(profile);
  }

  async function noteAllMemberships(email: string): Promise<void> {
    const { items } = await call(api.listWorkspaces);
    await noteMemberships(
      context,
      email,
      items.map(({ member_id }) => member_id),
    );
  }

  async function restore(): Promise<void> {
    const [settings, token] = await Promise.all([readSettings(context), secrets.read(TOKEN)]);
    store.setState((state) => ({
      serverUrl: settings.serverUrl || state.serverUrl,
      preferences: { ...state.preferences, ...settings.preferences },
    }));
    keepSettings(context);
    void ending.resume();
    if (!token) {
      store.setState(signedOutAccount);
      cache.wipe().catch(faults.emit);
      return;
    }
    const { email = '', me, workspace, onboardingStep = null } = await readProfile(context, token);
    store.setState({ onboardingStep });
    auth.token = token;
    // A newcomer may have a workspace by now.
    if (!me || !workspace) return session.open(await fetchProfile());
    // 0.1.0 did not note which memberships have drafts here. Offline, only this one becomes known.
    if ((await readMemberships(context, email)).length === 0) noteAllMemberships(email).catch(() => {});
    await session.open({ email, me, workspace });
  }

  async function switchWorkspace(workspace_id: string): Promise<void> {
    await session.flush();
    exchanging = true;
    try {
      const { token } = await call(api.switchWorkspace, { body: { workspace_id } });
      await changeTo(token);
    } finally {
      exchanging = false;
    }
  }

  return {
    refresh,
    switchWorkspace,

    async restore() {
      try {
        await restore();
      } catch (error) {
        if (!(error instanceof ApiError)) faults.emit(error);
        if (store.getState().accountStatus === 'loading') store.setState({ accountStatus: 'signed_out' });
      }
    },

    async setServerUrl(url) {
      const serverUrl = cleanServerUrl(url);
      if (serverUrl === store.getState().serverUrl) return;
      // A token is never shown to a server other than the one that gave it.
      auth.token = null;
      await secrets.write(TOKEN, null);
      store.setState({ serverUrl });
    },

    async requestCode(email) {
      auth.token = null;
      await call(api.requestCode, { body: { email } });
    },

    async verifyCode(email, code) {
      // The code works once, so after a drop just past it, trying again only fetches the profile.
      await adopt(auth.token ?? (await call(api.verifyCode, { body: { email, code } })).token);
    },

    async createWorkspace(body) {
      const workspace = await call(api.createWorkspace, { body });
      // A token binds once, so someone who already has a workspace gets another token for this one.
      await (store.getState().me ? switchWorkspace(workspace.id) : refresh());
      // After a lost answer, the name may have been changed before the second try.
      const { name } = body;
      return workspace.name === name ? workspace : call(api.renameWorkspace, { body: { name } });
    },

    async deleteWorkspace(name) {
      exchanging = true;
      try {
        await call(api.deleteWorkspace, { body: { name } });
        await endSession();
      } finally {
        exchanging = false;
      }
      await ending.resume();
    },

    async countUnsent() {
      await session.flush();
      return countUnsent(context, store.getState().email);
    },

    async signOut(choice) {
      const { email } = store.getState();
      await endSession(choice);
      await wipePerson(context, email);
      await ending.resume();
    },
  };
}
