// Approves or declines a request, after saying what that will do.

import { Text, Textarea } from '@mantine/core';
import {
  decisionSchema,
  requestsApi,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { RequestSummary } from './RequestSummary';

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
