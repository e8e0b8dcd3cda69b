// The device's copy of a chosen file passes from a draft to the outbox, and goes when neither holds it.
import { ApiError } from '../api/errors';
import { t } from '../locales';
import type { Attachment, Draft, OutboxSlice, Outgoing } from '../stores/slices/outbox';
import type { Context } from './context';

export function copyIdOf(entry: Outgoing): string | undefined {
  return entry.type === 'message' && entry.file ? (entry.file.copy_id ?? entry.client_id) : undefined;
}

export function copyIdsIn(drafts: Iterable<Draft>): string[] {
  return [...drafts].flatMap(({ files = [] }) => files.flatMap(({ file }) => file.copy_id ?? []));
}

export function isCopyHeld({ outbox, drafts }: OutboxSlice, copyId: string): boolean {
  return outbox.some((entry) => copyIdOf(entry) === copyId) || copyIdsIn(drafts.values()).includes(copyId);
}

export async function keepCopy(
  { platform }: Context,
  file: Attachment,
): Promise<Attachment & { copy_id: string }> {
  const { files } = platform.storage;
  // iOS plays a file from disk only if it has an extension.
  const copy_id = platform.newId() + (/\.\w{1,5}$/.exec(file.name)?.[0] ?? '');
  await files.keep(copy_id, file);
  return { ...file, copy_id };
}

export function fileMissing(): ApiError {
  return new ApiError(410, { code: 'file_missing', message: t('common.errors.file_missing') });
}

export async function locateCopy({ platform }: Context, copyId: string | undefined): Promise<string> {
  const uri = copyId && (await platform.storage.files.locate(copyId));
  if (!uri) throw fileMissing();
  return uri;
}
