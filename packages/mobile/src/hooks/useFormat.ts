// Formats times, dates and trip names, always in the organisation's timezone.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  daysBetween,
  localDate,
  localTime,
  type Time,
} from '@shiftline/shared/rules/time';
import { useAccount } from '../context/SessionContext';
import { dateText } from '../helpers/text';
import { useToday } from './useClock';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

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
      /** `relativeDay` for an instant. */
      dayOf: (instant: Time) => relativeDay(dateOf(instant)),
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
