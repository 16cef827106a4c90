// What is stored of a running trip between one report and the next.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import { millis, SECOND_MS, type Time } from '@shiftline/shared/rules/time';
import type { Run, Sighting } from './arrivals/run';

/** Fixes that agree with each other, but not with the marker. */
export interface Doubt {
  since: string;
  latest: Fix;
}

export interface Track {
  marker: { fix: Fix; receivedAt: number } | null;
  doubt: Doubt | null;
  run: Run;
  /** For each stop, in seconds after the scheduled departure. */
  estimates: number[];
  travelledShare: number;
}

export const sightingOf = (
  { lat, lng, recordedAt }: Fix,
  departAt: Time
): Sighting => ({
  t: (millis(recordedAt) - millis(departAt)) / SECOND_MS,
  lat,
  lng,
});

/** Turns one of the estimator's times back into an instant. */
export const instantAfter = (
  departAt: Time,
  seconds: number | null | undefined
): Date | null =>
  seconds == null
    ? null
    : new Date(millis(departAt) + Math.round(seconds) * SECOND_MS);
