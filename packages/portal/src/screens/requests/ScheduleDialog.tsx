// Finds a bus for one waiting request, or for a group.

import { Button, Group, Stack, Text } from '@mantine/core';
import {
  adminRequestsApi,
  type AttachableTrip,
} from '@shiftline/shared/contracts/admin/requests';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { addMinutes, localDate } from '@shiftline/shared/rules/time';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { Dialog, DialogActions } from '../../components/Dialog';
import { QueryView } from '../../components/QueryView';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { dotJoin } from '../../helpers/format';
import {
  useApiMutation,
  useApiQuery,
  useIdempotentCall,
  useRecord,
} from '../../hooks/queries/api';
import { useLatestRequests } from '../../hooks/queries/requests';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useFirstRows } from '../person/ShortTable';
import { AddTripDialog } from '../trips/AddTripDialog';
import {
  idsOf,
  nameRiders,
  RiderChoice,
  type GroupDialogProps,
} from './RiderChoice';
import { ChangedRequests } from './stages';

/** A large group comes from every line, and each has several trips. */
const TRIPS_SHOWN = 8;

const BOOKED = {
  toast: ({ items }: { items: ExtraRequest[] }) =>
    `${nameRiders(items)} booked`,
};

function TripOffer({ trip, riders }: { trip: AttachableTrip; riders: number }) {
  const { dayAndTime } = useOrgTime();
  const { seats, obstacle } = trip;
  const replaced = new Set(seats.flatMap(seat => seat.replacesPickupAt ?? []));
  const facts = [
    trip.routeName,
    trip.plate,
    obstacle ?? `${countOf(trip.seatsLeft, 'seat')} free`,
    !obstacle &&
      seats.length < riders &&
      `takes ${seats.length} of the ${riders}`,
    replaced.size > 0 &&
      `replaces their seat of ${[...replaced].map(at => dayAndTime(at)).join(' or ')}`,
  ];
  return (
    <TwoLines
      primary={`Pickup ${dayAndTime(trip.pickupAt)}`}
      secondary={dotJoin(...facts)}
    />
  );
}

function NewTripDialog({
  requests,
  onBooked,
  onClose,
}: GroupDialogProps & { onBooked: (ids: string[]) => void }) {
  const { timezone, time } = useOrgTime();
  const [first] = requests;
  const route = useRecord(routesApi.get, first?.routeId);
  const add = useIdempotentCall(adminRequestsApi.addTrip, BOOKED);
  if (!first || route.isLoading) return null;

  // Going to work, the desired time is the pickup, so the bus leaves earlier.
  const offsets = (route.data?.stops ?? [])
    .filter(
      ({ id }) =>
        first.direction === 'to_work' &&
        requests.some(({ stopId }) => stopId === id)
    )
    .map(({ offsetMin }) => offsetMin);
  const departAt = addMinutes(first.desiredAt, -Math.max(0, ...offsets));
  const requestIds = idsOf(requests);
  return (
    <AddTripDialog
      suggested={{
        routeId: first.routeId,
        date: localDate(departAt, timezone),
        time: time(departAt),
      }}
      save={trip =>
        add({ ...trip, requestIds }).then(() => onBooked(requestIds))
      }
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        This books {nameRiders(requests)}, in place of any seat that they hold
        for that shift.
      </Text>
    </AddTripDialog>
  );
}

export function ScheduleDialog({ requests, onClose }: GroupDialogProps) {
  const [waiting, setWaiting] = useState(requests);
  const [requestIds, setRequestIds] = useState(idsOf(requests));
  const [adding, setAdding] = useState(false);
  const trips = useApiQuery(
    adminRequestsApi.groupTrips,
    { body: { requestIds } },
    { keepPrevious: true }
  );
  const { rows, showAllButton } = useFirstRows(
    trips.data?.items ?? [],
    TRIPS_SHOWN
  );
  const latest = useLatestRequests(waiting);
  const seat = useApiMutation(adminRequestsApi.seat, BOOKED);
  const goesHome = requests[0]?.direction === 'to_home';

  /** The dialog stays open for those whom that bus didn't take. */
  function onBooked(ids: string[]) {
    const rest = waiting.filter(({ id }) => !ids.includes(id));
    if (rest.length === 0) return onClose();
    setWaiting(rest);
    setRequestIds(idsOf(rest));
  }

  function attach({ tripId, seats }: AttachableTrip) {
    const ids = seats.map(({ requestId }) => requestId);
    seat.mutate(
      { body: { tripId, requestIds: ids } },
      { onSuccess: () => onBooked(ids), onError: () => void trips.refetch() }
    );
  }

  if (adding)
    return (
      <NewTripDialog
        requests={waiting.filter(({ id }) => requestIds.includes(id))}
        onBooked={onBooked}
        onClose={() => setAdding(false)}
      />
    );

  return (
    <Dialog
      title={`Find a bus for ${nameRiders(waiting)}`}
      size={560}
      onClose={onClose}
    >
      <RiderChoice
        requests={waiting}
        value={requestIds}
        onChange={setRequestIds}
      />
      {!seat.isPending && <ChangedRequests opened={waiting} latest={latest} />}
      <QueryView query={trips}>
        {({ items }) =>
          items.length === 0 ? (
            <Text>
              No trip goes their way near that time. Add one, and they are
              booked on it.
            </Text>
          ) : (
            rows.map(trip => (
              <Group key={trip.tripId} justify="space-between" wrap="nowrap">
                <Stack id={trip.tripId} gap={4} align="flex-start">
                  <TripOffer trip={trip} riders={requestIds.length} />
                  {trip.missesTime && (
                    <StatusPill tone="warning">
                      {goesHome
                        ? 'Leaves before they finish'
                        : 'Later than asked for'}
                    </StatusPill>
                  )}
                </Stack>
                <Button
                  variant={trip.missesTime ? 'default' : 'light'}
                  flex="none"
                  aria-describedby={trip.tripId}
                  disabled={
                    trip.obstacle !== null ||
                    trips.isPlaceholderData ||
                    seat.isPending
                  }
                  loading={
                    seat.isPending && seat.variables.body.tripId === trip.tripId
                  }
                  onClick={() => attach(trip)}
                >
                  {waiting.length > 1 && !trip.obstacle
                    ? `Attach ${countOf(trip.seats.length, 'rider')}`
                    : 'Attach'}
                </Button>
              </Group>
            ))
          )
        }
      </QueryView>
      {showAllButton}
      <DialogActions error={seat.error}>
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button
          leftSection={<Plus size={16} />}
          onClick={() => setAdding(true)}
        >
          Add a new trip
        </Button>
      </DialogActions>
    </Dialog>
  );
}
