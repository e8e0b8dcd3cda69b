// A browser's notifications, which show while a tab is open.
import { newId } from '../api/network';
import { deviceStorage } from '../storage/deviceStorage';
import type { PushPermission } from '../stores/slices/device';
import type { Notifier, PushTap } from './pushTypes';

const TOKEN = 'push_token';

const shown = new Map<string, Notification>();
let onTap: (tap: PushTap) => void = () => {};
// Chrome on Android has the class, but shows notifications only through a service worker.
const supported = 'Notification' in window && window.isSecureContext && !/Android/.test(navigator.userAgent);

async function permission(): Promise<PushPermission> {
  if (!supported) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notifier: Notifier = {
  platform: 'web',
  permission,
  openSettings: null,

  async start(options) {
    onTap = options.onTap;
  },

  async token() {
    const token = (await deviceStorage.secrets.read(TOKEN)) ?? `web-${newId()}`;
    await deviceStorage.secrets.write(TOKEN, token);
    return token;
  },

  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return permission();
  },

  async show({ id, conversationId, title, body }) {
    if ((await permission()) !== 'granted') return;
    // The tag replaces an earlier one in place, also when another tab showed it.
    const notification = new Notification(title, {
      body,
      tag: id,
      renotify: shown.has(id),
    } as NotificationOptions);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap({ conversationId });
    };
    shown.set(id, notification);
  },

  async keepOnly(ids) {
    for (const [id, notification] of shown) {
      if (ids.has(id)) continue;
      notification.close();
      shown.delete(id);
    }
  },

  async setBadge(count) {
    await navigator.setAppBadge?.(count).catch(() => {});
  },
};
