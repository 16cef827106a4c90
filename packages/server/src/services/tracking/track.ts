// What is stored of a running trip between one report and the next.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import { millis, SECOND_MS, type Time } from '@shiftline/shared/rules/time';
import type { Run, TimedPoint } from './arrivals/run';

/** Fixes that agree with each other, but not with the marker. */
export interface Outliers {
  since: string;
  latest: Fix;
}

export interface Track {
  marker: { fix: Fix; receivedAt: number } | null;
  doubt: Outliers | null;
  run: Run;
  /** For each stop, in seconds after the scheduled departure. */
  estimates: number[];
  travelledShare: number;
  /** How many of the trip's handovers the run has been through. */
  handovers?: number;
}

export const timedPointOf = (
  { lat, lng, recordedAt }: Fix,
  departAt: Time
): TimedPoint => ({
  t: (millis(recordedAt) - millis(departAt)) / SECOND_MS,
  lat,
  lng,
});

/** Whether the fix is from the time of the bus that was relieved. */
export const isBefore = (fix: Fix, handover?: { after: string | null }) =>
  !!handover?.after && millis(fix.recordedAt) <= millis(handover.after);

/** Turns one of the estimator's times back into an instant. */
export const instantAfter = (
  departAt: Time,
  seconds: number | null | undefined
): Date | null =>
  seconds == null
    ? null
    : new Date(millis(departAt) + Math.round(seconds) * SECOND_MS);
