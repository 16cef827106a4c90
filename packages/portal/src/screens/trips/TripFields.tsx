// A trip's time, driver and vehicle, with warnings of a past time or an overlap.

import { SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import {
  adminTripsApi,
  type OverlapQuery,
} from '@shiftline/shared/contracts/admin/trips';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Banner } from '../../components/Banner';
import { useApiQuery } from '../../hooks/queries/api';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { DateField } from '../pickers/DateField';
import { TimeField } from '../pickers/TimeField';
import { MissedShiftWarning } from '../shifts/MissedShiftWarning';
import { DriverVehicleFields } from './DriverVehicleFields';
import { OverlapWarning } from './OverlapWarning';
import {
  doubtfulMoveHours,
  toTripInput,
  tripFormSchema,
  type TripValues,
} from './tripForm';

interface TripFieldsProps {
  form: {
    values: TripValues;
    getInputProps: (field: keyof TripValues) => GetInputPropsReturnType;
    isDirty: (field: keyof TripValues) => boolean;
  };
  /** The trip that is being changed. */
  trip?: Trip;
}

function Overlaps(query: OverlapQuery) {
  const { data } = useApiQuery(
    adminTripsApi.overlaps,
    { query },
    { keepPrevious: true }
  );
  return <OverlapWarning overlaps={data?.items} />;
}

export function TripFields({ form, trip }: TripFieldsProps) {
  const { timezone, time } = useOrgTime();
  const now = useNow();
  const { data: values } = tripFormSchema.safeParse(form.values);
  const planned = values && toTripInput(values, timezone);
  const canMove = trip?.status !== 'started';
  const isNewTime = !trip || form.isDirty('date') || form.isDirty('time');
  const hoursLater =
    trip && planned && isNewTime
      ? doubtfulMoveHours(trip.departAt, planned.departAt)
      : 0;

  return (
    <>
      {canMove && (
        <SimpleGrid cols={2} spacing="sm">
          <DateField label="Date" {...form.getInputProps('date')} />
          <TimeField label="Leaves at" {...form.getInputProps('time')} />
        </SimpleGrid>
      )}
      <DriverVehicleFields
        inputProps={form.getInputProps}
        shiftHint={
          canMove
            ? 'A rider can hold one seat each way for a shift date.'
            : undefined
        }
      />
      {planned && isNewTime && hasReached(now, planned.departAt) && (
        <Banner tone="warning">That time has already passed.</Banner>
      )}
      {hoursLater !== 0 && (
        <Banner tone="warning">
          <b>
            That is {Math.abs(hoursLater)} hours{' '}
            {hoursLater > 0 ? 'later' : 'earlier'}.
          </b>{' '}
          Check the date.
        </Banner>
      )}
      {trip && values && (
        <MissedShiftWarning
          routeId={trip.routeId}
          from={time(trip.departAt)}
          to={values.time}
        />
      )}
      {planned && <Overlaps {...planned} exceptTripId={trip?.id} />}
    </>
  );
}
