// Takes one outbox entry to the server: its file first, then the message or note.
import { api, mediaKindOf } from '@team-inbox/contract';
import type { Attachment, Outgoing, StagedFile } from '../stores/slices/outbox';
import type { Context } from './context';
import { fileMissing, keepCopy } from './fileCopies';

/** Returns the id that the message then names as `media_id`. */
export async function uploadAttachment(
  { store, http, platform }: Context,
  { client_id, kind, file }: { client_id: string; kind: string; file: Attachment },
  abort: AbortController,
): Promise<string> {
  function showProgress(share: number | null): void {
    const uploadProgress = new Map(store.getState().uploadProgress);
    if (share === null) uploadProgress.delete(client_id);
    else uploadProgress.set(client_id, share);
    store.setState({ uploadProgress });
  }

  const form = new FormData();
  form.append('kind', kind === 'template' ? mediaKindOf(file.mime_type) : kind);
  if (!(await platform.storage.files.attach(file.copy_id ?? client_id, file, form))) throw fileMissing();
  try {
    return (await http.upload(form, showProgress, abort)).id;
  } finally {
    showProgress(null);
  }
}

/** Uploads at once, outside the outbox. */
export async function uploadFile(context: Context, { kind, file: picked }: StagedFile): Promise<string> {
  const file = await keepCopy(context, picked);
  return uploadAttachment(context, { client_id: file.copy_id, kind, file }, new AbortController()).finally(
    () => context.platform.storage.files.remove(file.copy_id),
  );
}

/** Safe to repeat: the server knows the entry by its `client_id`. */
export async function post({ call }: Context, entry: Outgoing): Promise<void> {
  const { client_id } = entry;
  const params = { id: entry.conversation_id };
  if (entry.type === 'note') await call(api.addNote, { params, body: { ...entry.input, client_id } });
  else await call(api.sendMessage, { params, body: { ...entry.input, client_id } });
}
