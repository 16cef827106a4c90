// The steps that every change of requests shares: lock, book, update, record.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { formatDate } from '@shiftline/shared/rules/time';
import { phrase, type KeyUnder } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { conflict, found, type Refusal } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { lockTrips } from '../bookings/lockTrips';
import {
  BY_REQUEST,
  placeBookings,
  seatedOrThrow,
} from '../bookings/placeBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Caller, Tenant, Tx } from '../context';
import { readOpenWaits } from '../waitlist/readWaits';
import { leaveLists } from '../waitlist/writeWaits';
import { publishRequestsChanged } from './approvers';
import {
  isOfShift,
  seatOnTrip,
  seatReplacedBy,
  type Candidate,
  type SeatOptions,
} from './matching';
import { readRequestsById } from './readRequests';
import { closeApproversNotices, mailDeskAbout } from './requestNews';
import { withSeatOptions } from './seatOptions';

const inIdOrder = ({ orgId }: Tenant, ids: readonly string[]) =>
  ({
    where: { orgId, id: Any(ids) },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  }) as const;

/** Also blocks the riders' own bookings while seats are chosen for them. */
export const lockRequesters = (
  { db }: Tx,
  tenant: Tenant,
  ids: readonly string[]
) => db.find(UserEntity, inIdOrder(tenant, ids));

/** The requests as they are under the lock. */
export async function lockRequests(
  tx: Tx,
  tenant: Tenant,
  ids: readonly string[]
): Promise<ExtraRequest[]> {
  const locking = inIdOrder(tenant, ids);
  const rows = await tx.db.findBy(ExtraRequestEntity, locking.where);
  await lockRequesters(
    tx,
    tenant,
    rows.map(({ riderId }) => riderId)
  );
  await tx.db.find(ExtraRequestEntity, locking);
  return readRequestsById(tx, tenant, ids);
}

export const lockRequest = async (tx: Tx, tenant: Tenant, id: string) =>
  found((await lockRequests(tx, tenant, [id]))[0], 'request');

/** Locks the trips in question, then reads them as they are under the lock. */
export async function lockSeatOptions(
  tx: Tx,
  tenant: Tenant,
  requests: readonly ExtraRequest[],
  reachMin?: number
) {
  const read = () => withSeatOptions(tx, tenant, requests, reachMin);
  const trips = (await read()).flatMap(({ options }) => [
    ...options.candidates,
    ...options.activeSeats,
  ]);
  await lockTrips(
    tx,
    tenant,
    trips.map(({ tripId }) => tripId)
  );
  return read();
}

export type AllottedRequest = ExtraRequest & {
  options: SeatOptions;
  trip?: Candidate;
};

/** Once a request has its ride, a seat freed on the usual bus is no use. */
export async function endWaitsOfShift(
  tx: Tx,
  tenant: Tenant,
  served: readonly AllottedRequest[]
) {
  if (served.length === 0) return;
  const riderId = Any(served.map(request => request.riderId));
  const waits = (await readOpenWaits(tx, tenant, { riderId })).filter(wait =>
    served.some(
      request =>
        request.riderId === wait.riderId &&
        request.direction === wait.direction &&
        isOfShift(wait, request.options)
    )
  );
  await leaveLists(tx, tenant, waits);
}

/** Books those that have a trip, each in place of the seat of its shift. */
export async function bookRequests(
  tx: Tx,
  tenant: Tenant,
  requests: readonly AllottedRequest[]
) {
  const seats = requests.flatMap(({ id, riderId, options, trip }) =>
    trip
      ? {
          ...trip,
          id,
          riderId,
          replaces: seatOnTrip(options, trip)?.id,
          released: seatReplacedBy(trip, options),
        }
      : []
  );
  const bookingIds = seats.flatMap(({ released }) => released?.id ?? []);
  if (bookingIds.length > 0)
    await releaseBookings(tx, tenant, { bookingIds }, 'request');
  const placements = await placeBookings(tx, tenant, seats, BY_REQUEST);
  await endWaitsOfShift(
    tx,
    tenant,
    requests.filter(({ trip }) => trip)
  );

  const booked = [];
  for (const [index, { id, riderId, tripId, released }] of seats.entries()) {
    const link = {
      tripId,
      bookingId: seatedOrThrow(placements[index]).bookingId,
    };
    await tx.db.update(ExtraRequestEntity, id, link);
    booked.push({
      ...link,
      id,
      userId: riderId,
      releasedPickupAt: released?.pickupAt,
    });
  }
  return booked;
}

/** Returns them as they are afterwards. */
export async function updateRequests(
  tx: Tx,
  tenant: Tenant,
  requests: readonly ExtraRequest[],
  changes: Partial<ExtraRequestEntity>
): Promise<ExtraRequest[]> {
  if (requests.length === 0) return [];
  const ids = idsOf(requests);
  await tx.db.update(ExtraRequestEntity, { id: Any(ids) }, changes);
  publishRequestsChanged(tx, tenant, requests);
  tx.record(
    tenant,
    'extraTripsChanged',
    requests.filter(({ status }) =>
      [status, changes.status].includes('approved')
    )
  );
  if (changes.status && changes.status !== 'pending')
    await closeApproversNotices(tx, tenant, requests, changes.status);
  return readRequestsById(tx, tenant, ids);
}

/** The transport desk hears of the taxis that it can call off. */
export async function withdrawRequests(
  tx: Tx,
  tenant: Tenant,
  requests: readonly ExtraRequest[]
): Promise<void> {
  await updateRequests(tx, tenant, requests, { status: 'withdrawn' });
  const withTaxi = requests.filter(({ taxiNote }) => taxiNote);
  await mailDeskAbout(tx, tenant, 'taxiNotNeeded', withTaxi);
}

/** Of several riders, a refusal says whom it is about. */
export const withRiderName = (
  refusal: Refusal,
  name: string,
  among: readonly unknown[]
) =>
  among.length > 1
    ? refusal.with({
        reason: phrase('notices.aboutRider', {
          name,
          text: refusal.parts.reason,
        }),
      })
    : refusal;

export const alreadySettled = ({
  status,
  riderName,
  decidedByName,
}: ExtraRequest) =>
  status === 'withdrawn'
    ? conflict('already_settled.withdrawn', { name: riderName })
    : conflict(
        `already_settled.${status === 'approved' ? status : 'declined'}`,
        { name: decidedByName ?? '' }
      );

/** Only admins' decisions are listed in the activity record. */
export async function recordRequests(
  tx: Tx,
  caller: Caller,
  action: KeyUnder<'activity.request'>,
  requests: readonly ExtraRequest[]
): Promise<void> {
  if (caller.role !== 'admin') return;
  for (const { id, riderName, date, desiredTime } of requests)
    await recordActivity(tx, caller, `request.${action}`, id, {
      rider: riderName,
      date: formatDate(date),
      time: desiredTime,
    });
}
