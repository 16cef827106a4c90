// What the list shows of each route.

import { Text } from '@mantine/core';
import type {
  adminRoutesApi,
  RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { Column } from '../../components/PlainTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { ComingTripsLink } from '../setup/ComingTripsLink';
import { ReturnRouteButton } from './ReturnRouteButton';

function returnOf(route: RouteSummary) {
  if (route.pairedRouteName)
    return <TwoLines plain primary={route.pairedRouteName} />;
  if (route.archived)
    return (
      <Text inherit c="dimmed">
        None
      </Text>
    );
  return <ReturnRouteButton routeId={route.id} size="xs" />;
}

export const ROUTE_COLUMNS: Column<
  RouteSummary,
  QueryOf<typeof adminRoutesApi.list>['sort']
>[] = [
  {
    title: 'Route',
    sort: 'name',
    render: ({ id, name, stopNames }) => (
      <TwoLines
        primary={name}
        secondary={`${countOf(stopNames.length, 'stop')}, ${stopNames[0]} to ${stopNames.at(-1)}`}
        to={`/routes/${id}`}
      />
    ),
  },
  {
    title: 'Direction',
    render: ({ direction }) => (
      <StatusPill tone={direction === 'to_work' ? 'accent' : 'neutral'}>
        {DIRECTION_NAMES[direction]}
      </StatusPill>
    ),
  },
  {
    title: 'Takes',
    sort: 'durationMin',
    render: ({ durationMin }) => <>{durationMin}&nbsp;min</>,
  },
  {
    title: 'Riders',
    sort: 'riderCount',
    render: ({ riderCount }) => formatNumber(riderCount),
  },
  {
    title: 'Coming trips',
    sort: 'comingTrips',
    render: route => <ComingTripsLink of="route" record={route} />,
  },
  { title: 'Return route', width: '20%', render: returnOf },
];
