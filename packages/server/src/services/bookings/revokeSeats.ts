// Takes seats away from riders who wanted them, and tells those riders.

import type { Caller, Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { reopenRequestsOfSeats } from '../requests/followChanges';
import { releaseBookings, type SeatFilter } from './releaseBookings';
import { tellRiders } from '../notifications/tripNotices';

/** The cause is `trip` when the trip is cancelled, and `admin` when it runs. */
export async function revokeSeats(
  tx: Tx,
  caller: Caller,
  filter: SeatFilter,
  cause: 'trip' | 'admin'
) {
  const seats = await releaseBookings(tx, caller, filter, cause);
  await reopenRequestsOfSeats(tx, caller, idsOf(seats));
  await tellRiders(tx, caller, idsOf(seats), {
    kind: 'trip_cancelled',
    tripRuns: cause === 'admin',
  });
  return seats;
}
