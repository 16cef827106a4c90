// Adds a timetable, or changes one after a review of the trips it touches.

import { SimpleGrid, Text } from '@mantine/core';
import {
  timetableFieldsSchema,
  timetablesApi,
  type Timetable,
  type TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { countOf } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { changedFields } from '../../helpers/changedFields';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateField } from '../pickers/DateField';
import { RoutePicker } from '../pickers/RoutePicker';
import { TimeField } from '../pickers/TimeField';
import { CrewFields } from '../trips/CrewFields';
import { OverlapWarning } from '../trips/OverlapWarning';
import { ReviewDialog } from './ReviewDialog';
import { WeekdayField } from './WeekdayField';

interface TimetableDialogProps {
  /** The timetable to change. */
  id?: string;
  /** What the form begins with. Fields left alone keep following it. */
  from?: Timetable;
  onClose: () => void;
}

const blankFrom = (fromDate: string): TimetableFields => ({
  routeId: '',
  driverId: '',
  vehicleId: '',
  departTime: '',
  weekdays: [1, 2, 3, 4, 5],
  fromDate,
  untilDate: null,
  shiftOffsetDays: null,
});

function FirstTrips({ fields }: { fields: TimetableFields }) {
  const { data } = useApiQuery(
    timetablesApi.preview,
    { body: { fields } },
    { keepPrevious: true }
  );
  if (!data) return null;
  return (
    <>
      <Text role="status" size="sm">
        This makes <b>{countOf(data.added, 'trip')}</b> now. Any later ones
        follow four weeks before they leave.
      </Text>
      <OverlapWarning overlaps={data.overlaps} />
    </>
  );
}

interface ReviewEditProps {
  id: string;
  fields: TimetableFields;
  onSaved: () => void;
  onBack: () => void;
}

function ReviewEdit({ id, fields, onSaved, onBack }: ReviewEditProps) {
  const preview = useApiQuery(timetablesApi.preview, { body: { id, fields } });
  const save = useApiMutation(timetablesApi.update, {
    done: 'Timetable saved',
  });
  return (
    <ReviewDialog
      title="Change this timetable?"
      confirmLabel="Save changes"
      cancelLabel="Back"
      preview={preview}
      onConfirm={() =>
        save.mutateAsync({ params: { id }, body: fields }).then(onSaved)
      }
      onClose={onBack}
    />
  );
}

export function TimetableDialog({ id, from, onClose }: TimetableDialogProps) {
  const { today } = useOrgTime();
  const { nightShiftEndsBy } = useAccount().organisation;
  const [reviewed, setReviewed] = useState<TimetableFields>();
  const add = useApiMutation(timetablesApi.create, { done: 'Timetable added' });
  const form = useSchemaForm({
    schema: timetableFieldsSchema,
    initialValues: from ?? blankFrom(today),
    async onSubmit(body): Promise<void> {
      if (!id) return add.mutateAsync({ body }).then(onClose);
      const edits = changedFields(form.getInitialValues(), body);
      setReviewed({ ...timetableFieldsSchema.parse(from), ...edits });
    },
  });
  const { data: fields } = timetableFieldsSchema.safeParse(form.values);

  if (id && reviewed)
    return (
      <ReviewEdit
        id={id}
        fields={reviewed}
        onSaved={onClose}
        onBack={() => setReviewed(undefined)}
      />
    );

  return (
    <FormDialog
      title={id ? 'Edit the timetable' : 'Add a timetable'}
      submitLabel={id ? 'Review changes' : 'Add timetable'}
      size={548}
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <RoutePicker
          label="Route"
          disabled={Boolean(id)}
          data-autofocus={id ? undefined : true}
          description={id && 'A timetable keeps its route.'}
          {...form.getInputProps('routeId')}
        />
        <TimeField
          label="Leaves at"
          data-autofocus
          {...form.getInputProps('departTime')}
        />
      </SimpleGrid>
      <WeekdayField
        value={form.values.weekdays}
        error={form.errors.weekdays}
        onChange={days => form.setFieldValue('weekdays', days)}
      />
      <SimpleGrid cols={2} spacing="sm">
        <DateField label="First day" {...form.getInputProps('fromDate')} />
        <DateField
          label="Last day"
          placeholder="No end"
          clearable
          {...form.getInputProps('untilDate')}
        />
      </SimpleGrid>
      <CrewFields
        inputProps={form.getInputProps}
        shiftHint={`Automatic counts a trip home before ${nightShiftEndsBy} as the end of the night before.`}
      />
      {!id && fields && <FirstTrips fields={fields} />}
    </FormDialog>
  );
}
