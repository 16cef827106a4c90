// Confirms deleting or archiving a route or a vehicle.

import { Text } from '@mantine/core';
import { hasCode } from '@shiftline/shared/client/apiError';
import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { toastSuccess } from '../../helpers/toast';
import { useApiMutation } from '../../hooks/queries/api';
import { ComingTripsLink } from './ComingTripsLink';

const KINDS = {
  route: {
    endpoint: adminRoutesApi.remove,
    advice: 'End its timetables and cancel its trips first.',
  },
  vehicle: {
    endpoint: vehiclesApi.remove,
    advice: 'Choose Find cover in its row first.',
  },
};

interface RemoveDialogProps {
  kind: keyof typeof KINDS;
  name: string;
  record: { id: string; comingTrips: number };
  onClose: () => void;
  note?: string | false;
}

export function RemoveDialog({
  kind,
  name,
  record,
  onClose,
  note,
}: RemoveDialogProps) {
  const { endpoint, advice } = KINDS[kind];
  const remove = useApiMutation(endpoint, {
    toast: ({ outcome }) => `${name} ${outcome}`,
  });
  const removeUnlessGone = () =>
    remove.mutateAsync({ params: { id: record.id } }).catch(error => {
      if (!hasCode(error, 'not_found')) throw error;
      toastSuccess(`${name} deleted`);
    });
  return (
    <ConfirmDialog
      title={`Remove ${name}?`}
      confirmLabel={`Remove ${kind}`}
      danger
      blocked={
        record.comingTrips > 0 && (
          <>
            It still has <ComingTripsLink of={kind} record={record} /> to come.{' '}
            {advice}
          </>
        )
      }
      onConfirm={removeUnlessGone}
      onClose={onClose}
    >
      <Text>
        If it has ever had a trip it is archived: it stays in history and
        reports, and you can restore it. Otherwise it is deleted.
      </Text>
      {note && <Text>{note}</Text>}
    </ConfirmDialog>
  );
}
