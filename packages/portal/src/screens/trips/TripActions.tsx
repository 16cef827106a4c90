// The buttons at the top of a trip's page, and the dialogs that they open.

import { Button } from '@mantine/core';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import { Ban, Flag, Megaphone, Pencil, Play } from 'lucide-react';
import { useState } from 'react';
import { RowMenu } from '../../components/RowMenu';
import { AnnounceDialog } from '../announce/AnnounceDialog';
import { CancelTripsDialog } from './CancelTripsDialog';
import { EditTripDialog } from './EditTripDialog';
import { EndTripDialog, StartTripDialog } from './StartEndDialogs';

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
          isScheduled && {
            label: 'Cancel trip',
            icon: Ban,
            danger: true,
            onClick: () => setAction('cancel'),
          },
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
