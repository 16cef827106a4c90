// What the list shows of each route.

import { Text } from '@mantine/core';
import type {
  adminRoutesApi,
  RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { Column } from '../../components/PlainTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { countOf, formatNumber } from '../../helpers/words';
import { ComingTripsLink } from '../setup/ComingTripsLink';
import { ReturnRouteButton } from './ReturnRouteButton';

/** "North line to work" */
export const routeTitle = ({ name, direction }: RouteSummary) =>
  `${name} ${DIRECTION_NAMES[direction].toLowerCase()}`;

function returnOf(route: RouteSummary) {
  if (route.pairedRouteName) return route.pairedRouteName;
  if (route.archived) return <Text c="dimmed">None</Text>;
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
  { title: 'Return route', width: '16%', render: returnOf },
];
