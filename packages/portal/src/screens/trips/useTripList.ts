// The trip list for the period and filters in the URL.

import {
  adminTripsApi,
  tripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { addDays, startOfWeek } from '@shiftline/shared/rules/time';
import { z } from 'zod';
import { useApiQuery } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useUrlQuery } from '../../hooks/useUrlQuery';

const PAGE_SIZE = 50;

const urlSchema = tripListQuery.omit({ from: true, to: true }).extend({
  view: z.enum(['day', 'week', 'coming', 'all']).default('day'),
  date: dateSchema,
});
export type TripPeriod = Pick<z.infer<typeof urlSchema>, 'view' | 'date'>;

function periodDates({ view, date }: TripPeriod) {
  if (view !== 'week') return { from: date, to: date };
  const monday = startOfWeek(date);
  return { from: monday, to: addDays(monday, 6) };
}

export function useTripList() {
  const { today } = useOrgTime();
  const { query, set, bind } = useUrlQuery(urlSchema, {
    date: today,
    pageSize: PAGE_SIZE,
  });
  const { view, date, ...filters } = query;
  const period = periodDates({ view, date });
  const dates = { day: period, week: period, coming: { from: today }, all: {} };
  const result = useApiQuery(
    adminTripsApi.list,
    { query: { ...filters, ...dates[view] } },
    { keepPrevious: true }
  );
  return { query, set, bind, result };
}
