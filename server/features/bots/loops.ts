// Notices a bot that is going round in circles, as it does with a machine that answers each of its messages.
import { DAY } from '@team-inbox/contract';
import { iso, later } from '../../core/clock';
import { sql } from '../../core/database/reader';
import { positionAt, type Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';

const MAX_MESSAGES = 18;
/** A long flow that never repeats itself, or one that is asked for this often, may send more. */
const MAX_REPEATS = 3;
const LOOK_BACK = 200;

/** One entry for each of the bot's messages, oldest first. The first of each turn names the step that it began at. */
export type Said = (string | null)[];

/** What the bot has said in each chat in the last day, since a person last replied. */
export async function loadSaid(write: Write, chats: ChatRow[]): Promise<Map<string, Said>> {
  if (chats.length === 0) return new Map();
  const starts = chats.map((chat) => positionAt(Date.parse(later(chat.last_reply_at, iso(write.now - DAY)))));
  const rows = await write.stored.rows<{ id: string; said: Said }>(sql`
    select id, array(
      select meta->>'bot_turn' from (
        select meta, position from messages where conversation_id = chat.id and position > chat.start
        order by position desc limit ${LOOK_BACK}) newest
      where meta->>'source' = 'bot' order by position) as said
    from unnest(${chats.map(({ id }) => id)}::uuid[], ${starts}::text[]) chat(id, start)`);
  return new Map(rows.map(({ id, said }) => [id, said]));
}

export function isLooping(said: Said, more: number): boolean {
  const lastTurn = said.findLast((turn) => turn !== null);
  return said.length + more > MAX_MESSAGES && said.filter((turn) => turn === lastTurn).length >= MAX_REPEATS;
}
