// The percentiles of many reply times. Most are short, and counting those spares sorting them.

const SHORT_SECONDS = 1024;

export class ReplyTimes {
  count = 0;
  private readonly short = new Int32Array(SHORT_SECONDS);
  private readonly long: number[] = [];

  add(seconds: number): void {
    this.count += 1;
    if (seconds < SHORT_SECONDS) this.short[seconds] = (this.short[seconds] ?? 0) + 1;
    else this.long.push(seconds);
  }

  /** By nearest rank. */
  percentile(percent: number): number | null {
    if (this.count === 0) return null;
    let rank = Math.ceil((this.count * percent) / 100);
    for (let seconds = 0; seconds < SHORT_SECONDS; seconds++) {
      rank -= this.short[seconds] ?? 0;
      if (rank <= 0) return seconds;
    }
    return new Int32Array(this.long).sort()[rank - 1] ?? null;
  }
}
