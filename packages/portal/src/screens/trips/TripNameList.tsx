// Names the trips that a dialog is about.

import { List } from '@mantine/core';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { useTripNames } from '../../hooks/useTripNames';

const MAX_LISTED = 5;

export function TripNameList({ trips }: { trips: Trip[] }) {
  const { fullName } = useTripNames();
  return (
    <List
      listStyleType="none"
      size="sm"
      fw={600}
      spacing={4}
      p="sm"
      bg="var(--colour-page)"
      bdrs="md"
    >
      {trips.slice(0, MAX_LISTED).map(trip => (
        <List.Item key={trip.id}>{fullName(trip)}</List.Item>
      ))}
      {trips.length > MAX_LISTED && (
        <List.Item c="dimmed">and {trips.length - MAX_LISTED} more</List.Item>
      )}
    </List>
  );
}
