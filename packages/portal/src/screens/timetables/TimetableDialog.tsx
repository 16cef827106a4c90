// Adds a timetable, or changes one from a date after a review of the trips it touches.

import { SimpleGrid, Text } from '@mantine/core';
import {
  timetableEditSchema,
  timetableFieldsSchema,
  timetablesApi,
  type Timetable,
  type TimetableFields,
  type TimetableTerms,
} from '@shiftline/shared/contracts/admin/timetables';
import { countOf } from '@shiftline/shared/rules/counts';
import { nameRoute } from '@shiftline/shared/rules/names';
import { pickTerms, termsOn } from '@shiftline/shared/rules/timetables';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { changedFields } from '../../helpers/changedFields';
import { useApiQuery, useIdempotentCall } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateField } from '../pickers/DateField';
import { RoutePicker } from '../pickers/RoutePicker';
import { TimeField } from '../pickers/TimeField';
import { DriverVehicleFields } from '../trips/DriverVehicleFields';
import { OverlapWarning } from '../trips/OverlapWarning';
import { DateRangeFields } from './DateRangeFields';
import { ReviewEditDialog, type DatedEdit } from './ReviewEditDialog';
import { WeekdayField } from './WeekdayField';

interface TimetableDialogProps {
  /** The timetable to edit. */
  timetable?: Timetable;
  /** A new timetable's initial values. */
  preset?: Partial<TimetableFields>;
  onClose: () => void;
}

const blankTimetable = (fromDate: string): TimetableFields => ({
  routeId: '',
  driverId: '',
  vehicleId: '',
  departTime: '',
  weekdays: [1, 2, 3, 4, 5],
  fromDate,
  untilDate: null,
  shiftOffsetDays: null,
});

const editedOn = (saved: Timetable, date: string, values: TimetableTerms) =>
  changedFields(termsOn<TimetableTerms>(saved, date), pickTerms(values));

function NewTripsPreview({ fields }: { fields: TimetableFields }) {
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
  const [edit, setEdit] = useState<DatedEdit>();
  const add = useIdempotentCall(timetablesApi.create, {
    toast: 'Timetable added',
  });
  const form = useSchemaForm({
    schema: timetableEditSchema,
    initialValues: {
      ...(timetable ?? { ...blankTimetable(today), ...preset }),
      applyFrom: today,
    },
    async onSubmit({ applyFrom = today, ...input }): Promise<void> {
      if (timetable)
        return setEdit({
          applyFrom,
          terms: editedOn(timetable, applyFrom, input),
        });
      await add(input);
      onClose();
    },
  });
  const { data: fields } = timetableFieldsSchema.safeParse(form.values);

  /** The fields that weren't edited show what is planned for the new date. */
  function applyFrom(date: string | null) {
    if (!timetable || !date) return;
    form.setValues({
      ...pickTerms(termsOn<TimetableTerms>(timetable, date)),
      ...editedOn(timetable, form.values.applyFrom, form.values),
      applyFrom: date,
    });
  }

  if (timetable && edit)
    return (
      <ReviewEditDialog
        opened={timetable}
        edit={edit}
        onClose={onClose}
        onBack={() => setEdit(undefined)}
      />
    );

  return (
    <FormDialog
      title={
        timetable
          ? `Edit ${nameRoute({ ...timetable, name: timetable.routeName })}`
          : 'Add a timetable'
      }
      submitLabel={timetable ? 'Review changes' : 'Add timetable'}
      size={548}
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        {timetable ? (
          <DateField
            label="Apply from"
            description="Earlier trips stay as they are."
            minDate={today}
            {...form.getInputProps('applyFrom')}
            onChange={applyFrom}
          />
        ) : (
          <RoutePicker
            label="Route"
            data-autofocus={preset ? undefined : true}
            {...form.getInputProps('routeId')}
          />
        )}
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
      <DateRangeFields inputProps={form.getInputProps} noEndLabel="No end" />
      {timetable &&
        timetable.fromDate <= today &&
        form.values.fromDate > form.values.applyFrom && (
          <Banner tone="warning">
            A later first day cancels the trips before it. To keep them, and
            change only the later ones, use <b>Apply from</b>.
          </Banner>
        )}
      <DriverVehicleFields
        inputProps={form.getInputProps}
        shiftHint={`Automatic counts a trip home before ${nightShiftEndsBy} as the end of the night before.`}
      />
      {!timetable && fields && <NewTripsPreview fields={fields} />}
    </FormDialog>
  );
}
