// Gives locked trips a new time, shift date, driver or bus.

import { firstFew } from '@shiftline/shared/words/phrase';
import {
  TRIP_TERMS,
  type TripEntity,
  type TripTerm,
} from '../../db/entities/Trip';
import { violates } from '../../db/errors';
import { byId } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { retimeTrips } from '../bookings/retimeTrips';
import type { Tenant, Tx } from '../context';
import type { Facts } from '../facts';
import { recordRoomChanged } from '../network/comingWork';
import { readAdminTrips } from './adminTrips';
import {
  selectDoubleBooked,
  selectSeatless,
  updateTripTerms,
} from './writeTrips.sql';

type TripTerms = Pick<TripEntity, TripTerm>;

export interface TripRevision {
  /** As it is now, under its lock. */
  trip: TripEntity;
  next: TripTerms;
}

const termsOf = (revisions: readonly TripRevision[]): string =>
  JSON.stringify(
    revisions.map(({ trip: { id, pinned }, next }) => ({
      ...next,
      id,
      pinned,
    })),
    ['id', 'pinned', ...TRIP_TERMS]
  );

export const termsChanged = (before: TripTerms, after: TripTerms) =>
  TRIP_TERMS.filter(term => before[term].valueOf() !== after[term].valueOf());

export const isMoved = (before: TripTerms, after: TripTerms) =>
  termsChanged(before, after).some(
    term => term === 'departAt' || term === 'shiftDate'
  );

export const changesAnything = ({ trip, next }: TripRevision): boolean =>
  termsChanged(trip, next).length > 0;

const CHECKS = [
  [selectSeatless, 'too_few_seats.otherBus'],
  [selectDoubleBooked, 'double_booked.riders'],
] as const;

/** The database would refuse these too, but without naming the riders. */
export async function checkRevisions(
  tx: Tx,
  tenant: Tenant,
  revisions: readonly TripRevision[]
): Promise<void> {
  for (const [selectClashes, refusal] of CHECKS) {
    const riders = await selectClashes(tx.db, { terms: termsOf(revisions) });
    if (riders.length === 0) continue;
    const tripIds = riders.map(({ tripId }) => tripId);
    throw conflict(refusal, {
      riders: firstFew([...new Set(riders.map(({ fullName }) => fullName))]),
      trips: await nameTrips(tx, tenant, tripIds),
    }).with({ details: { riders } });
  }
}

/**
 * The double-booking index is checked row by row. So when a week of trips all
 * move to the next shift date, Friday has to make room before Thursday moves.
 */
export function inSafeOrder(
  revisions: readonly TripRevision[]
): TripRevision[][] {
  const byDate = (moving: TripRevision[]) =>
    [...new Set(moving.map(({ next }) => next.shiftDate))]
      .sort()
      .map(date => moving.filter(({ next }) => next.shiftDate === date));
  const where = (test: (from: string, to: string) => boolean) =>
    revisions.filter(({ trip, next }) => test(trip.shiftDate, next.shiftDate));
  return [
    where((from, to) => to === from),
    ...byDate(where((from, to) => to < from)),
    ...byDate(where((from, to) => to > from)).reverse(),
  ];
}

function explainViolation(error: unknown): never {
  if (violates(error, 'trips_one_running')) throw conflict('driver_busy');
  if (violates(error, 'bookings_one_per_direction'))
    throw conflict('double_booked.justNow');
  throw error;
}

/** Returns the seats that changed. */
export async function writeRevisions(
  tx: Tx,
  tenant: Tenant,
  revisions: readonly TripRevision[]
) {
  const now = tx.clock.now().toISOString();
  for (const turn of inSafeOrder(revisions))
    await updateTripTerms(tx.db, { terms: termsOf(turn), now }).catch(
      explainViolation
    );
  const trips = revisions.map(({ trip }) => trip);
  recordRoomChanged(tx, tenant, trips);
  tx.record(tenant, 'tripsTouched', trips);
  // One that comes back from being cancelled has missed its route's edits.
  const retimed = revisions.flatMap(({ trip, next }) =>
    trip.status === 'cancelled' || isMoved(trip, next) ? trip.id : []
  );
  return retimeTrips(tx, tenant, retimed);
}

export async function reviseTrips(
  tx: Tx,
  tenant: Tenant,
  revisions: readonly TripRevision[]
): Promise<Facts['tripsChanged'][]> {
  if (revisions.length === 0) return [];
  await checkRevisions(tx, tenant, revisions);

  const ids = revisions.map(({ trip }) => trip.id);
  const earlier = await readAdminTrips(tx, tenant, ids);
  tx.record(
    tenant,
    'seatsChanged',
    await writeRevisions(tx, tenant, revisions)
  );
  const later = byId(await readAdminTrips(tx, tenant, ids));
  const changed = earlier.map(before => ({
    before,
    after: later.get(before.id) ?? before,
  }));
  tx.record(tenant, 'tripsChanged', changed);
  return changed;
}

/** From now on their timetable leaves alone each field that this changes. */
export const reviseByHand = (
  tx: Tx,
  tenant: Tenant,
  revisions: readonly TripRevision[]
) =>
  reviseTrips(
    tx,
    tenant,
    revisions.filter(changesAnything).map(({ trip, next }) => {
      const pins = new Set([...trip.pinned, ...termsChanged(trip, next)]);
      return { trip: { ...trip, pinned: [...pins] }, next };
    })
  );
