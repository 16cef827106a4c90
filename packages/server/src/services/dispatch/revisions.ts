// A trip together with the time, shift date, driver and bus that it is to get.

import { millis } from '@shiftline/shared/rules/time';
import type { TripEntity } from '../../db/entities/Trip';

type TripTerms = Pick<
  TripEntity,
  'departAt' | 'shiftDate' | 'driverId' | 'vehicleId'
>;

export interface TripRevision {
  /** As it is now, under its lock. */
  trip: TripEntity;
  next: TripTerms;
}

/** Reads `revisionRows`, given as `$1`. */
export const NEXT_TERMS = `json_to_recordset($1) AS next(id uuid,
  "departAt" timestamptz, "shiftDate" date, "driverId" uuid, "vehicleId" uuid)`;

export const revisionRows = (revisions: readonly TripRevision[]): string =>
  JSON.stringify(revisions.map(({ trip, next }) => ({ ...next, id: trip.id })));

export const changesAnything = ({ trip, next }: TripRevision): boolean =>
  millis(trip.departAt) !== millis(next.departAt) ||
  trip.shiftDate !== next.shiftDate ||
  trip.driverId !== next.driverId ||
  trip.vehicleId !== next.vehicleId;
