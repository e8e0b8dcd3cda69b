// The outbox as it is kept on the device: a row per entry, and a copy of its file.
import type { DeviceStorage } from '../storage/types';
import type { Outgoing } from '../stores/slices/outbox';
import { copyIdOf } from './fileCopies';

/** Unlike the cache, these rows cannot be fetched again: a new format must migrate the old ones. */
const OUTBOX_FORMAT = 1;

export function saveEntry({ own }: DeviceStorage, scope: string, entry: Outgoing): Promise<void> {
  return own.write(scope, new Map([[entry.client_id, JSON.stringify({ format: OUTBOX_FORMAT, entry })]]));
}

export async function removeEntry(
  { own, files }: DeviceStorage,
  scope: string,
  entry: Outgoing,
  keepsCopy = false,
): Promise<void> {
  await own.write(scope, new Map([[entry.client_id, null]]));
  const copyId = copyIdOf(entry);
  if (copyId && !keepsCopy) await files.remove(copyId);
}

export function parseEntry(row: string): Outgoing {
  return JSON.parse(row).entry;
}

export async function readEntries({ own }: DeviceStorage, scope: string): Promise<Outgoing[]> {
  return [...(await own.read(scope)).values()].map(parseEntry);
}

export async function wipeEntries(storage: DeviceStorage, scope: string): Promise<void> {
  for (const entry of await readEntries(storage, scope)) await removeEntry(storage, scope, entry);
}
