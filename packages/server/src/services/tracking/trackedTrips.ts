// Reads all that tracking needs to know of a trip, and stores its track.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import { VehiclePositionEntity } from '../../db/entities/VehiclePosition';
import { found } from '../../lib/refusal';
import { callerCheck } from '../activeSession.sql';
import type { Audience, Caller, Context, Tenant } from '../context';
import type { Forecast } from './arrivals/forecast';
import { takeFixes } from './takeFixes';
import type { Track } from './track';
import * as sql from './tracking.sql';

export type TrackedTrip = sql.TrackedTrip;
type Reader = Pick<Context, 'db'>;

/** Over twice what a phone sends in the six hours that a trip can last. */
const MAX_FIXES_REPLAYED = 5000;

export const readTrackedTrip = async (
  { db }: Reader,
  { orgId }: Tenant,
  id: string
) => found((await sql.selectTrip(db, { orgId, id }))[0], 'trip');

export async function readTripIfSignedIn(
  { db }: Reader,
  caller: Caller,
  id: string
) {
  const values = { id, orgId: caller.orgId, ...callerCheck.valuesFor(caller) };
  return found((await sql.selectTripIfSignedIn(db, values))[0], 'trip');
}

export const readTrackedTrips = (
  { db }: Reader,
  { orgId }: Tenant,
  ids: readonly string[]
) => sql.selectTrips(db, { orgId, id: ids });

export const audienceOf = (trip: TrackedTrip): Audience => ({
  userIds: [trip.driverId, ...trip.riderIds],
  adminsOf: trip.orgId,
});

interface SaveOptions {
  fixes?: readonly Fix[];
  /** If false, a crash of PostgreSQL in the next moment undoes the whole transaction. */
  waitsForDisk?: boolean;
}

/** False if the trip or its track has changed since it was read. */
export async function saveTrack(
  { db }: Reader,
  trip: TrackedTrip,
  track: Track,
  { fixes = [], waitsForDisk = true }: SaveOptions = {}
): Promise<boolean> {
  const trace = JSON.stringify(fixes);
  const values = { ...trip, track, trace, waitsForDisk };
  return (await sql.upsertTrack(db, values)).length > 0;
}

/** Works the track out afresh from every stored position, late ones included. */
export async function replayTrip(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  trip: TrackedTrip,
  forecast: Forecast
) {
  const fixes = await db.find(VehiclePositionEntity, {
    where: { tripId: trip.id },
    order: { recordedAt: 'ASC' },
    take: MAX_FIXES_REPLAYED,
  });
  return takeFixes({ ...trip, track: null }, forecast, fixes, clock.now());
}
