// Who a broadcast goes to. The builder's count and the list of recipients share one definition.
import type { Broadcast, BroadcastAudience } from '@team-inbox/contract';
import { empty, type Reader, type Sql, sql } from '../../core/database/reader';
import type { Write } from '../../core/writes/write';
import { addToCount, type BroadcastRow, broadcasts, QUIET } from './table';

type Targeting = Pick<
  Broadcast,
  'workspace_id' | 'channel_id' | 'include_tags' | 'exclude_tags' | 'parent_id'
>;

/** Few enough that an agent's reply does not notice the workspace's lock being held. */
const CONTACTS_PER_STEP = 1000;

function isTargeted({ workspace_id, include_tags, parent_id }: Targeting): Sql {
  const didNotReply = sql`and (select not replied and status not in ('pending', 'cancelled') from broadcast_recipients
    where broadcast_id = ${parent_id} and contact_id = contacts.id)`;
  return sql`contacts.workspace_id = ${workspace_id}
    ${include_tags.length > 0 ? sql`and tags && ${include_tags}::text[]` : empty} ${parent_id ? didNotReply : empty}`;
}

/** 'in', or the first reason for leaving the contact out. */
function verdict({ exclude_tags }: Targeting, isReachable: Sql): Sql {
  return sql`case when tags && ${exclude_tags}::text[] then 'excluded'
    when blocked then 'blocked'
    when marketing_stopped then 'stopped'
    when not opted_in then 'not_opted_in'
    when not is_group and ${isReachable} then 'in'
    else 'unreachable' end`;
}

function verdictOnContact(targeting: Targeting): Sql {
  return verdict(
    targeting,
    sql`(phone is not null or (select bool_or(customer_user_id is not null) from conversations
      where contact_id = contacts.id and channel_id = ${targeting.channel_id}))`,
  );
}

/** The census answers for everyone but those whose verdict depends on their chat, or on an earlier broadcast. */
function verdictCounts(targeting: Targeting): Sql {
  const eachContact = sql`select ${verdictOnContact(targeting)} as verdict, 1 as count from contacts
    where ${isTargeted(targeting)}`;
  if (targeting.parent_id) return eachContact;
  return sql`${eachContact} and phone is null and opted_in
    union all
    select ${verdict(targeting, sql`has_phone`)}, count from contact_census contacts
    where ${isTargeted(targeting)} and (has_phone or not opted_in)`;
}

export async function countAudience(db: Reader, targeting: Targeting): Promise<BroadcastAudience> {
  const rows = await db.planned<{ verdict: string; count: number }>(
    sql`select verdict, sum(count) as count from (${verdictCounts(targeting)}) verdicts group by 1`,
  );
  const count = (wanted: string): number => rows.find((row) => row.verdict === wanted)?.count ?? 0;
  return {
    recipients: count('in'),
    left_out: {
      excluded: count('excluded'),
      blocked: count('blocked'),
      stopped: count('stopped'),
      not_opted_in: count('not_opted_in'),
      unreachable: count('unreachable'),
    },
  };
}

export async function reachesAnyone(write: Write, targeting: Targeting): Promise<boolean> {
  const first = await write.query(
    sql`select 1 from contacts where ${isTargeted(targeting)} and ${verdictOnContact(targeting)} = 'in' limit 1`,
  );
  return first.length > 0;
}

/** Considers the next contacts, in the order of their ids, inside the database. */
export async function listMoreRecipients(write: Write, broadcast: BroadcastRow): Promise<void> {
  if (broadcast.listed_up_to === null) return;
  const [step] = await write.execute<{ added: number; last: string | null }>(sql`
    with considered as materialized (
      select id, workspace_id, tags, opted_in, marketing_stopped, blocked, is_group, phone from contacts
      where workspace_id = ${broadcast.workspace_id} and id > ${broadcast.listed_up_to}
      order by id limit ${CONTACTS_PER_STEP}),
    added as (
      insert into broadcast_recipients (broadcast_id, contact_id)
      select ${broadcast.id}, id from considered contacts where ${isTargeted(broadcast)} and ${verdictOnContact(broadcast)} = 'in'
      returning 1)
    select (select count(*) from added) as added,
      (select id from considered order by id offset ${CONTACTS_PER_STEP - 1}) as last`);
  addToCount(write, broadcast, 'recipients', step?.added ?? 0);
  write.update(broadcasts, broadcast, { listed_up_to: step?.last ?? null }, QUIET);
}
