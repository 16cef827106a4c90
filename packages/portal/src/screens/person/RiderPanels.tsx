// A rider's coming seats, recent rides, requests and reports.

import { Button, Checkbox, Group } from '@mantine/core';
import {
  RECENT_RIDE_DAYS,
  ridersApi,
  type RiderRecord,
} from '@shiftline/shared/contracts/admin/riders';
import type { User } from '@shiftline/shared/contracts/admin/users';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { countOf } from '@shiftline/shared/rules/counts';
import { countsAgainstRider } from '@shiftline/shared/rules/noShows';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import {
  actionsColumn,
  DataTable,
  type Column,
} from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { SelectionBar } from '../../components/SelectionBar';
import { StatCards } from '../../components/StatCards';
import { TwoLines } from '../../components/TwoLines';
import { tripPath } from '../../helpers/paths';
import { useRecord } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useRowSelection } from '../../hooks/useRowSelection';
import {
  MoveRidersDialog,
  ReleaseSeatsDialog,
} from '../passengers/MoveReleaseDialogs';
import { SeatStatus } from '../passengers/SeatStatus';
import { useProblemTable } from '../problems/ProblemsScreen';
import { useRequestTable } from '../requests/RequestsScreen';
import { WaitsPanel } from '../waitlist/WaitsPanel';
import { NothingYet, ShortTable, useFirstRows } from './ShortTable';

/** A working week, both ways. */
const SEATS_SHOWN = 10;

function useSeatColumns(): Column<Booking>[] {
  const { dayAndTime } = useOrgTime();
  return [
    {
      title: 'Pickup',
      render: seat => (
        <TwoLines
          to={tripPath(seat.tripId)}
          primary={dayAndTime(seat.pickupAt)}
          secondary={`${DIRECTION_NAMES[seat.direction]} · ${seat.routeName}`}
        />
      ),
    },
    {
      title: 'Stops',
      render: seat => (
        <TwoLines
          plain
          primary={seat.stopName}
          secondary={`to ${seat.destinationName}`}
        />
      ),
    },
  ];
}

const renderStatus = (seat: Booking) => (
  <SeatStatus seat={seat} cutShort={seat.cutShort} />
);

function SeatsPanel({ user, seats }: { user: User; seats: Booking[] }) {
  const { dayAndTime } = useOrgTime();
  const columns = useSeatColumns();
  const dialog = useDialog();
  const { rows, showAllButton } = useFirstRows(seats, SEATS_SHOWN);
  const selection = useRowSelection(
    rows,
    'id',
    ({ status }) => status === 'booked'
  );
  const getName = (seat: Booking) => dayAndTime(seat.pickupAt);
  const ridersOf = (chosen: Booking[]) =>
    chosen.map(seat => ({ ...user, ...seat, bookingId: seat.id }));
  const release = (chosen: Booking[]) =>
    dialog.open(ReleaseSeatsDialog, { riders: ridersOf(chosen) });
  const move = (seat: Booking) =>
    dialog.open(MoveRidersDialog, {
      fromTripId: seat.tripId,
      riders: ridersOf([seat]),
    });

  const renderActions = (seat: Booking) =>
    seat.status === 'booked' ? (
      <Group gap={6} justify="flex-end" wrap="nowrap">
        <Button
          size="xs"
          variant="light"
          aria-label={`Move: ${getName(seat)}`}
          onClick={() => move(seat)}
        >
          Move
        </Button>
        <Button
          size="xs"
          variant="default"
          aria-label={`Release: ${getName(seat)}`}
          onClick={() => release([seat])}
        >
          Release
        </Button>
      </Group>
    ) : (
      renderStatus(seat)
    );

  return (
    <Panel title="Coming seats">
      {rows.length === 0 ? (
        <NothingYet>No seat is booked.</NothingYet>
      ) : (
        <DataTable
          label="Coming seats"
          rows={rows}
          selection={{ ...selection, getName }}
          columns={[
            ...columns,
            { ...actionsColumn(renderActions), width: 180 },
          ]}
        />
      )}
      {showAllButton}
      <SelectionBar count={selection.rows.length} onClear={selection.clear}>
        <Button
          variant="light"
          color="bad"
          onClick={() => release(selection.rows)}
        >
          Release {countOf(selection.rows.length, 'seat')}
        </Button>
      </SelectionBar>
      {dialog.element}
    </Panel>
  );
}

const isNoShow = ({ status }: Booking) => status === 'no_show';

function RidesPanel({ rides }: Pick<RiderRecord, 'rides'>) {
  const columns = useSeatColumns();
  const [onlyNoShows, setOnlyNoShows] = useState(false);
  const filter = (
    <Checkbox
      label="Only no-shows"
      checked={onlyNoShows}
      onChange={() => setOnlyNoShows(!onlyNoShows)}
    />
  );
  return (
    <Panel title="Recent rides" actions={rides.length > 0 && filter}>
      <ShortTable
        label="Recent rides"
        rows={onlyNoShows ? rides.filter(isNoShow) : rides}
        columns={[
          ...columns,
          { title: 'Status', width: 180, render: renderStatus },
        ]}
        empty={`None in the last ${RECENT_RIDE_DAYS} days.`}
      />
    </Panel>
  );
}

function RideTotals({ seats, rides }: RiderRecord) {
  const missed = rides.filter(isNoShow).length;
  const counted = rides.filter(countsAgainstRider).length;
  const period = `Last ${RECENT_RIDE_DAYS} days`;
  return (
    <StatCards
      stats={[
        { label: 'Coming seats', value: seats.length },
        { label: 'Rides', value: rides.length - missed, hint: period },
        {
          label: 'No-shows',
          value: counted,
          tone: counted > 0 ? 'warning' : undefined,
          hint: missed > counted ? `And ${missed - counted} excused` : period,
        },
      ]}
    />
  );
}

const REASON_COLUMN: Column<RiderRecord['requests'][number], never> = {
  title: 'Reason',
  render: ({ reason }) => <TwoLines plain primary={reason} />,
};

export function RiderPanels({ user }: { user: User }) {
  const query = useRecord(ridersApi.record, user.id);
  const requests = useRequestTable();
  const reports = useProblemTable();
  return (
    <QueryView query={query} fillsPage>
      {record => (
        <>
          <RideTotals {...record} />
          <SeatsPanel user={user} seats={record.seats} />
          <WaitsPanel
            title="Waiting for a seat"
            filter={{ riderId: user.id, status: 'waiting' }}
          />
          <RidesPanel rides={record.rides} />
          {record.requests.length > 0 && (
            <Panel title="Requests">
              <ShortTable
                label="Requests"
                rows={record.requests}
                columns={requests.columns.with(0, REASON_COLUMN)}
              />
            </Panel>
          )}
          {record.reports.length > 0 && (
            <Panel title="Problems reported">
              <ShortTable
                label="Problems reported"
                rows={record.reports}
                columns={reports.columns.filter(
                  ({ sort }) => sort !== 'reportedAt'
                )}
              />
            </Panel>
          )}
          {requests.dialog.element}
          {reports.dialog.element}
        </>
      )}
    </QueryView>
  );
}
