// The server's time. A component renders again only when its reading changes.

import { useMemo, useSyncExternalStore } from 'react';
import {
  localDate,
  MINUTE_MS,
  SECOND_MS,
  type Time,
} from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { useAccount, useApi } from '../context/SessionContext';

const readers = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

/** One timer serves every reader, and runs only while there is one. */
function onEachSecond(reader: () => void) {
  if (readers.size === 0)
    ticker = setInterval(() => readers.forEach(tell => tell()), SECOND_MS);
  readers.add(reader);
  return () => {
    readers.delete(reader);
    if (readers.size === 0) clearInterval(ticker);
  };
}

export function useClockReading<Reading extends string | number | boolean>(
  read: (now: number) => Reading
): Reading {
  const { clock } = useApi();
  return useSyncExternalStore(onEachSecond, () => read(clock.now()));
}

/** Unix milliseconds, rounded down to the step. */
export const useNow = (stepMs = SECOND_MS): number =>
  useClockReading(now => now - (now % stepMs));

/** The organisation's date. */
export function useToday(): string {
  const { timezone } = useAccount().organisation;
  // In every timezone, midnight falls on a quarter of an hour.
  const now = useNow(15 * MINUTE_MS);
  return useMemo(() => localDate(now, timezone), [now, timezone]);
}

export const useHasReached = (moment: Time): boolean =>
  useClockReading(now => hasReached(now, moment));
