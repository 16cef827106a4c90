// Reassigns the selected trips to another driver.

import { Text } from '@mantine/core';
import {
  adminTripsApi,
  type AdminTrip,
} from '@shiftline/shared/contracts/admin/trips';
import type { User } from '@shiftline/shared/contracts/admin/users';
import { countOf } from '@shiftline/shared/rules/counts';
import { isDriverNews } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation, useApiQuery } from '../../hooks/queries/api';
import { useDriverOverlaps } from '../../hooks/queries/trips';
import { useNow } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { UserPicker } from '../pickers/UserPicker';
import { NoMailboxWarning } from './NoMailboxWarning';
import { OverlapWarning } from './OverlapWarning';
import { TripNameList } from './TripNameList';

interface ChangeDriverDialogProps {
  trips: AdminTrip[];
  onChanged: () => void;
  onClose: () => void;
}

function Overlaps({ trips, driver }: { trips: AdminTrip[]; driver: User }) {
  return <OverlapWarning overlaps={useDriverOverlaps(trips, driver)} />;
}

export function ChangeDriverDialog({
  trips,
  onChanged,
  onClose,
}: ChangeDriverDialogProps) {
  const [driver, setDriver] = useState<User>();
  const count = countOf(trips.length, 'trip');
  const tripIds = trips.map(({ id }) => id);
  const now = useNow();
  const soon = trips.filter(
    trip => trip.driverId !== driver?.id && isDriverNews(trip, now)
  );
  const { data: reach } = useApiQuery(
    adminTripsApi.reach,
    soon.length > 0 ? { body: { tripIds: soon.map(({ id }) => id) } } : null
  );
  const reassign = useApiMutation(adminTripsApi.reassign, {
    toast: `${count} given to ${driver?.fullName}`,
  });
  const form = useSchemaForm({
    schema: adminTripsApi.reassign.body,
    initialValues: { tripIds, driverId: '' },
    onSubmit: body =>
      reassign.mutateAsync({ body }).then(onChanged).then(onClose),
  });

  return (
    <FormDialog
      title={`Change the driver of ${count}`}
      submitLabel="Change driver"
      size={520}
      form={form}
      onClose={onClose}
    >
      <TripNameList trips={trips} />
      <UserPicker
        userRole="driver"
        label="New driver"
        data-autofocus
        {...form.getInputProps('driverId')}
        onChange={(id, chosen) => {
          form.setFieldValue('driverId', id ?? '');
          setDriver(chosen);
        }}
      />
      {driver && <Overlaps trips={trips} driver={driver} />}
      <Text size="sm" c="dimmed">
        {reach?.people
          ? `The drivers, and ${countOf(reach.people, 'rider')} leaving within 24 hours,`
          : 'The drivers'}{' '}
        will be told. These trips still follow their timetables in all but the
        driver. For all of a driver’s work, use Find cover under Drivers.
      </Text>
      <NoMailboxWarning reach={reach} />
    </FormDialog>
  );
}
