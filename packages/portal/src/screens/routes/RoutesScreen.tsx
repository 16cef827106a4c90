// The organisation's lines: one row for each route and its return.

import { Group, Text } from '@mantine/core';
import {
  adminRoutesApi,
  type RoutePair,
  type RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { nameRoute } from '@shiftline/shared/rules/names';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Route, UsersRound } from 'lucide-react';
import { useNavigate } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { ArchivedFilter } from '../../components/ArchivedFilter';
import { actionsColumn, type Column } from '../../components/DataTable';
import { EmptyList } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { EDIT, REMOVE, RESTORE, RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation } from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useStopClosures } from '../../hooks/queries/stopClosures';
import { useDialog } from '../../hooks/useDialog';
import { ComingTripsLink } from '../setup/ComingTripsLink';
import { RemoveDialog } from '../setup/RemoveDialog';
import { ReturnRouteButton } from './ReturnRouteButton';

const routesOf = (line: RoutePair): RouteSummary[] =>
  line.returnRoute ? [line, line.returnRoute] : [line];

function LineCell({ line }: { line: RoutePair }) {
  const closures = useStopClosures(line.id, line.pairedRouteId);
  const { name, pairedRouteName: back } = line;
  return (
    <Group gap="xs">
      <TwoLines
        primary={name}
        secondary={back && back !== name && `Returns as ${back}`}
        to={`/routes/${line.id}`}
      />
      {closures.length > 0 && (
        <StatusPill tone="warning">
          {countOf(closures.length, 'stop closure')}
        </StatusPill>
      )}
    </Group>
  );
}

function renderRoute(line: RoutePair, direction: Direction) {
  const route = routesOf(line).find(one => one.direction === direction);
  if (!route)
    return line.archived ? (
      <Text inherit c="dimmed">
        None
      </Text>
    ) : (
      <ReturnRouteButton routeId={line.id} size="xs" />
    );
  const { stopNames, durationMin, comingTrips } = route;
  return (
    <TwoLines
      plain
      primary={`${stopNames[0]} to ${stopNames.at(-1)}`}
      to={`/routes/${route.id}`}
      secondary={
        <>
          {countOf(stopNames.length, 'stop')} · {durationMin}&nbsp;min ·{' '}
          {comingTrips > 0 ? (
            <ComingTripsLink of="route" record={route} />
          ) : (
            'no trips'
          )}{' '}
          to come
        </>
      }
    />
  );
}

const COLUMNS: Column<
  RoutePair,
  QueryOf<typeof adminRoutesApi.pairs>['sort']
>[] = [
  {
    title: 'Line',
    sort: 'name',
    width: '22%',
    render: line => <LineCell line={line} />,
  },
  ...directionSchema.options.map(direction => ({
    title: DIRECTION_NAMES[direction],
    render: (line: RoutePair) => renderRoute(line, direction),
  })),
  {
    title: 'Riders',
    sort: 'riderCount',
    render: ({ riderCount }) => formatNumber(riderCount),
  },
];

const wayOf = ({ direction }: RouteSummary) =>
  `the route ${DIRECTION_NAMES[direction].toLowerCase()}`;

export function RoutesScreen() {
  const navigate = useNavigate();
  const list = usePagedList(adminRoutesApi.pairs);
  const restore = useApiMutation(adminRoutesApi.restore, {
    toast: route => `${nameRoute(route)} restored`,
  });
  const dialog = useDialog();
  const add = () => navigate('/routes/new');
  const open = ({ id }: RouteSummary) => navigate(`/routes/${id}`);

  const remove = (route: RouteSummary) =>
    dialog.open(RemoveDialog, {
      kind: 'route',
      name: nameRoute(route),
      record: route,
      note:
        route.riderCount > 0 &&
        `${countOf(route.riderCount, 'rider')} will be left with ${route.pairedRouteId ? 'only its return route' : 'no route'}.`,
    });

  const renderMenu = (line: RoutePair) => (
    <RowMenu
      label={`Actions for ${line.returnRoute ? line.name : nameRoute(line)}`}
      items={
        line.archived
          ? [
              {
                ...RESTORE,
                onClick: () => restore.run({ params: { id: line.id } }),
              },
            ]
          : [
              ...routesOf(line).map(route => ({
                ...EDIT,
                label: `Edit ${wayOf(route)}`,
                onClick: () => open(route),
              })),
              {
                label: 'Show its riders',
                icon: UsersRound,
                onClick: () => navigate(`/users?routeId=${line.id}`),
              },
              ...routesOf(line).map(route => ({
                ...REMOVE,
                label: `Remove ${wayOf(route)}`,
                onClick: () => remove(route),
              })),
            ]
      }
    />
  );

  const empty = (
    <EmptyList
      archived={list.query.status === 'archived'}
      icon={Route}
      noun="route"
      onAdd={add}
    >
      Start with the way to work. The way home then takes one click.
    </EmptyList>
  );

  return (
    <>
      <PageHeader
        title="Routes"
        subtitle="A line is a route to work and its return. Its riders can book both"
      >
        <AddButton onClick={add}>Add route</AddButton>
      </PageHeader>
      <PagedTable
        label="Routes"
        list={list}
        searchLabel="Search by route or stop"
        actions={<ArchivedFilter {...list.bind('status')} />}
        empty={empty}
        onRowClick={open}
        columns={[...COLUMNS, actionsColumn(renderMenu)]}
      />
      {dialog.element}
    </>
  );
}
