// Cancels one trip or many. Their riders can be moved in the same step.

import { Accordion, Text } from '@mantine/core';
import {
  adminTripsApi,
  type Displaced,
} from '@shiftline/shared/contracts/admin/trips';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { isTripPast } from '@shiftline/shared/rules/trips';
import { Ban } from 'lucide-react';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { TwoLines } from '../../components/TwoLines';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
  useRecord,
} from '../../hooks/queries/api';
import { useNow } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { ReviewDialog } from '../review/ReviewDialog';
import { SeatReview } from '../review/SeatReview';
import { DisplacedRidersField } from './DisplacedRidersField';
import { TripNameList } from './TripNameList';

export const CANCEL_TRIP = { label: 'Cancel trip', icon: Ban, danger: true };

interface CancelTripsDialogProps {
  trips: Trip[];
  onClose: () => void;
}

export function CancelTripsDialog({ trips, onClose }: CancelTripsDialogProps) {
  const now = useNow();
  const { fullName } = useTripNames();
  const tripIds = trips.map(({ id }) => id);
  const isOne = trips.length === 1;
  const [displaced, setDisplaced] = useState<Displaced>([]);
  const [openId, setOpenId] = useState(isOne ? tripIds[0] : null);
  const opened = useRecord(adminTripsApi.get, openId);
  const body = { tripIds, displaced };
  const preview = useApiQuery(
    adminTripsApi.previewCancel,
    { body },
    { keepPrevious: true }
  );
  const cancel = useApiMutation(adminTripsApi.cancelMany, {
    ...LONG_TIMEOUT,
    toast: `${countOf(trips.length, 'trip')} cancelled`,
  });
  const action = `Cancel ${isOne ? 'this trip' : countOf(trips.length, 'trip')}`;
  const folded = trips.filter(({ seatsTaken }) => !isOne && seatsTaken > 0);
  const listed = trips.filter(trip => !folded.includes(trip));

  const riders = (
    <QueryView query={opened}>
      {trip => (
        <DisplacedRidersField
          trip={trip}
          exceptTripIds={tripIds}
          value={displaced}
          onChange={setDisplaced}
        />
      )}
    </QueryView>
  );

  return (
    <ReviewDialog
      danger
      size={620}
      title={`${action}?`}
      confirmLabel={action}
      cancelLabel={isOne ? 'Keep it' : 'Keep them'}
      preview={preview}
      show={review => (
        <>
          <SeatReview review={{ ...review, dates: null }} />
          <Text size="sm" c="dimmed">
            {trips.some(trip => isTripPast(trip, now))
              ? 'Nobody hears of a trip that is over.'
              : `${isOne ? 'The driver' : 'The drivers'} will be told.`}{' '}
            This can’t be undone.
          </Text>
        </>
      )}
      onConfirm={() => cancel.mutateAsync({ body })}
      onClose={onClose}
    >
      {folded.length > 0 && (
        <Accordion
          variant="contained"
          radius="md"
          mah={360}
          style={{ overflowY: 'auto' }}
          value={openId}
          onChange={setOpenId}
        >
          {folded.map(trip => (
            <Accordion.Item key={trip.id} value={trip.id} bg="transparent">
              <Accordion.Control fz="sm">
                <TwoLines
                  primary={fullName(trip)}
                  secondary={`${countOf(trip.seatsTaken, 'rider')} · Open to move them`}
                />
              </Accordion.Control>
              <Accordion.Panel fz="sm">
                {trip.id === openId && riders}
              </Accordion.Panel>
            </Accordion.Item>
          ))}
        </Accordion>
      )}
      {listed.length > 0 && <TripNameList trips={listed} />}
      {isOne && riders}
    </ReviewDialog>
  );
}
