// Chooses one among the tabs that stand under a name: the one that was last in use, or when that closes, another.

let name: string | null = null;
let leading = false;
let claim: AbortController | undefined;

function stand(steal: boolean): void {
  claim?.abort();
  leading = false;
  // Only https and localhost have locks.
  if (!name || !navigator.locks) return;
  claim = new AbortController();
  const { signal } = claim;
  navigator.locks
    .request(name, steal ? { steal } : { signal }, async () => {
      if (signal.aborted) return;
      leading = true;
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    })
    .catch((error: Error) => {
      const wasStolen = error.name === 'AbortError' && !signal.aborted;
      if (wasStolen) stand(false);
    });
}

addEventListener('focus', () => leading || stand(true));

/** Null withdraws this tab. */
export function standForLead(lockName: string | null): void {
  name = lockName;
  stand(document.hasFocus());
}

export function isLeadingTab(): boolean {
  return leading || !navigator.locks;
}
