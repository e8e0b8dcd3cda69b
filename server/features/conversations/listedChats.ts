// Chats as clients see them, written as JSON by the database. An inbox page is passed on unparsed, which halves
// what it costs the server's one thread.
import { Contact, Conversation } from '@team-inbox/contract';
import { type Reader, raw, type Sql, sql } from '../../core/database/reader';
import { isNotHidden } from '../../core/records';

export interface ListedChat {
  json: string;
}

const TIME_COLUMN = /_(at|since|until)$/;

/** Spells times as `toISOString()` does. */
function selectList(columns: string[]): Sql {
  const spelled = (column: string): string =>
    TIME_COLUMN.test(column)
      ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`
      : column;
  return raw(columns.map(spelled).join());
}

const CHAT_JSON = sql`(select row_to_json(chat)::text from (
  select ${selectList(Conversation.keyof().exclude(['contact']).options)},
    (select row_to_json(contact) from (
      select ${selectList(Contact.keyof().options)} from contacts where id = conversations.contact_id) contact) as contact
  ) chat)`;

/** `condition` follows `where`, and may end in `order by` and `limit`. */
export function listedChatsQuery(condition: Sql): Sql {
  return sql`select ${CHAT_JSON} as json from conversations where ${isNotHidden('channel_id', 'contact_id')} and ${condition}`;
}

export async function readListedChats(db: Reader, condition: Sql): Promise<Conversation[]> {
  return (await db.rows<ListedChat>(listedChatsQuery(condition))).map(({ json }) => JSON.parse(json));
}
