// Copies a customer's file on arrival, since the provider keeps it only for days.
import { addAbortSignal } from 'node:stream';
import { HOUR, LIMITS } from '@team-inbox/contract';
import { ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { Job } from '../../core/jobs/job';
import type { ChannelRow, MediaRow } from '../../core/schema/rows';
import { channels, mediaFiles, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { getChat } from '../conversations/chats';
import { updateMessage } from '../conversations/messageRows';
import { noteChannelFailure, providerAccount } from '../providers/account';
import { checkRoomForFiles } from './allowance';
import { limited } from './content';
import { readMedia } from './download';
import { copyMediaJob, deleteFilesJob } from './jobs';
import { PROVIDER_KEEPS_MS } from './missed';

/** After this many tries the chat shows the file as failed, while the tries go on. */
const PATIENT_ATTEMPTS = 4;

type Outcome = { state: 'ready'; size: number; mime_type: string } | { state: 'failed' };

async function record(write: Write, mediaId: string, outcome: Outcome): Promise<void> {
  const file = await write.get(mediaFiles, mediaId);
  // The message was erased during the copy.
  if (!file) return write.enqueue(deleteFilesJob, { mediaIds: [mediaId] });
  const message = file.message_id ? await write.get(messages, file.message_id) : undefined;
  const chat = message && (await getChat(write, message.conversation_id));
  write.update(mediaFiles, file, outcome);
  if (!chat || !message?.meta.files) return;
  const files = message.meta.files.map((one) => (one.id === mediaId ? { ...one, ...outcome } : one));
  updateMessage(write, chat, message, { meta: { ...message.meta, files } });
}

async function fetchFile(
  { adapters, secrets }: Context,
  channel: ChannelRow,
  file: MediaRow,
  stopping: AbortSignal,
): Promise<Outcome> {
  if (!file.source) return { state: 'failed' };
  const { stream, mimeType } = await adapters.messaging[channel.kind].download(
    providerAccount(secrets, channel),
    file.source,
  );
  const content = limited(
    stream,
    LIMITS.mediaBytes.document,
    new ProviderError('rejected', 'The file is too large.'),
  );
  addAbortSignal(stopping, stream);
  const size = await adapters.files.save(file.workspace_id, file.id, content).finally(() => stream.destroy());
  return { state: 'ready', size, mime_type: mimeType };
}

/** Replacing the credential fetches the file at once. The hourly try is for one that is mended at the provider. */
async function awaitCredential(
  write: Write,
  file: MediaRow,
  tried: ChannelRow,
  error: ProviderError,
): Promise<void> {
  const tryAgainAt = (at: number): void =>
    write.enqueue(copyMediaJob, { mediaId: file.id }, { at, lane: file.id });
  const channel = write.channels.get(tried.id);
  if (!channel) return;
  if (channel.credential_ref !== tried.credential_ref) return tryAgainAt(write.now);
  noteChannelFailure(write, tried.id, error);
  if (file.state === 'copying') await record(write, file.id, { state: 'failed' });
  if (write.now - Date.parse(file.created_at) < PROVIDER_KEEPS_MS) tryAgainAt(write.now + HOUR);
}

export async function copyMedia(
  context: Context,
  { workspaceId, payload, attempt }: Job<{ mediaId: string }>,
  stopping: AbortSignal,
): Promise<void> {
  const { db, writes } = context;
  const file = await readMedia(db, payload.mediaId);
  if (!file || file.state === 'ready') return;
  const channel = await db.selectOne(
    channels,
    sql`id = (select channel_id from conversations where id = ${file.conversation_id})`,
  );
  if (!channel) return;
  const settle = (outcome: Outcome): Promise<void> =>
    writes.run(workspaceId, (write) => record(write, file.id, outcome));
  try {
    await checkRoomForFiles(context, workspaceId);
    await settle(await fetchFile(context, channel, file, stopping));
  } catch (error) {
    if (error instanceof ProviderError && error.failure === 'credential')
      return writes.run(workspaceId, (write) => awaitCredential(write, file, channel, error));
    const isFinal = error instanceof ProviderError && error.failure === 'rejected';
    if (file.state === 'copying' && (isFinal || attempt >= PATIENT_ATTEMPTS))
      await settle({ state: 'failed' });
    if (!isFinal) throw error;
  }
}
