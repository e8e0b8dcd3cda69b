// A service worker that holds the web app's own files, so that it starts with no network. It stores no data itself.
// It also hears clicks on the notifications that tabs show through it.
// The build puts `self.build`, its version and files, ahead of this.
const { version, files } = self.build;
const APP_PAGE = /^\/(app(\/.*)?)?$/;
const PAGE_WAIT_MS = 4000;

/** The app's own cache of chats. */
const RECORDS = 'records';

const held = (path) => caches.match(path, { cacheName: version, ignoreVary: true });

/** The server's page comes first, so that an upgrade shows at the next load. */
async function page(request) {
  const fresh = fetch(request);
  const silence = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const answer = await Promise.race([fresh.catch(() => {}), silence]);
  return answer && answer.status < 500 ? answer : ((await held('/')) ?? fresh);
}

async function install() {
  await (await caches.open(version)).addAll(['/', ...files]);
  await self.skipWaiting();
}

async function activate() {
  for (const name of await caches.keys()) if (name !== version && name !== RECORDS) await caches.delete(name);
  await self.clients.claim();
}

/** Tabs come in the order of their last use, so the first is the one that showed the notification. */
async function openAlert({ target, path }) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = tabs.find(({ url }) => APP_PAGE.test(new URL(url).pathname));
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage({ open: target });
  return tab.focus();
}

addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data));
});
addEventListener('install', (event) => event.waitUntil(install()));
addEventListener('activate', (event) => event.waitUntil(activate()));
addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && APP_PAGE.test(pathname)) event.respondWith(page(request));
  else if (files.includes(pathname)) event.respondWith(held(pathname).then((file) => file ?? fetch(request)));
});
