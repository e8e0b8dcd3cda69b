// Adds up one row of a report.
import type { ReportFigures } from '@team-inbox/contract';
import { ReplyTimes } from './replyTimes';

/** Where each part lies in a wait row's `packed` bytes. */
const AT = { seconds: 0, heldSeconds: 4, isReplied: 8, isFirst: 9, windowMissed: 10, next: 11 };

export class Tally {
  readonly counts = { waits: 0, windows_missed: 0, assigned: 0, handed_over: 0, timed_out: 0 };
  private readonly replies = new ReplyTimes();
  private readonly firstReplies = new ReplyTimes();

  /** A person's own time starts when they got the chat. */
  addWaits(packed: Buffer, isOwnTime: boolean): void {
    for (let start = 0; start < packed.length; start += AT.next) {
      this.counts.waits += 1;
      if (packed[start + AT.windowMissed]) this.counts.windows_missed += 1;
      if (!packed[start + AT.isReplied]) continue;
      const seconds = packed.readInt32BE(start + (isOwnTime ? AT.heldSeconds : AT.seconds));
      this.replies.add(seconds);
      if (packed[start + AT.isFirst]) this.firstReplies.add(seconds);
    }
  }

  figures(): ReportFigures {
    return {
      ...this.counts,
      replied: this.replies.count,
      median_reply_seconds: this.replies.percentile(50),
      p90_reply_seconds: this.replies.percentile(90),
      median_first_reply_seconds: this.firstReplies.percentile(50),
    };
  }
}
