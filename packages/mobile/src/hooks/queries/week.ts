// What a rider's week starts from, and saving it.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { weekApi } from '@shiftline/shared/contracts/week';
import { localDate, MINUTE_MS } from '@shiftline/shared/rules/time';
import { bookableDates } from '@shiftline/shared/rules/trips';
import type { RiderWeek } from '@shiftline/shared/rules/weekLegs';
import { useAccount, useApi } from '../../context/SessionContext';
import { i18n } from '../../i18n/i18n';
import { queryKeys } from '../../services/queryKeys';
import {
  checkWeek,
  saveWeek,
  STEP_RESULTS,
  type StepOutcome,
  type WeekStep,
} from '../../services/seatChanges';
import { bookingsQuery, useSeatMutation } from './bookings';
import { shiftsQuery } from './shifts';
import { weekTripsQuery } from './trips';

/** It isn't kept, so My week never opens on a copy from an earlier day. */
export function useWeekOutlook() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.routes, 'week'],
    queryFn: () => api.call(weekApi.outlook),
    refetchInterval: 10 * MINUTE_MS,
    gcTime: 0,
  });
}

/** Reads the trips and seats as they are cached, without following them. */
export function useCachedWeek() {
  const api = useApi();
  const client = useQueryClient();
  const { timezone, ...cutoffs } = useAccount().organisation;
  return (): RiderWeek => ({
    timezone,
    cutoffs,
    now: api.clock.now(),
    dates: bookableDates(localDate(api.clock.now(), timezone)),
    trips: client.getQueryData(weekTripsQuery(api).queryKey) ?? [],
    shifts: client.getQueryData(shiftsQuery(api).queryKey) ?? [],
    bookings: client.getQueryData(bookingsQuery(api).queryKey) ?? [],
    waits: [],
  });
}

/** A line for each kind of result, such as "7 trips booked". */
export const outcomeText = (outcomes: StepOutcome[]) =>
  STEP_RESULTS.flatMap(kind => {
    const count = outcomes.filter(({ result }) => result === kind).length;
    return count > 0 ? i18n.t(`week.done.${kind}`, { count }) : [];
  }).join('\n');

export function useSaveWeek() {
  const api = useApi();
  return useSeatMutation(
    (steps: WeekStep[]) => ({
      shown: steps.flatMap(step => ('held' in step && step.held) || []),
      send: () => saveWeek(api, steps),
      check: () => checkWeek(api, steps),
      describe: outcomeText,
    }),
    outcomes => outcomes.flatMap(({ booking }) => booking ?? [])
  );
}
