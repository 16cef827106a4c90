// Sends news of a problem as an announcement.

import type { RideFacts } from '@shiftline/shared/contracts/notices';
import type { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { memoize } from '../../lib/collections';
import type { Tx } from '../context';
import {
  announcementText,
  notify,
  type AnnouncementDetails,
} from '../notifications/notify';

export async function notifyOfProblem(
  tx: Tx,
  trip: TripEntity & { timezone: string },
  people: readonly {
    userId: string;
    seat: Pick<BookingEntity, 'id' | 'pickupAt'> | null;
  }[],
  detailsOf: (
    ride: RideFacts
  ) => Pick<AnnouncementDetails, 'problem' | 'report'>
): Promise<void> {
  const { id: tripId, routeName, direction, timezone } = trip;
  const detailsAt = (pickupAt: string, bookingId: string | null) => ({
    ...detailsOf({ bookingId, routeName, direction, pickupAt }),
    tripId,
  });
  // Wording is the slow part, and is the same for all riders of a stop.
  const messageAt = memoize((pickupAt: string) =>
    announcementText(detailsAt(pickupAt, null), timezone)
  );
  const notices = people.map(({ userId, seat }) => {
    const pickupAt = (seat?.pickupAt ?? trip.departAt).toISOString();
    const payload = {
      ...detailsAt(pickupAt, seat?.id ?? null),
      message: messageAt(pickupAt),
    };
    return { userId, kind: 'announcement', payload } as const;
  });
  await notify(tx, trip, notices);
}
