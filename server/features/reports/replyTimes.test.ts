import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ReplyTimes } from './replyTimes';

test('a percentile is the time at its nearest rank, short or long', () => {
  const seconds = fc.oneof(fc.nat(3), fc.integer({ min: 1020, max: 1028 }), fc.nat(1_000_000));
  fc.assert(
    fc.property(fc.array(seconds), fc.constantFrom(50, 90), (all, percent) => {
      const times = new ReplyTimes();
      for (const one of all) times.add(one);
      const sorted = all.toSorted((a, b) => a - b);
      expect(times.percentile(percent)).toBe(sorted[Math.ceil((all.length * percent) / 100) - 1] ?? null);
    }),
    { seed: 14, numRuns: 300 },
  );
});
