// Cancels one trip or many, after saying how many riders lose a seat.

import { Text } from '@mantine/core';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { isTripPast } from '@shiftline/shared/rules/trips';
import { Ban } from 'lucide-react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView } from '../../components/QueryView';
import { useApiMutation, useApiQuery } from '../../hooks/queries/api';
import { useNow } from '../../hooks/useOrgTime';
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
  const action = `Cancel ${isOne ? 'this trip' : countOf(trips.length, 'trip')}`;
  const drivers = isOne ? 'the driver' : 'the drivers';
  const now = useNow();
  const withoutRiders = trips.some(trip => isTripPast(trip, now))
    ? 'No rider will be told, and nobody hears of a trip that is over.'
    : `Nobody has booked, so only ${drivers} will be told.`;

  return (
    <ConfirmDialog
      danger
      title={`${action}?`}
      confirmLabel={action}
      cancelLabel={isOne ? 'Keep it' : 'Keep them'}
      blocked={!reach.data}
      onConfirm={() => cancel.mutateAsync({ body })}
      onClose={onClose}
    >
      <TripNameList trips={trips} />
      <QueryView query={reach}>
        {({ people }) => (
          <>
            <Text>
              {people > 0 ? (
                <>
                  <b>{countOf(people, 'rider')}</b> will lose their seat. They
                  and {drivers} will be told.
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
