// What a phone knows of its network.
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';

export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const newId: () => string = randomUUID;

/** Reports losing the network, regaining it, and moving to another. */
export function watchNetwork(listener: (hasNetwork: boolean) => void): void {
  // NetInfo would otherwise poll a Google address. Our own socket is the test that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    const now = `${isConnected} ${type}`;
    if (last !== undefined && now !== last) listener(isConnected !== false);
    last = now;
  });
}
