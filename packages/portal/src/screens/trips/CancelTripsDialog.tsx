// Cancels one trip or many. The riders of one can be moved in the same step.

import { Text } from '@mantine/core';
import {
  adminTripsApi,
  type Displaced,
} from '@shiftline/shared/contracts/admin/trips';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { isTripPast } from '@shiftline/shared/rules/trips';
import { Ban } from 'lucide-react';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView } from '../../components/QueryView';
import {
  useApiMutation,
  useApiQuery,
  useRecord,
} from '../../hooks/queries/api';
import { useNow } from '../../hooks/useOrgTime';
import { SeatTotals } from '../review/SeatReview';
import { DisplacedRidersField } from './DisplacedRidersField';
import { NoMailboxWarning } from './NoMailboxWarning';
import { TripNameList } from './TripNameList';

export const CANCEL_TRIP = { label: 'Cancel trip', icon: Ban, danger: true };

interface CancelTripsDialogProps {
  trips: Trip[];
  onClose: () => void;
}

export function CancelTripsDialog({ trips, onClose }: CancelTripsDialogProps) {
  const body = { tripIds: trips.map(({ id }) => id) };
  const reach = useApiQuery(adminTripsApi.reach, { body });
  const cancel = useApiMutation(adminTripsApi.cancelMany, {
    toast: ({ cancelled }) => `${countOf(cancelled, 'trip')} cancelled`,
  });
  const isOne = trips.length === 1;
  const { data: record } = useRecord(
    adminTripsApi.get,
    isOne ? trips[0]?.id : null
  );
  const [displaced, setDisplaced] = useState<Displaced>([]);
  const moved = displaced.length;
  const seats = (record ? [record] : trips).reduce(
    (sum, trip) => sum + trip.seatsTaken,
    0
  );
  const action = `Cancel ${isOne ? 'this trip' : countOf(trips.length, 'trip')}`;
  const drivers = isOne ? 'the driver' : 'the drivers';
  const now = useNow();
  const withoutRiders = trips.some(trip => isTripPast(trip, now))
    ? 'No rider will be told, and nobody hears of a trip that is over.'
    : `Nobody has booked, so only ${drivers} will be told.`;

  return (
    <ConfirmDialog
      danger
      size={620}
      title={`${action}?`}
      confirmLabel={action}
      cancelLabel={isOne ? 'Keep it' : 'Keep them'}
      blocked={!reach.data}
      onConfirm={() => cancel.mutateAsync({ body: { ...body, displaced } })}
      onClose={onClose}
    >
      <TripNameList trips={trips} />
      {record && seats > 0 && (
        <DisplacedRidersField
          trip={record}
          value={displaced}
          onChange={setDisplaced}
        />
      )}
      {seats > 0 && (
        <SeatTotals seats={{ kept: 0, moved, lost: seats - moved }} />
      )}
      <QueryView query={reach}>
        {({ people }) => (
          <>
            <Text>
              {people > 0 ? (
                <>
                  <b>
                    {people > moved
                      ? countOf(people - moved, 'rider')
                      : 'No rider'}
                  </b>{' '}
                  will lose their seat. The riders and {drivers} will be told.
                </>
              ) : (
                withoutRiders
              )}{' '}
              This can’t be undone.
            </Text>
            <NoMailboxWarning reach={reach.data} />
          </>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
