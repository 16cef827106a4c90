// Books or moves a seat, and tells the rider how it went.

import { hasCode } from '@shiftline/shared/client/apiError';
import type { Booking, SeatChoice } from '@shiftline/shared/contracts/bookings';
import { isStranded } from '@shiftline/shared/rules/stranded';
import { useTranslation } from 'react-i18next';
import type { Action } from '../components/Button';
import { useApi } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { errorText } from '../helpers/errors';
import { dotJoin, truncate } from '../helpers/text';
import { useBookSeat } from './queries/bookings';
import { useFormat } from './useFormat';
import type { TripHome } from './useTripHome';

const LONGEST_PLACE = 80;

/** "Tomorrow, pickup 05:18", with the stop and meeting point below. */
export function useSeatText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ pickupAt, stopName, meetingPoint }: Booking) =>
    t('booking.seat', {
      day: format.dayOf(pickupAt),
      time: format.time(pickupAt),
      place: truncate(dotJoin(stopName, meetingPoint), LONGEST_PLACE),
    });
}

/** Each action resolves to whether the rider now has the seat. */
export function useBookingActions() {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useApi();
  const toast = useToast();
  const seatText = useSeatText();
  const { mutateAsync, isPending } = useBookSeat();

  function showSuccess(
    outcome: 'booked' | 'both' | 'switched' | 'moved',
    booking: Booking,
    action?: Action
  ) {
    const message = t(`booking.done.${outcome}`, { seat: seatText(booking) });
    toast({ tone: 'good', message, action });
  }

  const tryBooking = (
    input: Parameters<typeof mutateAsync>[0],
    explain = errorText
  ) =>
    mutateAsync(input).catch((error: unknown) => {
      toast({ tone: 'bad', message: explain(error) });
      return null;
    });

  async function book(seat: SeatChoice, suggested?: TripHome) {
    const booking = await tryBooking({ seat });
    const addHome: Action | undefined = suggested?.trip.seatsLeft
      ? {
          label: t('booking.done.addHome', {
            time: format.time(suggested.trip.departAt),
          }),
          onPress: () => void book(suggested.seat),
        }
      : undefined;
    if (booking) showSuccess('booked', booking, addHome);
    return booking !== null;
  }

  /** One after the other, so that nobody is left with only a trip home. */
  async function bookBothWays(seat: SeatChoice, home: SeatChoice) {
    const booking = await tryBooking({ seat });
    if (!booking) return false;
    const back = await tryBooking({ seat: home }, error =>
      t('booking.done.onlyOut', { reason: errorText(error) })
    );
    if (back) showSuccess('both', booking);
    return true;
  }

  async function move(held: Booking, seat: SeatChoice) {
    const booking = await tryBooking({ seat, held }, error =>
      hasCode(error, 'trip_full')
        ? t('booking.done.seatKept', {
            reason: error.message,
            time: format.time(held.departAt),
          })
        : errorText(error)
    );
    if (!booking) return false;

    const { tripId, stopId, dropOffStopId } = held;
    if (booking.tripId === tripId) showSuccess('moved', booking);
    // A bus that has failed takes nobody back.
    else if (isStranded(held, clock.now())) showSuccess('switched', booking);
    else
      showSuccess('switched', booking, {
        label: t('booking.done.undo'),
        onPress: () => void move(booking, { tripId, stopId, dropOffStopId }),
      });
    return true;
  }

  return { book, bookBothWays, move, busy: isPending };
}
