// Internal notes. They have a table of their own, so nothing that sends messages can pick one up.
import type { Note } from '@team-inbox/contract';
import { newId } from '../../core/ids';
import { notes } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';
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
