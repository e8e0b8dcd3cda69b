// A user is an e-mail address, shared by that person's memberships.
import { type Sql, sql } from '../../core/database/reader';
import { newId } from '../../core/ids';

/** Finds or adds the user with this address, and yields their `id`. */
export function upsertUser(email: string): Sql {
  return sql`insert into users (id, email) values (${newId()}, ${email})
    on conflict (email) do update set email = excluded.email returning id`;
}
