// Keeps the server and the database busy at the same time during a rush. Callers who each wait for an answer
// would otherwise all share one commit, with the server idle while it is saved and the database idle after.

/** Below this many requests a commit's fixed cost outweighs the gain. */
const RUSH_REQUESTS = 8;
const MAX_HOLD_MS = 25;

export class Overlap {
  private readonly answers: (() => void)[] = [];
  private previousCount: number | null = null;
  private timer: NodeJS.Timeout | undefined;

  /** The most that the next commit should take: half of the callers, counting those just served. */
  nextBatchSize(waiting: number): number {
    if (this.previousCount === null) return waiting;
    return Math.max(RUSH_REQUESTS, Math.ceil((waiting + this.previousCount) / 2));
  }

  add(answer: () => void): void {
    this.answers.push(answer);
  }

  /** After a commit. In a rush its answers wait until the database has the next one to save. */
  holdOrRelease(count: number, mayHold: boolean): 'held' | 'released' {
    this.previousCount = count;
    clearTimeout(this.timer);
    if (mayHold && count >= RUSH_REQUESTS) {
      this.timer = setTimeout(() => this.release(), MAX_HOLD_MS);
      return 'held';
    }
    this.release();
    return 'released';
  }

  release(): void {
    clearTimeout(this.timer);
    for (const answer of this.answers.splice(0)) answer();
  }
}
