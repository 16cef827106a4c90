// The organisation's routes, each pair together.

import { Text } from '@mantine/core';
import {
  adminRoutesApi,
  type RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { nameRoute } from '@shiftline/shared/rules/names';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Route, UsersRound } from 'lucide-react';
import { useNavigate } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { ArchivedFilter } from '../../components/ArchivedFilter';
import { actionsColumn, type Column } from '../../components/DataTable';
import { EmptyList } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { EDIT, REMOVE, RESTORE, RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation } from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useDialog } from '../../hooks/useDialog';
import { comingTripsColumn } from '../setup/ComingTripsLink';
import { RemoveDialog } from '../setup/RemoveDialog';
import { ReturnRouteButton } from './ReturnRouteButton';

function renderReturnRoute(route: RouteSummary) {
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

const ROUTE_COLUMNS: Column<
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
  comingTripsColumn('route'),
  { title: 'Return route', width: '20%', render: renderReturnRoute },
];

export function RoutesScreen() {
  const navigate = useNavigate();
  const list = usePagedList(adminRoutesApi.list);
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

  const renderMenu = (route: RouteSummary) => (
    <RowMenu
      label={`Actions for ${nameRoute(route)}`}
      items={
        route.archived
          ? [
              {
                ...RESTORE,
                onClick: () => restore.run({ params: { id: route.id } }),
              },
            ]
          : [
              { ...EDIT, onClick: () => open(route) },
              {
                label: 'Show its riders',
                icon: UsersRound,
                onClick: () => navigate(`/users?routeId=${route.id}`),
              },
              { ...REMOVE, onClick: () => remove(route) },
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
        subtitle="A route runs one way. Its riders can book its return too"
      >
        <AddButton onClick={add}>Add route</AddButton>
      </PageHeader>
      <PagedTable
        label="Routes"
        list={list}
        searchLabel="Search by route or stop"
        filters={
          <FilterSelect
            label="Direction"
            options={DIRECTION_NAMES}
            {...list.bind('direction')}
          />
        }
        filteredBy={{ direction: list.query.direction }}
        actions={<ArchivedFilter {...list.bind('status')} />}
        empty={empty}
        onRowClick={open}
        columns={[...ROUTE_COLUMNS, actionsColumn(renderMenu)]}
      />
      {dialog.element}
    </>
  );
}
