// Marks a rider as away, which releases their seats, and ends that again.

import type {
  AddedAbsence,
  AwayDates,
} from '@shiftline/shared/contracts/absences';
import { seatsDuring } from '@shiftline/shared/rules/absences';
import { canGiveUp } from '@shiftline/shared/rules/bookingOptions';
import { datesPhrase } from '@shiftline/shared/rules/names';
import { Between, MoreThanOrEqual } from 'typeorm';
import { AbsenceEntity } from '../../db/entities/Absence';
import { BookingEntity } from '../../db/entities/Booking';
import { idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { nameRiders } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockRider } from '../bookings/lockTrips';
import { listAbsences } from '../bookings/readAbsences';
import { listComingSeats, readBookings } from '../bookings/readBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Caller, Context, Tx } from '../context';
import type { Facts } from '../facts';
import { announcementTo, notify } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { readUser } from './readUsers';

async function recordChange(
  tx: Tx,
  caller: Caller,
  change: 'away' | 'back',
  absence: AbsenceEntity
) {
  const { userId, orgId } = absence;
  tx.record(caller, 'ridersChanged', [{ id: userId }]);
  tx.publish({ userIds: [userId], adminsOf: orgId }, 'trips:changed', null);
  if (caller.id === userId) return;
  await recordActivity(tx, caller, `user.${change}`, userId, {
    name: await nameRiders(tx, [{ riderId: userId }]),
    dates: datesPhrase(absence),
  });
}

/** One notice. It names the seats, if there were any. */
async function notifyRider(
  tx: Tx,
  { orgId, userId, fromDate, untilDate }: AbsenceEntity,
  seats: Facts['seatsReleased'][]
) {
  const away = { fromDate, untilDate };
  const news = {
    userId,
    kind: 'trip_cancelled',
    tripRuns: true,
    away,
  } as const;
  tx.record(
    { orgId },
    'tripNews',
    seats.map(({ tripId, bookingId }) => ({ ...news, tripId, bookingId }))
  );
  if (seats.length > 0) return;
  const { timezone } = await readOrganisation(tx, { orgId });
  await notify(tx, { orgId }, [
    announcementTo(userId, { tripId: null, away }, timezone),
  ]);
}

/** Read back, so that the repeat of a call whose reply was lost says the same. */
async function readReleasedSeats(tx: Tx, absence: AbsenceEntity) {
  const seats = await tx.db.findBy(BookingEntity, {
    riderId: absence.userId,
    shiftDate: Between(absence.fromDate, absence.untilDate),
    cancelCause: 'absence',
    cancelledAt: MoreThanOrEqual(absence.createdAt),
  });
  return readBookings(tx, absence, idsOf(seats));
}

export const addAbsence = transactional(
  async (
    tx,
    caller,
    userId: string,
    dates: AwayDates
  ): Promise<AddedAbsence> => {
    const now = tx.clock.now();
    const isOwn = caller.id === userId;
    const rider = await lockRider(tx, caller, userId);
    const settings = await readOrganisation(tx, caller);
    const fields = { ...dates, userId, orgId: caller.orgId };
    const repeated = await tx.db.findOneBy(AbsenceEntity, fields);
    const absence =
      repeated ??
      (await tx.db.save(AbsenceEntity, { ...fields, createdAt: now }));
    if (!repeated) await recordChange(tx, caller, 'away', absence);

    const seats = seatsDuring(dates, await listComingSeats(tx, rider));
    const kept = seats.filter(
      seat => isOwn && !canGiveUp(seat, settings, tx.call?.arrivedAt ?? now)
    );
    const bookingIds = idsOf(seats.filter(seat => !kept.includes(seat)));
    const freed = await releaseBookings(tx, caller, { bookingIds }, 'absence');
    if (!isOwn && (!repeated || freed.length > 0))
      await notifyRider(tx, absence, freed);

    const released = await readReleasedSeats(tx, absence);
    return { id: absence.id, userId, ...dates, released, kept };
  }
);

export const addOwnAbsence = (ctx: Context, caller: Caller, dates: AwayDates) =>
  addAbsence(ctx, caller, caller.id, dates);

export const listAbsencesOf = async (
  ctx: Context,
  caller: Caller,
  userId: string
) => listAbsences(ctx, await readUser(ctx, caller, userId));

export const endAbsence = transactional(async (tx, caller, id: string) => {
  const { orgId, role } = caller;
  const absence = await tx.db.findOne(AbsenceEntity, {
    where: { id, orgId, ...(role !== 'admin' && { userId: caller.id }) },
    lock: { mode: 'pessimistic_write' },
  });
  await recordChange(tx, caller, 'back', found(absence, 'absence'));
  await tx.db.delete(AbsenceEntity, id);
});
