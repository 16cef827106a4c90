// Ends a trip for its driver, as finished or as cut short.

import { Radio, Stack, Text } from '@mantine/core';
import {
  adminTripsApi,
  type AdminTrip,
} from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { countOf } from '@shiftline/shared/rules/counts';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import {
  useApiMutation,
  useFreshRecord,
  useRecord,
} from '../../hooks/queries/api';

interface EndTripDialogProps {
  trip: AdminTrip;
  onClose: () => void;
}

export function EndTripDialog({ trip: opened, onClose }: EndTripDialogProps) {
  const trip = useFreshRecord(adminTripsApi.get, opened.id).data ?? opened;
  const progress = useRecord(trackingApi.progress, opened.id).data;
  const [cutShort, setCutShort] = useState(isBrokenDown(trip));
  const end = useApiMutation(boardingApi.end, {
    toast: ended => (ended.cutShort ? 'Trip cut short' : 'Trip ended'),
  });
  const waiting = trip.seatsTaken - trip.onBoard;
  const ridersWillBe = (fate: string) =>
    waiting > 0 &&
    `${countOf(waiting, 'rider')} not checked in will be ${fate}.`;

  return (
    <ConfirmDialog
      title={`End this trip for ${trip.driverName}?`}
      confirmLabel="End trip"
      danger={waiting > 0}
      onConfirm={() =>
        end.mutateAsync({ params: { id: trip.id }, body: { cutShort } })
      }
      onClose={onClose}
    >
      {progress?.relief && (
        <Banner tone="warning">
          <b>
            {trip.driverName} has been sent as relief, in {trip.plate}.
          </b>{' '}
          Ending the trip calls that off.
        </Banner>
      )}
      <Text>
        Check-in and location sharing stop. You can still correct attendance
        afterwards.
      </Text>
      <Radio.Group
        aria-label="How it ended"
        value={cutShort ? 'cut_short' : 'finished'}
        onChange={chosen => setCutShort(chosen === 'cut_short')}
      >
        <Stack gap="sm">
          <Radio
            value="finished"
            label="Finished"
            description={ridersWillBe(
              isBrokenDown(trip)
                ? 'excused, but not told'
                : 'marked No-show, or excused if a bus failed them'
            )}
          />
          <Radio
            value="cut_short"
            label="Cut short"
            description={ridersWillBe('released and told')}
          />
        </Stack>
      </Radio.Group>
    </ConfirmDialog>
  );
}
