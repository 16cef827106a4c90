// Checks a shift sheet's good rows once more, books them and tells the riders.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { queryRows } from '../../db/sql';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import {
  BY_IMPORT,
  placeBookings,
  type Placement,
} from '../bookings/placeBookings';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Caller, Tx } from '../context';
import { inRounds, inStages } from './bookingOrder';
import { readDirectory } from './directory';
import { planShifts, type RowWish } from './planShifts';
import { accepted, problem, rejected } from './verdict';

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
    const placed = await placeBookings(tx, caller, round, BY_IMPORT);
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
  const { first, last } = inStages(wishes);
  for (const stage of [first, last]) {
    const placements = await place(tx, caller, stage);
    for (const wish of stage) {
      const row = rows[wish.position];
      if (row) rows[wish.position] = resultOf(row, placements.get(wish));
    }
  }
  return rows;
}
