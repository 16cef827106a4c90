// Reviews a timetable's edits, laid over the timetable as it now stands.

import {
  timetableFieldsSchema,
  timetablesApi,
  type Timetable,
  type TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import { Banner } from '../../components/Banner';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { ReviewDialog } from './ReviewDialog';

/** Looks among its route's timetables, which no change can take it out of. */
function useLatest(opened: Timetable): Timetable {
  const { data, isFetchedAfterMount } = useApiQuery(timetablesApi.list, {
    query: { routeId: opened.routeId, pageSize: MAX_PAGE_SIZE },
  });
  const read = data?.items.find(({ id }) => id === opened.id);
  return isFetchedAfterMount && read ? read : opened;
}

interface ReviewEditProps {
  /** The timetable that the form began with. */
  opened: Timetable;
  edits: Partial<TimetableFields>;
  onSaved: () => void;
  onBack: () => void;
}

export function ReviewEdit({
  opened,
  edits,
  onSaved,
  onBack,
}: ReviewEditProps) {
  const timetable = useLatest(opened);
  const { id, version } = timetable;
  const fields = { ...timetableFieldsSchema.parse(timetable), ...edits };
  const preview = useApiQuery(timetablesApi.preview, { body: { id, fields } });
  const save = useApiMutation(timetablesApi.update, {
    done: 'Timetable saved',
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
