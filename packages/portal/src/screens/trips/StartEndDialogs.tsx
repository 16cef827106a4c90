// Start and end a trip for a driver whose phone is dead.

import { Text } from '@mantine/core';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { countOf } from '@shiftline/shared/rules/counts';
import {
  hasReached,
  START_OPENS_MIN,
  startOpensAt,
} from '@shiftline/shared/rules/trips';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useApiMutation } from '../../hooks/useApi';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';

interface StartEndDialogProps {
  trip: AdminTrip;
  onClose: () => void;
}

export function StartTripDialog({ trip, onClose }: StartEndDialogProps) {
  const { dayAndTime } = useOrgTime();
  const start = useApiMutation(boardingApi.start, { toast: 'Trip started' });
  const opensAt = startOpensAt(trip.departAt);
  const isTooEarly = !hasReached(useNow(), opensAt);
  return (
    <ConfirmDialog
      title={`Start this trip for ${trip.driverName}?`}
      confirmLabel="Start trip"
      blocked={
        isTooEarly &&
        `It can start from ${dayAndTime(opensAt)}, ${START_OPENS_MIN} minutes before it leaves.`
      }
      onConfirm={() => start.mutateAsync({ params: { id: trip.id } })}
      onClose={onClose}
    >
      <Text>
        Do this when the driver’s phone is dead. Riders won’t see the bus on
        their map or have a code to scan, so record who boards on this page. A
        started trip can’t be cancelled.
      </Text>
    </ConfirmDialog>
  );
}

export function EndTripDialog({ trip, onClose }: StartEndDialogProps) {
  const end = useApiMutation(boardingApi.end, { toast: 'Trip ended' });
  const waiting = trip.seatsTaken - trip.onBoard;
  return (
    <ConfirmDialog
      title={`End this trip for ${trip.driverName}?`}
      confirmLabel="End trip"
      danger={waiting > 0}
      onConfirm={() => end.mutateAsync({ params: { id: trip.id }, body: {} })}
      onClose={onClose}
    >
      <Text>
        Check-in and location sharing stop. You can still correct attendance
        afterwards.
      </Text>
      {waiting > 0 && (
        <Banner tone="warning">
          <b>
            {countOf(waiting, 'rider')} not checked in will be marked No-show.
          </b>{' '}
          After a breakdown, move or release them first.
        </Banner>
      )}
    </ConfirmDialog>
  );
}
