// Links to the coming trips of a route, vehicle or driver, with their count.

import { Anchor, Text } from '@mantine/core';
import { countOf } from '@shiftline/shared/rules/counts';
import { Link } from 'react-router';

type Owner = 'route' | 'vehicle' | 'driver';
type WithTrips = { id: string; comingTrips: number };

export const comingTripsPath = (of: Owner, id: string) =>
  `/trips?view=coming&${of}Id=${id}`;

interface ComingTripsLinkProps {
  of: Owner;
  record: WithTrips;
}

export function ComingTripsLink({ of, record }: ComingTripsLinkProps) {
  if (record.comingTrips === 0)
    return (
      <Text inherit c="dimmed">
        None
      </Text>
    );
  return (
    <Anchor
      component={Link}
      to={comingTripsPath(of, record.id)}
      inherit
      fw={600}
    >
      {countOf(record.comingTrips, 'trip')}
    </Anchor>
  );
}

export const comingTripsColumn = (of: Owner) => ({
  title: 'Coming trips',
  sort: 'comingTrips' as const,
  render: (record: WithTrips) => <ComingTripsLink of={of} record={record} />,
});
