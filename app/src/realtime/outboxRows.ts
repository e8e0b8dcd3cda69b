// The outbox as it is kept on the device: a row per entry, and a copy of its file.
import type { DeviceStorage } from '../storage/types';
import type { Outgoing } from '../stores/slices/outbox';

/** Unlike the cache, these rows cannot be fetched again: a new format must migrate the old ones. */
const OUTBOX_FORMAT = 1;

export function saveEntry({ own }: DeviceStorage, scope: string, entry: Outgoing): Promise<void> {
  return own.write(scope, new Map([[entry.client_id, JSON.stringify({ format: OUTBOX_FORMAT, entry })]]));
}

export async function removeEntry(
  { own, files }: DeviceStorage,
  scope: string,
  entry: Outgoing,
): Promise<void> {
  await own.write(scope, new Map([[entry.client_id, null]]));
  if (entry.type === 'message' && entry.file) await files.remove(entry.client_id);
}

export async function readEntries({ own, files }: DeviceStorage, scope: string): Promise<Outgoing[]> {
  const entries = [...(await own.read(scope)).values()].map((row): Outgoing => JSON.parse(row).entry);
  for (const entry of entries) {
    if (entry.type === 'message' && entry.file) entry.file.uri = (await files.locate(entry.client_id)) ?? '';
  }
  return entries;
}

export async function wipeEntries(storage: DeviceStorage, scope: string): Promise<void> {
  for (const entry of await readEntries(storage, scope)) await removeEntry(storage, scope, entry);
}
