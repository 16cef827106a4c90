// Excuses all the no-shows of a trip.

import { Text } from '@mantine/core';
import {
  adminTripsApi,
  type TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { listNames } from '@shiftline/shared/rules/names';
import { countsAgainstRider } from '@shiftline/shared/rules/noShows';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView } from '../../components/QueryView';
import { useFreshRecord } from '../../hooks/queries/api';
import { useExcuse } from '../../hooks/queries/problems';

interface ExcuseDialogProps {
  tripId: string;
  onClose: () => void;
}

export function ExcuseDialog({ tripId: id, onClose }: ExcuseDialogProps) {
  const trip = useFreshRecord(adminTripsApi.get, id);
  const excuse = useExcuse();
  return (
    <ConfirmDialog
      title="Excuse this trip’s no-shows?"
      confirmLabel="Excuse"
      blocked={!trip.data}
      onConfirm={() => excuse.mutateAsync({ params: { id }, body: {} })}
      onClose={onClose}
    >
      <QueryView<TripRecord> query={trip}>
        {({ passengers }) => (
          <Text fw={600}>
            {listNames(
              passengers
                .filter(countsAgainstRider)
                .map(({ fullName }) => fullName)
            )}
          </Text>
        )}
      </QueryView>
      <Text>
        Their History and the exports will say so, and the no-show rate will
        leave them out.
      </Text>
    </ConfirmDialog>
  );
}
