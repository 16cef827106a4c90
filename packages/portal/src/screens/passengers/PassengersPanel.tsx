// A trip's passengers: book, move, release, correct attendance and print.

import { Button, Switch } from '@mantine/core';
import type {
  AdminPassenger,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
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
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { actionsColumn, PlainTable } from '../../components/PlainTable';
import { RowMenu } from '../../components/RowMenu';
import { SelectionBar } from '../../components/SelectionBar';
import { useApiMutation } from '../../hooks/useApi';
import { BookRiderDialog } from './BookRiderDialog';
import classes from './PassengersPanel.module.css';
import { MoveRidersDialog, ReleaseSeatsDialog } from './ReseatDialogs';
import { usePassengerColumns } from './usePassengerColumns';

const isWaiting = ({ status }: AdminPassenger) => status === 'booked';

export function PassengersPanel({ trip }: { trip: TripRecord }) {
  const columns = usePassengerColumns();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [withCancelled, setWithCancelled] = useState(false);
  const [booking, setBooking] = useState(false);
  const [moving, setMoving] = useState<AdminPassenger[]>();
  const [releasing, setReleasing] = useState<AdminPassenger[]>();
  const attendance = useApiMutation(boardingApi.setAttendance, {
    done: ({ fullName }) => `Attendance recorded for ${fullName}`,
  });

  const isOpen = isOpenStatus(trip.status);
  // All of a cancelled trip's seats are cancelled, and it shows who held them.
  const seated = trip.passengers.filter(
    ({ status }) => status !== 'cancelled' || trip.status === 'cancelled'
  );
  const rows = withCancelled ? trip.passengers : seated;
  const cancelledCount = trip.passengers.length - seated.length;
  const ticked = seated.filter(
    rider => isWaiting(rider) && tickedIds.includes(rider.bookingId)
  );

  function menuOf(rider: AdminPassenger) {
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
              onClick: () => setMoving([rider]),
            },
            isWaiting(rider) && {
              label: 'Release the seat',
              icon: UserMinus,
              danger: true,
              onClick: () => setReleasing([rider]),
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

  const selection = {
    rows: ticked,
    onChange: (riders: AdminPassenger[]) =>
      setTickedIds(riders.map(({ bookingId }) => bookingId)),
    nameOf: ({ fullName }: AdminPassenger) => fullName,
    canSelect: isWaiting,
  };

  return (
    <Panel title="Passengers" actions={actions} className={classes.panel}>
      {rows.length > 0 ? (
        <PlainTable
          label="Passengers"
          rows={rows}
          rowKey={({ bookingId }) => bookingId}
          columns={[...columns, actionsColumn(menuOf)]}
          selection={seated.some(isWaiting) ? selection : undefined}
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
      <SelectionBar count={ticked.length} onClear={() => setTickedIds([])}>
        <Button onClick={() => setMoving(ticked)}>Move to another trip</Button>
        <Button
          variant="light"
          color="bad"
          onClick={() => setReleasing(ticked)}
        >
          Release
        </Button>
      </SelectionBar>
      {booking && (
        <BookRiderDialog trip={trip} onClose={() => setBooking(false)} />
      )}
      {moving && (
        <MoveRidersDialog
          fromTripId={trip.id}
          riders={moving}
          onClose={() => setMoving(undefined)}
        />
      )}
      {releasing && (
        <ReleaseSeatsDialog
          riders={releasing}
          onClose={() => setReleasing(undefined)}
        />
      )}
    </Panel>
  );
}
