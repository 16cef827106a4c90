// Checks a shift sheet's good rows once more, books them and tells the riders.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import { phrase, type Phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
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
import { planShifts, type RowSeatRequest } from './planShifts';
import { accepted, problem, rejected } from './rowResult';

const sincePreview = (cause: Phrase) =>
  problem('date', 'sincePreview', { cause });

/** A row has no placement if its seat is no longer the sheet's to move. */
function resultOf(row: ImportRow, placement: Placement | undefined): ImportRow {
  if (!placement)
    return rejected(row, sincePreview(phrase('imports.seatLost')));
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

async function place(tx: Tx, caller: Caller, requests: RowSeatRequest[]) {
  const tripIds = new Set<string>();
  for (const { tripId, leaves } of requests)
    tripIds.add(tripId).add(leaves?.id ?? tripId);
  await lockTrips(tx, caller, [...tripIds]);

  const placements = new Map<RowSeatRequest, Placement | undefined>();
  for (const planned of await inRounds(requests)) {
    const round = await withoutLostSeats(tx, planned);
    const placed = await placeBookings(tx, caller, round, BY_IMPORT);
    round.forEach((request, index) => placements.set(request, placed[index]));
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
  const { rows, requests } = await planShifts(
    tx,
    caller,
    directory,
    ready,
    job
  );
  const { first, last } = inStages(requests);
  for (const stage of [first, last]) {
    const placements = await place(tx, caller, stage);
    for (const request of stage) {
      const row = rows[request.position];
      if (row) rows[request.position] = resultOf(row, placements.get(request));
    }
  }
  return rows;
}
