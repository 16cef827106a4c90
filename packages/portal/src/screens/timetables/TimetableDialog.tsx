// Adds a timetable, or changes one after a review of the trips it touches.

import { SimpleGrid, Text } from '@mantine/core';
import {
  timetableFieldsSchema,
  timetablesApi,
  type Timetable,
  type TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import { countOf } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { changedFields } from '../../helpers/changedFields';
import {
  useApiMutation,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { RoutePicker } from '../pickers/RoutePicker';
import { TimeField } from '../pickers/TimeField';
import { DriverVehicleFields } from '../trips/DriverVehicleFields';
import { OverlapWarning } from '../trips/OverlapWarning';
import { DateRangeFields } from './DateRangeFields';
import { ReviewDialog } from './ReviewDialog';
import { WeekdayField } from './WeekdayField';

/** The API has no read by id. A timetable never changes route, so that finds it. */
function useLatestTimetable(opened: Timetable): Timetable {
  const { data, isFetchedAfterMount } = useApiQuery(timetablesApi.list, {
    query: { routeId: opened.routeId, pageSize: MAX_PAGE_SIZE },
  });
  const latest = data?.items.find(({ id }) => id === opened.id);
  return isFetchedAfterMount && latest ? latest : opened;
}

interface ReviewEditDialogProps {
  /** The timetable that the form began with. */
  opened: Timetable;
  edits: Partial<TimetableFields>;
  onSaved: () => void;
  onBack: () => void;
}

/** Applies the edits to the latest version, to keep another admin's changes. */
function ReviewEditDialog({
  opened,
  edits,
  onSaved,
  onBack,
}: ReviewEditDialogProps) {
  const timetable = useLatestTimetable(opened);
  const { id, version } = timetable;
  const fields = { ...timetableFieldsSchema.parse(timetable), ...edits };
  const preview = useApiQuery(timetablesApi.preview, { body: { id, fields } });
  const save = useApiMutation(timetablesApi.update, {
    toast: 'Timetable saved',
  });
  const body = { ...fields, versionRead: version };
  return (
    <ReviewDialog
      key={version}
      title="Change this timetable?"
      confirmLabel="Save changes"
      cancelLabel="Back"
      preview={preview}
      onConfirm={() => save.mutateAsync({ params: { id }, body }).then(onSaved)}
      onClose={onBack}
    >
      {version !== opened.version && (
        <Banner tone="warning">
          <b>This timetable has changed since you opened it.</b> Saving keeps
          that change, except in the fields that you edited too.
        </Banner>
      )}
    </ReviewDialog>
  );
}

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
  const [edits, setEdits] = useState<Partial<TimetableFields>>();
  const add = useIdempotentCall(timetablesApi.create, {
    toast: 'Timetable added',
  });
  const form = useSchemaForm({
    schema: timetableFieldsSchema,
    initialValues: timetable ?? { ...blankTimetable(today), ...preset },
    async onSubmit(input): Promise<void> {
      if (timetable)
        return setEdits(changedFields(form.getInitialValues(), input));
      await add(input);
      onClose();
    },
  });
  const { data: fields } = timetableFieldsSchema.safeParse(form.values);

  if (timetable && edits)
    return (
      <ReviewEditDialog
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
      <DateRangeFields inputProps={form.getInputProps} noEndLabel="No end" />
      <DriverVehicleFields
        inputProps={form.getInputProps}
        shiftHint={`Automatic counts a trip home before ${nightShiftEndsBy} as the end of the night before.`}
      />
      {!timetable && fields && <NewTripsPreview fields={fields} />}
    </FormDialog>
  );
}
