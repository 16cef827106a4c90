// Checks a shift sheet's ready rows once more, and books them in steps.

import { phrase, type Phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { UserEntity } from '../../db/entities/User';
import { batchesOf } from '../../lib/batches';
import { byId, idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import {
  BY_IMPORT,
  placeBookings,
  type Placement,
} from '../bookings/placeBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Tenant, Tx } from '../context';
import { splitIntoLanes } from './bookingOrder';
import { readDirectory } from './directory';
import { updateRows, type PlanImport } from './importRows';
import { deleteDaysOff } from './imports.sql';
import { planShifts, type RowSeatRequest } from './planShifts';
import { accepted, problem, rejected, type RowResult } from './rowResult';
import type { ExistingSeat } from './schedule';
import { openSheet } from './sheetRoster';

const RELEASES_PER_STEP = 200;

const sincePreview = (cause: Phrase) =>
  problem('date', 'sincePreview', { cause });

/** A row has no placement if its seat is no longer the sheet's to move. */
function resultOf(row: RowResult, placement: Placement | undefined): RowResult {
  if (!placement)
    return rejected(
      row,
      sincePreview(phrase('imports.sincePreview.seatChanged'))
    );
  if (placement.outcome === 'refused')
    return rejected(
      row,
      sincePreview(seatRefusal(placement.code).parts.reason)
    );
  return placement.outcome === 'unchanged'
    ? accepted(row, 'unchanged', row.note)
    : row;
}

type CheckedSeat = Pick<ExistingSeat, 'id' | 'riderId' | 'tripId'>;

/**
 * Takes the locks, in their order. The check held none, so it returns the ids of
 * the `seats` that are still an import's, on the trips where it found them.
 */
async function lockAndRecheck(
  tx: Tx,
  tenant: Tenant,
  seats: CheckedSeat[],
  requests: RowSeatRequest[] = []
): Promise<Set<string>> {
  const touched = [...seats, ...requests];
  await tx.db
    .createQueryBuilder(UserEntity, 'rider')
    .select('id')
    .where({ id: Any([...new Set(touched.map(({ riderId }) => riderId))]) })
    .orderBy('id')
    .setLock('pessimistic_read')
    .getRawMany();
  await lockTrips(
    tx,
    tenant,
    touched.map(({ tripId }) => tripId)
  );
  if (seats.length === 0) return new Set();

  const checked = byId(seats);
  const held = await tx.db
    .createQueryBuilder(BookingEntity, 'booking')
    .select('id, "tripId"')
    .where({ id: Any(idsOf(seats)), source: 'import', status: 'booked' })
    .getRawMany<{ id: string; tripId: string }>();
  return new Set(
    idsOf(held.filter(({ id, tripId }) => checked.get(id)?.tripId === tripId))
  );
}

/** Releases seats of an old shift, and tells their riders. */
async function release(tx: Tx, tenant: Tenant, bookingIds: string[]) {
  if (bookingIds.length === 0) return;
  const released = await releaseBookings(tx, tenant, { bookingIds }, 'roster');
  tx.record(
    tenant,
    'tripNews',
    released.map(({ riderId: userId, tripId, bookingId }) => ({
      kind: 'trip_cancelled' as const,
      userId,
      tripId,
      bookingId,
      tripRuns: true,
    }))
  );
}

/** Returns each request's placement, unless its seat was lost. */
async function place(tx: Tx, tenant: Tenant, requests: RowSeatRequest[]) {
  const seats = requests.flatMap(
    ({ replaces: id, riderId, leaves, strands }) =>
      id && leaves
        ? [{ id, riderId, tripId: leaves.id }, strands ?? []].flat()
        : []
  );
  const own = await lockAndRecheck(tx, tenant, seats, requests);
  const placements = new Map<RowSeatRequest, Placement | undefined>();
  const kept = requests.filter(
    ({ replaces }) => !replaces || own.has(replaces)
  );
  // Moves go first, since new riders count on the seats that they free.
  for (const round of [
    kept.filter(({ replaces }) => replaces),
    kept.filter(({ replaces }) => !replaces),
  ]) {
    const placed = await placeBookings(tx, tenant, round, BY_IMPORT);
    round.forEach((request, index) => placements.set(request, placed[index]));
  }
  const seated = kept.filter(
    request => placements.get(request)?.outcome !== 'refused'
  );
  await release(
    tx,
    tenant,
    seated.flatMap(({ strands }) =>
      strands && own.has(strands.id) ? strands.id : []
    )
  );
  await deleteDaysOff(tx.db, {
    userIds: seated.map(({ riderId }) => riderId),
    dates: seated.map(({ bus }) => bus.shiftDate),
  });
  return placements;
}

export const planShiftSteps: PlanImport = async (ctx, caller, job, ready) => {
  const directory = await readDirectory(ctx, caller);
  const sheet = await openSheet(ctx, caller, directory, job);
  const { rows, requests, releases } = await planShifts(
    ctx,
    caller,
    sheet,
    ready
  );
  const releasing = [...batchesOf(releases, RELEASES_PER_STEP)].map(step => ({
    items: step.flatMap(({ position }) => rows[position]?.row ?? []),
    async run(tx: Tx) {
      const own = await lockAndRecheck(
        tx,
        caller,
        step.map(({ seat }) => seat)
      );
      await release(tx, caller, [...own]);
      const lost = step.flatMap(({ position, seat }) =>
        own.has(seat.id) ? [] : (rows[position] ?? [])
      );
      await updateRows(
        tx,
        job,
        lost.map(row => resultOf(row, undefined))
      );
    },
  }));
  const steps = (await splitIntoLanes(requests)).map(({ lane, step }) => ({
    lane,
    items: step.flatMap(({ position }) => rows[position]?.row ?? []),
    async run(tx: Tx) {
      const placements = await place(tx, caller, step);
      const revised = step.flatMap(request => {
        const row = rows[request.position];
        const result = row && resultOf(row, placements.get(request));
        return result && result !== row ? result : [];
      });
      await updateRows(tx, job, revised);
    },
  }));
  return { rows, steps: [...releasing, ...steps] };
};
