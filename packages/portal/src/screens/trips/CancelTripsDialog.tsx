// Cancels one trip or many, after saying how many riders that touches.

import { List, Text } from '@mantine/core';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView } from '../../components/QueryView';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useTripNames } from '../../hooks/useTripNames';
import { NoMailboxWarning } from './NoMailboxWarning';

const MAX_LISTED = 5;

interface CancelTripsDialogProps {
  trips: Trip[];
  onClose: () => void;
}

export function CancelTripsDialog({ trips, onClose }: CancelTripsDialogProps) {
  const { fullName } = useTripNames();
  const body = { tripIds: trips.map(({ id }) => id) };
  const reach = useApiQuery(adminTripsApi.reach, { body });
  const cancel = useApiMutation(adminTripsApi.cancelMany, {
    done: ({ cancelled }) => `Cancelled ${countOf(cancelled, 'trip')}`,
  });
  const isOne = trips.length === 1;
  const action = `Cancel ${isOne ? 'this trip' : countOf(trips.length, 'trip')}`;
  const drivers = isOne ? 'the driver' : 'the drivers';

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
      <List listStyleType="none" size="sm" fw={600} spacing={4} p={0}>
        {trips.slice(0, MAX_LISTED).map(trip => (
          <List.Item key={trip.id}>{fullName(trip)}</List.Item>
        ))}
        {trips.length > MAX_LISTED && (
          <List.Item c="dimmed">and {trips.length - MAX_LISTED} more</List.Item>
        )}
      </List>
      <QueryView query={reach}>
        {({ people, noMailbox }) => (
          <>
            <Text size="sm">
              {people > 0 ? (
                <>
                  <b>{countOf(people, 'rider')}</b> will lose their seat. They
                  and {drivers} will be told.
                </>
              ) : (
                `Nobody has booked, so only ${drivers} will be told.`
              )}{' '}
              This can’t be undone.
            </Text>
            <NoMailboxWarning names={noMailbox} />
          </>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
