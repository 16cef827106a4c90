// A trip's passengers: book, move, release, correct attendance and print.

import { Button, Switch } from '@mantine/core';
import type {
  AdminPassenger,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import type {
  BookingStatus,
  CheckInMethod,
} from '@shiftline/shared/contracts/bookings';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import {
  ArrowRightLeft,
  Printer,
  UserCheck,
  UserMinus,
  UserPlus,
  Users,
  UserX,
} from 'lucide-react';
import { useState } from 'react';
import {
  actionsColumn,
  DataTable,
  type Column,
} from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { RowMenu } from '../../components/RowMenu';
import { SelectionBar } from '../../components/SelectionBar';
import { StatusCell, type Status } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useRowSelection } from '../../hooks/useRowSelection';
import { BookRiderDialog } from './BookRiderDialog';
import { MoveRidersDialog, ReleaseSeatsDialog } from './MoveReleaseDialogs';
import classes from './PassengersPanel.module.css';

const STATUSES: Record<BookingStatus, Status> = withFallback(
  {
    booked: { name: 'Booked', tone: 'accent' },
    attended: { name: 'Checked in', tone: 'good' },
    no_show: { name: 'No-show', tone: 'warning' },
    cancelled: { name: 'Cancelled', tone: 'neutral' },
  },
  name => ({ name, tone: 'neutral' })
);

const METHODS: Record<CheckInMethod, string> = withFallback(
  {
    scan: 'Scanned',
    driver: 'By the driver',
    admin: 'By an admin',
  },
  String
);

function usePassengerColumns(): Column<AdminPassenger>[] {
  const { time } = useOrgTime();
  return [
    {
      title: 'Rider',
      width: '32%',
      render: ({ fullName, noMailbox }) => (
        <TwoLines primary={fullName} secondary={noMailbox && 'No mailbox'} />
      ),
    },
    {
      title: 'Pickup',
      render: ({ pickupAt, stopName, destinationName }) => (
        <TwoLines
          plain
          primary={`${time(pickupAt)} ${stopName}`}
          secondary={`to ${destinationName}`}
        />
      ),
    },
    {
      title: 'Status',
      width: 140,
      render: ({ status, checkInMethod, checkedInAt }) => (
        <StatusCell
          {...STATUSES[status]}
          remark={
            checkInMethod &&
            `${METHODS[checkInMethod]} ${checkedInAt ? time(checkedInAt) : ''}`
          }
        />
      ),
    },
  ];
}

const isWaiting = ({ status }: AdminPassenger) => status === 'booked';

export function PassengersPanel({ trip }: { trip: TripRecord }) {
  const columns = usePassengerColumns();
  const [withCancelled, setWithCancelled] = useState(false);
  const [booking, setBooking] = useState(false);
  const dialog = useDialog();
  const move = (riders: AdminPassenger[]) =>
    dialog.open(MoveRidersDialog, { fromTripId: trip.id, riders });
  const release = (riders: AdminPassenger[]) =>
    dialog.open(ReleaseSeatsDialog, { riders });
  const attendance = useApiMutation(boardingApi.setAttendance, {
    toast: ({ fullName }) => `Attendance recorded for ${fullName}`,
  });

  const isOpen = isOpenStatus(trip.status);
  // All of a cancelled trip's seats are cancelled, and it shows who held them.
  const seated = trip.passengers.filter(
    ({ status }) => status !== 'cancelled' || trip.status === 'cancelled'
  );
  const rows = withCancelled ? trip.passengers : seated;
  const cancelledCount = trip.passengers.length - seated.length;
  const selection = useRowSelection(seated, 'bookingId', isWaiting);
  const selected = selection.rows;

  function renderMenu(rider: AdminPassenger) {
    if (rider.status === 'cancelled') return null;
    const onBoard = rider.status !== 'attended';
    const params = { id: trip.id, bookingId: rider.bookingId };
    return (
      <>
        <span className={classes.box} />
        <RowMenu
          label={`Actions for ${rider.fullName}`}
          items={[
            trip.status !== 'scheduled' && {
              label: onBoard ? 'Mark as checked in' : 'Mark as not on board',
              icon: onBoard ? UserCheck : UserX,
              onClick: () => attendance.run({ params, body: { onBoard } }),
            },
            isWaiting(rider) && {
              label: 'Move to another trip',
              icon: ArrowRightLeft,
              onClick: () => move([rider]),
            },
            isWaiting(rider) && {
              label: 'Release the seat',
              icon: UserMinus,
              danger: true,
              onClick: () => release([rider]),
            },
          ]}
        />
      </>
    );
  }

  const actions = (
    <>
      {rows.length > 0 && (
        <Button
          variant="default"
          leftSection={<Printer size={16} />}
          onClick={() => window.print()}
        >
          Print
        </Button>
      )}
      {isOpen && (
        <Button
          variant="light"
          leftSection={<UserPlus size={16} />}
          disabled={trip.seatsLeft === 0}
          onClick={() => setBooking(true)}
        >
          {trip.seatsLeft === 0 ? 'Trip full' : 'Book a rider'}
        </Button>
      )}
    </>
  );

  return (
    <Panel title="Passengers" actions={actions} className={classes.panel}>
      {rows.length > 0 ? (
        <DataTable
          label="Passengers"
          rows={rows}
          rowKey={({ bookingId }) => bookingId}
          columns={[...columns, actionsColumn(renderMenu)]}
          selection={
            seated.some(isWaiting)
              ? { ...selection, getName: rider => rider.fullName }
              : undefined
          }
        />
      ) : (
        <EmptyState
          icon={Users}
          title={isOpen ? 'Nobody has booked yet' : 'Nobody was booked'}
        >
          {isOpen && 'Riders book in the app, or you can book a seat for one.'}
        </EmptyState>
      )}
      {cancelledCount > 0 && (
        <div data-no-print>
          <Switch
            mt="sm"
            label={`Show ${cancelledCount} cancelled`}
            checked={withCancelled}
            onChange={() => setWithCancelled(!withCancelled)}
          />
        </div>
      )}
      <SelectionBar count={selected.length} onClear={selection.clear}>
        <Button onClick={() => move(selected)}>Move to another trip</Button>
        <Button variant="light" color="bad" onClick={() => release(selected)}>
          Release
        </Button>
      </SelectionBar>
      {booking && (
        <BookRiderDialog trip={trip} onClose={() => setBooking(false)} />
      )}
      {dialog.element}
    </Panel>
  );
}
