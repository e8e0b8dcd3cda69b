// A browser's notifications, which show while a tab is open. They go through the service worker, since Android's
// browsers allow no other way, and it is offline/worker.js that hears a click.
import { type AlertTarget, alertPath } from '@team-inbox/contract';
import { newId } from '../api/network';
import { deviceStorage } from '../storage/deviceStorage';
import type { PushPermission } from '../stores/slices/device';
import { playChime, prepareChime } from './browser/chime';
import { isLeadingTab, standForLead } from './browser/leadingTab';
import { showCountInTab } from './browser/tabCount';
import type { Notifier } from './pushTypes';

const TOKEN = 'push_token';

const supported = 'Notification' in window && 'serviceWorker' in navigator;
let memberId: string | null = null;

async function permission(): Promise<PushPermission> {
  if (!supported) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function permittedWorker(): Promise<ServiceWorkerRegistration | null> {
  if ((await permission()) !== 'granted') return null;
  const registration = await navigator.serviceWorker.getRegistration();
  return registration?.active ? registration : null;
}

export const notifier: Notifier = {
  platform: 'web',
  permission,
  openSettings: null,

  async start({ onTap }) {
    prepareChime();
    navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<{ open?: AlertTarget }>) => {
      if (data.open) onTap(data.open);
    });
  },

  async serve(id) {
    memberId = id;
    standForLead(id && `alerts ${id}`);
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

  async show({ id, kind, target, title, body, sound = false }) {
    if (!isLeadingTab()) return false;
    // A phone in a pocket is left to the system, which can also vibrate and knows when to keep quiet.
    const isPocketed = document.hidden && matchMedia('(pointer: coarse)').matches;
    const hasChimed = sound && !isPocketed && (await playChime());
    const needsTray = kind === 'test' || document.hidden || !document.hasFocus();
    const worker = needsTray ? await permittedWorker() : null;
    if (!worker) return false;
    const rings = sound && !hasChimed;
    const data = { memberId, target, path: alertPath(target) };
    const options = {
      body,
      data,
      tag: id,
      icon: '/icon-192.png',
      badge: '/badge.png',
      silent: !rings,
      renotify: sound,
    };
    await worker.showNotification(title, options);
    return true;
  },

  async keepOnly(ids) {
    // Another tab may be a moment behind, and would close what this one has just shown.
    const worker = isLeadingTab() ? await permittedWorker() : null;
    for (const shown of (await worker?.getNotifications()) ?? [])
      if (shown.data?.memberId === memberId && !ids.has(shown.tag)) shown.close();
  },

  async setBadge(count) {
    showCountInTab(count);
    // Only an installed app has an icon to mark.
    navigator.setAppBadge?.(count).catch(() => {});
  },
};
