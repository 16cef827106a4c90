// Books a rider onto a trip, proposing the stops that suit their home stop.

import { Select, SimpleGrid, Text } from '@mantine/core';
import { adminAbsencesApi } from '@shiftline/shared/contracts/absences';
import {
  adminBookingsApi,
  riderSeatSchema,
} from '@shiftline/shared/contracts/admin/bookings';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { User } from '@shiftline/shared/contracts/admin/users';
import { routesApi, type Stop } from '@shiftline/shared/contracts/routes';
import { isAwayOn } from '@shiftline/shared/rules/absences';
import { divertStops, stopsOfTrip } from '@shiftline/shared/rules/closedStops';
import { reachOf } from '@shiftline/shared/rules/reach';
import { boardingStops, defaultStops } from '@shiftline/shared/rules/stops';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { UserPicker } from '../pickers/UserPicker';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';

const BLANK: Record<'riderId' | 'stopId' | 'dropOffStopId', string | null> = {
  riderId: null,
  stopId: null,
  dropOffStopId: null,
};

interface BookRiderDialogProps {
  trip: AdminTrip;
  onClose: () => void;
}

export function BookRiderDialog({ trip, onClose }: BookRiderDialogProps) {
  const { time } = useOrgTime();
  const [rider, setRider] = useState<User>();
  const { data } = useRecord(routesApi.get, trip.routeId);
  const absences =
    useRecord(adminAbsencesApi.list, rider?.id).data?.items ?? [];
  const usual = { direction: trip.direction, stops: data?.stops ?? [] };
  const route = { ...usual, stops: stopsOfTrip(usual.stops, trip) };
  const book = useApiMutation(adminBookingsApi.create, {
    toast: `${rider?.fullName} booked`,
  });
  const form = useSchemaForm({
    schema: riderSeatSchema,
    initialValues: { ...BLANK, tripId: trip.id },
    onSubmit: body => book.mutateAsync({ body }).then(onClose),
  });

  function chooseRider(riderId: string | null, chosen?: User) {
    const stop = usual.stops.find(({ name }) => name === chosen?.homeStopName);
    const { pickup, dropOff } = divertStops(
      usual,
      trip,
      defaultStops(usual, { stop })
    );
    setRider(chosen);
    form.setValues({
      riderId,
      stopId: pickup?.id ?? null,
      dropOffStopId: dropOff?.id ?? null,
    });
  }

  const stopsAfter = (stopId: string | null) => {
    const pickupIndex = route.stops.findIndex(({ id }) => id === stopId);
    return route.stops.slice(Math.max(pickupIndex, 0) + 1);
  };

  function choosePickup(stopId: string | null) {
    form.setFieldValue('stopId', stopId);
    if (!stopsAfter(stopId).some(({ id }) => id === form.values.dropOffStopId))
      form.setFieldValue('dropOffStopId', null);
  }

  const stopOptions = (stops: Stop[]) =>
    stops.map(stop => ({
      value: stop.id,
      label: `${time(timeAtStop(trip.departAt, stop))} ${stop.name}`,
    }));

  return (
    <FormDialog
      title="Book a rider"
      submitLabel="Book seat"
      size={520}
      form={form}
      onClose={onClose}
    >
      <UserPicker
        userRole="passenger"
        label="Rider"
        data-autofocus
        {...form.getInputProps('riderId')}
        onChange={chooseRider}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <Select
          label="Pickup"
          placeholder="Choose a stop"
          data={stopOptions(boardingStops(route))}
          {...form.getInputProps('stopId')}
          onChange={choosePickup}
        />
        <Select
          label="Drop-off"
          placeholder="The last stop"
          data={stopOptions(stopsAfter(form.values.stopId))}
          {...form.getInputProps('dropOffStopId')}
        />
      </SimpleGrid>
      {isAwayOn(trip.shiftDate, absences) && (
        <Banner tone="warning">
          {rider?.fullName} is marked as away on that shift date.
        </Banner>
      )}
      <Text size="sm" c="dimmed">
        The rider will be told. The booking cut-off doesn’t apply to you.
      </Text>
      {rider && <NoMailboxWarning reach={reachOf([rider])} />}
    </FormDialog>
  );
}
