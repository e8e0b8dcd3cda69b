// Adds up one row of a report.
import type { ReportFigures } from '@team-inbox/contract';

/** Where each part lies in a wait row's `packed` bytes. */
const AT = { seconds: 0, heldSeconds: 4, isReplied: 8, isFirst: 9, windowMissed: 10, next: 11 };

/** By nearest rank. */
function percentile(sorted: Int32Array, percent: number): number | null {
  return sorted[Math.ceil((sorted.length * percent) / 100) - 1] ?? null;
}

export class Tally {
  readonly counts = { waits: 0, windows_missed: 0, assigned: 0, handed_over: 0, timed_out: 0 };
  private readonly replies: number[] = [];
  private readonly firstReplies: number[] = [];

  /** A person's own time starts when they got the chat. */
  addWaits(packed: Buffer, isOwnTime: boolean): void {
    for (let start = 0; start < packed.length; start += AT.next) {
      this.counts.waits += 1;
      if (packed[start + AT.windowMissed]) this.counts.windows_missed += 1;
      if (!packed[start + AT.isReplied]) continue;
      const seconds = packed.readInt32BE(start + (isOwnTime ? AT.heldSeconds : AT.seconds));
      this.replies.push(seconds);
      if (packed[start + AT.isFirst]) this.firstReplies.push(seconds);
    }
  }

  figures(): ReportFigures {
    const replies = new Int32Array(this.replies).sort();
    return {
      ...this.counts,
      replied: replies.length,
      median_reply_seconds: percentile(replies, 50),
      p90_reply_seconds: percentile(replies, 90),
      median_first_reply_seconds: percentile(new Int32Array(this.firstReplies).sort(), 50),
    };
  }
}
