// Hands recipients to the sender a few at a time. All progress is in rows, so a restart carries on where it was.
import { DAY, HOUR } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import type { TemplateRow } from '../../core/schema/rows';
import { templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { listMoreRecipients } from './audience';
import { withinDailyLimit } from './dailyLimit';
import { finish, pause } from './lifecycle';
import { obstacle } from './obstacles';
import { mayTryOne, waitOut } from './outage';
import { roomInPace } from './pace';
import { BEFORE_EVERY_ID, type BroadcastRow, broadcasts, QUIET } from './table';
import { nextTurns, takeTurns } from './turns';

const CONFIRMATION_POLL_MS = 1000;

interface Outlook {
  leaving: number;
  has_pending: boolean;
  has_unconfirmed: boolean;
}

async function outlookOf(write: Write, { id }: BroadcastRow): Promise<Outlook> {
  const own = sql`from broadcast_recipients where broadcast_id = ${id}`;
  const [outlook] = await write.query<Outlook>(sql`select
    (select count(*) ${own} and status = 'queued') as leaving,
    (select contact_id ${own} and status = 'pending' order by contact_id desc limit 1) is not null as has_pending,
    (select contact_id ${own} and status = 'unconfirmed' order by contact_id limit 1) is not null as has_unconfirmed`);
  return outlook as Outlook;
}

async function feed(write: Write, broadcast: BroadcastRow, count: number): Promise<void> {
  if (count === 0) return;
  const template = await write.get(templates, broadcast.template_id);
  const problem = await obstacle(write, broadcast);
  if (problem) return pause(write, broadcast, problem.message);
  const turns = await nextTurns(write, broadcast, count);
  if (turns.length === 0 && broadcast.fed_up_to !== BEFORE_EVERY_ID) {
    // Those who were put back come last, so that one whom the provider keeps refusing holds up nobody.
    write.update(broadcasts, broadcast, { fed_up_to: BEFORE_EVERY_ID }, QUIET);
    return feed(write, broadcast, count);
  }
  await takeTurns(write, broadcast, template as TemplateRow, await withinDailyLimit(write, broadcast, turns));
}

/** One that the daily limit spreads over days is not tied to an hour. */
function isLate({ step_at, waits_until }: BroadcastRow, now: number): boolean {
  if (waits_until) return now - Date.parse(waits_until) > DAY;
  return step_at !== null && now - Date.parse(step_at) > HOUR;
}

/** One step of a broadcast that is sending: list more recipients, queue the next few, wait, or finish. */
export async function advance(write: Write, broadcast: BroadcastRow): Promise<void> {
  if (broadcast.status !== 'sending' || (broadcast.step_at ?? '') > write.nowIso) return;
  await listMoreRecipients(write, broadcast);
  const { leaving, has_pending, has_unconfirmed } = await outlookOf(write, broadcast);
  if (!has_pending && leaving === 0 && broadcast.listed_up_to === null) {
    if (!has_unconfirmed) return finish(write, broadcast);
    write.update(broadcasts, broadcast, { step_at: iso(write.now + CONFIRMATION_POLL_MS) }, QUIET);
    return;
  }
  if (broadcast.outage) return waitOut(write, broadcast, broadcast.outage);
  if (isLate(broadcast, write.now))
    return pause(
      write,
      broadcast,
      'The rest would have gone over an hour late, because the server was not running.',
    );
  write.update(broadcasts, broadcast, { step_at: write.nowIso }, QUIET);
  if (has_pending) await feed(write, broadcast, await roomInPace(write, broadcast, leaving));
}

/** In an outage, once the provider has answered a question. */
export async function tryOne(write: Write, broadcast: BroadcastRow): Promise<void> {
  if (broadcast.status !== 'sending' || !broadcast.outage || !mayTryOne(broadcast, write.now)) return;
  const { leaving } = await outlookOf(write, broadcast);
  if (leaving === 0) await feed(write, broadcast, 1);
}
