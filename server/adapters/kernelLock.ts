// A lock that the kernel holds for a process: it lasts through a pause, and ends with a kill.
import { closeSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';

const RETRY_MS = 100;

/** To be called once. */
export type Unlock = () => void;

/** Null if someone else still holds it after `waitMs`. The file stays, or two could each lock a file of that name. */
export async function takeLock(path: string, waitMs = 0): Promise<Unlock | null> {
  // Not a FileHandle, which the garbage collector may close.
  const descriptor = openSync(path, 'a+', 0o600);
  let isHeld = false;
  try {
    for (let waited = 0; ; waited += RETRY_MS) {
      isHeld = tryLock(descriptor);
      if (isHeld) return () => closeSync(descriptor);
      if (waited >= waitMs) return null;
      await sleep(RETRY_MS);
    }
  } finally {
    if (!isHeld) closeSync(descriptor);
  }
}
