// Attaches an approved request to an existing trip or a new one.

import { Button, Group, Text } from '@mantine/core';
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
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { AddTripDialog } from '../trips/AddTripDialog';
import { RequestSummary } from './RequestSummary';

interface ScheduleDialogProps {
  request: ExtraRequest;
  onClose: () => void;
}

export function ScheduleDialog({ request, onClose }: ScheduleDialogProps) {
  const { timezone, time, dayAndTime } = useOrgTime();
  const [adding, setAdding] = useState(false);
  const { id, routeId } = request;
  const trips = useRecord(adminRequestsApi.trips, id);
  const route = useRecord(routesApi.get, routeId);
  const attach = useApiMutation(adminRequestsApi.attach, {
    toast: `${request.riderName} booked`,
  });
  const attachTo = (tripId: string) =>
    attach.mutate({ params: { id }, body: { tripId } }, { onSuccess: onClose });

  if (adding) {
    // Going to work, the desired time is the pickup, so the bus leaves earlier.
    const stop = route.data?.stops.find(({ id }) => id === request.stopId);
    const pickupOffsetMin =
      request.direction === 'to_work' ? (stop?.offsetMin ?? 0) : 0;
    const departAt = addMinutes(request.desiredAt, -pickupOffsetMin);
    return (
      <AddTripDialog
        suggested={{
          routeId,
          date: localDate(departAt, timezone),
          time: time(departAt),
        }}
        onAdded={trip => attachTo(trip.id)}
        onClose={() => setAdding(false)}
      />
    );
  }

  const describeTrip = ({
    plate,
    seatsLeft,
    replacesPickupAt,
  }: AttachableTrip) =>
    [
      plate,
      `${countOf(seatsLeft, 'seat')} free`,
      replacesPickupAt && `replaces their ${time(replacesPickupAt)} seat`,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Dialog
      title={`Find a bus for ${request.riderName}`}
      size={520}
      onClose={onClose}
    >
      <RequestSummary request={request} />
      <QueryView query={trips}>
        {({ items }) =>
          items.length === 0 ? (
            <Text>
              No trip serves that stop near that time. Add one, and the rider is
              booked on it.
            </Text>
          ) : (
            items.map(trip => (
              <Group key={trip.tripId} justify="space-between" wrap="nowrap">
                <TwoLines
                  primary={`Pickup ${dayAndTime(trip.pickupAt)}`}
                  secondary={`${trip.routeName} · ${trip.obstacle ?? describeTrip(trip)}`}
                />
                <Button
                  variant="light"
                  flex="none"
                  aria-label={`Attach ${dayAndTime(trip.pickupAt)}`}
                  disabled={trip.obstacle !== null}
                  loading={
                    attach.isPending &&
                    attach.variables.body.tripId === trip.tripId
                  }
                  onClick={() => attachTo(trip.tripId)}
                >
                  Attach
                </Button>
              </Group>
            ))
          )
        }
      </QueryView>
      <DialogActions error={attach.error}>
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button
          leftSection={<Plus size={16} />}
          loading={route.isLoading}
          onClick={() => setAdding(true)}
        >
          Add a new trip
        </Button>
      </DialogActions>
    </Dialog>
  );
}
