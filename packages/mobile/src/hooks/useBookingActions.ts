// Books or moves a seat, and tells the rider how it went.

import { hasCode } from '@shiftline/shared/client/apiError';
import type { Booking, SeatChoice } from '@shiftline/shared/contracts/bookings';
import { canReturnTo, otherLegOf } from '@shiftline/shared/rules/switching';
import type { Time } from '@shiftline/shared/rules/time';
import type { RiderWeek } from '@shiftline/shared/rules/weekLegs';
import { useTranslation } from 'react-i18next';
import type { Action } from '../components/Button';
import { useAsk } from '../context/QuestionContext';
import { useToast } from '../context/ToastContext';
import { errorText, UnconfirmedError } from '../helpers/errors';
import { askedSeat } from '../helpers/stopChoice';
import { useBookSeat } from './queries/bookings';
import { useCachedWeek } from './queries/week';
import { useFormat } from './useFormat';
import type { TripHome } from './useTripHome';

type Outcome = 'booked' | 'both' | 'switched' | 'switchedBoth' | 'moved';

/** A seat before and after a switch. */
type Switch = [before: Booking, after: Booking];

/** Each action resolves to whether the rider now has the seat. */
export function useBookingActions() {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const ask = useAsk();
  const readWeek = useCachedWeek();
  const { mutateAsync, isPending } = useBookSeat();

  const textOf = (outcome: Outcome) => (booking: Booking) =>
    t(`booking.done.${outcome}`, { seat: format.seat(booking) });
  const showSuccess = (outcome: Outcome, booking: Booking, action?: Action) =>
    toast({ tone: 'good', message: textOf(outcome)(booking), action });

  const tryBooking = (
    input: Parameters<typeof mutateAsync>[0],
    explain = errorText
  ) =>
    mutateAsync(input).catch((error: unknown) => {
      // `explain` would name a seat that the rider no longer has.
      const describe = hasCode(error, 'superseded') ? errorText : explain;
      if (!(error instanceof UnconfirmedError))
        toast({ tone: 'bad', message: describe(error) });
      return null;
    });
  const tryNew = (seat: SeatChoice, explain?: typeof errorText) =>
    tryBooking({ seat, describe: textOf('booked') }, explain);
  const tryMove = (held: Booking, seat: SeatChoice) =>
    tryBooking(
      {
        seat,
        held,
        describe: textOf(seat.tripId === held.tripId ? 'moved' : 'switched'),
      },
      error =>
        hasCode(error, 'trip_full')
          ? t('booking.done.seatKept', { time: format.time(held.departAt) })
          : errorText(error)
    );

  async function book(seat: SeatChoice, suggested?: TripHome) {
    const booking = await tryNew(seat);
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
    const booking = await tryNew(seat);
    if (!booking) return false;
    const back = await tryNew(home, error =>
      t('booking.done.onlyOut', { reason: errorText(error) })
    );
    if (back) showSuccess('both', booking);
    return true;
  }

  async function changeStop(held: Booking, seat: SeatChoice) {
    const booking = await tryMove(held, seat);
    if (booking) showSuccess('moved', booking);
    return booking !== null;
  }

  async function undo(switches: Switch[]) {
    for (const [seat, held] of switches)
      if (
        !(await tryBooking(
          {
            held,
            seat: askedSeat(seat),
            describe: textOf('switched'),
          },
          error =>
            t('booking.done.notUndone', {
              ...format.dayAndTime(seat.departAt),
              reason: errorText(error),
            })
        ))
      )
        return;
    const [first, second] = switches;
    if (first) showSuccess(second ? 'switchedBoth' : 'switched', first[0]);
  }

  /** Offers to switch the day's other seat too, then says how the day stands. */
  async function followSwitch(
    week: RiderWeek,
    held: Booking,
    booking: Booking
  ) {
    const made: Switch = [held, booking];
    const undoOf = (...switches: Switch[]): Action | undefined =>
      switches.every(([seat]) => canReturnTo(seat, readWeek()))
        ? { label: t('booking.done.undo'), onPress: () => void undo(switches) }
        : undefined;
    const other = otherLegOf(week, held, booking);
    if (!other) return showSuccess('switched', booking, undoOf(made));

    const { seat, trip, stillFits } = other;
    const { direction } = seat;
    const values = {
      ...format.dayAndTime(seat.departAt),
      next: trip
        ? format.timeOn(format.dateOf(seat.departAt), trip.departAt)
        : '',
      context: canReturnTo(seat, week) ? undefined : 'final',
    };
    const isAgreed =
      trip &&
      (await ask({
        title: t(`booking.otherLeg.title.${direction}`),
        message: t('booking.otherLeg.message', values),
        confirmLabel: t('booking.otherLeg.confirm', values),
        dismissLabel: t('booking.otherLeg.keep', values),
      }));
    if (isAgreed) {
      const moved = await tryBooking(
        {
          held: seat,
          seat: askedSeat(seat, trip.id),
          describe: textOf('switched'),
        },
        error =>
          t('booking.otherLeg.failed', { ...values, reason: errorText(error) })
      );
      if (moved)
        showSuccess('switchedBoth', booking, undoOf(made, [seat, moved]));
    } else if (stillFits) showSuccess('switched', booking, undoOf(made));
    else
      toast({
        tone: 'warning',
        message: t(`booking.otherLeg.misfit.${direction}`, values),
        action: undoOf(made),
      });
  }

  /**
   * `shownAt` is the new trip's time as the screen gives it. Asks first if the
   * seat is another day's, or can't be had back.
   */
  async function switchTo(held: Booking, seat: SeatChoice, shownAt: Time) {
    const week = readWeek();
    const isFinal = !canReturnTo(held, week);
    const isAgreed =
      (!isFinal && format.dateOf(held.departAt) === format.dateOf(shownAt)) ||
      (await ask({
        title: t('booking.giveUp.title', { time: format.time(shownAt) }),
        message: t('booking.giveUp.message', {
          ...format.dayAndTime(held.departAt),
          context: isFinal ? 'final' : undefined,
        }),
        confirmLabel: t('booking.giveUp.confirm'),
        dismissLabel: t('booking.cancel.keep'),
      }));
    const booking = isAgreed && (await tryMove(held, seat));
    if (booking) await followSwitch(week, held, booking);
    return Boolean(booking);
  }

  return { book, bookBothWays, changeStop, switchTo, busy: isPending };
}
