// The app's one data layer, on this device's storage and network, and the actions that screens call.
import type { InboxFilter } from '@team-inbox/contract';
import axios from 'axios';
import { AppState } from 'react-native';
import { defaultServerUrl, newId, watchNetwork } from '../api/network';
import { reportAppUse } from '../client/appUse';
import { type Client, createClient } from '../client/createClient';
import { socketsOf } from '../realtime/socket';
import { deviceStorage } from '../storage/deviceStorage';
import type { OnboardingStep } from '../stores/slices/account';
import type { Preferences } from '../stores/slices/device';
import { startPush } from './push';

export const client: Client = createClient({
  storage: deviceStorage,
  axios: axios.create(),
  openSocket: (url, on) => socketsOf(WebSocket)(url, on),
  newId,
  defaultServerUrl,
});

export const { store, account, chats, outbox, drafts, attention } = client;

let started: Promise<void> | undefined;

export function startClient(): Promise<void> {
  if (!started) {
    client.setInFront(AppState.currentState !== 'background');
    AppState.addEventListener('change', (state) => client.setInFront(state !== 'background'));
    watchNetwork(client.setHasNetwork);
    startPush(client);
    reportAppUse(client);
    started = account.restore();
  }
  return started;
}

export function setPreferences(change: Partial<Preferences>): void {
  store.setState(({ preferences }) => ({ preferences: { ...preferences, ...change } }));
}

export function goToStep(onboardingStep: OnboardingStep | null): void {
  store.setState({ onboardingStep });
}

export function selectChannel(selectedChannelId: string | null): void {
  store.setState({ selectedChannelId });
}

export function setInboxFilter(inboxFilter: InboxFilter): void {
  store.setState({ inboxFilter });
}
