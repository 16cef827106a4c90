// The server's time. A component renders only when its selected value changes.

import { useMemo, useSyncExternalStore } from 'react';
import {
  localDate,
  MINUTE_MS,
  SECOND_MS,
  type Time,
} from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { useAccount, useApi } from '../context/SessionContext';

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

/** All listeners share one timer, which stops when none is left. */
function subscribe(listener: () => void) {
  if (listeners.size === 0)
    ticker = setInterval(
      () => listeners.forEach(notify => notify()),
      SECOND_MS
    );
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

export function useClockValue<Value extends string | number | boolean>(
  select: (now: number) => Value
): Value {
  const { clock } = useApi();
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** Unix milliseconds, rounded down to the step. */
export const useNow = (stepMs = SECOND_MS): number =>
  useClockValue(now => now - (now % stepMs));

/** The organisation's date. */
export function useToday(): string {
  const { timezone } = useAccount().organisation;
  // In every timezone, midnight falls on a quarter of an hour.
  const now = useNow(15 * MINUTE_MS);
  return useMemo(() => localDate(now, timezone), [now, timezone]);
}

export const useHasReached = (moment: Time): boolean =>
  useClockValue(now => hasReached(now, moment));
