// After a change of route: the seats still held on the old one.

import { Text } from '@mantine/core';
import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import type { HeldSeat } from '@shiftline/shared/contracts/admin/users';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import { countOf } from '@shiftline/shared/rules/counts';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { toastSuccess } from '../../helpers/toast';
import { useApiMutation } from '../../hooks/queries/api';
import { TripLinkList } from './TripLinkList';

interface OldRouteSeatsDialogProps {
  seats: HeldSeat[];
  onClose: () => void;
}

export function OldRouteSeatsDialog({
  seats,
  onClose,
}: OldRouteSeatsDialogProps) {
  const release = useApiMutation(adminBookingsApi.release);
  const count = countOf(seats.length, 'seat');

  async function releaseAll() {
    const waiting = seats.map(({ bookingId }) => bookingId);
    while (waiting.length > 0) {
      const bookingIds = waiting.splice(0, MAX_PAGE_SIZE);
      await release.mutateAsync({ body: { bookingIds } });
    }
    toastSuccess(`${count} released`);
  }

  return (
    <ConfirmDialog
      title={`${count} still booked on the old route`}
      confirmLabel={`Release ${count}`}
      cancelLabel="Keep booked"
      danger
      onConfirm={releaseAll}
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
