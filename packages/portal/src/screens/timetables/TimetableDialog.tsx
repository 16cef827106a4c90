// Adds a timetable, or changes one after a review of the trips it touches.

import { SimpleGrid, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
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
import { RoutePicker } from '../pickers/RoutePicker';
import { TimeField } from '../pickers/TimeField';
import { CrewFields } from '../trips/CrewFields';
import { OverlapWarning } from '../trips/OverlapWarning';
import { DaysFields } from './DaysFields';
import { ReviewEdit } from './ReviewEdit';
import { WeekdayField } from './WeekdayField';

interface TimetableDialogProps {
  /** The one to change. */
  timetable?: Timetable;
  /** What a new one begins with. */
  preset?: Partial<TimetableFields>;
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
        This makes <b>{countOf(data.added, 'trip')}</b> in the next four weeks.
      </Text>
      <OverlapWarning overlaps={data.overlaps} />
    </>
  );
}

export function TimetableDialog({
  timetable,
  preset,
  onClose,
}: TimetableDialogProps) {
  const { today } = useOrgTime();
  const { nightShiftEndsBy } = useAccount().organisation;
  const [edits, setEdits] = useState<Partial<TimetableFields>>();
  const [idempotencyKey] = useState(randomId);
  const add = useApiMutation(timetablesApi.create, { done: 'Timetable added' });
  const form = useSchemaForm({
    schema: timetableFieldsSchema,
    initialValues: timetable ?? { ...blankFrom(today), ...preset },
    async onSubmit(input): Promise<void> {
      if (timetable)
        return setEdits(changedFields(form.getInitialValues(), input));
      await add.mutateAsync({ body: { ...input, idempotencyKey } });
      onClose();
    },
  });
  const { data: fields } = timetableFieldsSchema.safeParse(form.values);

  if (timetable && edits)
    return (
      <ReviewEdit
        opened={timetable}
        edits={edits}
        onSaved={onClose}
        onBack={() => setEdits(undefined)}
      />
    );

  return (
    <FormDialog
      title={timetable ? 'Edit the timetable' : 'Add a timetable'}
      submitLabel={timetable ? 'Review changes' : 'Add timetable'}
      size={548}
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <RoutePicker
          label="Route"
          disabled={Boolean(timetable)}
          data-autofocus={timetable || preset ? undefined : true}
          description={timetable && 'A timetable keeps its route.'}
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
      <DaysFields inputProps={form.getInputProps} withoutLast="No end" />
      <CrewFields
        inputProps={form.getInputProps}
        shiftHint={`Automatic counts a trip home before ${nightShiftEndsBy} as the end of the night before.`}
      />
      {!timetable && fields && <FirstTrips fields={fields} />}
    </FormDialog>
  );
}
