// Checks a shift sheet's good rows once more, books them and tells the riders.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { queryRows } from '../../db/sql';
import type { Caller, Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import { placeBookings, type Placement } from '../bookings/placeBookings';
import { seatRefusal } from '../bookings/seatRefusals';
import { tellRiders } from '../notifications/tripNotices';
import { addToGroup } from '../../lib/collections';
import { batchesOf } from '../../lib/batches';
import { inRounds, inStages } from './bookingOrder';
import { readDirectory } from './directory';
import { planShifts, type RowWish } from './planShifts';
import { accepted, problem, rejected } from './verdict';

const RIDERS_TOLD_AT_ONCE = 500;

const sincePreview = (cause: string) =>
  problem('date', cause, 'This changed after the preview');

/** A row has no placement if its seat is no longer the sheet's to move. */
function resultOf(row: ImportRow, placement: Placement | undefined): ImportRow {
  if (!placement)
    return rejected(
      row,
      sincePreview('Their booking was changed or cancelled')
    );
  if (placement.outcome === 'refused')
    return rejected(row, sincePreview(seatRefusal(placement.code).message));
  return placement.outcome === 'unchanged'
    ? accepted(row, 'unchanged', row.note)
    : row;
}

/** The check held no locks, so a seat may since have become the rider's own. */
async function withoutLostSeats(tx: Tx, wishes: RowWish[]): Promise<RowWish[]> {
  const moving = wishes.flatMap(({ replaces }) => replaces ?? []);
  if (moving.length === 0) return wishes;
  const seats = await queryRows<{ id: string }>(
    tx.db,
    `SELECT id FROM bookings
     WHERE id = ANY($1) AND (source <> 'import' OR status <> 'booked')`,
    [moving]
  );
  const lost = new Set(idsOf(seats));
  return wishes.filter(({ replaces = '' }) => !lost.has(replaces));
}

async function place(tx: Tx, caller: Caller, wishes: RowWish[]) {
  const tripIds = new Set<string>();
  for (const { tripId, leaves } of wishes)
    tripIds.add(tripId).add(leaves?.id ?? tripId);
  await lockTrips(tx, caller, [...tripIds]);

  const placements = new Map<RowWish, Placement | undefined>();
  for (const planned of await inRounds(wishes)) {
    const round = await withoutLostSeats(tx, planned);
    const placed = await placeBookings(tx, caller, round, { source: 'import' });
    round.forEach((wish, index) => placements.set(wish, placed[index]));
  }
  return placements;
}

/** Returns what became of each row. */
export async function bookShifts(
  tx: Tx,
  caller: Caller,
  job: ImportJobEntity,
  ready: readonly ImportRow[]
): Promise<ImportRow[]> {
  const directory = await readDirectory(tx, caller);
  const { rows, wishes } = await planShifts(tx, caller, directory, ready, job);
  const untold = new Map<string, string[]>();

  /** A rider's one notice waits for their `later` seats. */
  async function book(stage: RowWish[], later: RowWish[]) {
    const placements = await place(tx, caller, stage);
    for (const wish of stage) {
      const [row, placement] = [rows[wish.position], placements.get(wish)];
      if (row) rows[wish.position] = resultOf(row, placement);
      if (placement?.outcome === 'placed' || placement?.outcome === 'moved')
        addToGroup(untold, wish.riderId, placement.bookingId);
    }

    const waiting = new Set(later.map(({ riderId }) => riderId));
    const done = [...untold].filter(([riderId]) => !waiting.has(riderId));
    for (const riders of batchesOf(done, RIDERS_TOLD_AT_ONCE)) {
      const seats = riders.flatMap(([, bookingIds]) => bookingIds);
      await tellRiders(tx, caller, seats, { kind: 'trip_assigned' });
    }
    for (const [riderId] of done) untold.delete(riderId);
  }

  const { first, last } = inStages(wishes);
  await book(first, last);
  await book(last, []);
  return rows;
}
