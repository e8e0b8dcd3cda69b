// A broadcast's recipients. Each is `pending` until their turn, `unconfirmed` while the provider's word on their
// message is awaited, and otherwise has that message's status.
import type { BroadcastFailure, MessageMeta, Page } from '@team-inbox/contract';
import { type Reader, sql } from '../../core/database/reader';
import { splitCursor, toPage } from '../../core/paging';
import type { Write } from '../../core/writes/write';
import { BEFORE_EVERY_ID, type BroadcastRow } from './table';

/** Failures that are no fault of the recipient's: every later one would meet the same. */
export const SHARED_FAILURES: MessageMeta['failure'][] = ['template', 'credential', 'blocked'];

/** For those whose message failed for the reason that the broadcast paused. */
export async function giveAnotherTurn(write: Write, broadcast: BroadcastRow): Promise<void> {
  await write.execute(sql`update broadcast_recipients set status = 'pending'
    where broadcast_id = ${broadcast.id} and status = 'failed'
      and (select meta->>'failure' = any(${SHARED_FAILURES}) and reached in ('queued', 'sent')
        from messages where id = message_id)`);
}

export async function listFailures(
  db: Reader,
  broadcast: BroadcastRow,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<BroadcastFailure>> {
  const rows = await db.rows<BroadcastFailure>(sql`
    select contact_id, contacts.name, messages.conversation_id, messages.error
    from broadcast_recipients recipients
      join messages on messages.id = message_id join contacts on contacts.id = contact_id
    where broadcast_id = ${broadcast.id} and recipients.status = 'failed'
      and contact_id > ${cursor ? splitCursor(cursor).id : BEFORE_EVERY_ID}
    order by contact_id limit ${limit + 1}`);
  return toPage(rows, limit, (failure) => failure.contact_id);
}
