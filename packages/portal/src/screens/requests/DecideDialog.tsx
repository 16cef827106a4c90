// Approves or declines a request.

import { Paper, Text, Textarea } from '@mantine/core';
import {
  decisionSchema,
  requestsApi,
  type ExtraRequest,
  type Outlook,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation } from '../../hooks/queries/api';
import { useLatestRequests } from '../../hooks/queries/requests';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ChangedRequests } from './stages';

const UNAVAILABLE = {
  full: 'is full',
  not_open_yet: 'opens nearer the day',
  other_shift: 'clashes with their seat for another shift',
};

export const describeUnavailable = (
  { cause, pickupAt }: NonNullable<Outlook['unavailable']>,
  time: (instant: string) => string
) => `The ${time(pickupAt)} ${UNAVAILABLE[cause]}`;

export function RequestSummary({ request }: { request: ExtraRequest }) {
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
  approve: {
    verb: 'Approve',
    toast: ({ booking }: ExtraRequest) =>
      booking
        ? 'Request approved, and its seat booked'
        : 'Request approved. It has no bus yet, and waits under To schedule',
  },
  decline: { verb: 'Decline', toast: 'Request declined' },
};

interface DecideDialogProps {
  request: RequestToReview;
  decision: keyof typeof LABELS;
  onClose: () => void;
}

function ApprovalPreview({ outlook }: Pick<RequestToReview, 'outlook'>) {
  const { time, dayAndTime } = useOrgTime();
  const bus = outlook?.unavailable;
  if (!outlook?.seat)
    return (
      <Banner tone="warning">
        <b>{bus ? describeUnavailable(bus, time) : 'No trip matches'}.</b>{' '}
        {bus?.cause === 'not_open_yet'
          ? 'The rider is booked on it then, if it has a seat.'
          : 'The request will wait under To schedule for a bus or a taxi.'}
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
  request: opened,
  decision,
  onClose,
}: DecideDialogProps) {
  const [request = opened] = useLatestRequests([opened]);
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
      {!form.saving && <ChangedRequests opened={[opened]} latest={[request]} />}
      {decision === 'approve' && request.status === 'pending' && (
        <ApprovalPreview outlook={request.outlook} />
      )}
      {decision === 'decline' && request.taxiNote && (
        <Text size="sm">
          The rider is told that their taxi is off. Cancel it yourself:
          Shiftline doesn’t.
        </Text>
      )}
      <Textarea
        label="Note to the rider (optional)"
        minRows={2}
        data-autofocus
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}
