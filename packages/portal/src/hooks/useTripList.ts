// The trips of the day, week or stretch that the address names.

import {
  adminTripsApi,
  tripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { addDays } from '@shiftline/shared/rules/time';
import { z } from 'zod';
import { mondayOf } from '../helpers/mondayOf';
import { useAddressQuery } from './useAddressQuery';
import { useApiQuery } from './useApi';
import { useOrgTime } from './useOrgTime';

const PAGE_SIZE = 50;

const addressSchema = tripListQuery.omit({ from: true, to: true }).extend({
  view: z.enum(['day', 'week', 'coming', 'all']).default('day'),
  date: dateSchema,
});
export type TripPeriod = Pick<z.infer<typeof addressSchema>, 'view' | 'date'>;

export function datesOf({ view, date }: TripPeriod) {
  if (view !== 'week') return { from: date, to: date };
  const monday = mondayOf(date);
  return { from: monday, to: addDays(monday, 6) };
}

export function useTripList() {
  const { today } = useOrgTime();
  const { query, set } = useAddressQuery(addressSchema, {
    date: today,
    pageSize: PAGE_SIZE,
  });
  const { view, date, ...filters } = query;
  const period = datesOf({ view, date });
  const dates = { day: period, week: period, coming: { from: today }, all: {} };
  const result = useApiQuery(
    adminTripsApi.list,
    { query: { ...filters, ...dates[view] } },
    { keepPrevious: true }
  );
  return { query, set, result };
}
