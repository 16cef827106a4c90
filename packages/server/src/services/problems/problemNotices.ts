// Sends news of a problem as an announcement. Its message says it all in words,
// for apps that don't know the rest of the payload.

import type { Notice, RideFacts } from '@shiftline/shared/contracts/notices';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import type { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { memoize } from '../../lib/collections';
import type { Tx } from '../context';
import { notify } from '../notifications/notify';

type Payload = Extract<Notice, { kind: 'announcement' }>['payload'];

export async function notifyOfProblem(
  tx: Tx,
  trip: TripEntity & { timezone: string },
  people: readonly {
    userId: string;
    seat: Pick<BookingEntity, 'id' | 'pickupAt'> | null;
  }[],
  detailsOf: (ride: RideFacts) => Pick<Payload, 'problem' | 'report'>
): Promise<void> {
  const { id: tripId, routeName, direction, timezone } = trip;
  const kind = 'announcement';
  const payloadOf = (
    pickupAt: string,
    bookingId: string | null,
    message = ''
  ) => ({
    ...detailsOf({ bookingId, routeName, direction, pickupAt }),
    tripId,
    message,
  });
  // Wording is the slow part, and is the same for all riders of a stop.
  const messageAt = memoize((pickupAt: string) => {
    const payload = payloadOf(pickupAt, null);
    const { title, body } = describeNotice({ kind, payload }, timezone);
    return `${title}\n${body}`;
  });
  const notices = people.map(({ userId, seat }) => {
    const pickupAt = (seat?.pickupAt ?? trip.departAt).toISOString();
    const payload = payloadOf(pickupAt, seat?.id ?? null, messageAt(pickupAt));
    return { userId, kind, payload } as const;
  });
  await notify(tx, trip, notices);
}
