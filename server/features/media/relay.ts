// A file that may not be stored passes from the provider to the viewer, for as long as its link lives.
import { type Download, ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found, Refusal } from '../../core/errors';
import type { MediaRow } from '../../core/schema/rows';
import { channels, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { getChat } from '../conversations/chats';
import { updateMessage } from '../conversations/messageRows';
import { providerAccount } from '../providers/account';

/** The file's own row stays `linked`, so that nothing takes it for a copy to try again. */
async function showAsExpired(write: Write, { id, message_id }: MediaRow): Promise<void> {
  const message = message_id ? await write.get(messages, message_id) : undefined;
  if (!message?.meta.files?.some((file) => file.id === id && file.state === 'ready')) return;
  const files = message.meta.files.map((file) =>
    file.id === id ? { ...file, state: 'failed' as const } : file,
  );
  updateMessage(write, await getChat(write, message.conversation_id), message, {
    meta: { ...message.meta, files },
  });
}

export async function openRelayed(
  { db, adapters, secrets, writes }: Context,
  file: MediaRow,
  range: string | undefined,
): Promise<Download> {
  const channel = found(
    await db.selectOne(
      channels,
      sql`id = (select channel_id from conversations where id = ${file.conversation_id})`,
    ),
    'file',
  );
  try {
    return await adapters.messaging[channel.kind].download(
      providerAccount(secrets, channel),
      file.source ?? '',
      range,
    );
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.failure !== 'rejected') throw new Refusal(502, 'provider_unavailable', error.message);
    await writes.run(file.workspace_id, (write) => showAsExpired(write, file));
    throw new Refusal(410, 'file_expired', 'This file has expired or was deleted.');
  }
}
