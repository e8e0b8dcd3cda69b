// Chats as clients see them, written as JSON by the database. An inbox page is passed on unparsed, which halves
// what it costs the server's one thread.
import { Contact, Conversation } from '@team-inbox/contract';
import { z } from 'zod';
import { type Reader, raw, type Sql, sql } from '../../core/database/reader';
import { isNotHidden } from '../../core/records';

export interface ListedChat {
  json: string;
}

const TIME_COLUMN = /_(at|since|until)$/;
const UUIDS_NEVER_NULL = ['id', 'workspace_id', 'channel_id', 'contact_id'];
/** As `toISOString()` spells it, in quotes. */
const TIME_FORMAT = String.raw`'\"YYYY-MM-DD"T"HH24:MI:SS.MS"Z"\"'`;

/** Arguments for `concat`. `to_json` looks up the type of each value, so it is kept for those that need escaping. */
function jsonValue(column: string, schema: z.ZodType): string {
  if (schema instanceof z.ZodNumber) return column;
  if (schema instanceof z.ZodBoolean) return `${column}::text`;
  if (UUIDS_NEVER_NULL.includes(column)) return `'"', ${column}::uuid, '"'`;
  const value = TIME_COLUMN.test(column)
    ? `to_char(${column} at time zone 'UTC', ${TIME_FORMAT})`
    : `to_json(${column})`;
  return `coalesce(${value}, 'null')`;
}

function jsonFields(shape: Record<string, z.ZodType>): Sql {
  const fields = Object.entries(shape).map(
    ([column, schema], index) => `'${index ? ',' : ''}"${column}":', ${jsonValue(column, schema)}`,
  );
  return raw(fields.join());
}

const CHAT_JSON = sql`concat('{', ${jsonFields(Conversation.omit({ contact: true }).shape)}, ',"contact":{',
  (select concat(${jsonFields(Contact.shape)}) from contacts where id = conversations.contact_id), '}}')`;

/** `condition` follows `where`, and may end in `order by` and `limit`. */
export function listedChatsQuery(condition: Sql): Sql {
  return sql`select ${CHAT_JSON} as json from conversations where ${isNotHidden('channel_id', 'contact_id')} and ${condition}`;
}

export async function readListedChats(db: Reader, condition: Sql): Promise<Conversation[]> {
  return (await db.rows<ListedChat>(listedChatsQuery(condition))).map(({ json }) => JSON.parse(json));
}
