// The latest times at which each member was reached, missed or mailed. They only move forward.
import { type Reader, raw, SKIP_DISK_SYNC, type Sql, sql } from '../../core/database/reader';

export interface ReachTimes {
  /** An app said that it showed them an alert, or the gateway confirmed a push. */
  reached_at: string | null;
  /** A socket of theirs was open, which reaches nobody but means that something could. */
  connected_at: string | null;
  /** The time of the newest alert that did not reach them. */
  missed_at: string | null;
  mailed_at: string | null;
  test_mailed_at: string | null;
  mail_accepted_at: string | null;
  mail_failed_at: string | null;
}

type MemberTimes = Iterable<readonly [memberId: string, at: string]>;

export function advanceTimes(name: keyof ReachTimes, times: MemberTimes, condition: Sql = sql`true`): Sql {
  const column = raw(name);
  return sql`insert into member_reach (member_id, ${column})
    select id, value::timestamptz from json_each_text(${JSON.stringify(Object.fromEntries(times))})
      join members on id = key::uuid
    where ${condition} order by id
    on conflict (member_id) do update set ${column} = greatest(member_reach.${column}, excluded.${column})`;
}

/** Outside a write. If a crash undoes it, the worst is one mail too many. */
export async function saveTimes(db: Reader, name: keyof ReachTimes, times: MemberTimes): Promise<void> {
  const all = [...times];
  if (all.length > 0) await db.rows(advanceTimes(name, all, SKIP_DISK_SYNC));
}

export async function readTimes(db: Reader, memberIds: Iterable<string>): Promise<Map<string, ReachTimes>> {
  const rows = await db.rows<ReachTimes & { member_id: string }>(
    sql`select * from member_reach where member_id = any(${[...memberIds]}::uuid[])`,
  );
  return new Map(rows.map((row) => [row.member_id, row]));
}
