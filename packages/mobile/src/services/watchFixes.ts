// Turns the receiver's irregular readings into one fix every ten seconds.

import type { ServerClock } from '@shiftline/shared/client/serverClock';
import {
  POSITION_INTERVAL_MS,
  type Fix,
} from '@shiftline/shared/contracts/tracking';
import type { LocationSource, Unsubscribe, WatchFault } from '../device/types';

/** A receiver at rest may report only every 20 s. This lets it miss one. */
const FIX_LOST_AFTER_MS = 45_000;

interface FixHandlers {
  onFix(fix: Fix): void;
  onFault(fault: WatchFault): void;
}

/** A timestamp may be GPS time or the phone's time, so try both clocks. */
const ageOf = (takenAt: number, clock: ServerClock) =>
  Math.min(Math.abs(Date.now() - takenAt), Math.abs(clock.now() - takenAt));

export function watchFixes(
  location: LocationSource,
  clock: ServerClock,
  { onFix, onFault }: FixHandlers
): Unsubscribe {
  let latest: Fix | null = null;
  let lastReadingAt = Date.now();
  let isBlocked = false;
  let timer = setInterval(emitLatest, POSITION_INTERVAL_MS);

  // A repeated fix keeps its original time, so that it isn't taken as new.
  function emitLatest() {
    if (isBlocked) return;
    if (Date.now() - lastReadingAt > FIX_LOST_AFTER_MS) {
      latest = null;
      onFault('unavailable');
    }
    if (latest) onFix(latest);
  }

  const unwatch = location.watch(
    ({ takenAt, ...reading }) => {
      const age = ageOf(takenAt, clock);
      if (age > FIX_LOST_AFTER_MS) return;
      const isFirst = latest === null;
      const recordedAt = new Date(clock.now() - age).toISOString();
      latest = { ...reading, recordedAt };
      lastReadingAt = Date.now() - age;
      isBlocked = false;
      if (!isFirst) return;
      clearInterval(timer);
      timer = setInterval(emitLatest, POSITION_INTERVAL_MS);
      emitLatest();
    },
    fault => {
      isBlocked = fault !== 'unavailable';
      if (isBlocked) latest = null;
      // Receivers report brief faults between good readings.
      if (!latest) onFault(fault);
    }
  );

  return () => {
    clearInterval(timer);
    unwatch();
  };
}
