// Times and dates in words, always in the organisation's timezone.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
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
      /** "05:18" */
      time: (instant: Time) => localTime(instant, timezone),
      /** "2027-01-14", which the three below take. */
      dateOf,
      /** "Thu 14 Jan" */
      day: (date: string) => dateText(date),
      /** "Thursday 14 January" */
      longDay: (date: string) => dateText(date, 'longDay'),
      /** "Today", "Tomorrow" or "Thu 14 Jan" */
      relativeDay,
      /** The same for an instant. */
      dayOf: (instant: Time) => relativeDay(dateOf(instant)),
    };
  }, [t, timezone, today]);
}
