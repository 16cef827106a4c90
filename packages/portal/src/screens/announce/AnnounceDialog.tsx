// Where an admin writes an announcement and chooses who gets it.

import { SegmentedControl, Select, Text, Textarea } from '@mantine/core';
import {
  announcementsApi,
  announcementSchema,
  MAX_ANNOUNCEMENT_LENGTH,
  type Listeners,
} from '@shiftline/shared/contracts/admin/announcements';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countPeople } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { FormDialog } from '../../components/FormDialog';
import { toOptions } from '../../helpers/toOptions';
import { useApiQuery, useIdempotentCall } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTripNames } from '../../hooks/useTripNames';
import { RoutePicker } from '../pickers/RoutePicker';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';

const AUDIENCES = { trip: 'A trip', route: 'A route', everyone: 'Everyone' };

interface AnnounceDialogProps {
  /** The trips to choose from. `tripId` preselects one. */
  trips: Trip[];
  tripId?: string;
  onClose: () => void;
}

function RecipientCount({ audience }: { audience: Listeners }) {
  const { data } = useApiQuery(
    announcementsApi.reach,
    { body: audience },
    { keepPrevious: true }
  );
  if (!data) return null;
  return (
    <>
      <Text role="status" size="sm">
        {data.people === 0 ? (
          'There is nobody to send this to.'
        ) : (
          <>
            It goes to <b>{countPeople(data.people)}</b> in the app, or by email
            if their app is closed.
          </>
        )}
      </Text>
      <NoMailboxWarning reach={data} />
    </>
  );
}

export function AnnounceDialog({
  trips,
  tripId,
  onClose,
}: AnnounceDialogProps) {
  const { optionName } = useTripNames();
  const { day } = useOrgTime();
  const send = useIdempotentCall(announcementsApi.send, {
    toast: ({ people }) => `Sent to ${countPeople(people)}`,
  });
  const form = useSchemaForm({
    schema: announcementSchema,
    initialValues: {
      to: trips.length > 0 ? 'trip' : 'route',
      tripId: tripId ?? null,
      routeId: trips.find(({ id }) => id === tripId)?.routeId ?? null,
      message: '',
    },
    onSubmit: body => send(body).then(onClose),
  });
  const { to, message } = form.values;
  const { data: audience } = announcementsApi.reach.body.safeParse(form.values);

  return (
    <FormDialog
      title="Announce"
      submitLabel="Send"
      form={form}
      onClose={onClose}
    >
      <SegmentedControl
        aria-label="Send to"
        fullWidth
        data={toOptions(AUDIENCES)}
        value={to}
        onChange={chosen => form.setFieldValue('to', chosen)}
      />
      {to === 'trip' && (
        <Select
          searchable
          label="Trip"
          placeholder="Choose a trip"
          nothingFoundMessage="For a later trip, open it from Trips"
          data={trips.map(trip => ({
            value: trip.id,
            label: optionName(
              trip,
              DIRECTION_NAMES[trip.direction],
              day(trip.departAt)
            ),
          }))}
          {...form.getInputProps('tripId')}
        />
      )}
      {to === 'route' && (
        <RoutePicker
          label="Route"
          description="Riders of both directions are told."
          {...form.getInputProps('routeId')}
        />
      )}
      <Textarea
        label="Message"
        data-autofocus
        minRows={4}
        description={`${message.length} of ${MAX_ANNOUNCEMENT_LENGTH} characters`}
        {...form.getInputProps('message')}
      />
      {audience && <RecipientCount audience={audience} />}
    </FormDialog>
  );
}
