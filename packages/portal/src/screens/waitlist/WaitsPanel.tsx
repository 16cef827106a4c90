// Those who wait for a seat, or never got one. It shows nothing if there are none.

import {
  adminWaitlistApi,
  type AdminWait,
  type WaitListQuery,
} from '@shiftline/shared/contracts/admin/waitlist';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { StatusCell } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { personPath, tripPath } from '../../helpers/paths';
import { useApiQuery } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';

const PAGE_SIZE = 10;

interface WaitsPanelProps {
  title: string;
  filter: Partial<WaitListQuery>;
}

export function WaitsPanel({ title, filter }: WaitsPanelProps) {
  const { time, day, dayAndTime } = useOrgTime();
  const { shortName } = useTripNames();
  const [page, setPage] = useState(1);
  const { data } = useApiQuery(
    adminWaitlistApi.list,
    { query: { ...filter, page, pageSize: PAGE_SIZE } },
    { keepPrevious: true }
  );
  if (!data?.total) return null;

  const tripColumn: Column<AdminWait> = {
    title: 'Trip',
    render: wait => (
      <TwoLines
        primary={shortName(wait)}
        secondary={`${DIRECTION_NAMES[wait.direction]} · ${day(wait.departAt)}`}
        to={tripPath(wait.tripId)}
      />
    ),
  };
  const riderColumn: Column<AdminWait> = {
    title: 'Rider',
    render: ({ fullName, riderId, stopName }) => (
      <TwoLines
        primary={fullName}
        secondary={`From ${stopName}`}
        to={personPath(riderId)}
      />
    ),
  };
  const columns: Column<AdminWait>[] = [
    ...(filter.riderId ? [] : [riderColumn]),
    ...(filter.tripId ? [] : [tripColumn]),
    {
      title: 'Wait',
      render: ({ place, until }) =>
        place ? (
          <StatusCell
            tone="warning"
            name={`No. ${place} in line`}
            remark={`Until ${dayAndTime(until)}`}
          />
        ) : (
          <StatusCell tone="bad" name="Got no seat" remark={null} />
        ),
    },
    {
      title: 'Other seat',
      render: ({ otherSeatAt }) =>
        otherSeatAt ? `On the ${time(otherSeatAt)}` : 'None',
    },
  ];

  return (
    <Panel title={title} data-no-print={filter.tripId}>
      <DataTable label={title} rows={data.items} columns={columns} />
      {(data.total > PAGE_SIZE || page > 1) && (
        <Pager
          page={page}
          pageSize={PAGE_SIZE}
          total={data.total}
          onChange={setPage}
        />
      )}
    </Panel>
  );
}
