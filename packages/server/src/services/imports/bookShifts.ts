// Checks a shift sheet's good rows once more, books them and tells the riders.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import type { Caller, Tx } from '../context';
import { lockTrips } from '../seats/lockTrips';
import { placeBookings } from '../seats/placeBookings';
import { seatRefusal } from '../seats/seatRefusals';
import { tellRiders } from '../seats/tellOfTrips';
import { fileUnder } from '../sheets/maps';
import { batchesOf, eachInTurns } from '../sheets/turns';
import { departuresOf, planShifts, type RowWish } from './planShifts';
import { accepted, problem, rejected } from './verdict';

const TRIPS_FILLED_AT_ONCE = 50;
const RIDERS_TOLD_AT_ONCE = 500;

/**
 * Moves free seats, so they go first: a date's all at once, as some may swap.
 * New seats go trip by trip, so that a trip's count is written about once.
 */
async function inRounds(wishes: RowWish[]): Promise<RowWish[][]> {
  const movesByDate = new Map<string, RowWish[]>();
  const newByTrip = new Map<string, RowWish[]>();
  await eachInTurns(wishes, wish =>
    wish.replaces
      ? fileUnder(movesByDate, wish.shiftDate, wish)
      : fileUnder(newByTrip, wish.tripId, wish)
  );
  const batches = [...batchesOf([...newByTrip.values()], TRIPS_FILLED_AT_ONCE)];
  return [...movesByDate.values(), ...batches.map(trips => trips.flat())];
}

/** Returns what became of each row. */
export async function bookShifts(
  tx: Tx,
  caller: Caller,
  job: ImportJobEntity,
  ready: readonly ImportRow[]
): Promise<ImportRow[]> {
  // Locked first, so that no rider makes a seat their own, or cancels it, after
  // the check. Running trips stay free for their scans.
  const waiting = (await departuresOf(tx, caller, ready, job)).flatMap(trip =>
    trip.status === 'scheduled' ? trip.id : []
  );
  await lockTrips(tx, caller, waiting);
  const { rows, wishes } = await planShifts(tx, caller, ready, job);

  const seatsByRider = new Map<string, string[]>();
  for (const round of await inRounds(wishes)) {
    const placements = await placeBookings(tx, caller, round, {
      source: 'import',
    });
    round.forEach(({ position, riderId }, index) => {
      const [row, placement] = [rows[position], placements[index]];
      if (!row || !placement) return;
      if (placement.outcome === 'refused') {
        const { message } = seatRefusal(placement.code);
        const hint = 'This changed after the preview';
        rows[position] = rejected(row, problem('date', message, hint));
      } else if (placement.outcome === 'unchanged')
        rows[position] = accepted(row, 'unchanged', row.note);
      else fileUnder(seatsByRider, riderId, placement.bookingId);
    });
  }

  for (const riders of batchesOf(
    [...seatsByRider.values()],
    RIDERS_TOLD_AT_ONCE
  ))
    await tellRiders(tx, caller, riders.flat(), { kind: 'trip_assigned' });
  return rows;
}
