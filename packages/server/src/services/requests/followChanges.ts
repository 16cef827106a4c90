// What happens to requests when their riders leave or book, or their seats or stops go.

import { wasTakenAway } from '@shiftline/shared/rules/bookings';
import { stageOf } from '@shiftline/shared/rules/requests';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import type { Handler, Tenant, Tx } from '../context';
import { stopInPlaceOf } from '../network/planStops';
import { updateRequests, withdrawRequests } from './changeRequest';
import { isOnTime, seatOfShift } from './matching';
import {
  readOpenRequests,
  readRequests,
  selectRequests,
  UNSEATED,
} from './readRequests';
import { mailDeskAbout, notifyRequesters } from './requestNews';
import { withSeatOptions } from './seatOptions';

/** The riders have to be locked. */
export async function withdrawRequestsOf(
  tx: Tx,
  tenant: Tenant,
  riderIds: readonly string[]
): Promise<void> {
  const open = await readOpenRequests(tx, tenant, riderIds);
  await withdrawRequests(tx, tenant, open);
}

/**
 * A request stops waiting once its rider chooses a bus for that shift, or is
 * given one at the time they asked for.
 */
export const closeRequestsOfSeats: Handler<'seatsPlaced'> = async (
  tx,
  tenant,
  placed
) => {
  const seats = placed.filter(seat => seat.isNewTrip && seat.hasOpenRequest);
  if (seats.length === 0) return;
  const riderId = Any(seats.map(seat => seat.riderId));
  const waiting = await readRequests(
    selectRequests(tx, tenant).andWhere({
      ...UNSEATED,
      status: 'approved',
      expired: false,
      riderId,
    })
  );

  for (const request of await withSeatOptions(tx, tenant, waiting)) {
    const seat = seatOfShift(request.options);
    const placement = seats.find(({ bookingId }) => bookingId === seat?.id);
    if (!seat || !placement) continue;
    const isAsAsked = isOnTime(seat, request.options);
    if (!isAsAsked && !placement.byRider) continue;
    await updateRequests(tx, tenant, [request], {
      tripId: seat.tripId,
      bookingId: seat.id,
      awaitsTimetable: false,
    });
    if (!isAsAsked)
      await notifyRequesters(tx, tenant, 'own_seat', [{ ...request, seat }]);
  }
};

/** A request whose seat was taken away goes back on the list to schedule. */
export const reopenRequestsOfSeats: Handler<'seatsReleased'> = async (
  tx,
  tenant,
  seats
) => {
  const lost = seats.filter(({ cause }) => wasTakenAway(cause));
  if (lost.length === 0) return;
  const where = { bookingId: Any(lost.map(({ bookingId }) => bookingId)) };
  const reopened = await updateRequests(
    tx,
    tenant,
    await readRequests(selectRequests(tx, tenant).andWhere(where)),
    { tripId: null, bookingId: null }
  );
  await mailDeskAbout(
    tx,
    tenant,
    'needsBus',
    reopened.filter(request => stageOf(request, tx.clock.now()) === 'waiting')
  );
};

export const moveRequestStops: Handler<'stopsChanged'> = async (
  tx,
  { orgId },
  edits
) => {
  for (const { route, plan } of edits)
    for (const old of plan.removed) {
      const stops = old.atWorkplace
        ? plan.stops
        : homeSideStops({ ...route, ...plan });
      await tx.db.update(
        ExtraRequestEntity,
        { ...UNSEATED, orgId, stopId: old.id },
        { stopId: stopInPlaceOf(old, plan, stops)?.id ?? old.id }
      );
    }
};
