// A trip's passengers: book, move, release, correct attendance and print.

import { Button, Switch } from '@mantine/core';
import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import type {
  AdminPassenger,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { isActive } from '@shiftline/shared/rules/bookings';
import { countsAgainstRider, wasCutOff } from '@shiftline/shared/rules/noShows';
import { hasStopped } from '@shiftline/shared/rules/stranded';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import {
  ArrowRightLeft,
  Printer,
  ShieldCheck,
  ShieldOff,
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
import { MobileLink } from '../../components/MobileLink';
import { Panel } from '../../components/Panel';
import { RowMenu } from '../../components/RowMenu';
import { SelectionBar } from '../../components/SelectionBar';
import { TwoLines } from '../../components/TwoLines';
import { dotJoin, formatStaffNumber } from '../../helpers/format';
import { personPath } from '../../helpers/paths';
import { useApiMutation } from '../../hooks/queries/api';
import { useExcuse } from '../../hooks/queries/problems';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useRowSelection } from '../../hooks/useRowSelection';
import { BookRiderDialog } from './BookRiderDialog';
import { ExcuseDialog } from './ExcuseDialog';
import { MoveRidersDialog, ReleaseSeatsDialog } from './MoveReleaseDialogs';
import classes from './PassengersPanel.module.css';
import { SeatStatus } from './SeatStatus';

function usePassengerColumns({
  cutShort,
}: TripRecord): Column<AdminPassenger>[] {
  const { time } = useOrgTime();
  return [
    {
      title: 'Rider',
      width: '32%',
      render: ({ riderId, fullName, staffNumber, noMailbox, mobile }) => (
        <TwoLines
          to={personPath(riderId)}
          primary={fullName}
          secondary={
            (staffNumber || noMailbox) && (
              <>
                {dotJoin(
                  staffNumber && formatStaffNumber(staffNumber),
                  noMailbox && 'No mailbox'
                )}{' '}
                {noMailbox && mobile && <MobileLink mobile={mobile} />}
              </>
            )
          }
        />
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
      width: 156,
      render: seat => <SeatStatus seat={seat} cutShort={cutShort} />,
    },
  ];
}

const isWaiting = ({ status }: AdminPassenger) => status === 'booked';

export function PassengersPanel({ trip }: { trip: TripRecord }) {
  const columns = usePassengerColumns(trip);
  const [withCancelled, setWithCancelled] = useState(false);
  const [booking, setBooking] = useState(false);
  const dialog = useDialog();
  const move = (riders: AdminPassenger[]) =>
    dialog.open(MoveRidersDialog, { fromTripId: trip.id, riders });
  const release = (riders: AdminPassenger[]) =>
    dialog.open(ReleaseSeatsDialog, {
      riders: riders.map(rider => ({ ...rider, tripId: trip.id })),
    });
  const attendance = useApiMutation(boardingApi.setAttendance, {
    toast: ({ fullName }) => `Attendance recorded for ${fullName}`,
  });

  const excuse = useExcuse();
  const countAgain = useApiMutation(adminProblemsApi.excuse, {
    toast: 'The no-show counts again',
  });

  const isOpen = isOpenStatus(trip.status);
  // A trip that was cancelled or cut short shows who lost their seats.
  const seated = trip.passengers.filter(
    ({ status, cancelCause }) =>
      status !== 'cancelled' ||
      cancelCause === 'trip' ||
      trip.status === 'cancelled'
  );
  const rows = withCancelled ? trip.passengers : seated;
  const cancelledCount = trip.passengers.length - seated.length;
  const canMove = (rider: AdminPassenger) =>
    isWaiting(rider) ||
    (hasStopped(trip) && isActive(rider)) ||
    (rider.cancelCause === 'trip' && !rider.rebooked);
  const selection = useRowSelection(seated, 'bookingId', canMove);
  const selected = selection.rows;

  function renderMenu(rider: AdminPassenger) {
    const couldRide = rider.status !== 'cancelled' || wasCutOff(rider, trip);
    if (!couldRide && !canMove(rider)) return null;
    const canMark = couldRide && trip.status !== 'scheduled';
    const onBoard = rider.status !== 'attended';
    const params = { id: trip.id, bookingId: rider.bookingId };
    const bookingIds = [rider.bookingId];
    return (
      <>
        <span className={classes.box} />
        <RowMenu
          label={`Actions for ${rider.fullName}`}
          items={[
            canMark && {
              label: onBoard ? 'Mark as checked in' : 'Mark as not on board',
              icon: onBoard ? UserCheck : UserX,
              onClick: () => attendance.run({ params, body: { onBoard } }),
            },
            countsAgainstRider(rider) && {
              label: 'Excuse the no-show',
              icon: ShieldCheck,
              onClick: () => excuse.run({ params, body: { bookingIds } }),
            },
            rider.excused &&
              countsAgainstRider({ ...rider, excused: false }) && {
                label: 'Count the no-show again',
                icon: ShieldOff,
                onClick: () =>
                  countAgain.run({
                    params,
                    body: { bookingIds, excused: false },
                  }),
              },
            canMove(rider) && {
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
      {seated.some(countsAgainstRider) && (
        <Button
          variant="light"
          leftSection={<ShieldCheck size={16} />}
          onClick={() => dialog.open(ExcuseDialog, { tripId: trip.id })}
        >
          Excuse no-shows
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
            seated.some(canMove)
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
        {selected.every(isWaiting) && (
          <Button variant="light" color="bad" onClick={() => release(selected)}>
            Release
          </Button>
        )}
      </SelectionBar>
      {booking && (
        <BookRiderDialog trip={trip} onClose={() => setBooking(false)} />
      )}
      {dialog.element}
    </Panel>
  );
}
