// Formats times, dates and trip names, always in the organisation's timezone.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { eveningOf } from '@shiftline/shared/rules/shifts';
import {
  daysBetween,
  localDate,
  localTime,
  type Time,
} from '@shiftline/shared/rules/time';
import { useAccount } from '../context/SessionContext';
import { dateText, dotJoin, truncate } from '../helpers/text';
import { useToday } from './useClock';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const LONGEST_PLACE = 80;

export type Format = ReturnType<typeof useFormat>;

export function useFormat() {
  const { t } = useTranslation();
  const { timezone } = useAccount().organisation;
  const today = useToday();

  return useMemo(() => {
    const dateOf = (instant: Time) => localDate(instant, timezone);
    function relativeDay(date: string): string {
      const near = NEAR_DAYS[daysBetween(today, date) + 1];
      return near ? t(`common.${near}`) : dateText(date);
    }
    const isTonight = (instant: Time) =>
      dateOf(instant) > today && eveningOf(instant, timezone) === today;
    const dayOf = (instant: Time): string =>
      isTonight(instant) ? t('home.tonight') : relativeDay(dateOf(instant));

    return {
      timezone,
      today,
      /** "05:18" */
      time: (instant: Time) => localTime(instant, timezone),
      /** "2027-01-14" */
      dateOf,
      /** "Thu 14 Jan" */
      day: (date: string) => dateText(date),
      /** "Thursday 14 January" */
      longDay: (date: string) => dateText(date, 'longDay'),
      /** "Today", "Tomorrow" or "Thu 14 Jan" */
      relativeDay,
      /** Soon after the coming midnight, which "tomorrow" makes sound far off. */
      isTonight,
      /** `relativeDay` for an instant, or "Tonight". */
      dayOf,
      /** "06:15" on that date, and "Wed 06:15" on any other. */
      timeOn(date: string, instant: Time) {
        const [on, time] = [dateOf(instant), localTime(instant, timezone)];
        const weekday = dateText(on, 'shortWeekday');
        return on === date ? time : t('common.weekdayTime', { weekday, time });
      },
      /** The values of a text that names a seat: "Thu 14 Jan" and "05:18". */
      dayAndTime: (instant: Time) => ({
        day: dateText(dateOf(instant)),
        time: localTime(instant, timezone),
      }),
      /** "Tomorrow, pickup 05:18", with the stop and meeting point below. */
      seat: ({ pickupAt, stopName, meetingPoint }: Booking) =>
        t('booking.seat', {
          day: dayOf(pickupAt),
          time: localTime(pickupAt, timezone),
          place: truncate(dotJoin(stopName, meetingPoint), LONGEST_PLACE),
        }),
      /** "Night shift", also for a shift that is named so in full. */
      shift: ({ name }: { name: string }) =>
        name.toLowerCase().includes(t('common.shift.word'))
          ? name
          : t('common.shift.named', { name }),
      /** "To work" */
      direction: (direction: Direction) => t(`common.direction.${direction}`),
      /** "North line · 05:00 to work" */
      tripName: (trip: Pick<Trip, 'routeName' | 'departAt' | 'direction'>) =>
        t(`ride.tripName.${trip.direction}`, {
          route: trip.routeName,
          time: localTime(trip.departAt, timezone),
        }),
    };
  }, [t, timezone, today]);
}
