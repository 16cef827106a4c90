// After a change of route: the seats still held on the old one.

import { Text } from '@mantine/core';
import type { HeldSeat } from '@shiftline/shared/contracts/admin/users';
import { countOf } from '@shiftline/shared/rules/counts';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useReleaseSeats } from '../../hooks/queries/bookings';
import { TripLinkList } from './TripLinkList';

interface OldRouteSeatsDialogProps {
  seats: HeldSeat[];
  onClose: () => void;
}

export function OldRouteSeatsDialog({
  seats,
  onClose,
}: OldRouteSeatsDialogProps) {
  const count = countOf(seats.length, 'seat');
  const release = useReleaseSeats(seats);
  return (
    <ConfirmDialog
      title={`${count} still booked on the old route`}
      confirmLabel={`Release ${count}`}
      cancelLabel="Keep booked"
      danger
      onConfirm={release}
      onClose={onClose}
    >
      <Text>
        The new route is saved. These seats stay valid unless you release them,
        which tells each rider.
      </Text>
      <TripLinkList trips={seats} getNote={seat => seat.riderName} />
    </ConfirmDialog>
  );
}
