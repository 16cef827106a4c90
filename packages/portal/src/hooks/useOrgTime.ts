// The server's clock, read in the organisation's timezone.

import {
  formatInZone,
  localDate,
  localTime,
  MINUTE_MS,
  type Time,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useAccount } from '../context/SessionContext';
import { api } from '../services/api';

function every(intervalMs: number, tick: () => void) {
  const timer = setInterval(tick, intervalMs);
  return () => clearInterval(timer);
}
const everyMinute = (tick: () => void) => every(MINUTE_MS, tick);

/** Unix milliseconds. */
export function useNow(everyMs = 10_000): number {
  const [now, setNow] = useState(api.clock.now);
  useEffect(() => every(everyMs, () => setNow(api.clock.now())), [everyMs]);
  return now;
}

/** Yesterday for as long as its night shift may have a bus home ahead, then today. */
export function useFirstOpenShiftDate(): string {
  const { organisation } = useAccount();
  return useSyncExternalStore(everyMinute, () =>
    defaultShiftDate(api.clock.now(), 'to_home', organisation)
  );
}

export function useOrgTime() {
  const { timezone } = useAccount().organisation;
  const today = useSyncExternalStore(everyMinute, () =>
    localDate(api.clock.now(), timezone)
  );
  return useMemo(() => {
    /** "05:10" */
    const time = (at: Time) => localTime(at, timezone);
    /** "Tue 12 Jan", with the year unless it is this one. */
    const day = (at: Time) => {
      const thisYear = today.startsWith(formatInZone(at, timezone, 'YYYY'));
      return formatInZone(at, timezone, `ddd D MMM${thisYear ? '' : ' YYYY'}`);
    };
    const dayAndTime = (at: Time) => `${day(at)}, ${time(at)}`;
    return { timezone, today, time, day, dayAndTime };
  }, [timezone, today]);
}
