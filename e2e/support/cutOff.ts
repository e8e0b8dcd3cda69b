// A browser that cannot reach the server, and what it has stored.
import type { Page } from 'playwright-core';

/** For all the person's tabs. The app's own files still load, as an installed app's do. Returns the way back. */
export async function cutOffApi(page: Page): Promise<() => Promise<void>> {
  const context = page.context();
  let cut = true;
  await context.route('**/*', (route) => {
    const request = route.request();
    const isApi = request.resourceType() === 'xhr' || new URL(request.url()).pathname.startsWith('/files/');
    return cut && isApi ? route.abort() : route.continue();
  });
  await context.routeWebSocket('**/realtime', (socket) => (cut ? socket.close() : socket.connectToServer()));
  return async () => {
    cut = false;
    for (const tab of context.pages()) await tab.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}

/** The cache shows no sign of having been saved, so its rows are read. */
export function cacheText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const entries = (await caches.has('records')) ? await (await caches.open('records')).matchAll() : [];
    return (await Promise.all(entries.map((entry) => entry.text()))).join();
  });
}

/** What is left of the files in which release 0.1.0 kept the cache. */
export function oldCacheText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    let text = '';
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'file') text += await (await entry.getFile()).text();
      else for await (const child of entry.values()) entries.push(child);
    }
    return text;
  });
}

/** How many files and pictures IndexedDB holds. */
export function keptFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    let count = 0;
    for (const { name } of await indexedDB.databases()) {
      const opening = indexedDB.open(name);
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const [store] = opening.result.objectStoreNames;
      const counting = opening.result.transaction(store).objectStore(store).count();
      await new Promise((resolve) => counting.addEventListener('success', resolve));
      count += counting.result;
    }
    return count;
  });
}
