// The words of each notification, the same in the tray, the inbox and mail.
// Dates are spelled out, since "tomorrow" is wrong by the time it is read.

import type {
  Notice,
  RequestFacts,
  TripChange,
  TripFacts,
} from '../contracts/notices';
import { formatDate, localDate, localTime } from './time';
import { DIRECTION_NAMES } from './trips';

const MAX_LATER_NAMED = 4;

export interface NoticeText {
  title: string;
  body: string;
}

const lines = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join('\n');

/** "Wed 13 Jan at 05:18" */
export const dayAndTime = (instant: string, timezone: string): string =>
  `${formatDate(localDate(instant, timezone))} at ${localTime(instant, timezone)}`;

const tripText = (trip: TripFacts, timezone: string) =>
  lines(
    `${dayAndTime(trip.pickupAt, timezone)} from ${trip.stopName}`,
    `${trip.routeName} · ${DIRECTION_NAMES[trip.direction]}`
  );

const boardingText = ({ bookingId, meetingPoint, plate }: TripFacts) =>
  bookingId
    ? meetingPoint && `Meeting point: ${meetingPoint}`
    : `Vehicle ${plate}`;

const requestText = ({
  direction,
  date,
  desiredTime,
  stopName,
}: RequestFacts) =>
  lines(
    `${formatDate(date)} at ${desiredTime}`,
    `${DIRECTION_NAMES[direction]} · ${stopName}`
  );

const releaseText = (pickupAt: string | null | undefined, timezone: string) =>
  pickupAt && `Booked in place of your ${localTime(pickupAt, timezone)} seat`;

const quoted = (text: string | null) => text && `“${text}”`;

function laterText(lead: string, pickups: string[], timezone: string) {
  if (pickups.length === 0) return null;
  const named = pickups
    .slice(0, MAX_LATER_NAMED)
    .map(pickup => dayAndTime(pickup, timezone));
  const rest = pickups.length - named.length;
  return `${lead}: ${named.join(', ')}${rest > 0 ? ` and ${rest} more` : ''}`;
}

const CHANGE_NAMES = {
  departAt: 'Departure',
  pickupAt: 'Pickup',
  driver: 'The driver',
  vehicle: 'The vehicle',
  stop: 'Your stop',
  dropOff: 'Your drop-off',
  meetingPoint: 'The meeting point',
};

function changeText({ field, from, to }: TripChange, timezone: string) {
  if (field === 'place') return 'Your stop has moved, so check the map';
  if (!to) return `${CHANGE_NAMES[field]} was removed`;
  const show = (value: string) => {
    if (field === 'meetingPoint') return quoted(value);
    if (field !== 'departAt' && field !== 'pickupAt') return value;
    const isSameDay =
      localDate(from ?? to, timezone) === localDate(to, timezone);
    return (isSameDay ? localTime : dayAndTime)(value, timezone);
  };
  return `${CHANGE_NAMES[field]} is now ${show(to)}${from ? ` (was ${show(from)})` : ''}`;
}

export function describeNotice(
  { kind, payload }: Notice,
  timezone: string
): NoticeText {
  switch (kind) {
    case 'trip_assigned':
      return {
        title: payload.bookingId ? 'Seat booked for you' : 'New trip to drive',
        body: lines(
          tripText(payload, timezone),
          boardingText(payload),
          releaseText(payload.releasedPickupAt, timezone),
          laterText('Also', payload.laterPickups, timezone)
        ),
      };
    case 'trip_changed':
      return {
        title: 'Trip changed',
        body: lines(
          ...payload.changes.map(change => changeText(change, timezone)),
          payload.changes.length === 0 &&
            'Where or when you arrive has changed',
          tripText(payload, timezone),
          laterText('Also changed', payload.laterPickups, timezone)
        ),
      };
    case 'trip_cancelled': {
      const removal = payload.bookingId
        ? 'Your seat was cancelled'
        : 'You no longer drive this trip';
      return {
        title: payload.tripRuns ? removal : 'Trip cancelled',
        body: lines(
          tripText(payload, timezone),
          laterText('Also', payload.laterPickups, timezone),
          !payload.tripRuns && 'The bus won’t run',
          payload.bookingId && 'Find another bus under Trips'
        ),
      };
    }
    case 'request_submitted':
      return {
        title: `${payload.riderName} asks for an extra trip`,
        body: lines(requestText(payload), quoted(payload.reason)),
      };
    case 'request_approved': {
      const { seat, releasedPickupAt, note } = payload;
      return seat
        ? {
            title: 'Extra trip approved',
            body: lines(
              tripText(seat, timezone),
              boardingText(seat),
              releaseText(releasedPickupAt, timezone) ?? 'Your seat is booked',
              quoted(note)
            ),
          }
        : {
            title: 'Approved, waiting for a bus',
            body: lines(
              requestText(payload),
              'We’ll tell you as soon as you have a seat',
              quoted(note)
            ),
          };
    }
    case 'request_declined':
      return {
        title: 'Extra trip declined',
        body: lines(requestText(payload), quoted(payload.note)),
      };
    case 'announcement':
      return { title: 'From your transport admin', body: payload.message };
  }
}
