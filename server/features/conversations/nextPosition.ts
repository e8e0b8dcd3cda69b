// The place of a new row in a chat's thread.
import type { Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';
import { conversations } from './chatTable';

/** By `time`. While a clock that stepped back is behind the thread's end, rows follow that end as they arrive. */
export function nextPosition(write: Write, chat: ChatRow, time: number = write.now): string {
  if (chat.thread_end && chat.thread_end > write.nowIso) return write.position(Date.parse(chat.thread_end));
  write.update(conversations, chat, { thread_end: write.nowIso }, { quiet: true });
  return write.position(time);
}
