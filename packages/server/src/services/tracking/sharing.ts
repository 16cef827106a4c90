// Which of a driver's sign-ins is the bus: only its positions count.

import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { IsNull } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import type { Caller, Context, Handler, Tx } from '../context';
import { publishStatus } from './readProgress';
import {
  readTrackedTrip,
  readTrackedTrips,
  type TrackedTrip,
} from './trackedTrips';

/** A caller with no sign-in of its own counts as one for each user. */
export const signInOf = ({ id, signInId }: Caller): string => signInId ?? id;

export const isTheBus = (driver: Caller, trip: TripEntity | TrackedTrip) =>
  !trip.awaitsTakeOver && trip.sharingSignInId === signInOf(driver);

/** Makes the driver's sign-in the bus. Call with the trip locked. */
export async function shareFrom(tx: Tx, driver: Caller, trip: TripEntity) {
  const sharingSignInId = signInOf(driver);
  const handovers = [...trip.handovers];
  // A trip that was given back to the same phone is still on the same bus.
  if (trip.awaitsTakeOver && trip.sharingSignInId !== sharingSignInId) {
    const { track } = await readTrackedTrip(tx, trip, trip.id);
    handovers.push({ after: track?.marker?.fix.recordedAt ?? null });
  }
  await tx.db.update(TripEntity, trip.id, {
    sharingSignInId,
    awaitsTakeOver: false,
    handovers,
  });
}

/** A trip that no driver started takes the first sign-in to report. */
export async function claimSharing(
  ctx: Context,
  driver: Caller,
  { id }: TrackedTrip
) {
  const unclaimed = { sharingSignInId: IsNull(), awaitsTakeOver: false };
  await ctx.db.update(
    TripEntity,
    { id, driverId: driver.id, ...unclaimed },
    { sharingSignInId: signInOf(driver) }
  );
  ctx.publish({ userIds: [driver.id] }, 'trips:changed', null);
}

/**
 * After a change of driver on the road, or of a bus that has broken down, no
 * position counts until Take over.
 */
export const awaitTakeOver: Handler<'tripsChanged'> = async (
  tx,
  tenant,
  changes
) => {
  const ids: string[] = [];
  for (const { before, after } of changes) {
    const hasReliefBus =
      isBrokenDown(after) && after.vehicleId !== before.vehicleId;
    const isRelieved = hasReliefBus || after.driverId !== before.driverId;
    if (after.status !== 'started' || !isRelieved) continue;
    ids.push(after.id);
    const trip = await tx.db.findOneByOrFail(TripEntity, { id: after.id });
    await tx.db.update(TripEntity, after.id, {
      awaitsTakeOver: true,
      ...(hasReliefBus && {
        relievedPlates: [...(trip.relievedPlates ?? []), before.plate],
        // Even the same phone will then be on another bus.
        sharingSignInId: null,
      }),
    });
  }
  if (ids.length === 0) return;
  for (const trip of await readTrackedTrips(tx, tenant, ids))
    publishStatus(tx, trip);
};
