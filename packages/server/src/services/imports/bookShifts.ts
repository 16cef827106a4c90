// Checks a shift sheet's ready rows once more, and books them in steps.

import { phrase, type Phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import {
  BY_IMPORT,
  placeBookings,
  type Placement,
} from '../bookings/placeBookings';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Tenant, Tx } from '../context';
import { splitIntoSteps } from './bookingOrder';
import { readDirectory } from './directory';
import { updateRows, type PlanImport } from './importRows';
import { planShifts, type RowSeatRequest } from './planShifts';
import { accepted, problem, rejected, type RowResult } from './rowResult';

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

/** The check held no locks, so a seat may since have become the rider's own. */
async function withoutLostSeats(
  tx: Tx,
  requests: RowSeatRequest[]
): Promise<RowSeatRequest[]> {
  const moving = requests.flatMap(({ replaces }) => replaces ?? []);
  if (moving.length === 0) return requests;
  const seats = await tx.db
    .createQueryBuilder(BookingEntity, 'booking')
    .select('id')
    .where({ id: Any(moving) })
    .andWhere(`(source <> 'import' OR status <> 'booked')`)
    .getRawMany<{ id: string }>();
  const lost = new Set(idsOf(seats));
  return requests.filter(({ replaces = '' }) => !lost.has(replaces));
}

/** Returns each request's placement, unless its seat was lost. */
async function place(tx: Tx, tenant: Tenant, requests: RowSeatRequest[]) {
  // In the order of locks, and before the look at who owns each seat.
  await tx.db
    .createQueryBuilder(UserEntity, 'rider')
    .select('id')
    .where({ id: Any(requests.map(({ riderId }) => riderId)) })
    .orderBy('id')
    .setLock('pessimistic_read')
    .getRawMany();
  await lockTrips(
    tx,
    tenant,
    requests.flatMap(({ tripId, leaves }) => [tripId, leaves?.id ?? tripId])
  );

  const placements = new Map<RowSeatRequest, Placement | undefined>();
  const kept = await withoutLostSeats(tx, requests);
  // Moves go first, since new riders count on the seats that they free.
  for (const round of [
    kept.filter(({ replaces }) => replaces),
    kept.filter(({ replaces }) => !replaces),
  ]) {
    const placed = await placeBookings(tx, tenant, round, BY_IMPORT);
    round.forEach((request, index) => placements.set(request, placed[index]));
  }
  return placements;
}

export const planShiftSteps: PlanImport = async (ctx, caller, job, ready) => {
  const directory = await readDirectory(ctx, caller);
  const { rows, requests } = await planShifts(
    ctx,
    caller,
    directory,
    ready,
    job
  );
  const steps = (await splitIntoSteps(requests)).map(step => ({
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
  return { rows, steps };
};
