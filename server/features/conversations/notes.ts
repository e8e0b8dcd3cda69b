// Internal notes. They have a table of their own, so nothing that sends messages can pick one up.
import type { api, CheckedInput, Note } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { newId } from '../../core/ids';
import { notes } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { Batch } from '../../core/writes/writeQueue';
import type { ChatRow } from './chatRow';
import { chatInUse, loadChats } from './chats';
import { nextPosition } from './nextPosition';

export function insertNote(write: Write, chat: ChatRow, fields: Pick<Note, 'body'> & Partial<Note>): Note {
  return write.insert(notes, {
    id: newId(),
    seq: 0,
    conversation_id: chat.id,
    client_id: null,
    position: nextPosition(write, chat),
    author_id: null,
    mention_ids: [],
    snooze: null,
    created_at: write.nowIso,
    ...fields,
  });
}

type NoteRequest = CheckedInput<typeof api.addNote>['body'] & { chatId: string; authorId: string };

/** A note that is repeated under its `client_id` is stored once. */
export const addNotes: Batch<NoteRequest, Note> = async (write, requests) => {
  const chatIds = requests.map(({ chatId }) => chatId);
  const clientIds = requests.flatMap(({ client_id }) => client_id ?? []);
  const [known] = await Promise.all([
    write.select(notes, sql`conversation_id = any(${chatIds}) and client_id = any(${clientIds})`),
    loadChats(write, chatIds),
  ]);
  return requests.map(({ chatId, authorId, body, client_id, mention_ids }) =>
    write.orRefusal(() => {
      const chat = chatInUse(write, chatId);
      const repeated = known.find((note) => note.conversation_id === chatId && note.client_id === client_id);
      if (repeated) return repeated;
      const note = insertNote(write, chat, {
        body,
        author_id: authorId,
        client_id: client_id ?? null,
        mention_ids: [...new Set(mention_ids)].filter((id) => write.members.get(id)?.status === 'active'),
      });
      known.push(note);
      return note;
    }),
  );
};
