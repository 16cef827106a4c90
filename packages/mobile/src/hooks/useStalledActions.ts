// The driver's unsent actions, once they have waited long enough to mention.

import { millis, SECOND_MS } from '@shiftline/shared/rules/time';
import { useDriverRun } from '../context/DriverRunContext';
import { useClockReading } from './useClock';
import { useOffline } from './useOffline';

const STALLED_AFTER_MS = 3 * SECOND_MS;

export function useStalledActions() {
  const { unsent } = useDriverRun();
  const offline = useOffline();
  const isSlow = useClockReading(now =>
    unsent.some(({ at }) => now - millis(at) > STALLED_AFTER_MS)
  );
  return offline || isSlow ? unsent : [];
}
