// Takes a driver's fixes: one read, one write, then the event.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import type { Caller, Context } from '../context';
import { progressOf } from './readProgress';
import { readForecast } from './routeModels';
import { claimSharing, isTheBus } from './sharing';
import { takeFixes } from './takeFixes';
import { audienceOf, readTripIfSignedIn, saveTrack } from './trackedTrips';
import { requireCrew, requireRunning } from './tripGuards';

export async function reportPositions(
  ctx: Context,
  caller: Caller,
  tripId: string,
  fixes: readonly Fix[]
) {
  // A write fails only because another succeeded, so this ends.
  for (;;) {
    const trip = await readTripIfSignedIn(ctx, caller, tripId);
    requireCrew(caller, trip);
    requireRunning(trip);

    if (!trip.sharingSignInId && !trip.awaitsTakeOver) {
      await claimSharing(ctx, caller, trip);
      continue;
    }
    const now = ctx.clock.now();
    if (!isTheBus(caller, trip))
      return { ...progressOf(trip, now), ignored: true };

    const forecast = await readForecast(ctx, trip);
    const { track, trace, moved, refused } = takeFixes(
      trip,
      forecast,
      fixes,
      now
    );
    const hasChanged = track !== trip.track || trace.length > 0;
    // The next fix makes up for a lost one. Nothing would for a backlog.
    const options = { fixes: trace, waitsForDisk: trace.length > 1 };
    if (hasChanged && !(await saveTrack(ctx, trip, track, options))) continue;

    if (refused.length > 0) ctx.log.debug({ tripId, refused }, 'fixes refused');
    const progress = progressOf({ ...trip, track }, now);
    if (moved) ctx.publish(audienceOf(trip), 'trip:position', progress);
    return progress;
  }
}
