// Reviews a timetable's edits, laid over the timetable as it now stands.

import {
  timetableFieldsSchema,
  timetablesApi,
  type Timetable,
  type TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { Banner } from '../../components/Banner';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { ReviewDialog } from './ReviewDialog';

interface ReviewEditProps {
  timetable: Timetable;
  edits: Partial<TimetableFields>;
  changedMeanwhile: boolean;
  onSaved: () => void;
  onBack: () => void;
}

export function ReviewEdit({
  timetable,
  edits,
  changedMeanwhile,
  onSaved,
  onBack,
}: ReviewEditProps) {
  const { id, version } = timetable;
  const fields = { ...timetableFieldsSchema.parse(timetable), ...edits };
  const preview = useApiQuery(timetablesApi.preview, { body: { id, fields } });
  const save = useApiMutation(timetablesApi.update, {
    done: 'Timetable saved',
  });
  const body = { ...fields, versionRead: version };
  return (
    <ReviewDialog
      title="Change this timetable?"
      confirmLabel="Save changes"
      cancelLabel="Back"
      preview={preview}
      onConfirm={() => save.mutateAsync({ params: { id }, body }).then(onSaved)}
      onClose={onBack}
    >
      {changedMeanwhile && (
        <Banner tone="warning">
          <b>This timetable has changed since you opened it.</b> Saving keeps
          that change, except in the fields that you edited too.
        </Banner>
      )}
    </ReviewDialog>
  );
}
