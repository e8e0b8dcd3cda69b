// A broadcast's moves between scheduled, sending, paused and its end.
import { HOUR } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { heldChat, loadChats } from '../conversations/chats';
import { putBack } from '../sending/setbacks';
import { reachesAnyone } from './audience';
import { NOBODY, obstacle } from './obstacles';
import { BEFORE_EVERY_ID, type BroadcastRow, broadcasts } from './table';

/** Starts it, or takes it up again from the first recipient who has not had it. */
export function run(write: Write, broadcast: BroadcastRow): void {
  write.update(broadcasts, broadcast, {
    ...(broadcast.started_at === null && { started_at: write.nowIso, listed_up_to: BEFORE_EVERY_ID }),
    status: 'sending',
    error: null,
    fed_up_to: BEFORE_EVERY_ID,
    step_at: write.nowIso,
    waits_until: null,
    outage: null,
    allowance: 0,
  });
}

/** Calls back the messages that have not left. */
async function withdrawMessages(write: Write, broadcast: BroadcastRow): Promise<void> {
  const waiting = await write.select(
    messages,
    sql`id = any(array(select message_id from broadcast_recipients where broadcast_id = ${broadcast.id} and status = 'queued'))`,
  );
  await loadChats(
    write,
    waiting.map((message) => message.conversation_id),
  );
  for (const message of waiting) {
    if (message.status === 'queued' && message.started_at === null)
      putBack(write, heldChat(write, message.conversation_id), message);
  }
}

/** Makes a change after which no more of its queued messages may leave. */
export function halt(write: Write, broadcast: BroadcastRow, change: Partial<BroadcastRow>): Promise<void> {
  write.update(broadcasts, broadcast, { ...change, waits_until: null });
  return withdrawMessages(write, broadcast);
}

/** Nothing more goes until an admin resumes it. */
export async function pause(write: Write, broadcast: BroadcastRow, reason: string): Promise<void> {
  await halt(write, broadcast, { status: 'paused', error: reason });
}

export function finish(write: Write, broadcast: BroadcastRow): void {
  const hadNobody = broadcast.counts.recipients === 0;
  write.update(broadcasts, broadcast, {
    status: hadNobody ? 'cancelled' : 'done',
    error: hadNobody ? NOBODY : null,
  });
}

async function reasonToWait(write: Write, broadcast: BroadcastRow): Promise<string | null> {
  if (write.now - Date.parse(broadcast.send_at ?? write.nowIso) > HOUR)
    return 'It would have started over an hour late, because the server was not running at its time.';
  const problem = await obstacle(write, broadcast);
  if (problem) return problem.message;
  return (await reachesAnyone(write, broadcast)) ? null : NOBODY;
}

export async function startScheduled(write: Write, broadcast: BroadcastRow): Promise<void> {
  const reason = await reasonToWait(write, broadcast);
  if (reason) await pause(write, broadcast, reason);
  else run(write, broadcast);
}
