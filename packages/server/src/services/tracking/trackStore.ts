// Stores a trip's track and its raw positions.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import { prepared, queryRows } from '../../db/sql';
import { isoText } from '../../db/statement';
import type { Context } from '../context';
import type { Outlook } from './arrivals/forecast';
import { takeFixes } from './takeFixes';
import type { Track } from './track';
import type { TrackedTrip } from './trackedTrips';

/** Over twice what a phone sends in the six hours that a trip can last. */
const MOST_FIXES_REPLAYED = 5000;

// The lock makes a report that races End land wholly before it, or not at all.
const upsertTrack = prepared(
  'save-track',
  `WITH saved AS (
     INSERT INTO trip_tracks AS k ("tripId", "orgId", revision, track)
     SELECT id, "orgId", $3::int + 1, $4 FROM trips
     WHERE id = $1 AND "driverId" = $2 AND status = 'started' FOR SHARE
     ON CONFLICT ("tripId") DO UPDATE
     SET revision = excluded.revision, track = excluded.track
     WHERE k.revision = $3
     RETURNING "tripId", "orgId"
   ), traced AS (
     INSERT INTO vehicle_positions
       ("tripId", "orgId", lat, lng, heading, speed, "recordedAt")
     SELECT * FROM saved, json_to_recordset($5) AS fix(lat float8, lng float8,
       heading float8, speed float8, "recordedAt" timestamptz)
     ON CONFLICT DO NOTHING
   )
   SELECT FROM saved`
);

/** False if the trip or its track has changed since it was read. */
export async function saveTrack(
  { db }: Pick<Context, 'db'>,
  { id, driverId, revision }: TrackedTrip,
  track: Track,
  trace: readonly Fix[] = []
): Promise<boolean> {
  const values = [id, driverId, revision, track, JSON.stringify(trace)];
  return (await upsertTrack(db, values)).length > 0;
}

/** Works the track out afresh from every stored position, late ones included. */
export async function replayTrip(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  trip: TrackedTrip,
  outlook: Outlook
) {
  const fixes = await queryRows<Fix>(
    db,
    `SELECT lat, lng, heading, speed, ${isoText('p', 'recordedAt')}
     FROM vehicle_positions p WHERE "tripId" = $1
     ORDER BY p."recordedAt" LIMIT $2`,
    [trip.id, MOST_FIXES_REPLAYED]
  );
  const afresh = { ...trip, track: null };
  return takeFixes(afresh, outlook, fixes, clock.now().getTime());
}
