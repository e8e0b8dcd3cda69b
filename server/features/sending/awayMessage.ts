// Tells customers who write while the business is closed, once for each closed period.
import { isWindowOpen, MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Write } from '../../core/writes/write';
import { conversations } from '../conversations/chatTable';
import { journals, unansweredArrivals } from '../conversations/lifecycle/journal';
import { queueMessage } from './queue';

/** Someone who has answered this recently is still there. */
const STILL_THERE_MS = 10 * MINUTE;

export function sendAwayMessages(write: Write): void {
  const { closed_since, routing } = write.workspace;
  const body = routing.hours.away_message;
  if (!closed_since || !body) return;
  for (const journal of journals(write).values()) {
    const { chat } = journal;
    const hasWritten =
      unansweredArrivals(journal).some(({ standby }) => !standby) &&
      isWindowOpen(chat.last_inbound_at, write.now);
    const isAttended =
      chat.bot_flow_id !== null || (chat.last_reply_at ?? '') > iso(write.now - STILL_THERE_MS);
    if (!hasWritten || isAttended || chat.is_group || (chat.away_sent_at ?? '') >= closed_since) continue;
    queueMessage(write, chat, { kind: 'text', body, meta: { source: 'away' } });
    write.update(conversations, chat, { away_sent_at: write.nowIso }, { quiet: true });
  }
}
