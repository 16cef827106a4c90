import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerClock } from '../../src/client/serverClock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('the offset is as good as the quickest reply, however slow the others', () => {
  const delays = fc.tuple(fc.nat(15_000), fc.nat(15_000));
  const calls = fc.array(delays, { minLength: 1 });

  fc.assert(
    fc.property(fc.integer(), fc.integer(), calls, (truth, saved, trips) => {
      const clock = createServerClock(saved);
      for (const [there, back] of trips) {
        const sentAt = Date.now();
        vi.advanceTimersByTime(there + back);
        clock.observe(sentAt + there + truth, sentAt);
      }

      const quickest = Math.min(...trips.map(([there, back]) => there + back));
      expect(Math.abs(clock.offsetMs() - truth)).toBeLessThanOrEqual(quickest);
    }),
    { seed: 1 }
  );
});
