// Records a taxi for one waiting request, or for a group.

import { Text, Textarea } from '@mantine/core';
import {
  adminRequestsApi,
  taxiSchema,
} from '@shiftline/shared/contracts/admin/requests';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation } from '../../hooks/queries/api';
import { useLatestRequests } from '../../hooks/queries/requests';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  idsOf,
  nameRiders,
  RiderChoice,
  type GroupDialogProps,
} from './RiderChoice';
import { ChangedRequests } from './stages';

export function TaxiDialog({ requests, onClose }: GroupDialogProps) {
  const latest = useLatestRequests(requests);
  const arrange = useApiMutation(adminRequestsApi.taxi, {
    toast: ({ items }) => `Taxi arranged for ${nameRiders(items)}`,
  });
  const form = useSchemaForm({
    schema: taxiSchema,
    initialValues: {
      requestIds: idsOf(requests),
      note: requests[0]?.taxiNote ?? '',
    },
    onSubmit: body => arrange.mutateAsync({ body }).then(onClose),
  });

  return (
    <FormDialog
      title={`Taxi for ${nameRiders(requests)}`}
      submitLabel="Taxi arranged"
      form={form}
      onClose={onClose}
    >
      <RiderChoice
        requests={requests}
        value={form.values.requestIds}
        onChange={ids => form.setFieldValue('requestIds', ids)}
      />
      {!form.saving && <ChangedRequests opened={requests} latest={latest} />}
      <Textarea
        label="Note"
        description="The firm, the time and where to wait."
        minRows={2}
        data-autofocus
        {...form.getInputProps('note')}
      />
      <Text size="sm" c="dimmed">
        Order the taxi first: Shiftline doesn’t. They are sent your note, and
        any seat that they hold that way for the same shift is released.
      </Text>
    </FormDialog>
  );
}
