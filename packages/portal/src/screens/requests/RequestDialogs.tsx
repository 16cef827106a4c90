// Approves or declines a request, or attaches it to a trip.

import { Paper, Text, Textarea, Button, Group } from '@mantine/core';
import {
  adminRequestsApi,
  type AttachableTrip,
} from '@shiftline/shared/contracts/admin/requests';
import {
  type ExtraRequest,
  decisionSchema,
  requestsApi,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { addMinutes, localDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Dialog, DialogActions } from '../../components/Dialog';
import { FormDialog } from '../../components/FormDialog';
import { QueryView } from '../../components/QueryView';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AddTripDialog } from '../trips/AddTripDialog';

function RequestSummary({ request }: { request: ExtraRequest }) {
  const { dayAndTime } = useOrgTime();
  return (
    <Paper bg="var(--colour-page)" radius="md" p="sm">
      <TwoLines
        primary={`${DIRECTION_NAMES[request.direction]} · ${dayAndTime(request.desiredAt)}`}
        secondary={`${request.routeName} · ${request.stopName}`}
      />
      <Text size="sm" mt={6}>
        “{request.reason}”
      </Text>
    </Paper>
  );
}

const LABELS = {
  approve: { verb: 'Approve', toast: 'Request approved' },
  decline: { verb: 'Decline', toast: 'Request declined' },
};

interface DecideDialogProps {
  request: RequestToReview;
  decision: keyof typeof LABELS;
  onClose: () => void;
}

function ApprovalPreview({ outlook }: Pick<RequestToReview, 'outlook'>) {
  const { dayAndTime } = useOrgTime();
  if (!outlook?.seat)
    return (
      <Banner tone="warning">
        <b>No trip matches.</b> The request will wait under To schedule until
        you attach or add one.
      </Banner>
    );
  const { pickupAt, replacesPickupAt } = outlook.seat;
  return (
    <Text>
      This books a seat with pickup on <b>{dayAndTime(pickupAt)}</b>
      {replacesPickupAt &&
        `, and releases their seat of ${dayAndTime(replacesPickupAt)}`}
      .
    </Text>
  );
}

export function DecideDialog({
  request,
  decision,
  onClose,
}: DecideDialogProps) {
  const { verb, toast } = LABELS[decision];
  const decide = useApiMutation(requestsApi[decision], { toast });
  const form = useSchemaForm({
    schema: decisionSchema,
    initialValues: { note: '' },
    onSubmit: body =>
      decide.mutateAsync({ params: { id: request.id }, body }).then(onClose),
  });

  return (
    <FormDialog
      title={`${verb} ${request.riderName}’s request?`}
      submitLabel={verb}
      danger={decision === 'decline'}
      form={form}
      onClose={onClose}
    >
      <RequestSummary request={request} />
      {decision === 'approve' && <ApprovalPreview outlook={request.outlook} />}
      <Textarea
        label="Note to the rider (optional)"
        minRows={2}
        data-autofocus
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}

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
