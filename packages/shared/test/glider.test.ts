// A marker's glide from one position to the next.

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createGlider } from '../src/look/glider';

const at = (lat: number) => ({ lat, lng: 10 });

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', step =>
    setTimeout(() => step(Date.now()), 100)
  );
  vi.stubGlobal('cancelAnimationFrame', frame => clearTimeout(frame));
});
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

test('it moves in small steps, goes on from where it was interrupted, and ends on the spot', () => {
  const shown = [0];
  const moveTo = createGlider(at(0), ({ lat }) => shown.push(lat));
  const cancel = moveTo(at(1), true);
  vi.advanceTimersByTime(1000);
  cancel();
  moveTo(at(2), true);
  vi.runAllTimers();

  const steps = shown.slice(1).map((lat, index) => lat - shown[index]);
  expect(Math.min(...steps)).toBe(0);
  expect(Math.max(...steps)).toBeLessThan(0.15);
  expect(shown.at(-1)).toBe(2);
});

test('with reduced motion it jumps', () => {
  const show = vi.fn();
  createGlider(at(0), show)(at(1), false);
  vi.runAllTimers();
  expect(show.mock.calls).toEqual([[at(1)]]);
});
