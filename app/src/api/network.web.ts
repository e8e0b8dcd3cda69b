// What a browser knows of its network.
import type * as Native from './network';

export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin;

/** A version 4 UUID. `crypto.randomUUID` is missing on plain http. */
export const newId: typeof Native.newId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const [random = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (place === 'x' ? random % 16 : 8 + (random % 4)).toString(16);
  });

export const watchNetwork: typeof Native.watchNetwork = (listener) => {
  window.addEventListener('online', () => listener(true));
  window.addEventListener('offline', () => listener(false));
};
