// The buttons at the top of a trip's page, and the dialogs that they open.

import { Button, Text } from '@mantine/core';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import {
  hasReached,
  isOpenStatus,
  START_OPENS_MIN,
  startOpensAt,
} from '@shiftline/shared/rules/trips';
import { Flag, Megaphone, Pencil, Play } from 'lucide-react';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowMenu } from '../../components/RowMenu';
import { useApiMutation } from '../../hooks/queries/api';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { AnnounceDialog } from '../announce/AnnounceDialog';
import { CANCEL_TRIP, CancelTripsDialog } from './CancelTripsDialog';
import { EditTripDialog } from './EditTripDialog';
import { EndTripDialog } from './EndTripDialog';

interface StartTripDialogProps {
  trip: AdminTrip;
  onClose: () => void;
}

/** An admin starts or ends a trip when the driver's phone is dead. */
function StartTripDialog({ trip, onClose }: StartTripDialogProps) {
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

type Action = 'announce' | 'edit' | 'start' | 'end' | 'cancel';

export function TripActions({ trip }: { trip: AdminTrip }) {
  const [action, setAction] = useState<Action>();
  const close = () => setAction(undefined);
  const isScheduled = trip.status === 'scheduled';
  if (!isOpenStatus(trip.status)) return null;

  return (
    <>
      <Button
        variant="light"
        leftSection={<Megaphone size={16} />}
        onClick={() => setAction('announce')}
      >
        Announce
      </Button>
      <Button
        leftSection={<Pencil size={16} />}
        onClick={() => setAction('edit')}
      >
        {isScheduled ? 'Change trip' : 'Change driver or bus'}
      </Button>
      <RowMenu
        label="More actions"
        items={[
          isScheduled && {
            label: 'Start for the driver',
            icon: Play,
            onClick: () => setAction('start'),
          },
          isScheduled && { ...CANCEL_TRIP, onClick: () => setAction('cancel') },
          !isScheduled && {
            label: 'End for the driver',
            icon: Flag,
            onClick: () => setAction('end'),
          },
        ]}
      />
      {action === 'announce' && (
        <AnnounceDialog trips={[trip]} tripId={trip.id} onClose={close} />
      )}
      {action === 'edit' && <EditTripDialog tripId={trip.id} onClose={close} />}
      {action === 'start' && <StartTripDialog trip={trip} onClose={close} />}
      {action === 'end' && <EndTripDialog trip={trip} onClose={close} />}
      {action === 'cancel' && (
        <CancelTripsDialog trips={[trip]} onClose={close} />
      )}
    </>
  );
}
