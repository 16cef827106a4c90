// Sends news of a problem as an announcement. Its message says it all in words,
// for apps that don't know the rest of the payload.

import type { Notice, RideFacts } from '@shiftline/shared/contracts/notices';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import type { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import type { Tx } from '../context';
import { notify } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';

type Payload = Extract<Notice, { kind: 'announcement' }>['payload'];

export async function notifyOfProblem(
  tx: Tx,
  trip: TripEntity,
  people: readonly { userId: string; seat: BookingEntity | null }[],
  detailsOf: (ride: RideFacts) => Pick<Payload, 'problem' | 'report'>
): Promise<void> {
  const { timezone } = await readOrganisation(tx, trip);
  const kind = 'announcement';
  const notices = people.map(({ userId, seat }) => {
    const details = detailsOf({
      bookingId: seat?.id ?? null,
      routeName: trip.routeName,
      direction: trip.direction,
      pickupAt: (seat?.pickupAt ?? trip.departAt).toISOString(),
    });
    const payload = { ...details, tripId: trip.id, message: '' };
    const { title, body } = describeNotice({ kind, payload }, timezone);
    const message = `${title}\n${body}`;
    return { userId, kind, payload: { ...payload, message } } as const;
  });
  await notify(tx, trip, notices);
}
