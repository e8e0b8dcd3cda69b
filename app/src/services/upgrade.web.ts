// An upgraded server no longer has the files that an open tab has yet to fetch.

/** The way to the new app, if the server's page starts other scripts than this one did. */
export async function findUpgrade(): Promise<(() => void) | null> {
  const answer = await fetch('/', { cache: 'no-store' });
  if (!answer.ok) return null;
  const served = new DOMParser().parseFromString(await answer.text(), 'text/html');
  const running = new Set(Array.from(document.scripts, ({ src }) => src));
  return Array.from(served.scripts).some(({ src }) => !running.has(src)) ? () => location.reload() : null;
}
