// Checks a shift sheet's good rows once more, books them and tells the riders.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import type { Caller, Tx } from '../context';
import { lockTrips } from '../seats/lockTrips';
import { placeBookings } from '../seats/placeBookings';
import { seatRefusal } from '../seats/seatRefusals';
import { tellRiders } from '../seats/tellOfTrips';
import { batchesOf } from '../sheets/turns';
import { departuresOf, planShifts, type RowWish } from './planShifts';
import { accepted, problem, rejected } from './verdict';

const RIDERS_TOLD_AT_ONCE = 500;

/** Moves free seats, so they go first: a date's all at once, as some may swap. */
function inRounds(wishes: RowWish[]): RowWish[][] {
  const moves = new Map<string, RowWish[]>();
  for (const wish of wishes) {
    if (wish.replaces && !moves.get(wish.shiftDate)?.push(wish))
      moves.set(wish.shiftDate, [wish]);
  }
  const fresh = wishes.filter(({ replaces }) => !replaces);
  return [...moves.values(), ...batchesOf(fresh)];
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
  for (const round of inRounds(wishes)) {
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
      else if (!seatsByRider.get(riderId)?.push(placement.bookingId))
        seatsByRider.set(riderId, [placement.bookingId]);
    });
  }

  for (const riders of batchesOf(
    [...seatsByRider.values()],
    RIDERS_TOLD_AT_ONCE
  ))
    await tellRiders(tx, caller, riders.flat(), { kind: 'trip_assigned' });
  return rows;
}
